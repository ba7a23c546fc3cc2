import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** A proxy's own id is kept, so that one request can be followed through both logs. */
export function requestIdOf({ headers }: IncomingMessage): string {
  const given = headers['x-request-id'];
  return typeof given === 'string' && /^[\w.=-]{1,100}$/.test(given) ? given : randomUUID();
}

/** The route's pattern, never the address itself, whose query is the caller's text. */
export const routeOf = (request: FastifyRequest) => request.routeOptions.url ?? 'other';

/** One line for each request, when it ends. */
export class RequestLog extends LogController {
  override incomingRequest() {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply) {
    if (request.log.level !== 'info') return;
    const { method, ip, headers } = request;
    const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime), err: error ?? undefined };
    request.log.info({ method, route: routeOf(request), storeId: headers['x-store-id'], ip, ...outcome }, 'request');
  }
}
