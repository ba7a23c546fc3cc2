import { expect, test } from 'vitest';
import { openShop, useServer } from '../../testing/index';

const server = useServer();

test('a long read sees what is committed', async () => {
  const { store } = await openShop(server);
  const stores = server.database.longReader.selectFrom('stores').select('name').where('id', 'in', [store.id]);
  expect(await stores.execute()).toEqual([{ name: store.name }]);
});
