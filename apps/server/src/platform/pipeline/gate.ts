import { forbidden, invalid, signedOut, type CallSpec } from '@retail-merchant/core';
import { can, describeMissing, type Access, type Rights } from '@retail-merchant/core/access';
import type { Callers, Gate, Reading } from './context';

export interface Credentials {
  token: string | undefined;
  storeId: string | undefined;
  clientAddress: string;
}

/** Lets a channel or a job through: they act for the store itself. */
export function requireAccess(member: Rights | null, access: Access) {
  if (member && !can(member, access)) throw forbidden(describeMissing(access));
}

/** Finds the caller as the database has them now, and checks their permission. */
export type Admit = (context: Reading) => Promise<Callers[keyof Callers]>;

/** Reads the credentials once, and gives a check that can be repeated inside the transaction. */
export async function admission(
  gate: Gate,
  context: Reading,
  spec: CallSpec,
  credentials: Credentials,
): Promise<Admit> {
  const { token, storeId, clientAddress } = credentials;
  if (spec.scope === 'public') return async () => ({ clientAddress });
  if (spec.scope === 'channel') return (current) => gate.channel(current, token ?? '');
  if (!token) throw signedOut();
  const user = await gate.readToken(context, token);
  if (spec.scope !== 'store') return (current) => gate.user(current, user);
  if (!storeId) throw invalid('Name the store in the X-Store-Id header.');
  return async (current) => {
    const caller = await gate.member(current, user, storeId);
    requireAccess(caller.member, spec.permission);
    return caller;
  };
}
