import { handle, job, type StoreReading, type StoreWriting } from '../../platform/index';
import { cardFor } from './cards';
import { tellCustomer } from './messages';
import type { Offer } from './tables';

/** Few enough that no sale waits long behind them. */
const CUSTOMERS_PER_TURN = 25;

const audienceOf = ({ db, store }: StoreReading) =>
  db.selectFrom('customers').where('storeId', '=', store.id).where('acceptsOffers', '=', 1);

const countAudience = (context: StoreReading) =>
  audienceOf(context)
    .select(({ fn }) => fn.countAll<number>().as('customers'))
    .executeTakeFirstOrThrow();

async function sendToSome(tx: StoreWriting, offer: Offer, afterCustomerId: string) {
  const customers = await audienceOf(tx)
    .select('id')
    .where('id', '>', afterCustomerId)
    .orderBy('id')
    .limit(CUSTOMERS_PER_TURN)
    .execute();
  for (const { id } of customers) await tellCustomer(tx, id, { ...offer, kind: 'offer' });
  const last = customers[CUSTOMERS_PER_TURN - 1];
  if (last) await tx.enqueue('offers.continue', { offer, afterCustomerId: last.id });
}

export const offers = [
  handle('offers.audience', countAudience),

  handle('offers.send', async (tx, { body, attachment }) => {
    await sendToSome(tx, { body, memberId: tx.member.id, attachment: await cardFor(tx, attachment) }, '');
    return countAudience(tx);
  }),

  job('offers.continue', ({ transactOnce }, { offer, afterCustomerId }) =>
    transactOnce((tx) => sendToSome(tx, offer, afterCustomerId)),
  ),
];
