import { setImmediate as nextTurn } from 'node:timers/promises';
import { invalid, type Page, type PageInput } from '@retail-merchant/core';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

interface Ordering {
  /** The sort columns, as `table.column`, which together are unique. The query must select each under its own name. */
  by: Record<string, 'text' | 'integer'>;
  descending?: boolean;
}

/** One page of a query, by key, so that the last page costs the same as the first. */
export async function paginate<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { limit, cursor }: PageInput,
  { by, descending = false }: Ordering,
): Promise<Page<Row>> {
  const columns = Object.keys(by);
  let page = query.limit(sql.lit(limit + 1));
  for (const column of columns) page = page.orderBy(sql.ref(column), descending ? 'desc' : 'asc');
  if (cursor) {
    const [key, after] = [columns.map((column) => sql.ref(column)), readCursor(cursor, Object.values(by))];
    page = page.where(sql<SqlBool>`(${sql.join(key)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(after)})`);
  }
  const rows = await page.execute();
  if (rows.length <= limit) return wholeList(rows);
  return { items: rows.slice(0, limit), nextCursor: cursorAfter(rows[limit - 1], { by }) };
}

/** Walks a whole list, and lets other calls in between its pages. */
export async function* everyPage<Item>(pageAfter: (cursor: string | null) => Promise<Page<Item>>) {
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await pageAfter(cursor);
    yield page.items;
    cursor = page.nextCursor;
    await nextTurn();
  } while (cursor);
}

export function cursorAfter(row: unknown, { by }: Ordering): string {
  const key = Object.keys(by).map((column) => (row as Record<string, unknown>)[column.slice(column.indexOf('.') + 1)]);
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** For answers that are short by their nature. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

function readCursor(cursor: string, types: ('text' | 'integer')[]): unknown[] {
  const fits = (value: unknown, at: number) =>
    types[at] === 'integer' ? Number.isSafeInteger(value) : typeof value === 'string' && !value.includes('\0');
  try {
    const key: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (Array.isArray(key) && key.length === types.length && key.every(fits)) return key;
  } catch {
    // Refused below, like any other cursor that we did not make.
  }
  throw invalid('That cursor does not belong to this list. Start again from the first page.', 'cursor');
}
