import { createHash, randomBytes } from 'node:crypto';
import { uuidv7 } from 'uuidv7';

/** Ordered by time, so new rows land together at the end of an index. */
export const newId = (): string => uuidv7();

export const newSecret = () => randomBytes(32).toString('base64url');

export const sha256 = (content: string | Uint8Array) => createHash('sha256').update(content).digest('base64url');
