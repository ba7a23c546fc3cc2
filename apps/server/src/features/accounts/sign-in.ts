import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '@retail-merchant/core';
import { handle, newId } from '../../platform/index';
import { GUESSES_PER_ACCOUNT, GUESSES_PER_GUESSER, SIGN_INS_PER_ADDRESS, SIGN_UPS_PER_ADDRESS } from './limits';
import { draftSession, saveSession } from './sessions';
import { createUser, findUser } from './users';

const noMatch = () => new Refusal(401, 'BAD_CREDENTIALS', 'That email and password do not match.');

export const signUp = handle('auth.signUp', {
  async prepare(context, { password, device }) {
    await context.services.rateLimits.attempt(SIGN_UPS_PER_ADDRESS, context.clientAddress);
    return { passwordHash: await hash(password), session: await draftSession(context, newId(), device) };
  },
  async run(tx, { email, name, inviteCode }, { passwordHash, session }) {
    await createUser(tx, { id: session.row.userId, email, name, passwordHash, appleSub: null }, inviteCode);
    return saveSession(tx, session);
  },
});

export const signIn = handle('auth.signIn', {
  async prepare(context, { email, password, device }) {
    const { db, services, clientAddress } = context;
    const guesser = `${email} ${clientAddress}`;
    await services.rateLimits.attempt(SIGN_INS_PER_ADDRESS, clientAddress);
    await services.rateLimits.attempt(GUESSES_PER_GUESSER, guesser);
    await services.rateLimits.attempt(GUESSES_PER_ACCOUNT, email);

    const user = await findUser(db, 'email', email);
    // An unknown address costs a hash too, so the time taken does not tell it from a wrong password.
    const matches = await (user?.passwordHash ? verify(user.passwordHash, password) : hash(password));
    if (!user?.passwordHash || !matches) throw noMatch();

    await services.rateLimits.forget(GUESSES_PER_GUESSER, guesser);
    await services.rateLimits.forget(GUESSES_PER_ACCOUNT, email);
    return { checkedHash: user.passwordHash, session: await draftSession(context, user.id, device) };
  },
  async run(tx, _, { checkedHash, session }) {
    // The password may have been reset while it was being checked.
    if ((await findUser(tx.db, 'id', session.row.userId))?.passwordHash !== checkedHash) throw noMatch();
    return saveSession(tx, session);
  },
});
