import type { CashEntry, ClosedShift, TenderTotals } from '@retail-merchant/core/till';

/** Members are named as they were called then. Until it closes, `closedBy`, `note` and the count are empty. */
export interface ShiftRow extends Omit<
  ClosedShift,
  'entries' | 'tenders' | 'closedAt' | 'expectedCents' | 'differenceCents'
> {
  storeId: string;
  previousClosedAt: string | null;
  closedAt: string | null;
}

interface OfShift {
  storeId: string;
  shiftNumber: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    shifts: ShiftRow;
    /** Late money waits here under the next shift's number, even before that shift is opened. */
    shiftTotals: OfShift & TenderTotals;
    cashEntries: OfShift & CashEntry;
    heldCash: { storeId: string; memberId: string; heldCents: number };
  }
}
