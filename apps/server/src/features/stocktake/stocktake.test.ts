import { expect, test } from 'vitest';
import { openShop, refusalOf, useServer } from '../../testing/index';

const server = useServer();

async function startCounting(shop, input = {}) {
  const { id } = await shop.call('stocktakes.start', input);
  return {
    id,
    count: (variant, units, add = false) => shop.call('stocktakes.count', { id, variantId: variant.id, units, add }),
    skus: async (show) => (await shop.call('stocktakes.lines', { id, show })).items.map(({ sku }) => sku),
    apply: () => shop.call('stocktakes.apply', { id }),
  };
}

test('differences are reviewed with their value, and sales made during the count are not undone', async () => {
  const shop = await openShop(server);
  const [mug, cap, pen] = [
    await shop.addItem('MUG', { costCents: 400 }),
    await shop.addItem('CAP'),
    await shop.addItem('PEN'),
  ];
  await shop.shopperOrders([[cap, 3]]);
  const { id, count, skus, apply } = await startCounting(shop);
  expect((await refusalOf(shop.call('stocktakes.start', {}))).code).toBe('STOCKTAKE_OPEN');
  await count(mug, 7, true);
  await shop.sell([[mug, 2]]);
  expect(await count(mug, 1, true)).toMatchObject({ counted: 8, expected: 10 });
  expect(await count(cap, 10)).toMatchObject({ expected: 10, heldForOrders: 3 });

  await server.restart();
  expect([await skus('uncounted'), await skus('differing')]).toEqual([['PEN'], ['MUG']]);
  expect(await shop.call('stocktakes.get', { id })).toMatchObject({
    counted: 2,
    uncounted: 1,
    unitsShort: 2,
    unitsOver: 0,
    retailCents: -2000,
    costCents: -800,
  });
  expect(await shop.stockOf(mug)).toBe(8);
  expect((await apply()).status).toBe('applied');
  expect(await Promise.all([mug, cap, pen].map(shop.stockOf))).toEqual([6, 7, 10]);
  expect((await refusalOf(apply())).code).toBe('STOCKTAKE_CLOSED');
});

test('a difference is not mended twice, by a correction since or by a sale that synced late', async () => {
  const shop = await openShop(server);
  const [mug, cap] = [await shop.addItem('MUG', { stock: 0 }), await shop.addItem('CAP')];
  const soldAt = new Date(Date.now() - 60_000).toISOString();
  const { count, apply } = await startCounting(shop);
  await Promise.all([count(mug, 5), count(cap, 9)]);
  await shop.sell([[mug, 1]], { correctCount: true });
  await shop.sell([[cap, 1]], { soldAt });
  await apply();
  expect(await Promise.all([mug, cap].map(shop.stockOf))).toEqual([4, 9]);
});

test('a sale that syncs after the stocktake is applied does not take its goods a second time', async () => {
  const shop = await openShop(server);
  const [mug, cap, pen] = [
    await shop.addItem('MUG'),
    await shop.addItem('CAP', { stock: 3 }),
    await shop.addItem('PEN'),
  ];
  const soldAt = new Date(Date.now() - 60_000).toISOString();
  const { count, apply } = await startCounting(shop);
  await Promise.all([count(mug, 8), count(cap, 1)]);
  await apply();
  await shop.sell(
    [mug, cap, pen].map((variant) => [variant, 2]),
    { soldAt, correctCount: true },
  );
  expect(await Promise.all([mug, cap, pen].map(shop.stockOf))).toEqual([8, 1, 8]);
  await shop.sell([[mug, 1]]);
  expect(await shop.stockOf(mug)).toBe(7);
});

test('the recount list is counted, and keeps only an item that has since sold more than was found', async () => {
  const shop = await openShop(server);
  const [mug, cap] = [await shop.addItem('MUG', { stock: 0 }), await shop.addItem('CAP')];
  await shop.sell([[mug, 1]], { correctCount: true });
  const { count, skus, apply } = await startCounting(shop, { scope: 'recount' });
  expect(await skus('uncounted')).toEqual(['MUG']);
  await Promise.all([count(mug, 0), count(cap, 2)]);
  await shop.sell([[cap, 5]]);
  await apply();
  expect((await shop.call('stock.recountList', {})).items).toMatchObject([{ sku: 'CAP', stock: 0 }]);
});

test('a long stocktake of one category is applied over several calls, each count once', async () => {
  const shop = await openShop(server);
  await shop.addItem('OTHER');
  const variants = [];
  for (const name of ['A', 'B', 'C', 'D']) {
    const sizes = Array.from({ length: 80 }, (_, at) => ({
      sku: name + at,
      optionValues: [String(at)],
      priceCents: 1,
      stock: 2,
    }));
    variants.push(
      ...(await shop.call('products.create', { name, category: 'Socks', optionNames: ['Size'], variants: sizes }))
        .variants,
    );
  }
  const { id, count, apply } = await startCounting(shop, { scope: 'category', category: 'Socks' });
  expect((await shop.call('stocktakes.get', { id })).uncounted).toBe(320);
  await Promise.all(variants.map((variant) => count(variant, 3)));
  expect([(await apply()).status, (await apply()).status]).toEqual(['applying', 'applied']);
  const { items } = await shop.call('variants.get', { ids: variants.map((variant) => variant.id) });
  expect(new Set(items.map(({ stock }) => stock))).toEqual(new Set([3]));
});
