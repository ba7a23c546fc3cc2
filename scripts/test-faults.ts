// Runs faults/ against the built product. `--short` is the form for CI, and any other argument goes to vitest.
import { fail, run } from './run';

const given = process.argv.slice(2);
const forVitest = given.filter((argument) => argument !== '--short');
const env = { FAULTS: given.includes('--short') ? 'short' : 'long' };

await run(['vitest', 'run', '--config', 'faults/vitest.config.ts', ...forVitest], { env }).catch(fail);
