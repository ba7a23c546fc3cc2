import type { MovementReason } from '@retail-merchant/core/stock';
import type { Flag } from '../../platform/index';

export interface StockLevelRow {
  storeId: string;
  variantId: string;
  /** The sum of the variant's movements. */
  stock: number;
  heldForOrders: number;
  lowStockThreshold: number;
  tracked: Flag;
  /** Off for an archived product and a retired variant, which are never low. */
  onSale: Flag;
  lowAlerted: Flag;
  needsRecount: Flag;
  movementCount: number;
  /** The store's count of changes when this variant last changed in any way. Devices catch up by it. */
  changeNumber: number;
}

export interface StockMovementRow {
  storeId: string;
  variantId: string;
  /** Counts from 1 for each variant. */
  number: number;
  delta: number;
  stockAfter: number;
  reason: MovementReason;
  note: string;
  orderId: string | null;
  memberId: string | null;
  at: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    stockLevels: StockLevelRow;
    stockMovements: StockMovementRow;
  }
}

declare module '../../platform/pipeline/context' {
  interface Events {
    'stock.low': { variantId: string; stock: number }[];
  }
}
