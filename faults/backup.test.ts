import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { picture } from '../apps/server/src/testing/access/samples';
import { furnishedStore } from '../apps/server/src/testing/access/store';
import { everyRow } from '../apps/server/src/testing/rows';
import { callerFor, formWith, openShop, refusalOf } from '../apps/server/src/testing/shop';
import { emptyFolder, install, isLong, usePostgres } from './support/installation';
import { photoAt } from './support/photos';
import { startBucket } from './support/seaweed';
import { openTrade } from './support/trade';

const postgres = usePostgres();
const backupFile = async () => path.join(await emptyFolder(), 'shop.tar.gz');
const upload = async (shop) => (await shop.call('photos.upload', formWith(picture))).id;

test.each(['SQLite', 'PostgreSQL'])('a backup of %s under load restores whole, photos included', async (engine) => {
  const original = await install(await postgres.settingsFor(engine));
  const server = await original.serve();
  const trade = await openTrade(original, server);
  const file = await backupFile();
  const photoIds = [];
  const before = await trade.during([server], async () => {
    await trade.untilMoreOrders(isLong ? 3000 : 100);
    while (photoIds.length < (isLong ? 50 : 3)) photoIds.push(await upload(trade.shop));
    const acknowledged = { orderIds: trade.acknowledged(), photoIds: [...photoIds] };
    let isDone = false;
    const backup = original.succeed(['backup', file]).finally(() => (isDone = true));
    while (!isDone && photoIds.length < 500) photoIds.push(await upload(trade.shop));
    await backup;
    await original.succeed(['check']);
    return acknowledged;
  });

  const restored = await install(await postgres.settingsFor(engine));
  await restored.succeed(['restore', file]);
  await restored.succeed(['check']);
  const orders = await restored.read((db) => db.selectFrom('orders').select('id').execute());
  const restoredIds = new Set(orders.map(({ id }) => id));
  expect(before.orderIds.filter((id) => !restoredIds.has(id))).toEqual([]);
  const again = await restored.serve();
  for (const id of before.photoIds)
    expect(await photoAt(again, trade.shop, id)).toBe(await photoAt(server, trade.shop, id));
  const megabytes = ((await stat(file)).size / 1e6).toFixed(1);
  console.log(`${engine}: ${orders.length} orders restored from ${megabytes} MB; ${trade.figures()}`);
});

test('the built server makes up a missed nightly backup as soon as it starts', async () => {
  const installation = await install();
  const server = await installation.serve();
  await server.stop();
  await installation.write((db) => db.updateTable('jobs').set({ runAt: '2000-01-01' }).execute());
  await installation.serve();
  const backups = () => readdir(path.join(installation.env.DATA_DIR, 'backups'));
  await expect.poll(backups).toEqual([expect.stringMatching(/^nightly-.*\.tar\.gz$/)]);
});

test('one command moves every row to PostgreSQL, and the SQLite file cannot be served by mistake', async () => {
  const sqlite = await install();
  const server = await sqlite.serve();
  const { shop, has } = await furnishedStore(server);
  const [photo, target] = [await photoAt(server, shop, has.photo), await postgres.emptyDatabase()];
  expect((await sqlite.run(['move-to-postgres'], target)).stderr).toMatch(/Stop it first/);
  await server.stop();
  const rows = await sqlite.read(everyRow);

  await sqlite.succeed(['move-to-postgres'], target);
  expect((await sqlite.run(['serve'])).stderr).toMatch(/moved to PostgreSQL. Set DATABASE_URL/);
  const moved = await install({ ...sqlite.env, ...target });
  expect(await moved.read(everyRow)).toEqual(rows);
  const again = await moved.serve();
  expect(await photoAt(again, shop, has.photo)).toBe(photo);
  const sale = { lines: [{ variantId: has.variant, qty: 1 }], payments: [{ tender: 'cash' }] };
  await callerFor({ ...shop, serverUrl: again.url }).call('orders.recordSale', sale);
  await moved.succeed(['check']);

  const another = await install();
  await (await another.serve()).stop();
  expect((await another.run(['move-to-postgres'], target)).stderr).toMatch(/A server is using/);
  await again.stop();
  expect((await another.run(['move-to-postgres'], target)).stderr).toMatch(/already holds data/);
});

test('machines with no shared folder share photos through S3, and a backup holds them', async () => {
  const bucket = await startBucket();
  const shared = { ...(await postgres.emptyDatabase()), ...bucket.settings, LOG_LEVEL: 'silent' };
  const [one, other] = [await install(shared), await install(shared)];
  const wrongKey = await one.run(['serve'], { S3_SECRET_ACCESS_KEY: 'wrong' });
  expect(wrongKey.stderr).toBe(
    'S3_URL and its keys could not be used: the storage answered 403 SignatureDoesNotMatch.\n',
  );
  const [here, there] = await Promise.all([one.serve(), other.serve()]);
  const shop = await openShop(here);
  const id = await upload(shop);
  const photo = await photoAt(there, shop, id);
  // Each photo is two files, and S3 lists a thousand at a time.
  for (let more = isLong ? 510 : 0; more > 0; more--) await upload(shop);
  expect(await readdir(one.env.DATA_DIR)).toEqual([]);
  await other.succeed(['check']);

  const [file, onOneBox] = [await backupFile(), await install()];
  await other.succeed(['backup', file]);
  await onOneBox.succeed(['restore', file]);
  await onOneBox.succeed(['check']);
  expect(await photoAt(await onOneBox.serve(), shop, id)).toBe(photo);

  await bucket.stop();
  expect((await refusalOf(upload(shop))).code).toBe('STORAGE_UNAVAILABLE');
  await shop.sell([[await shop.addItem('MUG'), 1]]);
});
