import { LIMITS } from '@retail-merchant/core';
import { variantsMatching } from '@retail-merchant/core/catalog';
import { sumOf } from '@retail-merchant/core/collections';
import { quantityIn, withQuantity, type Cart } from '@retail-merchant/core/orders';
import { FITS_BARS } from '@retail-merchant/core/receipts';
import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import { countOf, formatCount } from '@retail-merchant/core/text';
import Barcode from 'lucide-react-native/icons/barcode';
import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { callServer, useAnswer, useFormat } from '@/data';
import { Button, Chip, Choices, Empty, FilterBar, List, ListRow, Notice, Screen, Stepper, toastFailure } from '@/ui';
import { ItemSheet } from '../orders';
import { codeOf, LABEL_STOCK, labelPages, type LabelStock } from './labels';
import { print } from './printout';

const MOST_LABELS = 2000;
const STOCK_CHOICES = (Object.keys(LABEL_STOCK) as LabelStock[]).map((value) => ({
  value,
  label: LABEL_STOCK[value].label,
}));

async function barsFor(wanted: Cart) {
  const codes = [...new Set(wanted.map(({ variant }) => codeOf(variant)))].filter((code) => FITS_BARS.test(code));
  const bars = new Map<string, number[]>();
  while (codes.length > 0) {
    const { items } = await callServer('labels.bars', { codes: codes.splice(0, LIMITS.pageRows) });
    for (const { code, widths } of items) bars.set(code, widths);
  }
  return bars;
}

export function LabelsScreen({ productId }: { productId?: string | undefined }) {
  const { money } = useFormat();
  const product = useAnswer('products.get', { id: productId ?? '' }, { enabled: !!productId });
  const [changed, setWanted] = useState<Cart>();
  const wanted =
    changed ?? (product.data ? variantsMatching(product.data, '').map((variant) => ({ variant, qty: 1 })) : []);
  const [stock, setStock] = useState<LabelStock>('a4');
  const [isAdding, setAdding] = useState(false);
  const [isPrinting, setPrinting] = useState(false);
  const count = sumOf(wanted, ({ qty }) => qty);

  const setCopies = (variant: ListedVariant, copies: number) => setWanted(withQuantity(wanted, variant, copies));
  const matchStock = () => setWanted(wanted.map(({ variant, qty }) => ({ variant, qty: variant.stock || qty })));
  async function printLabels() {
    setPrinting(true);
    const copies = wanted.flatMap(({ variant, qty }) => Array<ListedVariant>(qty).fill(variant));
    await barsFor(wanted).then((bars) => print(labelPages(copies, bars, stock, money)), toastFailure);
    setPrinting(false);
  }

  const footer = (
    <>
      <Notice>{count > MOST_LABELS && `Print ${formatCount(MOST_LABELS)} labels at most at a time.`}</Notice>
      <Choices unlabelled label="Paper" choices={STOCK_CHOICES} value={stock} onChange={setStock} />
      <Button
        icon={Printer}
        label={`Print ${countOf(count, 'label')}`}
        disabled={count === 0 || count > MOST_LABELS}
        busy={isPrinting}
        onPress={printLabels}
      />
    </>
  );
  return (
    <Screen title="Barcode labels" back="/more" footer={footer}>
      <FilterBar>
        <Chip icon={Plus} label="Add item" onPress={() => setAdding(true)} />
        {count > 0 && <Chip icon={Boxes} label="As many as in stock" onPress={matchStock} />}
      </FilterBar>
      <Notice banner>{product.error?.message}</Notice>
      <List
        items={wanted}
        keyOf={({ variant }) => variant.id}
        empty={
          <Empty
            icon={Barcode}
            title="No labels yet"
            hint="Add items. A label has the name, the price and the barcode, or else the SKU."
          />
        }
        row={({ variant, qty }) => (
          <ListRow
            title={variantName(variant)}
            subtitle={`${codeOf(variant)} · ${money(variant.priceCents)}`}
            trailing={
              <Stepper
                of={variantName(variant)}
                value={String(qty)}
                onChangeText={(text) => setCopies(variant, Math.abs(parseInt(text, 10)) || 1)}
                onStep={(step) => setCopies(variant, qty + step)}
              />
            }
          />
        )}
      />
      {isAdding && (
        <ItemSheet
          onPick={(variant) => setCopies(variant, quantityIn(wanted, variant.id) + 1)}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
