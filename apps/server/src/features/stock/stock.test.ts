import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();
const adjust = (shop, { id }, delta, reason) => shop.call('stock.adjust', { variantId: id, delta, reason });
const lowStockAlerts = async (shop) =>
  (await shop.call('notifications.list', {})).items.filter(({ kind }) => kind === 'low_stock').reverse();

test('an alert fires once as stock falls to the threshold, by any path, and again only after it has risen', async () => {
  const shop = await openShop(server);
  const tea = await shop.addItem('TEA', { stock: 9, lowStockThreshold: 4 });
  await adjust(shop, tea, -5, 'damage');
  await shop.sell([[tea, 1]]);
  await adjust(shop, tea, 6, 'received');
  await shop.shopperOrders([[tea, 7]]);
  expect(await lowStockAlerts(shop)).toMatchObject([
    { refId: tea.id, title: 'Low stock: TEA', body: '4 left' },
    { refId: tea.id, body: '2 left' },
  ]);
});

test('a variant that starts low counts as low and raises no alert, while a raised threshold does', async () => {
  const shop = await openShop(server);
  await shop.addItem('SCARCE', { stock: 2 });
  const { id, productId, sku, priceCents } = await shop.addItem('AMPLE', { stock: 8 });
  expect((await shop.call('home.summary', {})).lowStock).toBe(1);
  expect(await lowStockAlerts(shop)).toEqual([]);

  await shop.call('products.update', {
    id: productId,
    name: sku,
    variants: [{ id, sku, priceCents, lowStockThreshold: 8 }],
  });
  expect(await lowStockAlerts(shop)).toMatchObject([{ refId: id, body: '8 left' }]);
});

test('an adjustment cannot take stock below zero, or run against its reason', async () => {
  const shop = await openShop(server);
  const tea = await shop.addItem('TEA', { stock: 3 });
  expect((await refusalOf(adjust(shop, tea, -4, 'damage'))).data.short).toMatchObject([{ wanted: 4, available: 3 }]);
  expect((await refusalOf(adjust(shop, tea, 2, 'damage'))).data.fields.delta).toMatch(/below 0/);
  expect((await refusalOf(adjust(shop, tea, 1.5, 'received'))).data.fields.delta).toMatch(/whole number/);
  expect(await shop.movementsOf(tea)).toEqual([['received', 3]]);
});

test('an untracked variant sells with no movements and no alerts', async () => {
  const shop = await openShop(server);
  const wrap = await shop.addItem('WRAP', { tracked: false, stock: 0 });
  await shop.sell([[wrap, 50]]);
  await shop.call('orders.cancel', { id: (await shop.shopperOrders([[wrap, 2]])).id, reason: 'Changed their mind' });
  expect(await shop.movementsOf(wrap)).toEqual([]);
  expect((await shop.call('home.summary', {})).lowStock).toBe(0);
  expect((await refusalOf(adjust(shop, wrap, 1, 'received'))).code).toBe('NOT_TRACKED');
});

test('“Correct count and sell” counts in exactly the shortfall, under the seller’s name, and asks for a recount', async () => {
  const shop = await openShop(server);
  const [tea, mug] = [await shop.addItem('TEA', { stock: 1 }), await shop.addItem('MUG')];
  const clerk = await shop.addMember('Clerk');
  const lines = [tea, mug].map(({ id }) => ({ variantId: id, qty: 3 }));
  await clerk.call('orders.recordSale', { lines, payments: [{ tender: 'cash' }], correctCount: true });

  expect((await shop.call('stock.movements', { variantId: tea.id })).items).toMatchObject([
    { reason: 'sale', delta: -3, stockAfter: 0, orderNumber: 1 },
    { reason: 'count', delta: 2, memberId: clerk.id, memberName: 'Clerk' },
    { reason: 'received', delta: 1 },
  ]);
  expect((await shop.call('stock.recountList', {})).items).toMatchObject([{ sku: 'TEA' }]);
  await adjust(shop, tea, 0, 'count');
  expect((await shop.call('stock.recountList', {})).items).toEqual([]);
});

test('after any mix of commands at once, stock is the sum of its movements and what is held is what is pending', async () => {
  const shop = await openShop(server);
  const step = fc.record({
    action: fc.constantFrom('receive', 'damage', 'sell', 'force', 'order', 'cancel', 'complete'),
    qty: fc.integer({ min: 1, max: 6 }),
  });
  let runs = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 20 }), async (steps) => {
      const item = await shop.addItem(`ITEM-${runs++}`, { stock: 8 });
      const expected = { stock: 8, heldForOrders: 0 };
      const order = (qty) => shop.shopperOrders([[item, qty]]);
      const actions = {
        receive: (qty) => adjust(shop, item, qty, 'received').then(() => (expected.stock += qty)),
        damage: (qty) => adjust(shop, item, -qty, 'damage').then(() => (expected.stock -= qty)),
        sell: (qty) => shop.sell([[item, qty]]).then(() => (expected.stock -= qty)),
        force: (qty) => shop.sell([[item, qty]], { correctCount: true }).then(() => (expected.stock -= qty)),
        order: (qty) => order(qty).then(() => [(expected.stock -= qty), (expected.heldForOrders += qty)]),
        cancel: (qty) => order(qty).then(({ id }) => shop.call('orders.cancel', { id, reason: 'Test' })),
        complete: (qty) =>
          order(qty).then(({ id }) => shop.call('orders.complete', { id }).then(() => (expected.stock -= qty))),
      };
      const outcomes = await Promise.allSettled(steps.map(({ action, qty }) => actions[action](qty)));
      for (const { reason } of outcomes.filter((one) => one.reason)) expect(reason.code).toBe('INSUFFICIENT_STOCK');

      let stock = 0;
      for (const movement of (await shop.call('stock.movements', { variantId: item.id, limit: 200 })).items.reverse()) {
        stock += movement.delta;
        if (movement.reason === 'count') expected.stock += movement.delta;
        expect(movement.stockAfter).toBe(stock);
        expect(stock).toBeGreaterThanOrEqual(0);
      }
      expect(stock).toBe(expected.stock);
      expect((await shop.call('variants.get', { ids: [item.id] })).items).toMatchObject([
        { ...expected, lowAlerted: stock <= 5 },
      ]);
    }),
    { seed: 5, numRuns: 20 },
  );
});

test('a change that waited on a device while someone else counted puts the item on the recount list', async () => {
  const shop = await openShop(server);
  const [mug, cap] = [await shop.addItem('MUG'), await shop.addItem('CAP')];
  const manager = await shop.addMember('Manager');
  const madeAt = new Date(Date.now() - 60_000).toISOString();
  await manager.call('stock.adjust', { variantId: mug.id, delta: -2, reason: 'count' });
  await shop.call('stock.adjust', { variantId: cap.id, delta: -2, reason: 'count', madeAt });
  for (const { id } of [mug, cap])
    await shop.call('stock.adjust', { variantId: id, delta: -2, reason: 'damage', madeAt });
  expect((await shop.call('stock.recountList', {})).items).toMatchObject([{ sku: 'MUG', stock: 6 }]);
});
