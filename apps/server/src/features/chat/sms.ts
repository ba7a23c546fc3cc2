import { conflict, forbidden, LIMITS, parseOrRefuse, text } from '@retail-merchant/core';
import { z } from 'zod';
import { handle, upsertRows, webhook, type Reading, type StoreWriting } from '../../platform/index';
import { changeCustomer, findOrCreateCustomer, normalizePhone } from '../customers/index';
import { logActivity } from '../stores/index';
import { messagesOf, receiveMessage } from './messages';
import { findSmsAccount, loadTwilio, smsCarrier, type TwilioOptions } from './twilio';

// Twilio itself stops and restarts a number's texts on these words, so we must agree with it.
const STOP_WORDS = ['STOP', 'STOPALL', 'UNSUBSCRIBE', 'CANCEL', 'END', 'QUIT', 'REVOKE', 'OPTOUT'];
const START_WORDS = ['START', 'UNSTOP', 'YES'];
const TEST_TEXTS = { name: 'sms-test', attempts: 10, perMinutes: 60 };

const webhookPath = (storeId: string) => `/shopper/sms/${storeId}`;
const webhookUrl = ({ services }: Reading, storeId: string) => services.publicUrl() + webhookPath(storeId);
const inboundText = z.object({
  MessageSid: text('MessageSid', 100),
  From: text('From', 40),
  Body: z.string().default(''),
});

async function receiveText(tx: StoreWriting, { MessageSid, From, Body }: z.output<typeof inboundText>) {
  if (await messagesOf(tx).where('carrierRef', '=', MessageSid).executeTakeFirst()) return;
  const customer = await findOrCreateCustomer(tx, { name: From, phone: From });
  const body = Body.replaceAll('\0', '').trim().slice(0, LIMITS.messageCharacters);
  if (STOP_WORDS.includes(body.toUpperCase()))
    await changeCustomer(tx, customer.id, { textsStopped: true, acceptsOffers: false });
  if (START_WORDS.includes(body.toUpperCase())) await changeCustomer(tx, customer.id, { textsStopped: false });
  await receiveMessage(tx, customer, body || '(A picture or an empty text)', MessageSid);
}

async function noteChange(tx: StoreWriting, change: string) {
  await logActivity(tx, { kind: 'setting', subject: 'Text messages', change });
  tx.announce('store');
  return {};
}

export const sms = (twilio: TwilioOptions) => [
  handle('sms.settings', async (context) => {
    const account = await findSmsAccount(context, context.store.id);
    return {
      account: account ? { accountSid: account.accountSid, from: account.from } : null,
      webhookUrl: webhookUrl(context, context.store.id),
    };
  }),

  handle('sms.connect', {
    takesSecret: true,
    prepare: ({ services }, { authToken }) => services.sealer.seal(authToken),
    async run(tx, { accountSid, from }, sealedToken) {
      await upsertRows(tx.db, 'smsAccounts', [{ storeId: tx.store.id, accountSid, from, sealedToken }], {
        key: ['storeId'],
        replace: ['accountSid', 'from', 'sealedToken'],
      });
      return noteChange(tx, `Connected to ${from}`);
    },
  }),

  handle('sms.disconnect', async (tx) => {
    await tx.db.deleteFrom('smsAccounts').where('storeId', '=', tx.store.id).execute();
    return noteChange(tx, 'Disconnected');
  }),

  handle('sms.test', {
    // Sent at once, outside the transaction, because the Owner is waiting to hear how it went.
    async prepare(context, { to }) {
      const account = await findSmsAccount(context, context.store.id);
      if (!account) throw conflict('SMS_OFF', 'Connect a Twilio account first.');
      await context.services.rateLimits.attempt(TEST_TEXTS, context.store.id);
      const parcel = {
        to: { phone: normalizePhone(context, to), email: null },
        storeName: context.store.name,
        text: 'Text messages are working.',
      };
      const setback = await smsCarrier(context, account, twilio)(parcel);
      if (setback) throw conflict('SMS_FAILED', setback.reason);
    },
    run: async () => ({}),
  }),

  webhook(webhookPath(':storeId'), async (context, { storeId, headers, form }) => {
    const account = await findSmsAccount(context, storeId);
    const signature = String(headers['x-twilio-signature']);
    // Twilio signs the address that it was given, which a proxy may have rewritten on the way.
    const isSigned =
      account &&
      (await loadTwilio()).validateRequest(
        await context.services.sealer.open(account.sealedToken),
        signature,
        webhookUrl(context, storeId),
        form,
      );
    if (!isSigned) throw forbidden('This request was not signed by the store’s Twilio account.');
    await context.transact((tx) => receiveText(tx, parseOrRefuse(inboundText, form)));
    return { type: 'text/xml', body: '<Response/>' };
  }),
];
