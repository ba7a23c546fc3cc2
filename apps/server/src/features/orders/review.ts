import { notFound } from '@retail-merchant/core';
import { handle, paginate, requireAccess } from '../../platform/index';
import { logActivity } from '../stores/index';

/** Sales that came over an hour late, or were charged otherwise than the server would have. */
export const listToReview = handle('orders.toReview', ({ db, store }, input) => {
  const sales = db
    .selectFrom('saleReviews as r')
    .innerJoin('orders as o', (join) => join.onRef('o.storeId', '=', 'r.storeId').onRef('o.id', '=', 'r.orderId'))
    .leftJoin('members as m', (join) => join.onRef('m.storeId', '=', 'o.storeId').onRef('m.id', '=', 'o.memberId'))
    .select([
      'r.orderId',
      'o.number',
      'o.totalCents',
      'r.expectedCents',
      'o.createdAt as soldAt',
      'o.receivedAt',
      'm.name as sellerName',
    ])
    .where('r.storeId', '=', store.id);
  return paginate(sales, input, { by: { 'r.orderId': 'text' }, descending: true });
});

export const markReviewed = handle('orders.markReviewed', async (tx, { id }) => {
  const review = tx.db.deleteFrom('saleReviews').where('storeId', '=', tx.store.id).where('orderId', '=', id);
  await review.returning('orderId').executeTakeFirstOrThrow(() => notFound('sale'));
  tx.announce('orders');
  return {};
});

export const logDiscarded = handle('queue.discard', async (tx, { name, label, input, reason }) => {
  // Its money was taken, so making it vanish is as good as a refund.
  if (name === 'orders.recordSale') requireAccess(tx.member, 'refunds');
  await logActivity(tx, {
    kind: name === 'orders.recordSale' ? 'refund' : 'stock',
    subject: label,
    change: `Discarded from a device: ${reason}`,
    contents: JSON.stringify({ name, input }),
  });
  return {};
});
