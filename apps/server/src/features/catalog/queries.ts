import { notFound, type Page, type PageInput } from '@retail-merchant/core';
import { barcodeKey, skuKey, type Product, type ProductFilter } from '@retail-merchant/core/catalog';
import { groupBy } from '@retail-merchant/core/collections';
import { photoUrl } from '@retail-merchant/core/photos';
import { searchWords, sortKey } from '@retail-merchant/core/text';
import type { InferResult } from 'kysely';
import {
  containsText,
  flag,
  fromJson,
  handle,
  paginate,
  prepared,
  wholeList,
  type Recall,
  type StoreReading,
} from '../../platform/index';
import { isLowStock, listedVariants, presentListedVariant, presentVariant, stockedVariants } from '../stock/index';

const MAX_LOOKUP_MATCHES = 200;

const productsOf = ({ db, store }: StoreReading) =>
  db
    .selectFrom('products as p')
    .select(['p.id', 'p.name', 'p.description', 'p.category', 'p.taxRateId', 'p.photoIds', 'p.optionNames'])
    .select(['p.archived', 'p.revision', 'p.sortName'])
    .where('p.storeId', '=', store.id);

const variantsOf = prepared((db, { storeId, productIds }: { storeId: string; productIds: string[] }) =>
  stockedVariants(db, storeId).where('v.productId', 'in', productIds).where('v.retired', '=', 0).orderBy('v.position'),
);

async function presentProducts(context: StoreReading, rows: InferResult<ReturnType<typeof productsOf>>) {
  const storeId = context.store.id;
  const variants = await variantsOf(context.db, { storeId, productIds: rows.map(({ id }) => id) });
  const byProduct = groupBy(variants, (variant) => variant.productId);
  return rows.map((row): Product => {
    const photoIds = fromJson(row.photoIds);
    return {
      id: row.id,
      storeId,
      name: row.name,
      description: row.description,
      category: row.category,
      taxRateId: row.taxRateId,
      photoIds,
      photoUrls: photoIds.map((photoId) => photoUrl(photoId)),
      optionNames: fromJson(row.optionNames),
      archived: row.archived === 1,
      revision: row.revision,
      variants: (byProduct.get(row.id) ?? []).map((variant) => presentVariant(context, variant)),
    };
  });
}

export async function loadProducts(context: StoreReading, ids: string[]): Promise<Product[]> {
  return presentProducts(context, await productsOf(context).where('p.id', 'in', ids).execute());
}

/** The products on sale whose names sort the same as one of these. */
export async function productIdsNamed(context: StoreReading, names: string[]): Promise<string[]> {
  const named = matching(context, {}).clearSelect().select('p.id').where('p.sortName', 'in', names.map(sortKey));
  return (await named.execute()).map(({ id }) => id);
}

export async function loadProduct(context: StoreReading, id: string): Promise<Product> {
  const [product] = await loadProducts(context, [id]);
  if (!product) throw notFound('product');
  return product;
}

export const recallProduct: Recall<StoreReading, Product> = { keep: (product) => product.id, answer: loadProduct };

function matching(context: StoreReading, filter: ProductFilter) {
  const { db, store } = context;
  let query = productsOf(context).where('p.archived', '=', flag(filter.archived ?? false));
  for (const word of searchWords(filter.search ?? '')) query = query.where(containsText('p.searchText', word));
  if (filter.category) query = query.where('p.category', '=', filter.category);
  if (filter.lowStock) {
    query = query.where(
      'p.id',
      'in',
      stockedVariants(db, store.id).clearSelect().select('v.productId').where(isLowStock),
    );
  }
  return query;
}

export async function findProducts(context: StoreReading, filter: PageInput & ProductFilter): Promise<Page<Product>> {
  const page = await paginate(matching(context, filter), filter, { by: { 'p.sortName': 'text', 'p.id': 'text' } });
  return { ...page, items: await presentProducts(context, page.items) };
}

export const getProduct = handle('products.get', (context, { id }) => loadProduct(context, id));

export const listProducts = handle('products.list', findProducts);

export const listProductIds = handle('products.ids', async (context, filter) => {
  const all = matching({ ...context, db: context.services.longReader }, filter)
    .clearSelect()
    .select('p.id');
  return { ids: (await all.execute()).map(({ id }) => id) };
});

export const listCategories = handle('products.categories', async (context, input) => {
  const categories = productsOf(context)
    .clearSelect()
    .select('p.category')
    .distinct()
    .where('p.archived', '=', 0)
    .where('p.category', '>', '');
  const page = await paginate(categories, input, { by: { 'p.category': 'text' } });
  return { ...page, items: page.items.map(({ category }) => ({ name: category })) };
});

const findByCode = prepared((db, { storeId, sku, barcode }: { storeId: string; sku: string; barcode: string }) => {
  const ids = db.selectFrom('variants').select('id').where('storeId', '=', storeId);
  return listedVariants(db, storeId)
    .where('v.id', 'in', ids.where('skuKey', '=', sku).unionAll(ids.where('barcodeKey', '=', barcode)))
    .where('l.onSale', '=', 1)
    .limit(MAX_LOOKUP_MATCHES);
});

export const lookUpVariants = handle('variants.lookup', async (context, { code }) => {
  const find = (sku: string) => findByCode(context.db, { storeId: context.store.id, sku, barcode: barcodeKey(code) });
  let rows = await find(skuKey(code));
  // Many shops use the UPC as the SKU, and a scanner may report either of its forms.
  if (rows.length === 0 && /^0?\d{12}$/.test(code)) rows = await find(code.length === 12 ? `0${code}` : code.slice(1));
  return wholeList(rows.map((row) => presentListedVariant(context, row)));
});
