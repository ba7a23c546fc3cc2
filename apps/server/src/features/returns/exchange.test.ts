import { receiptOfRefund } from '@retail-merchant/core/receipts';
import { describe, expect, test } from 'vitest';
import { openShop, refusalOf, runningPromotion, useServer } from '../../testing/index';

const server = useServer();
const one = ({ id }) => [{ variantId: id, qty: 1 }];
const refundsOf = async (shop, orderId) => (await shop.call('refunds.forOrder', { orderId })).items;

describe('a void', () => {
  test('restocks, refunds each tender, frees the code, and happens once', async () => {
    const shop = await openShop(server);
    const mug = await shop.addItem('MUG');
    await shop.call('promotions.create', runningPromotion({ code: 'ONCE', usageLimit: 1 }));
    const terms = { promotionCode: 'ONCE', payments: [{ tender: 'cash', amountCents: 500 }, { tender: 'card' }] };
    const { id } = await shop.sell([[mug, 2]], terms);
    expect(await shop.call('orders.void', { id })).toMatchObject({
      paymentState: 'refunded',
      voidedAt: expect.any(String),
    });
    expect(await refundsOf(shop, id)).toMatchObject([{ tenders: [{ amountCents: 500 }, { amountCents: 1300 }] }]);
    expect((await refusalOf(shop.call('orders.void', { id }))).code).toBe('ORDER_VOIDED');
    expect(await shop.stockOf(mug)).toBe(10);

    const again = await shop.sell([[mug, 2]], terms);
    await shop.call('returns.create', { orderId: again.id, lines: one(mug), reason: 'No' });
    expect((await refusalOf(shop.call('orders.void', { id: again.id }))).code).toBe('ORDER_HAS_RETURNS');
  });

  test('takes the delivery fee with it, leaves nothing owed, and works where returns are off', async () => {
    const shop = await openShop(server);
    const mug = await shop.addItem('MUG');
    await shop.call('stores.update', { returnWindowDays: 0 });
    const { id } = await shop.shopperOrders([[mug, 1]]);
    await shop.call('orders.edit', { id, lines: one(mug), deliveryFeeCents: 400 });
    await shop.call('orders.recordPayment', { id, tender: 'card', amountCents: 1100 });
    await shop.call('orders.complete', { id, notPaidYet: true });
    expect(await shop.call('orders.void', { id })).toMatchObject({ refundedCents: 1100, creditedCents: 300 });
    expect(receiptOfRefund(await shop.call('orders.get', { id }), (await refundsOf(shop, id))[0])).toMatchObject({
      number: '#1-R1',
      lines: [{ cents: 1000 }],
      steps: [
        { label: 'Delivery', cents: 400 },
        { label: 'Not yet paid', cents: -300 },
      ],
      totalCents: 1100,
    });
  });
});

describe('an exchange', () => {
  async function soldByCard() {
    const shop = await openShop(server);
    const [mug, jug, cup] = await Promise.all(
      [1000, 1500, 600].map((priceCents) => shop.addItem(`AT-${priceCents}`, { priceCents, stock: 1 })),
    );
    const sale = await shop.sell([[mug, 1]], { payments: [{ tender: 'card' }] });
    await shop.call('till.open', { floatCents: 0 });
    const swapFor = (variant, more = {}) =>
      shop.call('returns.exchange', {
        orderId: sale.id,
        lines: one(mug),
        reason: 'Size',
        sale: { lines: one(variant), payments: [], ...more },
      });
    const tenders = async () => (await shop.call('till.close', { countedCents: 0 })).tenders;
    return { shop, mug, jug, cup, sale, swapFor, tenders };
  }

  test('for more takes only the difference, and a later refund goes back the ways that the money came', async () => {
    const { shop, mug, jug, swapFor, tenders } = await soldByCard();
    expect((await refusalOf(swapFor(jug))).code).toBe('PAYMENT_MISMATCH');
    expect(await shop.stockOf(mug)).toBe(0);

    const sale = { id: crypto.randomUUID(), payments: [{ tender: 'cash' }] };
    const { id } = await swapFor(jug, sale);
    expect((await refusalOf(swapFor(jug, sale))).code).toBe('ORDER_EXISTS');
    expect([await shop.stockOf(mug), await shop.stockOf(jug)]).toEqual([1, 0]);
    expect(await tenders()).toMatchObject([
      { takenCents: 500, refundedCents: 0 },
      { takenCents: 0, refundedCents: 0 },
      {},
    ]);

    await shop.call('orders.void', { id });
    expect((await refundsOf(shop, id))[0].tenders).toEqual([
      { tender: 'cash', amountCents: 500 },
      { tender: 'card', amountCents: 1000 },
    ]);
  });

  test('for less hands back only the difference', async () => {
    const { shop, cup, sale, swapFor, tenders } = await soldByCard();
    await swapFor(cup);
    expect(await tenders()).toMatchObject([
      { refundedCents: 0 },
      { tender: 'card', takenCents: 0, refundedCents: 400 },
      {},
    ]);
    expect((await shop.call('orders.get', { id: sale.id })).paymentState).toBe('refunded');
    const ledger = server.database.reader.selectFrom('refundLedger').selectAll().where('paymentRef', '=', sale.id);
    expect(await ledger.execute()).toMatchObject([{ amountCents: 400 }]);
  });

  test('of the last one in stock for itself moves no money', async () => {
    const { shop, mug, sale, swapFor } = await soldByCard();
    const { id } = await swapFor(mug);
    expect((await shop.call('returns.forOrder', { orderId: sale.id })).items).toMatchObject([
      { status: 'refunded', exchangeOrderId: id },
    ]);
  });
});
