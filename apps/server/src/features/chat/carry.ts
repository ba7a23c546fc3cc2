import { plainTextOf } from '@retail-merchant/core/chat';
import { job, type StoreReading } from '../../platform/index';
import { changeCustomer, loadCustomer } from '../customers/index';
import { qrCodeOf } from '../returns/index';
import { emailCarrier, type Carrier, type Setback } from './carrier';
import { firstQueued, messagesOf, presentMessage } from './messages';
import type { MessageRow } from './tables';
import { findSmsAccount, smsCarrier, type TwilioOptions } from './twilio';

/** With the job queue's backoff, that is about ten minutes of trying. */
const MAX_ATTEMPTS = 8;

async function carrierFor(
  context: StoreReading,
  { carrier }: MessageRow,
  twilio: TwilioOptions,
): Promise<Carrier | undefined> {
  if (carrier === 'email') return context.services.mailer ? emailCarrier(context.services.mailer) : undefined;
  const account = await findSmsAccount(context, context.store.id);
  return account && smsCarrier(context, account, twilio);
}

const giveUp = (reason: string): Setback => ({ reason, isWorthRetrying: false });

export const carry = (twilio: TwilioOptions) =>
  job('chat.carry', async ({ inStore, transact, attempts }, { number }) => {
    const context = await inStore();
    const row = await messagesOf(context)
      .innerJoin('conversations as t', (join) =>
        join.onRef('t.storeId', '=', 'm.storeId').onRef('t.id', '=', 'm.conversationId'),
      )
      .select('t.customerId')
      .where('number', '=', number)
      .executeTakeFirstOrThrow();
    if (row.outcome !== 'queued') return;
    const to = await loadCustomer(context, row.customerId);

    async function send() {
      // Either may have been said while the message waited.
      if (row.carrier === 'sms' && to.textsStopped) return giveUp('They have replied STOP to your texts.');
      if (row.kind === 'offer' && !to.acceptsOffers) return giveUp('They no longer want offers.');
      const carrier = await carrierFor(context, row, twilio);
      if (!carrier) return giveUp('Its carrier is no longer set up.');
      const optOut =
        row.kind === 'offer' ? `\n${row.carrier === 'sms' ? 'Reply STOP' : 'Tell us'} to get no more offers.` : '';
      const image = row.returnId && row.carrier === 'email' ? await qrCodeOf(context, { id: row.returnId }) : undefined;
      return carrier({ to, storeName: context.store.name, text: plainTextOf(presentMessage(row)) + optOut, image });
    }
    const setback = await send();
    if (setback?.isWorthRetrying && attempts < MAX_ATTEMPTS) throw new Error(setback.reason);

    await transact(async (tx) => {
      const outcome = { outcome: setback ? 'failed' : 'sent', failure: setback?.reason ?? null } as const;
      const settle = tx.db
        .updateTable('messages')
        .set(outcome)
        .where('storeId', '=', row.storeId)
        .where('number', '=', number);
      if (!(await settle.where('outcome', '=', 'queued').returning('number').executeTakeFirst())) return;
      if (setback?.hasOptedOut) await changeCustomer(tx, to.id, { textsStopped: true, acceptsOffers: false });
      tx.announceTo(row.conversationId, 'thread');
      if (row.orderId) tx.announce('orders');
      const next = await firstQueued(tx, row.conversationId);
      if (next) await tx.enqueue('chat.carry', { number: next.number });
    });
  });
