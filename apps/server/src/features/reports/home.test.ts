import { expect, test } from 'vitest';
import { openShop, useServer } from '../../testing/index';

const server = useServer();

test('today’s sales are the orders completed on the store’s own date', async () => {
  server.setTime('2026-03-02T21:40:00-06:00');
  const shop = await openShop(server, { timezone: 'America/Chicago' });
  const item = await shop.addItem('ITEM', { stock: 50 });
  await shop.sell([[item, 1]]);
  await shop.sell([[item, 2]], { soldAt: '2026-03-01T23:59:59-06:00' });
  await shop.sell([[item, 4]], { soldAt: '2030-01-01T00:00:00Z' });
  const [overnight, dropped] = [await shop.shopperOrders([[item, 8]]), await shop.shopperOrders([[item, 16]])];
  await shop.call('orders.cancel', { id: dropped.id, reason: 'Duplicate' });
  expect(await shop.call('home.summary', {})).toMatchObject({
    salesTodayCents: 5000,
    salesTodayCount: 2,
    orders: { pending: 1, completed: 3, canceled: 1 },
  });

  server.setTime('2026-03-03T00:00:00-06:00');
  await shop.call('orders.complete', { id: overnight.id });
  expect(await shop.call('home.summary', {})).toMatchObject({
    salesTodayCents: 8000,
    orders: { pending: 0, completed: 4 },
  });
});

test('the till’s grid leads with what sold most lately, and fills up with the rest of the catalog', async () => {
  server.setTime('2026-03-10T12:00:00Z');
  const shop = await openShop(server);
  const items = {};
  for (const sku of ['A', 'B', 'C', 'D', 'GONE']) items[sku] = await shop.addItem(sku);
  await shop.sell([[items.B, 9]], { soldAt: '2026-01-10T12:00:00Z' });
  await shop.sell([[items.D, 3]], { soldAt: '2026-02-10T12:00:00Z' });
  await shop.sell([
    [items.C, 2],
    [items.GONE, 9],
  ]);
  await shop.call('products.archive', { ids: [items.GONE.productId] });
  expect((await shop.call('variants.bestSellers', {})).items.map(({ sku }) => sku)).toEqual(['D', 'C', 'A', 'B']);
});
