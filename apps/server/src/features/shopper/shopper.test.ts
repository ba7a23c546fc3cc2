import { expect, test } from 'vitest';
import { callerFor, openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();

test('an order takes stock on arrival at the server’s prices, and is paid only with a payment reference', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  const order = await shop.shopperOrders([], { lines: [{ sku: 'mug', qty: 2, unitPriceCents: 1 }] });
  expect(order).toMatchObject({
    channel: 'online',
    status: 'pending',
    totalCents: 2000,
    paymentState: 'unpaid',
    customerName: 'Ana',
  });
  expect((await shop.shopperOrders([[mug, 1]], { paymentRef: 'pay_1' })).paymentState).toBe('paid');
  expect((await shop.call('variants.lookup', { code: 'MUG' })).items).toMatchObject([{ stock: 7, heldForOrders: 3 }]);
});

test('a customer is found by phone however it is written, or else by email', async () => {
  const shop = await openShop(server, { timezone: 'Europe/London' });
  const mug = await shop.addItem('MUG');
  const customerOf = async (contact) => {
    const { id } = await shop.shopperOrders([[mug, 1]], { customer: { name: 'Ana', ...contact } });
    return (await shop.call('orders.get', { id })).customer;
  };
  const ana = await customerOf({ phone: '020 7946 0123' });
  expect(ana.phone).toBe('+442079460123');
  expect(await customerOf({ phone: '+44 (20) 7946-0123', email: 'Ana@example.com' })).toEqual({
    ...ana,
    email: 'ana@example.com',
  });
  expect((await customerOf({ email: 'ana@example.com' })).id).toBe(ana.id);
  expect(await customerOf({ phone: 'ask at flat 2' })).toMatchObject({ phone: 'ask at flat 2', email: null });
  expect((await refusalOf(customerOf({}))).status).toBe(400);
});

test('a refused order names its cause and leaves no customer behind', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  expect(
    (
      await refusalOf(
        shop.shopperOrders([
          [mug, 1],
          [{ sku: 'NOPE' }, 1],
        ]),
      )
    ).message,
  ).toBe('No product has the SKU NOPE.');
  expect((await refusalOf(shop.shopperOrders([[mug, 11]]))).code).toBe('INSUFFICIENT_STOCK');
  expect(
    await server.database.reader.selectFrom('customers').selectAll().where('storeId', '=', shop.store.id).execute(),
  ).toEqual([]);
});

test('the catalog has prices and availability, no costs and nothing deleted, and needs the channel key', async () => {
  const shop = await openShop(server);
  await shop.addItem('MUG', { costCents: 377, stock: 0 });
  await shop.addItem('WRAP', { tracked: false });
  await shop.call('products.archive', { ids: [(await shop.addItem('OLD')).productId] });
  const request = { storeId: shop.store.id };
  const catalog = await shop.channel.call('shopper.catalog', request);
  expect(catalog.items.flatMap((product) => product.variants)).toMatchObject([
    { sku: 'MUG', priceCents: 1000, available: false, stock: 0 },
    { sku: 'WRAP', available: true, stock: null },
  ]);
  expect(JSON.stringify(catalog)).not.toMatch(/cost/i);
  expect((await shop.channel.call('shopper.catalog', { ...request, limit: 1 })).items).toHaveLength(1);
  for (const caller of [shop, callerFor({ serverUrl: server.url })]) {
    expect((await refusalOf(caller.call('shopper.catalog', request))).status).toBe(401);
  }
});
