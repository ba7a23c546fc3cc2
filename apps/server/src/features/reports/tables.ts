export interface DailySalesRow {
  storeId: string;
  date: string;
  revenueCents: number;
  orderCount: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    dailySales: DailySalesRow;
    monthlyVariantSales: { storeId: string; month: string; variantId: string; units: number; revenueCents: number };
  }
}
