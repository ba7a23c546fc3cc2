import type { PurchaseSummary } from '@retail-merchant/core/purchasing';
import type { PillProps } from '@/ui';

export function statusPill({ status, receivedUnits }: PurchaseSummary): PillProps {
  const pills = {
    draft: { label: 'Draft' },
    ordered: { label: receivedUnits > 0 ? 'Part received' : 'Ordered', tone: 'accent' },
    received: { label: 'Received', tone: 'success' },
    closed: { label: 'Closed' },
  } as const;
  return pills[status];
}

export const supplierOf = ({ supplierName }: PurchaseSummary) => supplierName ?? 'No supplier';

export const lineName = (name: string, deleted: boolean) => (deleted ? `${name} (deleted)` : name);
