import path from 'node:path';
import { z } from 'zod';

const PORT_RANGE = 'must be a number from 0 to 65535';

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
  RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be the address that people open, such as https://shop.example.com' })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  TRUST_PROXY: z.string().optional(),
  SIGN_UP: z.enum(['open', 'invite'], 'must be open or invite').default('open'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .optional(),
  MAIL_FROM: z.string().default('Retail Merchant <no-reply@localhost>'),
  APPLE_CLIENT_ID: z.string().optional(),
  CORS_ORIGIN: z.url('must be an origin, such as http://localhost:8081').optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent').default('warn'),
});

export type Settings = z.output<typeof environment>;

/** A reason not to start that the person at the terminal can mend. Shown as one line, with no stack. */
export class StartError extends Error {}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environment.safeParse(given);
  if (result.success) return result.data;
  throw new StartError(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join(' '));
}

/** Where the server listens, as a browser on its own machine would open it. */
export function localUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
