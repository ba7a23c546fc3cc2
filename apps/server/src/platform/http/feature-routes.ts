import fastifyFormbody from '@fastify/formbody';
import { id as idField, parseOrRefuse } from '@retail-merchant/core';
import type { FastifyInstance } from 'fastify';
import { serveLiveSocket, type LiveParts } from '../live/live-socket';
import { partsOf, type Feature } from '../pipeline/feature';
import type { Pipeline } from '../pipeline/pipeline';

/** The features' own sockets and webhooks. */
export async function addFeatureRoutes(
  app: FastifyInstance,
  pipeline: Pipeline,
  features: readonly Feature[],
  live: LiveParts,
) {
  for (const { path, admit } of partsOf(features, 'socket')) {
    app.route<{ Params: { id: string } }>({
      method: 'GET',
      url: path,
      // Asked for as a page, the same path is one of the app's screens.
      handler: (_, reply) => reply.callNotFound(),
      wsHandler: (socket, { params }) => serveLiveSocket(socket, live, { id: params.id.replaceAll('\0', ''), admit }),
    });
  }

  await app.register(async (forms) => {
    await forms.register(fastifyFormbody);
    for (const { path, receive } of partsOf(features, 'webhook')) {
      forms.post<{ Params: { storeId: string }; Body?: Record<string, unknown> }>(
        path,
        async ({ params, headers, body }, reply) => {
          const storeId = parseOrRefuse(idField, params.storeId);
          const answer = await receive(
            { ...pipeline.reading(), transact: (work) => pipeline.transact(storeId, work) },
            { storeId, headers, form: body ?? {} },
          );
          return reply.type(answer.type).send(answer.body);
        },
      );
    }
  });
}
