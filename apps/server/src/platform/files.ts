import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Keys are made by the server and never hold a user's text. A file is written once, before any row names it. */
export interface FileStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array>;
}

export function folderFileStore(folder: string): FileStore {
  return {
    async put(key, bytes) {
      const file = path.join(folder, key);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, bytes, { flush: true });
    },
    get: (key) => readFile(path.join(folder, key)),
  };
}
