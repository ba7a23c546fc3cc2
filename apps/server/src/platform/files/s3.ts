import { AwsClient } from 'aws4fetch';
import { reasonOf, storageLost } from '../outage';
import { StartError, type Settings } from '../settings';

const TIMEOUT_MS = 30_000;

type Credentials = Pick<Settings, 'S3_REGION' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY'>;

// Our keys need no escaping, so the few fields that we want can be picked out of the XML as they stand.
const fieldOf = (xml: string, name: string) => new RegExp(`<${name}>(.*?)</${name}>`).exec(xml)?.[1] ?? '';

/** Any storage that speaks S3. It is tried once at opening, so that a wrong setting is not first met by an upload. */
export async function openBucket(bucketUrl: string, credentials: Credentials) {
  const client = new AwsClient({
    service: 's3',
    region: credentials.S3_REGION,
    accessKeyId: credentials.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: credentials.S3_SECRET_ACCESS_KEY ?? '',
    retries: 3,
  });

  async function exchange(method: string, resource: string, body?: Uint8Array) {
    const request = { method, body: body as BodyInit | undefined, signal: AbortSignal.timeout(TIMEOUT_MS) };
    const response = await client.fetch(bucketUrl + resource, request);
    return { response, bytes: Buffer.from(await response.arrayBuffer()) };
  }

  async function send(...request: Parameters<typeof exchange>) {
    const { response, bytes } = await exchange(...request).catch((error) => Promise.reject(storageLost(error)));
    if (response.ok) return bytes;
    const reason = fieldOf(String(bytes), 'Code');
    const error = new Error(`the storage answered ${response.status} ${reason}`);
    throw reason === 'NoSuchKey' ? Object.assign(error, { code: 'ENOENT' }) : storageLost(error);
  }

  const listing = async (query: Record<string, string>) =>
    String(await send('GET', `?${new URLSearchParams({ 'list-type': '2', ...query })}`));

  await listing({ 'max-keys': '1' }).catch((error: unknown) => {
    throw new StartError(`S3_URL and its keys could not be used: ${reasonOf(error)}.`);
  });
  return {
    put: async (key: string, bytes: Uint8Array) => void (await send('PUT', `/${key}`, bytes)),
    get: (key: string) => send('GET', `/${key}`),
    remove: async (key: string) => void (await send('DELETE', `/${key}`)),
    async *list(prefix = '') {
      let next = '';
      do {
        const page = await listing({ prefix, ...(next && { 'continuation-token': next }) });
        for (const [entry] of page.matchAll(/<Contents>.*?<\/Contents>/gs)) {
          yield { key: fieldOf(entry, 'Key'), writtenAt: new Date(fieldOf(entry, 'LastModified')).toISOString() };
        }
        next = fieldOf(page, 'NextContinuationToken');
      } while (next);
    },
  };
}
