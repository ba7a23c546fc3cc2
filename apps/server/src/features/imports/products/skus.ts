import { createHash } from 'node:crypto';
import { MAX_SKU_LENGTH, productFields, skuKey, suggestSku } from '@retail-merchant/core/catalog';
import { fold } from '@retail-merchant/core/text';
import { cut, hasLostDigits, passes, shortened } from '../files/cells';
import type { FileProduct } from './file-product';

const TAG_LENGTH = 5;
const ORIGINAL_LENGTH = 200;

const inFileOrder = (products: FileProduct[]) =>
  products
    .flatMap(({ name, rows }) => rows.filter((row) => !row.isSkipped).map((row) => ({ name, row })))
    .sort((a, b) => a.row.row - b.row.row);

const lostDigits = (sku: string) => `A spreadsheet has turned this SKU into ${sku} and lost its digits.`;

/** Our own format's rules: a SKU is right as written, and of two rows with one the first wins. */
export function checkSkus(products: FileProduct[]) {
  const firstRowOf = new Map<string, number>();
  for (const { row } of inFileOrder(products)) {
    const { sku, errors } = row;
    if (hasLostDigits(sku)) errors.push(`${lostDigits(sku)} Format the column as text.`);
    if (row.originalSku) passes(productFields.originalSku, row.originalSku, errors);
    if (!passes(productFields.sku, sku, errors)) continue;
    const first = firstRowOf.get(skuKey(sku));
    if (first) errors.push(`Duplicate SKU: ${sku} is already on row ${first}.`);
    else firstRowOf.set(skuKey(sku), row.row);
  }
}

/**
 * Gives every row a SKU of its own. One that is made up depends on the row alone, never on the store or on the row's
 * place, so the same product has the same SKU in every export and is not imported twice.
 */
export function mendSkus(products: FileProduct[]) {
  const taken = new Set<string>();
  const claim = (sku: string) => productFields.sku.safeParse(sku).success && taken.size < taken.add(skuKey(sku)).size;
  const toMend = inFileOrder(products).filter(({ row }) => hasLostDigits(row.sku) || !claim(row.sku));

  const tries = new Map<string, number>();
  function tagged(stem: string, identity: string): string {
    const attempt = tries.get(identity) ?? 0;
    tries.set(identity, attempt + 1);
    const tag = createHash('sha256').update(`${attempt} ${identity}`).digest('hex').slice(0, TAG_LENGTH).toUpperCase();
    const sku = `${cut(stem, MAX_SKU_LENGTH - TAG_LENGTH - 1).replace(/-$/, '') || 'ITEM'}-${tag}`;
    return claim(sku) ? sku : tagged(stem, identity);
  }

  for (const { name, row } of toMend) {
    const original = cut(row.sku.replace(/[\0\p{Surrogate}]/gu, ''), ORIGINAL_LENGTH);
    const identity = fold([original, name, ...row.optionValues].join('\n'));
    const unspaced = original.replace(/\s+/g, '-');
    const isUsable = original !== '' && !hasLostDigits(original);
    row.originalSku = original;
    if (!isUsable) row.sku = tagged(suggestSku(name.normalize(), row.optionValues), identity);
    else row.sku = claim(unspaced) ? unspaced : tagged(unspaced, identity);
    row.notes.push(original ? `${faultOf(original)} It becomes ${row.sku}.` : 'The SKU is blank, so one is made up.');
  }
}

function faultOf(sku: string): string {
  if (hasLostDigits(sku)) return lostDigits(sku);
  const fault =
    sku.length > MAX_SKU_LENGTH ? 'is too long' : /\s/.test(sku) ? 'has spaces' : 'is on an earlier row too';
  return `The SKU “${shortened(sku)}” ${fault}.`;
}
