import { createHash } from 'node:crypto';
import { conflict, email, Refusal } from '@retail-merchant/core';
import { createLocalJWKSet, jwtVerify, type JSONWebKeySet } from 'jose';
import { handle, newId, StartError } from '../../platform/index';
import bundledKeys from './apple-keys.json';
import { SIGN_INS_PER_ADDRESS } from './limits';
import { draftSession, saveSession } from './sessions';
import { createUser, findUser } from './users';

const refuse = (message: string) => new Refusal(401, 'APPLE_REFUSED', message);
const NOT_VALID = 'Apple’s sign-in could not be confirmed. Please try again.';

export function signInWithApple(clientId: string | undefined, keys: JSONWebKeySet = bundledKeys) {
  if (clientId && keys.keys.length === 0) {
    throw new StartError(
      'APPLE_CLIENT_ID is set, but this build has none of Apple’s keys. Run `npm run apple-keys`, then build again.',
    );
  }
  const keySet = createLocalJWKSet(keys);

  async function verify(identityToken: string, nonceHash: string, now: string) {
    if (!clientId) throw conflict('APPLE_OFF', 'This server does not offer Sign in with Apple.');
    const { payload } = await jwtVerify<{ sub: string }>(identityToken, keySet, {
      algorithms: ['RS256'],
      issuer: 'https://appleid.apple.com',
      audience: clientId,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(now),
    }).catch(() => {
      throw refuse(NOT_VALID);
    });
    if (payload.nonce !== nonceHash) throw refuse(NOT_VALID);
    // Apple sends this claim as a boolean or as text, "false" included.
    const isVerified = String(payload.email_verified) === 'true';
    return { appleSub: payload.sub, verifiedEmail: isVerified ? email.safeParse(payload.email).data : undefined };
  }

  return handle('auth.signInWithApple', {
    async prepare(context, { identityToken, nonce, device }) {
      await context.services.rateLimits.attempt(SIGN_INS_PER_ADDRESS, context.clientAddress);
      const nonceHash = createHash('sha256').update(nonce).digest('hex');
      const identity = await verify(identityToken, nonceHash, context.now);
      const known = await findUser(context.db, 'appleSub', identity.appleSub);
      return { ...identity, nonceHash, session: await draftSession(context, known?.id ?? newId(), device) };
    },
    async run(tx, { name, inviteCode }, { appleSub, verifiedEmail, nonceHash, session }) {
      const use = tx.db.insertInto('usedNonces').values({ nonceHash, usedAt: tx.now });
      if (
        !(await use
          .onConflict((taken) => taken.doNothing())
          .returning('nonceHash')
          .executeTakeFirst())
      )
        throw refuse(NOT_VALID);

      const { userId } = session.row;
      const known = await findUser(tx.db, 'appleSub', appleSub);
      if (!known) {
        if (!verifiedEmail)
          throw refuse('Apple has not verified an email address for this account. Sign up by email instead.');
        await createUser(tx, { id: userId, email: verifiedEmail, name, passwordHash: null, appleSub }, inviteCode);
      } else if (known.id !== userId) {
        throw refuse(NOT_VALID);
      } else if (inviteCode) {
        await tx.emit('account.invited', { userId, inviteCode });
      }
      return saveSession(tx, session);
    },
  });
}
