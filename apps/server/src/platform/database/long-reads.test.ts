import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openShop, useServer } from '../../testing/index';

const server = useServer();

test('a long read sees what is committed', async () => {
  const { store } = await openShop(server);
  const stores = server.database.longReader.selectFrom('stores').select('name').where('id', 'in', [store.id]);
  expect(await stores.execute()).toEqual([{ name: store.name }]);
});

test('a long read gives many rows whole and in order', async () => {
  const counting = sql`with recursive c(n) as (select 1 union all select n + 1 from c where n < 2500) select n from c`;
  const { rows } = await counting.execute(server.database.longReader);
  expect(rows).toEqual(Array.from({ length: 2500 }, (_, at) => ({ n: at + 1 })));
});
