import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import manifest from '../package.json';
import { openShop } from '../apps/server/src/testing/shop';
import { emptyFolder, install, usePostgres } from './support/installation';

const postgres = usePostgres();

async function expectOneLine(running, line) {
  const { code, stderr } = await running;
  expect([code, ...stderr.trimEnd().split('\n')]).toEqual([1, expect.stringMatching(line)]);
}

test('--help names every command, and --version the package’s', async () => {
  const { succeed } = await install({ PORT: 'a wrong setting does not matter here' });
  expect(await succeed(['--help'])).toMatch(/serve.*backup FILE.*restore FILE.*check.*move-to-postgres/s);
  expect(await succeed(['--version'])).toBe(`${manifest.version}\n`);
});

test.each([
  [['sevre'], {}, /no command “sevre”/],
  [['serve', '--port=1'], {}, /no option --port/],
  [['backup'], {}, /^Usage: retail-merchant backup FILE$/],
  [['check'], {}, /There is no data in/],
  [['restore', 'nowhere.tar.gz'], {}, /There is no file nowhere.tar.gz/],
  [['move-to-postgres'], {}, /Set DATABASE_URL/],
  [['serve'], { PORT: 'eighty' }, /^PORT must be a number/],
  [['serve'], { HOST: '203.0.113.1' }, /^HOST is 203.0.113.1, which is not an address of this machine/],
  [['serve'], { TRUST_PROXY: 'yes' }, /^TRUST_PROXY must be/],
  [['serve'], { DATABASE_URL: 'mysql://localhost' }, /^DATABASE_URL must start with postgres/],
  [['serve'], { DATA_DIR: '/dev/null/data' }, /not a directory.*\/dev\/null\/data/],
  [['serve'], { S3_URL: 'https://s3.invalid/photos' }, /^S3_URL needs S3_ACCESS_KEY_ID/],
])('%j with %j stops with one line', async (words, settings, line) => {
  await expectOneLine((await install(settings)).run(words), line);
});

test('so do a database that is not there or is no database, a busy port, and a folder that is being served', async () => {
  const [first, second] = [await install(), await install()];
  const { DATABASE_URL } = await postgres.emptyDatabase();
  await expectOneLine(second.run(['serve'], { DATABASE_URL: `${DATABASE_URL}x` }), /^DATABASE_URL .* does not exist/);
  const { port } = new URL((await first.serve()).url);
  await expectOneLine(second.run(['serve'], { PORT: port }), `Port ${port} is in use`);
  await expectOneLine(first.run(['serve']), /^Another Retail Merchant is already using/);
  await writeFile(path.join(second.env.DATA_DIR, 'retail-merchant.sqlite'), 'Not a database. '.repeat(100));
  await expectOneLine(second.run(['serve']), /not a database/);
});

test('check names a fault, and only restore --force brings back the backup from before it', async () => {
  const installation = await install();
  const server = await installation.serve();
  await (await openShop(server)).addItem('MUG');
  const folder = await emptyFolder();
  const [file, notes] = [path.join(folder, 'shop.tar.gz'), path.join(folder, 'notes')];
  await writeFile(notes, 'Buy milk');
  await expectOneLine(installation.run(['backup', notes]), /is not a backup/);
  expect(await readFile(notes, 'utf8')).toBe('Buy milk');
  await installation.succeed(['backup', file]);
  await server.stop();

  await installation.write((db) => db.updateTable('stockLevels').set({ stock: 11 }).execute());
  expect(await installation.run(['check'])).toEqual({
    code: 1,
    stdout: expect.stringContaining('SKU "MUG": its stock is 11, but its movements come to 10.'),
    stderr: 'Found 1 fault.\n',
  });
  await expectOneLine(installation.run(['restore', file]), /add --force/);
  await installation.succeed(['restore', file, '--force']);
  await installation.succeed(['check']);
});
