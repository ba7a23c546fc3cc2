import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import getPort from 'get-port';
import { expect, onTestFinished } from 'vitest';
import { emptyFolder } from './installation';

const KEYS = { accessKey: 'shop', secretKey: 'a secret for this test' };
const PORTS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);

/** A private bucket on a throwaway SeaweedFS, on loopback. Gives the settings that use it. */
export async function startBucket() {
  const folder = await emptyFolder();
  const config = path.join(folder, 's3.json');
  const identity = { name: 'shop', credentials: [KEYS], actions: ['Admin', 'Read', 'Write', 'List'] };
  await writeFile(config, JSON.stringify({ identities: [identity] }));
  const ports = new Map<string, number>();
  for (const name of PORTS) ports.set(name, await getPort({ host: '127.0.0.1' }));
  const flags = [
    ...['-ip=127.0.0.1', '-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.preStopSeconds=0'],
    ...[`-dir=${folder}`, '-s3', `-s3.config=${config}`, '-s3.port.iceberg=0'],
    ...[...ports].map(([name, port]) => `-${name}=${port}`),
  ];
  const weed = spawn('weed', ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  await once(weed, 'spawn').catch(() => {
    throw new Error('SeaweedFS was not found. Put its program, weed, on PATH.');
  });
  const exited = once(weed, 'exit');
  async function stop() {
    weed.kill('SIGKILL');
    await exited;
  }
  onTestFinished(stop);

  const S3_URL = `http://127.0.0.1:${ports.get('s3.port')}/photos`;
  const admin = new AwsClient({ service: 's3', accessKeyId: KEYS.accessKey, secretAccessKey: KEYS.secretKey });
  await expect.poll(async () => (await admin.fetch(S3_URL, { method: 'PUT' })).status, { interval: 250 }).toBe(200);
  return { stop, settings: { S3_URL, S3_ACCESS_KEY_ID: KEYS.accessKey, S3_SECRET_ACCESS_KEY: KEYS.secretKey } };
}
