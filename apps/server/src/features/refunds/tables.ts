import type { Goods, TenderAmount } from '@retail-merchant/core/orders';
import type { Refund } from '@retail-merchant/core/refunds';
import type { Json } from '../../platform/index';

export interface RefundRow extends Omit<Refund, 'tenders' | 'exchanged' | 'goods'> {
  storeId: string;
  tenders: Json<TenderAmount[]>;
  exchanged: Json<TenderAmount[]>;
  goods: Json<Goods[]>;
  /** The provider's id for it, once it has succeeded. */
  providerRef: string | null;
  memberId: string | null;
  /** The store's date when it succeeded. */
  refundedOn: string | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    refunds: RefundRow;
    /** The local provider's own books. */
    refundLedger: { idempotencyKey: string; id: string; paymentRef: string; amountCents: number };
  }
}

declare module '../../platform/pipeline/context' {
  interface Events {
    'refund.succeeded': RefundRow & { refundedOn: string };
  }
  interface Jobs {
    'refund.send': { refundId: string };
  }
}
