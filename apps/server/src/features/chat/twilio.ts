import type { Reading } from '../../platform/index';
import type { Carrier, Setback } from './carrier';
import type { SmsAccountRow } from './tables';

const MAX_CHARACTERS = 1600;
const UNSUBSCRIBED = 21610;
const NEVER_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'];

export interface TwilioOptions {
  baseUrl?: string;
  timeoutMs?: number;
}

export const findSmsAccount = ({ db }: Reading, storeId: string) =>
  db.selectFrom('smsAccounts').selectAll().where('storeId', '=', storeId).executeTakeFirst();

// Loaded at first use: the library is larger than the rest of the server.
export const loadTwilio = async () => (await import('twilio')).default;

function setbackOf({ status, code, message }: { status?: number; code?: number | string; message: string }): Setback {
  if (code === UNSUBSCRIBED)
    return { reason: 'They have replied STOP to your texts.', isWorthRetrying: false, hasOptedOut: true };
  if (status) return { reason: `Twilio refused it: ${message}`, isWorthRetrying: status === 429 || status >= 500 };
  if (NEVER_CONNECTED.includes(String(code))) return { reason: 'Twilio could not be reached.', isWorthRetrying: true };
  // Twilio takes no idempotency key, so sending again could text the customer twice.
  return { reason: 'Twilio did not answer, so it may or may not have gone.', isWorthRetrying: false };
}

export const smsCarrier =
  (
    { services }: Reading,
    { accountSid, from, sealedToken }: SmsAccountRow,
    { baseUrl, timeoutMs = 15_000 }: TwilioOptions,
  ): Carrier =>
  async ({ to, storeName, text }) => {
    const client = (await loadTwilio())(accountSid, await services.sealer.open(sealedToken), { timeout: timeoutMs });
    if (baseUrl) client.api.baseUrl = baseUrl;
    const body = `${storeName}: ${text}`;
    if (body.length > MAX_CHARACTERS)
      return { reason: `A text can have at most ${MAX_CHARACTERS} characters.`, isWorthRetrying: false };
    return client.messages.create({ to: to.phone ?? '', from, body }).then(() => null, setbackOf);
  };
