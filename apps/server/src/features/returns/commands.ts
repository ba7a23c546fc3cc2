import { notFound } from '@retail-merchant/core';
import { handle, listen } from '../../platform/index';
import { loadOrder } from '../orders/index';
import { retryRefund } from '../refunds/index';
import { moveReturn, receiveReturn, requestReturn, returnAtOnce } from './lifecycle';
import { loadPresentedReturn, loadReturn, recallReturn, returnsOf } from './records';

const answeringWithRefund = { recall: recallReturn, awaitsJobs: true };

export const createReturn = handle('returns.create', {
  ...answeringWithRefund,
  async run(tx, { orderId, finish, ...request }) {
    const { id } = await (finish ? returnAtOnce : requestReturn)(tx, await loadOrder(tx, orderId), request);
    return loadPresentedReturn(tx, id);
  },
});

export const approve = handle('returns.approve', {
  recall: recallReturn,
  async run(tx, { id }) {
    await moveReturn(tx, await loadReturn(tx, id), { status: 'approved' });
    return loadPresentedReturn(tx, id);
  },
});

export const reject = handle('returns.reject', {
  recall: recallReturn,
  async run(tx, { id, note }) {
    await moveReturn(tx, await loadReturn(tx, id), {
      status: 'rejected',
      rejection: note || null,
      refundCents: 0,
      creditedCents: 0,
    });
    return loadPresentedReturn(tx, id);
  },
});

export const receive = handle('returns.receive', {
  ...answeringWithRefund,
  async run(tx, { id, damagedVariantIds }) {
    await receiveReturn(tx, await loadReturn(tx, id), damagedVariantIds);
    return loadPresentedReturn(tx, id);
  },
});

export const scan = handle('returns.scan', {
  ...answeringWithRefund,
  async run(tx, { qrToken }) {
    const matching = returnsOf(tx).where('r.qrToken', '=', qrToken.toUpperCase());
    const { id, refundId } = await matching.executeTakeFirstOrThrow(() => notFound('return'));
    if (refundId) await retryRefund(tx, refundId);
    return loadPresentedReturn(tx, id);
  },
});

export const finishWithRefund = listen('refund.succeeded', async (tx, { id, orderId }) => {
  const received = await returnsOf(tx).where('r.orderId', '=', orderId).where('r.refundId', '=', id).executeTakeFirst();
  if (received) await moveReturn(tx, received, { status: 'refunded' });
});
