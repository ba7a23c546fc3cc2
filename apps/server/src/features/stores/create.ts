import { forbidden } from '@retail-merchant/core';
import { DEFAULT_ROLES } from '@retail-merchant/core/access';
import { NEW_STORE_SETTINGS } from '@retail-merchant/core/stores';
import { getCountryForTimezone } from 'countries-and-timezones';
import { flag, handle, insertRows, newId, toJson, type Reading } from '../../platform/index';
import { membershipsOf, presentStore } from './memberships';
import { checkCountry } from './settings';
import { NOT_INVITED, personOf } from './staff';
import type { StoreRow } from './tables';

declare module '../../platform/pipeline/context' {
  interface Events {
    'store.created': Record<string, never>;
  }
}

/** Being invited to work in a shop is no licence to open another on its closed server. */
async function mayOpenStore({ db, services }: Reading, userId: string) {
  if (services.settings.SIGN_UP === 'open') return true;
  const owned = membershipsOf(db, userId).where('m.status', '=', 'active').where('r.isOwner', '=', 1);
  return (
    !!(await owned.executeTakeFirst()) || !(await db.selectFrom('stores').select('id').limit(1).executeTakeFirst())
  );
}

export const createStore = handle('stores.create', async (tx, input) => {
  if (!(await mayOpenStore(tx, tx.user.id)))
    throw forbidden('On this server only an Owner can add a store. Ask for an invitation.');
  checkCountry(input.country);
  const store: StoreRow = {
    ...input,
    ...NEW_STORE_SETTINGS,
    id: newId(),
    country: input.country ?? getCountryForTimezone(input.timezone)?.id ?? null,
    tax: toJson({ pricesIncludeTax: false, rates: [] }),
    channelKeyHash: null,
    createdAt: tx.now,
  };
  await insertRows(tx.db, 'stores', [store]);

  const roles = DEFAULT_ROLES.map(({ name, isOwner, permissions }) => ({
    storeId: store.id,
    id: newId(),
    name,
    isOwner: flag(isOwner),
    permissions: toJson([...permissions]),
    retired: flag(false),
  }));
  await insertRows(tx.db, 'roles', roles);

  const roleId = roles.find((role) => role.isOwner)?.id ?? '';
  const owner = { storeId: store.id, id: newId(), roleId, ...(await personOf(tx, tx.user.id)), ...NOT_INVITED };
  await insertRows(tx.db, 'members', [{ ...owner, status: 'active', createdAt: tx.now }]);
  tx.announce('access');
  await (await tx.enterStore(store.id)).emit('store.created', {});
  return presentStore(store);
});
