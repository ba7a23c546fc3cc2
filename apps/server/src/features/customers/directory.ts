import { invalid, notFound } from '@retail-merchant/core';
import type { Customer, CustomerDetails } from '@retail-merchant/core/customers';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { insertRows, newId, prepared, type Db, type StoreReading, type StoreWriting } from '../../platform/index';

const customersOf = (db: Db, storeId: string) =>
  db
    .selectFrom('customers')
    .select(['id', 'storeId', 'name', 'phone', 'email', 'loyaltyPoints'])
    .where('storeId', '=', storeId);

const findByPhone = prepared((db, { storeId, phone }: { storeId: string; phone: string }) =>
  customersOf(db, storeId).where('phone', '=', phone),
);

/** E.164 where the number can be read in the store's country, and otherwise as it was typed. */
function normalizePhone(typed: string, country: string | null): string {
  const defaultCountry = country !== null && isSupportedCountry(country) ? country : undefined;
  const parsed = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  return parsed?.isPossible() ? parsed.number : typed;
}

export async function loadCustomer({ db, store }: StoreReading, id: string): Promise<Customer> {
  return customersOf(db, store.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('customer'));
}

/** Found by phone, or else by email. A known customer gains a missing contact, and nothing is overwritten. */
export async function findOrCreateCustomer(tx: StoreWriting, details: CustomerDetails): Promise<Customer> {
  const { db, store } = tx;
  const phone = details.phone ? normalizePhone(details.phone, store.country) : null;
  const email = details.email || null;
  if (!phone && !email) throw invalid('Give the customer’s phone number or email address.', 'customer.phone');

  let [known] = phone ? await findByPhone(db, { storeId: store.id, phone }) : [];
  if (!known && email) [known] = await customersOf(db, store.id).where('email', '=', email).limit(1).execute();
  if (!known) {
    const customer = { id: newId(), storeId: store.id, name: details.name, phone, email, loyaltyPoints: 0 };
    await insertRows(db, 'customers', [{ ...customer, createdAt: tx.now }]);
    return customer;
  }

  const contacts = { phone: known.phone ?? phone, email: known.email ?? email };
  if (contacts.phone !== known.phone || contacts.email !== known.email) {
    await db
      .updateTable('customers')
      .set(contacts)
      .where('storeId', '=', store.id)
      .where('id', '=', known.id)
      .execute();
  }
  return { ...known, ...contacts };
}
