import { LIMITS } from '../calls/index';
import type { ProductDraft } from '../catalog/index';
import { groupBy } from '../collections/index';
import { countOf, fold } from '../text/index';
import type { PreviewRow } from './contract';

/** Rows that share a name and have option values are one product. Any other row stands alone. */
function groupIntoProducts(rows: readonly PreviewRow[]): [PreviewRow, ...PreviewRow[]][] {
  const productOf = (row: PreviewRow) =>
    row.optionValues.length > 0 && row.errors.length === 0 ? fold(row.name) : row;
  return [...groupBy(rows, productOf).values()] as [PreviewRow, ...PreviewRow[]][];
}

/** Reports the rows that do not fit their product, and splits a long file into parts between products. */
export function arrangeProducts(rows: readonly PreviewRow[]) {
  groupIntoProducts(rows).forEach(checkVariants);
  let [part, rowsInPart] = [1, 0];
  for (const product of groupIntoProducts(rows)) {
    if (rowsInPart + product.length > LIMITS.importRows) [part, rowsInPart] = [part + 1, 0];
    rowsInPart += product.length;
    for (const row of product) row.part = part;
  }
}

function checkVariants(variants: [PreviewRow, ...PreviewRow[]]) {
  const [first] = variants;
  const rowOfOptions = new Map<string, number>();
  for (const { row, optionValues, errors } of variants) {
    const options = fold(optionValues.join('\n'));
    const earlier = rowOfOptions.get(options);
    if (optionValues.length !== first.optionValues.length) {
      errors.push(
        `Row ${first.row} gives this product ${countOf(first.optionValues.length, 'option')}, but this row has ${optionValues.length}.`,
      );
    } else if (earlier) {
      errors.push(`Row ${earlier} has the same name and options.`);
    } else if (rowOfOptions.size === LIMITS.variantsPerProduct) {
      errors.push(`A product can have at most ${LIMITS.variantsPerProduct} variants.`);
    } else {
      rowOfOptions.set(options, row);
    }
  }
}

/** The products that valid rows describe. */
export function draftsOf(rows: readonly PreviewRow[]): ProductDraft[] {
  return groupIntoProducts(rows).map((variants) => ({
    name: variants[0].name,
    description: '',
    photoIds: [],
    optionNames: variants[0].optionValues.map((_, at) => `Option ${at + 1}`),
    variants: variants.map((row) => ({
      sku: row.sku,
      optionValues: row.optionValues,
      priceCents: row.priceCents ?? 0,
      stock: row.stock ?? 0,
      lowStockThreshold: row.lowStockThreshold ?? undefined,
      tracked: true,
    })),
  }));
}
