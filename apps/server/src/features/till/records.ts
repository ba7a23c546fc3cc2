import { can, SALE_REVIEWERS } from '@retail-merchant/core/access';
import { groupBy } from '@retail-merchant/core/collections';
import { TENDERS } from '@retail-merchant/core/orders';
import { expectedInDrawer, type CashEntry, type ClosedShift, type Shift } from '@retail-merchant/core/till';
import { insertRows, newId, prepared, type StoreReading, type StoreWriting } from '../../platform/index';
import type { ShiftRow } from './tables';

const findShift = prepared((db, { storeId, number }: { storeId: string; number: number }) =>
  db.selectFrom('shifts').selectAll().where('storeId', '=', storeId).where('number', '=', number),
);

export async function latestShift({ db, store }: StoreReading): Promise<ShiftRow | undefined> {
  if (store.shiftCount === 0) return undefined;
  return (await findShift(db, { storeId: store.id, number: store.shiftCount }))[0];
}

export async function openShift(context: StoreReading) {
  const shift = await latestShift(context);
  return shift?.closedAt ? undefined : shift;
}

export async function addCashEntry(
  tx: StoreWriting,
  shift: ShiftRow,
  entry: Pick<CashEntry, 'kind' | 'amountCents' | 'note'>,
) {
  const made = {
    storeId: tx.store.id,
    shiftNumber: shift.number,
    id: newId(),
    memberName: tx.member?.name ?? '',
    at: tx.now,
  };
  await insertRows(tx.db, 'cashEntries', [{ ...made, ...entry }]);
  tx.announce('till');
}

/** Loads what went on in these shifts, and gives a function that puts one of them together. */
async function contentsOf({ db, store }: StoreReading, rows: readonly ShiftRow[]) {
  const numbers = rows.map(({ number }) => number);
  const entries = db
    .selectFrom('cashEntries')
    .selectAll()
    .where('storeId', '=', store.id)
    .where('shiftNumber', 'in', numbers);
  const totals = db
    .selectFrom('shiftTotals')
    .selectAll()
    .where('storeId', '=', store.id)
    .where('shiftNumber', 'in', numbers);
  const entriesOf = groupBy(await entries.orderBy('id').execute(), (row) => row.shiftNumber);
  const totalsOf = groupBy(await totals.execute(), (row) => row.shiftNumber);
  return ({ id, number, floatCents, openedAt, openedBy }: ShiftRow): Shift => ({
    id,
    number,
    floatCents,
    openedAt,
    openedBy,
    entries: (entriesOf.get(number) ?? []).map(({ storeId, shiftNumber, ...entry }) => entry),
    tenders: TENDERS.map((tender) => {
      const {
        takenCents = 0,
        refundedCents = 0,
        lateCents = 0,
      } = totalsOf.get(number)?.find((row) => row.tender === tender) ?? {};
      return { tender, takenCents, refundedCents, lateCents };
    }),
  });
}

export async function presentOpenShift(context: StoreReading, row: ShiftRow): Promise<Shift> {
  const shift = (await contentsOf(context, [row]))(row);
  const seesTakings = !!context.member && can(context.member, SALE_REVIEWERS);
  return { ...shift, tenders: shift.tenders.filter(({ tender }) => seesTakings && tender !== 'cash') };
}

export async function closedShiftPresenter(context: StoreReading, rows: readonly ShiftRow[]) {
  const shiftOf = await contentsOf(context, rows);
  return (row: ShiftRow): ClosedShift => {
    const { closedAt, closedBy, note, countedCents } = row;
    const shift = shiftOf(row);
    const expectedCents = expectedInDrawer(shift);
    const differenceCents = countedCents - expectedCents;
    return { ...shift, closedAt: closedAt ?? '', closedBy, note, expectedCents, countedCents, differenceCents };
  };
}
