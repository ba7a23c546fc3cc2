import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';
import fastifyWebsocket from '@fastify/websocket';
import { invalid, LIMITS, LIVE_PATH, Refusal } from '@retail-merchant/core';
import Fastify, { type FastifyBaseLogger, type FastifyError } from 'fastify';
import pTimeout from 'p-timeout';
import { serveLiveSocket, type LiveParts } from '../live/live-socket';
import { databaseLost, outageBehind } from '../outage';
import type { Feature } from '../pipeline/feature';
import type { Pipeline } from '../pipeline/pipeline';
import { addCallRoutes } from './call-routes';
import { addFeatureRoutes } from './feature-routes';
import { addJsonParser } from './json-body';
import { describeApi } from './openapi';
import { requestIdOf, RequestLog } from './request-log';
import { addWebApp, asksForScreen } from './web-app';

const MAX_SOCKET_MESSAGE_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const MAX_DROPPED_BYTES = 32 * 1024 * 1024;
const HEALTH_TIMEOUT_MS = 2000;

export async function createHttpServer(
  pipeline: Pipeline,
  features: readonly Feature[],
  live: LiveParts,
  webFolder: string | undefined,
) {
  const { settings, log } = pipeline.reading().services;
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Without it, everyone behind a proxy would share one address, and so one rate limit.
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Frees the answer that is held for a caller who has stopped reading.
    connectionTimeout: REQUEST_TIMEOUT_MS,
    // While stopping, a request on a connection that is open already is answered, and the connection then closed.
    return503OnClosing: false,
    genReqId: requestIdOf,
    logController: new RequestLog({ requestIdLogLabel: 'requestId' }),
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  if (settings.CORS_ORIGIN) await app.register(fastifyCors, { origin: settings.CORS_ORIGIN });
  await app.register(fastifyMultipart);
  await app.register(fastifyWebsocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  if (settings.METRICS_TOKEN) (await import('./metrics')).addMetrics(app, live.reading, settings.METRICS_TOKEN);

  addJsonParser(app);
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = refusalFor(error);
    if (refusal.status >= 500) request.log.error({ err: error }, 'A request failed');
    // Hanging up on a caller who is still sending would lose them the reason, so the rest is read and dropped.
    if (Number(request.headers['content-length']) <= MAX_DROPPED_BYTES) reply.removeHeader('connection');
    return reply.status(refusal.status).send(refusal.toJSON());
  });
  app.setNotFoundHandler((request, reply) => {
    if (webFolder && asksForScreen(request)) return reply.sendFile('index.html');
    throw new Refusal(404, 'NOT_FOUND', 'There is no such call.');
  });

  app.get('/health', async () => {
    const anyRow = pipeline.reading().db.selectFrom('migrations').select('name').limit(1).execute();
    await pTimeout(anyRow, { milliseconds: HEALTH_TIMEOUT_MS }).catch((error) => Promise.reject(databaseLost(error)));
    return { status: 'ok', product: 'retail-merchant' };
  });
  app.get(LIVE_PATH, { websocket: true }, (socket) => serveLiveSocket(socket, live));
  let description: object | undefined;
  app.get('/openapi.json', () => (description ??= describeApi()));
  addCallRoutes(app, pipeline);
  await addFeatureRoutes(app, pipeline, features, live);
  if (webFolder) await addWebApp(app, webFolder);
  return app;
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const outage = outageBehind(error);
  if (outage) return new Refusal(outage.status, outage.code, outage.message);
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal(413, 'TOO_LARGE', 'The request is over the limit of 1 MB.');
  if (statusCode === 415) return invalid('Send the body as JSON, with Content-Type: application/json.');
  if (statusCode < 500) return invalid(error.message);
  return new Refusal(500, 'SERVER_ERROR', 'Something went wrong on the server. Please try again.');
}
