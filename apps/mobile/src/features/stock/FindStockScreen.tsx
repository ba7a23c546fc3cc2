import type { ListedVariant } from '@retail-merchant/core/stock';
import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import { Empty, PagedList, Screen } from '@/ui';
import { NoMatch, useVariantFinder, VariantRow } from '../catalog';

const open = ({ id }: ListedVariant) => router.push(`/stock/${id}`);

export function FindStockScreen() {
  const finder = useVariantFinder({ onScanned: open });
  return (
    <Screen title="Stock adjust" back="/" band={finder.bar}>
      {finder.camera}
      <PagedList
        from={finder.results}
        keyOf={(variant) => variant.id}
        empty={
          finder.isSearching ? (
            <NoMatch />
          ) : (
            <Empty icon={Boxes} title="No products yet" hint="Add one under Products first." />
          )
        }
        row={(variant) => <VariantRow variant={variant} onPress={() => open(variant)} />}
      />
    </Screen>
  );
}
