// Builds dist/: the bundled server and the app's web build. A part whose sources have not changed is left alone.
// Name a part, as in `npm run build -- server`, to build only that.
import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import manifest from '../package.json';
import { expo } from './expo';
import { fail } from './run';

const SHARED_SOURCES = ['package-lock.json', 'scripts/{build,expo}.ts', 'packages/*/src/**'];
const NOT_SOURCES = [
  '**/node_modules/**',
  '**/*.test.*',
  '**/testing/**',
  '**/*.wasm',
  'apps/mobile/{ios,android,expo-env.d.ts}',
];

const PARTS = {
  server: { sources: ['apps/server/src/**'], outputs: ['dist/*.js', 'dist/chunks/*'], make: bundleServer },
  web: { sources: ['apps/mobile/**'], outputs: ['dist/web/**'], make: exportWeb },
};

async function bundleServer() {
  await build({
    entryPoints: ['apps/server/src/cli.ts', ...(await glob('apps/server/src/**/*.worker.ts'))],
    entryNames: '[name]',
    outdir: 'dist',
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The package's own dependencies are those that cannot be bundled: native modules, threads, and two large client libraries.
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as makeRequire } from 'node:module';\nconst require = makeRequire(import.meta.url);",
    },
  });
}

async function exportWeb() {
  const { generateSW } = await import('workbox-build');
  await expo(['export', '--platform', 'web', '--output-dir', '../../dist/web'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { warnings } = await generateSW({
    globDirectory: 'dist/web',
    globPatterns: ['**/*.{js,css,html,ttf,wasm,png,ico}', 'manifest.json'],
    // The default leaves out anything under a node_modules folder, which is where Expo puts the typeface.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    swDest: 'dist/web/sw.js',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|shopper|health|openapi)/],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const files = await glob('dist/web/**/*.{js,css,html,ttf,wasm}');
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(
        `${file}.br`,
        await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
      );
    }),
  );
}

async function fingerprint(sources: string[]) {
  const hash = createHash('sha256');
  for (const file of (await glob([...SHARED_SOURCES, ...sources], { ignore: NOT_SOURCES })).sort()) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest('hex');
}

async function main(wanted: string[]) {
  for (const [name, { sources, outputs, make }] of Object.entries(PARTS)) {
    if (wanted.length > 0 && !wanted.includes(name)) continue;
    const [stampFile, stamp] = [`dist/.${name}-stamp`, await fingerprint(sources)];
    if (stamp === (await readFile(stampFile, 'utf8').catch(() => ''))) continue;
    console.error(`Building the ${name === 'web' ? 'web app' : name}…`);
    for (const stale of await glob([stampFile, ...outputs], { dot: true })) await rm(stale);
    await make();
    await writeFile(stampFile, stamp);
  }
}

await main(process.argv.slice(2)).catch(fail);
