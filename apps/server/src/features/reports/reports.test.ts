import { localDate } from '@retail-merchant/core/time';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { openShop, refusalOf, useServer } from '../../testing/index';
import { findWrongTotals } from './index';

const server = useServer();
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const on = (date) => ({ from: date, to: date });
const takeBack = (shop, order, variant, qty) =>
  shop.call('returns.create', {
    orderId: order.id,
    lines: [{ variantId: variant.id, qty }],
    reason: 'No',
    finish: true,
  });

test('a sale at 21:40 in Chicago counts on that date, though it is the next day in UTC and Berlin', async () => {
  server.setTime('2026-03-03T04:40:00+01:00');
  const shop = await openShop(server, { timezone: 'America/Chicago' });
  await shop.sell([[await shop.addItem('MUG'), 1]]);
  expect((await shop.call('reports.sales', { from: '2026-03-02', to: '2026-03-03' })).days).toEqual([
    { date: '2026-03-02', revenueCents: 1000 },
    { date: '2026-03-03', revenueCents: 0 },
  ]);
});

test('a week with a day of 25 hours has seven days, and 23:30 on that day is in it', async () => {
  server.setTime('2026-11-08T12:00:00Z');
  const shop = await openShop(server, { timezone: 'America/New_York' });
  await shop.sell([[await shop.addItem('MUG'), 1]], { soldAt: '2026-11-01T23:30:00-05:00' });
  const { days } = await shop.call('reports.sales', { from: '2026-11-01', to: '2026-11-07' });
  expect(days.map((day) => day.revenueCents)).toEqual([1000, 0, 0, 0, 0, 0, 0]);
});

test('a report has the span before, margin, tax and the splits, with refunds on the day they are made', async () => {
  server.setTime('2026-05-01T17:00:00Z');
  const shop = await openShop(server);
  await shop.call('stores.setTax', { pricesIncludeTax: false, rates: [{ name: 'City tax', percent: 10 }] });
  const [mug, cap] = [
    await shop.addItem('MUG', { costCents: 400, stock: 20 }),
    await shop.addItem('CAP', { priceCents: 505 }),
  ];
  const early = await shop.sell([[mug, 2]]);
  server.setTime('2026-05-02T17:00:00Z');
  await shop.sell([[mug, 3]], { payments: [{ tender: 'cash', amountCents: 300 }, { tender: 'card' }] });
  await shop.call('orders.complete', { id: (await shop.shopperOrders([[cap, 4]])).id, tender: 'cash' });
  await shop.shopperOrders([[cap, 1]]);
  await takeBack(shop, early, mug, 1);

  const day = on('2026-05-02');
  expect(await shop.call('reports.sales', day)).toMatchObject({
    revenueCents: 3300 + 2222,
    refundsCents: 1100,
    netCents: 4422,
    orderCount: 2,
    averageOrderValueCents: 2761,
    previous: { ...on('2026-05-01'), revenueCents: 2200, refundsCents: 0, orderCount: 1 },
    margin: { salesCents: 2000, costCents: 800, marginCents: 1200 },
    topVariants: [{ sku: 'CAP', units: 4, revenueCents: 2222 }, { sku: 'MUG' }],
    byChannel: [
      { name: 'In store', revenueCents: 3300 },
      { name: 'Online', revenueCents: 2222 },
    ],
    byStaff: [{ name: 'Robin', orderCount: 1 }, { name: 'Shoppers’ own orders' }],
    byTender: [
      { name: 'Card', netCents: 3000 },
      { name: 'Cash', takenCents: 2522, refundsCents: 1100 },
    ],
    byTaxRate: [
      { name: 'City tax', percent: 10, salesCents: 5020, taxCents: 502, returnedCents: 1000, netTaxCents: 402 },
    ],
  });
  expect((await shop.call('reports.sales', { ...day, rankBy: 'revenue' })).topVariants[0].sku).toBe('MUG');
  expect(await shop.call('reports.product', { ...day, id: mug.productId })).toMatchObject({
    units: 3,
    returnedUnits: 1,
    previous: { units: 2 },
    days: [{ date: '2026-05-02', units: 3, revenueCents: 3300 }],
    variants: [{ sku: 'MUG', margin: { marginCents: 1200 } }],
  });
  expect(await shop.call('reports.stock', {})).toMatchObject({
    units: 21,
    retailCents: 16_000 + 2525,
    costCents: 6400,
    uncostedUnits: 5,
  });
  expect((await refusalOf(shop.call('reports.sales', { from: '2026-05-02', to: '2026-05-01' }))).status).toBe(400);
});

test('stock that has not sold is listed by its value, with its last sale', async () => {
  server.setTime('2026-05-01T17:00:00Z');
  const shop = await openShop(server);
  const [fresh, stale] = [await shop.addItem('FRESH'), await shop.addItem('STALE')];
  await Promise.all([shop.addItem('NEVER'), shop.addItem('EMPTY', { stock: 0 })]);
  await shop.sell([[fresh, 1]]);
  await shop.sell([[stale, 1]], { soldAt: '2026-03-01T17:00:00Z' });
  const first = await shop.call('reports.unsold', { limit: 1 });
  const rest = await shop.call('reports.unsold', { cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toMatchObject([
    { sku: 'NEVER', retailCents: 10_000, lastSoldAt: null },
    { sku: 'STALE', retailCents: 9000, lastSoldAt: '2026-03-01T17:00:00.000Z' },
  ]);
  expect((await shop.call('reports.unsold', { idleDays: 90 })).items).toMatchObject([{ sku: 'NEVER' }]);
});

test('an export has names as text and amounts as numbers, negative ones too', async () => {
  server.setTime('2026-05-01T17:00:00Z');
  const shop = await openShop(server);
  const item = await shop.addItem('=1+1');
  const sale = await shop.sell([[item, 2]]);
  server.setTime('2026-05-02T17:00:00Z');
  await takeBack(shop, sale, item, 1);
  const rowsOf = async (input) => Papa.parse((await shop.call('reports.exportSales', input)).csv.trim()).data;
  expect((await rowsOf({ ...on('2026-05-01'), table: 'variants' }))[1]).toEqual(["'=1+1", "'=1+1", '2', '20.00']);
  expect((await rowsOf({ ...on('2026-05-02'), table: 'tender' }))[1]).toEqual(['Cash', '0.00', '10.00', '-10.00']);
});

test('the top ten are exact when they led in no single month', async () => {
  server.setTime('2026-05-01T17:00:00Z');
  const shop = await openShop(server);
  const items = await Promise.all(Array.from({ length: 106 }, (_, at) => shop.addItem(`V${100 + at}`, { stock: 99 })));
  const steady = items.slice(96);
  for (const month of [0, 1, 2]) {
    const stars = items.slice(32 * month, 32 * month + 32).map((item) => [item, 5]);
    await shop.sell([...stars, ...steady.map((item) => [item, 2])], { soldAt: `2026-0${month + 1}-15T17:00:00Z` });
  }
  const { topVariants } = await shop.call('reports.sales', { from: '2026-01-10', to: '2026-03-20' });
  expect(topVariants.map(({ sku, units }) => [sku, units])).toEqual(steady.map(({ sku }) => [sku, 6]));
});

test('after any mix of sales, late syncs, cancellations and refunds, reports equal a plain recount', async () => {
  const step = fc.record({
    act: fc.constantFrom('sell', 'sell late', 'order', 'order paid', 'complete', 'cancel', 'return', 'wait'),
    pick: fc.nat(99),
    qty: fc.integer({ min: 1, max: 4 }),
    hours: fc.integer({ min: 1, max: 120 }),
  });
  const dateOf = (instant) => localDate(instant, 'America/Chicago');
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 25 }),
      fc.integer({ min: 10, max: 28 }),
      async (steps, lastDay) => {
        let now = Date.parse('2026-03-28T12:00:00Z');
        server.setTime(new Date(now).toISOString());
        const shop = await openShop(server);
        await shop.call('stores.setTax', {
          pricesIncludeTax: lastDay % 2 === 0,
          rates: [{ name: 'VAT', percent: 7.5 }],
        });
        const items = await Promise.all(
          [335, 1999, 70].map((priceCents, at) => shop.addItem(`S${at}`, { priceCents, costCents: 50, stock: 999 })),
        );
        const ids = [];
        for (const { act, pick, qty, hours } of steps) {
          const lines = [
            [items[pick % 3], qty],
            [items[(pick + 1) % 3], 3],
          ];
          const order = ids.length > 0 && (await shop.call('orders.get', { id: ids[pick % ids.length] }));
          if (act === 'sell') ids.push((await shop.sell(lines)).id);
          if (act === 'sell late')
            ids.push((await shop.sell(lines, { soldAt: new Date(now - hours * 3_600_000).toISOString() })).id);
          if (act.startsWith('order'))
            ids.push((await shop.shopperOrders(lines, { paymentRef: act === 'order' ? null : 'pi' })).id);
          if (act === 'complete' && order.status === 'pending') await shop.call('orders.complete', { id: order.id });
          if (act === 'cancel' && order.status === 'pending')
            await shop.call('orders.cancel', { id: order.id, reason: 'No' });
          if (act === 'return' && order.status === 'completed' && order.lines[1].returnedQty < 3)
            await takeBack(shop, order, { id: order.lines[1].variantId }, 1);
          if (act === 'wait') server.setTime(new Date((now += Math.min(hours, 48) * 3_600_000)).toISOString());
        }

        const period = { from: '2026-03-27', to: `2026-04-${lastDay}` };
        const isInPeriod = (instant) => instant && dateOf(instant) >= period.from && dateOf(instant) <= period.to;
        const orders = await Promise.all(ids.map((id) => shop.call('orders.get', { id })));
        const refunds = await Promise.all(
          ids.map(async (orderId) => (await shop.call('refunds.forOrder', { orderId })).items),
        );
        const sales = orders.filter((order) => isInPeriod(order.completedAt));
        const report = await shop.call('reports.sales', period);
        expect(report).toMatchObject({
          revenueCents: sum(sales, (order) => order.totalCents),
          taxCents: sum(sales, (order) => order.taxCents),
          orderCount: sales.length,
          refundsCents: sum(refunds.flat(), (refund) => (isInPeriod(refund.createdAt) ? refund.amountCents : 0)),
        });
        for (const { date, revenueCents } of report.days)
          expect(revenueCents).toBe(sum(sales, (order) => (dateOf(order.completedAt) === date ? order.totalCents : 0)));
        const lines = sales.flatMap((order) => order.lines);
        for (const { sku } of items)
          expect(report.topVariants.find((top) => top.sku === sku)?.units ?? 0).toBe(
            sum(lines, (line) => (line.sku === sku ? line.qty : 0)),
          );
        const payments = orders.flatMap((order) => order.payments).filter((payment) => isInPeriod(payment.at));
        expect(sum(report.byTender, (row) => row.takenCents)).toBe(sum(payments, (payment) => payment.amountCents));
        expect(await findWrongTotals({ db: server.database.reader, store: shop.store })).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 8 },
  );
}, 90_000);

test('a total that has gone wrong is found', async () => {
  server.setTime('2026-05-01T17:00:00Z');
  const shop = await openShop(server);
  await shop.sell([[await shop.addItem('MUG'), 1]]);
  await server.database.write(shop.store.id, (db) =>
    db
      .updateTable('dailyTotals')
      .set({ revenueCents: 990 })
      .where('storeId', '=', shop.store.id)
      .where('split', '=', 'channel')
      .execute(),
  );
  expect(await findWrongTotals({ db: server.database.reader, store: shop.store })).toEqual([
    'The total dailyTotals for 2026-05-01 channel instore differs from the orders: revenueCents is off by -10.',
  ]);
});
