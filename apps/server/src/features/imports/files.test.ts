import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { picture } from '../../testing/access/samples';
import { importFile, preview } from '../../testing/importing';
import { openShop, refusalOf, useServer } from '../../testing/index';
import { readTable } from './files/read-table';

const server = useServer();
const HEADER = 'sku,name,option1,option2,option3,price,stock,threshold';
const csv = (...rows) => [HEADER, ...rows].join('\n');
const workbook = (rows) => writeWorkbook(rows).toBuffer();

test('however a file was saved, it gives the same rows', async () => {
  const shop = await openShop(server);
  const clean = csv('TH-01,Thé à la pêche,,,,6.40,12,3', '0042,Crème brûlée,,,,1249.00,4,');
  const french = clean.replaceAll(',', ';').replace('6.40', '6,40').replace('1249.00', '1.249,00');
  const { rows } = await preview(shop, clean);
  expect(rows).toMatchObject([
    { row: 1, sku: 'TH-01', name: 'Thé à la pêche', priceCents: 640, stock: 12, lowStockThreshold: 3, errors: [] },
    { sku: '0042', priceCents: 124900 },
  ]);
  const forms = [
    `\ufeff${clean}`,
    iconv.encode(french.replaceAll('\n', '\r\n'), 'windows-1252'),
    iconv.encode(clean.replaceAll(',', '\t'), 'utf16le', { addBOM: true }),
    `sep=;\r\n${french}`,
    clean.replaceAll('\n', '\r'),
    clean.replace('\n', '\r\n'),
    clean.replace('0042', '="0042"').replace('6.40', '$6.40').replace('1249.00', '"US$ 1,249.00"'),
    clean.replace('Crème brûlée', '"Crème brûlée"').replaceAll(',', ', '),
    `Our catalog\n\n${clean.replace(HEADER, HEADER.toUpperCase()).replaceAll(',', ' , ')}\n,,,,,,,\n`,
    await workbook([
      ['Our catalog'],
      HEADER.split(','),
      ['TH-01', 'Thé à la pêche', null, null, null, 6.1 + 0.3, 12, 3],
      ['0042', 'Crème brûlée', null, null, null, 1249, 4, null],
    ]),
  ];
  for (const form of forms) expect((await preview(shop, form)).rows).toEqual(rows);
});

test('either decimal mark is read, and a figure that could be read two ways is an error that says so', async () => {
  const shop = await openShop(server);
  const prices = ['8,95', '1.249,00', '1,249.00', '19.99', '1,249'];
  const { rows } = await preview(shop, csv(...prices.map((price, at) => `A${at},Pen,,,,"${price}",1,0`)));
  expect(rows.map(({ priceCents }) => priceCents)).toEqual([895, 124900, 124900, 1999, null]);
  expect(rows[4].errors).toEqual([expect.stringMatching(/“1,249” could be read two ways/)]);
});

test('quoted cells keep their separators, quotes and line breaks', async () => {
  const text = 'x,y,z\r\n"a, ""b""","one\r\ntwo",""\r\n5" nail,"{""k"": [1, 2]}",ʤ';
  expect((await readTable(Buffer.from(text), () => false)).rows.map(({ cells }) => cells)).toEqual([
    ['a, "b"', 'one\r\ntwo', ''],
    ['5" nail', '{"k": [1, 2]}', 'ʤ'],
  ]);
});

test('a file with no header loses no row to one', async () => {
  const shop = await openShop(server);
  const file = 'Pen,1.50\nInk,4.00';
  expect((await preview(shop, file)).columns).toEqual([
    { name: 'Column 1', sample: 'Pen' },
    { name: 'Column 2', sample: '1.50' },
  ]);
  expect(await importFile(shop, file, { mapping: { name: 0, price: 1 } })).toMatchObject({ productsCreated: 2 });
});

test('a file that is no table, or is past a limit, is refused whole, with the cause', async () => {
  const shop = await openShop(server);
  const parts = unzipSync(await workbook([HEADER.split(',')]));
  const withSheet = (xml) => Buffer.from(zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(xml) }));
  const huge = withSheet(' '.repeat(65 * 1024 * 1024));
  const understated = Buffer.from(huge);
  understated.writeUInt32LE(100, understated.indexOf('xl/worksheets/sheet1.xml') - 8);
  const files = [
    ['', /empty/],
    [picture, /not a table/],
    ['Dear supplier,\nplease send pens, ink, and paper.\nThank you', /not a table/],
    ['{"sku":"A","name":"Pen","price":1}', /not a table/],
    [zipSync({ 'word/document.xml': strToU8('<a/>') }), /not a table/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old Excel file/],
    [withSheet('<worksheet><sheetData><row').subarray(0, 900), /damaged|not a table/],
    [huge, /unpacks to more than 64 MB/],
    [understated, /unpacks to more than 64 MB/],
    [
      withSheet('<worksheet><sheetData><row><c r="XFD999999"><v>1</v></c></row></sheetData></worksheet>'),
      /10,000,000 cells/,
    ],
    [csv('A,Pen,,,,1,1,0', 'B,"Pen,,,,1,1,0', 'C,Pen,,,,1,1,0'), /Row 2 has a quotation mark/],
    [`${HEADER}\nA, ${'"'.repeat(4_000_001)}`, /Row 1 has a quotation mark/],
    [`${HEADER},price\n`, /“price” twice/],
    [`${HEADER}${',x'.repeat(1000)}\n`, /1,000 columns/],
    [csv(...Array(50_001).fill('A,B,,,,1,1,0')), /50,000 rows/],
    [Buffer.alloc(20 * 1024 * 1024 + 1), /limit of 20 MB/],
  ];
  for (const [content, reason] of files) expect((await refusalOf(preview(shop, content))).message).toMatch(reason);
});

test('sales go on while a long file is read', async () => {
  const shop = await openShop(server);
  const mug = await shop.addItem('MUG');
  const rows = Array.from({ length: 20_000 }, (_, at) => `S${at},Item ${at},,,,1,9,0`);
  const finished = [];
  const reading = preview(shop, csv(...rows)).then(({ parts }) => finished.push(`${parts} parts`));
  for (let sale = 0; sale < 5; sale++) await shop.sell([[mug, 1]]);
  finished.push('5 sales');
  await reading;
  expect(finished).toEqual(['5 sales', '10 parts']);
});
