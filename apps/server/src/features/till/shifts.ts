import { conflict } from '@retail-merchant/core';
import { formatMoney } from '@retail-merchant/core/money';
import { handle, insertRows, newId, paginate, type Feature, type StoreReading } from '../../platform/index';
import { logActivity, updateStore } from '../stores/index';
import { addCashEntry, closedShiftPresenter, latestShift, openShift, presentOpenShift } from './records';
import type { ShiftRow } from './tables';

async function requireOpenShift(context: StoreReading) {
  const shift = await openShift(context);
  if (!shift) throw conflict('NO_SHIFT', 'No shift is open. Open one with its float first.');
  return shift;
}

export const shiftCalls: Feature = [
  handle('till.open', async (tx, { floatCents }) => {
    const previous = await latestShift(tx);
    if (previous && !previous.closedAt)
      throw conflict('SHIFT_OPEN', `${previous.openedBy} has opened a shift already.`);
    const shift: ShiftRow = {
      storeId: tx.store.id,
      number: tx.store.shiftCount + 1,
      id: newId(),
      floatCents,
      openedAt: tx.now,
      openedBy: tx.member.name,
      previousClosedAt: previous?.closedAt ?? null,
      closedAt: null,
      closedBy: '',
      countedCents: 0,
      note: '',
    };
    await insertRows(tx.db, 'shifts', [shift]);
    await updateStore(tx, { shiftCount: shift.number });
    tx.announce('till');
    return presentOpenShift(tx, shift);
  }),

  handle('till.payIn', async (tx, { amountCents, note }) => {
    const shift = await requireOpenShift(tx);
    await addCashEntry(tx, shift, { kind: 'paid_in', amountCents, note });
    return presentOpenShift(tx, shift);
  }),

  handle('till.payOut', async (tx, { amountCents, note }) => {
    const shift = await requireOpenShift(tx);
    await addCashEntry(tx, shift, { kind: 'paid_out', amountCents: -amountCents, note });
    const change = `Paid out ${formatMoney(amountCents, tx.store.currency, 'en')}: ${note}`;
    await logActivity(tx, { kind: 'refund', subject: 'Cash drawer', change });
    return presentOpenShift(tx, shift);
  }),

  handle('till.close', async (tx, { countedCents, note }) => {
    const { number } = await requireOpenShift(tx);
    const closed = await tx.db
      .updateTable('shifts')
      .set({ closedAt: tx.now, closedBy: tx.member.name, countedCents, note })
      .where('storeId', '=', tx.store.id)
      .where('number', '=', number)
      .returningAll()
      .executeTakeFirstOrThrow();
    tx.announce('till');
    return (await closedShiftPresenter(tx, [closed]))(closed);
  }),

  handle('till.current', async (context) => {
    const shift = await openShift(context);
    return { shift: shift ? await presentOpenShift(context, shift) : null };
  }),

  handle('till.shifts', async (context, input) => {
    const closed = context.db
      .selectFrom('shifts as s')
      .selectAll()
      .where('storeId', '=', context.store.id)
      .where('closedAt', 'is not', null);
    const page = await paginate(closed, input, { by: { 's.number': 'integer' }, descending: true });
    return { ...page, items: page.items.map(await closedShiftPresenter(context, page.items)) };
  }),
];
