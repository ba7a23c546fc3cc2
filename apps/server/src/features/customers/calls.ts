import { conflict, type ParsedInput } from '@retail-merchant/core';
import { searchWords } from '@retail-merchant/core/text';
import { containsText, handle, paginate, type StoreReading } from '../../platform/index';
import {
  changeCustomer,
  presentCustomer,
  customersOf,
  findByPhone,
  loadCustomer,
  newCustomer,
  normalizePhone,
  writeCustomer,
} from './directory';

const PHONE_LIKE = /^[\d\s()+.-]*\d{3}[\d\s()+.-]*$/;

export async function findCustomers({ db, store }: StoreReading, { search, ...input }: ParsedInput<'customers.list'>) {
  // A number is kept in E.164, but typed with its spaces and its leading zero.
  const words =
    search && PHONE_LIKE.test(search) ? [search.replace(/\D/g, '').replace(/^0+/, '')] : searchWords(search ?? '');
  let matching = customersOf(db, store.id);
  for (const word of words) matching = matching.where(containsText('c.searchText', word));
  const page = await paginate(matching, input, { by: { 'c.sortName': 'text', 'c.id': 'text' } });
  return { ...page, items: page.items.map(presentCustomer) };
}

export const listCustomers = handle('customers.list', findCustomers);

export const getCustomer = handle('customers.get', (context, { id }) => loadCustomer(context, id));

export const saveCustomer = handle('customers.save', {
  recall: { keep: (customer) => customer.id, answer: loadCustomer },
  async run(tx, { id, name, email, ...details }) {
    const customer = id ? await loadCustomer(tx, id) : newCustomer(tx, name);
    const phone = normalizePhone(tx, details.phone);
    const holder = await findByPhone(tx, phone);
    if (holder && holder.id !== customer.id) {
      const message = `${holder.name} has this number already.`;
      throw conflict('PHONE_TAKEN', message, { fields: { phone: message } });
    }
    return writeCustomer(tx, {
      ...customer,
      name,
      phone,
      email: email ?? null,
      textsStopped: customer.textsStopped && phone === customer.phone,
    });
  },
});

export const setConsent = handle('customers.setConsent', (tx, { id, acceptsOffers }) =>
  changeCustomer(tx, id, { acceptsOffers }),
);
