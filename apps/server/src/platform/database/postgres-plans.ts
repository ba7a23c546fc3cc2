import type pg from 'pg';

const CHECK_EVERY_MS = 1000;
const SMALLEST_PAGES = 2;

const OUTGROWN_TABLES = `
  select oid::regclass::text as name from pg_class
  where relkind = 'r' and relnamespace = current_schema()::regnamespace
    and pg_relation_size(oid) / current_setting('block_size')::int > 2 * greatest(relpages, ${SMALLEST_PAGES})`;

/**
 * Every index starts with `storeId`, so on a table that it takes for empty PostgreSQL thinks any of them as good as
 * the key, and keeps a plan that reads a whole store to find one row. Autovacuum takes up to a minute to notice a big
 * import. So after writes, a table that has doubled is analyzed, which also drops the plans that were kept for it.
 */
export function keepPlansFresh(pool: pg.Pool, onError: (error: unknown) => void) {
  let wasWritten = false;
  let checking: Promise<void> | undefined;
  async function analyzeOutgrown() {
    const { rows } = await pool.query<{ name: string }>(OUTGROWN_TABLES);
    for (const { name } of rows) await pool.query(`analyze (skip_locked) ${name}`);
  }
  const timer = setInterval(() => {
    if (!wasWritten || checking) return;
    wasWritten = false;
    checking = analyzeOutgrown()
      .catch(onError)
      .finally(() => (checking = undefined));
  }, CHECK_EVERY_MS).unref();
  return {
    noteWrite: () => void (wasWritten = true),
    async stop() {
      clearInterval(timer);
      await checking;
    },
  };
}
