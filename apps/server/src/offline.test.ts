import { NotSaved } from '@retail-merchant/client';
import { expect, test } from 'vitest';
import {
  chargedSale,
  memoryStorage,
  openShop,
  openTill,
  refusalOf,
  runningPromotion,
  useServer,
} from './testing/index';

const server = useServer();
const statesOf = async ({ queue }) => (await queue.entries()).map(({ state }) => state);
const salesOf = async (shop) => (await shop.call('orders.byStatus', { status: 'completed' })).items;
const linkThat =
  (...mishaps) =>
  () =>
    mishaps.length > 0 ? mishaps.shift() : 'request dropped';

test('a sale whose answer is lost is resent after a restart and is one order, and the same basket again is a second', async () => {
  const [shop, storage] = [await openShop(server), memoryStorage()];
  const mug = await shop.addItem('MUG');
  const before = await openTill(shop, { storage, network: linkThat('reply lost') });
  const { name, input } = chargedSale([[mug, 1]]);
  expect(await before.queue.submit(name, input, 'Sale', 10_000)).toBeUndefined();

  const { queue } = await openTill(shop, { storage });
  await queue.drain();
  expect(await salesOf(shop)).toMatchObject([{ id: input.id }]);
  expect((await queue.submit(name, chargedSale([[mug, 1]]).input, 'Sale', 10_000)).number).toBe(2);
});

test('a refused sale waits in sight, holds up no other, and goes through once the count is corrected', async () => {
  const shop = await openShop(server);
  const [a, b] = [await shop.addItem('A', { stock: 6 }), await shop.addItem('B', { stock: 3 })];
  const till = await openTill(shop, { storage: memoryStorage() });
  for (const line of [
    [a, 1],
    [b, 4],
    [a, 2],
  ])
    await till.queue.add(chargedSale([line]), 'Sale');
  await till.queue.drain();
  expect([await statesOf(till), await shop.stockOf(a)]).toEqual([['sent', 'refused', 'sent'], 3]);

  const [, blocked] = await till.queue.entries();
  expect(blocked.refusal.data.short).toMatchObject([{ sku: 'B', wanted: 4, available: 3 }]);
  await till.queue.retry(blocked, { correctCount: true });
  expect(await shop.movementsOf(b)).toEqual([
    ['received', 3],
    ['count', 1],
    ['sale', -4],
  ]);
});

test('after half a sync the rest is sent at the next start, and a sale made at 23:50 counts on its own day', async () => {
  server.setTime('2026-03-03T08:00:00-06:00');
  const [shop, storage] = [await openShop(server), memoryStorage()];
  const mug = await shop.addItem('MUG');
  const before = await openTill(shop, { storage, network: linkThat(undefined) });
  for (const time of ['03T07:30', '02T23:50', '03T07:40', '03T07:50'])
    await before.queue.add(chargedSale([[mug, 1]], { soldAt: `2026-03-${time}:00-06:00` }), 'Sale');
  await before.queue.drain();
  expect(await statesOf(before)).toEqual(['sent', 'waiting', 'waiting', 'waiting']);

  await (await openTill(shop, { storage })).queue.drain();
  expect(await shop.call('home.summary', {})).toMatchObject({
    salesTodayCents: 3000,
    orders: { completed: 4 },
    salesToReview: 1,
  });
  expect((await shop.call('orders.toReview', {})).items).toMatchObject([
    { number: 2, soldAt: '2026-03-03T05:50:00.000Z', expectedCents: 1000 },
  ]);
  server.setTime(new Date().toISOString());
});

test('a sale stands as it was charged, with its new customer, though the price, the offer and the product have gone', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  const { id } = await shop.call('promotions.end', await shop.call('promotions.create', runningPromotion({})));
  await shop.call('products.update', {
    id: mug.productId,
    name: 'MUG',
    variants: [{ id: mug.id, sku: 'MUG', priceCents: 1500 }],
  });
  await shop.call('products.archive', { ids: [mug.productId] });
  const { input } = chargedSale([[mug, 2]], {
    newCustomer: { name: 'Bo', phone: '3125550143' },
    payments: [{ tender: 'cash', amountCents: 1800 }],
  });
  Object.assign(input.charged, {
    promotion: { id, kind: 'percent', value: 10 },
    lines: [{ ...input.charged.lines[0], promoted: true }],
  });

  expect(await shop.call('orders.recordSale', input)).toMatchObject({
    totalCents: 1800,
    discountCents: 200,
    promotionId: id,
    customerName: 'Bo',
  });
  expect((await shop.call('orders.toReview', {})).items).toMatchObject([
    { totalCents: 1800, expectedCents: 3000, sellerName: 'Robin' },
  ]);
  await shop.call('orders.markReviewed', { id: input.id });
  expect((await shop.call('home.summary', {})).salesToReview).toBe(0);
});

test('a removed member’s sale stays on the device until another sends it, under both names', async () => {
  const [shop, storage] = [await openShop(server), memoryStorage()];
  const clerk = await shop.addMember('Clerk');
  const theirs = await openTill(clerk, { storage });
  const { input } = await theirs.queue.add(
    chargedSale([[await shop.addItem('MUG'), 1]], { sellerId: clerk.id }),
    'Sale',
  );
  await shop.call('staff.remove', clerk);
  const owners = await openTill(shop, { storage });
  for (const { queue } of [theirs, owners]) await queue.drain();
  expect(await statesOf(owners)).toEqual(['waiting']);

  await owners.queue.retry((await owners.queue.entries())[0]);
  expect(await shop.call('orders.get', input)).toMatchObject({
    sellerName: 'Clerk',
    payments: [{ memberName: 'Robin' }],
  });
});

test('discarding a sale needs the refunds permission, and is logged with its contents', async () => {
  const shop = await openShop(server);
  const discard = {
    ...chargedSale([[await shop.addItem('MUG'), 1]]),
    label: 'Sale of 1 × MUG',
    reason: 'Rung up twice',
  };
  expect((await refusalOf((await shop.addMember('Clerk')).call('queue.discard', discard))).status).toBe(403);
  await shop.call('queue.discard', discard);
  expect((await shop.call('activity.list', {})).items[0]).toMatchObject({
    subject: 'Sale of 1 × MUG',
    contents: expect.stringContaining(discard.input.id),
  });
});

test('a device that cannot save refuses the sale, and sends nothing', async () => {
  const shop = await openShop(server);
  const { queue } = await openTill(shop, {
    storage: { ...memoryStorage(), setItem: () => Promise.reject(new Error('Disk full')) },
  });
  const { name, input } = chargedSale([[await shop.addItem('MUG'), 1]]);
  await expect(queue.submit(name, input, 'Sale', 10_000)).rejects.toThrow(NotSaved);
  expect(await salesOf(shop)).toEqual([]);
});

test('the device’s catalog takes only what has changed, deletions too, has no costs, and outlasts a restart', async () => {
  const [shop, storage] = [await openShop(server), memoryStorage()];
  const [mug, cap] = [
    await shop.addItem('MUG', { costCents: 1, barcode: '036000291452' }),
    await shop.addItem('CAP'),
    await shop.addItem('PEN'),
  ];
  const { catalog } = await openTill(shop, { storage });
  await catalog.pull();
  const { cursor } = await shop.call('catalog.changes', {});
  await shop.call('products.archive', { ids: [cap.productId] });
  // Enough rounds that the saved changes are folded together on the way.
  for (let round = 0; round < 305; round++)
    await shop.call('stock.adjust', { variantId: mug.id, delta: 1, reason: 'received' }).then(() => catalog.pull());
  expect((await shop.call('catalog.changes', { after: cursor })).variants).toMatchObject([
    { sku: 'CAP', archived: true },
    { sku: 'MUG' },
  ]);

  const offline = (await openTill(shop, { storage, network: linkThat() })).catalog;
  expect(offline.search('', 10).map(({ sku }) => sku)).toEqual(['MUG', 'PEN']);
  expect(offline.lookUp('0036000291452')).toMatchObject([{ stock: 315, costCents: null }]);
  expect((await storage.getAllKeys()).length).toBeLessThan(20);
});
