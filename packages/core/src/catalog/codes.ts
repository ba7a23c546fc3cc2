import { fold } from '../text/index';

export const MAX_SKU_LENGTH = 40;

/** Two SKUs are the same where their keys are. */
export const skuKey = (sku: string) => fold(sku.trim());

/** A scanner may report a UPC-A label as its 12 digits, or as the EAN-13 with a zero before them. */
export function barcodeKey(barcode: string): string {
  const code = fold(barcode.trim());
  return /^\d{12}$/.test(code) ? `0${code}` : code;
}

/** A readable SKU to start from, such as LINEN-SHIRT-M-BLUE. The options are kept where the name must be cut. */
export function suggestSku(productName: string, optionValues: readonly string[]): string {
  const slug = (words: string) =>
    words
      .toUpperCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu)
      ?.join('-') ?? '';
  const cut = (words: string, length: number) => words.slice(0, length).replace(/[-\p{Surrogate}]$/u, '');
  const options = optionValues.map((value) => cut(slug(value), 10)).filter(Boolean);
  const stem = cut(slug(productName), MAX_SKU_LENGTH - options.join('-').length - 1);
  return [stem, ...options].filter(Boolean).join('-');
}
