import { describe, expect, test, vi } from 'vitest';
import { openShop, refusalOf, useServer } from '../../testing/index';

const paidOrder = async (shop) => shop.shopperOrders([[await shop.addItem('ITEM'), 2]], { paymentRef: 'pay_1' });
const cancel = (caller, { id }) => caller.call('orders.cancel', { id, reason: 'Out of area' });
const refundsOf = async (shop, { id }) => (await shop.call('refunds.forOrder', { orderId: id })).items;

describe('with the local ledger', () => {
  const server = useServer();

  test('canceling refunds what was paid, by the tenders that paid it', async () => {
    const shop = await openShop(server);
    const order = await shop.shopperOrders([[await shop.addItem('ITEM'), 2]]);
    const payments = [
      { tender: 'cash', amountCents: 500 },
      { tender: 'card', amountCents: 700 },
    ];
    for (const payment of payments) await shop.call('orders.recordPayment', { id: order.id, ...payment });
    await cancel(shop, order);
    await expect
      .poll(() => refundsOf(shop, order))
      .toMatchObject([{ status: 'succeeded', amountCents: 1200, tenders: payments }]);
    expect(await shop.call('orders.get', { id: order.id })).toMatchObject({
      paymentState: 'refunded',
      refundedCents: 1200,
    });
    expect(await server.database.reader.selectFrom('refundLedger').selectAll().execute()).toMatchObject([
      { amountCents: 1200 },
    ]);
  });

  test('a Clerk can cancel an unpaid order, but a paid one needs the refunds permission', async () => {
    const shop = await openShop(server);
    const [clerk, paid] = [await shop.addMember('Clerk'), await paidOrder(shop)];
    const unpaid = await shop.shopperOrders([[{ sku: 'ITEM' }, 1]]);
    expect(await cancel(clerk, unpaid)).toMatchObject({ status: 'canceled', paymentState: 'unpaid' });
    expect(await refusalOf(cancel(clerk, paid))).toMatchObject({
      status: 403,
      message: expect.stringContaining('refunds'),
    });
    expect((await shop.call('orders.get', { id: paid.id })).status).toBe('pending');
    expect(await shop.stockOf({ id: paid.lines[0].variantId })).toBe(8);
  });
});

describe('with a provider that fails', () => {
  const refund = vi.fn();
  const server = useServer({ refundProvider: { refund } });

  test('the order stays canceled, and every retry carries the same key until one pays', async () => {
    refund
      .mockRejectedValueOnce(new Error('socket hang up'))
      .mockResolvedValueOnce({ id: 're_1', amountCents: 2000, status: 'failed' })
      .mockResolvedValue({ id: 're_2', amountCents: 2000, status: 'succeeded' });
    const shop = await openShop(server);
    const order = await paidOrder(shop);
    const latest = async () => (await refundsOf(shop, order))[0];

    expect(await cancel(shop, order)).toMatchObject({ status: 'canceled', paymentState: 'paid' });
    await expect.poll(latest).toMatchObject({ status: 'failed', failure: expect.stringMatching(/did not answer/) });
    const { id } = await latest();
    await shop.call('refunds.retry', { id });
    await expect.poll(latest).toMatchObject({ status: 'failed', failure: expect.stringMatching(/declined/) });
    await Promise.all([shop.call('refunds.retry', { id }), shop.call('refunds.retry', { id })]);
    await expect.poll(latest).toMatchObject({ status: 'succeeded' });

    expect(refund.mock.calls).toEqual(Array(3).fill([{ paymentRef: 'pay_1', amountCents: 2000, idempotencyKey: id }]));
    expect((await shop.call('orders.get', { id: order.id })).refundedCents).toBe(2000);
  });

  test('a job whose process has gone quiet is run again, and the refund still counts once', async () => {
    const paid = { id: 're_3', amountCents: 2000, status: 'succeeded' };
    let answerLate;
    refund
      .mockReset()
      .mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)))
      .mockResolvedValue(paid);
    const shop = await openShop(server);
    const order = await paidOrder(shop);
    await cancel(shop, order);
    expect(await refundsOf(shop, order)).toMatchObject([{ status: 'pending' }]);

    server.passTime(61_000);
    await expect.poll(() => refundsOf(shop, order)).toMatchObject([{ status: 'succeeded' }]);
    answerLate(paid);
    await server.restart();
    expect((await shop.call('orders.get', { id: order.id })).refundedCents).toBe(2000);
    expect(await server.database.reader.selectFrom('jobs').selectAll().where('attempts', '>', 0).execute()).toEqual([]);
  });
});
