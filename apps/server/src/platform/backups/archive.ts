import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, Header, Pack, ReadEntry } from 'tar';
import { SQLITE_NAME } from '../database/database';
import type { FileStore } from '../files/file-store';
import { unlessMissing } from '../files/folder';

// A backup is a gzipped tar of a data folder: the database as a SQLite file, and the files under `files/`.
export const FILES = 'files/';

interface Member {
  path: string;
  size: number;
  content: AsyncIterable<Buffer> | Buffer[];
}

async function* membersOf(sqliteFile: string, files: FileStore): AsyncIterable<Member> {
  yield { path: SQLITE_NAME, size: (await stat(sqliteFile)).size, content: createReadStream(sqliteFile) };
  for await (const { key } of files.list()) {
    // An abandoned upload may be pruned between the listing and the reading.
    const bytes = await files.get(key).catch(unlessMissing);
    if (bytes) yield { path: FILES + key, size: bytes.length, content: [Buffer.from(bytes)] };
  }
}

/** Holds one member in memory at a time. */
export async function writeArchive(archive: string, sqliteFile: string, files: FileStore) {
  const pack = new Pack({ portable: true });
  async function feed() {
    for await (const { path, size, content } of membersOf(sqliteFile, files)) {
      const entry = new ReadEntry(new Header({ path, size, type: 'File', mode: 0o600, mtime: new Date() }));
      pack.add(entry);
      for await (const chunk of content) if (!entry.write(chunk)) await once(entry, 'drain');
      entry.end();
    }
    pack.end();
  }
  const output = createWriteStream(archive, { mode: 0o600, flush: true });
  await Promise.all([
    // Most of a backup is photos, which no level makes smaller.
    pipeline(pack, createGzip({ level: 1 }), output),
    feed().catch((error: Error) => void output.destroy(error)),
  ]);
}

/** Rejects an archive that is cut short or has changed. Only plain files come out, and only inside `folder`. */
export async function unpackArchive(archive: string, folder: string) {
  // A first pass, because gzip's checksum comes last.
  await pipeline(createReadStream(archive), createGunzip(), new Writable({ write: (_, __, done) => done() }));
  extract({
    file: archive,
    sync: true,
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (path, entry) => (entry as ReadEntry).type === 'File' && (path === SQLITE_NAME || path.startsWith(FILES)),
  });
}
