import { totalOf } from '@retail-merchant/core/orders';
import { handedBack } from '@retail-merchant/core/refunds';
import { localDate } from '@retail-merchant/core/time';
import pTimeout from 'p-timeout';
import { job } from '../../platform/index';
import { addRefunded, loadOrder } from '../orders/index';
import { ledgerProvider, type RefundProvider } from './provider';
import { loadRefund, presentRefund, updateRefund } from './records';

const PROVIDER_TIMEOUT_MS = 20_000;

/** A failure is shown to staff, who decide when to retry. Only a crash makes the job itself run again. */
export const sendRefund = (outsideProvider: RefundProvider | undefined) =>
  job('refund.send', async ({ transact, write, services }, { refundId }) => {
    const provider = outsideProvider ?? ledgerProvider(write);
    const request = await transact(async (tx) => {
      const { status, orderId, ...shares } = presentRefund(await loadRefund(tx, refundId));
      if (status !== 'pending') return null;
      const amountCents = totalOf(handedBack(shares));
      const { paymentRef } = await loadOrder(tx, orderId);
      return { paymentRef: paymentRef ?? orderId, amountCents, idempotencyKey: refundId };
    });
    if (!request) return;

    // An exchange may have used all of it.
    const sent: Promise<{ id: string | null; status: string }> =
      request.amountCents > 0 ? provider.refund(request) : Promise.resolve({ id: null, status: 'succeeded' });
    const answer = await pTimeout(sent, {
      milliseconds: provider.timeoutMs ?? PROVIDER_TIMEOUT_MS,
    }).catch((error: unknown) => {
      services.log.warn({ err: error, refundId }, 'The refund provider did not answer');
      return null;
    });

    await transact(async (tx) => {
      const refund = await loadRefund(tx, refundId);
      if (refund.status === 'succeeded') return;
      if (answer?.status !== 'succeeded') {
        const failure = answer ? 'The payment provider declined the refund.' : 'The payment provider did not answer.';
        return updateRefund(tx, refundId, { status: 'failed', failure });
      }
      const refundedOn = localDate(tx.now, tx.store.timezone);
      await updateRefund(tx, refundId, { status: 'succeeded', failure: null, providerRef: answer.id, refundedOn });
      await addRefunded(tx, await loadOrder(tx, refund.orderId), refund.amountCents);
      await tx.emit('refund.succeeded', { ...refund, status: 'succeeded', refundedOn });
    });
  });
