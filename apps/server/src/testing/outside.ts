import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { afterAll, beforeEach } from 'vitest';

export interface OutsideRequest extends Pick<IncomingMessage, 'url' | 'headers'> {
  body: string;
}
type Reply = [status: number, body: unknown];

/** Another company, on loopback, behind its real client library. Replies put in `mishaps` come before the usual one. */
export async function standIn(usualReply: (request: OutsideRequest) => Reply) {
  const outside = { url: '', requests: [] as OutsideRequest[], mishaps: [] as (Reply | 'silence')[] };
  const server = createServer(async (incoming, response) => {
    const request = { url: incoming.url, headers: incoming.headers, body: await text(incoming) };
    outside.requests.push(request);
    const reply = outside.mishaps.shift() ?? usualReply(request);
    if (reply !== 'silence')
      response.writeHead(reply[0], { 'content-type': 'application/json' }).end(JSON.stringify(reply[1]));
  });
  const port = await getPort({ host: '127.0.0.1' });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  outside.url = `http://127.0.0.1:${port}`;
  beforeEach(() => void (outside.requests.length = outside.mishaps.length = 0));
  afterAll(() => server.close().closeAllConnections());
  return outside;
}
