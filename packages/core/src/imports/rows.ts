import type { z } from 'zod';
import { productFields, skuKey } from '../catalog/index';
import { readAmount, readNumber, type DecimalMark, type Reading } from '../money/index';
import type { PreviewRow } from './contract';
import { arrangeProducts } from './products';

export const IMPORT_COLUMNS = ['sku', 'name', 'option1', 'option2', 'option3', 'price', 'stock', 'threshold'] as const;

export interface TableRow {
  row: number;
  cells: Record<(typeof IMPORT_COLUMNS)[number], string>;
  /** It has more cells than the header, so its values may have slipped sideways. */
  overflows: boolean;
}

const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?E\+\d+$/i;

/** Reads a file's rows and finds every error that the file shows by itself. */
export function readRows(table: readonly TableRow[], currency: string): PreviewRow[] {
  const mark = decimalMarkOf(table);
  const rows = table.map((row) => readRow(row, currency, mark));

  const firstRowOf = new Map<string, number>();
  for (const row of rows.filter(({ sku }) => sku !== '')) {
    const first = firstRowOf.get(skuKey(row.sku));
    if (first) row.errors.push(`Duplicate SKU: ${row.sku} is already on row ${first}.`);
    else firstRowOf.set(skuKey(row.sku), row.row);
  }
  arrangeProducts(rows);
  return rows;
}

/** The mark that all of the file's unmistakable prices use. It settles figures such as "1,250". */
function decimalMarkOf(table: readonly TableRow[]): DecimalMark | undefined {
  const marks = new Set(table.flatMap(({ cells }) => /([.,])\d{1,2}\D*$/.exec(cells.price)?.[1] ?? []));
  return marks.size === 1 ? ([...marks][0] as DecimalMark) : undefined;
}

function readRow({ row, cells, overflows }: TableRow, currency: string, mark: DecimalMark | undefined): PreviewRow {
  const errors: string[] = [];
  function check<Value>(rule: z.ZodType<Value>, value: Value): Value {
    errors.push(...(rule.safeParse(value).error?.issues.map((issue) => issue.message) ?? []));
    return value;
  }
  function figure(label: string, cell: string, read: (cell: string) => Reading, rule: z.ZodType<number>) {
    if (cell === '') return null;
    const reading = read(cell);
    if ('value' in reading) return rule.safeParse(check(rule, reading.value)).success ? reading.value : null;
    errors.push(`${label}: ${reading.error}`);
    return null;
  }
  const readCount = (cell: string) => readNumber(cell, 0, mark);

  if (overflows)
    errors.push('This row has more cells than the header. Put quotes around a cell that has the separator in it.');
  if (SCIENTIFIC_NOTATION.test(cells.sku)) {
    errors.push(`A spreadsheet has turned this SKU into ${cells.sku} and lost its digits. Format the column as text.`);
  }
  if (cells.price === '') errors.push('The price is missing.');
  const options = [cells.option1, cells.option2, cells.option3].filter(Boolean);
  return {
    row,
    part: 1,
    sku: check(productFields.sku, cells.sku),
    name: check(productFields.name, cells.name),
    optionValues: options.map((value) => check(productFields.optionValue, value)),
    priceCents: figure('Price', cells.price, (cell) => readAmount(cell, currency, mark), productFields.priceCents),
    stock: figure('Stock', cells.stock, readCount, productFields.stock),
    lowStockThreshold: figure('Threshold', cells.threshold, readCount, productFields.lowStockThreshold),
    errors,
    notes: cells.stock === '' ? ['No stock is given, so it starts at 0.'] : [],
  };
}
