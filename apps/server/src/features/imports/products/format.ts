import { groupBy } from '@retail-merchant/core/collections';
import type { DecimalMark } from '@retail-merchant/core/money';
import { fold } from '@retail-merchant/core/text';
import { shortened, type Remarks } from '../files/cells';
import type { Cells, ColumnNames } from '../files/columns';

type OptionField = `option${number}` | `optionName${number}`;

export type Field =
  /** Rows that share a handle are one product. */
  | 'handle'
  | ('name' | 'description' | 'category' | 'taxRate' | 'archived')
  | ('sku' | 'originalSku' | 'barcode' | 'price' | 'cost' | 'stock' | 'threshold' | 'tracked')
  | OptionField
  /** These mean something only to the format's own `translate`. */
  | ('id' | 'type' | 'parent' | 'variation' | 'sold' | 'byWeight' | 'component');

export interface SourceRow extends Remarks {
  row: number;
  cells: Cells<Field>;
  surplus: string[];
  /** It holds no variant. */
  isSkipped: boolean;
}

/** All that the shared reader has to know about one system's export. */
export interface Format {
  name: string | null;
  columns: ColumnNames<Field>;
  /** It is recognised by having a column for each of these, or for one of each inner list. */
  signature: (Field | Field[])[];
  /** Picks a location's name out of a header. */
  locations?: RegExp;
  /** Mends what it can, with a note, where our own format refuses. */
  repairs: boolean;
  blankStockIsUntracked?: boolean;
  /** The mark to assume where the figures themselves show none. */
  decimalMark?: DecimalMark;
  /** Rewrites the cells as our own format would have them. */
  translate?(rows: SourceRow[]): void;
}

/** Some systems allow more options than we do. Those past the last are joined to it. */
export const OPTION_NUMBERS = [1, 2, 3, 4, 5, 6] as const;

/** `#` stands for the option's number. */
export const optionColumns = (name: string, value: string): ColumnNames<Field> =>
  Object.fromEntries(
    OPTION_NUMBERS.flatMap((number) => [
      [`optionName${number}`, [name.replace('#', String(number))]],
      [`option${number}`, [value.replace('#', String(number))]],
    ]),
  );

export const hasOptions = ({ cells }: SourceRow) => OPTION_NUMBERS.some((number) => cells[`option${number}`]);

export function skip(row: SourceRow, why: string) {
  row.isSkipped = true;
  row.notes.push(why);
}

export const siblingsBy = (rows: SourceRow[], field: Field) => [
  ...groupBy(rows, (row) => fold(row.cells[field] ?? '') || row).values(),
];

/** For exports that give a product's name, and the like, on its first row only. */
export function fillDown(siblings: SourceRow[], ...fields: Field[]) {
  for (const field of [...fields, ...OPTION_NUMBERS.map((number) => `optionName${number}` as const)]) {
    const given = siblings.find(({ cells }) => cells[field])?.cells[field];
    if (given) for (const { cells } of siblings) cells[field] ||= given;
  }
  const name = siblings[0]?.cells.name;
  for (const row of siblings) {
    const { cells, notes } = row;
    if (cells.handle && !name) notes.push(`No row with the handle “${shortened(cells.handle)}” gives a name.`);
    if (cells.name === name || !hasOptions(row)) continue;
    notes.push(`The name of row ${siblings[0]?.row}, which has the same handle, is used.`);
    cells.name = name ?? '';
  }
}

/** Of "Clothing > Hoodies, Sale", the first category's own name. */
export const firstCategory = (list = '') =>
  list
    .split(/(?<!\\),/, 1)
    .join('')
    .replaceAll('\\,', ',')
    .split('>')
    .at(-1)
    ?.trim() ?? '';
