import { expect, test } from 'vitest';
import { openShop, refusalOf, runningPromotion, useServer } from '../../testing/index';

const server = useServer();
const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const promote = (shop, terms) => shop.call('promotions.create', runningPromotion(terms));

test('a refused code says why, and refuses the order', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  await promote(shop, { code: 'OLD', startsAt: hoursFromNow(-48), endsAt: hoursFromNow(-24) });
  await promote(shop, { code: 'SOON', startsAt: hoursFromNow(1) });
  await promote(shop, { code: 'HATS', scope: 'categories', targetIds: ['Hats'] });
  await promote(shop, { code: 'ONCE', usageLimit: 1 });
  await shop.call('promotions.pause', { id: (await promote(shop, { code: 'WAIT' })).id });
  await shop.call('promotions.end', { id: (await promote(shop, { code: 'CUT' })).id });
  await shop.sell([[mug, 1]], { promotionCode: 'once' });

  const reasons = {
    nope: /unknown/,
    old: /expired/,
    soon: /not started/,
    hats: /Nothing in the basket/,
    once: /used up/,
    wait: /paused/,
    cut: /expired/,
  };
  for (const [promotionCode, reason] of Object.entries(reasons)) {
    expect((await refusalOf(shop.shopperOrders([[mug, 1]], { promotionCode }))).message).toMatch(reason);
  }
  expect(await shop.stockOf(mug)).toBe(9);
  expect((await refusalOf(promote(shop, { code: 'Once' }))).code).toBe('CODE_TAKEN');
});

test('a flash sale lasts 48 hours at most, and a percent is at most 100', async () => {
  const shop = await openShop(server);
  const flash = (endsAt) => promote(shop, { type: 'flash', startsAt: '2130-01-01T00:00:00Z', endsAt });
  expect((await flash('2130-01-03T00:00:00Z')).status).toBe('scheduled');
  expect((await refusalOf(flash('2130-01-03T00:00:01Z'))).data.fields.endsAt).toMatch(/48 hours/);
  expect((await refusalOf(promote(shop, { value: 101 }))).data.fields).toHaveProperty('value');
});

test('the offer that saves most applies by itself, a code wins, and it is judged at the time of the sale', async () => {
  const shop = await openShop(server);
  const [mug, cap] = [await shop.addItem('MUG', { stock: 99 }), await shop.addItem('CAP', { stock: 99 })];
  await promote(shop, { value: 10 });
  await promote(shop, { type: 'fixed', value: 300, scope: 'products', targetIds: [cap.productId] });
  await promote(shop, { value: 5, code: 'FIVE' });
  await promote(shop, { value: 50, startsAt: hoursFromNow(-50), endsAt: hoursFromNow(-40) });
  const discountOf = async (lines, more = {}) => (await shop.sell(lines, more)).discountCents;
  expect([
    await discountOf([[mug, 1]]),
    await discountOf([
      [mug, 1],
      [cap, 1],
    ]),
    await discountOf([[cap, 4]]),
    await discountOf([[cap, 1]], { promotionCode: 'FIVE' }),
    await discountOf([[mug, 1]], { soldAt: hoursFromNow(-45) }),
  ]).toEqual([100, 300, 400, 50, 500]);
});

test('twenty shoppers racing for five uses get five, and canceling frees one', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG', { stock: 99 });
  await promote(shop, { code: 'FEW', usageLimit: 5 });
  const order = () => shop.shopperOrders([[mug, 1]], { promotionCode: 'FEW' });
  const placed = (await Promise.allSettled(Array.from({ length: 20 }, order))).flatMap(
    (outcome) => outcome.value ?? [],
  );
  expect(placed).toHaveLength(5);
  await shop.call('orders.cancel', { id: placed[0].id, reason: 'Changed their mind' });
  expect((await order()).discountCents).toBe(100);
});

test('points come on completion, and only where no discount takes the order’s one promotion', async () => {
  const shop = await openShop(server);
  const [mug, cap] = [await shop.addItem('MUG'), await shop.addItem('CAP')];
  await promote(shop, { type: 'loyalty', pointsPerUnit: 3 });
  await promote(shop, { scope: 'products', targetIds: [cap.productId] });
  const { id, customerId } = await shop.shopperOrders([[mug, 2]]);
  const points = async () => (await shop.call('customers.get', { id: customerId })).loyaltyPoints;
  expect(await points()).toBe(0);
  await shop.call('orders.complete', { id });
  await shop.sell(
    [
      [mug, 1],
      [cap, 1],
    ],
    { customerId },
  );
  expect(await points()).toBe(60);
  expect((await shop.sell([[mug, 1]])).promotionId).toBeNull();
});

test('performance counts uses, revenue, discount and customers, beside the same span before it began', async () => {
  server.setTime('2026-05-12T17:00:00Z');
  const shop = await openShop(server);
  const {
    variants: [hat],
  } = await shop.call('products.create', {
    name: 'Hat',
    category: 'Hats',
    variants: [{ sku: 'HAT', priceCents: 2000, stock: 99 }],
  });
  const mug = await shop.addItem('MUG');
  const [regular, newcomer] = await Promise.all(['Ana', 'Bo'].map((name) => shop.call('customers.save', { name })));
  await shop.sell(
    [
      [hat, 1],
      [mug, 1],
    ],
    { customerId: regular.id, soldAt: '2026-05-08T17:00:00Z' },
  );
  await shop.sell([[hat, 9]], { soldAt: '2026-05-06T17:00:00Z' });
  const { id } = await promote(shop, {
    scope: 'categories',
    targetIds: ['hats'],
    startsAt: '2026-05-10T05:00:00Z',
    endsAt: '2026-06-01T05:00:00Z',
  });
  await shop.sell(
    [
      [hat, 2],
      [mug, 1],
    ],
    { customerId: regular.id, soldAt: '2026-05-10T17:00:00Z' },
  );
  for (const _ of [1, 2]) await shop.sell([[hat, 1]], { customerId: newcomer.id });

  expect(await shop.call('promotions.performance', { id })).toEqual({
    uses: 3,
    revenueCents: 8200,
    discountCents: 800,
    newCustomers: 1,
    returningCustomers: 1,
    days: [
      { date: '2026-05-10', revenueCents: 4600 },
      { date: '2026-05-11', revenueCents: 0 },
      { date: '2026-05-12', revenueCents: 3600 },
    ],
    covered: {
      during: { from: '2026-05-10', to: '2026-05-12', units: 4, revenueCents: 7200 },
      before: { from: '2026-05-07', to: '2026-05-09', units: 1, revenueCents: 2000 },
    },
  });
});
