import type { Delivery, DeliveryEvent } from '@retail-merchant/core/deliveries';
import type { Json } from '../../platform/index';

export interface DeliveryRow extends Pick<
  Delivery,
  'id' | 'orderId' | 'driverMemberId' | 'address' | 'note' | 'windowStart' | 'windowEnd' | 'status'
> {
  storeId: string;
  events: Json<(Omit<DeliveryEvent, 'memberName'> & { memberId: string | null })[]>;
}

declare module '../../platform/database/tables' {
  interface Tables {
    deliveries: DeliveryRow;
  }
}

declare module '../../platform/pipeline/context' {
  interface Events {
    /** It has reached its status, or has been given another window. */
    'delivery.moved': DeliveryRow;
  }
}
