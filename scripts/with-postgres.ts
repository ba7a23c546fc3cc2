// Runs a command beside a throwaway PostgreSQL, whose address it gets as TEST_DATABASE_URL.
import { startPostgres } from './postgres';
import { fail, run } from './run';

async function main(command: string[]) {
  // Ctrl+C ends the command. This process stays to clear up after it.
  process.on('SIGINT', () => undefined);
  const postgres = await startPostgres();
  await run(command, { env: { TEST_DATABASE_URL: postgres.url } }).finally(postgres.discard);
}

await main(process.argv.slice(2)).catch(fail);
