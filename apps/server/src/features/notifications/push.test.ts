import { expect, test } from 'vitest';
import { openShop, standIn, useServer } from '../../testing/index';

const gone = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } };
const expo = await standIn(({ url, body }) => {
  const request = JSON.parse(body);
  if (url.endsWith('/getReceipts'))
    return [
      200,
      { data: Object.fromEntries(request.ids.map((id) => [id, id.includes('lost') ? gone : { status: 'ok' }])) },
    ];
  return [200, { data: request.map(({ to }) => (to.includes('wiped') ? gone : { status: 'ok', id: to })) }];
});
process.env.EXPO_BASE_URL = expo.url;
const server = useServer({ pushTimeoutMs: 4000 });

const register = (person, name) => person.call('notifications.registerPhone', { token: `ExponentPushToken[${name}]` });
const sends = () => expo.requests.filter(({ url }) => url.endsWith('/send')).map(({ body }) => JSON.parse(body));
const phonesOf = (messages) => messages.map(({ to }) => /\[(.*)\]/.exec(to)[1]).sort();
const writeIn = (shop) =>
  shop.channel.call('shopper.message', {
    storeId: shop.store.id,
    customer: { name: 'Ana', phone: '+13125550142' },
    body: 'Hi',
  });

test('an alert is pushed to those who may open it, have not muted it, and are still signed in and on the staff', async () => {
  const shop = await openShop(server);
  const staff = {};
  for (const [name, role] of Object.entries({
    clerk: 'Clerk',
    driver: 'Driver',
    muted: 'Manager',
    removed: 'Manager',
    out: 'Manager',
  })) {
    await register((staff[name] = await shop.addMember(role)), name);
  }
  await staff.muted.call('notifications.setPreferences', { mutedKinds: ['chat'] });
  await shop.call('staff.remove', staff.removed);
  await staff.out.call('auth.signOut', {});
  const { conversationId } = await writeIn(shop);
  await expect.poll(sends).toMatchObject([
    [
      {
        to: 'ExponentPushToken[clerk]',
        title: 'Ana',
        body: 'Hi',
        data: { kind: 'chat', refId: conversationId, storeId: shop.store.id },
      },
    ],
  ]);
});

test('a phone that is gone is dropped, by its ticket or by its receipt a quarter of an hour later', async () => {
  const shop = await openShop(server);
  for (const name of ['kept', 'wiped', 'lost']) await register(shop, name);
  const tokens = async () =>
    phonesOf(await server.database.reader.selectFrom('pushTokens').select('token as to').execute());
  await writeIn(shop);
  await expect.poll(tokens).not.toContain('wiped');
  expect(await tokens()).toContain('lost');
  await expect.poll(() => (server.passTime(16 * 60_000), tokens()), { interval: 1000 }).not.toContain('lost');
  expect(await tokens()).toContain('kept');
});

test('a push outlasts a 429, a 503 and a timeout', async () => {
  const shop = await openShop(server);
  await register(shop, 'patient');
  expo.mishaps.push(
    [429, { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Slow down' }] }],
    [503, { errors: [{ code: 'INTERNAL', message: 'Down' }] }],
    'silence',
  );
  await writeIn(shop);
  await expect.poll(() => (server.passTime(2000), sends().length), { interval: 500, timeout: 25_000 }).toBe(4);
  expect(phonesOf(sends()[3])).toEqual(['patient']);
});
