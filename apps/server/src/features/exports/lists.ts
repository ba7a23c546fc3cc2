import { LIMITS } from '@retail-merchant/core';
import { csvLines, everyPage, toCsv, type StoreReading } from '../../platform/index';
import { findProducts } from '../catalog/index';
import { findCustomers } from '../customers/index';
import { CUSTOMER_HEADER, customerLine, PRODUCT_HEADER, productLines } from '../imports/index';

/** A file, a page of rows at a time. */
export type CsvPieces = AsyncGenerator<string>;

const limit = LIMITS.pageRows;

export async function* productsCsv(context: StoreReading): CsvPieces {
  yield toCsv([PRODUCT_HEADER]);
  for (const archived of [false, true]) {
    for await (const products of everyPage((cursor) => findProducts(context, { archived, limit, cursor }))) {
      yield csvLines(products.flatMap((product) => productLines(product, context.store)));
    }
  }
}

export async function* customersCsv(context: StoreReading): CsvPieces {
  yield toCsv([CUSTOMER_HEADER]);
  for await (const customers of everyPage((cursor) => findCustomers(context, { limit, cursor }))) {
    yield csvLines(customers.map(customerLine));
  }
}
