import { expect, test } from 'vitest';
import { callerFor, openShop, refusalOf, signUp, useServer } from '../../testing/index';

const server = useServer();

test('a new store makes its creator the Owner, and takes its country from its time zone', async () => {
  const shop = await openShop(server, { currency: 'gbp', timezone: 'Europe/London' });
  const { items } = await shop.call('stores.mine', {});
  expect(items).toMatchObject([
    { store: { currency: 'GBP', country: 'GB', defaultThreshold: 5 }, member: { roleName: 'Owner', isOwner: true } },
  ]);
});

test('a currency and a time zone must exist', async () => {
  const details = { name: ' ', currency: 'XXX', timezone: 'Mars/Base', address: '' };
  const refusal = await refusalOf((await signUp(server)).call('stores.create', details));
  expect(Object.keys(refusal.data.fields)).toEqual(['name', 'currency', 'timezone']);
});

test('a new channel key ends the old one, is stored hashed, and is not given again to a repeat', async () => {
  const shop = await openShop(server);
  const rotate = () => shop.call('stores.rotateChannelKey', {}, { commandId: 'rotate' });
  const { key } = await rotate();
  const catalog = (token) =>
    callerFor({ serverUrl: server.url, token }).call('shopper.catalog', { storeId: shop.store.id });

  expect((await refusalOf(catalog(shop.channel.token))).status).toBe(401);
  expect((await refusalOf(rotate())).code).toBe('ALREADY_DONE');
  expect(await catalog(key)).toMatchObject({ items: [] });
  for (const table of ['stores', 'commands']) {
    expect(JSON.stringify(await server.database.reader.selectFrom(table).selectAll().execute())).not.toContain(key);
  }
});

test('another store’s ids answer like ids that do not exist', async () => {
  const [mine, theirs] = [await openShop(server), await openShop(server)];
  const variant = await theirs.addItem('MUG');
  const order = await theirs.shopperOrders([[variant, 1]]);
  const attempts = (ids) => [
    callerFor({ ...mine, storeId: ids.store }).call('home.summary', {}),
    mine.call('products.get', { id: ids.product }),
    mine.call('products.archive', { ids: [ids.product] }),
    mine.call('stock.adjust', { variantId: ids.variant, delta: 1, reason: 'received' }),
    mine.call('stock.movements', { variantId: ids.variant }),
    mine.call('orders.cancel', { id: ids.order, reason: 'Not mine' }),
    mine.sell([[{ id: ids.variant }, 1]]),
  ];
  const answers = async (ids) =>
    (await Promise.all(attempts(ids).map(refusalOf))).map((one) => [one.status, one.message]);

  const foreign = await answers({
    store: theirs.store.id,
    product: variant.productId,
    variant: variant.id,
    order: order.id,
  });
  expect(foreign).toEqual(await answers({ store: 'none', product: 'none', variant: 'none', order: 'none' }));
  expect(foreign.map(([status]) => status)).toEqual(Array(7).fill(404));
  expect((await refusalOf(mine.shopperOrders([[variant, 1]], { storeId: theirs.store.id }))).status).toBe(401);
  expect(await theirs.stockOf(variant)).toBe(9);
});

test('a Clerk sells and looks up products without their costs, and a Driver does neither', async () => {
  const shop = await openShop(server);
  const variant = await shop.addItem('MUG', { costCents: 400 });
  const [clerk, driver] = [await shop.addMember('Clerk'), await shop.addMember('Driver')];

  expect((await shop.call('variants.lookup', { code: 'MUG' })).items[0].costCents).toBe(400);
  expect((await clerk.call('variants.lookup', { code: 'MUG' })).items[0].costCents).toBeNull();
  expect((await clerk.call('products.list', {})).items[0].variants[0].costCents).toBeNull();
  expect((await clerk.call('home.summary', {})).salesTodayCents).toBeNull();
  const adjust = clerk.call('stock.adjust', { variantId: variant.id, delta: 1, reason: 'received' });
  expect(await refusalOf(adjust)).toMatchObject({ status: 403, message: expect.stringContaining('“stock”') });
  expect((await refusalOf(clerk.call('stores.rotateChannelKey', {}))).status).toBe(403);
  for (const name of ['products.list', 'home.summary', 'notifications.list', 'orders.byStatus']) {
    expect((await refusalOf(driver.call(name, {}))).status).toBe(403);
  }
});
