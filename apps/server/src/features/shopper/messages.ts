import { plainTextOf } from '@retail-merchant/core/chat';
import { handle } from '../../platform/index';
import { presentMessage, receiveMessage } from '../chat/index';
import { changeCustomer, findOrCreateCustomer } from '../customers/index';
import { returnCodeUrl } from '../returns/index';

export const shopperMessages = [
  handle('shopper.message', async (tx, { customer, body }) =>
    presentMessage(await receiveMessage(tx, await findOrCreateCustomer(tx, customer), body)),
  ),

  handle('shopper.consent', async (tx, { customer, acceptsOffers }) => {
    await changeCustomer(tx, (await findOrCreateCustomer(tx, customer)).id, { acceptsOffers });
    return { acceptsOffers };
  }),

  handle('shopper.updates', async ({ db, store }, { after, cursor, limit }) => {
    const rows = await db
      .selectFrom('messages as m')
      .innerJoin('conversations as t', (join) =>
        join.onRef('t.storeId', '=', 'm.storeId').onRef('t.id', '=', 'm.conversationId'),
      )
      .innerJoin('customers as c', (join) =>
        join.onRef('c.storeId', '=', 't.storeId').onRef('c.id', '=', 't.customerId'),
      )
      .selectAll('m')
      .select(['c.id as customerId', 'c.phone', 'c.email'])
      .where('m.storeId', '=', store.id)
      .where('m.number', '>', Number(cursor ?? after ?? 0))
      .where('m.sender', '=', 'merchant')
      .orderBy('m.number')
      .limit(limit + 1)
      .execute();
    const items = rows.slice(0, limit).map(({ customerId, phone, email, ...row }) => ({
      cursor: String(row.number),
      customer: { id: customerId, phone, email },
      kind: row.kind,
      orderId: row.orderId ?? undefined,
      text: plainTextOf(presentMessage(row)),
      qrUrl: row.returnId ? returnCodeUrl(store.id, row.returnId) : undefined,
      carrier: row.carrier,
    }));
    return { items, nextCursor: rows.length > limit ? (items.at(-1)?.cursor ?? null) : null };
  }),
];
