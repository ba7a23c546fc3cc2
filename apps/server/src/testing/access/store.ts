import { chargedSale, formWith, openShop, runningPromotion, signUp } from '../index';
import { CSV, CUSTOMERS_CSV, picture, PLAN } from './samples';

// Who may make each call, written from the rules of access and not from the contract.
// O, M, C and D are the default roles. The input is a good one, so that an allowed call really runs.
export const STORE_CALLS = Object.assign(
  {},
  ...Object.values(import.meta.glob('./*.calls.ts', { eager: true, import: 'default' })),
);

const SHOPPER = { name: 'Ana', phone: '+13125550142' };
export const CHANNEL_CALLS = {
  'shopper.order': () => ({ customer: SHOPPER, lines: [{ sku: 'MUG', qty: 1 }] }),
  'shopper.message': () => ({ customer: SHOPPER, body: 'Hi' }),
  'shopper.consent': () => ({ customer: SHOPPER, acceptsOffers: true }),
  'shopper.updates': () => ({}),
  'shopper.catalog': () => ({}),
  'shopper.photo': (has) => ({ id: has.photo }),
  'shopper.return': (has) => ({ orderId: has.sale, customer: SHOPPER, lines: [{ sku: 'MUG', qty: 1 }], reason: 'No' }),
  'shopper.uploadReturnPhoto': () => formWith(picture),
  'shopper.returnCode': (has) => ({ id: has.return }),
  'shopper.returnPhoto': (has) => ({ id: has.returnPhoto }),
};

export function forStore(storeId, input) {
  if (!(input instanceof FormData)) return { storeId, ...input };
  input.set('storeId', storeId);
  return input;
}

/** A store with one of everything, and a member of each kind. Five people are signed up for it, unless they are given. */
export async function furnishedStore(server, signedUp) {
  const people = signedUp ?? (await Promise.all(Array.from({ length: 5 }, () => signUp(server))));
  const shop = await openShop(server, {}, people[0]);
  const [M, C, D, removed] = await Promise.all(
    ['Manager', 'Clerk', 'Driver', 'Owner'].map((role, at) => shop.addMember(role, people[at + 1])),
  );
  await shop.call('staff.remove', { id: removed.id });
  const idOf = async (name, input) => (await shop.call(name, input)).id;
  const mug = await shop.addItem('MUG', { stock: 99 });
  const pending = await shop.shopperOrders([[mug, 1]]);
  const notification = (await shop.call('notifications.unread', {})).newest.id;
  const sale = await shop.sell([[mug, 9]], { customerId: pending.customerId });
  const asked = { orderId: sale.id, lines: [{ variantId: mug.id, qty: 1 }], reason: 'No' };
  const requested = await shop.call('returns.create', asked);
  const role = await idOf('staff.saveRole', { name: 'Packer', permissions: [] });
  const has = {
    shop,
    role,
    notification,
    conversation: await idOf('chat.open', { customerId: pending.customerId }),
    newLateSale: () => idOf('orders.recordSale', chargedSale([[mug, 1]], { soldAt: '2026-01-01T00:00:00Z' }).input),
    newReply: () => idOf('chat.saveReply', { body: 'Hi' }),
    variant: mug.id,
    product: mug.productId,
    pending: pending.id,
    customer: pending.customerId,
    sale: sale.id,
    return: requested.id,
    qrToken: requested.qrToken,
    refund: (await shop.call('returns.create', { ...asked, finish: true })).refundId,
    invited: await idOf('staff.invite', { email: 'invited@example.com', roleId: role }),
    photo: await idOf('photos.upload', formWith(picture)),
    returnPhoto: (await shop.channel.call('shopper.uploadReturnPhoto', forStore(shop.store.id, formWith(picture)))).id,
    import: await idOf('imports.preview', formWith(CSV)),
    customerImport: await idOf('imports.previewCustomers', formWith(CUSTOMERS_CSV)),
    promotion: await idOf('promotions.create', runningPromotion({ code: 'TEN' })),
    delivery: await idOf('deliveries.create', { ...PLAN, orderId: pending.id, driverMemberId: D.id }),
  };
  return { shop, has, removed, members: { D, C, M, O: shop } };
}
