import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { codeOf } from '../outage';
import { localUrl, StartError, type Settings } from '../settings';

const IDLE_SWEEP_MS = 50;
const PATIENCE_MS = 10_000;

/** Gives the address at which it listens. */
export async function listen(app: FastifyInstance, { HOST, PORT }: Settings): Promise<string> {
  const notOurs = `HOST is ${HOST}, which is not an address of this machine.`;
  const advice: Record<string, string> = {
    EADDRINUSE: `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${PORT}. Set PORT to 1024 or above.`,
    EADDRNOTAVAIL: notOurs,
    ENOTFOUND: notOurs,
    EAI_AGAIN: notOurs,
  };
  await app.listen({ host: HOST, port: PORT }).catch((error: unknown) => {
    const line = advice[String(codeOf(error))];
    throw line ? new StartError(line) : error;
  });
  return localUrl(HOST, (app.server.address() as AddressInfo).port);
}

/** Takes no more requests, answers those under way, and in the end hangs up on whoever dawdles. */
export async function drain(app: FastifyInstance) {
  // A connection that is kept alive would otherwise stay open after its last answer.
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const impatience = setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, PATIENCE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(impatience);
}
