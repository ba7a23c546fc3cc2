import type { DiscountTerms, Order, OrderLine, OrderStatus, TaxCharge, Tender } from '@retail-merchant/core/orders';
import type { Flag, Json } from '../../platform/index';

export interface OrderRow extends Omit<Order, 'lines' | 'customerName' | 'paymentState' | 'pricesIncludeTax'> {
  /** Who made the sale. Null for a shopper's order. */
  memberId: string | null;
  /** The loyalty promotion's rate at the sale, or 0. */
  pointsPerUnit: number;
  /** The discount as it was granted, to price an edit by. */
  discountTerms: Json<DiscountTerms> | null;
  taxes: Json<TaxCharge[]>;
  pricesIncludeTax: Flag;
  /** When the server got it. `createdAt` is when the sale was made, which may be earlier. */
  receivedAt: string;
  /** The store's date at completion, fixed then so that no later setting moves it. */
  completedOn: string | null;
}

export interface OrderLineRow extends OrderLine {
  storeId: string;
  orderId: string;
  position: number;
  productId: string;
  category: string;
  unitCostCents: number | null;
  /** Whether the line took stock, and so has any to give back. */
  tracked: Flag;
  /** Whether the order's promotion covers it. */
  promoted: Flag;
}

export interface PaymentRow {
  storeId: string;
  orderId: string;
  id: string;
  tender: Tender;
  /** Negative where it reverses another. */
  amountCents: number;
  /** Goods that came back paid it, so no money changed hands. */
  exchanged: Flag;
  /** The payment with the wrong tender that this one undoes. */
  reverses: string | null;
  /** The driver who took it at the door. */
  heldBy: string | null;
  memberId: string | null;
  at: string;
  /** The store's date at that instant. */
  paidOn: string;
}

/** Units of a line that came back at one time, with their share of what the line cost the shopper and of its tax. */
export interface ReturnedGoodsRow {
  storeId: string;
  orderId: string;
  id: string;
  position: number;
  qty: number;
  worthCents: number;
  taxCents: number;
  returnedOn: string;
}

/** An order as the features pass it around. */
export interface OrderRecord extends OrderRow {
  customerName: string | null;
  lines: OrderLineRow[];
}

declare module '../../platform/database/tables' {
  interface Tables {
    orders: OrderRow;
    orderLines: OrderLineRow;
    payments: PaymentRow;
    returnedGoods: ReturnedGoodsRow;
    /** With what the server would have charged. */
    saleReviews: { storeId: string; orderId: string; expectedCents: number };
    orderCounts: { storeId: string } & Record<OrderStatus, number>;
  }
}

declare module '../../platform/pipeline/context' {
  interface Events {
    'order.placed': OrderRecord;
    /** Follows `order.placed` at once for an in-store sale. */
    'order.completed': OrderRecord & { completedOn: string };
    'order.canceled': OrderRecord;
    'order.edited': { before: OrderRecord; after: OrderRecord };
    'order.voided': OrderRecord;
    'order.paid': PaymentRow[];
    'order.goodsReturned': { order: OrderRecord; goods: ReturnedGoodsRow[] };
  }
}
