import { PASSWORD } from '../apps/server/src/testing/shop';
import { button, expect, field, openAs, shown, tab, test } from './support';

test('acceptance check 1: a new account creates a store, and Home shows zeros and the first-product prompt', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'New here? Create an account').click();
  await field(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill('short');
  await button(page, 'Sign up').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();

  await field(page, 'Store name').fill('Harbour Goods');
  await expect(button(page, 'Time zone: America/Chicago')).toBeVisible();
  await button(page, 'Currency: US Dollar (USD)').click();
  await page.getByRole('searchbox').fill('pound ster');
  await button(page, 'Pound Sterling (GBP)').click();
  await field(page, 'Address').fill('1 Quay Street');
  await button(page, 'Create store').click();

  await expect(page.getByRole('heading', { name: 'Harbour Goods' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sales today £0.00' })).toBeVisible();
  for (const tile of ['Pending', 'Completed', 'Canceled', 'Low stock', 'Open returns', 'Unread chats']) {
    await expect(button(page, `0 ${tile}`)).toBeVisible();
  }
  await expect(button(page, 'Add your first product')).toBeVisible();
});

test('signing in keeps what was typed after a wrong password, lasts a reload, and ends with signing out', async ({
  page,
  shop,
}) => {
  await page.goto('/orders');
  await field(page, 'Email').fill(shop.email);
  await field(page, 'Password').fill('not the one');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'That email and password do not match.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Password').press('Enter');

  await tab(page, 'More').click();
  await page.reload();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a session that is ended elsewhere leads back to sign-in without a tap', async ({ page, shop }) => {
  await openAs(page, shop);
  await expect(button(page, '0 Pending')).toBeVisible();
  await shop.call('auth.signOut', {});
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a server that cannot be reached gives a retry screen, which leads on to the screen that was asked for', async ({
  page,
  shop,
}) => {
  await page.route('**/api/**', (route) => route.abort());
  await openAs(page, shop, '/orders');
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(shown(page, 'No orders are waiting')).toBeVisible();
});
