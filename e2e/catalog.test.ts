import sharp from 'sharp';
import { button, expect, field, openAs, pickFiles, shown, tab, test } from './support';

async function addOption(page, position, name, values) {
  await button(page, 'Add option').click();
  await field(page, `Option ${position}`).fill(name);
  await field(page, `Values of option ${position}`).fill(values);
  await field(page, `Values of option ${position}`).press('Enter');
}

const skuFields = (page) => page.getByRole('textbox', { name: /^SKU of/ });

test('acceptance check 2: Size S/M and Color Red/Blue make exactly 4 variants with editable SKUs', async ({
  page,
  shop,
}) => {
  await openAs(page, shop);
  await button(page, 'Add your first product').click();
  await field(page, 'Name').fill('Tee');
  await field(page, 'Price (USD)').fill('19,99');
  await addOption(page, 1, 'Size', 'S, M');
  await addOption(page, 2, 'Color', 'Red, Blue');

  await expect(skuFields(page)).toHaveCount(4);
  await field(page, 'SKU of M / Blue').fill('has space');
  await button(page, 'Save').click();
  await expect(shown(page, 'A SKU cannot contain spaces.')).toBeVisible();
  await field(page, 'SKU of M / Blue').fill('tee-s-red');
  await button(page, 'Save').click();
  await expect(shown(page, 'Another variant of this product has this SKU.')).toBeVisible();
  await field(page, 'SKU of M / Blue').fill('MY-OWN');
  await field(page, 'Stock of M / Blue').fill('7');
  await button(page, 'Save').click();

  await expect(button(page, '3 Low stock')).toBeVisible();
  expect((await shop.call('products.list', {})).items[0].variants).toMatchObject([
    { sku: 'TEE-S-RED', optionValues: ['S', 'Red'], priceCents: 1999 },
    { sku: 'TEE-S-BLUE' },
    { sku: 'TEE-M-RED' },
    { sku: 'MY-OWN', optionValues: ['M', 'Blue'], priceCents: 1999, stock: 7 },
  ]);
});

test('an editor that was open during a sale does not undo it, and a typed count is confirmed first', async ({
  page,
  shop,
}) => {
  const mug = await shop.addItem('MUG', { stock: 11 });
  await openAs(page, shop, `/product/${mug.productId}`);
  await button(page, 'Edit').click();
  await field(page, 'Description').fill('Stoneware');
  await shop.sell([[mug, 2]]);
  await button(page, 'Save').click();
  await expect(shown(page, '9 in stock')).toBeVisible();

  await button(page, 'Edit').click();
  await field(page, 'Stock').fill('15');
  await shop.sell([[mug, 1]]);
  await button(page, 'Save').click();
  await expect(shown(page, /MUG is now at 8/)).toBeVisible();
  await button(page, 'Save my count').click();
  await expect(shown(page, '15 in stock')).toBeVisible();
  expect((await shop.movementsOf(mug)).at(-1)).toEqual(['count', 7]);
});

test('a new option keeps the variants that were there', async ({ page, shop }) => {
  const variants = [
    ['S', 4],
    ['L', 9],
  ].map(([size, stock]) => ({ sku: size, optionValues: [size], priceCents: 100, stock }));
  const before = await shop.call('products.create', { name: 'Vest', optionNames: ['Size'], variants });
  await openAs(page, shop, `/product/${before.id}/edit`);
  await addOption(page, 2, 'Color', 'Grey, Green');
  await button(page, 'Save').click();
  await expect(shown(page, 'Vest is saved')).toBeVisible();
  expect((await shop.call('products.get', { id: before.id })).variants).toMatchObject([
    { id: before.variants[0].id, sku: 'S', optionValues: ['S', 'Grey'], stock: 4 },
    { sku: 'VEST-S-GREEN', stock: 0 },
    { id: before.variants[1].id, sku: 'L', optionValues: ['L', 'Grey'], stock: 9 },
    { sku: 'VEST-L-GREEN', stock: 0 },
  ]);
});

test('leaving an edited form asks first, by the app’s Back and by the browser’s', async ({ page, shop }) => {
  await openAs(page, shop, '/products');
  await button(page, 'Add product').click();
  await field(page, 'Name').fill('Half a thought');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Half a thought');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No products yet')).toBeVisible();
  await expect(page).toHaveURL('/products');
});

test('a product takes 8 photos, and shows them', async ({ page, shop }) => {
  const buffer = await sharp({ create: { width: 2400, height: 1200, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await openAs(page, shop, '/product/new');
  await field(page, 'Name').fill('Mug');
  await field(page, 'Price (USD)').fill('12');
  await pickFiles(page, 'Add photos', Array(9).fill({ name: 'mug.png', mimeType: 'image/png', buffer }));
  await expect(shown(page, 'Photos (8 of 8)')).toBeVisible();
  await expect(shown(page, /the rest were left out/)).toBeVisible();
  await button(page, 'Save').click();

  await tab(page, 'Products').click();
  const photo = page.getByRole('button', { name: /^Mug MUG/ }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 320);
});

test('the list is searched and filtered, and a swipe deletes after asking', async ({ page, shop }) => {
  const add = (name, category, stock) =>
    shop.call('products.create', { name, category, variants: [{ sku: name, priceCents: 100, stock }] });
  await Promise.all([add('Mug', 'Kitchen', 20), add('Bowl', 'Kitchen', 1), add('Cap', 'Clothes', 20)]);
  const rows = page.getByRole('button', { name: /\$1\.00/ });
  await openAs(page, shop);
  await button(page, '1 Low stock').click();
  await expect(rows).toHaveText([/Bowl/]);
  await page.getByRole('checkbox', { name: 'Low stock' }).click();
  await page.getByRole('checkbox', { name: 'Category' }).click();
  await button(page, 'Kitchen').click();
  await expect(rows).toHaveText([/Bowl/, /Mug/]);
  await page.getByRole('searchbox').fill('mu');
  await expect(rows).toHaveText([/Mug/]);

  const { x, y, width, height } = await rows.boundingBox();
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Nothing matches')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Deleted' }).click();
  await rows.click();
  await button(page, 'Restore').click();
  await expect(button(page, 'Edit')).toBeVisible();
});
