import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useCommand, useFormat, useList } from '@/data';
import { Column, Empty, IconButton, ListRow, PagedList, Row, Screen, Text, toastFailure } from '@/ui';

export function ReviewScreen() {
  const { money, dateTime } = useFormat();
  const markReviewed = useCommand('orders.markReviewed');
  return (
    <Screen title="Sales to review" subtitle="They came late, or were priced otherwise" back="/">
      <PagedList
        from={useList('orders.toReview', {})}
        keyOf={(sale) => sale.orderId}
        empty={<Empty icon={ClipboardCheck} title="Nothing to review" />}
        row={({ orderId, number, totalCents, expectedCents, soldAt, receivedAt, sellerName }) => (
          <Row>
            <Column grow>
              <ListRow
                title={`#${number} · ${sellerName}`}
                subtitle={`Sold ${dateTime(soldAt)}, arrived ${dateTime(receivedAt)}`}
                value={money(totalCents)}
                onPress={() => router.push(`/order/${orderId}`)}
              >
                {expectedCents !== totalCents && (
                  <Text type="label" ink="warning">{`The store’s price was ${money(expectedCents)}`}</Text>
                )}
              </ListRow>
            </Column>
            <IconButton
              label={`Mark #${number} as reviewed`}
              icon={Check}
              ink="accent"
              onPress={() => markReviewed.run({ id: orderId }).catch(toastFailure)}
            />
          </Row>
        )}
      />
    </Screen>
  );
}
