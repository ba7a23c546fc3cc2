import { LIMITS } from '@retail-merchant/core';
import type { FileLayout } from '@retail-merchant/core/imports';
import type { Json } from '../../../platform/index';

/** What the reading thread hands back. The parts are text already, so the main thread can take them one at a time. */
export interface FileReading<Part> {
  layout: FileLayout;
  parts: Json<Part>[];
}

/** Splits a long file between its items. A file with no rows still makes one part. */
export function inParts<Item, Part>(items: Item[], rowsIn: (item: Item) => number, wrap: (items: Item[]) => Part) {
  const parts: Item[][] = [[]];
  let rows = 0;
  for (const item of items) {
    if (rows > 0 && rows + rowsIn(item) > LIMITS.importRows) {
      parts.push([]);
      rows = 0;
    }
    rows += rowsIn(item);
    parts.at(-1)?.push(item);
  }
  return parts.map((part) => JSON.stringify(wrap(part)) as Json<Part>);
}
