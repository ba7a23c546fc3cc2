import { randomBytes } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Database } from './database/database';
import type { FileStore } from './files/file-store';
import { newId } from './ids';
import { loadSecret } from './secrets';

/** For what must be read back, such as a store's Twilio token. Call it outside any transaction. */
export interface Sealer {
  seal(secret: string): Promise<string>;
  open(sealed: string): Promise<string>;
}

/** The key lies with the files, which all processes share, so that a copy of the database alone gives nothing away. */
export function createSealer(database: Database, files: FileStore): Sealer {
  async function writeKey() {
    const name = `keys/${newId()}`;
    await files.put(name, randomBytes(32));
    return name;
  }
  let known: Uint8Array | undefined;
  const key = async () => (known ??= await files.get(await loadSecret(database, 'sealingKeyFile', writeKey)));
  return {
    seal: async (secret) =>
      new CompactEncrypt(Buffer.from(secret)).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(await key()),
    open: async (sealed) => Buffer.from((await compactDecrypt(sealed, await key())).plaintext).toString(),
  };
}
