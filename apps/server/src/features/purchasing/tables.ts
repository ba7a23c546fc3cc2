import type { Forecast, PurchaseSummary, ReorderPlan, Supplier } from '@retail-merchant/core/purchasing';
import type { Flag, Json } from '../../platform/index';

interface OfVariant {
  storeId: string;
  variantId: string;
}

export type PurchaseRow = Omit<PurchaseSummary, 'supplierName'> & { storeId: string };

declare module '../../platform/database/tables' {
  interface Tables {
    reordering: { storeId: string; countedFrom: string; plan: Json<ReorderPlan> | null };
    /** Units of the orders made since the store's `countedFrom` that were neither canceled nor voided. */
    demand: OfVariant & { units: number };
    /** The forecast is in millionths. The level is the stock to hold, and null while the store has no plan. */
    forecasts: OfVariant & Forecast & { level: number | null };
    suppliers: Supplier & { storeId: string; sortName: string; removed: Flag };
    variantSuppliers: OfVariant & { supplierId: string };
    purchaseOrders: PurchaseRow;
    purchaseLines: OfVariant & { purchaseId: string; position: number; qty: number; receivedQty: number };
  }
}

declare module '../../platform/pipeline/context' {
  interface Jobs {
    'suggestions.nightly': Record<string, never>;
    'suggestions.forecast': Record<string, never>;
  }
}
