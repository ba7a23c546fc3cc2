import { describe, expect, test } from 'vitest';
import { SHOPPER_CALLS_PER_STORE } from '../../platform/pipeline/pipeline';
import { callerFor, openShop, overhear, refusalOf, signUp, useServer } from '../../testing/index';

describe('staff', () => {
  const server = useServer();
  const invite = (sender, roleId, email = `${crypto.randomUUID()}@example.com`) =>
    sender.call('staff.invite', { email, roleId });
  const accept = async ({ inviteCode }, person?) =>
    (person ?? (await signUp(server))).call('invitations.accept', { inviteCode });

  test('an invitation is a code that works once, and an address alone is not one', async () => {
    const shop = await openShop(server);
    const invitation = await invite(shop, await shop.roleIdOf('Clerk'), 'kim@example.com');
    const sameAddress = await signUp(server, 'kim@example.com');
    expect((await sameAddress.call('stores.mine', {})).items).toEqual([]);

    const typed = { inviteCode: invitation.inviteCode.toLowerCase().replaceAll('-', ' ') };
    expect(await sameAddress.call('invitations.get', typed)).toEqual({
      storeName: 'Corner Shop',
      roleName: 'Clerk',
      email: 'kim@example.com',
    });
    const outcomes = await Promise.allSettled([accept(typed, sameAddress), accept(invitation, await signUp(server))]);
    expect(outcomes.map((outcome) => outcome.reason?.code).sort()).toEqual(['INVITATION_UNKNOWN', undefined]);
  });

  test('an invitation ends when it is resent, revoked or a week old', async () => {
    const shop = await openShop(server);
    const clerk = await shop.roleIdOf('Clerk');
    const [resent, revoked, old] = [await invite(shop, clerk), await invite(shop, clerk), await invite(shop, clerk)];
    await shop.call('staff.remove', { id: revoked.id });
    server.passTime(6 * 86_400_000);
    const fresh = await shop.call('staff.resendInvite', { id: resent.id });
    for (const ended of [resent, revoked]) expect((await refusalOf(accept(ended))).status).toBe(404);
    server.passTime(2 * 86_400_000);
    expect((await refusalOf(accept(old))).status).toBe(404);
    expect(await accept(fresh)).toEqual({ storeId: shop.store.id });
  });

  test('a holder of `staff` cannot raise anyone’s rights', async () => {
    const shop = await openShop(server);
    const lead = await shop.addMember(['staff', 'orders', 'returns', 'chat']);
    const manager = await shop.addMember('Manager');
    const [ownerRole, clerkRole] = [await shop.roleIdOf('Owner'), await shop.roleIdOf('Clerk')];
    const [owner] = (await shop.call('staff.list', {})).items;
    const ownersInvitation = await invite(shop, ownerRole);
    const attempts = [
      invite(lead, ownerRole),
      invite(lead, manager.roleId),
      lead.call('staff.resendInvite', { id: ownersInvitation.id }),
      lead.call('staff.setRole', { id: lead.id, roleId: manager.roleId }),
      lead.call('staff.saveRole', { id: lead.roleId, name: 'Mine', permissions: ['staff', 'refunds'] }),
      lead.call('staff.remove', { id: manager.id }),
      lead.call('staff.remove', { id: owner.id }),
    ];
    const refusals = await Promise.all(attempts.map(refusalOf));
    expect(refusals.map(({ status }) => status)).toEqual(Array(7).fill(403));
    expect(refusals[1].message).toMatch(/lack: catalog, stock/);

    // Nor by keeping a code for later.
    const [used, keptForRaise, keptForReturn] = [
      await invite(lead, clerkRole),
      await invite(lead, clerkRole),
      await invite(lead, lead.roleId),
    ];
    await accept(used);
    await shop.call('staff.saveRole', { id: clerkRole, name: 'Clerk', permissions: ['orders', 'refunds'] });
    expect((await refusalOf(accept(keptForRaise))).status).toBe(404);
    await shop.call('staff.remove', { id: lead.id });
    expect((await refusalOf(accept(keptForReturn, lead))).status).toBe(404);
  });

  test('a role named Owner is not an Owner, and the real one cannot be edited', async () => {
    const shop = await openShop(server);
    const pretender = await shop.addMember(['staff']);
    await shop.call('staff.saveRole', { id: pretender.roleId, name: 'Owner ²', permissions: ['staff'] });
    expect((await refusalOf(pretender.call('stores.update', { name: 'Mine' }))).message).toBe(
      'Only an Owner can do this.',
    );
    expect(
      (
        await refusalOf(
          shop.call('staff.saveRole', { id: await shop.roleIdOf('Owner'), name: 'Boss', permissions: [] }),
        )
      ).code,
    ).toBe('OWNER_ROLE');
    expect((await refusalOf(shop.call('staff.deleteRole', { id: pretender.roleId }))).code).toBe('ROLE_IN_USE');
  });

  test('two Owners who demote each other at once, or both step down, leave one', async () => {
    for (const target of [(self, other) => other, (self) => self]) {
      const shop = await openShop(server);
      const second = await shop.addMember('Owner');
      const first = { ...shop, id: (await shop.call('staff.list', {})).items[0].id };
      const roleId = await shop.roleIdOf('Clerk');
      await Promise.allSettled(
        [
          [first, second],
          [second, first],
        ].map(([self, other]) => self.call('staff.setRole', { id: target(self, other).id, roleId })),
      );
      const standing = await Promise.all([first, second].map((each) => each.call('stores.mine', {})));
      expect(standing.filter(({ items }) => items[0].member.isOwner)).toHaveLength(1);
    }
  });

  test('a role change reaches an open socket at once, and removal closes it', async () => {
    const shop = await openShop(server);
    const clerk = await shop.addMember('Clerk');
    const heard = await overhear(clerk);
    await shop.call('staff.setRole', { id: clerk.id, roleId: await shop.roleIdOf('Driver') });
    await shop.addItem('MUG');
    await shop.call('stores.update', { name: 'Renamed' });
    await expect.poll(() => [...heard.topics].sort()).toEqual(['access', 'store']);

    await shop.call('staff.remove', { id: clerk.id });
    await expect.poll(() => heard.refused).toBe(true);
    expect((await clerk.call('stores.mine', {})).items).toEqual([]);
    await shop.addMember('Clerk', clerk);
    expect((await clerk.call('products.list', {})).items).toHaveLength(1);
  });

  test('the activity log says who changed a price, stock, a role or a setting, or gave a refund', async () => {
    const shop = await openShop(server);
    const manager = await shop.addMember('Manager');
    const { id, productId, sku } = await shop.addItem('MUG');
    const order = await shop.shopperOrders([[{ sku }, 1]], { paymentRef: 'pay_1' });
    await manager.call('products.update', { id: productId, name: sku, variants: [{ id, sku, priceCents: 1200 }] });
    await manager.call('stock.adjust', { variantId: id, delta: -2, reason: 'damage' });
    await manager.call('orders.cancel', { id: order.id, reason: 'Broken' });
    await shop.call('stores.update', { returnWindowDays: 14, name: 'Corner Shop' });
    await shop.call('staff.setRole', { id: manager.id, roleId: await shop.roleIdOf('Clerk') });
    const { items } = await shop.call('activity.list', { limit: 5 });
    expect(items.map(({ memberName, subject, change }) => `${memberName}: ${subject}: ${change}`).reverse()).toEqual([
      'Manager: MUG: From $10.00 to $12.00',
      'Manager: MUG: Damaged: from 9 to 7',
      'Manager: Order #1: Refunded $10.00',
      'Robin: Return window: From 30 to 14',
      'Robin: Manager: From Manager to Clerk',
    ]);
  });

  test('the low-stock default goes to new variants, and the currency is fixed by the first product', async () => {
    const shop = await openShop(server);
    await shop.call('stores.update', { defaultThreshold: 2, currency: 'EUR' });
    expect((await shop.addItem('MUG')).lowStockThreshold).toBe(2);
    expect((await refusalOf(shop.call('stores.update', { currency: 'JPY' }))).code).toBe('CURRENCY_FIXED');
  });

  test('a muted kind of alert is muted for that member alone', async () => {
    const shop = await openShop(server);
    const manager = await shop.addMember('Manager');
    await manager.call('notifications.setPreferences', { mutedKinds: ['new_order'] });
    await shop.shopperOrders([[await shop.addItem('MUG'), 6]]);
    expect((await manager.call('notifications.list', {})).items).toMatchObject([{ kind: 'low_stock' }]);
    expect((await shop.call('notifications.unread', {})).count).toBe(2);
  });
});

describe('with rate limits on', () => {
  const server = useServer({}, { RATE_LIMITS: '' });
  async function callsBeforeRefusal(attempt) {
    for (let made = 0; made <= 100; made++)
      if ((await attempt(made).catch((error) => error)).status === 429) return made;
    return Infinity;
  }

  test('resets, invitations, guessed codes, shopper calls and sign-ups are each cut off', async () => {
    const shop = await openShop(server);
    const stranger = callerFor({ serverUrl: server.url });
    const roleId = await shop.roleIdOf('Clerk');
    expect(await callsBeforeRefusal(() => stranger.call('auth.requestReset', { email: 'anyone@example.com' }))).toBe(5);
    expect(await callsBeforeRefusal((at) => shop.call('staff.invite', { email: `${at}@example.com`, roleId }))).toBe(
      60,
    );
    expect(await callsBeforeRefusal(() => stranger.call('invitations.get', { inviteCode: 'GUESS' }))).toBe(60);
    expect(await callsBeforeRefusal(() => signUp(server))).toBe(99);

    for (let used = 3; used < SHOPPER_CALLS_PER_STORE.attempts; used++)
      await server.services().rateLimits.attempt(SHOPPER_CALLS_PER_STORE, shop.store.id);
    expect(await callsBeforeRefusal(() => shop.channel.call('shopper.catalog', { storeId: shop.store.id }))).toBe(3);
  });
});
