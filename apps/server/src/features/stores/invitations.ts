import { createHmac } from 'node:crypto';
import { conflict, Refusal } from '@retail-merchant/core';
import { mayManage } from '@retail-merchant/core/access';
import { INVITATION_DAYS, type ActingMember, type Invited } from '@retail-merchant/core/stores';
import { addMilliseconds, DAY_MS } from '@retail-merchant/core/time';
import {
  answeredOnce,
  handle,
  insertRows,
  job,
  listen,
  newId,
  newSecret,
  sha256,
  type Reading,
  type StoreReading,
  type StoreWriting,
  type Writing,
} from '../../platform/index';
import { logActivity } from './activity';
import { loadStore } from './memberships';
import { loadRole } from './roles';
import { loadMember, membersOf, NOT_INVITED, personOf, presentMember, requireManageable, updateMember } from './staff';
import type { MemberRow } from './tables';

const INVITATIONS_PER_STORE = { name: 'invite', attempts: 60, perMinutes: 60 };
const CODES_TRIED = { name: 'invite-code', attempts: 60, perMinutes: 15 };

/** Worked out from a nonce, so that the job can mail the code without its being written down. */
function invitationOf({ services }: Reading, nonce: string) {
  const digits = createHmac('sha256', services.sessionSecret).update(`invitation ${nonce}`).digest('hex').slice(0, 20);
  const inviteCode = digits.toUpperCase().replace(/(.{5})(?!$)/g, '$1-');
  return { inviteCode, inviteLink: `${services.publicUrl()}/join#${inviteCode}` };
}

const hashOf = (typedCode: string) => sha256(typedCode.toUpperCase().replace(/[\s-]/g, ''));

async function issueCode(tx: StoreWriting & { member: ActingMember }, { id, roleId }: MemberRow): Promise<Invited> {
  const role = await loadRole(tx, roleId);
  requireManageable(tx.member, role);
  const inviteNonce = newSecret();
  const invitation = invitationOf(tx, inviteNonce);
  const member = await updateMember(tx, id, {
    invitedBy: tx.member.id,
    inviteNonce,
    inviteCodeHash: hashOf(invitation.inviteCode),
    inviteExpiresAt: addMilliseconds(tx.now, INVITATION_DAYS * DAY_MS),
  });
  const isEmailed = tx.services.mailer !== null;
  if (isEmailed) await tx.enqueue('staff.mailInvitation', { memberId: id });
  await logActivity(tx, { kind: 'staff', subject: member.email, change: `Invited as ${role.name}` });
  return { ...presentMember(member), ...invitation, isEmailed };
}

const countInvitation = ({ services, store }: StoreReading) =>
  services.rateLimits.attempt(INVITATIONS_PER_STORE, store.id);

export const invite = handle('staff.invite', {
  recall: answeredOnce,
  prepare: countInvitation,
  async run(tx, { email, roleId }) {
    await loadRole(tx, roleId);
    const known = await membersOf(tx).where('m.email', '=', email).executeTakeFirst();
    if (known) {
      const message =
        known.status === 'active'
          ? 'This person is on the staff already.'
          : 'This person is invited already. Resend that invitation.';
      throw conflict('ALREADY_MEMBER', message, { fields: { email: message } });
    }
    const member: MemberRow = {
      storeId: tx.store.id,
      id: newId(),
      userId: null,
      email,
      name: email,
      roleId,
      status: 'invited',
      createdAt: tx.now,
      ...NOT_INVITED,
    };
    await insertRows(tx.db, 'members', [member]);
    return issueCode(tx, member);
  },
});

export const resendInvite = handle('staff.resendInvite', {
  recall: answeredOnce,
  prepare: countInvitation,
  async run(tx, { id }) {
    const member = await loadMember(tx, id);
    if (member.status !== 'invited') throw conflict('ALREADY_MEMBER', `${member.name} has joined already.`);
    return issueCode(tx, member);
  },
});

export const mailInvitation = job('staff.mailInvitation', async (context, { memberId }) => {
  const member = await context.transact((tx) => membersOf(tx).where('m.id', '=', memberId).executeTakeFirst());
  if (!member?.inviteNonce) return;
  const store = await loadStore(context, member.storeId);
  const { inviteCode, inviteLink } = invitationOf(context, member.inviteNonce);
  await context.services.mailer?.send({
    to: member.email,
    subject: `Join ${store.name} on Retail Merchant`,
    text: [
      `You are invited to join the staff of ${store.name}. Open this link within ${INVITATION_DAYS} days:`,
      inviteLink,
      `In the phone app, connect to ${context.services.publicUrl()}, choose “I have an invitation” and enter ${inviteCode}.`,
    ].join('\n\n'),
  });
});

const unknownCode = () => {
  const message = 'This invitation is not known, has been used or has expired. Ask for a new one.';
  return new Refusal(404, 'INVITATION_UNKNOWN', message, { fields: { inviteCode: message } });
};

/** It holds only while whoever sent it still could: they have seen the code, and could use it themselves. */
async function loadInvitation(context: Reading, code: string) {
  const invited = await context.db
    .selectFrom('members')
    .selectAll()
    .where('inviteCodeHash', '=', hashOf(code))
    .where('inviteExpiresAt', '>', context.now)
    .executeTakeFirstOrThrow(unknownCode);
  const inStore = { ...context, store: await loadStore(context, invited.storeId), member: null };
  const role = await loadRole(inStore, invited.roleId);
  const sender = await membersOf(inStore).where('m.id', '=', invited.invitedBy).executeTakeFirstOrThrow(unknownCode);
  if (!mayManage(await loadRole(inStore, sender.roleId), role)) throw unknownCode();
  return { invited, role, store: inStore.store };
}

export const getInvitation = handle('invitations.get', async (context, { inviteCode }) => {
  await context.services.rateLimits.attempt(CODES_TRIED, context.clientAddress);
  const { invited, role, store } = await loadInvitation(context, inviteCode);
  return { storeName: store.name, roleName: role.name, email: invited.email };
});

/** The code is the proof, so the account's address need not be the one that was invited. */
async function join(accountTx: Writing, { userId, inviteCode }: { userId: string; inviteCode: string }) {
  const tx = await accountTx.enterStore((await loadInvitation(accountTx, inviteCode)).store.id);
  // Read again, now that the store is locked.
  const { invited, role, store } = await loadInvitation(tx, inviteCode);
  const earlier = await membersOf(tx).where('m.userId', '=', userId).executeTakeFirst();
  if (earlier) throw conflict('ALREADY_MEMBER', `You are on the staff of ${store.name} already.`);
  await tx.db
    .updateTable('members')
    .set({ userId: null })
    .where('storeId', '=', store.id)
    .where('userId', '=', userId)
    .execute();
  const member = await updateMember(tx, invited.id, {
    ...(await personOf(tx, userId)),
    status: 'active',
    ...NOT_INVITED,
  });
  await logActivity(tx, { kind: 'staff', subject: member.name, change: `Joined as ${role.name}` });
  return { storeId: store.id };
}

export const joinOnSignUp = listen('account.invited', async (tx, event) => void (await join(tx, event)));

export const acceptInvitation = handle('invitations.accept', {
  prepare: ({ services, user }) => services.rateLimits.attempt(CODES_TRIED, user.id),
  run: (tx, { inviteCode }) => join(tx, { userId: tx.user.id, inviteCode }),
});
