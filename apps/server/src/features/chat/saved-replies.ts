import { notFound } from '@retail-merchant/core';
import { handle, insertRows, newId, paginate } from '../../platform/index';

export const savedReplies = [
  handle('chat.savedReplies', ({ db, store }, input) =>
    paginate(db.selectFrom('savedReplies as r').select(['id', 'body']).where('storeId', '=', store.id), input, {
      by: { 'r.id': 'text' },
    }),
  ),

  handle('chat.saveReply', async (tx, { body }) => {
    const reply = { id: newId(), body };
    await insertRows(tx.db, 'savedReplies', [{ storeId: tx.store.id, ...reply }]);
    tx.announce('chat');
    return reply;
  }),

  handle('chat.deleteReply', async (tx, { id }) => {
    const deletion = tx.db.deleteFrom('savedReplies').where('storeId', '=', tx.store.id).where('id', '=', id);
    await deletion.returning('id').executeTakeFirstOrThrow(() => notFound('reply'));
    tx.announce('chat');
    return {};
  }),
];
