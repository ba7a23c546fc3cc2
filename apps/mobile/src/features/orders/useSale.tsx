import type { ShortVariant } from '@retail-merchant/core';
import type { Order, Tender } from '@retail-merchant/core/orders';
import { useCallback, useRef, useState } from 'react';
import { callServer, isRefusal, useCommand } from '@/data';
import { buzz } from '@/device/buzz';
import { newId } from '@/device/ids';
import { confirm, ListRow, Pill, Section } from '@/ui';
import { usePricing, type Sale } from './usePricing';

function offerCorrection(short: ShortVariant[]) {
  const rows = short.map(({ variantId, name, sku, wanted, available }) => (
    <ListRow
      key={variantId}
      title={name}
      subtitle={`${sku} · selling ${wanted}, ${available} in stock`}
      trailing={<Pill tone="danger" label={`${wanted - available} short`} />}
    />
  ));
  return confirm({
    title: 'Not enough stock',
    message:
      'If the goods are in your hand, the count is wrong. Correcting it adds what is missing, and puts the item on the recount list.',
    detail: <Section rows>{rows}</Section>,
    yes: 'Correct count and sell',
    no: 'Back to the sale',
  });
}

/** Records an in-store sale for exactly the total that was shown. It resolves to undefined if none was made. */
export function useSale() {
  const price = usePricing();
  const record = useCommand('orders.recordSale');
  // Kept until the sale is known to be in, so that no retry, by whatever tender, can make a second one.
  const orderId = useRef<string>(undefined);
  const isSelling = useRef(false);
  const [paying, setPaying] = useState<Tender>();

  async function send(sale: Sale, tender: Tender, correctCount: boolean): Promise<Order | undefined> {
    const id = (orderId.current ??= newId());
    const lines = sale.cart.map(({ variant, qty }) => ({ variantId: variant.id, qty }));
    try {
      return await record.run({
        id,
        lines,
        payments: [{ tender, amountCents: price(sale).totalCents }],
        correctCount,
        customerId: sale.customer?.id,
        promotionCode: sale.entered?.code,
      });
    } catch (error) {
      if (isRefusal(error, 'ORDER_EXISTS')) return callServer('orders.get', { id });
      buzz('error');
      if (!isRefusal(error, 'INSUFFICIENT_STOCK')) throw error;
      return (await offerCorrection(error.data?.short ?? [])) ? send(sale, tender, true) : undefined;
    }
  }

  async function sell(sale: Sale, tender: Tender) {
    if (isSelling.current) return undefined;
    isSelling.current = true;
    setPaying(tender);
    try {
      const order = await send(sale, tender, false);
      if (order) orderId.current = undefined;
      return order;
    } finally {
      isSelling.current = false;
      setPaying(undefined);
    }
  }

  /** For when the cart is given up, so that the next customer's sale is not taken for a retry of it. */
  const abandon = useCallback(() => void (orderId.current = undefined), []);

  return { sell, paying, price, abandon };
}
