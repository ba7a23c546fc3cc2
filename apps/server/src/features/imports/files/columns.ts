import { invalid } from '@retail-merchant/core';
import type { FileLayout } from '@retail-merchant/core/imports';
import { foldLoosely } from '@retail-merchant/core/text';
import { filledIn, unreadable, type KnowsName, type Table } from './table';

/** For each field, the headers that it may stand under, the likeliest first. */
export type ColumnNames<Field extends string> = Partial<Record<Field, readonly string[]>>;
/** For each field, its columns. A row's value is the first of them that is filled in. */
export type Places<Field extends string> = Map<Field, number[]>;
export type Mapping = Partial<Record<string, number>>;

/** A field is undefined where the file has no column for it. */
export type Cells<Field extends string> = Partial<Record<Field, string>>;

/** Past every field's own limit, so a cell that is too long still says so, but costs little when many rows share it. */
const CELL_LENGTH = 500;
const SAMPLE_ROWS = 200;
const SAMPLE_LENGTH = 60;

/** `?` and `#` are kept: "In stock?" is a flag where "In stock" is a count, and "Item #" is no "Item". */
export const headerKey = (name: string) => foldLoosely(name.slice(0, 300)).replace(/[^\p{L}\p{N}?#]/gu, '');

/** "Price (EUR)" is a price. */
const bareKey = (name: string) => headerKey(name.slice(0, 300).replace(/[([].*[)\]]\s*$/, ''));

const entriesOf = <Field extends string>(names: ColumnNames<Field>) => Object.entries(names) as [Field, string[]][];

export function knowing(...lists: ColumnNames<string>[]): KnowsName {
  const keys = new Set(lists.flatMap((list) => entriesOf(list).flatMap(([, names]) => names.map(bareKey))));
  return (cell) => keys.has(bareKey(cell));
}

/** Finds the columns of a known format. A `*` in a name stands for the location. */
export function findColumns<Field extends string>(header: string[], names: ColumnNames<Field>, location = '') {
  const keys = header.map(headerKey);
  function placeOf(name: string) {
    const key = headerKey(name.split('*').join(location));
    const place = keys.indexOf(key);
    if (place !== keys.lastIndexOf(key)) throw unreadable(`The header has the column “${header[place]}” twice.`);
    return place < 0 ? [] : place;
  }
  const found = entriesOf(names).map(([field, options]) => [field, options.flatMap(placeOf)] as const);
  return new Map(found.filter(([, places]) => places.length > 0)) as Places<Field>;
}

/** The columns that the person has matched or, until they have, those with a common name. */
export function matchColumns<Field extends string>(header: string[], names: ColumnNames<Field>, mapping?: Mapping) {
  const places: Places<Field> = new Map();
  const [exact, bare] = [header.map(headerKey), header.map(bareKey)];
  for (const [field, common] of entriesOf(names)) {
    const guesses = [exact, bare].flatMap((keys) => common.map((name) => keys.indexOf(headerKey(name))));
    const taken = [...places.values()].flat();
    const place = mapping ? mapping[field] : guesses.find((guess) => guess >= 0 && !taken.includes(guess));
    if (place === undefined) continue;
    if (place >= header.length) throw invalid(`The file has no column ${place + 1}.`, 'mapping');
    places.set(field, [place]);
  }
  return places;
}

/** Each row's cells by field, with those that lie past the header. */
export function rowsByField<Field extends string>({ header, rows }: Table, places: Places<Field>) {
  return rows.map(({ row, cells: written }) => {
    const cells: Cells<Field> = {};
    for (const [field, columns] of places) {
      const cell = columns.map((at) => written[at]).find(Boolean) ?? '';
      cells[field] = field === 'description' ? cell : cell.slice(0, CELL_LENGTH);
    }
    return { row, cells, surplus: filledIn(written.slice(header.length)) };
  });
}

export function describeColumns(
  { header, rows }: Table,
  places: Places<string>,
): Pick<FileLayout, 'columns' | 'mapping'> {
  const opening = rows.slice(0, SAMPLE_ROWS);
  return {
    columns: header.map((name, at) => ({
      name: name || `Column ${at + 1}`,
      sample: opening.find(({ cells }) => cells[at])?.cells[at]?.slice(0, SAMPLE_LENGTH) ?? '',
    })),
    mapping: Object.fromEntries([...places].map(([field, [place = 0]]) => [field, place])),
  };
}
