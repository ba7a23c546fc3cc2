import { invalid } from '@retail-merchant/core';
import { DEFAULT_ROLES } from '@retail-merchant/core/access';
import { repeatedPositions } from '@retail-merchant/core/collections';
import { NEW_STORE_THRESHOLD } from '@retail-merchant/core/stores';
import { fold } from '@retail-merchant/core/text';
import { getCountry, getCountryForTimezone } from 'countries-and-timezones';
import type { Updateable } from 'kysely';
import {
  answeredOnce,
  flag,
  handle,
  insertRows,
  newId,
  newSecret,
  sha256,
  toJson,
  type StoreWriting,
} from '../../platform/index';
import { presentStore } from './memberships';
import type { StoreRow } from './tables';

export const createStore = handle('stores.create', async (tx, input) => {
  if (input.country && !getCountry(input.country)) throw invalid('That is not a country’s code.', 'country');
  const store: StoreRow = {
    ...input,
    id: newId(),
    country: input.country ?? getCountryForTimezone(input.timezone)?.id ?? null,
    defaultThreshold: NEW_STORE_THRESHOLD,
    tax: toJson({ pricesIncludeTax: false, rates: [] }),
    channelKeyHash: null,
    createdAt: tx.now,
  };
  await insertRows(tx.db, 'stores', [store]);

  const ownerRoleId = newId();
  const roles = DEFAULT_ROLES.map(({ name, isOwner, permissions }) => ({
    storeId: store.id,
    id: isOwner ? ownerRoleId : newId(),
    name,
    isOwner: flag(isOwner),
    permissions: toJson([...permissions]),
  }));
  await insertRows(tx.db, 'roles', roles);

  const user = await tx.db.selectFrom('users').selectAll().where('id', '=', tx.user.id).executeTakeFirstOrThrow();
  await insertRows(tx.db, 'members', [
    {
      storeId: store.id,
      id: newId(),
      userId: user.id,
      email: user.email,
      name: user.name || user.email,
      roleId: ownerRoleId,
      status: 'active',
      createdAt: tx.now,
    },
  ]);
  tx.announce('access');
  return presentStore(store);
});

export const rotateChannelKey = handle('stores.rotateChannelKey', {
  recall: answeredOnce,
  async run(tx) {
    // 256 random bits cannot be guessed, so a fast hash is enough.
    const key = `rmk_${newSecret()}`;
    await updateStore(tx, { channelKeyHash: sha256(key) });
    return { key };
  },
});

export const setTax = handle('stores.setTax', async (tx, { pricesIncludeTax, rates }) => {
  const [repeated] = repeatedPositions(rates.map(({ name }) => fold(name)));
  if (repeated !== undefined) throw invalid('Two rates cannot have the same name.', `rates.${repeated}.name`);
  // A rate that keeps its name keeps its id, and so its products.
  const idOf = (name: string) => tx.store.tax.rates.find((rate) => fold(rate.name) === fold(name))?.id ?? newId();
  const tax = { pricesIncludeTax, rates: rates.map((rate) => ({ id: idOf(rate.name), ...rate })) };
  return updateStore(tx, { tax: toJson(tax) });
});

async function updateStore(tx: StoreWriting, changes: Updateable<StoreRow>) {
  const update = tx.db.updateTable('stores').set(changes).where('id', '=', tx.store.id);
  tx.announce('store');
  return presentStore(await update.returningAll().executeTakeFirstOrThrow());
}
