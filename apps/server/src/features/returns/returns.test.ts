import { headersOf } from '@retail-merchant/client';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { formWith, openShop, refusalOf, runningPromotion, useServer } from '../../testing/index';

const linesOf = (lines) => lines.map(([{ id }, qty]) => ({ variantId: id, qty }));
const ask = (shop, order, lines, more = {}) =>
  shop.call('returns.create', { orderId: order.id, lines: linesOf(lines), reason: 'Does not fit', ...more });
const giveBack = (shop, order, lines, more = {}) => ask(shop, order, lines, { finish: true, ...more });
const stateOf = async (shop, { id }) => (await shop.call('orders.get', { id })).paymentState;

describe('returns', () => {
  const server = useServer();

  test('a refund is what the line cost after its share of the discount, whatever the price is now', async () => {
    const shop = await openShop(server);
    const [scarf, gloves] = [
      await shop.addItem('SCARF', { priceCents: 3600 }),
      await shop.addItem('GLOVES', { priceCents: 2400 }),
    ];
    await shop.call('promotions.create', runningPromotion({ type: 'fixed', value: 1000 }));
    const order = await shop.sell([
      [scarf, 1],
      [gloves, 1],
    ]);
    await shop.call('products.update', {
      id: scarf.productId,
      name: 'Scarf',
      variants: [{ id: scarf.id, sku: 'SCARF', priceCents: 4200 }],
    });
    expect((await giveBack(shop, order, [[scarf, 1]])).refundCents).toBe(3000);
    await expect.poll(() => stateOf(shop, order)).toBe('partially_refunded');
    expect((await giveBack(shop, order, [[gloves, 1]])).refundCents).toBe(2000);
    await expect.poll(() => stateOf(shop, order)).toBe('refunded');
  });

  test('3 × 335 with 100 off comes back as 301, 302 and 302', async () => {
    const shop = await openShop(server);
    const pen = await shop.addItem('PEN', { priceCents: 335 });
    await shop.call('promotions.create', runningPromotion({ type: 'fixed', value: 100 }));
    const order = await shop.sell([[pen, 3]]);
    const refunds = [];
    for (const _ of [1, 2, 3]) refunds.push((await giveBack(shop, order, [[pen, 1]])).refundCents);
    expect(refunds).toEqual([301, 302, 302]);
  });

  test('units in an open return cannot be returned again until it is rejected', async () => {
    const shop = await openShop(server);
    const pen = await shop.addItem('PEN');
    const order = await shop.sell([[pen, 5]]);
    const first = await ask(shop, order, [[pen, 3]]);
    expect((await refusalOf(ask(shop, order, [[pen, 3]]))).message).toBe('Only 2 of the 5 PEN can still be returned.');
    await ask(shop, order, [[pen, 2]]);
    expect((await refusalOf(shop.call('returns.receive', { id: first.id }))).message).toMatch(/approved first/);
    await shop.call('returns.reject', { id: first.id });
    await ask(shop, order, [[pen, 3]]);
    expect((await shop.call('home.summary', {})).openReturns).toBe(2);
  });

  test('an order keeps only the points that the rest would have earned', async () => {
    const shop = await openShop(server);
    const [kept, returned] = [
      await shop.addItem('A', { priceCents: 2790 }),
      await shop.addItem('B', { priceCents: 1990 }),
    ];
    await shop.call('promotions.create', runningPromotion({ type: 'loyalty', pointsPerUnit: 2 }));
    const { id } = await shop.call('customers.save', { name: 'Ana' });
    await giveBack(
      shop,
      await shop.sell(
        [
          [kept, 1],
          [returned, 1],
        ],
        { customerId: id },
      ),
      [[returned, 1]],
    );
    expect((await shop.call('customers.points', { id })).items.map(({ points }) => points)).toEqual([-40, 94]);
    expect((await shop.call('customers.get', { id })).loyaltyPoints).toBe(54);
  });

  test('yen have no decimals, in discounts, refunds and points', async () => {
    const shop = await openShop(server, { currency: 'JPY' });
    const tea = await shop.addItem('TEA', { priceCents: 1280 });
    await shop.call('promotions.create', runningPromotion({ code: 'TEN' }));
    await shop.call('promotions.create', runningPromotion({ type: 'loyalty', pointsPerUnit: 1 }));
    const order = await shop.sell([[tea, 2]], { promotionCode: 'TEN' });
    expect([order.totalCents, (await giveBack(shop, order, [[tea, 1]])).refundCents]).toEqual([2304, 1152]);
    const { id } = await shop.call('customers.save', { name: 'Ana' });
    await shop.sell([[tea, 2]], { customerId: id });
    expect((await shop.call('customers.get', { id })).loyaltyPoints).toBe(2560);
  });

  test('the window is counted from completion to the request, and the Owner may change it', async () => {
    const shop = await openShop(server);
    const pen = await shop.addItem('PEN');
    const old = await shop.sell([[pen, 1]], { soldAt: new Date(Date.now() - 31 * 86_400_000).toISOString() });
    expect((await refusalOf(ask(shop, old, [[pen, 1]]))).message).toMatch(/window of 30 days has passed/);
    expect((await refusalOf(ask(shop, await shop.shopperOrders([[pen, 1]]), [[pen, 1]]))).code).toBe(
      'ORDER_NOT_COMPLETED',
    );
    await shop.call('stores.update', { returnWindowDays: 60 });
    expect((await ask(shop, old, [[pen, 1]])).status).toBe('requested');
  });

  test('damaged goods come in and go out again, and a debt is reduced before anything is refunded', async () => {
    const shop = await openShop(server);
    const pen = await shop.addItem('PEN');
    const order = await shop.shopperOrders([[pen, 3]]);
    await shop.call('orders.recordPayment', { id: order.id, tender: 'card', amountCents: 1500 });
    await shop.call('orders.complete', { id: order.id, notPaidYet: true });
    expect(await giveBack(shop, order, [[pen, 1]])).toMatchObject({
      status: 'refunded',
      creditedCents: 1000,
      refundCents: 0,
    });
    expect(await giveBack(shop, order, [[pen, 1]], { damagedVariantIds: [pen.id] })).toMatchObject({
      creditedCents: 500,
      refundCents: 500,
    });
    expect((await shop.movementsOf(pen)).slice(2)).toEqual([
      ['return', 1],
      ['return', 1],
      ['damage', -1],
    ]);
    expect((await refusalOf(shop.call('orders.recordPayment', { id: order.id, tender: 'cash' }))).code).toBe(
      'NOTHING_OWED',
    );
  });

  test('a shopper returns their own order only, with photos, and gets a QR code; a Clerk cannot refund it alone', async () => {
    const shop = await openShop(server);
    const clerk = await shop.addMember('Clerk');
    const pen = await shop.addItem('PEN');
    const order = await shop.shopperOrders([[pen, 2]], { paymentRef: 'pay_1' });
    await shop.call('orders.complete', { id: order.id });
    const upload = formWith(
      await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
        .png()
        .toBuffer(),
    );
    upload.set('storeId', shop.store.id);
    const photo = await shop.channel.call('shopper.uploadReturnPhoto', upload);
    const request = (phone) =>
      shop.channel.call('shopper.return', {
        storeId: shop.store.id,
        orderId: order.id,
        customer: { phone },
        lines: [{ sku: 'pen', qty: 1 }],
        reason: 'Leaks',
        photoIds: [photo.id],
      });

    expect((await refusalOf(request('+13125550199'))).status).toBe(404);
    const made = await request('(312) 555-0142');
    const forStaff = await clerk.call('returns.scan', { qrToken: made.qrToken.toLowerCase() });
    const typeOf = async (caller, url) =>
      (await fetch(server.url + url, { headers: headersOf(caller) })).headers.get('content-type');
    expect([await typeOf(shop.channel, made.qrUrl), await typeOf(clerk, forStaff.photoUrls[0])]).toEqual([
      'image/png',
      'image/jpeg',
    ]);
    expect((await refusalOf(shop.call('photos.get', photo))).status).toBe(404);
    expect((await clerk.call('notifications.list', {})).items[0]).toMatchObject({ kind: 'new_return', refId: made.id });
    expect((await refusalOf(giveBack(clerk, order, [[pen, 1]]))).status).toBe(403);

    const today = new Date(order.createdAt).toLocaleDateString('en-CA', { timeZone: shop.store.timezone });
    expect(
      await shop.call('returns.trends', {
        from: today,
        to: new Date(Date.now() + 86_400_000).toISOString().slice(0, 10),
      }),
    ).toEqual({
      returnCount: 1,
      products: [{ productId: pen.productId, name: 'PEN', returnedUnits: 1, soldUnits: 2 }],
      reasons: [{ reason: 'Leaks', count: 1 }],
    });
  });

  test('over any basket, discount, tax, part payment and run of returns, refunds add up exactly and never pass the payment', async () => {
    const shop = await openShop(server);
    let made = 0;
    const story = fc.record({
      items: fc.array(fc.record({ priceCents: fc.nat(9999), qty: fc.integer({ min: 1, max: 5 }) }), {
        minLength: 1,
        maxLength: 3,
      }),
      offer: fc.oneof(
        fc.record({ type: fc.constant('percent'), value: fc.integer({ min: 1, max: 100 }) }),
        fc.record({ type: fc.constant('fixed'), value: fc.integer({ min: 1, max: 9999 }) }),
      ),
      tax: fc.record({
        pricesIncludeTax: fc.boolean(),
        rates: fc.constantFrom([], [{ name: 'Tax', percent: 8.875 }], [{ name: 'Tax', percent: 21 }]),
      }),
      paidShare: fc.constantFrom(0, 0.4, 1, 1),
      steps: fc.infiniteStream(fc.nat(99)),
    });
    await fc.assert(
      fc.asyncProperty(story, async ({ items, offer, tax, paidShare, steps }) => {
        await shop.call('stores.setTax', tax);
        const { code } = await shop.call('promotions.create', runningPromotion({ ...offer, code: `C${made++}` }));
        const left = await Promise.all(
          items.map(async ({ priceCents, qty }) => [await shop.addItem(`S${made++}`, { priceCents }), qty]),
        );
        const order = await shop.shopperOrders(left, { promotionCode: code });
        const paidCents = Math.floor(order.totalCents * paidShare);
        if (paidCents > 0)
          await shop.call('orders.recordPayment', { id: order.id, tender: 'cash', amountCents: paidCents });
        await shop.call('orders.complete', { id: order.id, notPaidYet: true });

        const worth = new Map(order.lines.map((line) => [line.variantId, line.totalCents]));
        let refunded = 0;
        for (let open = left; open.length > 0; open = open.filter(([, qty]) => qty > 0)) {
          const line = open[steps.next().value % open.length];
          const qty = 1 + (steps.next().value % line[1]);
          const { refundCents, creditedCents } = await giveBack(shop, order, [[line[0], qty]]);
          line[1] -= qty;
          worth.set(line[0].id, worth.get(line[0].id) - refundCents - creditedCents);
          expect((refunded += refundCents)).toBeLessThanOrEqual(paidCents);
        }
        expect([refunded, ...worth.values()]).toEqual([paidCents, ...items.map(() => 0)]);
        await expect.poll(async () => (await shop.call('orders.get', { id: order.id })).refundedCents).toBe(paidCents);
      }),
      { seed: 6, numRuns: 30 },
    );
  });
});

describe('when the provider lets a refund down', () => {
  const refund = vi.fn();
  const server = useServer({ refundProvider: { refund, timeoutMs: 100 } });
  const paid = { id: 're_1', amountCents: 3000, status: 'succeeded' };

  async function approvedReturn() {
    const shop = await openShop(server);
    const pen = await shop.addItem('PEN', { stock: 30 });
    const order = await shop.sell([[pen, 4]]);
    const made = await shop.call('returns.approve', { id: (await ask(shop, order, [[pen, 3]])).id });
    const refunds = async () => (await shop.call('refunds.forOrder', { orderId: order.id })).items;
    return {
      shop,
      pen,
      order,
      made,
      refunds,
      status: async () => (await shop.call('returns.get', { id: made.id })).status,
    };
  }

  test.each([
    ['refuses', () => Promise.resolve({ ...paid, status: 'failed' })],
    ['never answers', () => new Promise(() => undefined)],
  ])(
    'and %s, the return stays received; receiving again, Retry and Cancel leave one restock and one refund',
    async (_, letDown) => {
      refund.mockReset().mockImplementationOnce(letDown).mockResolvedValue(paid);
      const { shop, pen, order, made, refunds, status } = await approvedReturn();
      await shop.call('returns.receive', { id: made.id });
      await expect.poll(refunds).toMatchObject([{ status: 'failed' }]);
      expect([await status(), await stateOf(shop, order)]).toEqual(['received', 'paid']);

      expect((await refusalOf(shop.call('returns.receive', { id: made.id }))).status).toBe(409);
      for (const _ of [1, 2]) await shop.call('returns.scan', { qrToken: made.qrToken });
      expect((await refusalOf(shop.call('orders.cancel', { id: order.id, reason: 'Try' }))).status).toBe(409);
      await expect.poll(status).toBe('refunded');
      expect(await shop.movementsOf(pen)).toEqual([
        ['received', 30],
        ['sale', -4],
        ['return', 3],
      ]);
      expect(await refunds()).toMatchObject([{ amountCents: 3000, status: 'succeeded' }]);
      expect(refund.mock.calls[1]).toEqual(refund.mock.calls[0]);
    },
  );

  test('and the server stops between the commit and the call, the refund is sent after the restart, once', async () => {
    refund.mockReset().mockResolvedValue(paid);
    const { shop, order, made, status } = await approvedReturn();
    server.loseNextJobs();
    await shop.call('returns.receive', { id: made.id });
    await server.restart();
    expect([await status(), refund.mock.calls.length]).toEqual(['received', 0]);
    server.passTime(61_000);
    await expect.poll(status).toBe('refunded');
    expect([refund.mock.calls.length, (await shop.call('orders.get', { id: order.id })).refundedCents]).toEqual([
      1, 3000,
    ]);
  });
});
