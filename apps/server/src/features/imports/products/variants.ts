import { productFields } from '@retail-merchant/core/catalog';
import { decimalsOf, readAmount, readNumber, scaleHalfUp } from '@retail-merchant/core/money';
import type { DecimalMark, Reading } from '@retail-merchant/core/money';
import type { z } from 'zod';
import { hasLostDigits, passes, readYesNo, shortened, unguardCode } from '../files/cells';
import type { Figure, FileRow } from './file-product';
import type { SourceRow } from './format';

export interface Conventions {
  currency: string;
  repairs: boolean;
  decimalMark: DecimalMark | undefined;
}

const LABELS = { price: 'Price', cost: 'Cost', stock: 'Stock', threshold: 'Threshold' };
/** Enough decimals for a weighed quantity, or an average cost. */
const FINE_DECIMALS = 6;
const FEW_DECIMALS = /([.,])\d{1,2}\D*$/;
/** A barcode with thousands marks, or with a decimal of zero. */
const AS_A_NUMBER = /^(\d{8,14}|\d{1,3}([.,\s]\d{3}){2,4})([.,]0{1,2})?$/;
const BELOW_ONE = /^0([.,])\d{3}/;

/** Such as "Yes" or "n/a", which other systems write where they keep no count. */
const isWord = (cell = '') => !/\p{Nd}/u.test(cell);

/** The mark that all of the file's unmistakable figures use. It settles those such as "1,250". */
export function decimalMarkOf(rows: readonly SourceRow[], assumed: DecimalMark | undefined): DecimalMark | undefined {
  const markIn = (cell: string | undefined, pattern: RegExp) => pattern.exec(shortened(cell ?? ''))?.[1] ?? [];
  const marks = new Set(
    rows.flatMap(({ cells }) =>
      [markIn(cells.price, FEW_DECIMALS), markIn(cells.cost, FEW_DECIMALS), markIn(cells.stock, BELOW_ONE)].flat(),
    ),
  );
  return marks.size > 1 ? undefined : (([...marks][0] as DecimalMark | undefined) ?? assumed);
}

/** All that a row says of its variant, but for its options. */
export function readVariant(source: SourceRow, { currency, repairs, decimalMark }: Conventions): FileRow {
  const { row, cells, errors, notes, isSkipped, surplus } = source;
  const unread: FileRow['unread'] = {};
  let needsRecount = false;
  // Where a file is repaired, a detail that cannot be read does not keep its product out.
  const lesser = repairs ? notes : errors;

  function figure(field: Figure, read: (text: string) => Reading, rule: z.ZodType, problems: string[]) {
    const text = shortened(unguardCode(cells[field]));
    if (text === '' || isSkipped) return null;
    const reading = read(text);
    if ('error' in reading) problems.push(`${LABELS[field]}: ${reading.error}`);
    else if (passes(rule, reading.value, problems)) return reading.value;
    if (problems === errors) unread[field] = text;
    return null;
  }

  const readCount = (text: string) => readNumber(text, 0, decimalMark);
  const readMoney = (text: string) => readAmount(text, currency, decimalMark);
  const readFinely = (text: string) => readNumber(text, FINE_DECIMALS, decimalMark);

  const readPrice = (text: string) =>
    /^variable$/i.test(text) ? { error: 'it is “variable”, and a product needs a fixed one.' } : readMoney(text);

  function readCost(text: string): Reading {
    const exact = readMoney(text);
    const fine = repairs && 'error' in exact ? readFinely(text) : undefined;
    if (!fine || 'error' in fine || !Number.isSafeInteger(fine.value)) return exact;
    notes.push(`The cost ${text} is rounded.`);
    return { value: scaleHalfUp(fine.value, 10 ** decimalsOf(currency), 10 ** FINE_DECIMALS) };
  }

  function readStock(text: string): Reading {
    const exact = readCount(text);
    if (!repairs || 'value' in exact) return exact;
    const isNegative = /^[-−]\s?\d[\d.,\s]*$/.test(text);
    const fine = isNegative ? { value: 0 } : readFinely(text);
    if ('error' in fine) return exact;
    const value = Math.floor(fine.value / 10 ** FINE_DECIMALS);
    needsRecount = true;
    notes.push(`Stock of ${text} becomes ${value}, and joins the recount list.`);
    return { value };
  }

  function code(field: 'sku' | 'barcode', label: string) {
    const bare = unguardCode(cells[field]);
    if (repairs && cells[field]?.startsWith("'")) notes.push(`The apostrophe before the ${label} is dropped.`);
    return bare;
  }

  function readBarcode() {
    const written = code('barcode', 'barcode');
    if (written === '') return '';
    const barcode = repairs && AS_A_NUMBER.test(written) ? written.replace(/[.,]0{1,2}$|\D/g, '') : written;
    if (barcode !== written) notes.push(`The barcode ${written} was written as a number, and becomes ${barcode}.`);
    if (!hasLostDigits(barcode)) return passes(productFields.barcode, barcode, lesser) || !repairs ? barcode : '';
    notes.push(`A spreadsheet has turned the barcode into ${barcode} and lost its digits, so it is left out.`);
    return '';
  }

  const tracked = readYesNo('Tracked', cells.tracked, errors);
  if (tracked === null && cells.tracked) unread.tracked = cells.tracked;
  return {
    row,
    isSkipped,
    sku: code('sku', 'SKU'),
    originalSku: unguardCode(cells.originalSku),
    barcode: readBarcode(),
    optionValues: [],
    priceCents: figure('price', readPrice, productFields.priceCents, errors),
    costCents: figure('cost', readCost, productFields.costCents, lesser),
    stock:
      tracked === false ? null : figure('stock', readStock, productFields.stock, isWord(cells.stock) ? lesser : errors),
    lowStockThreshold: figure('threshold', readCount, productFields.lowStockThreshold, lesser),
    tracked,
    needsRecount,
    unread,
    surplus,
    errors,
    notes,
  };
}
