import { describe, expect, test } from 'vitest';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();

describe('an in-store sale', () => {
  test('is completed and paid, and keeps what was true when it was made', async () => {
    const shop = await openShop(server);
    const mug = await shop.addItem('MUG', { priceCents: 1250 });
    const sale = await shop.sell([[mug, 2]], { payments: [{ tender: 'cash', amountCents: 1000 }, { tender: 'card' }] });
    await shop.call('products.update', {
      id: mug.productId,
      name: 'Cup',
      variants: [{ id: mug.id, sku: 'CUP', priceCents: 1 }],
    });
    expect(await shop.call('orders.get', { id: sale.id })).toMatchObject({
      number: 1,
      channel: 'instore',
      status: 'completed',
      paymentState: 'paid',
      totalCents: 2500,
      lines: [{ name: 'MUG', sku: 'MUG', qty: 2, unitPriceCents: 1250 }],
      payments: [
        { tender: 'cash', amountCents: 1000 },
        { tender: 'card', amountCents: 1500 },
      ],
    });
  });

  test('is checked on the sum for each variant, and changes nothing when it is refused', async () => {
    const shop = await openShop(server);
    const [mug, tea] = [await shop.addItem('MUG'), await shop.addItem('TEA', { stock: 5 })];
    expect(
      await refusalOf(
        shop.sell([
          [mug, 1],
          [tea, 3],
          [tea, 3],
        ]),
      ),
    ).toMatchObject({
      status: 409,
      code: 'INSUFFICIENT_STOCK',
      data: { short: [{ sku: 'TEA', wanted: 6, available: 5 }] },
    });
    expect([await shop.stockOf(mug), await shop.stockOf(tea)]).toEqual([10, 5]);
    expect((await shop.sell([[mug, 1]])).number).toBe(1);
  });

  test('needs payments that come to its total, which may be zero', async () => {
    const shop = await openShop(server);
    const [mug, sample] = [await shop.addItem('MUG'), await shop.addItem('SAMPLE', { priceCents: 0 })];
    for (const payments of [
      [],
      [{ tender: 'cash', amountCents: 999 }],
      [{ tender: 'cash', amountCents: 1001 }, { tender: 'card' }],
    ]) {
      expect((await refusalOf(shop.sell([[mug, 1]], { payments }))).code).toBe('PAYMENT_MISMATCH');
    }
    expect(await shop.sell([[sample, 1]], { payments: [] })).toMatchObject({ totalCents: 0, paymentState: 'paid' });
  });

  test('carries the store’s tax', async () => {
    const shop = await openShop(server);
    await shop.call('stores.setTax', { pricesIncludeTax: false, rates: [{ name: 'Sales tax', percent: 8.25 }] });
    expect(await shop.sell([[await shop.addItem('MUG'), 1]])).toMatchObject({
      taxCents: 83,
      totalCents: 1083,
      paidCents: 1083,
    });
  });

  test('is refused past the limits on lines, units and total', async () => {
    const shop = await openShop(server);
    const gold = await shop.addItem('GOLD', { priceCents: 999_999_999_999, tracked: false });
    expect((await refusalOf(shop.sell(Array(2001).fill([gold, 1])))).message).toMatch(/2,000 lines/);
    expect(
      (
        await refusalOf(
          shop.sell([
            [gold, 100_000],
            [gold, 1],
          ]),
        )
      ).message,
    ).toMatch(/100,000/);
    expect((await refusalOf(shop.sell([[gold, 100_000]]))).message).toMatch(/too large/);
  });

  test('with the device’s own id is recorded once', async () => {
    const shop = await openShop(server);
    const [mug, id] = [await shop.addItem('MUG'), crypto.randomUUID()];
    expect((await shop.sell([[mug, 1]], { id })).id).toBe(id);
    expect((await refusalOf(shop.sell([[mug, 1]], { id }))).code).toBe('ORDER_EXISTS');
  });
});

describe('racing for stock', () => {
  test('of an order of 4 and a sale of 5 from a stock of 7, exactly one succeeds and the other is told what is short', async () => {
    const shop = await openShop(server);
    for (let round = 0; round < 10; round++) {
      const item = await shop.addItem(`ITEM-${round}`, { stock: 7 });
      const [order, sale] = await Promise.allSettled([shop.shopperOrders([[item, 4]]), shop.sell([[item, 5]])]);
      expect([order.status, sale.status].sort()).toEqual(['fulfilled', 'rejected']);
      const short = order.reason ? { wanted: 4, available: 2 } : { wanted: 5, available: 3 };
      expect((order.reason ?? sale.reason).data.short).toMatchObject([{ sku: item.sku, ...short }]);
      expect(await shop.stockOf(item)).toBe(short.available);
    }
  });

  test('fifty shoppers after ten units get ten orders, numbered without a gap', async () => {
    const shop = await openShop(server);
    const item = await shop.addItem('RARE');
    const outcomes = await Promise.allSettled(Array.from({ length: 50 }, () => shop.shopperOrders([[item, 1]])));
    const numbers = outcomes.flatMap((outcome) => outcome.value?.number ?? []);
    expect(numbers.sort((a, b) => a - b)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    expect(await shop.stockOf(item)).toBe(0);
  });
});

describe('a pending order', () => {
  test('canceled twice restocks once, and the customer hears once', async () => {
    const shop = await openShop(server);
    const item = await shop.addItem('ITEM', { stock: 14 });
    const { id } = await shop.shopperOrders([[item, 6]]);
    const outcomes = await Promise.allSettled(
      [1, 2].map(() => shop.call('orders.cancel', { id, reason: 'Out of area' })),
    );
    expect(outcomes.map((outcome) => outcome.reason?.code).sort()).toEqual(['ORDER_CANCELED', undefined]);
    expect(await shop.movementsOf(item)).toEqual([
      ['received', 14],
      ['sale', -6],
      ['cancel', 6],
    ]);
    expect((await shop.call('orders.byStatus', { status: 'canceled' })).items).toMatchObject([
      { id, cancelReason: 'Out of area' },
    ]);
    expect((await refusalOf(shop.call('orders.complete', { id }))).status).toBe(409);
    const { items } = await shop.channel.call('shopper.updates', { storeId: shop.store.id });
    expect(items.filter(({ text }) => text.includes('canceled'))).toHaveLength(1);
  });

  test('completes without moving stock, takes its balance, and can then not be canceled', async () => {
    const shop = await openShop(server);
    const item = await shop.addItem('ITEM');
    const { id } = await shop.shopperOrders([[item, 3]]);
    expect(await shop.call('orders.recordPayment', { id, tender: 'card', amountCents: 1000 })).toMatchObject({
      paymentState: 'unpaid',
    });
    expect(
      (await refusalOf(shop.call('orders.recordPayment', { id, tender: 'cash', amountCents: 2001 }))).message,
    ).toBe('Only $20.00 is owed.');

    expect(await shop.call('orders.complete', { id })).toMatchObject({ status: 'completed', paymentState: 'paid' });
    expect((await shop.call('orders.get', { id })).payments).toMatchObject([
      { amountCents: 1000 },
      { tender: 'other', amountCents: 2000 },
    ]);
    expect(await shop.movementsOf(item)).toEqual([
      ['received', 10],
      ['sale', -3],
    ]);
    expect((await refusalOf(shop.call('orders.cancel', { id, reason: 'Too late' }))).message).toMatch(/Use a return/);
  });

  test('can be completed as not paid yet, and paid later', async () => {
    const shop = await openShop(server);
    const { id } = await shop.shopperOrders([[await shop.addItem('ITEM'), 1]]);
    expect((await shop.call('orders.complete', { id, notPaidYet: true })).paymentState).toBe('unpaid');
    expect((await shop.call('orders.recordPayment', { id, tender: 'cash' })).paymentState).toBe('paid');
    expect((await refusalOf(shop.call('orders.recordPayment', { id, tender: 'cash' }))).code).toBe('NOTHING_OWED');
  });

  test('of a deleted product can still be canceled', async () => {
    const shop = await openShop(server);
    const item = await shop.addItem('ITEM');
    const { id } = await shop.shopperOrders([[item, 3]]);
    await shop.call('products.archive', { ids: [item.productId] });
    await shop.call('orders.cancel', { id, reason: 'Discontinued' });
    expect(await shop.stockOf(item)).toBe(10);
  });
});

test('orders are listed newest first by when they were made, across pages', async () => {
  const shop = await openShop(server);
  const item = await shop.addItem('ITEM');
  const soldAt = '2024-05-01T12:00:00+02:00';
  for (const more of [{}, { soldAt }, { soldAt }, {}]) await shop.sell([[item, 1]], more);
  const first = await shop.call('orders.byStatus', { status: 'completed', limit: 3 });
  const second = await shop.call('orders.byStatus', { status: 'completed', limit: 3, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ number }) => number)).toEqual([4, 1, 3, 2]);
  expect(second).toMatchObject({
    nextCursor: null,
    items: [{ createdAt: '2024-05-01T10:00:00.000Z', lines: [{ sku: 'ITEM' }] }],
  });
});
