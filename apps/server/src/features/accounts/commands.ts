import { hash, verify } from '@node-rs/argon2';
import { conflict, Refusal } from '@retail-merchant/core';
import { handle, newId } from '../../platform/index';
import { draftSession } from './sessions';

const SIGN_UPS_PER_ADDRESS = { name: 'sign-up', attempts: 100, perMinutes: 15 };
const SIGN_INS_PER_ADDRESS = { name: 'sign-in', attempts: 200, perMinutes: 15 };
// The tight limit is per address too, so that one stranger cannot lock a shopkeeper out.
const GUESSES_PER_ACCOUNT_AND_ADDRESS = { name: 'guess', attempts: 10, perMinutes: 15 };
const GUESSES_PER_ACCOUNT = { name: 'guess-anywhere', attempts: 100, perMinutes: 60 };

export const signUp = handle('auth.signUp', {
  async prepare(context, { password }) {
    await context.services.rateLimits.attempt(SIGN_UPS_PER_ADDRESS, context.clientAddress);
    return { passwordHash: await hash(password), session: await draftSession(context, newId()) };
  },
  async run({ db, now }, { email, name }, { passwordHash, session }) {
    if (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
      const message = 'This email address has an account already. Sign in instead.';
      throw conflict('EMAIL_TAKEN', message, { fields: { email: message } });
    }
    await db
      .insertInto('users')
      .values({ id: session.row.userId, email, name, passwordHash, createdAt: now })
      .execute();
    await db.insertInto('sessions').values(session.row).execute();
    return session.signedIn;
  },
});

export const signIn = handle('auth.signIn', {
  async prepare(context, { email, password }) {
    const { db, services, clientAddress } = context;
    const guesser = `${email} ${clientAddress}`;
    await services.rateLimits.attempt(SIGN_INS_PER_ADDRESS, clientAddress);
    await services.rateLimits.attempt(GUESSES_PER_ACCOUNT_AND_ADDRESS, guesser);
    await services.rateLimits.attempt(GUESSES_PER_ACCOUNT, email);

    const user = await db
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst();
    // An unknown address costs a hash too, so the time taken does not tell it from a wrong password.
    const matches = await (user ? verify(user.passwordHash, password) : hash(password));
    if (!user || !matches) throw new Refusal(401, 'BAD_CREDENTIALS', 'That email and password do not match.');

    await services.rateLimits.forget(GUESSES_PER_ACCOUNT_AND_ADDRESS, guesser);
    await services.rateLimits.forget(GUESSES_PER_ACCOUNT, email);
    return draftSession(context, user.id);
  },
  async run({ db }, _, session) {
    await db.insertInto('sessions').values(session.row).execute();
    return session.signedIn;
  },
});

export const signOut = handle('auth.signOut', async (tx) => {
  await tx.db.deleteFrom('sessions').where('id', '=', tx.user.sessionId).execute();
  tx.announce('access');
  return {};
});
