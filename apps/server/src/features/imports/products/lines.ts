import type { Product } from '@retail-merchant/core/catalog';
import type { Store } from '@retail-merchant/core/stores';
import { money, yesNo, type Cell } from '../../../platform/index';
import type { FileProduct, FileRow } from './file-product';
import { OWN_HEADER } from './formats/own';

type Details = Omit<FileProduct, 'rows' | 'joinsByName'>;
type Values = Pick<
  FileRow,
  'sku' | 'optionValues' | 'priceCents' | 'costCents' | 'stock' | 'lowStockThreshold' | 'tracked'
> &
  Record<'barcode' | 'originalSku', string | null>;
type Line = Record<keyof typeof OWN_HEADER, Cell>;

export const PRODUCT_HEADER = Object.values(OWN_HEADER);
/** With no handle, a mended row joins the product of its name. */
export const ERROR_HEADER = PRODUCT_HEADER.filter((name) => name !== OWN_HEADER.handle);

function lineOf(product: Details, variant: Values, currency: string, more: Partial<Line>): Cell[] {
  const [option1 = '', option2 = '', option3 = ''] = variant.optionValues;
  const [optionName1 = '', optionName2 = '', optionName3 = ''] = product.optionNames;
  const line: Line = {
    ...product,
    ...variant,
    option1,
    option2,
    option3,
    optionName1,
    optionName2,
    optionName3,
    price: money(variant.priceCents, currency),
    cost: money(variant.costCents, currency),
    stock: variant.tracked === false ? null : variant.stock,
    threshold: variant.lowStockThreshold,
    tracked: yesNo(variant.tracked),
    archived: yesNo(product.archived),
    handle: null,
    ...more,
  };
  return Object.keys(OWN_HEADER).map((field) => line[field as keyof Line]);
}

/** A product in the form that imports back unchanged. */
export function productLines(product: Product, { currency, tax }: Store): Cell[][] {
  const taxRate = tax.rates.find(({ id }) => id === product.taxRateId)?.name ?? '';
  return product.variants.map((variant) => lineOf({ ...product, taxRate }, variant, currency, { handle: product.id }));
}

/** A row that was left out. What could not be read is as it was written, so it stays out until it is mended. */
export const errorLine = (product: Details, row: FileRow, currency: string): Cell[] => [
  ...lineOf(product, row, currency, row.unread).slice(0, ERROR_HEADER.length),
  ...row.surplus,
];
