import { expect, test } from 'vitest';
import { importFile, preview, productsOf } from '../../testing/importing';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();
const UPDATE = { updateExisting: true };

test('each change is previewed, and a blank cell changes nothing', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG', { barcode: '111', costCents: 400 });
  await shop.addItem('CAP');
  const file = 'sku,name,price,barcode,category\nmug,,12.50,,Kitchen\nCAP,CAP,10,,\nNEW,,3,,';
  const { id, rows } = await preview(shop, file, UPDATE);
  expect(rows).toMatchObject([
    {
      outcome: 'update',
      changes: [
        { label: 'Category', from: '', to: 'Kitchen' },
        { label: 'Price', from: '$10.00', to: '$12.50' },
      ],
    },
    { outcome: 'unchanged' },
    { outcome: 'error', errors: ['The name is missing.'] },
  ]);
  expect(await shop.call('imports.commit', { id })).toMatchObject({ variantsCreated: 0, variantsUpdated: 1 });
  expect(await productsOf(shop, { search: 'kitchen' })).toMatchObject([
    { name: 'MUG', revision: 2, variants: [{ ...mug, priceCents: 1250 }] },
  ]);
  expect((await shop.call('activity.list', { kind: 'price' })).items).toHaveLength(1);
});

test('yesterday’s export does not undo today’s sales, unless stock is set, which is a count', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG', { stock: 10 });
  const { csv } = await shop.call('exports.products', {});
  await shop.sell([[mug, 3]]);
  expect((await preview(shop, csv, UPDATE)).rows).toMatchObject([
    { outcome: 'unchanged', notes: ['Stock stays at 7.'] },
  ]);
  await importFile(shop, csv, UPDATE);
  expect(await shop.stockOf(mug)).toBe(7);

  const counting = { ...UPDATE, setStock: true };
  const cataloguer = await shop.addMember(['catalog']);
  expect((await refusalOf(preview(cataloguer, csv, counting))).status).toBe(403);
  const { id } = await preview(shop, csv, counting);
  expect((await refusalOf(cataloguer.call('imports.commit', { id }))).status).toBe(403);
  await shop.call('imports.commit', { id });
  expect((await shop.movementsOf(mug)).at(-1)).toEqual(['count', 3]);
});

test('a deleted product is offered for restoring, and no file brings it back by itself', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  const { csv } = await shop.call('exports.products', {});
  await shop.call('products.archive', { ids: [mug.productId] });
  for (const choices of [{}, UPDATE]) {
    expect((await preview(shop, csv, choices)).rows).toMatchObject([
      { outcome: 'error', deletedProductId: mug.productId },
    ]);
  }
});

test('a variant cannot be given the options of its sibling', async () => {
  const shop = await openShop(server);
  await importFile(shop, 'sku,name,option1,price\nT-S,Tee,S,1\nT-M,Tee,M,1');
  expect((await importFile(shop, 'sku,option1,price\nT-S,m,2', UPDATE)).rejected).toEqual([
    { row: 1, message: 'Another variant of Tee has these options.' },
  ]);
});

test('the errors come as a file, which stays out until it is mended and then joins its product', async () => {
  const shop = await openShop(server);
  const { id } = await preview(
    shop,
    'Handle,Title,Option1 Name,Option1 Value,Variant Price\ntee,Tee,Size,S,9.00\ntee,,,M,ask\ncap,Cap,Size,S,6,40',
  );
  const before = await shop.call('imports.errors', { id });
  await shop.call('imports.commit', { id });
  const { csv } = await shop.call('imports.errors', { id });
  expect(csv).toBe(before.csv);
  expect(csv).toMatch(/\r\n2,Price: “ask” is not a number\.,TEE-M-\w+,Tee,M,,,ask,/);
  expect(await importFile(shop, csv)).toMatchObject({ variantsCreated: 0, rejected: [{}, {}] });

  expect(await importFile(shop, csv.replace(',ask,', ',9.50,'))).toMatchObject({
    productsCreated: 0,
    variantsCreated: 1,
  });
  expect(await productsOf(shop)).toMatchObject([{ variants: [{ priceCents: 900 }, { priceCents: 950 }] }]);
});

test('a tax rate is found by its name', async () => {
  const shop = await openShop(server);
  const rates = [
    { name: 'Standard', percent: 20 },
    { name: 'Food', percent: 5 },
  ];
  const { tax } = await shop.call('stores.setTax', { pricesIncludeTax: true, rates });
  const { rejected } = await importFile(shop, 'sku,name,price,tax rate\nA,Apple,1,food\nB,Book,1,Zero');
  expect(rejected).toEqual([{ row: 2, message: expect.stringMatching(/no tax rate named “Zero”/) }]);
  expect(await productsOf(shop)).toMatchObject([{ taxRateId: tax.rates[1].id }]);
});
