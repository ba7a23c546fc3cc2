import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { contract, pathOf } from '@retail-merchant/core';
import { chatPath } from '@retail-merchant/core/chat';
import { expect, test } from 'vitest';
import { openShop, overhear, refusalOf, runningPromotion, useServer } from '../../testing/index';

const server = useServer();
const ANA = { name: 'Ana', phone: '+13125550142' };
const writeIn = (shop, body, customer = ANA) =>
  shop.channel.call('shopper.message', { storeId: shop.store.id, customer, body });
const updatesOf = async (shop, more = {}) =>
  (await shop.channel.call('shopper.updates', { storeId: shop.store.id, ...more })).items;

test('an order followed from placement through delivery to refund tells its customer each step once, in order', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  const { id: orderId } = await shop.shopperOrders([[mug, 2]], { paymentRef: 'pay_1' });
  const { id } = await shop.call('deliveries.create', {
    orderId,
    address: 'Here',
    windowStart: '2027-03-02T16:00:00Z',
    windowEnd: '2027-03-02T18:00:00Z',
  });
  for (const status of ['picked_up', 'out_for_delivery', 'delivered', 'delivered'])
    await shop.call('deliveries.advance', { id, status }, { commandId: status });
  const made = await shop.channel.call('shopper.return', {
    storeId: shop.store.id,
    orderId,
    customer: ANA,
    lines: [{ sku: 'MUG', qty: 1 }],
    reason: 'Chipped',
  });
  await shop.call('returns.approve', made);
  await shop.call('returns.receive', made);

  const told = [
    'We have your order #1, for $20.00.',
    'Your order #1 will be delivered on 2027-03-02, between 10:00 and 12:00.',
    'Your order #1 has been picked up by our driver.',
    'Your order #1 is out for delivery.',
    'Your order #1 has been delivered.',
    'Your order #1 is completed. Thank you!',
    `Your return for order #1 is noted, and we will answer soon. Its code is ${made.qrToken}.`,
    `Your return for order #1 is approved. Bring or send it with the code ${made.qrToken}.`,
    'Your return for order #1 has reached us.',
    'Your return for order #1 is refunded: $10.00.',
  ];
  await expect.poll(async () => (await updatesOf(shop)).map(({ text }) => text)).toEqual(told);
  expect((await shop.call('chat.forOrder', { orderId })).items.map(({ body }) => body)).toEqual(told);
  expect(await updatesOf(shop, { after: (await updatesOf(shop))[8].cursor })).toMatchObject([
    { orderId, qrUrl: made.qrUrl, customer: { phone: ANA.phone } },
  ]);
  expect((await shop.call('home.summary', {})).unreadChats).toBe(0);
});

test('the inbox runs by last message and counts what is unread, and replies reach the channel with their cards', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  const { conversationId } = await writeIn(shop, 'One');
  await writeIn(shop, 'Hello', { name: 'Bo', phone: '+13125550143' });
  server.passTime(1000);
  await writeIn(shop, 'Two');
  expect((await shop.call('chat.conversations', {})).items).toMatchObject([
    { customerName: 'Ana', preview: 'Two', unreadCount: 2 },
    { unreadCount: 1 },
  ]);
  expect((await shop.call('notifications.list', {})).items[0]).toMatchObject({
    kind: 'chat',
    refId: conversationId,
    body: 'Two',
  });

  await shop.call('chat.markRead', { id: conversationId });
  await shop.call('chat.send', {
    conversationId,
    body: 'This one?',
    attachment: { kind: 'product', refId: mug.productId },
  });
  expect((await shop.call('home.summary', {})).unreadChats).toBe(1);
  expect(await updatesOf(shop)).toMatchObject([{ text: 'This one?\nMUG: $10.00', carrier: 'channel' }]);
  const { nextCursor } = await shop.call('chat.messages', { conversationId, limit: 2 });
  expect((await shop.call('chat.messages', { conversationId, cursor: nextCursor })).items).toMatchObject([
    { body: 'One' },
  ]);
  expect((await refusalOf(writeIn(shop, 'x'.repeat(4001)))).message).toMatch(/4,000/);
});

test('a conversation’s socket needs the chat permission, hears that conversation only, and closes with the role', async () => {
  const shop = await openShop(server);
  const [clerk, driver, other] = [
    await shop.addMember('Clerk'),
    await shop.addMember('Driver'),
    await openShop(server),
  ];
  const path = chatPath((await writeIn(shop, 'One')).conversationId);
  for (const caller of [driver, other])
    expect(await overhear(caller, path)).toMatchObject({ refused: true, connections: 0 });

  const heard = await overhear(clerk, path);
  await shop.addItem('MUG');
  await writeIn(shop, 'Two');
  await expect.poll(() => [...heard.topics].filter((topic) => topic !== 'access')).toEqual(['thread']);
  await shop.call('staff.setRole', { id: clerk.id, roleId: driver.roleId });
  await expect.poll(() => heard.refused).toBe(true);
});

test('an offer goes once to each customer who has agreed, however many, and to nobody else', async () => {
  const shop = await openShop(server);
  const consent = (at, acceptsOffers) =>
    shop.channel.call('shopper.consent', {
      storeId: shop.store.id,
      customer: { name: `C${at}`, phone: `+131255501${10 + at}` },
      acceptsOffers,
    });
  await Promise.all(Array.from({ length: 61 }, (_, at) => consent(at, true)));
  await consent(60, false);
  expect(await shop.call('offers.audience', {})).toEqual({ customers: 60 });
  const { id } = await shop.call('promotions.create', runningPromotion({ name: 'Spring', code: 'TEN' }));
  await shop.call('offers.send', { attachment: { kind: 'promotion', refId: id } });

  await expect.poll(async () => (await updatesOf(shop, { limit: 200 })).length).toBe(60);
  const sent = await updatesOf(shop, { limit: 200 });
  expect(new Set(sent.map(({ customer }) => customer.phone)).size).toBe(60);
  expect(
    sent.every(
      ({ text, customer }) => text.startsWith('Spring: 10% off with the code TEN') && customer.phone !== '+13125550170',
    ),
  ).toBe(true);
});

test('a message becomes a draft, whose unsure lines say why', async () => {
  const shop = await openShop(server);
  const add = (name, optionNames, combinations) =>
    shop.call('products.create', {
      name,
      optionNames,
      variants: combinations.map((optionValues) => ({
        sku: [name.slice(-3), ...optionValues].join('-'),
        optionValues,
        priceCents: 100,
        stock: 9,
      })),
    });
  await add(
    'Cotton tee',
    ['Size', 'Color'],
    [
      ['S', 'Red'],
      ['M', 'Red'],
      ['M', 'Blue'],
    ],
  );
  await add('Stoneware mug', ['Color'], [['Blue'], ['White']]);
  await add('Beeswax candle', [], [[]]);
  const { customerId } = await shop.shopperOrders([[{ sku: 'mug-White' }, 1]]);
  const read = async (text) =>
    (await shop.call('chat.draftOrder', { text, customerId })).items.map(({ qty, candidates, doubt }) => [
      qty,
      candidates[0]?.sku,
      doubt,
    ]);

  expect(await read('Hi! Could you put aside 2 red tees medium and a blue mug please')).toEqual([
    [2, 'tee-M-Red', null],
    [1, 'mug-Blue', null],
  ]);
  expect(
    await read('- a dozen candles\n- TEE-S-Red x3\n- 2 mugs\n- 1 beeswx candel\n- candle\n- 1 green tee\n- 4 anvils'),
  ).toEqual([
    [12, 'dle', null],
    [3, 'tee-S-Red', null],
    [2, 'mug-White', 'Several fit. This is the one they bought before.'],
    [1, 'dle', 'Not every word matches.'],
    [1, 'dle', 'No quantity was given.'],
    [1, expect.stringMatching(/^tee/), 'Not every word matches.'],
    [4, undefined, 'Nothing in the catalog is like this.'],
  ]);
});

test('the examples in the shopper API’s page run as they are written', async () => {
  const shop = await openShop(server);
  const { id: ORDER } = await shop.call(
    'orders.complete',
    await shop.shopperOrders([[await shop.addItem('MUG-01'), 1]]),
  );
  const page = await readFile('docs/shopper-api.md', 'utf8');
  const env = { PATH: process.env.PATH, SERVER: server.url, STORE: shop.store.id, KEY: shop.channel.token, ORDER };
  const answers = [];
  for (const [, example] of page.matchAll(/```sh\n(.*?)```/gs))
    answers.push(JSON.parse((await promisify(execFile)('sh', ['-c', example], { env })).stdout));
  expect(answers).toMatchObject([
    { items: [{ name: 'MUG-01' }] },
    { paymentState: 'paid' },
    { status: 'requested' },
    { sender: 'customer' },
    { acceptsOffers: true },
    { nextCursor: null },
  ]);
});

test('the server describes every call in OpenAPI', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(Object.keys(paths)).toEqual(Object.keys(contract).map(pathOf));
  expect(paths['/shopper/order'].post.requestBody.content['application/json'].schema.required).toEqual([
    'storeId',
    'customer',
    'lines',
  ]);
  expect(paths['/shopper/updates'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'storeId', in: 'query', required: true }),
  );
  expect(
    paths['/api/photos/upload'].post.requestBody.content['multipart/form-data'].schema.properties.file.format,
  ).toBe('binary');
});
