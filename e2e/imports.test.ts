import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { productsOf } from '../apps/server/src/testing/importing';
import { button, expect, field, openAs, pickFiles, shown, tab, test } from './support';

const pick = (page, text, label = 'Choose a file') =>
  pickFiles(page, label, { name: 'catalog.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

async function download(page, label) {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await started).path());
}

test('acceptance check 3: of 5 imported rows with one duplicate SKU, 4 products are created and row 3 is reported', async ({
  page,
  shop,
}) => {
  const rows = ['MUG,Mug', 'CAP,Cap', 'MUG,Second mug', 'PEN,Pen', 'BAG,Bag'].map((row) => `${row},,,,4.50,10,2`);
  await openAs(page, shop, '/products');
  await button(page, 'Import CSV').click();
  const [header] = String(await download(page, 'Get the template')).split('\n');
  await pick(page, [header, ...rows].join('\n'));

  await expect(shown(page, 'Duplicate SKU: MUG is already on row 1.')).toBeVisible();
  await button(page, 'Import 4 rows').click();
  await expect(shown(page, '4 products created, with 4 variants.')).toBeVisible();
  await expect(shown(page, 'Row 3')).toBeVisible();
  expect(String(await download(page, 'Download the errors'))).toMatch(/\n3,Duplicate SKU.*,MUG,Second mug,/);
  await button(page, 'See products').click();
  await expect(page.getByRole('button', { name: /\$4\.50/ })).toHaveCount(4);
});

test('a file with unknown headers is matched by hand, and a long one goes in parts', async ({ page, shop }) => {
  const rows = Array.from({ length: 2001 }, (_, at) => `Teetä ${at};6,40;3`);
  await openAs(page, shop, '/import');
  await pick(page, ['Tuote;Hinta;Qty', ...rows].join('\n'));
  await expect(button(page, 'Stock: Qty')).toBeVisible();
  await expect(button(page, 'Check the rows')).toBeDisabled();
  for (const [label, column] of [
    ['Name', /^Tuote/],
    ['Price', /^Hinta/],
  ]) {
    await button(page, `${label}: Not in this file`).click();
    await page.getByRole('button', { name: column }).click();
  }
  await button(page, 'Check the rows').click();
  await button(page, 'Import 2,001 rows').click();
  await expect(shown(page, '2,001 products created, with 2,001 variants.')).toBeVisible();
});

test('another location of a Square export can be chosen', async ({ page, shop }) => {
  await openAs(page, shop, '/import');
  await pick(page, 'Token,Item Name,Price,Current Quantity Dock,Current Quantity Market\nT,Soup,6.00,2,8');
  await expect(shown(page, /2 in stock/)).toBeVisible();
  await button(page, 'Prices and stock of: Dock').click();
  await button(page, 'Market').click();
  await expect(shown(page, /8 in stock/)).toBeVisible();
});

test('an export is edited and imported again: each change is shown, and sales are not undone', async ({
  page,
  shop,
}) => {
  const [mug, cap] = [await shop.addItem('MUG'), await shop.addItem('CAP', { priceCents: 500 })];
  await openAs(page, shop, '/more');
  await page.getByRole('button', { name: /^Export/ }).click();
  const csv = String(await download(page, 'Export products'));
  expect(Object.keys(unzipSync(await download(page, 'Export everything')))).toContain('tables/orders.csv');
  await shop.sell([[mug, 3]]);
  await shop.call('products.archive', { ids: [cap.productId] });

  await page.goto('/import');
  await pick(page, csv.replace('10.00', '12.00'));
  await page.getByRole('switch', { name: 'Update existing' }).click();
  await expect(shown(page, 'Price: $10.00 → $12.00')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(tab(page, 'Errors (0)')).toBeVisible();
  await button(page, 'Import 1 row').click();
  await expect(shown(page, '1 variant updated.')).toBeVisible();
  expect(await productsOf(shop)).toMatchObject([{ name: 'CAP' }, { variants: [{ priceCents: 1200, stock: 7 }] }]);
});

test('customers are imported from their list', async ({ page, shop }) => {
  await openAs(page, shop, '/customers');
  await button(page, 'Import').click();
  await pick(page, 'First Name,Last Name,Phone Number\nAna,Silva,312 555 0142');
  await button(page, 'Check the rows').click();
  await button(page, 'Import 1 row').click();
  await button(page, 'See customers').click();
  await expect(shown(page, '+13125550142')).toBeVisible();
});

test('products are ticked or all selected, then repriced, filed, deleted and restored', async ({ page, shop }) => {
  for (const sku of ['MUG-1', 'MUG-2', 'PEN']) await shop.addItem(sku);
  const job = async (count, name) => {
    await button(page, `Change ${count}`).click();
    await button(page, name).click();
  };
  await openAs(page, shop, '/products');
  await button(page, 'Select products').click();
  await page.getByLabel('Search products').fill('mug');
  await button(page, 'Select all matches').click();
  await job(2, 'Change prices');
  await page.getByRole('radio', { name: 'Lower' }).click();
  await field(page, 'Percent').fill('12.5');
  await expect(shown(page, 'A price of $20.00 becomes $17.50.')).toBeVisible();
  await button(page, 'Change 2 products').click();
  await expect(shown(page, '$8.75')).toHaveCount(2);

  await button(page, 'Select products').click();
  await page.getByRole('checkbox', { name: /MUG-2/ }).click();
  await job(1, 'Set category');
  await field(page, 'Category').fill('Kitchen');
  await button(page, 'Change 1 product').click();
  await expect(shown(page, 'Kitchen · MUG-2')).toBeVisible();

  for (const name of ['Delete', 'Restore']) {
    await button(page, 'Select products').click();
    await button(page, 'Select all matches').click();
    await job(2, name);
    await button(page, `${name} 2 products`).click();
    await expect(shown(page, '$8.75')).toHaveCount(0);
    await page.getByRole('checkbox', { name: 'Deleted' }).click();
    await expect(shown(page, '$8.75')).toHaveCount(2);
  }
  expect((await productsOf(shop)).map(({ variants }) => variants[0].priceCents)).toEqual([875, 875, 1000]);
});

test('the editor offers a tax rate only once the store has some', async ({ page, shop }) => {
  const { productId } = await shop.addItem('BREAD');
  await openAs(page, shop, `/product/${productId}/edit`);
  await expect(field(page, 'Name')).toHaveValue('BREAD');
  await expect(shown(page, 'Tax rate')).toHaveCount(0);
  const rates = [
    { name: 'Standard', percent: 20 },
    { name: 'Food', percent: 5 },
  ];
  const { tax } = await shop.call('stores.setTax', { pricesIncludeTax: true, rates });
  await button(page, 'Tax rate: Standard, 20%').click();
  await button(page, 'Food, 5%').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'BREAD is saved')).toBeVisible();
  expect(await productsOf(shop)).toMatchObject([{ taxRateId: tax.rates[1].id }]);
});
