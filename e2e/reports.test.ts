import { readFile } from 'node:fs/promises';
import { button, expect, field, openAs, scanWithKeyboard, shown, tab, test } from './support';

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const figure = (page, name) => page.getByRole('group', { name, exact: true });

async function download(page, name) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return (await readFile(await (await started).path(), 'utf8')).trim().split('\r\n');
}

const search = (page) => page.getByLabel('Search name, SKU or barcode').filter({ visible: true });

test('reports follow sales live, compare periods, and export text as text', async ({ page, shop }) => {
  const mug = await shop.addItem('=MUG', { priceCents: 500, costCents: 200, stock: 50 });
  const lamp = await shop.addItem('LAMP', { priceCents: 4000 });
  await shop.sell([[mug, 4]], { soldAt: daysAgo(10) });
  await shop.sell([[mug, 3]], { soldAt: daysAgo(3) });
  await openAs(page, shop);
  await page.getByRole('button', { name: 'Sales today $0.00' }).click();
  await expect(shown(page, 'No sales in this period')).toBeVisible();
  await shop.sell([[lamp, 1]]);
  await expect(figure(page, 'Revenue: $40.00')).toBeVisible();

  await radio(page, '7 days').click();
  await expect(figure(page, 'Revenue: $55.00')).toContainText('+175% from $20.00');
  await expect(figure(page, 'Average order: $27.50')).toBeVisible();
  await expect(shown(page, '$9.00 (60%)')).toBeVisible();
  const top = page.getByRole('button', { name: /sold/ }).filter({ hasText: /MUG|LAMP/ });
  await expect(top).toHaveText([/^=MUG/, /^LAMP/]);
  await radio(page, 'By revenue').click();
  await expect(top).toHaveText([/^LAMP/, /^=MUG/]);
  expect(await download(page, 'Export every item sold as CSV')).toEqual([
    'SKU,Name,Units,Revenue',
    'LAMP,LAMP,1,40.00',
    `"'=MUG","'=MUG",3,15.00`,
  ]);

  await top.last().click();
  await expect(figure(page, 'Units sold: 7')).toBeVisible();
  await page.goBack();
  await tab(page, 'Stock value').click();
  await expect(shown(page, '$575.00').first()).toBeVisible();
});

test('acceptance check 11: three sales of two, with no stock left, suggest a reorder of 3', async ({ page, shop }) => {
  const mug = await shop.addItem('MUG', { stock: 6 });
  await shop.addItem('NEW');
  for (const days of [1, 9, 20]) await shop.sell([[mug, 2]], { soldAt: daysAgo(days) });
  await openAs(page, shop);
  await button(page, '1 To reorder').click();
  await expect(shown(page, /^(Reorder \d+|Not enough data)$/)).toHaveText(['Reorder 3', 'Not enough data']);
  await expect(shown(page, 'Sold 6 in the last 28 days, so 14 days need 3, and you have none.')).toBeVisible();

  await page.getByRole('button', { name: /Plan around your deliveries/ }).click();
  await field(page, 'Days between orders').fill('0');
  await button(page, 'Save plan').click();
  await expect(page.getByRole('alert')).toContainText('The time between orders');
  await field(page, 'Days between orders').fill('14');
  await radio(page, 'Safe').click();
  await button(page, 'Save plan').click();
  await expect(shown(page, 'Ordering every 14 days, delivered in 7 days')).toBeVisible();
});

test('a suggestion becomes an order, which is received in parts by scanning', async ({ page, shop }) => {
  const mug = await shop.addItem('MUG', { stock: 8, barcode: '4006381333931' });
  await shop.addItem('LAMP');
  await shop.sell([[mug, 8]]);
  await openAs(page, shop, '/suggestions');
  await shown(page, 'Reorder 4').click();
  await button(page, 'Supplier: Choose').click();
  await button(page, 'New supplier…').click();
  await field(page, 'Name').fill('Kiln Works');
  await button(page, 'Save supplier').click();
  await expect(button(page, 'Supplier: Kiln Works')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Draft purchase orders').click();

  await button(page, 'Edit').click();
  await search(page).fill('lam');
  await page.getByRole('button', { name: /^LAMP/ }).click();
  await button(page, 'One more LAMP').click();
  await button(page, 'Save draft').click();
  await button(page, 'Mark ordered').click();
  await expect(shown(page, 'Ordered')).toBeVisible();
  expect(await download(page, 'Export the order as CSV')).toEqual(['SKU,Name,Quantity', 'LAMP,LAMP,2', 'MUG,MUG,4']);

  await button(page, 'Receive goods').click();
  await expect(shown(page, 'MUG · 4 to come')).toBeVisible();
  for (const units of [1, 2, 3]) {
    await scanWithKeyboard(page, '4006381333931');
    await expect(button(page, `Receive ${units}`)).toBeVisible();
  }
  await button(page, 'Receive 3').click();
  await expect(shown(page, 'Part received')).toBeVisible();
  expect(await shop.stockOf(mug)).toBe(3);
  await page.goBack();
  await expect(shown(page, '1 on order')).toBeVisible();
});

test('a stocktake is paused, resumed and applied, and a sale made meanwhile stands', async ({ page, shop }) => {
  const mug = await shop.addItem('MUG', { stock: 3, barcode: '4006381333931' });
  const lamp = await shop.addItem('LAMP', { priceCents: 4000 });
  const vase = await shop.addItem('VASE');
  await openAs(page, shop, '/stocktakes');
  await button(page, 'Start a stocktake').click();
  await button(page, 'Start counting').click();
  await expect(tab(page, 'To count (3)')).toBeVisible();
  for (let scans = 0; scans < 4; scans++) await scanWithKeyboard(page, '4006381333931');
  await expect(shown(page, '4 × MUG')).toBeVisible();

  await page.goto('/stocktakes');
  await button(page, 'Go on counting').click();
  await page.getByRole('button', { name: /^LAMP/ }).click();
  await field(page, 'How many are there in all').fill('8');
  await button(page, 'Save count').click();
  await expect(tab(page, 'Counted (2)')).toBeVisible();
  await shop.sell([[lamp, 1]]);
  await button(page, 'Review differences').click();
  await expect(shown(page, 'LAMP · expected 10, counted 8')).toBeVisible();
  await expect(shown(page, '-$70.00')).toBeVisible();
  await button(page, 'Apply').click();
  await expect(shown(page, 'Everything · Applied')).toBeVisible();
  expect(await Promise.all([mug, lamp, vase].map(shop.stockOf))).toEqual([4, 7, 10]);
});
