import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open, readdir, rm, writeFile } from 'node:fs/promises';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { picture } from '../apps/server/src/testing/access/samples';
import { formWith, openShop, refusalOf } from '../apps/server/src/testing/shop';
import { BUILT_COMMAND } from '../scripts/launch-server';
import { emptyFolder, install } from './support/installation';

const DISK_MEGABYTES = 32;

/** A small file system in memory, mounted in a namespace of its own, so the machine's real disk is never filled. */
async function smallDisk() {
  const folder = await emptyFolder();
  const mount = `mount -t tmpfs -o size=${DISK_MEGABYTES}m tmpfs "$0" && echo mounted && exec cat`;
  const holder = spawn('unshare', ['--map-root-user', '--mount', 'sh', '-c', mount, folder], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  onTestFinished(() => void holder.kill());
  await Promise.race([
    once(holder.stdout, 'data'),
    once(holder, 'exit').then(() => Promise.reject(new Error('This test needs Linux with user namespaces.'))),
  ]);
  const fromOutside = `/proc/${holder.pid}/root${folder}`;
  return {
    folder,
    enter: ['nsenter', `--target=${holder.pid}`, '--user', '--mount', '--preserve-credentials'],
    list: () => readdir(fromOutside),
    fill: () =>
      expect(writeFile(`${fromOutside}/ballast`, Buffer.alloc(DISK_MEGABYTES << 20))).rejects.toThrow('ENOSPC'),
    makeRoom: () => rm(`${fromOutside}/ballast`),
  };
}

test('a full disk refuses writes clearly, reads go on, and selling resumes when there is room', async () => {
  const disk = await smallDisk();
  const settings = { DATA_DIR: `${disk.folder}/data`, LOG_LEVEL: 'silent' };
  const installation = await install(settings, [...disk.enter, ...BUILT_COMMAND]);
  const shop = await openShop(await installation.serve());
  const mug = await shop.addItem('MUG', { stock: 1000 });
  const sellMany = () => Array.from({ length: 50 }, (_, at) => shop.sell([[mug, 1]], {}, { commandId: `sale ${at}` }));
  await shop.sell([[mug, 1]]);
  await disk.fill();

  const refusals = await Promise.all([...sellMany(), shop.call('photos.upload', formWith(picture))].map(refusalOf));
  for (const refusal of refusals) expect(refusal).toMatchObject({ status: 507, code: 'DISK_FULL' });
  expect(await shop.stockOf(mug)).toBe(999);
  const backup = await installation.run(['backup', `${disk.folder}/backup.tar.gz`]);
  expect(backup).toMatchObject({ code: 1, stderr: expect.stringMatching(/^.*(disk is full|no space).*\n$/) });
  expect((await disk.list()).sort()).toEqual(['ballast', 'data']);

  await disk.makeRoom();
  await Promise.all([...sellMany(), shop.call('photos.upload', formWith(picture))]);
  expect(await shop.stockOf(mug)).toBe(949);
  await installation.succeed(['check']);
});

test('a log that cannot be written does not stop the server', async () => {
  const { env } = await install({ PORT: String(await getPort({ host: '127.0.0.1' })), LOG_LEVEL: 'info' });
  const alwaysFull = await open('/dev/full', 'w');
  const [program, ...args] = BUILT_COMMAND;
  const server = spawn(program, [...args, 'serve'], { env, stdio: ['ignore', alwaysFull.fd, 'inherit'] });
  const exited = once(server, 'exit');
  onTestFinished(async () => void (await Promise.all([server.kill(), exited, alwaysFull.close()])));
  const url = `http://127.0.0.1:${env.PORT}`;
  await expect.poll(async () => (await fetch(`${url}/health`)).status).toBe(200);
  const shop = await openShop({ url });
  await shop.sell([[await shop.addItem('MUG'), 1]]);
});
