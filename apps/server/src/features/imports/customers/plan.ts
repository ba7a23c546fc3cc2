import type { Customer } from '@retail-merchant/core/customers';
import type { CustomerPreviewRow } from '@retail-merchant/core/imports';
import { fold } from '@retail-merchant/core/text';
import type { Cell, StoreReading, StoreWriting } from '../../../platform/index';
import { findCustomersLike, newCustomer, normalizePhone, writeCustomers } from '../../customers/index';
import type { FileCustomer } from './read';

type Contacts = Pick<Customer, 'name' | 'phone' | 'email'>;

/** Someone is known by their phone or their email, and only failing both by their name. */
const marksOf = ({ name, phone, email }: Contacts) =>
  phone || email
    ? [phone && `phone ${phone}`, email && `email ${email}`].flatMap((mark) => mark || [])
    : [`name ${fold(name)}`];

/** A known customer gains a missing contact. Nothing is overwritten, so an old file cannot undo a withdrawn consent. */
export async function planCustomers(context: StoreReading, part: FileCustomer[]) {
  const read = part.map((source) => ({
    source,
    name: source.name,
    phone: normalizePhone(context, source.phone),
    email: source.email || null,
  }));
  const known = new Map<string, Customer>();
  const remember = (customer: Customer) => marksOf(customer).forEach((mark) => known.set(mark, customer));
  const sound = read.filter(({ source }) => source.errors.length === 0);
  (await findCustomersLike(context, sound)).forEach(remember);
  const toWrite = new Map<string, Customer>();

  function judge({ source, ...given }: (typeof read)[number]): Pick<CustomerPreviewRow, 'outcome' | 'changes'> {
    if (source.errors.length > 0) return { outcome: 'error', changes: [] };
    // Two numbers with one email address are two people.
    const match = marksOf(given)
      .map((mark) => known.get(mark))
      .find((one) => one && (!one.phone || !given.phone || one.phone === given.phone));
    const { acceptsOffers, textsStopped } = source;
    const customer = match ?? { ...newCustomer(context, given.name), ...given, acceptsOffers, textsStopped };
    const changes = (['phone', 'email'] as const).flatMap((field) => {
      const gained = !customer[field] && given[field];
      if (!gained) return [];
      customer[field] = gained;
      return { label: field === 'phone' ? 'Phone' : 'Email', from: '', to: gained };
    });
    remember(customer);
    if (match) source.notes.push(`This is ${match.name}, who is not added twice.`);
    if (!match || changes.length > 0) toWrite.set(customer.id, customer);
    return { outcome: !match ? 'create' : changes.length > 0 ? 'update' : 'unchanged', changes };
  }

  const rows = read.map((one): CustomerPreviewRow => {
    const { name, phone, email, source } = one;
    const { row, acceptsOffers, errors, notes } = source;
    return { row, ...judge(one), name, phone, email, acceptsOffers, errors, notes };
  });
  return {
    rows,
    errorLines: () =>
      part
        .filter(({ errors }) => errors.length > 0)
        .map(({ row, errors, name, phone, email, written }): [number, ...Cell[]] => [
          row,
          errors.join(' '),
          name,
          phone,
          email,
          ...written,
        ]),
    async apply(tx: StoreWriting) {
      await writeCustomers(tx, [...toWrite.values()]);
      const customersCreated = rows.filter(({ outcome }) => outcome === 'create').length;
      return { customersCreated, customersUpdated: toWrite.size - customersCreated };
    },
  };
}
