import { groupBy } from '@retail-merchant/core/collections';
import { fold } from '@retail-merchant/core/text';
import { firstRemarks } from '../files/cells';
import { describeColumns, rowsByField, type Mapping, type Places } from '../files/columns';
import { inParts, type FileReading } from '../files/file-reading';
import { readTable } from '../files/read-table';
import { readDetails, type TextConventions } from './details';
import type { FileProduct, ProductChoices, ProductPart } from './file-product';
import { hasOptions, OPTION_NUMBERS, type Field, type SourceRow } from './format';
import { checkOptions, mendOptions, optionsIn } from './options';
import { knowsProductColumn, recognise } from './recognise';
import { checkSkus, mendSkus } from './skus';
import { decimalMarkOf, readVariant, type Conventions } from './variants';

export interface ProductFile {
  bytes: Uint8Array;
  currency: string;
  mapping: Mapping | undefined;
  location: string | undefined;
  choices: ProductChoices;
}

/** Without a handle, rows that share a name and have options are one product, and any other row stands alone. */
function productOf(source: SourceRow) {
  const { handle, name } = source.cells;
  return name && (handle || hasOptions(source)) ? fold(`${handle ?? ''}\n${name}`) : source;
}

/** A matched column called Size holds an option of that name. */
function nameOptionsAfterColumns(sources: SourceRow[], header: string[], places: Places<Field>) {
  for (const number of OPTION_NUMBERS) {
    const name = header[places.get(`option${number}`)?.[0] ?? -1];
    if (name && !/^(option|column)/i.test(name)) for (const { cells } of sources) cells[`optionName${number}`] = name;
  }
}

const TOTAL = /^((grand |sub)?totals?|sum|summe|gesamt|totale|totaal|итого|合計):?$/i;

/** A sheet that is kept by hand often ends in a sum, which must not go on sale. */
function doubtTotal(last: SourceRow | undefined) {
  const { handle, sku, name } = last?.cells ?? {};
  const labels = [handle, sku, name].flatMap((cell) => cell || []);
  if (labels.length === 1 && TOTAL.test(labels.join()))
    last?.errors.push('This looks like a row of totals, not a product.');
}

/** The products that one group of rows makes. Its skipped rows are listed apart, and tell about the first. */
function productsOf(siblings: SourceRow[], conventions: Conventions & TextConventions): FileProduct[] {
  const sourceOf = new Map(siblings.map((source) => [readVariant(source, conventions), source]));
  const read = [...sourceOf].map(([row, source]) => ({ row, options: optionsIn(source) }));
  const skipped = read.filter(({ row }) => row.isSkipped).map(({ row }) => row);
  const groups = (conventions.repairs ? mendOptions : checkOptions)(read.filter(({ row }) => !row.isSkipped));
  if (skipped.length > 0) groups.push({ optionNames: [], rows: skipped });
  return groups.map(({ optionNames, rows }, at) => {
    const telling = at === 0 && groups.length > 1 ? [...rows, ...skipped].sort((a, b) => a.row - b.row) : rows;
    const details = readDetails(
      telling.flatMap((row) => sourceOf.get(row) ?? []),
      conventions,
    );
    return Object.assign(details, { optionNames, rows, joinsByName: at === 0 && !siblings[0]?.cells.handle });
  });
}

/** Reads any format's products, and finds every error that the file shows by itself. */
export async function readProducts(file: ProductFile): Promise<FileReading<ProductPart>> {
  const table = await readTable(file.bytes, knowsProductColumn);
  const { format, places, locations, location } = recognise(table.header, file);
  const { repairs, blankStockIsUntracked = false } = format;
  const sources = rowsByField(table, places).map((row) => Object.assign(row, firstRemarks(row), { isSkipped: false }));
  doubtTotal(sources.at(-1));
  format.translate?.(sources);
  if (format.name === null) nameOptionsAfterColumns(sources, table.header, places);

  const conventions = {
    repairs,
    currency: file.currency,
    decimalMark: decimalMarkOf(sources, format.decimalMark ?? table.decimalMark),
    // The HTML reader is slow to load, and many files have no use for it.
    toPlainText: repairs && places.has('description') ? (await import('./plain-text')).toPlainText : String,
  };
  const products = [...groupBy(sources, productOf).values()].flatMap((siblings) => productsOf(siblings, conventions));
  (repairs ? mendSkus : checkSkus)(products);

  return {
    layout: { format: format.name, ...describeColumns(table, places), locations, location },
    parts: inParts(
      products,
      ({ rows }) => rows.length,
      (part) => ({ products: part, choices: file.choices, blankStockIsUntracked, fields: [...places.keys()] }),
    ),
  };
}
