import { sql, type CreateTableBuilder, type SqlBool } from 'kysely';
import type { Engine } from './engine';
import type { Db } from './tables';

export interface Migration {
  name: string;
  up(schema: Schema): Promise<void>;
}

/** A trailing `?` allows null. */
type ColumnType = 'text' | 'text?' | 'integer' | 'integer?';

interface TableOptions<Column> {
  key: Column[];
  /** By table: the column that holds the `id` of a row of the same store, or `[own, theirs]` for another key. */
  references?: Record<string, Column | [Column, string]>;
  checks?: Record<string, string>;
  /** Rows may run to many kilobytes, so they are kept apart from the key. */
  wide?: boolean;
  /** Its rows may be lost in a crash, so PostgreSQL need not sync them. */
  fleeting?: boolean;
}

interface IndexOptions {
  unique?: boolean;
  where?: string;
  /** Columns for SQLite to scan without visiting the table. PostgreSQL limits an entry's size, and goes without. */
  carrying?: string[];
}

// Byte order on both engines, so that pages and cursors are the same whatever the server's locale.
const TYPES = {
  sqlite: { text: 'text', integer: 'integer' },
  postgres: { text: 'text collate "C"', integer: 'bigint' },
};

/** Declares tables once, in the types that both engines share. */
export class Schema {
  constructor(
    readonly db: Db,
    private readonly engine: Engine['name'],
  ) {}

  async table<Column extends string>(
    name: string,
    columns: Record<Column, ColumnType>,
    { key, references = {}, checks = {}, wide = false, fleeting = false }: TableOptions<NoInfer<Column>>,
  ) {
    let table = this.db.schema.createTable(name) as CreateTableBuilder<string, string>;
    for (const [column, type] of Object.entries<ColumnType>(columns)) {
      const stored = TYPES[this.engine][type.startsWith('text') ? 'text' : 'integer'];
      table = table.addColumn(column, sql.raw(stored), (built) => (type.endsWith('?') ? built : built.notNull()));
    }
    table = table.addPrimaryKeyConstraint(`${name}Key`, key);
    for (const [parent, link] of Object.entries(references)) {
      const [own, theirs] = typeof link === 'string' ? [link, 'id'] : link;
      // Deferrable, so that a restore can load rows in any order.
      table = table.addForeignKeyConstraint(`${name}_${own}`, ['storeId', own], parent, ['storeId', theirs], (link) =>
        link.deferrable(),
      );
    }
    for (const [check, rule] of Object.entries(checks)) table = table.addCheckConstraint(check, sql.raw(rule));
    if (this.engine === 'sqlite') table = table.modifyEnd(sql.raw(wide ? 'strict' : 'strict, without rowid'));
    await table.execute();
    if (fleeting && this.engine === 'postgres') await sql`alter table ${sql.table(name)} set unlogged`.execute(this.db);
  }

  async index(name: string, table: string, columns: string[], { unique, where, carrying = [] }: IndexOptions = {}) {
    let index = this.db.schema
      .createIndex(name)
      .on(table)
      .columns(this.engine === 'sqlite' ? [...columns, ...carrying] : columns);
    if (unique) index = index.unique();
    if (where) index = index.where(sql.raw<SqlBool>(where));
    await index.execute();
  }
}
