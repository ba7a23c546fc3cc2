import chardet from 'chardet';
import iconv from 'iconv-lite';
import { notATable } from './table';

export function decode(bytes: Uint8Array, judgedBy: Uint8Array): string {
  const encoding = chardet.detect(judgedBy) ?? '';
  if (!iconv.encodingExists(encoding)) throw notATable();
  return iconv.decode(Buffer.from(bytes), encoding);
}
