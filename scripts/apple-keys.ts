// Refreshes the bundled copy of Apple's public keys. Run it for each release: Apple changes them several times a year.
import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { fail } from './run';

const SOURCE = 'https://appleid.apple.com/auth/keys';
const BUNDLE = 'apps/server/src/features/accounts/apple-keys.json';

const keySet = z.object({
  keys: z.array(z.looseObject({ kty: z.literal('RSA'), kid: z.string(), n: z.string(), e: z.string() })).min(1),
});

async function main() {
  const response = await fetch(SOURCE, { redirect: 'error' });
  if (!response.ok) throw new Error(`${SOURCE} answered ${response.status}.`);
  const { keys } = keySet.parse(await response.json());
  await writeFile(BUNDLE, `${JSON.stringify({ keys }, null, 2)}\n`);
  console.log(`Saved ${keys.length} keys to ${BUNDLE}. Build again to use them.`);
}

await main().catch(fail);
