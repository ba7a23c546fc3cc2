import type { Feature } from '../../platform/index';
import { signIn, signOut, signUp } from './commands';

export { admitUser, readToken } from './sessions';

export const accounts: Feature = [signUp, signIn, signOut];
