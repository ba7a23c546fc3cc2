import { lineQuantity, type CartLine } from '@retail-merchant/core/orders';
import { variantName } from '@retail-merchant/core/stock';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useFormat } from '@/data';
import { Button, Column, confirm, Empty, Halves, ListRow, ShortList, Stepper, toastFailure } from '@/ui';
import { useScannerAwareField } from '../../scanning';
import { addToCart, clearCart, setQuantity, useCart } from './cart';
import { park } from './parked';

async function askToClear() {
  if (await confirm({ title: 'Clear the cart?', yes: 'Clear', danger: true })) clearCart();
}

export function CartLines({ onScan }: { onScan(code: string): void }) {
  const cart = useCart();
  if (cart.length === 0)
    return (
      <Empty icon={ShoppingBasket} title="The cart is empty" hint="Tap an item, search for it, or scan its label." />
    );
  return (
    <ShortList
      // Newest first, so the line that was just scanned is in sight.
      items={[...cart].reverse()}
      keyOf={({ variant }) => variant.id}
      row={(line) => <Line key={line.variant.id} {...line} onScan={onScan} />}
      footer={
        <Column pad={2}>
          <Halves>
            <Button kind="quietDanger" label="Clear the cart" onPress={askToClear} />
            <Button kind="quiet" label="Park the cart" onPress={() => park().catch(toastFailure)} />
          </Halves>
        </Column>
      }
    />
  );
}

function Line({ variant, qty, onScan }: CartLine & { onScan(code: string): void }) {
  const { money } = useFormat();
  const field = useScannerAwareField({
    onScan,
    onTyped(text) {
      const typed = lineQuantity.safeParse(/^\d+$/.test(text) && Number(text));
      if (!typed.success) return;
      setQuantity(variant, typed.data);
      field.forgetDraft();
    },
  });
  const name = variantName(variant);
  return (
    <ListRow
      title={name}
      subtitle={
        qty === 1 ? money(variant.priceCents) : `${money(variant.priceCents * qty)} · ${money(variant.priceCents)} each`
      }
      trailing={
        <Stepper
          of={name}
          value={field.draft ?? String(qty)}
          onStep={(step) => addToCart(variant, step)}
          {...field.props}
        />
      }
    />
  );
}
