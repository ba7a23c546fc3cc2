import { conflict } from '@retail-merchant/core';
import { can } from '@retail-merchant/core/access';
import { formatMoney } from '@retail-merchant/core/money';
import { TILL_READERS } from '@retail-merchant/core/till';
import {
  handle,
  upsertRows,
  wholeList,
  type Feature,
  type StoreReading,
  type StoreWriting,
} from '../../platform/index';
import { tellDriver } from '../deliveries/index';
import { logActivity, nameOfMember } from '../stores/index';
import { addCashEntry, openShift } from './records';

const holders = ({ db, store }: StoreReading) =>
  db
    .selectFrom('heldCash as h')
    .innerJoin('members as m', (join) => join.onRef('m.storeId', '=', 'h.storeId').onRef('m.id', '=', 'h.memberId'))
    .select(['h.memberId', 'm.name', 'h.heldCents'])
    .where('h.storeId', '=', store.id)
    .where('h.heldCents', '>', 0);

const heldBy = async (context: StoreReading, memberId: string) =>
  (await holders(context).where('h.memberId', '=', memberId).executeTakeFirst())?.heldCents ?? 0;

/** Gives the change that was made. Nobody holds less than nothing: the rest of it has reached the drawer. */
export async function holdCash(tx: StoreWriting, memberId: string, changeCents: number): Promise<number> {
  const before = await heldBy(tx, memberId);
  const heldCents = Math.max(0, before + changeCents);
  await upsertRows(tx.db, 'heldCash', [{ storeId: tx.store.id, memberId, heldCents }], {
    key: ['storeId', 'memberId'],
    replace: ['heldCents'],
  });
  tx.announce('till');
  await tellDriver(tx, memberId);
  return heldCents - before;
}

export const heldCashCalls: Feature = [
  handle('till.heldCash', async (context) => {
    const { member } = context;
    const visible = can(member, TILL_READERS) ? holders(context) : holders(context).where('h.memberId', '=', member.id);
    return wholeList(await visible.orderBy('m.name').execute());
  }),

  handle('till.takeHandover', async (tx, input) => {
    const money = (cents: number) => formatMoney(cents, tx.store.currency, 'en');
    const name = await nameOfMember(tx, input.memberId);
    const heldCents = await heldBy(tx, input.memberId);
    const { amountCents = heldCents } = input;
    if (heldCents === 0 || amountCents > heldCents) {
      const message = `${name} holds ${heldCents === 0 ? 'no cash' : `only ${money(heldCents)}`}.`;
      throw conflict('NOT_HELD', message, { fields: { amountCents: message } });
    }
    await holdCash(tx, input.memberId, -amountCents);
    const shift = await openShift(tx);
    if (shift) await addCashEntry(tx, shift, { kind: 'handover', amountCents, note: name });
    await logActivity(tx, {
      kind: 'refund',
      subject: 'Cash drawer',
      change: `Took ${money(amountCents)} from ${name}`,
    });
    return { heldCents: heldCents - amountCents };
  }),
];
