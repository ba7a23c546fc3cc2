import type { StocktakeSummary } from '@retail-merchant/core/stocktake';
import type { Flag } from '../../platform/index';

export interface StocktakeRow extends Omit<StocktakeSummary, 'includesHeld'> {
  storeId: string;
  includesHeld: Flag;
}

export interface CountRow {
  storeId: string;
  stocktakeId: string;
  variantId: string;
  counted: number;
  /** By the ledger at the moment of counting, so that later sales are not undone. */
  expected: number;
  /** The number of the variant's latest movement at that moment. */
  lastMovement: number;
  countedAt: string;
  applied: Flag;
}

declare module '../../platform/database/tables' {
  interface Tables {
    stocktakes: StocktakeRow;
    stocktakeCounts: CountRow;
  }
}
