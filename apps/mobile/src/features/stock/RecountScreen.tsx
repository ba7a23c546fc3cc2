import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useList } from '@/data';
import { Empty, PagedList, Screen } from '@/ui';
import { VariantRow } from '../catalog';
import { StartStocktake } from '../stocktake';

export function RecountScreen() {
  const items = useList('stock.recountList', {});
  const hint = 'When a sale has to correct a count, the item waits here until someone counts it on the shelf.';
  return (
    <Screen
      title="Recount list"
      subtitle="Their stock may be wrong"
      back="/more"
      footer={!!items.data?.length && <StartStocktake scope="recount" />}
    >
      <PagedList
        from={items}
        keyOf={(variant) => variant.id}
        empty={<Empty icon={ClipboardCheck} title="Nothing to recount" hint={hint} />}
        row={(variant) => <VariantRow variant={variant} onPress={() => router.push(`/stock/${variant.id}`)} />}
      />
    </Screen>
  );
}
