import path from 'node:path';
import { z } from 'zod';

const PORT_RANGE = 'must be a number from 0 to 65535';

const onOrOff = z.enum(['on', 'off'], 'must be on or off').default('on');
const COUNT = 'must be a whole number, or 0 for no nightly backup';

const webAddress = (error: string) =>
  z.url({ protocol: /^https?$/, error }).transform((url) => url.replace(/\/+$/, ''));

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);

const environment = z.object({
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  RATE_LIMITS: onOrOff,
  PUBLIC_URL: webAddress('must be the address that people open, such as https://shop.example.com').optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((each) => proxy.safeParse(each.trim()).success),
      'must be the proxy’s addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8',
    )
    .optional(),
  SIGN_UP: z.enum(['open', 'invite'], 'must be open or invite').default('open'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .optional(),
  MAIL_FROM: z.string().default('Retail Merchant <no-reply@localhost>'),
  APPLE_CLIENT_ID: z.string().optional(),
  CORS_ORIGIN: z.url('must be an origin, such as http://localhost:8081').optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent').default('warn'),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUPS_KEPT: z.coerce.number(COUNT).int(COUNT).min(0, COUNT).default(7),
  UPGRADE_BACKUP: onOrOff,
  S3_URL: webAddress('must be the bucket’s address, such as https://s3.example.com/my-bucket').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

const settings = environment
  .refine((given) => !given.S3_URL || (given.S3_ACCESS_KEY_ID && given.S3_SECRET_ACCESS_KEY), {
    path: ['S3_URL'],
    error: 'needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
  })
  .transform((given) => ({
    ...given,
    BACKUP_DIR: path.resolve(given.BACKUP_DIR ?? path.join(given.DATA_DIR, 'backups')),
  }));

export type Settings = z.output<typeof settings>;

/** A reason not to start that the person at the terminal can mend. Shown as one line, with no stack. */
export class StartError extends Error {}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = settings.safeParse(given);
  if (result.success) return result.data;
  throw new StartError(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join(' '));
}

/** Where the server listens, as a browser on its own machine would open it. */
export function localUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
