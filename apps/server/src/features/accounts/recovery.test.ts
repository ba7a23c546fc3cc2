import { describe, expect, test } from 'vitest';
import {
  callerFor,
  openShop,
  overhear,
  PASSWORD,
  refusalOf,
  signUp,
  SMTP_PASSWORD,
  useMailServer,
  useServer,
} from '../../testing/index';

describe('with SMTP', () => {
  const log = [];
  const mail = useMailServer();
  const server = useServer({ logTo: { write: (line) => log.push(line) } }, () => ({
    ...mail.environment(),
    LOG_LEVEL: 'info',
  }));
  const stranger = () => callerFor({ serverUrl: server.url });
  const signIn = (email, password, device?) => stranger().call('auth.signIn', { email, password, device });

  test('a reset link arrives, works once, and ends every other session', async () => {
    const shop = await openShop(server);
    const heard = await overhear(shop);
    const answers = [
      await stranger().call('auth.requestReset', { email: 'nobody@example.com' }),
      await stranger().call('auth.requestReset', { email: shop.email }),
    ];
    const code = await mail.codeSentTo(shop.email);
    expect([answers, mail.mailTo('nobody@example.com')]).toEqual([[{}, {}], []]);

    const reset = () => stranger().call('auth.resetPassword', { code, password: 'a new password' });
    expect((await reset()).userId).toBe(shop.userId);
    expect((await refusalOf(reset())).code).toBe('RESET_UNKNOWN');
    expect((await refusalOf(shop.call('account.get', {}))).status).toBe(401);
    await expect.poll(() => heard.refused).toBe(true);
    expect((await refusalOf(signIn(shop.email, PASSWORD))).status).toBe(401);
    await signIn(shop.email, 'a new password');
  });

  test('a reset link expires after an hour', async () => {
    const { email } = await signUp(server);
    await stranger().call('auth.requestReset', { email });
    const code = await mail.codeSentTo(email);
    server.passTime(61 * 60_000);
    expect((await refusalOf(stranger().call('auth.resetPassword', { code, password: 'a new password' }))).status).toBe(
      404,
    );
  });

  test('an invitation arrives although the mail server refused it at first, and nothing secret is logged or stored', async () => {
    const shop = await openShop(server, { name: 'Quay\r\nBcc: x@example.com' });
    mail.state.refuseNext = 1;
    const { inviteCode, isEmailed } = await shop.call(
      'staff.invite',
      { email: 'kim@example.com', roleId: await shop.roleIdOf('Clerk') },
      { commandId: 'one' },
    );
    const jobs = () => server.database.reader.selectFrom('jobs').selectAll().where('attempts', '>', 0).execute();
    await expect.poll(jobs).toMatchObject([{ lastError: expect.stringContaining('Try later') }]);
    const stored = JSON.stringify([
      await jobs(),
      ...(await Promise.all(
        ['members', 'commands'].map((table) => server.database.reader.selectFrom(table).selectAll().execute()),
      )),
    ]);
    server.passTime(10_000);
    expect([await mail.codeSentTo('kim@example.com'), isEmailed, mail.mailTo('x@example.com')]).toEqual([
      inviteCode,
      true,
      [],
    ]);

    await overhear(shop);
    await shop.channel.call('shopper.catalog', { storeId: shop.store.id });
    expect(log.join('')).toContain('/shopper/catalog');
    for (const secret of [inviteCode, shop.token, shop.channel.token, PASSWORD, SMTP_PASSWORD])
      expect(log.join('') + stored).not.toContain(secret);
  });

  test('a person sees their devices, signs one out, and by changing their password signs out the rest', async () => {
    const account = await signUp(server);
    const [phone, tablet] = [
      await signIn(account.email, PASSWORD, 'Phone'),
      await signIn(account.email, PASSWORD, 'Tablet'),
    ];
    const isAlive = ({ token }) =>
      callerFor({ serverUrl: server.url, token })
        .call('account.get', {})
        .then(
          () => true,
          () => false,
        );
    const { items } = await account.call('account.devices', {});
    expect(items).toMatchObject([{ device: 'Tablet', isCurrent: false }, { device: 'Phone' }, { isCurrent: true }]);

    expect((await refusalOf((await signUp(server)).call('account.signOutDevice', { id: items[0].id }))).status).toBe(
      404,
    );
    await account.call('account.signOutDevice', { id: items[0].id });
    expect([await isAlive(phone), await isAlive(tablet)]).toEqual([true, false]);

    const change = (currentPassword) =>
      account.call('account.changePassword', { currentPassword, password: 'a new password' });
    expect((await refusalOf(change('wrong'))).data.fields).toHaveProperty('currentPassword');
    await change(PASSWORD);
    expect([await isAlive(account), await isAlive(phone)]).toEqual([true, false]);
  });

  test('an account is deleted with its name, but not while a staffed store would be left with no Owner', async () => {
    const shop = await openShop(server);
    const clerk = await shop.addMember('Clerk');
    const item = await shop.addItem('MUG');
    const sale = await clerk.call('orders.recordSale', {
      lines: [{ variantId: item.id, qty: 1 }],
      payments: [{ tender: 'cash' }],
    });
    const remove = (person) => person.call('account.delete', { currentPassword: PASSWORD });
    expect((await refusalOf(remove(shop))).code).toBe('LAST_OWNER');

    await remove(clerk);
    expect((await refusalOf(signIn(clerk.email, PASSWORD))).status).toBe(401);
    expect((await shop.call('orders.get', { id: sale.id })).payments).toMatchObject([{ memberName: 'Former member' }]);
    await remove(shop);
    expect((await refusalOf(shop.shopperOrders([[item, 1]]))).status).toBe(401);
  });
});

describe('a server that is closed to sign-ups', () => {
  const server = useServer({}, { SIGN_UP: 'invite' });

  test('lets in its first person and whom they invite, and only an Owner adds a store', async () => {
    const shop = await openShop(server);
    const stranger = callerFor({ serverUrl: server.url });
    const signUpWith = (inviteCode?) =>
      stranger.call('auth.signUp', { email: 'kim@example.com', password: PASSWORD, inviteCode });
    expect((await stranger.call('auth.options', {})).needsInvitation).toBe(true);
    expect([(await refusalOf(signUpWith())).status, (await refusalOf(signUpWith('MADE-UP'))).status]).toEqual([
      403, 404,
    ]);

    const { inviteCode } = await shop.call('staff.invite', {
      email: 'kim@example.com',
      roleId: await shop.roleIdOf('Clerk'),
    });
    const kim = callerFor({ serverUrl: server.url, token: (await signUpWith(inviteCode)).token });
    const second = { name: 'Second', currency: 'USD', timezone: 'UTC', address: '' };
    expect((await refusalOf(kim.call('stores.create', second))).status).toBe(403);
    expect((await shop.call('stores.create', second)).name).toBe('Second');
  });
});
