import { quantityIn } from '@retail-merchant/core/orders';
import type { ListedVariant } from '@retail-merchant/core/stock';
import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCan, useDeviceCatalog, useFormat } from '@/data';
import { Button, Column, Empty, Grid, Row, Text, Tile, type Paged } from '@/ui';
import { NoMatch, ProductPicture, StockNote } from '../../catalog';
import { addToCart, useCart } from './cart';

interface ItemGridProps {
  found: Paged<ListedVariant>;
  /** Shown in place of `found`, in the same grid, so that a tap is not lost as they arrive. */
  bestSellers: Paged<ListedVariant> | undefined;
  isSearching: boolean;
}

export function ItemGrid({ found, bestSellers, isSearching }: ItemGridProps) {
  // The server ranks them. Their prices and stock are the device's own.
  const ranked = bestSellers?.data;
  const data = useDeviceCatalog(
    useShallow(({ isComplete, get }) => (isComplete ? ranked?.flatMap(({ id }) => get(id) ?? []) : ranked)),
  );
  return (
    <Grid
      key={String(isSearching)}
      from={bestSellers ? { ...bestSellers, data } : found}
      keyOf={(variant) => variant.id}
      tile={(variant) => <ItemTile variant={variant} />}
      empty={isSearching ? <NoMatch /> : <NothingToSell />}
    />
  );
}

const ItemTile = memo(function ItemTile({ variant }: { variant: ListedVariant }) {
  const price = useFormat().money(variant.priceCents);
  const inCart = useCart((cart) => quantityIn(cart, variant.id));
  return (
    <Tile picked={inCart} onPress={() => addToCart(variant)}>
      <Row gap={2} align="flex-start">
        <ProductPicture name={variant.productName} photoId={variant.photoId} />
        <Column grow>
          <Text type="label" numberOfLines={2}>
            {variant.productName}
          </Text>
          {variant.optionValues.length > 0 && (
            <Text type="caption" ink="muted" numberOfLines={2}>
              {variant.optionValues.join(' / ')}
            </Text>
          )}
        </Column>
      </Row>
      <Row justify="space-between" gap={1} wrap>
        <Text type="strong" figure>
          {price}
        </Text>
        {variant.tracked && <StockNote level={variant} />}
      </Row>
    </Tile>
  );
});

function NothingToSell() {
  return (
    <Empty icon={ShoppingBasket} title="Nothing to sell yet" hint="Your products will be here, best sellers first.">
      {useCan()('catalog') && <Button label="Add product" onPress={() => router.push('/product/new')} />}
    </Empty>
  );
}
