import { conflict, invalid } from '@retail-merchant/core';
import { skuKey, type ProductDraft } from '@retail-merchant/core/catalog';
import type { StoreReading, StoreWriting } from '../../platform/index';
import { claimPhotos } from '../photos/index';
import { findVariants, type ListedVariantRow } from '../stock/index';

export function describeTakenSku({ sku, productName, onSale }: ListedVariantRow): string {
  if (onSale) return `The SKU ${sku} is already used by ${productName}.`;
  return `The SKU ${sku} belongs to a deleted item of ${productName}. Restore that, or pick another SKU.`;
}

export function requireTaxRate({ store }: StoreReading, taxRateId: string | null | undefined) {
  if (!taxRateId || store.tax.rates.some((rate) => rate.id === taxRateId)) return;
  throw invalid('That tax rate could not be found.', 'taxRateId');
}

/** The rules of a draft that only the database can judge. */
export async function checkAgainstStore(context: StoreWriting, draft: ProductDraft, ownProductId?: string) {
  await claimPhotos(context, 'product', draft.photoIds);
  requireTaxRate(context, draft.taxRateId);
  const keys = draft.variants.map(({ sku }) => skuKey(sku));
  const holders = await findVariants(context, 'skuKey', keys);
  refuseTakenSkus(
    keys.map((key) => holders.get(key)).map((holder) => (holder?.productId === ownProductId ? undefined : holder)),
  );
}

/** Takes, for each of a draft's variants, the other variant that has its SKU. */
export function refuseTakenSkus(holders: (ListedVariantRow | undefined)[]) {
  const taken = holders.flatMap((holder, at) =>
    holder ? [[`variants.${at}.sku`, describeTakenSku(holder)] as const] : [],
  );
  if (taken[0]) throw conflict('SKU_TAKEN', taken[0][1], { fields: Object.fromEntries(taken) });
}
