import { conflict, Refusal } from '@retail-merchant/core';
import { insertRows, type Db, type Reading, type Writing } from '../../platform/index';
import type { UserRow } from './tables';

export const findUser = (db: Db, by: 'id' | 'email' | 'appleSub', value: string) =>
  db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();

/** A closed server still lets its first person in, who has nobody to be invited by. */
export async function needsInvitation({ db, services }: Reading): Promise<boolean> {
  return (
    services.settings.SIGN_UP === 'invite' && !!(await db.selectFrom('users').select('id').limit(1).executeTakeFirst())
  );
}

export async function createUser(tx: Writing, user: Omit<UserRow, 'createdAt'>, inviteCode: string | null | undefined) {
  if (!inviteCode && (await needsInvitation(tx))) {
    throw new Refusal(
      403,
      'INVITATION_NEEDED',
      'This server takes new people by invitation only. Ask the shop’s Owner for one.',
    );
  }
  // Apple's sign-in is refused here too, not linked: whoever made that account never proved the address was theirs.
  if (await findUser(tx.db, 'email', user.email)) {
    const message = 'This email address has an account already. Sign in with its password instead.';
    throw conflict('EMAIL_TAKEN', message, { fields: { email: message } });
  }
  await insertRows(tx.db, 'users', [{ ...user, createdAt: tx.now }]);
  if (inviteCode) await tx.emit('account.invited', { userId: user.id, inviteCode });
}
