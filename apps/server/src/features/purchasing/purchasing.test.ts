import { addMilliseconds, DAY_MS } from '@retail-merchant/core/time';
import { expect, test } from 'vitest';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();
const NOON = '2026-06-30T17:00:00Z';
const daysAgo = (days) => ({ soldAt: addMilliseconds(NOON, -days * DAY_MS) });
const adviceOf = async (shop, input = {}) =>
  (await shop.call('suggestions.list', input)).items.map(({ sku, reorderQty, overstock }) => [
    sku,
    reorderQty,
    overstock,
  ]);

test('the formula counts 28 days, pending orders in and canceled ones out, with the most urgent first', async () => {
  server.setTime(NOON);
  const shop = await openShop(server);
  const stocks = { IDLE: 3, GLUT: 18, EDGE: 22, LOW: 9, OUT: 7 };
  const items = {};
  for (const [sku, stock] of Object.entries(stocks)) items[sku] = await shop.addItem(sku, { stock });
  await shop.addItem('WRAP', { tracked: false, stock: 0 });
  for (const days of [0, 10, 27]) await shop.sell([[items.OUT, 2]], daysAgo(days));
  await shop.sell(
    [
      [items.OUT, 1],
      [items.IDLE, 1],
    ],
    daysAgo(28),
  );
  await shop.sell([
    [items.GLUT, 2],
    [items.EDGE, 7],
  ]);
  await shop.shopperOrders([[items.LOW, 7]]);
  await shop.call('orders.cancel', { id: (await shop.shopperOrders([[items.LOW, 2]])).id, reason: 'No' });

  const all = [
    ['OUT', 3, false],
    ['LOW', 2, false],
    ['EDGE', 0, false],
    ['GLUT', 0, true],
    ['IDLE', null, false],
  ];
  expect(await adviceOf(shop)).toEqual(all);
  expect(await adviceOf(shop, { show: 'reorder' })).toEqual(all.slice(0, 2));
  expect(await adviceOf(shop, { show: 'overstock' })).toEqual([all[3]]);
  expect(await adviceOf(shop, { show: 'unknown' })).toEqual([all[4]]);
  const first = await shop.call('suggestions.list', { limit: 1 });
  expect(first.items[0].reason).toBe('Sold 6 in the last 28 days, so 14 days need 3, and you have none.');
  expect(await adviceOf(shop, { cursor: first.nextCursor })).toEqual(all.slice(1));
  expect(await shop.call('suggestions.count', {})).toEqual({ toReorder: 2 });
});

test('the night in the store’s own zone takes the oldest day off, once, and catches up after downtime', async () => {
  server.setTime(NOON);
  const shop = await openShop(server, { timezone: 'America/Chicago' });
  const mug = await shop.addItem('MUG', { stock: 14 });
  for (const [days, qty] of [
    [27, 8],
    [20, 4],
    [1, 2],
  ])
    await shop.sell([[mug, qty]], daysAgo(days));
  const nights = () =>
    server.database.reader
      .selectFrom('jobs')
      .select('runAt')
      .where('storeId', '=', shop.store.id)
      .where('kind', '=', 'suggestions.nightly')
      .execute();
  expect(await nights()).toEqual([{ runAt: '2026-07-01T05:00:00.000Z' }]);
  expect(await adviceOf(shop)).toEqual([['MUG', 7, false]]);

  server.setTime('2026-07-01T05:00:00Z');
  await expect.poll(() => adviceOf(shop)).toEqual([['MUG', 3, false]]);
  server.setTime('2026-07-20T12:00:00Z');
  await server.restart();
  await expect.poll(nights).toEqual([{ runAt: '2026-07-21T05:00:00.000Z' }]);
  expect(await adviceOf(shop)).toEqual([['MUG', 1, false]]);
});

test('a plan goes by the days in stock, where the formula takes selling out for selling less', async () => {
  server.setTime(NOON);
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG', { stock: 60 });
  for (let days = 54; days > 24; days--) await shop.sell([[mug, 2]], daysAgo(days));
  expect(await adviceOf(shop)).toEqual([['MUG', 3, false]]);

  const rhythm = { leadDays: 7, everyDays: 7 };
  const quantities = [];
  for (const level of ['lean', 'balanced', 'safe']) {
    const before = (await adviceOf(shop))[0][1];
    await shop.call('suggestions.setPlan', { plan: { ...rhythm, level } });
    await expect.poll(async () => (await adviceOf(shop))[0][1]).toBeGreaterThan(before);
    quantities.push((await adviceOf(shop))[0][1]);
  }
  // A week at two a day, and a margin. The week before the delivery is lost either way.
  expect(quantities[0]).toBeGreaterThan(14);
  expect(quantities[0]).toBeLessThan(28);
  expect((await shop.call('suggestions.list', {})).items[0].reason).toMatch(
    /^Sells about 2 a day when in stock, so 14 days/,
  );
  const { lean, balanced, safe } = await shop.call('suggestions.compareLevels', rhythm);
  expect([7000 < lean, lean < balanced, balanced < safe]).toEqual([true, true, true]);

  await shop.call('suggestions.setPlan', { plan: null });
  expect(await adviceOf(shop)).toEqual([['MUG', 3, false]]);
});

test('suggestions become an order for each supplier, which is shared, and received in parts', async () => {
  const shop = await openShop(server);
  const [mug, cap] = [await shop.addItem('MUG', { costCents: 400 }), await shop.addItem('CAP', { stock: 4 })];
  await shop.sell([
    [mug, 10],
    [cap, 4],
  ]);
  const potter = await shop.call('suppliers.save', { name: 'Potter' });
  await shop.call('suppliers.assign', { id: potter.id, variantId: mug.id });
  const { items: drafts } = await shop.call('purchases.draft', {});
  expect(drafts).toMatchObject([
    { number: 1, supplierName: 'Potter', units: 5 },
    { number: 2, supplierId: null, units: 2 },
  ]);
  expect((await shop.call('purchases.draft', {})).items).toEqual([]);

  const { id } = drafts[0];
  const receive = (qty, options) =>
    shop.call('purchases.receive', { id, lines: [{ variantId: mug.id, qty }] }, options);
  await shop.call('purchases.save', { id, supplierId: potter.id, lines: [{ variantId: mug.id, qty: 3 }] });
  expect((await refusalOf(receive(1))).message).toBe('Purchase order 1 has not been ordered yet.');
  await shop.call('purchases.place', { id });
  expect((await shop.call('purchases.share', { id })).text).toBe(
    'Purchase order 1 from Corner Shop\n\n3 × MUG (MUG)\n\nDeliver to: 1 Main Street',
  );
  expect((await shop.call('suggestions.list', {})).items[0]).toMatchObject({ sku: 'MUG', reorderQty: 5, onOrder: 3 });
  expect((await shop.call('purchases.draft', {})).items).toMatchObject([{ supplierName: 'Potter', units: 2 }]);

  for (const _ of ['sent', 'sent again'])
    expect(await receive(2, { commandId: 'once' })).toMatchObject({ status: 'ordered', receivedUnits: 2 });
  expect((await refusalOf(receive(2))).code).toBe('OVER_RECEIVED');
  expect(await receive(1)).toMatchObject({ status: 'received', lines: [{ receivedQty: 3, unitCostCents: 400 }] });
  expect((await shop.movementsOf(mug)).slice(2)).toEqual([
    ['received', 2],
    ['received', 1],
  ]);
  expect((await (await shop.addMember(['stock'])).call('purchases.get', { id })).lines[0].unitCostCents).toBeNull();

  await shop.call('suppliers.remove', { id: potter.id });
  await shop.call('purchases.close', { id: drafts[1].id });
  expect((await shop.call('purchases.list', { open: false })).items).toMatchObject([
    { status: 'closed' },
    { supplierName: 'Potter' },
  ]);
  expect((await shop.call('purchases.list', {})).items).toMatchObject([{ number: 3, supplierId: null }]);
});
