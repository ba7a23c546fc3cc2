import { button, expect, field, openAs, shown, tab, test } from './support';

const reason = (page, name) => page.getByRole('radio', { name });

test('stock is adjusted in four taps from Home, and the change is in its history', async ({ page, shop }) => {
  await shop.addItem('MUG');
  await openAs(page, shop);
  const mug = page.getByRole('button', { name: /^MUG MUG/ });
  for (const target of [button(page, 'Stock adjust'), mug, reason(page, 'Damage')]) await target.click();
  await field(page, 'How many are damaged').fill('11');
  await button(page, 'Save').click();
  await expect(shown(page, 'Only 10 are in stock.')).toBeVisible();
  await field(page, 'How many are damaged').fill('2');
  await button(page, 'Save').click();

  await expect(mug).toContainText('8 in stock');
  await mug.click();
  await tab(page, 'History').click();
  await expect(shown(page, /^(Damage|Received · Opening stock|−2|\+10)$/)).toHaveText([
    'Damage',
    '−2',
    'Received · Opening stock',
    '+10',
  ]);
});

test('a count allows for goods held for orders, and for a sale made after it was taken', async ({ page, shop }) => {
  const mug = await shop.addItem('MUG', { stock: 20 });
  await shop.shopperOrders([[mug, 3]]);
  await openAs(page, shop, `/stock/${mug.id}`);
  await reason(page, 'Count').click();
  await field(page, 'How many are on the shelf').fill('19');
  await expect(shown(page, 'Stock becomes 16 (−1).')).toBeVisible();
  await shop.sell([[mug, 5]]);
  await expect(shown(page, 'Stock becomes 11 (−1).')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => shop.stockOf(mug)).toBe(11);
});

test('the reason “in-store sale” makes a real order', async ({ page, shop }) => {
  const mug = await shop.addItem('MUG');
  await openAs(page, shop, `/stock/${mug.id}`);
  await reason(page, 'In-store sale').click();
  await field(page, 'How many were sold').fill('2');
  await button(page, 'Sell for $20.00').click();
  await expect(page.getByRole('button', { name: 'Sales today $20.00' })).toBeVisible();
  expect(await shop.stockOf(mug)).toBe(8);
});
