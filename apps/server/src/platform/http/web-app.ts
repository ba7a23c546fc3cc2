import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

// These folders hold files with a hash of their content in the name.
const HASHED = /^(_expo|assets)[\\/]/;

export async function addWebApp(app: FastifyInstance, folder: string) {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const lasting = HASHED.test(path.relative(folder, file));
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}

/** Every screen has a URL, and the app's one page opens them all. */
export function asksForScreen({ method, url, headers }: FastifyRequest): boolean {
  return method === 'GET' && !/^\/(api|shopper|_expo|assets)\//.test(url) && !!headers.accept?.includes('text/html');
}
