import { createHash, randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { startServer } from '../../server';
import { callerFor, openShop, refusalOf, signUp, useServer } from '../../testing/index';

const [ours, unknown] = [await generateKeyPair('RS256'), await generateKeyPair('RS256')];
const appleKeys = { keys: [{ ...(await exportJWK(ours.publicKey)), kid: 'ours', alg: 'RS256' }] };
const server = useServer({ appleKeys }, { APPLE_CLIENT_ID: 'app.retailmerchant' });
const stranger = () => callerFor({ serverUrl: server.url });

async function credentials(claims = {}, { key = ours.privateKey, kid = 'ours' } = {}) {
  const nonce = randomUUID();
  const identityToken = await new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: 'app.retailmerchant',
    exp: Date.now() / 1000 + 600,
    sub: randomUUID(),
    email: `${randomUUID()}@example.com`,
    email_verified: 'true',
    nonce: createHash('sha256').update(nonce).digest('hex'),
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(key);
  return { identityToken, nonce };
}
const signIn = async (...how) => stranger().call('auth.signInWithApple', await credentials(...how));

test('a good token makes an account, which its `sub` finds again whatever the email', async () => {
  expect((await stranger().call('auth.options', {})).appleSignIn).toBe(true);
  const first = await signIn({ sub: 'one' });
  expect((await signIn({ sub: 'one', email: undefined, email_verified: undefined })).userId).toBe(first.userId);
  expect((await callerFor({ serverUrl: server.url, token: first.token }).call('account.get', {})).hasPassword).toBe(
    false,
  );
});

test.each([
  ['has expired', { exp: Date.now() / 1000 - 60 }],
  ['is for another app', { aud: 'app.other' }],
  ['is from another issuer', { iss: 'https://example.com' }],
  ['has another nonce', { nonce: 'other' }],
  ['has an unverified email', { email_verified: 'false' }],
  ['is signed by an unknown key', {}, { key: unknown.privateKey, kid: 'unknown' }],
  ['only claims our key', {}, { key: unknown.privateKey }],
])('a token that %s is refused', async (_, claims, signer = undefined) => {
  expect(await refusalOf(signIn(claims, signer))).toMatchObject({ status: 401, code: 'APPLE_REFUSED' });
});

test('a token signs in once', async () => {
  const once = await credentials();
  await stranger().call('auth.signInWithApple', once);
  expect((await refusalOf(stranger().call('auth.signInWithApple', once))).status).toBe(401);
});

test('an email address alone does not open the account that has it', async () => {
  expect((await refusalOf(signIn({ email: (await signUp(server)).email }))).code).toBe('EMAIL_TAKEN');
});

test('an invitation is accepted with Apple too', async () => {
  const shop = await openShop(server);
  const { inviteCode } = await shop.call('staff.invite', {
    email: 'kim@example.com',
    roleId: await shop.roleIdOf('Clerk'),
  });
  await stranger().call('auth.signInWithApple', { ...(await credentials()), inviteCode, name: 'Kim' });
  expect((await shop.call('staff.list', {})).items[1]).toMatchObject({ name: 'Kim', status: 'active' });
});

test('a client id without keys stops the start, and names the command to run', async () => {
  await expect(startServer(server.settings, { appleKeys: { keys: [] } })).rejects.toThrow(/npm run apple-keys/);
});
