import { describe, expect, test } from 'vitest';
import { callerFor, openShop, overhear, PASSWORD, refusalOf, signUp, useServer } from '../../testing/index';

describe('accounts', () => {
  const server = useServer();
  const stranger = () => callerFor({ serverUrl: server.url });

  test('an address signs in whatever its case, and the password is kept as an argon2 hash', async () => {
    await signUp(server, 'mia@example.com');
    const { token } = await stranger().call('auth.signIn', { email: ' MIA@Example.com ', password: PASSWORD });
    expect(await callerFor({ serverUrl: server.url, token }).call('stores.mine', {})).toEqual({
      items: [],
      nextCursor: null,
    });
    const { passwordHash } = await server.database.reader.selectFrom('users').selectAll().executeTakeFirst();
    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('a wrong password and an unknown address get the same refusal', async () => {
    const { email } = await signUp(server);
    const wrong = await refusalOf(stranger().call('auth.signIn', { email, password: 'not the one' }));
    const unknown = await refusalOf(
      stranger().call('auth.signIn', { email: 'nobody@example.com', password: PASSWORD }),
    );
    expect(wrong.status).toBe(401);
    expect(unknown.toJSON()).toEqual(wrong.toJSON());
  });

  test('sign-up names each bad field', async () => {
    const refusal = await refusalOf(stranger().call('auth.signUp', { email: 'nope', password: 'short' }));
    expect(refusal.data.fields).toEqual({
      email: expect.stringMatching(/email address/),
      password: 'Use at least 8 characters.',
    });
  });

  test('of two sign-ups with one address, one succeeds', async () => {
    const outcomes = await Promise.allSettled([signUp(server, 'twin@example.com'), signUp(server, 'twin@example.com')]);
    expect(outcomes.map((outcome) => outcome.reason?.code).sort()).toEqual(['EMAIL_TAKEN', undefined]);
  });

  test('a token with another signature is refused', async () => {
    const [one, other] = [await signUp(server), await signUp(server)];
    const token = [...one.token.split('.').slice(0, 2), other.token.split('.')[2]].join('.');
    expect((await refusalOf(callerFor({ serverUrl: server.url, token }).call('stores.mine', {}))).status).toBe(401);
  });

  test('signing out ends the token and closes its socket', async () => {
    const shop = await openShop(server);
    const heard = await overhear(shop);
    await shop.call('auth.signOut', {});
    expect((await refusalOf(shop.call('home.summary', {}))).code).toBe('SIGNED_OUT');
    await expect.poll(() => heard.refused).toBe(true);
  });

  test('a session outlives a restart, and ends after 90 days', async () => {
    const account = await signUp(server);
    await server.restart();
    server.passTime(89 * 86_400_000);
    await account.call('stores.mine', {});
    server.passTime(2 * 86_400_000);
    expect((await refusalOf(account.call('stores.mine', {}))).status).toBe(401);
  });
});

describe('with rate limits on, as by default', () => {
  const server = useServer({}, { RATE_LIMITS: '' });

  test('the eleventh guess is refused even if it is right, and other accounts are unaffected', async () => {
    const [target, other] = [await signUp(server), await signUp(server)];
    const signIn = (email, password) => callerFor({ serverUrl: server.url }).call('auth.signIn', { email, password });
    for (let guess = 0; guess < 10; guess++) expect((await refusalOf(signIn(target.email, 'wrong'))).status).toBe(401);
    expect(await refusalOf(signIn(target.email, PASSWORD))).toMatchObject({
      status: 429,
      message: expect.stringMatching(/15 minutes/),
    });
    expect(await signIn(other.email, PASSWORD)).toHaveProperty('token');
  });
});
