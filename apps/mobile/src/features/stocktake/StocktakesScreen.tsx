import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useFormat, useList } from '@/data';
import { Empty, ListRow, PagedList, Pill, Screen } from '@/ui';
import { StartStocktake } from './StartStocktake';
import { describeScope, STATUS_PILLS } from './words';

export function StocktakesScreen() {
  const { dateTime } = useFormat();
  const hint = 'Count all or part of the shop, in as many goes as it takes. You can keep selling meanwhile.';
  return (
    <Screen title="Stocktake" back="/more" footer={<StartStocktake scope="all" />}>
      <PagedList
        from={useList('stocktakes.list', {})}
        keyOf={({ id }) => id}
        empty={<Empty icon={ClipboardCheck} title="No stocktakes yet" hint={hint} />}
        row={(stocktake) => (
          <ListRow
            title={describeScope(stocktake)}
            subtitle={dateTime(stocktake.createdAt)}
            trailing={<Pill {...STATUS_PILLS[stocktake.status]} />}
            onPress={() => router.push(`/stocktake/${stocktake.id}`)}
          />
        )}
      />
    </Screen>
  );
}
