import { LIMITS } from '@retail-merchant/core';
import { MAX_TEXT_LENGTH, optionsKey, productFields } from '@retail-merchant/core/catalog';
import { chunksOf, groupBy } from '@retail-merchant/core/collections';
import { countOf, fold } from '@retail-merchant/core/text';
import { cut, passes, unguardText } from '../files/cells';
import type { FileRow } from './file-product';
import { OPTION_NUMBERS, type SourceRow } from './format';

/** A row with the options that it fills in. A name is blank where the file gives none. */
export interface Sibling {
  row: FileRow;
  options: { key: string; name: string; value: string }[];
}

export interface Variants {
  optionNames: string[];
  rows: FileRow[];
}

export function optionsIn({ cells }: SourceRow): Sibling['options'] {
  const options: Sibling['options'] = [];
  for (const number of OPTION_NUMBERS) {
    const value = unguardText(cells[`option${number}`]);
    if (value === '') continue;
    const written = unguardText(cells[`optionName${number}`]);
    const name = options.some(({ key }) => key === fold(written)) ? '' : written;
    options.push({ key: fold(name) || ` ${number}`, name, value });
  }
  return options;
}

/** Our own format's rules: reports each row that does not fit its product. */
export function checkOptions(siblings: Sibling[]): Variants[] {
  const rowOfOptions = new Map<string, number>();
  let first: Sibling | undefined;
  for (const sibling of siblings) {
    const { row, options } = sibling;
    const { errors } = row;
    row.optionValues = options.map(({ value }) => value);
    for (const { name, value } of options) {
      passes(productFields.optionValue, value, errors);
      if (name) passes(productFields.optionName, name, errors);
    }
    if (options.length > LIMITS.optionsPerProduct) {
      errors.push(`A product can have at most ${LIMITS.optionsPerProduct} options.`);
    }
    if (errors.length > 0) continue;
    first ??= sibling;
    const key = optionsKey(row.optionValues) || String(row.row);
    if (options.length !== first.options.length) {
      const expected = countOf(first.options.length, 'option');
      errors.push(`Row ${first.row.row} gives this product ${expected}, but this row has ${options.length}.`);
    } else if (rowOfOptions.has(key)) {
      errors.push(`Row ${rowOfOptions.get(key)} has the same name and options.`);
    } else if (rowOfOptions.size === LIMITS.variantsPerProduct) {
      errors.push(`A product can have at most ${LIMITS.variantsPerProduct} variants.`);
    } else {
      rowOfOptions.set(key, row.row);
    }
  }
  const optionNames = (first ?? siblings[0])?.options.map(({ name }) => name) ?? [];
  return [{ optionNames, rows: siblings.map(({ row }) => row) }];
}

/** Options past our last are joined to it. */
function withinLimits(texts: string[], length: number): string[] {
  const last = LIMITS.optionsPerProduct - 1;
  const joined = texts.length > last ? [...texts.slice(0, last), texts.slice(last).join(' / ')] : texts;
  return joined.map((text) => cut(text, length));
}

/** Gives every row the same options, and makes further products of the rows that one cannot hold. */
export function mendOptions(siblings: Sibling[]): Variants[] {
  const named = groupBy(
    siblings.flatMap(({ options }) => options),
    ({ key }) => key,
  );
  const keys = [...named.keys()].slice(0, OPTION_NUMBERS.length);
  const optionNames = withinLimits(
    keys.map((key) => named.get(key)?.[0]?.name ?? ''),
    MAX_TEXT_LENGTH.optionName,
  );

  const repeats = new Map<string, number>();
  const layers: FileRow[][] = [];
  for (const { row, options } of siblings) {
    const values = keys.map((key) => options.find((option) => option.key === key)?.value ?? 'Any');
    row.optionValues = withinLimits(values, MAX_TEXT_LENGTH.optionValue);
    if (options.length < keys.length) row.notes.push('An option that it leaves blank becomes “Any”.');
    if (row.optionValues.join() !== values.join()) row.notes.push('Its options are joined or shortened to fit.');
    for (const value of row.optionValues) passes(productFields.optionValue, value, row.errors);
    for (const name of optionNames.filter(Boolean)) passes(productFields.optionName, name, row.errors);

    const key = optionsKey(row.optionValues);
    const repeat = repeats.get(key) ?? 0;
    repeats.set(key, repeat + 1);
    if (repeat > 0) row.notes.push('An earlier row has the same name and options, so this is another product.');
    (layers[repeat] ??= []).push(row);
  }

  return layers.flatMap((layer) => {
    const products: Variants[] = [];
    for (const rows of chunksOf(layer, LIMITS.variantsPerProduct)) products.push({ optionNames, rows });
    for (const { notes } of layer.slice(LIMITS.variantsPerProduct)) {
      notes.push(
        `A product holds ${LIMITS.variantsPerProduct} variants, so this one goes in another of the same name.`,
      );
    }
    return products;
  });
}
