/**
 * What a day's row is a total of, and so what its `name` is. `count` is orders for a channel or a member, and units
 * otherwise. `revenueCents` is the amount, whichever way it went.
 */
export type Split = 'channel' | 'staff' | 'category' | 'taxRate' | 'taxRateReturned' | 'tender' | 'tenderRefunded';

export interface Sold {
  count: number;
  revenueCents: number;
}

export interface Costed {
  /** Sales without tax of the goods whose cost is known. Goods that come back are taken off both figures. */
  costedCents: number;
  costCents: number;
}

export interface Totals extends Sold, Costed {
  discountCents: number;
  taxCents: number;
}

interface OfVariant {
  storeId: string;
  productId: string;
  variantId: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    dailyTotals: Totals & { storeId: string; date: string; split: Split; name: string };
    dailyVariantSales: OfVariant & Sold & Costed & { date: string; returnedUnits: number };
    monthlyVariantSales: OfVariant & Sold & { month: string };
  }
}
