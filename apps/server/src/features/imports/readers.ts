import { workerPool } from '../../platform/index';
import type { FileReading } from './files/file-reading';
import { isZip, unreadable } from './files/table';
import type { FileTask } from './read-file';

const THREAD_MEMORY_MB = 512;
/** Text this short is read sooner than a thread starts. A workbook's size says nothing of what it holds. */
const SHORT_TEXT_BYTES = 128 * 1024;

const threads = workerPool<FileTask, FileReading<unknown>>(import.meta.url, 'read-file', {
  resourceLimits: { maxOldGenerationSizeMb: THREAD_MEMORY_MB },
});

/** Reads a file without holding up sales. The readers and their character tables are loaded at first use. */
export async function readUpload(task: FileTask): Promise<FileReading<unknown>> {
  if (task.bytes.length <= SHORT_TEXT_BYTES && !isZip(task.bytes)) return (await import('./read-file')).readFile(task);
  return threads.run(task).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw unreadable('This file holds too much to read at once. Split it, and import each piece.');
  });
}
