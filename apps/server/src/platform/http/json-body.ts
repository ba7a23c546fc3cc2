import { invalid } from '@retail-merchant/core';
import { formatCount } from '@retail-merchant/core/text';
import type { FastifyInstance } from 'fastify';

const MAX_DEPTH = 32;
/** Twice what the largest order holds. A schema describes every fault that it finds, which for a huge list takes seconds. */
const MAX_VALUES = 50_000;

function findExcess(body: unknown) {
  let [level, values] = [[body], 0];
  for (let depth = 0; level.length > 0; depth++) {
    if (depth > MAX_DEPTH) return invalid(`The request is nested more than ${MAX_DEPTH} deep.`);
    values += level.length;
    if (values > MAX_VALUES) return invalid(`The request holds more than ${formatCount(MAX_VALUES)} values.`);
    level = level.flatMap((value): unknown[] => (value instanceof Object ? Object.values(value) : []));
  }
  return null;
}

export function addJsonParser(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // A call with nothing to send may have no body, whatever its content type says.
    if (text === '') return done(null, {});
    void parseJson(request, text, (error, body: unknown) => done(error ?? findExcess(body), body));
  });
}
