import twilioLibrary from 'twilio';
import { expect, test } from 'vitest';
import { openShop, refusalOf, standIn, useMailServer, useServer } from '../../testing/index';

const ACCOUNT = { accountSid: `AC${'a'.repeat(32)}`, authToken: 'twilio-auth-token', from: '+13125550100' };
const twilio = await standIn(() => [201, { sid: 'SM1', status: 'queued' }]);
const mail = useMailServer();
const server = useServer({ twilio: { baseUrl: twilio.url, timeoutMs: 1500 } }, mail.environment);
const texts = () => twilio.requests.map(({ body }) => new URLSearchParams(body).get('Body'));
const refusal = (status, code) => [status, { status, code, message: `Error ${code}` }];

async function shopThatTexts() {
  const shop = await openShop(server);
  await shop.call('sms.connect', ACCOUNT);
  const mug = await shop.addItem('MUG', { stock: 99 });
  const outcomesOf = async ({ id }) =>
    (await shop.call('chat.forOrder', { orderId: id })).items.map(({ outcome, failure }) => failure ?? outcome);
  return { shop, order: (more?) => shop.shopperOrders([[mug, 1]], more), outcomesOf };
}

/** Moves the clock on with each look, so that a job's backoff passes. */
const inTime = (look) => expect.poll(() => (server.passTime(10_000), look()), { interval: 500, timeout: 20_000 });

test('an update goes as a text through the store’s own account, whose token is stored encrypted', async () => {
  const { shop, order, outcomesOf } = await shopThatTexts();
  const placed = await order();
  await expect.poll(() => outcomesOf(placed)).toEqual(['sent']);
  const [{ url, headers, body }] = twilio.requests;
  expect([url, atob(headers.authorization.slice(6))]).toEqual([
    `/2010-04-01/Accounts/${ACCOUNT.accountSid}/Messages.json`,
    `${ACCOUNT.accountSid}:${ACCOUNT.authToken}`,
  ]);
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    To: '+13125550142',
    From: ACCOUNT.from,
    Body: 'Corner Shop: We have your order #1, for $10.00.',
  });
  expect(
    JSON.stringify([
      await server.database.reader.selectFrom('smsAccounts').selectAll().execute(),
      await shop.call('sms.settings', {}),
    ]),
  ).not.toContain(ACCOUNT.authToken);
});

test('after a 429 and a 503 a text is tried again, later ones wait their turn, and no sale waits', async () => {
  const { shop, order, outcomesOf } = await shopThatTexts();
  twilio.mishaps.push(refusal(429, 20429), refusal(503, 20503));
  const placed = await order();
  await shop.call('orders.complete', placed);
  expect(await outcomesOf(placed)).toEqual(['queued', 'queued']);
  await inTime(() => outcomesOf(placed)).toEqual(['sent', 'sent']);
  expect(texts().map((text) => text.includes('completed'))).toEqual([false, false, false, true]);
});

test('a text that timed out is not sent again, and one that is refused says why', async () => {
  const { shop, order, outcomesOf } = await shopThatTexts();
  twilio.mishaps.push('silence', refusal(400, 21211), refusal(401, 20003));
  const placed = await order();
  await shop.call('orders.complete', placed);
  await expect
    .poll(() => outcomesOf(placed))
    .toEqual([expect.stringMatching(/may or may not have gone/), 'Twilio refused it: Error 21211']);
  expect(texts()).toHaveLength(2);
  expect((await refusalOf(shop.call('sms.test', { to: '3125550142' }))).message).toMatch(/20003/);
  await shop.call('sms.test', { to: '3125550142' });
});

test('a customer who has opted out at Twilio gets no more texts, and email takes over', async () => {
  const { order, outcomesOf } = await shopThatTexts();
  const customer = { name: 'Ana', phone: '+13125550142', email: 'stopped@example.com' };
  twilio.mishaps.push(refusal(400, 21610));
  const first = await order({ customer });
  await expect.poll(() => outcomesOf(first)).toEqual([expect.stringMatching(/STOP/)]);
  await order({ customer });
  await expect
    .poll(() => mail.mailTo(customer.email).map(({ text }) => text.trim()))
    .toEqual(['We have your order #2, for $10.00.']);
  expect(texts()).toHaveLength(1);
});

test('a signed inbound text becomes one message, STOP and START are honoured, and a bad signature is refused', async () => {
  const { shop } = await shopThatTexts();
  const { webhookUrl } = await shop.call('sms.settings', {});
  async function post(MessageSid, Body, token = ACCOUNT.authToken) {
    const form = { MessageSid, Body, From: '+13125550177', To: ACCOUNT.from };
    const headers = { 'x-twilio-signature': twilioLibrary.getExpectedTwilioSignature(token, webhookUrl, form) };
    return (await fetch(webhookUrl, { method: 'POST', headers, body: new URLSearchParams(form) })).status;
  }
  expect([
    await post('SM1', 'Hello'),
    await post('SM1', 'Hello'),
    await post('SM2', 'Forged', 'another token'),
  ]).toEqual([200, 200, 403]);
  const { items } = await shop.call('chat.conversations', {});
  expect(items).toMatchObject([{ customerName: '+13125550177', preview: 'Hello', unreadCount: 1 }]);

  const [{ id, customerId }] = items;
  await shop.call('customers.setConsent', { id: customerId, acceptsOffers: true });
  await post('SM3', ' quit ');
  expect(await shop.call('customers.get', { id: customerId })).toMatchObject({
    textsStopped: true,
    acceptsOffers: false,
  });
  expect((await shop.call('chat.send', { conversationId: id, body: 'Sorry' })).carrier).toBe('channel');
  await post('SM4', 'Start');
  await shop.call('chat.send', { conversationId: id, body: 'Welcome back' });
  await expect.poll(texts).toEqual(['Corner Shop: Welcome back']);
});

test('email outlasts a refusal, a return’s carries its QR code, and a customer with no contact is said to be out of reach', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  const [reachable, nameless] = await Promise.all(
    [{ email: 'bo@example.com' }, {}].map((contact) => shop.call('customers.save', { name: 'Bo', ...contact })),
  );
  mail.state.refuseNext = 1;
  const sale = await shop.sell([[mug, 1]], { customerId: reachable.id });
  await shop.call('returns.create', { orderId: sale.id, lines: sale.lines, reason: 'Chipped' });
  await inTime(() => mail.mailTo('bo@example.com').map(({ attachments }) => attachments[0]?.contentType)).toEqual([
    undefined,
    'image/png',
  ]);

  const { id } = await shop.sell([[mug, 1]], { customerId: nameless.id });
  expect((await shop.call('chat.forOrder', { orderId: id })).items).toMatchObject([{ outcome: 'unreachable' }]);
});
