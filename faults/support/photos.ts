import { headersOf, type Connection } from '@retail-merchant/client';
import { photoUrl } from '@retail-merchant/core/photos';
import { expect } from 'vitest';

export async function photoAt({ url }: { url: string }, caller: Connection, id: string) {
  const answer = await fetch(url + photoUrl(id), { headers: headersOf(caller) });
  expect(answer.status).toBe(200);
  return Buffer.from(await answer.arrayBuffer()).toString('base64');
}
