import { sumOf } from '@retail-merchant/core/collections';
import { useEffect, useState } from 'react';
import { useDevice, useList } from '@/data';
import { Beneath, Column, Cover, Footer, Screen, Tabs, useIsWide, WithSidePane } from '@/ui';
import { useVariantFinder } from '../../catalog';
import { addToCart, followPrices, useCart } from './cart';
import { CartLines } from './CartLines';
import { Checkout } from './Checkout';
import { ItemGrid } from './ItemGrid';
import { SaleExtras } from './SaleExtras';

type PhoneView = 'items' | 'cart';

export function SellScreen() {
  const isWide = useIsWide();
  const [view, setView] = useState<PhoneView>('items');
  const { catalog } = useDevice();
  const bestSellers = useList('variants.bestSellers', {});
  useEffect(() => {
    followPrices(catalog.getState().get);
    return catalog.subscribe(({ get }) => followPrices(get));
  }, [catalog]);
  const hasBestSellers = !!bestSellers.data?.length;
  const finder = useVariantFinder({
    listsAll: !hasBestSellers,
    onScanned(variant) {
      addToCart(variant);
      setView('cart');
    },
  });
  const shown = isWide || finder.isSearching ? 'items' : view;

  const items = (
    <ItemGrid
      found={finder.results}
      bestSellers={hasBestSellers && !finder.isSearching ? bestSellers : undefined}
      isSearching={finder.isSearching}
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
