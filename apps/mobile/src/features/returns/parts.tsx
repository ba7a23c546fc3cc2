import { sumOf } from '@retail-merchant/core/collections';
import type { Return, ReturnStatus } from '@retail-merchant/core/returns';
import { countOf } from '@retail-merchant/core/text';
import { useClock, useFormat } from '@/data';
import { ListRow, Pill, type PillProps } from '@/ui';

export const STATUS_PILLS: Record<ReturnStatus, PillProps> = {
  requested: { label: 'Requested', tone: 'warning' },
  approved: { label: 'Approved', tone: 'accent' },
  received: { label: 'Received', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'success' },
  rejected: { label: 'Rejected' },
};

export function ReturnRow({
  of: { lines, reason, createdAt, refundCents, status },
  ...row
}: {
  of: Return;
  title: string;
  selected?: boolean;
  onPress?: (() => void) | undefined;
}) {
  const [{ money }, { age }] = [useFormat(), useClock()];
  const subtitle = `${age(createdAt)} · ${countOf(
    sumOf(lines, (line) => line.qty),
    'item',
  )} · ${reason}`;
  return (
    <ListRow {...row} subtitle={subtitle} value={money(refundCents)} trailing={<Pill {...STATUS_PILLS[status]} />} />
  );
}
