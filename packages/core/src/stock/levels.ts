export interface StockLevel {
  stock: number;
  lowStockThreshold: number;
  tracked: boolean;
}

export const isLow = (level: StockLevel) => level.tracked && level.stock <= level.lowStockThreshold;

/**
 * The `count` movement that a shelf count calls for. Goods of pending orders have already left the ledger,
 * so those that were counted along are taken off first.
 */
export function countDifference(ledgerStock: number, counted: number, countedForOrders: number): number {
  return counted - countedForOrders - ledgerStock;
}
