import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { codeOf } from '../outage';

const PARTIAL = '.partial';

/** Moves a finished file to its place, so that after a power cut it is there whole or not at all. */
export async function moveIntoPlace(finished: string, file: string) {
  await rename(finished, file);
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path.dirname(file));
  await folder.sync().finally(() => folder.close());
}

/** For a `catch`: gives `undefined` where the file or folder is not there. */
export function unlessMissing(error: unknown): undefined {
  if (codeOf(error) !== 'ENOENT') throw error;
}

export function folderFileStore(root: string) {
  async function* list(folder = ''): AsyncIterable<{ key: string; writtenAt: string }> {
    for (const name of (await readdir(path.join(root, folder)).catch(unlessMissing)) ?? []) {
      const key = folder + name;
      const found = await stat(path.join(root, key)).catch(unlessMissing);
      if (found?.isDirectory()) yield* list(`${key}/`);
      else if (found && !name.endsWith(PARTIAL)) yield { key, writtenAt: found.mtime.toISOString() };
    }
  }
  return {
    list,
    async put(key: string, bytes: Uint8Array) {
      const file = path.join(root, key);
      const partial = `${file}.${randomUUID()}${PARTIAL}`;
      await mkdir(path.dirname(file), { recursive: true });
      try {
        await writeFile(partial, bytes, { flush: true, mode: 0o600 });
        await moveIntoPlace(partial, file);
      } finally {
        await rm(partial, { force: true });
      }
    },
    get: (key: string) => readFile(path.join(root, key)),
    remove: (key: string) => rm(path.join(root, key), { force: true }),
  };
}
