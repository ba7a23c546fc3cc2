import { describe, expect, test } from 'vitest';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();
const names = async (shop, filter) => (await shop.call('products.list', filter)).items.map(({ name }) => name);
const add = (shop, name, more = {}, variant = {}) =>
  shop.call('products.create', {
    name,
    variants: [{ sku: crypto.randomUUID().replace(/\D/g, ''), priceCents: 100, stock: 10, ...variant }],
    ...more,
  });
const untouched = ({ id, sku, priceCents, optionValues }) => ({ id, sku, priceCents, optionValues });
const addSweater = (shop) =>
  shop.call('products.create', {
    name: 'Sweater',
    optionNames: ['Size'],
    variants: [
      { sku: 'SW-S', optionValues: ['S'], priceCents: 4000, stock: 5 },
      { sku: 'SW-L', optionValues: ['L'], priceCents: 4000, stock: 11 },
    ],
  });
const edit = (shop, { id, name, optionNames }, changes) =>
  shop.call('products.update', { id, name, optionNames, ...changes });

describe('saving a product', () => {
  test('names each bad field, and saves nothing', async () => {
    const shop = await openShop(server);
    const variants = [
      { sku: 'HAS SPACE', priceCents: -1 },
      { sku: 'X'.repeat(41), priceCents: 1.5, stock: -2 },
    ];
    const refusal = await refusalOf(shop.call('products.create', { name: 'N'.repeat(121), variants }));
    expect(refusal.data.fields).toEqual({
      name: 'The name can have at most 120 characters.',
      'variants.0.sku': 'A SKU cannot contain spaces.',
      'variants.0.priceCents': 'The price cannot be negative.',
      'variants.1.sku': 'The SKU can have at most 40 characters.',
      'variants.1.priceCents': expect.stringMatching(/whole number/),
      'variants.1.stock': 'Stock cannot be negative.',
    });
    expect(await names(shop, {})).toEqual([]);
  });

  test('takes 100 variants, in the order given, and refuses 101', async () => {
    const shop = await openShop(server);
    const variants = Array.from({ length: 101 }, (_, at) => ({
      sku: `V${101 - at}`,
      optionValues: [`${at}`],
      priceCents: 1,
    }));
    const create = (list) => shop.call('products.create', { name: 'Beads', optionNames: ['Color'], variants: list });
    expect((await refusalOf(create(variants))).message).toMatch(/at most 100 variants/);
    expect((await create(variants.slice(1))).variants.map(({ sku }) => sku)).toEqual(
      variants.slice(1).map(({ sku }) => sku),
    );
  });

  test('a SKU is unique in its store whatever its case, a deleted product’s too', async () => {
    const shop = await openShop(server);
    const { productId } = await shop.addItem('Größe-1');
    await (await openShop(server)).addItem('Größe-1');
    expect((await refusalOf(shop.addItem(' GRÖSSE-1 '))).data.fields['variants.0.sku']).toMatch(/already used/);
    await shop.call('products.archive', { ids: [productId] });
    expect((await refusalOf(shop.addItem('größe-1'))).message).toMatch(/deleted/);
  });

  test('an editor that was open during a sale never undoes it', async () => {
    const shop = await openShop(server);
    const sweater = await addSweater(shop);
    const [small, large] = sweater.variants.map(untouched);
    await shop.sell([[large, 3]]);
    await edit(shop, sweater, { description: 'Soft', revision: sweater.revision, variants: [small, large] });
    expect(await shop.stockOf(large)).toBe(8);

    const typeFifteen = (seenStock) => edit(shop, sweater, { variants: [small, { ...large, stock: 15, seenStock }] });
    expect(await refusalOf(typeFifteen(11))).toMatchObject({ code: 'STOCK_MOVED', data: { moved: [{ stock: 8 }] } });
    await typeFifteen(8);
    expect(await shop.movementsOf(large)).toEqual([
      ['received', 11],
      ['sale', -3],
      ['count', 7],
    ]);
  });

  test('an editor that missed someone else’s edit is told', async () => {
    const shop = await openShop(server);
    const sweater = await addSweater(shop);
    const save = () => edit(shop, sweater, { revision: sweater.revision, variants: sweater.variants.map(untouched) });
    await save();
    expect((await refusalOf(save())).code).toBe('PRODUCT_CHANGED');
  });

  test('a new option keeps the variants’ ids, SKUs and history, and the new ones start at 0', async () => {
    const shop = await openShop(server);
    const sweater = await addSweater(shop);
    const [small, large] = sweater.variants.map(untouched);
    await shop.sell([
      [small, 1],
      [large, 2],
    ]);
    const variants = [small, large].flatMap((variant) => [
      { ...variant, optionValues: [...variant.optionValues, 'Grey'] },
      { sku: `${variant.sku}-GREEN`, priceCents: 4000, optionValues: [...variant.optionValues, 'Green'] },
    ]);
    expect((await edit(shop, sweater, { optionNames: ['Size', 'Color'], variants })).variants).toMatchObject([
      { id: small.id, sku: 'SW-S', optionValues: ['S', 'Grey'], stock: 4 },
      { optionValues: ['S', 'Green'], stock: 0 },
      { id: large.id, sku: 'SW-L', optionValues: ['L', 'Grey'], stock: 9 },
      { optionValues: ['L', 'Green'], stock: 0 },
    ]);
    expect(await shop.movementsOf(large)).toEqual([
      ['received', 11],
      ['sale', -2],
    ]);
  });

  test('two variants can swap SKUs, and one that was taken out comes back by its SKU with its stock', async () => {
    const shop = await openShop(server);
    const sweater = await addSweater(shop);
    const [small, large] = sweater.variants.map(untouched);
    await edit(shop, sweater, {
      variants: [
        { ...small, sku: 'SW-L' },
        { ...large, sku: 'SW-S' },
      ],
    });
    expect((await shop.call('variants.lookup', { code: 'sw-s' })).items).toMatchObject([{ id: large.id }]);
    await edit(shop, sweater, { variants: [small, large] });

    await edit(shop, sweater, { variants: [small] });
    expect((await refusalOf(shop.sell([[large, 1]]))).code).toBe('ARCHIVED');
    expect((await refusalOf(edit(shop, sweater, { variants: [{ ...small, sku: 'SW-L' }] }))).code).toBe('SKU_TAKEN');
    const back = await edit(shop, sweater, { variants: [small, { ...large, id: undefined, stock: 0 }] });
    expect(back.variants[1]).toMatchObject({ id: large.id, stock: 11 });
  });
});

describe('finding products', () => {
  test('search takes words literally, in any order, case and script', async () => {
    const shop = await openShop(server);
    for (const name of ['100% Wool', '1000 Pins', 'a_b', 'axb', 'Thé Vert', 'ЧАЙ зелёный', 'ΟΔΟΣ', 'C:\\dir'])
      await add(shop, name);
    await add(shop, 'Mug', {}, { sku: 'KIT-77', barcode: '4006381333931' });
    const searches = {
      '0%': ['100% Wool'],
      a_b: ['a_b'],
      'vert THE': ['Thé Vert'],
      чай: ['ЧАЙ зелёный'],
      οδος: ['ΟΔΟΣ'],
      '\\': ['C:\\dir'],
      'kit-7': ['Mug'],
      4006381333931: ['Mug'],
    };
    for (const [search, found] of Object.entries(searches)) expect(await names(shop, { search })).toEqual(found);
  });

  test('pages run by name with no gap or repeat, where names are equal too', async () => {
    const shop = await openShop(server);
    for (const name of ['zest', 'Éclair', 'apple', 'Fig', 'apple', 'apple', 'Date']) await add(shop, name);
    const seen = [];
    let cursor;
    do {
      const page = await shop.call('products.list', { limit: 2, cursor });
      seen.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen.map(({ name }) => name)).toEqual(['apple', 'apple', 'apple', 'Date', 'Éclair', 'Fig', 'zest']);
    expect(new Set(seen.map(({ id }) => id)).size).toBe(7);
    expect((await refusalOf(shop.call('products.list', { cursor: 'nonsense' }))).status).toBe(400);
    expect((await refusalOf(shop.call('products.list', { limit: 201 }))).message).toMatch(/at most 200/);
  });

  test('filters by category and low stock, and a deleted product leaves every list until it is restored', async () => {
    const shop = await openShop(server);
    await add(shop, 'Mug', { category: 'Kitchen' });
    const hat = await add(shop, 'Hat', { category: 'Clothes' }, { sku: 'HAT', stock: 1 });
    expect(await names(shop, { category: 'Kitchen' })).toEqual(['Mug']);
    expect(await names(shop, { lowStock: true })).toEqual(['Hat']);

    await shop.call('products.archive', { ids: [hat.id] });
    expect([await names(shop, {}), await names(shop, { archived: true })]).toEqual([['Mug'], ['Hat']]);
    expect((await shop.call('products.categories', {})).items).toEqual([{ name: 'Kitchen' }]);
    expect((await shop.call('variants.lookup', { code: 'HAT' })).items).toEqual([]);
    expect((await shop.call('home.summary', {})).lowStock).toBe(0);

    await shop.call('products.restore', { ids: [hat.id] });
    expect(await names(shop, { lowStock: true })).toEqual(['Hat']);
    expect((await shop.call('notifications.list', {})).items).toEqual([]);
  });

  test('a scan finds a SKU or either form of a UPC, and every variant that shares a barcode', async () => {
    const shop = await openShop(server);
    await shop.addItem('A', { barcode: '036000291452' });
    await shop.addItem('B', { barcode: '0036000291452' });
    await shop.addItem('012345678905');
    const skus = async (code) => (await shop.call('variants.lookup', { code })).items.map(({ sku }) => sku).sort();
    expect([await skus('036000291452'), await skus('0036000291452'), await skus('a')]).toEqual([
      ['A', 'B'],
      ['A', 'B'],
      ['A'],
    ]);
    expect(await skus('0012345678905')).toEqual(['012345678905']);
  });
});
