import type { JSONWebKeySet } from 'jose';
import { handle, type Feature, type Settings } from '../../platform/index';
import { changePassword, deleteAccount, getAccount, listDevices, signOut, signOutDevice } from './account';
import { signInWithApple } from './apple';
import { pruneAccounts } from './prune';
import { mailReset, requestReset, resetPassword } from './reset';
import { signIn, signUp } from './sign-in';
import { needsInvitation } from './users';

export { createResetLink } from './reset';
export { admitUser, readToken } from './sessions';

const options = handle('auth.options', async (context) => ({
  appleSignIn: !!context.services.settings.APPLE_CLIENT_ID,
  sendsEmail: context.services.mailer !== null,
  needsInvitation: await needsInvitation(context),
}));

export const accounts = (settings: Settings, appleKeys?: JSONWebKeySet): Feature => [
  options,
  signUp,
  signIn,
  signInWithApple(settings.APPLE_CLIENT_ID, appleKeys),
  requestReset,
  mailReset,
  resetPassword,
  signOut,
  getAccount,
  listDevices,
  signOutDevice,
  changePassword,
  deleteAccount,
  pruneAccounts,
];
