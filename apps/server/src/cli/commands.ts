import type { Invocation } from './invocation';

interface Command {
  name: string;
  argument?: string;
  purpose: string;
  run(invocation: Invocation): Promise<void>;
}

// Loaded when asked for, so that serving does not wait for the rest, nor --help for anything.
const upkeep = () => import('./upkeep');

export const COMMANDS: Command[] = [
  {
    name: 'serve',
    purpose: 'Serve the API and the web app',
    run: async (given) => (await import('./serve')).serve(given),
  },
  {
    name: 'backup',
    argument: 'FILE',
    purpose: 'Save the database, photos and secrets in one file, even while serving',
    run: async (given) => (await upkeep()).backup(given),
  },
  {
    name: 'restore',
    argument: 'FILE',
    purpose: 'Bring back a backup, with the server stopped',
    run: async (given) => (await upkeep()).restore(given),
  },
  {
    name: 'check',
    purpose: 'Prove that stock, totals, payments and refunds add up, even while serving',
    run: async (given) => (await upkeep()).check(given),
  },
  {
    name: 'move-to-postgres',
    purpose: 'Move the SQLite database in DATA_DIR to the empty one at DATABASE_URL',
    run: async (given) => (await upkeep()).move(given),
  },
  {
    name: 'reset-password',
    argument: 'EMAIL',
    purpose: 'Print a link at which that person can choose a new password',
    run: async (given) => (await upkeep()).resetPassword(given),
  },
];
