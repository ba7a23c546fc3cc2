import type Sqlite from 'better-sqlite3';

const TABLE_ROWS = 1_000_000;
const ROWS_PER_PARENT = 5;

interface IndexShape {
  table: string;
  name: string;
  isUnique: 0 | 1;
  isPartial: 0 | 1;
  columns: string;
}

const INDEXES = `
  select t.name as "table", i.name, i."unique" as isUnique, i.partial as isPartial,
    (select group_concat(name) from pragma_index_info(i.name)) as columns
  from sqlite_schema t, pragma_index_list(t.name) i where t.type = 'table'`;

/**
 * Without statistics SQLite takes `storeId = ?` to leave ten rows, and scans a whole store to find one. Measured
 * statistics go stale at the first big import. So it is given fixed ones, and plans the same at every size.
 */
export function planForLargeStores(sqlite: Sqlite.Database) {
  sqlite.exec('analyze sqlite_schema; delete from sqlite_stat1');
  const describe = sqlite.prepare('insert into sqlite_stat1 (tbl, idx, stat) values (?, ?, ?)');
  for (const index of sqlite.prepare<[], IndexShape>(INDEXES).all()) {
    describe.run(index.table, index.name, rowsLeftByEachColumn(index).join(' '));
  }
  sqlite.exec('analyze sqlite_schema');
}

function rowsLeftByEachColumn({ columns, isUnique, isPartial }: IndexShape): number[] {
  let rows = isPartial ? TABLE_ROWS / 100 : TABLE_ROWS;
  const estimates = [rows];
  for (const column of columns.split(',')) {
    if (column !== 'storeId')
      rows = /(^id|Id|Key|Hash)$/.test(column) ? Math.min(rows, ROWS_PER_PARENT) : Math.ceil(rows / 4);
    estimates.push(rows);
  }
  return isUnique ? [...estimates.slice(0, -1), 1] : estimates;
}
