import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Settings } from './settings';

/** For what must be read back, such as a store's Twilio token. */
export interface Sealer {
  seal(secret: string): Promise<string>;
  open(sealed: string): Promise<string>;
}

/** The key is kept in a file, so that a copy of the database alone gives nothing away. */
export async function loadSealer({ DATA_DIR }: Settings): Promise<Sealer> {
  const file = path.join(DATA_DIR, 'sealing.key');
  await writeFile(file, randomBytes(32), { flag: 'wx', mode: 0o600, flush: true }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    },
  );
  const key = await readFile(file);
  return {
    seal: (secret) =>
      new CompactEncrypt(Buffer.from(secret)).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key),
    open: async (sealed) => Buffer.from((await compactDecrypt(sealed, key)).plaintext).toString(),
  };
}
