import { execFileSync } from 'node:child_process';
import { openShop, PASSWORD, signUp } from '../apps/server/src/testing/shop';
import { button, expect, field, openAs, shown, tab, test } from './support';

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

test('acceptance check 9: a Clerk does not see the Staff and Promotions editors, until their role says so', async ({
  page,
  shop,
}) => {
  const clerk = await shop.addMember('Clerk');
  await page.goto('/');
  await field(page, 'Email').fill(clerk.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(button(page, '0 Pending')).toBeVisible();
  await expect(shown(page, 'Sales today')).toHaveCount(0);
  await tab(page, 'More').click();
  await expect(row(page, 'Settings')).toBeVisible();
  await expect(row(page, '(Staff|Promotions)')).toHaveCount(0);
  for (const [path, flag] of [
    ['/promotion/new', 'promotions'],
    ['/staff', 'staff'],
  ]) {
    await page.goto(path);
    await expect(shown(page, `This needs the “${flag}” permission. Ask an Owner for it.`)).toBeVisible();
  }

  await shop.call('staff.saveRole', { id: clerk.roleId, name: 'Clerk', permissions: ['staff', 'promotions'] });
  await expect(button(page, 'Invite')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'More').click();
  await expect(row(page, '(Staff|Promotions)')).toHaveCount(2);
  await expect(tab(page, 'Sell')).toHaveCount(0);
});

test('an Owner makes a role and invites someone, who lands on Home and is then removed', async ({
  page,
  shop,
  browser,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await openAs(page, shop, '/staff');
  await tab(page, 'Roles').click();
  await button(page, 'New role').click();
  await field(page, 'Role name').fill('Stockroom');
  await page.getByRole('switch', { name: 'Stock', exact: true }).click();
  await button(page, 'Save role').click();
  await tab(page, 'People').click();
  await button(page, 'Invite').click();
  await field(page, 'Email').fill(email);
  await page.getByRole('radio', { name: 'Stockroom' }).click();
  await button(page, 'Send invitation').click();
  const link = await field(page, 'Link').inputValue();
  await button(page, 'Done').click();

  const theirs = await browser.newPage();
  await theirs.goto(link);
  await expect(shown(theirs, 'You are invited to Corner Shop as Stockroom.')).toBeVisible();
  await field(theirs, 'Your name').fill('Kim');
  await field(theirs, 'Password').fill(PASSWORD);
  await button(theirs, 'Sign up').click();
  await expect(button(theirs, '0 Low stock')).toBeVisible();
  await expect(theirs.getByRole('tab')).toHaveText(['Home', 'Products', 'More']);

  await row(page, 'Kim').click();
  await button(page, 'Remove from staff').click();
  await button(page, 'Remove').click();
  await expect(theirs.getByRole('heading', { name: 'Create your store' })).toBeVisible();
  await page.goto('/activity');
  await expect(shown(page, /^(Removed|Joined as Stockroom)$/)).toHaveCount(2);
  await theirs.close();
});

test('someone with a store of their own joins another by its code, and switches between them', async ({
  page,
  shop,
  server,
}) => {
  const own = await openShop(server, { name: 'Own Shop' });
  const { inviteCode } = await shop.call('staff.invite', { email: own.email, roleId: await shop.roleIdOf('Clerk') });
  await openAs(page, own, '/more');
  await row(page, 'Own Shop').click();
  await button(page, 'Join with an invitation').click();
  await field(page, 'Invitation code').fill(inviteCode.toLowerCase());
  await button(page, 'Continue').click();
  await button(page, 'Join').click();
  await expect(page.getByRole('heading', { name: 'Corner Shop' })).toBeVisible();

  await tab(page, 'More').click();
  await row(page, 'Corner Shop').click();
  await row(page, 'Own Shop').click();
  await expect(page.getByRole('button', { name: 'Sales today $0.00' })).toBeVisible();
});

test('an invitation’s link waits while someone with an account signs in', async ({ page, shop, server }) => {
  const { email } = await signUp(server);
  await page.goto((await shop.call('staff.invite', { email, roleId: await shop.roleIdOf('Clerk') })).inviteLink);
  await button(page, 'Have an account? Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'Join').click();
  await expect(button(page, '0 Pending')).toBeVisible();
});

test('settings are saved, and a bad one is named beside its field', async ({ page, shop }) => {
  await openAs(page, shop, '/settings');
  await field(page, 'Store name').fill('Quay Shop');
  await field(page, 'Return window in days').fill('soon');
  await button(page, 'Save').click();
  await expect(shown(page, '“soon” is not a number.')).toBeVisible();
  await field(page, 'Return window in days').fill('14');
  await page.getByRole('switch', { name: 'New orders' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Settings are saved')).toBeVisible();
  expect((await shop.call('stores.mine', {})).items[0].store).toMatchObject({
    name: 'Quay Shop',
    returnWindowDays: 14,
  });
  expect(await shop.call('notifications.preferences', {})).toEqual({ mutedKinds: ['new_order'] });
});

test('without SMTP a password is reset by the command line’s link, and then changed and the account deleted in the app', async ({
  page,
  shop,
  server,
}) => {
  await page.goto('/');
  await button(page, 'Forgot your password?').click();
  await expect(shown(page, 'This server sends no email')).toBeVisible();
  const env = { DATA_DIR: server.dataDir, PUBLIC_URL: server.url };
  await page.goto(
    /http\S+/.exec(
      execFileSync(process.execPath, ['dist/cli.js', 'reset-password', shop.email], { env }).toString(),
    )[0],
  );
  await field(page, 'New password').fill('second password');
  await button(page, 'Save and sign in').click();

  await tab(page, 'More').click();
  await row(page, 'Robin').click();
  await expect(shown(page, /^Browser on/)).toHaveCount(1);
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('second password');
  await field(page, 'New password').fill('third password');
  await button(page, 'Save password').click();
  await button(page, 'Delete account').click();
  await field(page, 'Current password').fill('third password');
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('the web app is served with a content policy that keeps scripts and frames to itself', async ({ page }) => {
  const headers = (await page.goto('/orders')).headers();
  expect(headers['content-security-policy']).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
  await page.addScriptTag({ content: 'window.injected = true' }).catch(() => undefined);
  expect(await page.evaluate(() => window.injected)).toBeUndefined();
});
