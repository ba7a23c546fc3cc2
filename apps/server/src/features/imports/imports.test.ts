import { PRODUCT_TEMPLATE } from '@retail-merchant/core/imports';
import { expect, test } from 'vitest';
import { importFile, preview, skusOf } from '../../testing/importing';
import { formWith, openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();
const csv = (...rows) => ['sku,name,option1,option2,option3,price,stock,threshold', ...rows].join('\n');

test('the template imports: rows that share a name and have options are one product', async () => {
  const shop = await openShop(server);
  expect(await importFile(shop, PRODUCT_TEMPLATE)).toMatchObject({
    productsCreated: 2,
    variantsCreated: 3,
    rejected: [],
  });
  const [tee] = (await shop.call('products.list', {})).items;
  expect(tee.variants).toMatchObject([
    { sku: 'TEE-S-RED', optionValues: ['S', 'Red'], priceCents: 2200, stock: 10, lowStockThreshold: 3 },
    { sku: 'TEE-M-RED' },
  ]);
  expect(await shop.movementsOf(tee.variants[0])).toEqual([['received', 10]]);
  expect((await importFile(shop, csv('P1,Pen,,,,1,1,', 'P2,Pen,,,,1,1,'))).productsCreated).toBe(2);
});

test('SKUs stay text, and one that a spreadsheet has eaten is flagged', async () => {
  const shop = await openShop(server);
  const summary = await importFile(
    shop,
    csv(...['0042', '42', '7.50', '7.5', '5.01E+12'].map((sku, at) => `${sku},Item ${at},,,,1,1,0`)),
  );
  expect(await skusOf(shop)).toEqual(['0042', '42', '7.50', '7.5']);
  expect(summary.rejected).toEqual([{ row: 5, message: expect.stringMatching(/spreadsheet/) }]);
});

test('a SKU that the store has, or that an earlier row has, is an error whatever its case or padding', async () => {
  const shop = await openShop(server);
  await shop.addItem('SOCK-9W');
  const summary = await importFile(
    shop,
    csv('sock-9w,Sock,,,,1,1,0', 'BELT-2,Belt,,,,1,1,0', 'BELT-2 ,Belt,,,,1,1,0', 'HAT-5,Hat,,,,1,1,0'),
  );
  expect(summary.rejected).toEqual([
    { row: 1, message: expect.stringMatching(/already used by SOCK-9W/) },
    { row: 3, message: expect.stringMatching(/already on row 2/) },
  ]);
  expect(await skusOf(shop)).toEqual(['BELT-2', 'HAT-5', 'SOCK-9W']);
});

test('each bad row says what is wrong with it', async () => {
  const shop = await openShop(server);
  const rows = {
    'A B,Pen,,,,1,1,0': /spaces/,
    'B,,,,,1,1,0': /name is missing/,
    'C,Pen,,,,,1,0': /price is missing/,
    'D,Pen,,,,free,1,0': /Price: “free” is not a number/,
    'E,Pen,,,,1,-3,0': /Stock: “-3” is negative/,
    'F,Pen,,,,1,2.5,0': /not a whole number/,
    'G,Pen,,,,"1,249",1,0': /two ways/,
    'H,Pen,,,,6,40,12,3': /more cells than the header/,
  };
  const summary = await importFile(shop, csv(...Object.keys(rows)));
  expect(summary).toEqual({
    productsCreated: 0,
    variantsCreated: 0,
    variantsUpdated: 0,
    rejected: Object.values(rows).map((reason, at) => ({ row: at + 1, message: expect.stringMatching(reason) })),
  });
});

test('a preview that is sent again with its id is the same import', async () => {
  const shop = await openShop(server);
  const send = () => shop.call('imports.preview', formWith(PRODUCT_TEMPLATE), { commandId: 'once' });
  expect(await send()).toEqual(await send());
});

test('rows are checked again at commit, and a part is committed once', async () => {
  const shop = await openShop(server);
  const { id } = await preview(shop, csv('A,Pen,,,,1,1,0', 'B,Ink,,,,1,1,0'));
  await shop.addItem('a');
  expect(await shop.call('imports.commit', { id })).toMatchObject({ variantsCreated: 1, rejected: [{ row: 1 }] });
  expect((await refusalOf(shop.call('imports.commit', { id }))).code).toBe('ALREADY_IMPORTED');
});

test('a file of more than 2,000 rows is split between products', async () => {
  const shop = await openShop(server);
  const singles = Array.from({ length: 1999 }, (_, at) => `S${at},Single ${at},,,,1,9,0`);
  const { id, parts } = await preview(shop, csv(...singles, 'T-S,Tee,S,,,1,9,0', 'T-M,Tee,M,,,1,9,0'));
  expect(parts).toBe(2);
  expect(await shop.call('imports.commit', { id })).toMatchObject({ variantsCreated: 1999 });
  expect(await shop.call('imports.commit', { id, part: 2 })).toMatchObject({ productsCreated: 1, variantsCreated: 2 });
});
