import { TENDERS, totalOf, type TenderAmount } from '@retail-merchant/core/orders';
import { handedBack } from '@retail-merchant/core/refunds';
import { listen, upsertRows, type Feature, type StoreWriting } from '../../platform/index';
import { presentRefund } from '../refunds/index';
import { holdCash } from './held-cash';
import { latestShift } from './records';
import type { ShiftRow } from './tables';

const COLUMNS = ['takenCents', 'refundedCents', 'lateCents'] as const;

/** Money that changed hands while no shift was open is in none: the next float counts it. */
function placeOf({ number, openedAt, closedAt, previousClosedAt }: ShiftRow, at: string, now: string) {
  const cameLate = (closed: string | null) => closed !== null && at <= closed && at < now;
  if (closedAt) return cameLate(closedAt) ? { shiftNumber: number + 1, isLate: true } : undefined;
  if (at >= openedAt) return { shiftNumber: number, isLate: false };
  return cameLate(previousClosedAt) ? { shiftNumber: number, isLate: true } : undefined;
}

async function addToShift(tx: StoreWriting, column: (typeof COLUMNS)[number], amounts: TenderAmount[], at: string) {
  const shift = amounts.length > 0 && (await latestShift(tx));
  const place = shift && placeOf(shift, at, tx.now);
  if (!place) return;
  const nothing = {
    storeId: tx.store.id,
    shiftNumber: place.shiftNumber,
    takenCents: 0,
    refundedCents: 0,
    lateCents: 0,
  };
  const rows = TENDERS.filter((tender) => totalOf(amounts, tender) !== 0).map((tender) => ({
    ...nothing,
    tender,
    [place.isLate ? 'lateCents' : column]: totalOf(amounts, tender),
  }));
  await upsertRows(tx.db, 'shiftTotals', rows, { key: ['storeId', 'shiftNumber', 'tender'], add: COLUMNS });
  tx.announce('till');
}

export const followTakings: Feature = [
  listen('order.paid', async (tx, payments) => {
    const atTill: TenderAmount[] = [];
    for (const { tender, amountCents, heldBy, exchanged } of payments) {
      if (exchanged) continue;
      const heldCents = heldBy && tender === 'cash' ? await holdCash(tx, heldBy, amountCents) : 0;
      atTill.push({ tender, amountCents: amountCents - heldCents });
    }
    await addToShift(tx, 'takenCents', atTill, payments[0]?.at ?? tx.now);
  }),

  listen('refund.succeeded', (tx, refund) =>
    addToShift(tx, 'refundedCents', handedBack(presentRefund(refund)), tx.now),
  ),
];
