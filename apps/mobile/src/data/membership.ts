import { LIMITS } from '@retail-merchant/core';
import { can, type Access } from '@retail-merchant/core/access';
import type { Membership } from '@retail-merchant/core/stores';
import { createContext, use, useEffect, useRef } from 'react';
import { forgetStoreData, queryClient } from './cache';
import { useAnswer } from './calls';
import { chooseStore, useSession } from './session';

export const CurrentMembership = createContext<Membership | undefined>(undefined);

/** The signed-in person's stores, and the one that is open: the last they chose, or else their first. */
export function useMemberships() {
  const { account, storeId } = useSession();
  const query = useAnswer('stores.mine', { limit: LIMITS.pageRows }, { enabled: !!account });
  const all = account && query.data?.items;
  const current = all?.find(({ store }) => store.id === storeId);
  const fallbackId = current ? undefined : all?.[0]?.store.id;
  useEffect(() => {
    if (fallbackId) chooseStore(fallbackId);
  }, [fallbackId]);
  return { query, all, current, isKnown: !account || (!!all && !fallbackId) };
}

/** What was fetched with other rights than the member has now must not stay on screen. */
export function useForgetOnRoleChange() {
  const { member } = useMembership();
  const rights = `${member.isOwner} ${member.permissions.join()}`;
  const known = useRef(rights);
  useEffect(() => {
    if (known.current === rights) return;
    known.current = rights;
    void forgetStoreData();
  }, [rights]);
}

export function useMembership(): Membership {
  const membership = use(CurrentMembership);
  if (!membership) throw new Error('This screen needs an open store');
  return membership;
}

/** Opens a store that the person has just made or joined, once it is in their list. */
export async function openNewStore(storeId: string) {
  await queryClient.refetchQueries({ queryKey: ['stores.mine'] });
  chooseStore(storeId);
}

export const useStore = () => useMembership().store;

/** For hiding what a member may not do. The server is what refuses it. */
export function useCan() {
  const { member } = useMembership();
  return (access: Access) => can(member, access);
}
