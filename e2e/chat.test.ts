import { button, expect, field, openAs, shown, test } from './support';

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const writeIn = (shop, body, customer = { name: 'Ana', phone: '+13125550142' }) =>
  shop.channel.call('shopper.message', { storeId: shop.store.id, customer, body });
const told = async (shop) =>
  (await shop.channel.call('shopper.updates', { storeId: shop.store.id })).items.map(({ text }) => text);

test('acceptance check 12: an inbound message raises the inbox badge within 2 seconds, for a new conversation too', async ({
  page,
  shop,
}) => {
  await writeIn(shop, 'Hello');
  await openAs(page, shop);
  await expect(button(page, 'Chats, 1 new')).toBeVisible();
  await writeIn(shop, 'Are you open?', { name: 'Bo', phone: '+13125550143' });
  await expect(button(page, 'Chats, 2 new')).toBeVisible({ timeout: 2000 });

  await button(page, '2 Unread chats').click();
  await expect(row(page, 'Ana')).toHaveText(/1$/);
  await writeIn(shop, 'Anyone there?');
  await expect(row(page.getByRole('main'), 'Ana')).toHaveText(/Anyone there\?.*2$/, { timeout: 2000 });
});

test('a thread is live, takes a saved reply and a card, and cannot send while its socket is down', async ({
  page,
  shop,
}) => {
  await shop.addItem('MUG');
  const { conversationId } = await writeIn(shop, 'Hello');
  const link = { isUp: true, sockets: [] };
  await page.routeWebSocket('**/chat/*', (socket) =>
    link.isUp ? link.sockets.push(socket) && socket.connectToServer() : socket.close(),
  );
  await openAs(page, shop, `/chat/${conversationId}`);
  await field(page, 'Message').fill('We have these');
  for (const name of ['Saved replies', 'Save what I have typed', 'We have these', 'Attach a card', 'MUG', 'Send'])
    await button(page, name).click();
  await expect(shown(page, /Posted to your shopper channel/)).toBeVisible();
  expect(await told(shop)).toEqual(['We have these\nMUG: $10.00']);
  await expect.poll(async () => (await shop.call('chat.unread', {})).conversations).toBe(0);

  await page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await button(page, 'WhatsApp').click();
  expect(await page.evaluate(() => window.opened)).toBe(
    `https://wa.me/13125550142?text=${encodeURIComponent('We have these\nMUG: $10.00')}`,
  );

  link.isUp = false;
  await field(page, 'Message').fill('Kept for later');
  await Promise.all(link.sockets.map((socket) => socket.close()));
  await expect(button(page, 'Send')).toBeDisabled();
  await writeIn(shop, 'Lovely');
  await expect(page.getByRole('main').getByText('Lovely')).toBeVisible();
  link.isUp = true;
  await expect(button(page, 'Send')).toBeEnabled();
});

test('a message becomes a pending order once its unsure line is settled', async ({ page, shop }) => {
  const variants = ['Blue', 'White'].map((color) => ({
    sku: color,
    optionValues: [color],
    priceCents: 1000,
    stock: 9,
  }));
  await shop.call('products.create', { name: 'Mug', optionNames: ['Color'], variants });
  await shop.addItem('Candle');
  const { conversationId } = await writeIn(shop, '2 candles and a mug please');
  await openAs(page, shop, `/chat/${conversationId}`);
  await button(page, 'Make an order').click();
  await expect(button(page, 'Check the marked lines')).toBeDisabled();
  await button(page, 'Mug · White').click();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await field(page, 'Address').fill('14 Mill Lane');
  await button(page, 'Place order for $30.00').click();
  await expect(shown(page, 'We have your order #1, for $30.00.')).toBeVisible();
  expect((await shop.call('orders.byStatus', { status: 'pending' })).items).toMatchObject([
    {
      address: '14 Mill Lane',
      lines: [
        { sku: 'Candle', qty: 2 },
        { sku: 'White', qty: 1 },
      ],
    },
  ]);
});

test('a phone order is taken for a new customer, who agrees to offers and gets one', async ({ page, shop }) => {
  await shop.addItem('Candle');
  await openAs(page, shop, '/orders');
  for (const name of ['Take an order', 'Pick customer', 'New customer']) await button(page, name).click();
  await field(page, 'Name').fill('Bo');
  await field(page, 'Phone').fill('312 555 0143');
  for (const name of ['Save customer', 'Paste a list']) await button(page, name).click();
  await field(page, 'List').fill('candle x3');
  for (const name of ['Read it', 'Place order for $30.00', 'Open the customer']) await button(page, name).click();
  await page.getByRole('switch', { name: 'Has agreed to offers' }).click();
  await expect(page.getByRole('switch')).toBeChecked();

  await page.goto('/offer');
  await field(page, 'Message').fill('Candles are half price');
  for (const name of ['Send to 1 customer', 'Send']) await button(page, name).click();
  await expect.poll(() => told(shop)).toContain('Candles are half price');
});

test('a hidden tab raises the browser’s own notification, whose click opens the order', async ({ page, shop }) => {
  const mug = await shop.addItem('MUG');
  await page.addInitScript(() => {
    window.Notification = function (title) {
      window.raised = Object.assign(this, { title });
    };
    window.Notification.permission = 'granted';
  });
  await openAs(page, shop);
  await expect(button(page, '0 Pending')).toBeVisible();
  await page.evaluate(() => Object.defineProperty(document, 'visibilityState', { value: 'hidden' }));
  await shop.shopperOrders([[mug, 1]]);
  await expect.poll(() => page.evaluate(() => window.raised?.title)).toBe('New order #1');
  await page.evaluate(() => window.raised.onclick());
  await expect(page.getByRole('heading', { name: 'Order #1' })).toBeVisible();
});

test('a Twilio account is entered in Settings, and shows its webhook', async ({ page, shop }) => {
  await openAs(page, shop, '/settings');
  await row(page, 'Text messages').click();
  await field(page, 'Account SID').fill(`AC${'0'.repeat(32)}`);
  await field(page, 'Auth token').fill('token');
  await field(page, 'Your Twilio number').fill('+1 312 555 0100');
  await button(page, 'Connect').click();
  await expect(field(page, 'Webhook')).toHaveValue(`${shop.serverUrl}/shopper/sms/${shop.store.id}`);
});
