import { LIMITS } from '@retail-merchant/core';
import type { Product } from '@retail-merchant/core/catalog';
import { sumOf } from '@retail-merchant/core/collections';
import { isLow } from '@retail-merchant/core/stock';
import { countOf } from '@retail-merchant/core/text';
import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useCan, useFormat, useList, useQueuedStock } from '@/data';
import {
  BandContent,
  Button,
  Chip,
  Empty,
  FilterBar,
  Halves,
  IconButton,
  ListDetail,
  ListRow,
  PagedList,
  Pill,
  Screen,
  SearchField,
  SelectSheet,
  SwipeRow,
  useOpenRow,
} from '@/ui';
import { SelectionActions } from './bulk/SelectionActions';
import { useSelection } from './bulk/useSelection';
import { ProductPicture, StockNote } from './parts';
import { ProductScreen } from './ProductScreen';
import { useDeleteProduct } from './useDeleteProduct';
import { NoMatch } from './variant-finder';

type Filters = { show?: 'low' | 'deleted'; category?: string };

export function ProductsScreen() {
  const canEdit = useCan()('catalog');
  const { show, category } = useLocalSearchParams<Filters>();
  const [search, setSearch] = useState('');
  const filter = { search, category, lowStock: show === 'low', archived: show === 'deleted' };
  const products = useList('products.list', filter, { keepPrevious: true });
  const { open, openId } = useOpenRow((id) => `/product/${id}`);
  const deleteProduct = useDeleteProduct();
  const selection = useSelection(filter);
  const ticked = selection.ids;

  const band = (
    <BandContent>
      <SearchField label="Search products" value={search} onChangeText={setSearch} />
    </BandContent>
  );
  const selectButton = ticked ? (
    <Button kind="quiet" label="Done" onPress={selection.stop} />
  ) : (
    <IconButton label="Select products" icon={ListChecks} onPress={selection.start} />
  );
  const footer = ticked ? (
    <SelectionActions selection={selection} isFiltered={!!(search || category || show)} areDeleted={filter.archived} />
  ) : (
    <Halves>
      <Button kind="secondary" icon={FileUp} label="Import CSV" onPress={() => router.push('/import')} />
      <Button icon={Plus} label="Add product" onPress={() => router.push('/product/new')} />
    </Halves>
  );
  return (
    <ListDetail
      detail={openId && <ProductScreen key={openId} id={openId} />}
      placeholder={<Empty icon={Tag} title="Pick a product" />}
    >
      <Screen title="Products" band={band} actions={canEdit && selectButton} footer={canEdit && footer}>
        {/* What is ticked outlasts a search, but never passes between deleted products and the others. */}
        <ProductFilters show={show} category={category} onShow={() => ticked && selection.start()} />
        <PagedList
          // Starts again from the top for another filter.
          key={`${show} ${category}`}
          from={products}
          keyOf={(product) => product.id}
          empty={search || category ? <NoMatch /> : <Empty icon={Tag} {...EMPTY[show ?? 'all']} />}
          row={(product) => {
            if (ticked)
              return (
                <ProductRow
                  product={product}
                  checked={ticked.has(product.id)}
                  onPress={() => selection.toggle(product.id)}
                />
              );
            const row = (
              <ProductRow product={product} selected={product.id === openId} onPress={() => open(product.id)} />
            );
            if (!canEdit || product.archived) return row;
            return (
              <SwipeRow label="Delete" icon={Trash} onSwipe={() => deleteProduct(product)}>
                {row}
              </SwipeRow>
            );
          }}
        />
      </Screen>
    </ListDetail>
  );
}

const EMPTY = {
  all: { title: 'No products yet', hint: 'Add one, or import a CSV file of your catalog.' },
  low: { title: 'Nothing is low', hint: 'Products show here once they are down to their low-stock level.' },
  deleted: { title: 'Nothing is deleted', hint: 'Deleted products wait here, in case you want them back.' },
};

function ProductFilters({ show, category, onShow }: Filters & { onShow(): void }) {
  const categories = useList('products.categories', { limit: LIMITS.pageRows });
  const [isPicking, setPicking] = useState(false);
  const choices = (categories.data ?? []).map(({ name }) => ({ value: name, label: name }));
  function toggle(wanted: Filters['show']) {
    onShow();
    router.setParams({ show: show === wanted ? undefined : wanted });
  }
  return (
    <FilterBar>
      <Chip label="Low stock" on={show === 'low'} onPress={() => toggle('low')} />
      {(choices.length > 0 || !!category) && (
        <Chip
          label={category ?? 'Category'}
          on={!!category}
          onPress={() => (category ? router.setParams({ category: undefined }) : setPicking(true))}
        />
      )}
      <Chip label="Deleted" on={show === 'deleted'} onPress={() => toggle('deleted')} />
      {isPicking && (
        <SelectSheet
          label="Category"
          choices={choices}
          value={category}
          onChange={(name) => router.setParams({ category: name })}
          onClose={() => setPicking(false)}
        />
      )}
    </FilterBar>
  );
}

function ProductRow({ product, ...row }: { product: Product; selected?: boolean; checked?: boolean; onPress(): void }) {
  const { money } = useFormat();
  const { name, category, variants, photoIds, archived } = product;
  const prices = variants.map((variant) => variant.priceCents);
  const cheapest = Math.min(...prices);
  const contents = variants.length === 1 ? variants[0]?.sku : countOf(variants.length, 'variant');
  return (
    <ListRow
      {...row}
      leading={<ProductPicture name={name} photoId={photoIds[0]} />}
      title={name}
      subtitle={[category, contents].filter(Boolean).join(' · ')}
      value={`${cheapest < Math.max(...prices) ? 'from ' : ''}${money(cheapest)}`}
      trailing={archived ? <Pill label="Deleted" /> : <ProductStock product={product} />}
    />
  );
}

function ProductStock({ product: { variants } }: { product: Product }) {
  const tracked = variants.map(useQueuedStock()).filter((variant) => variant.tracked);
  const stock = sumOf(tracked, (variant) => variant.stock);
  const low = tracked.filter(isLow).length;
  if (variants.length > 1 && stock > 0 && low > 0)
    return <Pill tone="warning" label={`${low} of ${variants.length} low`} />;
  return <StockNote level={{ stock, tracked: tracked.length > 0, lowStockThreshold: low > 0 ? stock : 0 }} />;
}
