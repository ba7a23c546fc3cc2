import { expect, test } from 'vitest';
import { importFile, preview, productsOf, skusOf } from '../../testing/importing';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();
const outcomesOf = ({ rows }) => rows.map(({ outcome }) => outcome);

const SHOPIFY = `Handle,Title,Body (HTML),Type,Published,Option1 Name,Option1 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Barcode,Image Src,Cost per item,Status
beanie,Beanie,"<p>Warm &amp; soft</p>
<ul><li>Wool</li></ul>",Hats,false,Size,S,,shopify,4,18.00,'0012345678905,a.jpg,7.50,active
beanie,,,,,,L,,shopify,-2,20.00,,b.jpg,,
beanie,,,,,,,,,,,,c.jpg,,
wrap,Gift wrap,,,true,Title,Default Title,WRAP,,9,0,,,,active
old,Old scarf,,,true,Title,Default Title,WRAP,shopify,1,5,,,,archived`;

test('Shopify: grouped by handle, with plain descriptions, trackers and status', async () => {
  const shop = await openShop(server);
  const read = await preview(shop, SHOPIFY);
  expect([read.format, outcomesOf(read)]).toEqual(['Shopify', ['create', 'create', 'skip', 'create', 'create']]);
  expect(read.rows.filter(({ notes }) => notes.length === 0).map(({ sku }) => sku)).toEqual(['WRAP']);
  expect(await importFile(shop, SHOPIFY)).toMatchObject({ productsCreated: 3, variantsCreated: 4, rejected: [] });
  expect(await productsOf(shop)).toMatchObject([
    {
      name: 'Beanie',
      description: 'Warm & soft\n\n• Wool',
      category: 'Hats',
      optionNames: ['Size'],
      variants: [
        { sku: expect.stringMatching(/^BEANIE-S-/), barcode: '0012345678905', costCents: 750, stock: 4 },
        { optionValues: ['L'], priceCents: 2000, stock: 0, needsRecount: true },
      ],
    },
    { optionNames: [], variants: [{ sku: 'WRAP', priceCents: 0, tracked: false, stock: 0 }] },
  ]);
  expect(await productsOf(shop, { archived: true })).toMatchObject([{ variants: [{ originalSku: 'WRAP' }] }]);
  expect((await shop.call('stock.recountList', {})).items).toMatchObject([{ optionValues: ['L'] }]);
});

test('Shopify’s newer column names are read too', async () => {
  const shop = await openShop(server);
  const file = `Title,URL handle,Product category,Status,SKU,Option1 name,Option1 value,Price,Inventory tracker,Inventory quantity
Mug,mug,Home > Mugs,Active,M1,Color,Red,9.00,shopify,3
Blue mug,mug,,,M2,,Blue,9.00,shopify,1`;
  await importFile(shop, file);
  expect(await productsOf(shop)).toMatchObject([{ category: 'Mugs', variants: [{ stock: 3 }, { stock: 1 }] }]);
});

test('the same file makes no second copy, though its SKUs were made up and its rows have moved', async () => {
  const shop = await openShop(server);
  await importFile(shop, SHOPIFY);
  const longer = SHOPIFY.replace('\n', '\ncap,Cap,,,,Title,Default Title,,,,3,,,,active\n');
  expect(await importFile(shop, SHOPIFY)).toMatchObject({ productsCreated: 0, variantsCreated: 0 });
  expect(outcomesOf(await preview(shop, longer, { updateExisting: true })).join()).toBe(
    'create,unchanged,unchanged,skip,unchanged,unchanged',
  );
});

test('WooCommerce: variations find their parent by SKU or id, wherever it stands', async () => {
  const shop = await openShop(server);
  const file = `\ufeffID,Type,SKU,Name,Published,Description,"In stock?",Stock,"Sale price","Regular price",Categories,Parent,"Attribute 1 name","Attribute 1 value(s)","Attribute 2 name","Attribute 2 value(s)"
8,variation,tee-red,"Tee - Red",1,,1,5,15,20,,tee,Color,Red,Size,
7,variable,tee,Tee,1,Soft\\nand light,1,,,,"Clothing > Shirts, Sale",,Color,"Red, Blue",Size,"S, M"
9,variation,tee-blue,"Tee - Blue, M",1,,1,'-1,,21,,id:7,Size,M,Color,Blue
10,"simple, virtual",song,Song,'-1,,1,,,3,Music,set,Format,MP3,,
11,grouped,set,Set,1,,1,,,,,,,,,
12,simple,free,No price,1,,1,2,,,,,,,,`;
  const read = await preview(shop, file);
  expect([read.format, outcomesOf(read).join()]).toEqual(['WooCommerce', 'create,skip,create,create,skip,error']);
  await shop.call('imports.commit', { id: read.id });
  expect(await productsOf(shop)).toMatchObject([
    { name: 'Song', optionNames: [], variants: [{ tracked: false }] },
    {
      name: 'Tee',
      description: 'Soft\nand light',
      category: 'Shirts',
      optionNames: ['Color', 'Size'],
      variants: [
        { optionValues: ['Red', 'Any'], priceCents: 2000, stock: 5 },
        { optionValues: ['Blue', 'M'], stock: 0, tracked: true },
      ],
    },
  ]);
});

test('Square: the first location is used until another is chosen, and namesakes stay apart', async () => {
  const shop = await openShop(server);
  const file = `Token,Item Name,Variation Name,SKU,Categories,GTIN,Price,Archived,Current Quantity Dock St,Stock Alert Count Dock St,Price Dock St,Current Quantity Market,Stock Alert Count Market,Price Market
T1,Latte,Regular,,"DRINKS (ABCDEFGHIJKLMNOPQRSTUVWX), NEW",,4.00,N,,,,,,4.50
T2,Latte,Large,,,,5.00,N,Yes,,,,,
T3,Soup,Regular,,,5012345678900,6.00,N,2.5,1,,8,3,
T4,Soup,Regular,,Lunch,,7.00,N,,,,,,
T5,Cake,Regular,,,,variable,N,,,,,,
T6,Pie,,,,,3.00,Y,,,,,,`;
  expect(await preview(shop, file, { location: 'Market' })).toMatchObject({
    format: 'Square',
    locations: ['Dock St', 'Market'],
    rows: [{ priceCents: 450 }, { priceCents: 500 }, { stock: 8, lowStockThreshold: 3 }, {}, {}, {}],
  });
  expect((await refusalOf(preview(shop, file, { location: 'Pier' }))).message).toMatch(/no location named “Pier”/);
  expect(await importFile(shop, file)).toMatchObject({
    productsCreated: 4,
    rejected: [{ row: 5, message: expect.stringMatching(/variable/) }],
  });
  expect(await productsOf(shop)).toMatchObject([
    {
      category: 'DRINKS',
      variants: [{ optionValues: ['Regular'], priceCents: 400, tracked: false }, { tracked: false }],
    },
    {
      name: 'Soup',
      category: '',
      optionNames: [],
      variants: [{ stock: 2, needsRecount: true, barcode: '5012345678900' }],
    },
    { name: 'Soup', category: 'Lunch', variants: [{ priceCents: 700 }] },
  ]);
  expect(await importFile(shop, file.split('\n')[0])).toMatchObject({ productsCreated: 0, rejected: [] });
});

test('Loyverse: later rows take their name and tracking from the first, and 36.000 is 36', async () => {
  const shop = await openShop(server, { currency: 'JPY' });
  const file = `Handle,SKU,Name,Sold by weight,Option 1 name,Option 1 value,Cost,SKU of included item,Track stock,Price [Tea Hut],In stock [Tea Hut],Low stock [Tea Hut]
tea,10001,緑茶,N,Size,S,88.5,,Y,1280,36.000,5.000
tea,10002,,,,L,0,,,1500,-3.000,
set,10003,Set,N,,,0,10001,N,2000,,
,,,,,,,10002,,,,`;
  expect(await importFile(shop, file)).toMatchObject({ productsCreated: 2, variantsCreated: 3, rejected: [] });
  expect(await productsOf(shop)).toMatchObject([
    { variants: [{ tracked: false }] },
    {
      name: '緑茶',
      variants: [
        { priceCents: 1280, costCents: 89, stock: 36, lowStockThreshold: 5 },
        { tracked: true, stock: 0, needsRecount: true },
      ],
    },
  ]);
});

test('any other file is matched by common names, in any order and case, or as the person says', async () => {
  const shop = await openShop(server);
  const file = 'QTY,Retail Price (USD),Wholesale,product_name,Size\n3,9.50,6.00,Sock,S\n4,9.50,6.00,Sock,M';
  expect(await preview(shop, file)).toMatchObject({
    format: null,
    mapping: { stock: 0, price: 1, name: 3, option1: 4 },
  });
  expect((await preview(shop, file, { mapping: { name: 3 } })).rows[0].errors).toEqual([
    'No column was found for the price.',
  ]);
  expect((await refusalOf(preview(shop, file, { mapping: { name: 9 } }))).message).toMatch(/no column 10/);
  await importFile(shop, file, { mapping: { name: 3, price: 2, option1: 4 } });
  expect(await productsOf(shop)).toMatchObject([{ optionNames: ['Size'], variants: [{ priceCents: 600 }, {}] }]);

  const translated = await preview(shop, '\n\t\ufeffID,Артикул,Имя,"В наличии?","Базовая цена"\n4,,Платье,1,240');
  expect(translated.mapping).toEqual({ sku: 1, name: 2, price: 4 });
  expect(translated.rows).toMatchObject([{ row: 1, name: 'Платье', priceCents: 24000, tracked: false }]);
});

test('SKUs are mended with a note, and the original is still found after an edit', async () => {
  const shop = await openShop(server);
  const long = `${'X'.repeat(40)}TAIL`;
  const skus = ['BELT 3', long, 'PEN', 'pen', '7.29E+12', 'CAP 1', 'CAP-1'];
  const file = ['Item code,Item,Price', ...skus.map((sku, at) => `${sku},Item ${at},1`)].join('\n');
  const { id, rows } = await preview(shop, file);
  expect(rows.map(({ notes }) => notes[0])).toEqual(
    [/has spaces/, /too long/, /No stock/, /earlier row/, /lost its digits/, /has spaces/, /No stock/].map((note) =>
      expect.stringMatching(note),
    ),
  );
  await shop.call('imports.commit', { id });
  expect((await skusOf(shop)).join()).toMatch(/^BELT-3,X{34}-\w{5},PEN,pen-\w{5},ITEM-4-\w{5},CAP-1-\w{5},CAP-1$/);
  const [found] = await productsOf(shop, { search: long });
  await shop.call('products.update', { ...found, name: 'Renamed' });
  expect(await productsOf(shop, { search: long })).toMatchObject([{ name: 'Renamed' }]);
});

test('what a spreadsheet adds is not taken for data: a row of totals, and a barcode’s number format', async () => {
  const shop = await openShop(server);
  const { rows } = await preview(shop, 'Item,Price,EAN\nPen,1,"5,012,345,678,900"\nInk,2,5012345678917.0\nTotal,3,');
  expect(rows).toMatchObject([
    { barcode: '5012345678900' },
    { barcode: '5012345678917' },
    { errors: [expect.stringMatching(/row of totals/)] },
  ]);
});

test('a product with more variants than ours hold comes in as several', async () => {
  const shop = await openShop(server);
  const rows = Array.from({ length: 101 }, (_, at) => `ring,${at ? '' : 'Ring'},${at + 1},5`);
  const file = ['Handle,Title,Option1 Value,Variant Price', ...rows].join('\n');
  expect(await importFile(shop, file)).toMatchObject({ productsCreated: 2, variantsCreated: 101, rejected: [] });
});
