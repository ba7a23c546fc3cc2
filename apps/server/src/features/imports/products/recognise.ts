import { invalid } from '@retail-merchant/core';
import { findColumns, headerKey, knowing, matchColumns, type Mapping } from '../files/columns';
import type { Format } from './format';
import { loyverse } from './formats/loyverse';
import { other } from './formats/other';
import { ownExport, template } from './formats/own';
import { shopify } from './formats/shopify';
import { square } from './formats/square';
import { wooCommerce } from './formats/woocommerce';

const FORMATS = [ownExport, template, shopify, loyverse, square, wooCommerce];

export const knowsProductColumn = knowing(...[...FORMATS, other].map(({ columns }) => columns));
const isOwnColumn = knowing(template.columns);

function formatOf(header: string[]): Format | undefined {
  const keys = new Set(header.map(headerKey));
  const fits = ({ signature, columns }: Format) =>
    signature.every((fields) =>
      [fields].flat().some((field) => columns[field]?.some((name) => keys.has(headerKey(name)))),
    );
  // The template with some of its columns left out is still the template.
  const isShortTemplate = keys.has('sku') && header.every((name) => !name || (isOwnColumn(name) && !/[([]/.test(name)));
  return FORMATS.find(fits) ?? (isShortTemplate ? template : undefined);
}

/** A file's format, and where its columns stand. A mapping overrules what the header says. */
export function recognise(header: string[], asked: { mapping?: Mapping | undefined; location?: string | undefined }) {
  const format = (!asked.mapping && formatOf(header)) || other;
  const locations = [...new Set(header.flatMap((name) => format.locations?.exec(name)?.[1] ?? []))];
  const location = asked.location ?? locations[0] ?? null;
  if (location !== null && !locations.includes(location)) {
    throw invalid(`The file has no location named “${location}”.`, 'location');
  }
  const places =
    format === other
      ? matchColumns(header, other.columns, asked.mapping)
      : findColumns(header, format.columns, location ?? '');
  return { format, places, locations, location };
}
