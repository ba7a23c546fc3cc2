import { parseArgs } from 'node:util';
import manifest from '../../../package.json';
import { COMMANDS } from './cli/commands';
import { codeOf, Outage, reasonOf } from './platform/outage';
import { readSettings, StartError } from './platform/settings';

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  force: { type: 'boolean', default: false },
} as const;

const SEE_HELP = 'See retail-merchant --help.';
const row = (usage: string, purpose: string) => `  ${usage.padEnd(22)}${purpose}`;

const USAGE = `Usage: retail-merchant <command>

Commands:
${COMMANDS.map(({ name, argument = '', purpose }) => row(`${name} ${argument}`, purpose)).join('\n')}

Options:
${row('--force', 'Let restore replace the data that is there')}
${row('-h, --help', 'Show this')}
${row('-v, --version', 'Show the version')}

Settings come from the environment, and none is required:
${row('PORT, HOST', 'Where to listen: 4000 on 127.0.0.1')}
${row('DATA_DIR', 'Where the data is kept: ./data')}
${row('DATABASE_URL', 'A postgres:// address, in place of SQLite')}
The others are in docs/settings.md.`;

async function main() {
  const { values, positionals, tokens } = parseArgs({ options: OPTIONS, strict: false, tokens: true });
  const stranger = tokens.find((token) => token.kind === 'option' && !Object.hasOwn(OPTIONS, token.name));
  if (stranger?.kind === 'option') throw new StartError(`There is no option ${stranger.rawName}. ${SEE_HELP}`);
  if (values.version) return console.log(manifest.version);
  if (values.help) return console.log(USAGE);

  const [name, ...given] = positionals;
  const command = COMMANDS.find((each) => each.name === name);
  if (!command) throw new StartError(name ? `There is no command “${name}”. ${SEE_HELP}` : USAGE);
  if (given.length !== (command.argument ? 1 : 0)) {
    throw new StartError(`Usage: retail-merchant ${name} ${command.argument ?? ''}`.trim());
  }
  await command.run({ settings: readSettings(process.env), argument: given[0] ?? '', force: values.force === true });
}

/** What the machine refused gets one line. Only a fault in the program gets its stack. */
function describe(error: unknown) {
  if (error instanceof StartError) return error.message;
  const isTheMachine = error instanceof Outage || /^(E[A-Z]+|SQLITE_\w+|\d[\dA-Z]{4})$/.test(String(codeOf(error)));
  return isTheMachine ? `Retail Merchant stopped: ${reasonOf(error)}.` : error;
}

try {
  await main();
} catch (error) {
  console.error(describe(error));
  process.exitCode = 1;
}
