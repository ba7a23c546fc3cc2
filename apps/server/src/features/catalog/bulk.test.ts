import { expect, test } from 'vitest';
import { productsOf } from '../../testing/importing';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();

async function shopWith(...prices) {
  const shop = await openShop(server);
  const items = [];
  for (const [at, priceCents] of prices.entries()) items.push(await shop.addItem(`ITEM-${at}`, { priceCents }));
  const ids = items.map(({ productId }) => productId);
  return {
    shop,
    items,
    ids,
    change: (change, options) => shop.call('products.change', { ids, change }, options),
    prices: async () => (await productsOf(shop)).map(({ variants }) => variants[0].priceCents),
  };
}

test('a percent is rounded half up, is applied once however often it is sent, and reaches the tills', async () => {
  const { shop, change, prices } = await shopWith(1005, 999, 0);
  const { cursor } = await shop.call('catalog.changes', {});
  for (let sends = 0; sends < 2; sends++) await change({ kind: 'priceByPercent', percent: 10 }, { commandId: 'raise' });
  expect(await prices()).toEqual([1106, 1099, 0]);
  await change({ kind: 'priceByPercent', percent: -12.5 });
  expect(await prices()).toEqual([968, 962, 0]);
  expect((await shop.call('catalog.changes', { after: cursor })).variants).toHaveLength(3);
  expect((await shop.call('activity.list', { kind: 'price' })).items).toHaveLength(4);
});

test('a product whose price would fall below zero is skipped and named', async () => {
  const { ids, change, prices } = await shopWith(500, 100, 99);
  expect(await change({ kind: 'priceByAmount', cents: -100 })).toEqual({
    changed: 2,
    skipped: [{ id: ids[2], name: 'ITEM-2' }],
  });
  expect(await prices()).toEqual([400, 0, 99]);
});

test('a level that makes many products low at once raises no flood of alerts', async () => {
  const { shop, change } = await shopWith(...Array(21).fill(100));
  await change({ kind: 'threshold', lowStockThreshold: 50 });
  expect(await productsOf(shop, { lowStock: true })).toHaveLength(21);
  expect((await shop.call('notifications.list', {})).items).toEqual([]);
});

test('category, tax rate and threshold are set, and stock and deletion are left alone', async () => {
  const { shop, items, ids, change } = await shopWith(100, 200);
  const { tax } = await shop.call('stores.setTax', { pricesIncludeTax: true, rates: [{ name: 'VAT', percent: 20 }] });
  await shop.call('products.archive', { ids: [ids[1]] });
  await change({ kind: 'category', category: 'Gifts' });
  await change({ kind: 'taxRate', taxRateId: tax.rates[0].id });
  await change({ kind: 'threshold', lowStockThreshold: 12 });
  expect((await refusalOf(change({ kind: 'taxRate', taxRateId: 'gone' }))).status).toBe(400);

  expect(await productsOf(shop, { search: 'gifts', lowStock: true })).toMatchObject([
    { taxRateId: tax.rates[0].id, variants: [{ stock: 10, lowStockThreshold: 12 }] },
  ]);
  expect(await shop.call('products.ids', { category: 'Gifts', archived: true })).toEqual({ ids: [ids[1]] });
  expect((await shop.call('variants.lookup', { code: 'ITEM-1' })).items).toEqual([]);
  expect(await shop.movementsOf(items[1])).toEqual([['received', 10]]);
});
