import { hash } from '@node-rs/argon2';
import { Refusal } from '@retail-merchant/core';
import { addMilliseconds } from '@retail-merchant/core/time';
import { handle, insertRows, job, newSecret, sha256, type Db, type Reading } from '../../platform/index';
import { RESETS_PER_ACCOUNT, RESETS_PER_ADDRESS } from './limits';
import { draftSession, replacePassword, saveSession } from './sessions';
import { findUser } from './users';

const RESET_MS = 60 * 60 * 1000;

/** Undefined if the address has no account. The code follows a #, which browsers keep out of requests and so of logs. */
export async function createResetLink(db: Db, email: string, now: string, publicUrl: string) {
  const user = await findUser(db, 'email', email);
  if (!user) return undefined;
  const code = newSecret();
  await insertRows(db, 'passwordResets', [
    { codeHash: sha256(code), userId: user.id, expiresAt: addMilliseconds(now, RESET_MS) },
  ]);
  return `${publicUrl}/reset#${code}`;
}

/** Does the same work for every address. Only the job finds out whether it has an account. */
export const requestReset = handle('auth.requestReset', {
  async prepare({ services, clientAddress }, { email }) {
    await services.rateLimits.attempt(RESETS_PER_ADDRESS, clientAddress);
    await services.rateLimits.attempt(RESETS_PER_ACCOUNT, email);
  },
  async run(tx, { email }) {
    if (tx.services.mailer) await tx.enqueue('account.mailReset', { email });
    return {};
  },
});

export const mailReset = job('account.mailReset', async ({ write, now, services }, { email }) => {
  const link = await write((db) => createResetLink(db, email, now, services.publicUrl()));
  if (!link) return;
  await services.mailer?.send({
    to: email,
    subject: 'Reset your Retail Merchant password',
    text: `Open this link within an hour to choose a new password:\n\n${link}\n\nIf you did not ask for it, ignore this message.`,
  });
});

async function ownerOfCode({ db, now }: Reading, code: string) {
  const reset = db
    .selectFrom('passwordResets')
    .select('userId')
    .where('codeHash', '=', sha256(code))
    .where('expiresAt', '>', now);
  const spent = () => new Refusal(404, 'RESET_UNKNOWN', 'This link has been used or has expired. Ask for a new one.');
  return (await reset.executeTakeFirstOrThrow(spent)).userId;
}

export const resetPassword = handle('auth.resetPassword', {
  async prepare(context, { code, password, device }) {
    await context.services.rateLimits.attempt(RESETS_PER_ADDRESS, context.clientAddress);
    const session = await draftSession(context, await ownerOfCode(context, code), device);
    return { session, passwordHash: await hash(password) };
  },
  async run(tx, { code }, { session, passwordHash }) {
    await replacePassword(tx, { id: await ownerOfCode(tx, code), sessionId: session.row.id }, passwordHash);
    return saveSession(tx, session);
  },
});
