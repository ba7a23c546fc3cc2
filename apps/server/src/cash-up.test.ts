import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PLAN } from './testing/access/samples';
import { openShop, refusalOf, useServer } from './testing/index';
import { findWrongTotals } from './features/reports/index';

const server = useServer();
const close = (shop, countedCents = 0) => shop.call('till.close', { countedCents });

async function correct(shop, id, tender) {
  const paymentId = (await shop.call('orders.get', { id })).payments.at(-1).id;
  return shop.call('orders.correctTender', { id, paymentId, tender });
}

async function deliverForCash(shop, driver, variant) {
  const { id: orderId } = await shop.shopperOrders([[variant, 1]]);
  const { id } = await shop.call('deliveries.create', { ...PLAN, orderId, driverMemberId: driver.id });
  await driver.call('deliveries.advance', { id, status: 'delivered', tender: 'cash' });
  return orderId;
}

test('a shift counts its own cash, keeps it hidden until the count, and is one at a time', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  const earlier = await shop.sell([[mug, 1]]);
  expect((await refusalOf(close(shop))).code).toBe('NO_SHIFT');
  await shop.call('till.open', { floatCents: 5000 });
  expect((await refusalOf(shop.call('till.open', { floatCents: 1 }))).code).toBe('SHIFT_OPEN');

  await shop.sell([[mug, 3]], {
    payments: [{ tender: 'card', amountCents: 700 }, { tender: 'cash' }],
    cashGivenCents: 5000,
  });
  await shop.call('orders.void', { id: earlier.id });
  await shop.call('till.payIn', { amountCents: 200, note: 'Coins' });
  const { tenders } = await shop.call('till.payOut', { amountCents: 450, note: 'Milk' });
  expect(tenders).toMatchObject([{ tender: 'card', takenCents: 700 }, { tender: 'other' }]);

  const closed = await close(shop, 6000);
  expect(closed).toMatchObject({ expectedCents: 5000 + 2300 - 1000 + 200 - 450, differenceCents: -50 });
  await shop.sell([[mug, 1]]);
  expect((await shop.call('till.shifts', {})).items).toEqual([closed]);
  expect(await shop.call('till.current', {})).toEqual({ shift: null });
});

test('a closed shift never changes: its late cash is a late entry in the next', async () => {
  const at = (time) => `2026-05-01T${time}:00Z`;
  server.setTime(at('09:00'));
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  await shop.call('till.open', { floatCents: 0 });
  server.setTime(at('12:00'));
  const first = await close(shop);

  server.setTime(at('13:00'));
  await shop.sell([[mug, 1]], { soldAt: at('11:00') });
  await shop.call('till.open', { floatCents: 0 });
  await shop.sell([[mug, 2]], { soldAt: at('11:30') });
  await shop.sell([[mug, 4]], { soldAt: at('12:30') });
  expect(await close(shop)).toMatchObject({
    expectedCents: 3000,
    tenders: [{ takenCents: 0, lateCents: 3000 }, {}, {}],
  });
  expect((await shop.call('till.shifts', {})).items.at(-1)).toEqual(first);
});

test('a wrong tender is corrected in the drawer, on the order and for its refunds', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  await shop.call('till.open', { floatCents: 0 });
  const { id } = await shop.sell([[mug, 2]]);
  await correct(shop, id, 'card');
  expect((await shop.call('orders.get', { id })).payments).toMatchObject([{ tender: 'card', amountCents: 2000 }]);
  await shop.call('returns.create', {
    orderId: id,
    lines: [{ variantId: mug.id, qty: 1 }],
    reason: 'No',
    finish: true,
  });
  expect((await refusalOf(correct(shop, id, 'cash'))).code).toBe('TENDER_REFUNDED');
  expect(await close(shop)).toMatchObject({
    expectedCents: 0,
    tenders: [{}, { takenCents: 2000, refundedCents: 1000 }, {}],
  });

  const online = await shop.shopperOrders([[mug, 1]], { paymentRef: 'pi_1' });
  expect((await refusalOf(correct(shop, online.id, 'cash'))).code).toBe('TENDER_FIXED');
});

test('a driver holds the cash from the door until it is handed over, and sees only their own', async () => {
  const shop = await openShop(server);
  const [mug, driver, other] = [
    await shop.addItem('MUG'),
    await shop.addMember('Driver'),
    await shop.addMember('Driver'),
  ];
  await shop.call('till.open', { floatCents: 0 });
  await deliverForCash(shop, driver, mug);
  await correct(shop, await deliverForCash(shop, driver, mug), 'card');
  expect((await driver.call('till.heldCash', {})).items).toMatchObject([{ heldCents: 1000 }]);
  expect((await other.call('till.heldCash', {})).items).toEqual([]);

  const handOver = (amountCents) => shop.call('till.takeHandover', { memberId: driver.id, amountCents });
  expect((await refusalOf(handOver(1001))).message).toBe('Driver holds only $10.00.');
  expect(await handOver(600)).toEqual({ heldCents: 400 });
  expect((await close(shop)).expectedCents).toBe(600);
  expect(await handOver()).toEqual({ heldCents: 0 });
  expect((await shop.call('till.heldCash', {})).items).toEqual([]);
});

test('after any day at the counter, the drawer and the drivers hold what the orders say, and the reports add up', async () => {
  const step = fc.record({
    act: fc.constantFrom('sell', 'sell', 'void', 'exchange', 'return', 'correct', 'deliver', 'hand over', 'edit'),
    pick: fc.nat(99),
    tender: fc.constantFrom('cash', 'card'),
  });
  const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
  const cashIn = (amounts) => sum(amounts, ({ tender, amountCents }) => (tender === 'cash' ? amountCents : 0));
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 20, maxLength: 30 }),
      fc.boolean(),
      async (steps, pricesIncludeTax) => {
        const shop = await openShop(server);
        await shop.call('stores.setTax', { pricesIncludeTax, rates: [{ name: 'VAT', percent: 7.5 }] });
        const driver = await shop.addMember('Driver');
        const items = await Promise.all(
          [335, 1999, 70].map((priceCents, at) => shop.addItem(`S${at}`, { priceCents, stock: 999 })),
        );
        await shop.call('till.open', { floatCents: 0 });
        const ids = [(await shop.sell([[items[0], 3]])).id];

        for (const { act, pick, tender } of steps) {
          const [item, id] = [items[pick % 3], ids[pick % ids.length]];
          const lines = [{ variantId: item.id, qty: 2 }];
          const { variantId } = (await shop.call('orders.get', { id })).lines[0];
          const back = { orderId: id, lines: [{ variantId, qty: 1 }], reason: 'No' };
          const split = {
            payments: [{ tender: 'cash', amountCents: 50 }, { tender }],
            discount: { kind: 'percent', value: 7 },
          };
          const acts = {
            sell: async () => ids.push((await shop.sell([[item, 3]], split)).id),
            void: () => shop.call('orders.void', { id }),
            exchange: async () =>
              ids.push((await shop.call('returns.exchange', { ...back, sale: { lines, payments: [{ tender }] } })).id),
            return: () => shop.call('returns.create', { ...back, finish: true }),
            correct: () => correct(shop, id, tender),
            deliver: async () => ids.push(await deliverForCash(shop, driver, item)),
            'hand over': () => shop.call('till.takeHandover', { memberId: driver.id }),
            async edit() {
              const order = await shop.shopperOrders([[items[0], 4]]);
              ids.push(order.id);
              await shop.call('orders.recordPayment', { id: order.id, tender });
              await shop.call('orders.edit', { id: order.id, lines, deliveryFeeCents: pick });
              await shop.call('orders.complete', { id: order.id, tender });
            },
          };
          await acts[act]().catch((refusal) => expect([400, 409]).toContain(refusal.status));
        }

        const orders = await Promise.all(ids.map((id) => shop.call('orders.get', { id })));
        const refunds = await Promise.all(
          ids.map(async (orderId) => (await shop.call('refunds.forOrder', { orderId })).items),
        );
        const heldCents = sum((await shop.call('till.heldCash', {})).items, (holder) => holder.heldCents);
        expect((await close(shop)).expectedCents + heldCents).toBe(
          cashIn(orders.flatMap((order) => order.payments)) -
            cashIn(refunds.flat().flatMap((refund) => refund.tenders)),
        );
        for (const order of orders.filter(({ voidedAt }) => voidedAt))
          expect(order.refundedCents).toBe(order.paidCents);
        expect(await findWrongTotals({ db: server.database.reader, store: shop.store })).toEqual([]);
      },
    ),
    { seed: 8, numRuns: 8 },
  );
}, 90_000);
