import { sql, SqliteAdapter, type Kysely } from 'kysely';
import { groupBy } from '@retail-merchant/core/collections';
import { everyPage, paginate } from './paging';
import type { Db } from './tables';

const ROWS_PER_READ = 500;

interface Column {
  table: string;
  name: string;
  type: string;
  /** Its place in the table's key, from 1. */
  keyPosition: number | null;
}

const SQLITE_COLUMNS = sql<Column>`
  select t.name as "table", c.name, lower(c.type) as type, nullif(c.pk, 0) as "keyPosition"
  from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table' order by t.name, c.cid`;

const POSTGRES_COLUMNS = sql<Column>`
  select t.relname as "table", c.attname as name, format_type(c.atttypid, null) as type,
    array_position(k.conkey, c.attnum) as "keyPosition"
  from pg_constraint k join pg_class t on t.oid = k.conrelid join pg_attribute c on c.attrelid = t.oid
  where k.contype = 'p' and t.relnamespace = current_schema()::regnamespace and c.attnum > 0 and not c.attisdropped
  order by t.relname, c.attnum`;

export type AnyRow = Record<string, string | number | null>;

/** Asks the database for the tables whose key starts with the store, so that none can be forgotten. */
export async function storeTables(db: Db, storeId: string) {
  const query = db.getExecutor().adapter instanceof SqliteAdapter ? SQLITE_COLUMNS : POSTGRES_COLUMNS;
  const { rows } = await query.execute(db);
  return [...groupBy(rows, ({ table }) => table)].flatMap(([table, columns]) => {
    const key = columns.filter(({ keyPosition }) => keyPosition);
    const [owner, ...rest] = key.sort((a, b) => Number(a.keyPosition) - Number(b.keyPosition));
    if (!owner || owner.name !== (table === 'stores' ? 'id' : 'storeId')) return [];
    const order = rest.length > 0 ? rest : [owner];
    const by = Object.fromEntries(order.map(({ name, type }) => [name, type === 'text' ? 'text' : 'integer'] as const));
    const ofStore = (db as unknown as Kysely<Record<string, AnyRow>>)
      .selectFrom<string>(table)
      .selectAll()
      .where(sql.ref(owner.name), '=', storeId);
    return {
      name: table,
      columns: columns.map(({ name }) => name),
      pages: () =>
        everyPage((cursor) => paginate(ofStore, { limit: ROWS_PER_READ, cursor }, { by })) as AsyncGenerator<AnyRow[]>,
    };
  });
}
