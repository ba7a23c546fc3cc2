import { PASSWORD, runningPromotion } from '../apps/server/src/testing/shop';
import { button, expect, field, openAs, shown, tab, test } from './support';

const tile = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} \\$`) });
const salesOf = async (shop) => (await shop.call('orders.byStatus', { status: 'completed' })).items;
const storedKeys = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await done(indexedDB.open('keyval-store'))).transaction('keyval').objectStore('keyval');
    const [keys, cache] = await Promise.all([done(store.getAllKeys()), done(store.get('cache'))]);
    return keys.join() + cache;
  });

/** Opens the till, and waits until the device has all that it needs. */
async function openTill(page, caller) {
  await openAs(page, caller, '/sell');
  await expect(tile(page, 'MUG')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toMatch(/^(?=.*catalog\/)(?=.*forTill)(?=.*stores\.mine)/s);
}

async function sell(page, times = 1) {
  for (let tap = 0; tap < times; tap++) await tile(page, 'MUG').click();
  await button(page, 'Cash').click();
}

test.describe('as an installed app', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 10: a sale made offline is queued, outlasts a reload, and updates the stock on reconnecting', async ({
    page,
    context,
    shop,
  }) => {
    const mug = await shop.addItem('MUG', { stock: 20 });
    await shop.call('promotions.create', runningPromotion({}));
    await openTill(page, shop);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await sell(page, 2);
    await expect(shown(page, 'Sold for $18.00 · Saved on this device')).toBeVisible();

    await page.reload();
    await expect(shown(page, /^Offline.* · 1 waiting to be sent$/)).toBeVisible();
    await page.getByRole('searchbox').fill('mu');
    await expect(tile(page, 'MUG')).toContainText('18 in stock');
    expect(await shop.stockOf(mug)).toBe(20);

    await context.setOffline(false);
    await expect(shown(page, /Offline|waiting to be sent/)).toHaveCount(0);
    await expect.poll(() => salesOf(shop)).toMatchObject([{ totalCents: 1800 }]);
    await expect(tile(page, 'MUG')).toContainText('18 in stock');
    expect([await shop.stockOf(mug), (await shop.call('home.summary', {})).salesToReview]).toEqual([18, 0]);
  });
});

const cutOff = (target) => target.route('**/api/**', (route) => route.abort());

test('a sale whose answer is lost is sent again by itself, and is one order', async ({ page, shop }) => {
  await shop.addItem('MUG', { stock: 20 });
  await openTill(page, shop);
  await page.route('**/orders/recordSale', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sell(page);
  await expect(shown(page, /^Sold for \$10\.00/)).toBeVisible();
  await expect.poll(() => storedKeys(page)).not.toContain('queue/');
  await expect(tile(page, 'MUG')).toContainText('19 in stock');
  expect(await salesOf(shop)).toHaveLength(1);
});

test('sales that fail the stock check on sync need attention: one is corrected, one discarded, and a stale price is reviewed', async ({
  page,
  shop,
}) => {
  const mug = await shop.addItem('MUG', { stock: 3 });
  await openTill(page, shop);
  await cutOff(page);
  for (const times of [1, 2]) {
    await sell(page, times);
    await expect(shown(page, `Sold for $${times}0.00 · Saved on this device`)).toBeVisible();
  }
  await sell(page);
  await button(page, 'Back to the sale').click();
  await shop.call('products.update', {
    id: mug.productId,
    name: 'MUG',
    variants: [{ id: mug.id, sku: 'MUG', priceCents: 1100, stock: 0 }],
  });
  await page.unrouteAll();

  await shown(page, 'Needs attention: 2 items').click();
  await button(page, 'Discard').last().click();
  await field(page, 'Reason').fill('Rung up twice');
  await button(page, 'Discard for good').click();
  await expect(button(page, 'Discard')).toHaveCount(1);
  await button(page, 'Correct count and sell').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await salesOf(shop)).toMatchObject([{ totalCents: 1000 }]);

  await page.goto('/');
  await page.getByRole('button', { name: /^Review 1 sale/ }).click();
  await expect(shown(page, 'The store’s price was $11.00')).toBeVisible();
});

test('two tabs each keep their sale, and signing out says so and keeps both', async ({ page, context, shop }) => {
  await shop.addItem('MUG', { stock: 20 });
  const other = await context.newPage();
  for (const each of [page, other]) await openTill(each, shop);
  await cutOff(context);
  await Promise.all([page, other].map((each) => sell(each)));
  await expect(shown(page, /2 waiting to be sent/)).toBeVisible();
  await other.close();

  await tab(page, 'More').click();
  for (const name of ['Sign out', 'Sign out anyway']) await button(page, name).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await field(page, 'Email').fill(shop.email);
  await field(page, 'Password').fill(PASSWORD);
  await context.unrouteAll();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('button', { name: 'Sales today $20.00' })).toBeVisible();
});

test('a full device refuses the sale loudly, and keeps the cart', async ({ page, shop }) => {
  await shop.addItem('MUG');
  await openTill(page, shop);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await sell(page);
  await expect(shown(page, /could not save it, so it was not done/)).toBeVisible();
  await expect(tab(page, 'Cart (1)')).toBeVisible();
  expect(await salesOf(shop)).toEqual([]);
});

test('a driver’s steps wait on the device, and complete the order on reconnecting', async ({ page, shop }) => {
  const driver = await shop.addMember('Driver');
  const { id: orderId } = await shop.shopperOrders([[await shop.addItem('MUG'), 1]], { paymentRef: 'pay_1' });
  await shop.call('deliveries.create', {
    orderId,
    address: 'Here',
    driverMemberId: driver.id,
    windowStart: '2026-01-01T15:00:00Z',
    windowEnd: '2026-01-01T16:00:00Z',
  });
  await openAs(page, driver);
  await expect(shown(page, 'Here')).toBeVisible();
  await cutOff(page);
  for (const name of ['Picked up', 'Out for delivery', 'Delivered']) await button(page, name).click();
  await expect(shown(page, /^Waiting to be sent: .*Delivered\.$/)).toBeVisible();
  await page.unrouteAll();
  await expect.poll(() => salesOf(shop)).toMatchObject([{ id: orderId }]);
});
