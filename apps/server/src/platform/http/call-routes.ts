import { Readable } from 'node:stream';
import {
  contract,
  file,
  fileStream,
  invalid,
  pathOf,
  Refusal,
  type CallName,
  type CallSpec,
  type FileContent,
  type FileStream,
} from '@retail-merchant/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Pipeline } from '../pipeline/pipeline';

/** One route for each call in the contract. */
export function addCallRoutes(app: FastifyInstance, pipeline: Pipeline) {
  for (const name of Object.keys(contract) as CallName[]) {
    const spec: CallSpec = contract[name];
    const endpoint = pipeline.endpoint(name);
    app.route({
      method: (spec.kind === 'query' && spec.method) || 'POST',
      url: pathOf(name),
      async handler(request, reply) {
        const answer = await endpoint({
          token: /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1],
          storeId: request.headers['x-store-id']?.toString(),
          commandId: request.headers['idempotency-key']?.toString(),
          clientAddress: request.ip,
          readInput: () => readInput(request, spec),
        });
        if (spec.output === file) return sendFile(reply, answer as FileContent);
        reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
        return spec.output === fileStream ? sendStream(reply, answer as FileStream) : reply.send(answer);
      },
    });
  }
}

function readInput(request: FastifyRequest, spec: CallSpec) {
  if (spec.kind === 'command' && spec.upload) return readUpload(request, spec.upload.maxBytes);
  return request.method === 'POST' ? (request.body ?? {}) : request.query;
}

async function readUpload(request: FastifyRequest, maxBytes: number) {
  if (!request.isMultipart()) throw invalid('Send the file as multipart form data, in the field “file”.', 'file');
  const input = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes, files: 1, fields: 20 } })) {
      if (part.type === 'field') input.set(part.fieldname, part.value);
      else input.set(part.fieldname, { name: part.filename, type: part.mimetype, bytes: await part.toBuffer() });
    }
  } catch (error) {
    if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) {
      throw invalid('The upload could not be read. Send one file, in the field “file”.', 'file');
    }
    throw new Refusal(413, 'TOO_LARGE', `That file is over the limit of ${maxBytes / 1024 / 1024} MB.`);
  }
  return Object.fromEntries(input);
}

function sendFile(reply: FastifyReply, { type, bytes }: FileContent) {
  return reply
    .type(type)
    .headers({
      // Kept for one sign-in on one device, never by a shared cache.
      'cache-control': 'private, max-age=31536000, immutable',
      vary: 'Authorization, X-Store-Id',
      'x-content-type-options': 'nosniff',
    })
    .send(bytes);
}

function sendStream(reply: FastifyReply, { name, type, chunks }: FileStream) {
  const bytes = Readable.from(chunks, { objectMode: false });
  return reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(bytes);
}
