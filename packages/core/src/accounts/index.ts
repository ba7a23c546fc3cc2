import { z } from 'zod';
import { command, email, nothing, optionalText } from '../calls/index';

const MAX_PASSWORD_LENGTH = 200;

export const newPassword = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const signedIn = z.object({ token: z.string(), userId: z.string() });
export type SignedIn = z.infer<typeof signedIn>;

export const accountCalls = {
  'auth.signUp': command({
    scope: 'public',
    queueable: false,
    input: z.object({ email, password: newPassword, name: optionalText('Your name', 120).default('') }),
    output: signedIn,
  }),
  'auth.signIn': command({
    scope: 'public',
    queueable: false,
    input: z.object({ email, password: z.string().min(1, 'Enter your password.').max(MAX_PASSWORD_LENGTH) }),
    output: signedIn,
  }),
  'auth.signOut': command({ scope: 'user', queueable: false, input: nothing, output: nothing }),
};
