import type { StocktakeSummary } from '@retail-merchant/core/stocktake';
import type { PillProps } from '@/ui';

export const STATUS_PILLS: Record<StocktakeSummary['status'], PillProps> = {
  counting: { label: 'Counting', tone: 'accent' },
  applying: { label: 'Part applied', tone: 'warning' },
  applied: { label: 'Applied', tone: 'success' },
  discarded: { label: 'Discarded' },
};

export const describeScope = ({ scope, category }: StocktakeSummary) =>
  ({ all: 'Everything', recount: 'The recount list', category: category || 'No category' })[scope];

export const isOpen = ({ status }: StocktakeSummary) => status === 'counting' || status === 'applying';
