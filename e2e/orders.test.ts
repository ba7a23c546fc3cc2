import { callerFor } from '../apps/server/src/testing/shop';
import { button, expect, field, openAs, shown, tab, test, WIDE } from './support';

const orderRow = (page) => page.getByRole('button', { name: /^#1 · Ana/ });

test('acceptance check 5: canceling a pending order of 3 raises stock by 3 and moves it to the Canceled tab', async ({
  page,
  shop,
}) => {
  const mug = await shop.addItem('MUG', { stock: 20 });
  await openAs(page, shop);
  await expect(button(page, '0 Pending')).toBeVisible();
  await shop.shopperOrders([[mug, 3]], { paymentRef: 'pay_1' });
  await expect(shown(page, 'New order #1')).toBeVisible();
  await button(page, '1 Pending').click();
  expect(await shop.stockOf(mug)).toBe(17);

  await orderRow(page).click();
  await button(page, 'Cancel order').click();
  await button(page, 'Cancel and refund $30.00').click();
  await expect(shown(page, 'The reason cannot be empty.')).toBeVisible();
  await button(page, 'Customer asked').click();
  await button(page, 'Cancel and refund $30.00').click();
  await expect(shown(page, /hand back \$30\.00 the way they paid/)).toBeVisible();

  await button(page, 'Back').click();
  await expect(shown(page, 'No orders are waiting')).toBeVisible();
  await tab(page, 'Canceled').click();
  await expect(orderRow(page)).toContainText('Refunded');
  await tab(page, 'Products').click();
  await expect(shown(page, '20 in stock')).toBeVisible();
});

test('on a wide screen an order opens beside its list, takes a payment, and completes for the balance', async ({
  page,
  shop,
}) => {
  const { id } = await shop.shopperOrders([[await shop.addItem('MUG'), 3]]);
  await page.setViewportSize(WIDE);
  await openAs(page, shop, '/orders');
  await orderRow(page).click();
  await page.reload();
  await button(page, 'Record payment').click();
  await field(page, 'Amount').fill('31');
  await button(page, 'Save payment').click();
  await expect(shown(page, 'Only $30.00 is owed.')).toBeVisible();
  await field(page, 'Amount').fill('12,50');
  await button(page, 'Save payment').click();
  await expect(orderRow(page)).toContainText('Part paid');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('radio', { name: 'Card' }).click();
  await button(page, 'Complete with $17.50 by card').click();
  await expect(shown(page, 'No orders are waiting')).toBeVisible();
  expect((await shop.call('orders.get', { id })).payments).toMatchObject([
    { tender: 'cash', amountCents: 1250 },
    { tender: 'card', amountCents: 1750 },
  ]);
});

test('the side bar leads out of any screen', async ({ page, shop }) => {
  await page.setViewportSize(WIDE);
  await openAs(page, shop, '/import');
  await tab(page, 'Orders').click();
  await expect(shown(page, 'No orders are waiting')).toBeVisible();
  await expect(page).toHaveURL('/orders');
});

test('a channel key that is made in the app places an order, which polling shows while the socket is down', async ({
  page,
  shop,
}) => {
  await shop.addItem('MUG');
  await page.routeWebSocket('**/live', (socket) => socket.close());
  await openAs(page, shop, '/channel');
  await button(page, 'Replace the key').click();
  await button(page, 'Replace key').click();
  const channel = callerFor({ serverUrl: shop.serverUrl, token: await field(page, 'Channel key').inputValue() });
  const storeId = await field(page, 'Store id').inputValue();
  await page.goto('/');
  await expect(button(page, '0 Pending')).toBeVisible();

  await channel.call('shopper.order', {
    storeId,
    customer: { name: 'Ana', phone: '3125550142' },
    lines: [{ sku: 'MUG', qty: 1 }],
  });
  await expect(button(page, '1 Pending')).toBeVisible();
});
