import { runningPromotion } from '../apps/server/src/testing/shop';
import { barcode, button, expect, field, openAs, scanWithKeyboard, shown, tab, test } from './support';

const EAN = '4006381333931';
const tile = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} \\$`) });

test('acceptance check 4: selling 2 of a stock of 6 with threshold 5 leaves 4, and one low-stock alert arrives', async ({
  page,
  shop,
}) => {
  await shop.addItem('MUG', { stock: 6, lowStockThreshold: 5 });
  await openAs(page, shop, '/sell');
  await tile(page, 'MUG').click();
  await tile(page, 'MUG').click();
  await button(page, 'Card').click();

  await expect(shown(page, 'Low stock: MUG')).toBeVisible();
  await expect(tile(page, 'MUG')).toContainText('4 left');
  await tab(page, 'Home').click();
  await expect(page.getByRole('button', { name: 'Sales today $20.00' })).toBeVisible();
  await button(page, 'Alerts, 1 new').click();
  await expect(page.getByRole('button', { name: /^Low stock: MUG 4 left · / })).toHaveCount(1);
  await button(page, 'Mark all as read').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Alerts')).toBeVisible();
});

test('a sale takes three taps from Home and two after that, and a double tap sells once', async ({ page, shop }) => {
  const mug = await shop.addItem('MUG', { stock: 50 });
  await openAs(page, shop);
  for (const target of [tab(page, 'Sell'), tile(page, 'MUG'), button(page, 'Cash')]) await target.click();
  await expect(shown(page, 'Sold for $10.00 · Order #1')).toBeVisible();
  await tile(page, 'MUG').click();
  await button(page, 'Cash').dblclick();
  await expect(shown(page, 'Sold for $10.00 · Order #2')).toBeVisible();
  expect(await shop.stockOf(mug)).toBe(48);
});

test('a price that changes under the cart is shown before anything is sold', async ({ page, shop }) => {
  const { id, productId, sku } = await shop.addItem('MUG');
  await openAs(page, shop, '/sell');
  await tile(page, 'MUG').click();
  await shop.call('products.update', { id: productId, name: sku, variants: [{ id, sku, priceCents: 1200 }] });
  await expect(shown(page, '$12.00')).toHaveCount(2);
  await button(page, 'Cash').click();
  await expect(shown(page, 'Sold for $12.00 · Order #1')).toBeVisible();
});

test('a blocked sale shows what is short, can correct the count and sell, and leaves a recount', async ({
  page,
  shop,
}) => {
  const mug = await shop.addItem('MUG', { stock: 0 });
  await shop.addItem('CAP');
  await openAs(page, shop, '/sell');
  await page.getByRole('searchbox').fill('mu');
  await expect(tile(page, '(MUG|CAP)')).toHaveCount(1);
  await tile(page, 'MUG').click();
  await button(page, 'Cash').click();
  await expect(shown(page, 'MUG · selling 1, 0 in stock')).toBeVisible();
  await button(page, 'Correct count and sell').click();
  await expect(shown(page, /Order #1/)).toBeVisible();

  await tab(page, 'Home').click();
  await button(page, 'Recount 1 item').click();
  await page.getByRole('button', { name: /^MUG MUG/ }).click();
  await field(page, 'How many are on the shelf').fill('3');
  await button(page, 'Save').click();
  await expect(shown(page, 'Nothing to recount')).toBeVisible();
  expect(await shop.movementsOf(mug)).toEqual([
    ['count', 1],
    ['sale', -1],
    ['count', 3],
  ]);
});

test('scan, type 3, scan again, type 5: the line reads 3, 4, 5, and the barcode never lands in it', async ({
  page,
  shop,
}) => {
  await shop.addItem('MUG', { barcode: EAN });
  await openAs(page, shop, '/sell');
  await expect(tile(page, 'MUG')).toBeVisible();
  const quantity = field(page, 'Quantity of MUG');

  await scanWithKeyboard(page, EAN);
  await quantity.fill('3');
  await expect(tab(page, 'Cart (3)')).toBeVisible();
  await scanWithKeyboard(page, EAN);
  await expect(quantity).toHaveValue('4');
  await quantity.fill('5');
  await expect(tab(page, 'Cart (5)')).toBeVisible();

  // A scanner's Enter must not press the button that has the focus.
  await button(page, 'Cash').focus();
  await scanWithKeyboard(page, EAN);
  await expect(quantity).toHaveValue('6');
  expect((await shop.call('home.summary', {})).orders.completed).toBe(0);
});

test('a cart that grows long keeps its newest line in sight, and sells whole', async ({ page, shop }) => {
  const skus = Array.from({ length: 23 }, (_, at) => `ITEM-${1000 + at}`);
  for (const sku of skus) await shop.addItem(sku);
  await openAs(page, shop, '/sell');
  await expect(tile(page, skus[0])).toBeVisible();
  for (const sku of skus) {
    await scanWithKeyboard(page, sku);
    await expect(field(page, `Quantity of ${sku}`)).toBeInViewport();
  }
  await button(page, 'Cash').click();
  await expect(shown(page, 'Sold for $230.00 · Order #1')).toBeVisible();
});

test('a shared barcode asks which variant, and an unknown one says so', async ({ page, shop }) => {
  await shop.addItem('MUG', { barcode: EAN });
  await shop.addItem('CUP', { barcode: EAN });
  await openAs(page, shop, '/sell');
  await page.getByRole('searchbox').focus();
  await scanWithKeyboard(page, '999999');
  await expect(shown(page, 'No product has the code 999999')).toBeVisible();
  await scanWithKeyboard(page, EAN);
  await button(page, 'CUP (CUP)').click();
  await expect(field(page, 'Quantity of CUP')).toHaveValue('1');
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('the camera reads a real EAN-13, and counts it once for each time that it comes into view', async ({
  withCamera,
  shop,
}) => {
  await shop.addItem('MUG', { barcode: EAN });
  await shop.addItem('MARKER');
  // The marker label shows the test when a showing of the mug's label is over.
  const page = await withCamera([
    [await barcode('ean13', EAN), 25],
    [await barcode('qrcode', 'MARKER'), 25],
  ]);
  await openAs(page, shop, '/sell');
  await button(page, 'Scan').click();
  const countOf = async (name) =>
    Number((await field(page, `Quantity of ${name}`).evaluateAll((all) => all[0]?.value)) ?? 0);

  await expect.poll(() => countOf('MARKER'), { intervals: [50] }).toBe(1);
  const before = await countOf('MUG');
  await expect.poll(() => countOf('MARKER'), { intervals: [50] }).toBe(2);
  expect(await countOf('MUG')).toBe(before + 1);
});

test('with no camera, the code can be typed', async ({ page, shop }) => {
  await shop.addItem('MUG');
  await openAs(page, shop, '/sell');
  await button(page, 'Scan').click();
  await field(page, 'Code').fill('mug');
  await button(page, 'Use this code').click();
  await expect(tab(page, 'Cart (1)')).toBeVisible();
});

test('a screen left alone follows the clock: an offer ends in the cart, and an order grows older', async ({
  page,
  shop,
}) => {
  const mug = await shop.addItem('MUG');
  await shop.shopperOrders([[mug, 1]]);
  await shop.call('promotions.create', runningPromotion({ endsAt: new Date(Date.now() + 600_000).toISOString() }));
  await page.clock.install();
  await openAs(page, shop, '/sell');
  await tile(page, 'MUG').click();
  await expect(shown(page, '$9.00')).toBeVisible();
  // So that no answer from the server redraws anything.
  await page.context().setOffline(true);
  await page.clock.fastForward('11:00');
  await expect(shown(page, '$9.00')).toBeHidden();

  await page.context().setOffline(false);
  await tab(page, 'Orders').click();
  await expect(page.getByText(/^1\d min ago/)).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await expect(page.getByText(/^1 h ago/)).toBeVisible();
});
