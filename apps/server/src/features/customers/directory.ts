import { invalid, notFound } from '@retail-merchant/core';
import type { Customer, CustomerDetails } from '@retail-merchant/core/customers';
import { foldLoosely, sortKey } from '@retail-merchant/core/text';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { flag, newId, prepared, upsertRows, type Db, type StoreReading, type StoreWriting } from '../../platform/index';
import type { CustomerRow } from './tables';

export const customersOf = (db: Db, storeId: string) =>
  db.selectFrom('customers as c').selectAll().where('storeId', '=', storeId);

export function presentCustomer({
  id,
  storeId,
  name,
  phone,
  email,
  loyaltyPoints,
  acceptsOffers,
  textsStopped,
}: CustomerRow): Customer {
  return {
    id,
    storeId,
    name,
    phone,
    email,
    loyaltyPoints,
    acceptsOffers: acceptsOffers === 1,
    textsStopped: textsStopped === 1,
  };
}

const byPhone = prepared((db, { storeId, phone }: { storeId: string; phone: string }) =>
  customersOf(db, storeId).where('phone', '=', phone),
);

export async function findByPhone({ db, store }: StoreReading, phone: string | null): Promise<Customer | undefined> {
  return phone ? (await byPhone(db, { storeId: store.id, phone })).map(presentCustomer)[0] : undefined;
}

/** E.164 where the number can be read in the store's country, and otherwise as it was typed. */
export function normalizePhone({ store: { country } }: StoreReading, typed: string | null | undefined): string | null {
  if (!typed) return null;
  const defaultCountry = country !== null && isSupportedCountry(country) ? country : undefined;
  const parsed = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  return parsed?.isPossible() ? parsed.number : typed;
}

export async function loadCustomer({ db, store }: StoreReading, id: string): Promise<Customer> {
  return presentCustomer(
    await customersOf(db, store.id)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('customer')),
  );
}

export const newCustomer = ({ store }: StoreReading, name: string): Customer => ({
  id: newId(),
  storeId: store.id,
  name,
  phone: null,
  email: null,
  loyaltyPoints: 0,
  acceptsOffers: false,
  textsStopped: false,
});

export async function writeCustomers(tx: StoreWriting, customers: readonly Customer[]) {
  const rows = customers.map((customer) => ({
    ...customer,
    acceptsOffers: flag(customer.acceptsOffers),
    textsStopped: flag(customer.textsStopped),
    sortName: sortKey(customer.name),
    searchText: foldLoosely([customer.name, customer.phone, customer.email].join(' ')),
    createdAt: tx.now,
  }));
  await upsertRows(tx.db, 'customers', rows, {
    key: ['storeId', 'id'],
    replace: ['name', 'phone', 'email', 'acceptsOffers', 'textsStopped', 'sortName', 'searchText'],
  });
  tx.announce('customers');
}

export async function writeCustomer(tx: StoreWriting, customer: Customer): Promise<Customer> {
  await writeCustomers(tx, [customer]);
  return customer;
}

/** Those who have the phone or the email of one of these people, or the name of one who has neither. */
export async function findCustomersLike(
  { db, store }: StoreReading,
  people: Pick<Customer, 'name' | 'phone' | 'email'>[],
) {
  const wanted = {
    phone: people.flatMap(({ phone }) => phone ?? []),
    email: people.flatMap(({ email }) => email ?? []),
    sortName: people.flatMap(({ name, phone, email }) => (phone || email ? [] : sortKey(name))),
  };
  const withAny = (column: keyof typeof wanted) => customersOf(db, store.id).where(column, 'in', wanted[column]);
  const rows = await withAny('phone').union(withAny('email')).union(withAny('sortName')).execute();
  return rows.map(presentCustomer);
}

export async function changeCustomer(
  tx: StoreWriting,
  id: string,
  changes: Partial<Pick<Customer, 'acceptsOffers' | 'textsStopped'>>,
) {
  return writeCustomer(tx, { ...(await loadCustomer(tx, id)), ...changes });
}

/** Found by phone, or else by email. A known customer gains a missing contact, and nothing is overwritten. */
export async function findOrCreateCustomer(tx: StoreWriting, details: CustomerDetails): Promise<Customer> {
  const [phone, email] = [normalizePhone(tx, details.phone), details.email ?? null];
  if (!phone && !email) throw invalid('Give the customer’s phone number or email address.', 'customer.phone');

  let known = await findByPhone(tx, phone);
  if (!known && email)
    [known] = (await customersOf(tx.db, tx.store.id).where('email', '=', email).limit(1).execute()).map(
      presentCustomer,
    );
  const customer = known ?? newCustomer(tx, details.name);
  const contacts = { phone: customer.phone ?? phone, email: customer.email ?? email };
  if (contacts.phone === customer.phone && contacts.email === customer.email) return customer;
  return writeCustomer(tx, { ...customer, ...contacts });
}

/** Someone at the counter, who may give no way to reach them. */
export function meetCustomer(tx: StoreWriting, details: CustomerDetails): Promise<Customer> {
  return details.phone || details.email
    ? findOrCreateCustomer(tx, details)
    : writeCustomer(tx, newCustomer(tx, details.name));
}
