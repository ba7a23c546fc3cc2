import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

// These folders hold files with a hash of their content in the name.
const HASHED = /^(_expo|assets)[\\/]/;

const CONTENT_POLICY = [
  "default-src 'self'",
  // The barcode decoder is WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Photos are fetched with a token, and picked files are read, as blobs.
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const SECURITY_HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
  'referrer-policy': 'no-referrer',
  'permissions-policy': 'camera=(self), microphone=(), geolocation=()',
  // Browsers heed it only over HTTPS.
  'strict-transport-security': 'max-age=15552000',
};

export async function addWebApp(app: FastifyInstance, folder: string) {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const lasting = HASHED.test(path.relative(folder, file));
      reply
        .headers(SECURITY_HEADERS)
        .header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}

/** Every screen has a URL, and the app's one page opens them all. */
export function asksForScreen({ method, url, headers }: FastifyRequest): boolean {
  return method === 'GET' && !/^\/(api|shopper|_expo|assets)\//.test(url) && !!headers.accept?.includes('text/html');
}
