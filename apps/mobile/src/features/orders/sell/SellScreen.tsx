import { sumOf } from '@retail-merchant/core/collections';
import { quantityIn } from '@retail-merchant/core/orders';
import { type ListedVariant } from '@retail-merchant/core/stock';
import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { memo, useEffect, useState } from 'react';
import { useCan, useDeviceCatalog, useFormat, useList } from '@/data';
import {
  Beneath,
  Button,
  Column,
  Cover,
  Empty,
  Footer,
  Grid,
  Row,
  Screen,
  Tabs,
  Text,
  Tile,
  useIsWide,
  WithSidePane,
} from '@/ui';
import { NoMatch, ProductPicture, StockNote, useVariantFinder } from '../../catalog';
import { addToCart, followPrices, useCart } from './cart';
import { CartLines } from './CartLines';
import { Checkout } from './Checkout';
import { SaleExtras } from './SaleExtras';

type PhoneView = 'items' | 'cart';

export function SellScreen() {
  const isWide = useIsWide();
  const [view, setView] = useState<PhoneView>('items');
  const catalog = useDeviceCatalog();
  const bestSellers = useList('variants.bestSellers', {});
  useEffect(() => followPrices(catalog.get), [catalog]);
  const finder = useVariantFinder({
    listsAll: !bestSellers.data?.length,
    onScanned(variant) {
      addToCart(variant);
      setView('cart');
    },
  });
  // The server ranks them. Their prices and stock are the device's own.
  const ranked = catalog.isComplete ? bestSellers.data?.flatMap(({ id }) => catalog.get(id) ?? []) : bestSellers.data;
  const shown = isWide || finder.isSearching ? 'items' : view;

  const items = (
    <Grid
      key={String(finder.isSearching)}
      from={finder.isSearching || !bestSellers.data?.length ? finder.results : { ...bestSellers, data: ranked }}
      keyOf={(variant) => variant.id}
      tile={(variant) => <ItemTile variant={variant} />}
      empty={finder.isSearching ? <NoMatch /> : <NothingToSell />}
    />
  );
  const cart = (
    <>
      <SaleExtras />
      <CartLines onScan={finder.scan} />
    </>
  );
  const checkout = (
    <Checkout
      onSold={() => {
        finder.clearSearch();
        setView('items');
      }}
    />
  );
  const band = (
    <>
      {finder.bar}
      {!isWide && (
        <ViewTabs
          value={shown}
          onChange={(chosen) => {
            finder.clearSearch();
            setView(chosen);
          }}
        />
      )}
    </>
  );
  const sidePane = isWide && (
    <>
      <Column grow>{cart}</Column>
      <Footer>{checkout}</Footer>
    </>
  );
  return (
    <Screen full title="Sell" band={band} footer={!isWide && checkout}>
      <WithSidePane pane={sidePane}>
        {finder.camera}
        <Column grow>
          <Beneath isCovered={shown === 'cart'}>{items}</Beneath>
          {shown === 'cart' && <Cover>{cart}</Cover>}
        </Column>
      </WithSidePane>
    </Screen>
  );
}

function ViewTabs(props: { value: PhoneView; onChange(view: PhoneView): void }) {
  const units = useCart((cart) => sumOf(cart, (line) => line.qty));
  const choices = [
    { value: 'items', label: 'Items' },
    { value: 'cart', label: units > 0 ? `Cart (${units})` : 'Cart' },
  ] as const;
  return <Tabs label="Sale" choices={choices} {...props} />;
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
