import { headersOf } from '@retail-merchant/client';
import { contract, pathOf } from '@retail-merchant/core';
import { beforeAll, expect, test } from 'vitest';
import { CSV, picture, PLAN } from './testing/access/samples';
import { chargedSale, formWith, openShop, runningPromotion, signUp, useServer } from './testing/index';

// Who may make each call, written from the rules of access and not from the contract.
// O, M, C and D are the default roles. The input is a good one, so that an allowed call really runs.
const STORE_CALLS = Object.assign(
  {},
  ...Object.values(import.meta.glob('./testing/access/*.calls.ts', { eager: true, import: 'default' })),
);

const SHOPPER = { name: 'Ana', phone: '+13125550142' };
const CHANNEL_CALLS = {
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
const PERSONAL_CALLS = [
  'auth.signOut',
  'account.get',
  'account.devices',
  'account.signOutDevice',
  'account.changePassword',
  'account.delete',
  'stores.create',
  'stores.mine',
  'notifications.registerPhone',
  'invitations.accept',
];
const PUBLIC_CALLS = [
  'auth.options',
  'auth.signUp',
  'auth.signIn',
  'auth.signInWithApple',
  'auth.requestReset',
  'auth.resetPassword',
  'invitations.get',
];

const server = useServer();
let people, outsider;

beforeAll(async () => {
  people = await Promise.all(Array.from({ length: 5 }, () => signUp(server)));
  outsider = await openShop(server);
});

function forStore(storeId, input) {
  if (!(input instanceof FormData)) return { storeId, ...input };
  input.set('storeId', storeId);
  return input;
}

/** A store with one of everything, and a member of each kind. */
async function furnishedStore() {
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
    promotion: await idOf('promotions.create', runningPromotion({ code: 'TEN' })),
    delivery: await idOf('deliveries.create', { ...PLAN, orderId: pending.id, driverMemberId: D.id }),
  };
  return { shop, has, removed, members: { D, C, M, O: shop } };
}

/** Plain HTTP, since some calls answer with a file. A 409 has passed the door too: a rule of the shop stopped it. */
async function statusOf(caller, name, input = {}) {
  const isForm = input instanceof FormData;
  const headers = { ...headersOf(caller), ...(!isForm && { 'content-type': 'application/json' }) };
  const url = server.url + pathOf(name);
  const response = await (contract[name].method === 'GET'
    ? fetch(`${url}?${new URLSearchParams(input)}`, { headers })
    : fetch(url, { method: 'POST', headers, body: isForm ? input : JSON.stringify(input) }));
  await response.arrayBuffer();
  return response.status === 409 ? 200 : response.status;
}

test('every call in the contract is in these tables', () => {
  expect(
    [...Object.keys(STORE_CALLS), ...Object.keys(CHANNEL_CALLS), ...PERSONAL_CALLS, ...PUBLIC_CALLS].sort(),
  ).toEqual(Object.keys(contract).sort());
});

test.each(Object.entries(STORE_CALLS))('%s', async (name, [allowed, input = {}]) => {
  const { shop, has, removed, members } = await furnishedStore();
  const takesIds = typeof input === 'function' && input.length > 0;
  const status = async (caller) => statusOf(caller, name, typeof input === 'function' ? await input(has) : input);
  const storeId = shop.store.id;

  const got = {
    noToken: await status({ storeId }),
    channelKey: await status({ ...shop.channel, storeId }),
    removed: await status(removed),
    outsider: await status({ ...outsider, storeId }),
  };
  const expected = { noToken: 401, channelKey: 401, removed: 403, outsider: 404 };
  if (takesIds) [got.foreignIds, expected.foreignIds] = [await status(outsider), 404];
  for (const [letter, member] of Object.entries(members)) {
    got[letter] = await status(member);
    expected[letter] = allowed.includes(letter) ? 200 : allowed.includes(letter.toLowerCase()) ? 404 : 403;
  }
  expect(got).toEqual(expected);
});

test.each(Object.entries(CHANNEL_CALLS))('%s', async (name, input) => {
  const { shop, has } = await furnishedStore();
  const status = (caller, { store } = shop) => statusOf(caller, name, forStore(store.id, input(has)));
  expect([await status({}), await status(shop), await status(outsider.channel), await status(shop.channel)]).toEqual([
    401, 401, 401, 200,
  ]);
  if (input.length > 0) expect(await status(outsider.channel, outsider)).toBe(404);
});

test('personal calls need a token, and public ones do not', async () => {
  for (const name of PERSONAL_CALLS)
    expect([name, await statusOf({}, name), await statusOf(outsider.channel, name)]).toEqual([name, 401, 401]);
  for (const name of PUBLIC_CALLS) expect([200, 400]).toContain(await statusOf({}, name));
});
