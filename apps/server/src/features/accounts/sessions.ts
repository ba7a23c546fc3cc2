import { signedOut } from '@retail-merchant/core';
import { DAY_MS } from '@retail-merchant/core/time';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { newId, prepared, type Reading, type User, type Writing } from '../../platform/index';

const SESSION_MS = 90 * DAY_MS;
const ENDED = 'Your session has ended. Sign in again.';

const signingKey = ({ services }: Reading) => Buffer.from(services.sessionSecret, 'base64url');

/** Signing is asynchronous, so it is done before the transaction, which then only saves the row. */
export async function draftSession(context: Reading, userId: string, device: string) {
  const expiry = new Date(Date.parse(context.now) + SESSION_MS);
  const row = { id: newId(), userId, device, createdAt: context.now, expiresAt: expiry.toISOString() };
  const token = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(row.id)
    .setExpirationTime(expiry)
    .sign(signingKey(context));
  return { row, signedIn: { token, userId, expiresAt: row.expiresAt } };
}

export async function saveSession({ db }: Writing, { row, signedIn }: Awaited<ReturnType<typeof draftSession>>) {
  await db.insertInto('sessions').values(row).execute();
  return signedIn;
}

/** Ends every other session, and every reset link that is still out. */
export async function replacePassword({ db, announceTo }: Writing, user: User, passwordHash: string) {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
  await db.deleteFrom('sessions').where('userId', '=', user.id).where('id', '!=', user.sessionId).execute();
  await db.deleteFrom('passwordResets').where('userId', '=', user.id).execute();
  announceTo(user.id, 'access');
}

// A good signature stays good. Expiry and revocation are read from the session's row on every call.
const verifiedTokens = new LRUCache<string, User>({ max: 10_000 });

export async function readToken(context: Reading, token: string): Promise<User> {
  const known = verifiedTokens.get(token);
  if (known) return known;
  const options = { algorithms: ['HS256'], currentDate: new Date(context.now) };
  const { payload } = await jwtVerify<{ sub: string; jti: string }>(token, signingKey(context), options).catch(() => {
    throw signedOut(ENDED);
  });
  const user = { id: payload.sub, sessionId: payload.jti };
  verifiedTokens.set(token, user);
  return user;
}

const findSession = prepared((db, { sessionId, now }: { sessionId: string; now: string }) =>
  db.selectFrom('sessions').select('id').where('id', '=', sessionId).where('expiresAt', '>', now),
);

export async function admitUser({ db, now }: Reading, user: User) {
  const [session] = await findSession(db, { sessionId: user.sessionId, now });
  if (!session) throw signedOut(ENDED);
  return { user };
}
