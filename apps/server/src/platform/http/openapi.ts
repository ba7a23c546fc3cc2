import { contract, file, fileStream, pathOf, type CallName, type CallSpec } from '@retail-merchant/core';
import { z } from 'zod';

const MEDIA_TYPES = new Map<unknown, string>([
  [file, 'image/*'],
  [fileStream, 'application/octet-stream'],
]);

function schemaOf(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override: ({ zodSchema, jsonSchema }) =>
      void (MEDIA_TYPES.has(zodSchema) && Object.assign(jsonSchema, { type: 'string', format: 'binary' })),
  });
  return described;
}

const header = (name: string, required: boolean) => ({ name, in: 'header', required, schema: { type: 'string' } });
const REFUSAL = z.object({ code: z.string(), message: z.string(), data: z.looseObject({}).optional() });

function operationOf(name: CallName, spec: CallSpec) {
  const input = schemaOf(spec.input, 'input');
  const isGet = spec.kind === 'query' && spec.method === 'GET';
  const inQuery = Object.entries(isGet ? (input.properties ?? {}) : {}).map(([field, schema]) => ({
    name: field,
    in: 'query',
    required: !!input.required?.includes(field),
    schema,
  }));
  const operation = {
    operationId: name,
    tags: name.split('.', 1),
    description: spec.scope === 'store' ? `Needs: ${[spec.permission].flat().join(' or ')}.` : undefined,
    security: spec.scope === 'public' ? [] : [{ [spec.scope === 'channel' ? 'channelKey' : 'session']: [] }],
    parameters: [
      ...(spec.scope === 'store' ? [header('X-Store-Id', true)] : []),
      ...(spec.kind === 'command' && spec.scope !== 'public' ? [header('Idempotency-Key', false)] : []),
      ...inQuery,
    ],
    requestBody: isGet
      ? undefined
      : {
          content: {
            [spec.kind === 'command' && spec.upload ? 'multipart/form-data' : 'application/json']: { schema: input },
          },
        },
    responses: {
      200: {
        description: 'The answer',
        content: {
          [MEDIA_TYPES.get(spec.output) ?? 'application/json']: { schema: schemaOf(spec.output, 'output') },
        },
      },
      '4XX': {
        description: 'A refusal, which changed nothing',
        content: { 'application/json': { schema: { $ref: '#/components/schemas/Refusal' } } },
      },
    },
  };
  return { [isGet ? 'get' : 'post']: operation };
}

export function describeApi() {
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Retail Merchant', version: '1' },
    components: {
      securitySchemes: { session: bearer, channelKey: bearer },
      schemas: { Refusal: schemaOf(REFUSAL, 'output') },
    },
    paths: Object.fromEntries(
      (Object.keys(contract) as CallName[]).map((name) => [pathOf(name), operationOf(name, contract[name])]),
    ),
  };
}
