import { hash, verify } from '@node-rs/argon2';
import { invalid, notFound, signedOut } from '@retail-merchant/core';
import { handle, paginate, type Reading, type User, type Writing } from '../../platform/index';
import { GUESSES_PER_GUESSER } from './limits';
import { replacePassword } from './sessions';
import { findUser } from './users';

type OwnReading = Reading & { user: User };

async function loadAccount({ db, user }: OwnReading) {
  const account = await findUser(db, 'id', user.id);
  if (!account) throw signedOut();
  return account;
}

/** A phone that was left unlocked must not be enough to take over or delete the account. */
async function confirmPassword(context: OwnReading, typed: string) {
  const { passwordHash } = await loadAccount(context);
  await context.services.rateLimits.attempt(GUESSES_PER_GUESSER, context.user.id);
  if (passwordHash && !(await verify(passwordHash, typed)))
    throw invalid('That is not your current password.', 'currentPassword');
}

async function endSession(tx: Writing & OwnReading, id: string) {
  const ended = tx.db.deleteFrom('sessions').where('id', '=', id).where('userId', '=', tx.user.id);
  await ended.returning('id').executeTakeFirstOrThrow(() => notFound('device'));
  tx.announce('access');
  return {};
}

export const signOut = handle('auth.signOut', (tx) => endSession(tx, tx.user.sessionId));
export const signOutDevice = handle('account.signOutDevice', (tx, { id }) => endSession(tx, id));

export const getAccount = handle('account.get', async (context) => {
  const { email, name, passwordHash } = await loadAccount(context);
  return { email, name, hasPassword: passwordHash !== null };
});

export const listDevices = handle('account.devices', async ({ db, user, now }, input) => {
  const sessions = db.selectFrom('sessions as s').select(['id', 'device', 'createdAt']).where('userId', '=', user.id);
  const page = await paginate(sessions.where('expiresAt', '>', now), input, {
    by: { 's.id': 'text' },
    descending: true,
  });
  return { ...page, items: page.items.map((session) => ({ ...session, isCurrent: session.id === user.sessionId })) };
});

export const changePassword = handle('account.changePassword', {
  takesSecret: true,
  async prepare(context, { currentPassword, password }) {
    await confirmPassword(context, currentPassword);
    return hash(password);
  },
  async run(tx, _, passwordHash) {
    await replacePassword(tx, tx.user, passwordHash);
    return {};
  },
});

export const deleteAccount = handle('account.delete', {
  takesSecret: true,
  prepare: (context, { currentPassword }) => confirmPassword(context, currentPassword),
  async run(tx) {
    const { db, user } = tx;
    await tx.emit('account.deleted', { userId: user.id });
    await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
    await db.deleteFrom('passwordResets').where('userId', '=', user.id).execute();
    await db.deleteFrom('users').where('id', '=', user.id).execute();
    tx.announce('access');
    return {};
  },
});
