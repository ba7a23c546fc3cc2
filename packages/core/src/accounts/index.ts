import { z } from 'zod';
import { command, email, id, nothing, optionalText, page, pageInput, query, text } from '../calls/index';

const MAX_PASSWORD_LENGTH = 200;

const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);
const typedPassword = z.string().max(MAX_PASSWORD_LENGTH);

const signedIn = z.object({ token: z.string(), userId: z.string(), expiresAt: z.string() });
export type SignedIn = z.infer<typeof signedIn>;

/** How the list of signed-in devices names this one. */
const device = optionalText('The device’s name', 80).default('');
const newcomer = {
  name: optionalText('Your name', 120).default(''),
  inviteCode: optionalText('The invitation code', 300).nullish(),
  device,
};

const publicCommand = { scope: 'public', queueable: false } as const;
const ownCommand = { scope: 'user', queueable: false, output: nothing } as const;

export const accountCalls = {
  'auth.options': query({
    scope: 'public',
    topics: [],
    input: nothing,
    output: z.object({ appleSignIn: z.boolean(), sendsEmail: z.boolean(), needsInvitation: z.boolean() }),
  }),
  'auth.signUp': command({
    ...publicCommand,
    input: z.object({ email, password: newPassword, ...newcomer }),
    output: signedIn,
  }),
  'auth.signIn': command({
    ...publicCommand,
    input: z.object({ email, password: typedPassword.min(1, 'Enter your password.'), device }),
    output: signedIn,
  }),
  'auth.signInWithApple': command({
    ...publicCommand,
    /** Apple is given the nonce's SHA-256 in hex, so a stolen identity token is no use without the nonce itself. */
    input: z.object({ identityToken: z.string().max(8000), nonce: text('The nonce', 200), ...newcomer }),
    output: signedIn,
  }),
  'auth.requestReset': command({ ...publicCommand, input: z.object({ email }), output: nothing }),
  'auth.resetPassword': command({
    ...publicCommand,
    input: z.object({ code: text('The link’s code', 100), password: newPassword, device }),
    output: signedIn,
  }),
  'auth.signOut': command({ ...ownCommand, input: nothing }),

  'account.get': query({
    scope: 'user',
    topics: ['access'],
    input: nothing,
    output: z.object({ email: z.string(), name: z.string(), hasPassword: z.boolean() }),
  }),
  'account.devices': query({
    scope: 'user',
    topics: ['access'],
    input: pageInput,
    output: page(z.object({ id: z.string(), device: z.string(), createdAt: z.string(), isCurrent: z.boolean() })),
  }),
  'account.signOutDevice': command({ ...ownCommand, input: z.object({ id }) }),
  /** Signs out every other device. An account made with Apple has no current password to give. */
  'account.changePassword': command({
    ...ownCommand,
    input: z.object({ currentPassword: typedPassword.default(''), password: newPassword }),
  }),
  'account.delete': command({ ...ownCommand, input: z.object({ currentPassword: typedPassword.default('') }) }),
};
