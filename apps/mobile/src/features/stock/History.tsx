import { ORDER_READERS } from '@retail-merchant/core/access';
import type { MovementReason } from '@retail-merchant/core/stock';
import { router } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import { useCan, useFormat, useList } from '@/data';
import { Empty, ListRow, PagedList, Text } from '@/ui';

const REASON_NAMES: Record<MovementReason, string> = {
  received: 'Received',
  sale: 'Sale',
  cancel: 'Order canceled',
  return: 'Return',
  damage: 'Damage',
  count: 'Count',
};

export function History({ variantId }: { variantId: string }) {
  const format = useFormat();
  const seesOrders = useCan()(ORDER_READERS);
  return (
    <PagedList
      from={useList('stock.movements', { variantId })}
      keyOf={(movement) => movement.id}
      empty={
        <Empty
          icon={HistoryIcon}
          title="No movements yet"
          hint="Every change of this item’s stock will be listed here."
        />
      }
      row={({ reason, orderId, orderNumber, note, memberName, at, delta, stockAfter }) => (
        <ListRow
          title={[REASON_NAMES[reason], orderNumber && `#${orderNumber}`, note].filter(Boolean).join(' · ')}
          subtitle={`${format.dateTime(at)} · ${memberName ?? 'Shopper'}`}
          value={format.change(delta)}
          trailing={
            <Text type="caption" ink="muted" figure>
              {`to ${format.count(stockAfter)}`}
            </Text>
          }
          onPress={orderId && seesOrders ? () => router.push(`/order/${orderId}`) : undefined}
        />
      )}
    />
  );
}
