import type { ProductFilter } from '@retail-merchant/core/catalog';
import { formWith, type Shop } from './shop';

type Caller = Pick<Shop, 'call'>;
type Content = string | Uint8Array;

function formOf(content: Content, choices: object) {
  const form = formWith(content, 'catalog.csv');
  for (const [name, value] of Object.entries(choices)) {
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return form;
}

export const preview = (shop: Caller, content: Content, choices = {}) =>
  shop.call('imports.preview', formOf(content, choices));

export const previewCustomers = (shop: Caller, content: Content, choices = {}) =>
  shop.call('imports.previewCustomers', formOf(content, choices));

/** For a file of one part. */
export async function importFile(shop: Caller, content: Content, choices = {}) {
  return shop.call('imports.commit', { id: (await preview(shop, content, choices)).id });
}

export const productsOf = async (shop: Caller, filter: ProductFilter = {}) =>
  (await shop.call('products.list', { limit: 200, ...filter })).items;

export const skusOf = async (shop: Caller) =>
  (await productsOf(shop)).flatMap(({ variants }) => variants.map(({ sku }) => sku));
