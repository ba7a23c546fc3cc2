export interface DailySalesRow {
  storeId: string;
  date: string;
  revenueCents: number;
  orderCount: number;
}

interface Sold {
  storeId: string;
  units: number;
  revenueCents: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    dailySales: DailySalesRow;
    monthlyVariantSales: Sold & { month: string; variantId: string };
    dailyVariantSales: Sold & { productId: string; date: string; variantId: string };
    dailyCategorySales: Sold & { date: string; category: string };
  }
}
