import { Refusal } from '@retail-merchant/core';
import type { Refused } from '../../platform/index';
import { readFile, type FileTask } from './read-file';

export default (task: FileTask) =>
  readFile(task).catch((error: unknown): Refused => {
    if (!(error instanceof Refusal)) throw error;
    return { refused: { status: error.status, ...error.toJSON() } };
  });
