import type { Promotion } from '@retail-merchant/core/promotions';
import type { Flag, Json } from '../../platform/index';

export interface PromotionRow extends Omit<Promotion, 'targetIds' | 'paused' | 'status'> {
  targetIds: Json<string[]>;
  codeKey: string | null;
  paused: Flag;
}

declare module '../../platform/database/tables' {
  interface Tables {
    promotions: PromotionRow;
  }
}
