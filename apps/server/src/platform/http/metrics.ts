import { timingSafeEqual } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { signedOut } from '@retail-merchant/core';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { sha256 } from '../ids';
import type { Reading } from '../pipeline/context';
import { routeOf } from './request-log';

const BUCKET_SECONDS = [0.005, 0.02, 0.1, 0.5, 2, 10];

const digestOf = (text = '') => Buffer.from(sha256(text));

/** Prometheus's view of this one process, for whoever has the token. */
export function addMetrics(app: FastifyInstance, reading: () => Reading, token: string) {
  const registry = new Registry();
  const named = (name: string, help: string) => ({ name: `retail_merchant_${name}`, help, registers: [registry] });
  collectDefaultMetrics({ register: registry });

  function gauge(name: string, help: string, measure: () => number | Promise<number>) {
    new Gauge({
      ...named(name, help),
      async collect() {
        // A database that is down is when the other figures are wanted most.
        this.set(await Promise.resolve(measure()).catch(() => NaN));
      },
    });
  }
  const jobs = () =>
    reading()
      .db.selectFrom('jobs')
      .select(({ fn }) => fn.countAll<number>().as('count'));
  const count = async (query: ReturnType<typeof jobs>) => (await query.executeTakeFirstOrThrow()).count;

  gauge('database_up', 'Whether the database answers', () =>
    count(jobs().where('id', '=', '')).then(
      () => 1,
      () => 0,
    ),
  );
  gauge('jobs_due', 'Jobs that wait for a process', () => count(jobs().where('runAt', '<=', reading().now)));
  gauge('jobs_given_up', 'Jobs that failed every attempt', () => count(jobs().where('runAt', 'is', null)));
  gauge('backup_failing', 'Whether the last nightly backup failed', () =>
    count(jobs().where('id', '=', 'platform.backup').where('lastError', 'is not', null)),
  );
  gauge('sockets', 'Open live sockets', () => app.websocketServer.clients.size);
  gauge('disk_free_bytes', 'Room left in DATA_DIR', async () => {
    const { bavail, bsize } = await statfs(reading().services.settings.DATA_DIR);
    return bavail * bsize;
  });

  const durations = new Histogram({
    ...named('request_seconds', 'Time to answer a request'),
    labelNames: ['route', 'status'],
    buckets: BUCKET_SECONDS,
  });
  app.addHook('onResponse', (request, reply, done) => {
    durations.observe({ route: routeOf(request), status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });

  app.get('/metrics', async ({ headers }, reply) => {
    if (!timingSafeEqual(digestOf(headers.authorization), digestOf(`Bearer ${token}`))) {
      throw signedOut('Send METRICS_TOKEN as a bearer token.');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
