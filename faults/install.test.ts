import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { lastDays, localDate } from '@retail-merchant/core/time';
import { expect, test } from 'vitest';
import { picture } from '../apps/server/src/testing/access/samples';
import { formWith, openShop } from '../apps/server/src/testing/shop';
import { emptyFolder, install, isLong } from './support/installation';

// Without this checkout's programs and npm's own variables, which would hide what the package lacks.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_(package|lifecycle|command|config_local)/.test(name)),
  ),
  PATH: process.env.PATH.split(path.delimiter)
    .filter((folder) => !folder.includes('node_modules'))
    .join(path.delimiter),
  NODE_ENV: undefined,
  // Where better-sqlite3 must be compiled, optimising it takes most of the time.
  ...(!isLong && { CFLAGS: '-O0', CXXFLAGS: '-O0' }),
};
const npm = async (cwd, ...args) => (await promisify(execFile)('npm', args, { cwd, env })).stdout.trim();

async function tarball() {
  const folder = await emptyFolder();
  return path.join(folder, await npm('.', 'pack', '--silent', '--pack-destination', folder));
}

/** This installs the last commit, and builds the whole product from its source, which is too slow for CI. */
const gitUrl = async () =>
  `git+${pathToFileURL('.').href}#${(await promisify(execFile)('git', ['rev-parse', 'HEAD'])).stdout.trim()}`;

test.each([['tarball', tarball], ...(isLong ? [['git URL', gitUrl]] : [])])(
  'installed from the %s in an empty folder, it serves the app and makes a sale',
  async (_, source) => {
    const folder = await emptyFolder();
    await writeFile(path.join(folder, 'package.json'), '{}');
    await npm(folder, 'install', '--no-audit', '--no-fund', '--prefer-offline', await source());
    const installation = await install({ PATH: env.PATH }, [path.join(folder, 'node_modules/.bin/retail-merchant')]);
    const server = await installation.serve();

    const page = await (await fetch(server.url, { headers: { accept: 'text/html' } })).text();
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
    expect((await fetch(server.url + script)).headers.get('content-type')).toMatch(/javascript/);

    const shop = await openShop(server);
    const mug = await shop.addItem('MUG');
    const { createdAt } = await shop.sell([[mug, 2]]);
    expect(await shop.stockOf(mug)).toBe(8);

    // These load the native modules and the threads, which the bundle leaves outside itself.
    await shop.call('photos.upload', formWith(picture));
    expect((await shop.call('imports.preview', formWith('sku,name,price\nPEN,Pen,1'))).rows).toHaveLength(1);
    const report = await shop.call('reports.sales', lastDays(7, localDate(createdAt, shop.store.timezone)));
    expect(report.revenueCents).toBe(2000);
    await installation.succeed(['backup', path.join(folder, 'shop.tar.gz')]);
    await installation.succeed(['check']);
  },
);
