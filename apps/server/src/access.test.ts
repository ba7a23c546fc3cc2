import { headersOf } from '@retail-merchant/client';
import { contract, pathOf } from '@retail-merchant/core';
import { beforeAll, expect, test } from 'vitest';
import { CHANNEL_CALLS, forStore, furnishedStore, STORE_CALLS } from './testing/access/store';
import { openShop, signUp, useServer } from './testing/index';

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
  const { shop, has, removed, members } = await furnishedStore(server, people);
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
  const { shop, has } = await furnishedStore(server, people);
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
