import { conflict, notFound, type ShortVariant } from '@retail-merchant/core';
import { can, COST_READERS } from '@retail-merchant/core/access';
import { indexBy } from '@retail-merchant/core/collections';
import { variantName, type ListedVariant, type Variant } from '@retail-merchant/core/stock';
import type { InferResult } from 'kysely';
import { fromJson, prepared, type Db, type StoreReading } from '../../platform/index';

/** A store's variants, each with its stock level. */
export const stockedVariants = (db: Db, storeId: string) =>
  db
    .selectFrom('variants as v')
    .innerJoin('stockLevels as l', (join) =>
      join.onRef('l.storeId', '=', 'v.storeId').onRef('l.variantId', '=', 'v.id'),
    )
    .select([
      'v.id',
      'v.productId',
      'v.position',
      'v.sku',
      'v.originalSku',
      'v.barcode',
      'v.optionValues',
      'v.priceCents',
      'v.costCents',
    ])
    .select(['l.stock', 'l.heldForOrders', 'l.lowStockThreshold', 'l.tracked', 'l.onSale', 'l.lowAlerted'])
    .select(['l.needsRecount', 'l.movementCount'])
    .where('v.storeId', '=', storeId);

/** The same, with what is needed of their products. */
export const listedVariants = (db: Db, storeId: string) =>
  stockedVariants(db, storeId)
    .innerJoin('products as p', (join) => join.onRef('p.storeId', '=', 'v.storeId').onRef('p.id', '=', 'v.productId'))
    .select(['p.name as productName', 'p.category', 'p.taxRateId', 'p.photoIds', 'v.skuKey']);

export type VariantRow = InferResult<ReturnType<typeof stockedVariants>>[number];
export type ListedVariantRow = InferResult<ReturnType<typeof listedVariants>>[number];

const findBy = {
  id: prepared((db, { storeId, keys }: { storeId: string; keys: string[] }) =>
    listedVariants(db, storeId).where('v.id', 'in', keys),
  ),
  skuKey: prepared((db, { storeId, keys }: { storeId: string; keys: string[] }) =>
    listedVariants(db, storeId).where('v.skuKey', 'in', keys),
  ),
};

/** The variants that the store has among these, archived ones included. */
export async function findVariants({ db, store }: StoreReading, by: keyof typeof findBy, keys: string[]) {
  return indexBy(await findBy[by](db, { storeId: store.id, keys }), (row) => row[by]);
}

export async function loadVariant(context: StoreReading, id: string) {
  const variant = (await findVariants(context, 'id', [id])).get(id);
  if (!variant) throw notFound('product');
  return variant;
}

/** Gives each item its variant, and refuses if one is unknown. */
export async function loadVariants<Item extends { variantId: string }>(context: StoreReading, items: readonly Item[]) {
  const found = await findVariants(
    context,
    'id',
    items.map((item) => item.variantId),
  );
  return items.map((item) => {
    const variant = found.get(item.variantId);
    if (!variant) throw notFound('product');
    return Object.assign({}, item, { variant });
  });
}

export function presentVariant({ member }: StoreReading, row: VariantRow): Variant {
  return {
    id: row.id,
    productId: row.productId,
    sku: row.sku,
    originalSku: row.originalSku,
    barcode: row.barcode,
    optionValues: fromJson(row.optionValues),
    priceCents: row.priceCents,
    costCents: member && can(member, COST_READERS) ? row.costCents : null,
    tracked: row.tracked === 1,
    stock: row.stock,
    lowStockThreshold: row.lowStockThreshold,
    lowAlerted: row.lowAlerted === 1,
    heldForOrders: row.heldForOrders,
    needsRecount: row.needsRecount === 1,
  };
}

export function presentListedVariant(context: StoreReading, row: ListedVariantRow): ListedVariant {
  // On Node 20, a spread that is followed by new fields costs more than the whole query.
  return Object.assign(presentVariant(context, row), {
    productName: row.productName,
    category: row.category,
    taxRateId: row.taxRateId,
    photoId: fromJson(row.photoIds)[0] ?? null,
    archived: row.onSale === 0,
  });
}

export const nameOf = (row: ListedVariantRow) =>
  variantName({ productName: row.productName, optionValues: fromJson(row.optionValues) });

/** Takes one entry for each variant. */
function shortOf(wanted: readonly { variant: ListedVariantRow; qty: number }[]): ShortVariant[] {
  return wanted
    .filter(({ variant, qty }) => variant.tracked && qty > variant.stock)
    .map(({ variant, qty }) => ({
      variantId: variant.id,
      sku: variant.sku,
      name: nameOf(variant),
      wanted: qty,
      available: variant.stock,
    }));
}

export function requireStock(wanted: readonly { variant: ListedVariantRow; qty: number }[]) {
  const short = shortOf(wanted);
  const [first, ...others] = short;
  if (!first) return;
  const more = others.length > 0 ? ` ${others.length} more ${others.length === 1 ? 'is' : 'are'} short too.` : '';
  const message = `Not enough ${first.name}: ${first.wanted} wanted, ${first.available} in stock.${more}`;
  throw conflict('INSUFFICIENT_STOCK', message, { short });
}
