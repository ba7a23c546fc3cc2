// Every route of the app, found from its files, with a store that has something to show on each.
import { readdirSync } from 'node:fs';
import { openShop, runningPromotion } from '../../apps/server/src/testing/shop';

const files = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' }).filter(
  (file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file),
);
const pathOf = (file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?index|\.tsx$/g, '')}`;

export const STORE_ROUTES = [...files.filter((file) => /^\(store\)|^account/.test(file)).map(pathOf), '/no-such-page'];
export const SIGNED_OUT_ROUTES = files.filter((file) => !/^\(store\)|^account|^create-store/.test(file)).map(pathOf);

const LONG_NAME = 'Hand-thrown stoneware breakfast mug with a speckled oatmeal glaze, second edition';

/** Names are long and amounts large, as they are hardest to lay out. Gives a way to fill in a route's id. */
export async function shopForRoutes(server) {
  const shop = await openShop(server, { name: 'The Old Harbour Master’s General Store and Tea Rooms' });
  const idOf = async (name, input) => (await shop.call(name, input)).id;
  await shop.call('stores.setTax', { pricesIncludeTax: false, rates: [{ name: 'Sales tax', percent: 8.25 }] });
  const draft = {
    sku: 'MUG-SPECKLED-OATMEAL-SECOND-EDITION-0001',
    priceCents: 12_345_678,
    costCents: 999,
    stock: 1200,
  };
  const product = await shop.call('products.create', { name: LONG_NAME, category: 'Ceramics', variants: [draft] });
  const [mug] = product.variants;
  const customer = { name: 'Maximiliana Featherstonehaugh-Cholmondeley', phone: '+13125550142' };
  const order = await shop.shopperOrders([[mug, 2]], { customer, address: '14 Mill Lane' });
  const sale = await shop.sell([[mug, 1195]], { customerId: order.customerId });
  const lines = [{ variantId: mug.id, qty: 1 }];
  const message = await shop.channel.call('shopper.message', { storeId: shop.store.id, customer, body: LONG_NAME });
  const [self] = (await shop.call('staff.list', {})).items;
  const window = { windowStart: new Date().toISOString(), windowEnd: new Date(Date.now() + 3_600_000).toISOString() };
  const ids = {
    chat: message.conversationId,
    customer: order.customerId,
    delivery: await idOf('deliveries.create', {
      orderId: order.id,
      address: LONG_NAME,
      driverMemberId: self.id,
      ...window,
    }),
    order: sale.id,
    product: product.id,
    promotion: await idOf(
      'promotions.create',
      runningPromotion({ name: 'Midwinter clearance of ceramics', code: 'TEN' }),
    ),
    purchase: await idOf('purchases.save', { supplierId: null, lines }),
    return: await idOf('returns.create', { orderId: sale.id, lines, reason: 'Chipped' }),
    stock: mug.id,
    stocktake: await idOf('stocktakes.start', {}),
  };
  const urlOf = (route) =>
    route.replace('order/[id]/edit', `order/${order.id}/edit`).replace(/(\w+)\/\[id\]/, (_, kind) => {
      if (!ids[kind]) throw new Error(`shopForRoutes needs a ${kind} for ${route}`);
      return `${kind}/${ids[kind]}`;
    });
  return { shop, urlOf };
}
