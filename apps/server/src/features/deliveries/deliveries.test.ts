import { expect, test } from 'vitest';
import { openShop, overhear, refusalOf, useServer } from '../../testing/index';

const server = useServer();

async function setUp() {
  server.setTime('2026-05-12T10:00:00-05:00');
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG', { stock: 99 });
  const driver = await shop.addMember('Driver');
  const windowOn = (day) => ({
    windowStart: `2026-05-${day}T22:00:00-05:00`,
    windowEnd: `2026-05-${day}T23:00:00-05:00`,
  });
  const plan = async (driverMemberId = driver.id, day = 12) =>
    shop.call('deliveries.create', {
      orderId: (await shop.shopperOrders([[mug, 2]])).id,
      address: '1 Mill Lane',
      driverMemberId,
      ...windowOn(day),
    });
  return { shop, driver, plan, windowOn };
}
const move = (caller, { id }, status, more = {}) => caller.call('deliveries.advance', { id, status, ...more });

test('Delivered may skip steps, which the timeline shows as implied, and it completes and pays the order', async () => {
  const { shop, driver, plan } = await setUp();
  const delivery = await plan();
  expect(delivery).toMatchObject({
    collectCents: 2000,
    customerPhone: '+13125550142',
    items: [{ name: 'MUG', qty: 2 }],
  });
  const { events } = await move(driver, delivery, 'delivered', { tender: 'cash' });
  expect(events.map(({ status, implied }) => [status, implied])).toEqual([
    ['scheduled', false],
    ['picked_up', true],
    ['out_for_delivery', true],
    ['delivered', false],
  ]);
  expect(await shop.call('orders.get', { id: delivery.orderId })).toMatchObject({
    status: 'completed',
    payments: [{ tender: 'cash', amountCents: 2000, memberName: 'Driver' }],
  });
  expect((await refusalOf(move(shop, delivery, 'failed', { note: 'Oops' }))).status).toBe(409);
});

test('a delivery moves only forward, fails only with a note, and is then scheduled again', async () => {
  const { shop, driver, plan, windowOn } = await setUp();
  const delivery = await plan();
  await move(driver, delivery, 'out_for_delivery');
  expect((await refusalOf(move(driver, delivery, 'picked_up'))).message).toMatch(/only move forward/);
  expect((await refusalOf(move(driver, delivery, 'failed'))).data.fields).toHaveProperty('note');
  await move(driver, delivery, 'failed', { note: 'Nobody home' });
  expect((await refusalOf(move(driver, delivery, 'delivered'))).message).toMatch(/scheduled again/);
  expect((await refusalOf(move(driver, delivery, 'canceled'))).status).toBe(403);

  const again = { address: delivery.address, ...windowOn(13) };
  expect((await refusalOf(shop.call('deliveries.create', { ...again, orderId: delivery.orderId }))).code).toBe(
    'DELIVERY_EXISTS',
  );
  expect(await shop.call('deliveries.update', { ...again, id: delivery.id })).toMatchObject({
    status: 'scheduled',
    driverMemberId: null,
  });
  await shop.call('orders.cancel', { id: delivery.orderId, reason: 'Moved away' });
  expect((await shop.call('deliveries.list', { date: '2026-05-13', status: 'canceled' })).items).toMatchObject([
    { id: delivery.id },
  ]);
});

test('a driver’s tasks are today’s and the overdue ones, and leave with them when they are removed', async () => {
  const { shop, driver, plan } = await setUp();
  const [today, overdue, done] = [
    await plan(),
    await plan(driver.id, 11),
    await plan(driver.id, 10),
    await plan(driver.id, 13),
  ];
  await move(driver, done, 'delivered', { notPaidYet: true });
  expect((await driver.call('deliveries.mine', {})).items.map(({ id }) => id)).toEqual([overdue.id, today.id]);
  expect((await shop.call('orders.get', { id: done.orderId })).paymentState).toBe('unpaid');
  await shop.call('staff.remove', { id: driver.id });
  expect((await shop.call('deliveries.get', { id: today.id })).driverName).toBeNull();
});

test('a driver with 2 of 6 deliveries reaches the other 4, the orders, the customers and the sales by no call or socket', async () => {
  const { shop, driver, plan } = await setUp();
  const colleague = await shop.addMember('Driver');
  const heard = await overhear(driver);
  const others = [await plan(colleague.id), await plan(colleague.id), await plan(colleague.id), await plan(null)];
  await move(colleague, others[0], 'delivered');
  await shop.call('stores.update', { name: 'Renamed' });
  await expect.poll(() => heard.topics.has('store')).toBe(true);
  expect([...heard.topics].filter((topic) => topic !== 'access')).toEqual(['store']);

  const own = [await plan(), await plan()];
  await expect.poll(() => heard.topics.has('tasks')).toBe(true);
  expect((await driver.call('deliveries.mine', {})).items.map(({ id }) => id)).toEqual(own.map(({ id }) => id));
  for (const other of others) {
    expect((await refusalOf(driver.call('deliveries.get', { id: other.id }))).status).toBe(404);
    expect((await refusalOf(move(driver, other, 'delivered'))).status).toBe(404);
  }
  for (const name of ['deliveries.list', 'orders.get', 'customers.list', 'home.summary', 'notifications.list']) {
    expect((await refusalOf(driver.call(name, { id: own[0].orderId }))).status).toBe(403);
  }
});
