import { nameOfDiscount } from '@retail-merchant/core/receipts';
import { useFormat, useStore } from '@/data';
import { Figure } from '@/ui';
import type { PricedSale } from './usePricing';

/** What makes a total differ from the sum of its prices. */
export function Adjustments({ of: priced }: { of: PricedSale }) {
  const { money } = useFormat();
  const isTaxAdded = !useStore().tax.pricesIncludeTax;
  return (
    <>
      {priced.discountCents > 0 && <Figure label={nameOfDiscount(priced)} value={money(-priced.discountCents)} />}
      {isTaxAdded && priced.taxCents > 0 && <Figure label="Tax" value={money(priced.taxCents)} />}
    </>
  );
}
