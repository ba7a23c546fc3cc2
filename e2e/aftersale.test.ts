import { headersOf } from '@retail-merchant/client';
import Sqlite from 'better-sqlite3';
import { runningPromotion } from '../apps/server/src/testing/shop';
import { button, expect, field, openAs, shown, tab, test } from './support';

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const dayFromToday = (days) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-CA', { timeZone: 'America/Chicago' });

test('acceptance check 6: a Driver’s one tap on Delivered completes the order, and each step shows on a manager’s open screen', async ({
  page,
  shop,
  browser,
}) => {
  const order = await shop.shopperOrders([[await shop.addItem('MUG'), 2]], { address: '14 Mill Lane' });
  const driverPage = await browser.newPage();
  await openAs(driverPage, await shop.addMember('Driver'));
  await expect(shown(driverPage, 'No deliveries today')).toBeVisible();
  await expect(driverPage.getByRole('tab')).toHaveText(['Tasks', 'More']);

  await openAs(page, await shop.addMember('Manager'), `/order/${order.id}`);
  await button(page, 'Create delivery').click();
  await page.getByLabel('Day').fill(dayFromToday(0));
  await page.getByRole('radio', { name: 'Driver', exact: true }).click();
  await button(page, 'Save delivery').click();
  await row(page, 'Delivery ').click();
  await expect(page.getByRole('listitem')).toHaveCount(1);

  await expect(shown(driverPage, '14 Mill Lane')).toBeVisible();
  await button(driverPage, 'Delivered with $20.00 by cash').click();
  await expect(page.getByRole('listitem')).toHaveText([
    /^Scheduled/,
    /^Picked up/,
    /^Out for delivery/,
    /^Delivered.*Driver/,
  ]);
  expect(await shop.call('orders.get', { id: order.id })).toMatchObject({
    status: 'completed',
    payments: [{ tender: 'cash' }],
  });
  await driverPage.close();
});

test('a delivery fails with a note, and is rescheduled from the list', async ({ page, shop }) => {
  const { id: orderId } = await shop.shopperOrders([[await shop.addItem('MUG'), 1]]);
  await shop.call('deliveries.create', {
    orderId,
    address: 'Here',
    windowStart: '2027-01-01T15:00:00Z',
    windowEnd: '2027-01-01T16:00:00Z',
  });
  await openAs(page, shop, '/deliveries');
  await page.getByLabel('Day', { exact: true }).fill('2027-01-01');
  await row(page, '#1 · Ana').click();
  for (const name of [
    'Picked up',
    'Out for delivery',
    'Failed',
    'Nobody home',
    'Mark as failed',
    'Reschedule',
    'Save delivery',
  ])
    await button(page, name).click();
  await expect(page.getByRole('listitem')).toHaveText([
    /^Scheduled/,
    /^Picked up/,
    /^Out for/,
    /^Failed.*Nobody home/,
    /^Scheduled/,
  ]);
});

async function shoppersReturn(shop) {
  const order = await shop.shopperOrders([[await shop.addItem('MUG'), 2]], { paymentRef: 'pay_1' });
  await shop.call('orders.complete', { id: order.id });
  const request = {
    storeId: shop.store.id,
    orderId: order.id,
    customer: { phone: '+13125550142' },
    lines: [{ sku: 'MUG', qty: 1 }],
    reason: 'Chipped',
  };
  return shop.channel.call('shopper.return', request);
}

test('acceptance check 7: scanning a received return’s QR code opens it, the refund succeeds, and the order is partially refunded', async ({
  withCamera,
  shop,
  server,
}) => {
  const made = await shoppersReturn(shop);
  await shop.call('returns.approve', { id: made.id });
  // The local provider is made to fail, so that the return is left received.
  const database = new Sqlite(`${server.dataDir}/retail-merchant.sqlite`);
  database.exec(`create trigger outage before insert on refundLedger begin select raise(abort, 'Outage'); end`);
  await shop.call('returns.receive', { id: made.id });
  await expect
    .poll(async () => (await shop.call('refunds.forOrder', { orderId: made.orderId })).items[0].status)
    .toBe('failed');
  database.exec('drop trigger outage').close();

  const code = await fetch(server.url + made.qrUrl, { headers: headersOf(shop.channel) });
  const page = await withCamera([[Buffer.from(await code.arrayBuffer()), 10]]);
  await openAs(page, await shop.addMember('Clerk'), '/returns');
  await expect(row(page, '#1 · Ana')).toContainText('Received');
  await button(page, 'Scan').click();
  await expect(shown(page, /hand back \$10\.00/)).toBeVisible();
  await button(page, 'Open the order').click();
  await expect(shown(page, 'Partially refunded')).toBeVisible();
  expect((await shop.call('orders.get', { id: made.orderId })).paymentState).toBe('partially_refunded');
});

test('a shopper’s return is approved from Home, printed, received damaged, and shows in the trends', async ({
  page,
  shop,
}) => {
  const { lines, qrToken } = await shoppersReturn(shop);
  await openAs(page, shop);
  await button(page, '1 Open returns').click();
  await row(page, '#1 · Ana').click();
  await button(page, 'Approve').click();
  await button(page, 'Print').click();
  await expect(page.frameLocator('#printout').locator('body')).toContainText(qrToken);
  await page.getByRole('switch', { name: 'Damaged' }).click();
  await button(page, 'Mark received').click();
  await expect(shown(page, 'Refunded')).toBeVisible();
  expect(await shop.stockOf({ id: lines[0].variantId })).toBe(8);

  await button(page, 'Back').click();
  await tab(page, 'Trends').click();
  await expect(shown(page, /^(50%|Chipped)$/)).toHaveCount(2);
});

test('a walk-in is refunded in four taps from Home', async ({ page, shop }) => {
  await shop.sell([[await shop.addItem('MUG'), 1]]);
  await openAs(page, shop);
  for (const target of [
    button(page, '1 Completed'),
    row(page, '#1 · Walk-in'),
    button(page, 'Return items'),
    button(page, 'Refund $10.00'),
  ])
    await target.click();
  await expect(shown(page, /hand back \$10\.00 in cash/)).toBeVisible();
});

async function enterCode(page, code) {
  await button(page, 'Add code').click();
  await field(page, 'Code').fill(code);
  await button(page, 'Apply').click();
}

test('acceptance check 8: the code of a 10% promotion that ended yesterday is rejected as expired', async ({
  page,
  shop,
}) => {
  await shop.addItem('MUG');
  await openAs(page, shop, '/promotions');
  await button(page, 'New promotion').click();
  await field(page, 'Percent').fill('10');
  await field(page, 'Code').fill('SPRING');
  await page.getByLabel('Ends date').fill(dayFromToday(-1));
  await button(page, 'Save').click();
  await expect(shown(page, 'The end must come after the start.')).toBeVisible();
  await page.getByLabel('Starts date').fill(dayFromToday(-7));
  await button(page, 'Save').click();
  await expect(row(page, '10% off 10% off on everything')).toContainText('Ended');

  await page.goto('/sell');
  await row(page, 'MUG \\$').click();
  await tab(page, 'Cart (1)').click();
  await enterCode(page, 'spring');
  await expect(shown(page, 'The code SPRING has expired.')).toBeVisible();
});

test('the till prices an offer by itself, takes a code in its place, and adds a customer who earns points', async ({
  page,
  shop,
}) => {
  const mug = await shop.addItem('MUG', { stock: 50 });
  const offer = await shop.call(
    'promotions.create',
    runningPromotion({ name: 'Mug week', scope: 'products', targetIds: [mug.productId] }),
  );
  await shop.call('promotions.create', runningPromotion({ type: 'loyalty', pointsPerUnit: 2, code: 'CLUB' }));
  await openAs(page, shop, '/sell');
  await row(page, 'MUG \\$').click();
  await expect(shown(page, 'Mug week')).toBeVisible();
  await button(page, 'Cash').click();
  await expect(shown(page, 'Sold for $9.00 · Order #1')).toBeVisible();

  await row(page, 'MUG \\$').click();
  await tab(page, 'Cart (1)').click();
  await enterCode(page, 'CLUB');
  await expect(shown(page, /needs a customer/)).toBeVisible();
  for (const name of ['Add customer', 'New customer']) await button(page, name).click();
  await field(page, 'Name').fill('Bo');
  await button(page, 'Save customer').click();
  await expect(button(page, 'Remove Bo')).toBeVisible();
  await button(page, 'Cash').click();
  await expect(shown(page, 'Sold for $10.00 · Order #2')).toBeVisible();

  await page.goto('/customers');
  await row(page, 'Bo').click();
  await tab(page, 'Points (20)').click();
  await expect(shown(page, 'Earned on order #2')).toBeVisible();
  await page.goto(`/promotion/${offer.id}`);
  await expect(page.getByRole('img', { name: /^Revenue by day: .*\$9\.00/ })).toBeVisible();
  await button(page, 'Pause').click();
  await expect(shown(page, 'Paused')).toBeVisible();
});
