import { conflict, forbidden, notFound } from '@retail-merchant/core';
import { mayManage, type Rights } from '@retail-merchant/core/access';
import type { Member, Role } from '@retail-merchant/core/stores';
import { handle, listen, paginate, type Reading, type StoreReading, type StoreWriting } from '../../platform/index';
import { logActivity } from './activity';
import { membershipsOf } from './memberships';
import { loadRole } from './roles';
import { updateStore } from './settings';
import type { MemberRow } from './tables';

export const NOT_INVITED = { invitedBy: null, inviteNonce: null, inviteCodeHash: null, inviteExpiresAt: null };

/** Active and invited ones. */
export const membersOf = ({ db, store }: StoreReading) =>
  db.selectFrom('members as m').selectAll('m').where('m.storeId', '=', store.id).where('m.status', '!=', 'removed');

export const loadMember = (context: StoreReading, id: string) =>
  membersOf(context)
    .where('m.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));

export function presentMember({
  id,
  storeId,
  userId,
  email,
  name,
  roleId,
  status,
  inviteExpiresAt,
}: MemberRow): Member {
  return { id, storeId, userId, email, name, roleId, status, inviteExpiresAt };
}

export async function personOf({ db }: Reading, userId: string) {
  const { email, name } = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  return { userId, email, name: name || email };
}

export async function updateMember(tx: StoreWriting, id: string, changes: Partial<MemberRow>) {
  const update = tx.db.updateTable('members').set(changes).where('storeId', '=', tx.store.id).where('id', '=', id);
  const member = await update.returningAll().executeTakeFirstOrThrow();
  tx.announce('access');
  if (member.userId) tx.announceTo(member.userId, 'access');
  return member;
}

export function requireManageable(member: Rights, role: Role) {
  if (mayManage(member, role)) return;
  const lacking = role.permissions.filter((flag) => !member.permissions.includes(flag));
  throw forbidden(
    role.isOwner
      ? 'Only an Owner can invite or remove an Owner.'
      : `The ${role.name} role has permissions that you lack: ${lacking.join(', ')}.`,
  );
}

/** Checked after the change, under the store's lock, so two Owners cannot each step down for the other. */
async function requireAnOwner(tx: StoreWriting) {
  const owners = membersOf(tx)
    .innerJoin('roles as r', (join) => join.onRef('r.storeId', '=', 'm.storeId').onRef('r.id', '=', 'm.roleId'))
    .where('m.status', '=', 'active')
    .where('r.isOwner', '=', 1);
  if (await owners.executeTakeFirst()) return;
  throw conflict('LAST_OWNER', `${tx.store.name} needs an Owner. Make someone else an Owner first.`);
}

export const listStaff = handle('staff.list', async (context, input) => {
  const page = await paginate(membersOf(context), input, { by: { 'm.id': 'text' } });
  return { ...page, items: page.items.map(presentMember) };
});

export const setRole = handle('staff.setRole', async (tx, { id, roleId }) => {
  const [before, role] = [await loadMember(tx, id), await loadRole(tx, roleId)];
  // An invitation now stands on this Owner's word.
  const member = await updateMember(tx, id, {
    roleId,
    ...(before.status === 'invited' && { invitedBy: tx.member.id }),
  });
  await requireAnOwner(tx);
  await logActivity(tx, {
    kind: 'staff',
    subject: member.name,
    change: `From ${(await loadRole(tx, before.roleId)).name} to ${role.name}`,
  });
  return presentMember(member);
});

export const removeMember = handle('staff.remove', async (tx, { id }) => {
  const member = await loadMember(tx, id);
  requireManageable(tx.member, await loadRole(tx, member.roleId));
  await updateMember(tx, id, { status: 'removed', ...NOT_INVITED });
  await requireAnOwner(tx);
  await logActivity(tx, {
    kind: 'staff',
    subject: member.name,
    change: member.status === 'invited' ? 'Invitation revoked' : 'Removed',
  });
  await tx.emit('member.removed', { memberId: id });
  return {};
});

/** The store's history keeps the person's work, but no longer their name or address. */
export const leaveStores = listen('account.deleted', async (accountTx, { userId }) => {
  for (const { id: storeId, memberId } of await membershipsOf(accountTx.db, userId).orderBy('s.id').execute()) {
    const tx = await accountTx.enterStore(storeId);
    await updateMember(tx, memberId, { status: 'removed', userId: null, email: '', name: 'Former member' });
    await tx.emit('member.removed', { memberId });
    if (await membersOf(tx).where('m.status', '=', 'active').executeTakeFirst()) await requireAnOwner(tx);
    // A store that nobody can open must take no more orders.
    else await updateStore(tx, { channelKeyHash: null });
  }
});

/** Former members too. */
export async function nameOfMember({ db, store }: StoreReading, id: string): Promise<string> {
  const member = db.selectFrom('members').select('name').where('storeId', '=', store.id).where('id', '=', id);
  return (await member.executeTakeFirstOrThrow(() => notFound('member'))).name;
}
