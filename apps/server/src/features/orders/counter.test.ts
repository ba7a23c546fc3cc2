import { describe, expect, test } from 'vitest';
import { chargedSale, openShop, refusalOf, runningPromotion, useServer } from '../../testing/index';

const server = useServer();
const TEN_PERCENT = { pricesIncludeTax: false, rates: [{ name: 'Sales tax', percent: 10 }] };
const linesOf = (...lines) => lines.map(([{ id }, qty]) => ({ variantId: id, qty }));
const lastUpdate = async (shop) =>
  (await shop.channel.call('shopper.updates', { storeId: shop.store.id })).items.at(-1).text;

describe('at the till', () => {
  test('the change is what was given over the cash part, and too little is refused', async () => {
    const shop = await openShop(server);
    const mug = await shop.addItem('MUG');
    const payments = [{ tender: 'card', amountCents: 250 }, { tender: 'cash' }];
    expect(await shop.sell([[mug, 1]], { payments, cashGivenCents: 2000, note: ' Gift ' })).toMatchObject({
      paidCents: 1000,
      changeCents: 1250,
      note: 'Gift',
    });
    expect((await refusalOf(shop.sell([[mug, 1]], { cashGivenCents: 900 }))).message).toBe('That is $1.00 short.');
  });

  test('a manual discount needs the promotions permission, and takes the place of a promotion', async () => {
    const shop = await openShop(server);
    const [mug, clerk] = [await shop.addItem('MUG'), await shop.addMember('Clerk')];
    await shop.call('promotions.create', runningPromotion({ value: 50 }));
    const sale = { lines: linesOf([mug, 2]), payments: [{ tender: 'cash' }], discount: { kind: 'percent', value: 15 } };
    expect((await refusalOf(clerk.call('orders.recordSale', sale))).status).toBe(403);
    expect(await shop.call('orders.recordSale', sale)).toMatchObject({ totalCents: 1700, promotionId: null });
    expect((await refusalOf(shop.call('orders.recordSale', { ...sale, promotionCode: 'X' }))).message).toMatch(
      /one discount/,
    );
    expect((await shop.call('activity.list', {})).items[0].change).toBe('Manual discount of $3.00');
  });

  test('a manual discount stands on a sale that was charged at an older price', async () => {
    const shop = await openShop(server);
    const mug = await shop.addItem('MUG');
    const { input } = chargedSale([[{ ...mug, priceCents: 800 }, 1]], {
      discount: { kind: 'fixed', value: 100 },
      payments: [{ tender: 'cash', amountCents: 700 }],
    });
    expect(await shop.call('orders.recordSale', input)).toMatchObject({ discountCents: 100, totalCents: 700 });
  });

  test('custom items are taxed and returned like others, and stay out of the catalog', async () => {
    const shop = await openShop(server);
    const { tax } = await shop.call('stores.setTax', {
      ...TEN_PERCENT,
      rates: [...TEN_PERCENT.rates, { name: 'None', percent: 0 }],
    });
    const lines = [
      { variantId: 'custom-1', qty: 2, custom: { name: 'Hem', priceCents: 500 } },
      { variantId: 'custom-2', qty: 1, custom: { name: 'Stamp', priceCents: 70, taxRateId: tax.rates[1].id } },
    ];
    await shop.sell([], { lines });
    const sale = await shop.sell([], { lines });
    expect(sale).toMatchObject({ totalCents: 1170, lines: [{ name: 'Hem' }, { name: 'Stamp', taxCents: 0 }] });
    const back = { orderId: sale.id, lines: [{ variantId: 'custom-1', qty: 1 }], reason: 'No', finish: true };
    expect((await shop.call('returns.create', back)).refundCents).toBe(550);

    for (const archived of [false, true]) expect((await shop.call('products.list', { archived })).items).toEqual([]);
    expect((await shop.call('variants.bestSellers', {})).items).toEqual([]);
    expect((await refusalOf(shop.sell([], { lines: [lines[0], lines[0]] }))).status).toBe(400);
    expect((await refusalOf(shop.sell([[{ id: 'custom-1' }, 1]]))).code).toBe('ARCHIVED');
    const repriced = { ...lines[0], variantId: (await shop.addItem('MUG')).id };
    expect((await refusalOf(shop.sell([], { lines: [repriced] }))).status).toBe(400);
  });

  test('an order is found by its receipt’s code or number', async () => {
    const shop = await openShop(server);
    const { id } = await shop.sell([[await shop.addItem('MUG'), 1]]);
    for (const code of [id.toUpperCase(), '1', '#1-R2'])
      expect(await shop.call('orders.find', { code })).toEqual({ id });
    expect((await refusalOf(shop.call('orders.find', { code: '2' }))).status).toBe(404);
  });

  test('a renamed tax rate keeps its products', async () => {
    const shop = await openShop(server);
    const [rate] = (await shop.call('stores.setTax', TEN_PERCENT)).tax.rates;
    const { tax } = await shop.call('stores.setTax', {
      ...TEN_PERCENT,
      rates: [...TEN_PERCENT.rates, { ...rate, name: 'VAT' }],
    });
    expect(tax.rates.map(({ id }) => id === rate.id)).toEqual([false, true]);
  });

  test('a receipt is sent to the order’s customer, or to one who is named, if they can be reached', async () => {
    const shop = await openShop(server);
    await shop.call('stores.setTax', TEN_PERCENT);
    await shop.call('stores.update', { taxId: 'US-42' });
    const { id: orderId } = await shop.sell([[await shop.addItem('MUG'), 2]], { cashGivenCents: 5000 });
    const sendTo = async (customer) =>
      shop.call('receipts.send', { orderId, customerId: (await shop.call('customers.save', customer)).id });
    expect((await refusalOf(sendTo({ name: 'Bo' }))).code).toBe('UNREACHABLE');
    await sendTo({ name: 'Ana', phone: '3125550142' });
    expect(await lastUpdate(shop)).toMatch(
      /Tax id US-42\nReceipt #1, .*\n2 × MUG: \$20.00\n.*Total: \$22.00\nCash: \$50.00\nChange: \$28.00\nSales tax 10% on \$20.00: \$2.00$/s,
    );
  });
});

describe('spending points', () => {
  async function shopWithPoints() {
    const shop = await openShop(server);
    const mug = await shop.addItem('MUG', { stock: 99 });
    await shop.call('promotions.create', runningPromotion({ type: 'loyalty', pointsPerUnit: 10 }));
    const { id: customerId } = await shop.call('customers.save', { name: 'Ana', phone: '+13125550142' });
    await shop.sell([[mug, 5]], { customerId });
    const points = async () => (await shop.call('customers.get', { id: customerId })).loyaltyPoints;
    return { shop, mug, customerId, points };
  }

  test('needs a value, a customer, enough points and an order that can take them', async () => {
    const { shop, mug, customerId } = await shopWithPoints();
    const codeOf = async (qty, more) => (await refusalOf(shop.sell([[mug, qty]], { customerId, ...more }))).code;
    expect(await codeOf(1, { spendPoints: 1 })).toBe('POINTS_OFF');
    await shop.call('stores.update', { pointValueCents: 3 });
    expect(await codeOf(1, { spendPoints: 1, customerId: null })).toBe('POINTS_NEED_CUSTOMER');
    expect(await codeOf(9, { spendPoints: 501 })).toBe('NOT_ENOUGH_POINTS');
    expect(await codeOf(1, { spendPoints: 334 })).toBe('TOO_MANY_POINTS');
  });

  test('is the order’s one discount, and returned goods give back their share', async () => {
    const { shop, mug, customerId, points } = await shopWithPoints();
    await shop.call('stores.update', { pointValueCents: 5 });
    const sale = await shop.sell([[mug, 3]], { customerId, spendPoints: 100 });
    expect(sale).toMatchObject({ discountCents: 500, totalCents: 2500, pointsSpent: 100, promotionId: null });
    const balances = [await points()];
    while (balances.length < 4) {
      await shop.call('returns.create', { orderId: sale.id, lines: linesOf([mug, 1]), reason: 'No', finish: true });
      balances.push(await points());
    }
    expect(balances).toEqual([400, 433, 466, 500]);
  });

  test('on a pending order is undone in part by an edit, and in whole by canceling', async () => {
    const { shop, mug, points } = await shopWithPoints();
    await shop.call('stores.update', { pointValueCents: 5 });
    const { id } = await shop.shopperOrders([[mug, 3]], { spendPoints: 500 });
    expect(await points()).toBe(0);
    expect(await shop.call('orders.edit', { id, lines: linesOf([mug, 1]) })).toMatchObject({
      pointsSpent: 200,
      totalCents: 0,
    });
    expect(await points()).toBe(300);
    await shop.call('orders.cancel', { id, reason: 'No' });
    expect(await points()).toBe(500);
  });
});

describe('editing a pending order', () => {
  test('moves stock, keeps the prices, discount and tax that it had, and tells the customer', async () => {
    const shop = await openShop(server);
    await shop.call('stores.setTax', TEN_PERCENT);
    const [mug, tea, jam] = [
      await shop.addItem('MUG'),
      await shop.addItem('TEA'),
      await shop.addItem('JAM', { priceCents: 500 }),
    ];
    const promotion = await shop.call('promotions.create', runningPromotion({ code: 'TEN' }));
    const { id } = await shop.shopperOrders(
      [
        [mug, 2],
        [tea, 1],
      ],
      { promotionCode: 'TEN' },
    );
    await shop.call('promotions.end', { id: promotion.id });
    await shop.call('stores.setTax', { pricesIncludeTax: true, rates: [{ name: 'Sales tax', percent: 20 }] });
    await shop.call('products.update', {
      id: mug.productId,
      name: 'Cup',
      variants: [{ id: mug.id, sku: 'CUP', priceCents: 1 }],
    });

    expect(
      await shop.call('orders.edit', { id, lines: linesOf([mug, 3], [jam, 2]), deliveryFeeCents: 450 }),
    ).toMatchObject({
      subtotalCents: 4000,
      discountCents: 400,
      taxCents: 360,
      totalCents: 4410,
      lines: [{ name: 'MUG', qty: 3 }, { name: 'JAM' }],
    });
    const { items } = await shop.call('variants.get', { ids: [mug.id, tea.id, jam.id] });
    expect(Object.fromEntries(items.map(({ sku, stock, heldForOrders }) => [sku, [stock, heldForOrders]]))).toEqual({
      CUP: [7, 3],
      TEA: [10, 0],
      JAM: [8, 2],
    });
    expect(await lastUpdate(shop)).toBe(
      'Your order #1 has changed: no TEA, now 3 × MUG, now 2 × JAM, delivery is $4.50. It now comes to $44.10.',
    );

    expect((await refusalOf(shop.call('orders.edit', { id, lines: linesOf([mug, 11]) }))).data.short).toMatchObject([
      { wanted: 8, available: 7 },
    ]);
    await shop.call('orders.complete', { id });
    expect((await refusalOf(shop.call('orders.edit', { id, lines: linesOf([mug, 1]) }))).code).toBe('ORDER_COMPLETED');
  });

  test('below what was paid needs the refunds permission, and nothing is refunded twice', async () => {
    const shop = await openShop(server);
    const [mug, clerk] = [await shop.addItem('MUG'), await shop.addMember('Clerk')];
    const { id } = await shop.shopperOrders([[mug, 3]], { paymentRef: 'pi_1' });
    const fewer = { id, lines: linesOf([mug, 1]) };
    expect(await clerk.call('orders.previewEdit', fewer)).toEqual({ totalCents: 1000, refundCents: 2000 });
    expect((await refusalOf(clerk.call('orders.edit', fewer))).status).toBe(403);
    expect(await shop.call('orders.edit', fewer)).toMatchObject({ totalCents: 1000, refundedCents: 2000 });

    await clerk.call('orders.edit', { id, lines: linesOf([mug, 2]) });
    expect((await clerk.call('orders.recordPayment', { id, tender: 'cash' })).paidCents).toBe(4000);
    expect(await shop.call('orders.cancel', { id, reason: 'No' })).toMatchObject({
      refundedCents: 4000,
      paymentState: 'refunded',
    });
    expect(await shop.stockOf(mug)).toBe(10);
  });
});
