import { describeReward, type Promotion } from '@retail-merchant/core/promotions';
import { countOf } from '@retail-merchant/core/text';
import type { Format } from '@/data';
import type { PillProps } from '@/ui';

export const STATUS_PILLS: Record<Promotion['status'], PillProps> = {
  active: { label: 'Active', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'accent' },
  paused: { label: 'Paused', tone: 'warning' },
  used_up: { label: 'Used up' },
  ended: { label: 'Ended' },
};

export function describeOffer(promotion: Promotion, { money }: Format): string {
  const { scope, targetIds } = promotion;
  const on = { all: 'everything', products: countOf(targetIds.length, 'product'), categories: targetIds.join(', ') }[
    scope
  ];
  return `${describeReward(promotion, money)} on ${on}`;
}
