import { conflict, invalid } from '@retail-merchant/core';
import { repeatedPositions } from '@retail-merchant/core/collections';
import { fold } from '@retail-merchant/core/text';
import { getCountry } from 'countries-and-timezones';
import type { Updateable } from 'kysely';
import { answeredOnce, handle, newId, newSecret, sha256, toJson, type StoreWriting } from '../../platform/index';
import { logActivity } from './activity';
import { presentStore } from './memberships';
import type { StoreRow } from './tables';

export function checkCountry(code: string | null | undefined) {
  if (code && !getCountry(code)) throw invalid('That is not a country’s code.', 'country');
}

export async function updateStore(tx: StoreWriting, changes: Updateable<StoreRow>) {
  const update = tx.db.updateTable('stores').set(changes).where('id', '=', tx.store.id);
  tx.announce('store');
  return presentStore(await update.returningAll().executeTakeFirstOrThrow());
}

const SETTING_NAMES = {
  name: 'Store name',
  address: 'Address',
  currency: 'Currency',
  timezone: 'Time zone',
  country: 'Country',
  defaultThreshold: 'Low-stock default',
  returnWindowDays: 'Return window',
  taxId: 'Tax id',
  receiptFooter: 'Receipt footer',
  pointValueCents: 'A point’s value, in minor units',
} as const;

export const updateSettings = handle('stores.update', async (tx, changes) => {
  const { db, store } = tx;
  const settings = Object.keys(SETTING_NAMES) as (keyof typeof SETTING_NAMES)[];
  const changed = settings.filter((setting) => changes[setting] !== undefined && changes[setting] !== store[setting]);
  if (changed.length === 0) return store;
  checkCountry(changes.country);
  if (
    changed.includes('currency') &&
    (await db.selectFrom('products').select('id').where('storeId', '=', store.id).limit(1).executeTakeFirst())
  ) {
    const message = 'The currency is fixed once the store has a product.';
    throw conflict('CURRENCY_FIXED', message, { fields: { currency: message } });
  }
  const show = (value: unknown) => String(value ?? '') || 'none';
  const describe = (setting: (typeof changed)[number]) => `From ${show(store[setting])} to ${show(changes[setting])}`;
  await logActivity(
    tx,
    ...changed.map((setting) => ({
      kind: 'setting' as const,
      subject: SETTING_NAMES[setting],
      change: describe(setting),
    })),
  );
  return updateStore(tx, changes);
});

export const rotateChannelKey = handle('stores.rotateChannelKey', {
  recall: answeredOnce,
  async run(tx) {
    // 256 random bits cannot be guessed, so a fast hash is enough.
    const key = `rmk_${newSecret()}`;
    await updateStore(tx, { channelKeyHash: sha256(key) });
    await logActivity(tx, {
      kind: 'setting',
      subject: 'Channel key',
      change: tx.store.hasChannelKey ? 'Replaced' : 'Made',
    });
    return { key };
  },
});

export const setTax = handle('stores.setTax', async (tx, { pricesIncludeTax, rates }) => {
  const [repeated] = repeatedPositions(rates.map(({ name }) => fold(name)));
  if (repeated !== undefined) throw invalid('Two rates cannot have the same name.', `rates.${repeated}.name`);
  const unclaimed = new Map(tx.store.tax.rates.map((rate) => [rate.id, fold(rate.name)]));
  const claim = (id: string | undefined) => (id && unclaimed.delete(id) ? id : undefined);
  const idNamed = (name: string) => [...unclaimed].find(([, known]) => known === fold(name))?.[0];
  const tax = {
    pricesIncludeTax,
    rates: rates
      .map((rate) => ({ ...rate, id: claim(rate.id) }))
      .map((rate) => ({ ...rate, id: rate.id ?? claim(idNamed(rate.name)) ?? newId() })),
  };
  const named = rates.map(({ name, percent }) => `${name} ${percent}%`).join(', ');
  await logActivity(tx, {
    kind: 'setting',
    subject: 'Tax',
    change: named ? `${named}, ${pricesIncludeTax ? 'included in' : 'added to'} prices` : 'Turned off',
  });
  return updateStore(tx, { tax: toJson(tax) });
});
