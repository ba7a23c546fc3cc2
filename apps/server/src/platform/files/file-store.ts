import path from 'node:path';
import type { Settings } from '../settings';
import { folderFileStore } from './folder';

export interface StoredFile {
  key: string;
  writtenAt: string;
}

/** Keys are made by the server and never hold a user's text. A file is written once, before any row names it. */
export interface FileStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Rejects with the code ENOENT where there is no such file. */
  get(key: string): Promise<Uint8Array>;
  remove(key: string): Promise<void>;
  /** All files, or those under a folder such as `photos/`. */
  list(folder?: string): AsyncIterable<StoredFile>;
}

export async function openFileStore({ DATA_DIR, S3_URL, ...settings }: Settings): Promise<FileStore> {
  return S3_URL ? (await import('./s3')).openBucket(S3_URL, settings) : folderFileStore(path.join(DATA_DIR, 'files'));
}
