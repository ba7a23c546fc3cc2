import type { Input, ShortVariant } from '@retail-merchant/core';
import type { Order, Tender } from '@retail-merchant/core/orders';
import { covers } from '@retail-merchant/core/promotions';
import { variantName } from '@retail-merchant/core/stock';
import { useCallback, useRef, useState } from 'react';
import {
  callServer,
  isRefusal,
  useCommand,
  useDeviceCatalog,
  useFormat,
  useIsOnline,
  useMembership,
  useQueuedCommand,
} from '@/data';
import { buzz } from '@/device/buzz';
import { newId } from '@/device/ids';
import { confirm, ListRow, Pill, Section } from '@/ui';
import { usePricing, type Sale } from './usePricing';

function offerCorrection(short: ShortVariant[]) {
  buzz('error');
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

/** It has no number while it waits on the device. */
type Sold = Pick<Order, 'totalCents'> & { number?: number; lines: { variantId: string; qty: number }[] };

/** Records an in-store sale for exactly the total that was shown. It resolves to undefined if none was made. */
export function useSale() {
  const price = usePricing();
  const { money } = useFormat();
  const { store, member } = useMembership();
  const catalog = useDeviceCatalog();
  const [queued, direct] = [useQueuedCommand('orders.recordSale'), useCommand('orders.recordSale')];
  // Kept until the sale is known to be in, so that no retry, by whatever tender, can make a second one.
  const orderId = useRef<string>(undefined);
  const isSelling = useRef(false);
  const [paying, setPaying] = useState<Tender>();

  const shortOnDevice = ({ cart }: Sale): ShortVariant[] =>
    cart.flatMap(({ variant, qty }) => {
      const { id, sku, stock, tracked } = catalog.get(variant.id) ?? variant;
      return tracked && qty > stock
        ? { variantId: id, sku, name: variantName(variant), wanted: qty, available: stock }
        : [];
    });

  async function record(sale: Sale, tender: Tender, correctCount: boolean): Promise<Sold> {
    const { lines: priced, promotion, totalCents } = price(sale);
    const { customer, entered } = sale;
    const lines = priced.map(({ variant, qty }) => ({ variantId: variant.id, qty }));
    const input: Input<'orders.recordSale'> = {
      id: (orderId.current ??= newId()),
      lines,
      payments: [{ tender, amountCents: totalCents }],
      correctCount,
      ...(customer && ('id' in customer ? { customerId: customer.id } : { newCustomer: customer })),
    };
    // Only the server can judge a code, so that sale cannot wait on the device.
    if (entered) return direct.run({ ...input, promotionCode: entered.code });

    const charged = {
      lines: priced.map((line) => ({
        variantId: line.variant.id,
        unitPriceCents: line.unitPriceCents,
        taxRateId: line.taxRateId,
        promoted: !!promotion && covers(promotion, line),
      })),
      tax: store.tax,
      promotion: promotion && {
        id: promotion.id,
        kind: promotion.type === 'fixed' ? ('fixed' as const) : ('percent' as const),
        value: promotion.value,
      },
    };
    const label = `Sale of ${money(totalCents)} by ${tender}: ${priced.map(({ variant, qty }) => `${qty} × ${variantName(variant)}`).join(', ')}`;
    const order = await queued.run(
      { ...input, charged, sellerId: member.id, soldAt: price.now() },
      label.slice(0, 400),
    );
    return order ?? { totalCents, lines };
  }

  async function send(sale: Sale, tender: Tender): Promise<Sold | undefined> {
    // With no server to ask, the device's own count decides.
    let short = useIsOnline.getState() ? [] : shortOnDevice(sale);
    try {
      if (short.length === 0) return await record(sale, tender, false);
    } catch (error) {
      if (isRefusal(error, 'ORDER_EXISTS')) return callServer('orders.get', { id: orderId.current ?? '' });
      if (!isRefusal(error, 'INSUFFICIENT_STOCK')) throw error;
      short = error.data?.short ?? [];
    }
    return (await offerCorrection(short)) ? record(sale, tender, true) : undefined;
  }

  async function sell(sale: Sale, tender: Tender) {
    if (isSelling.current) return undefined;
    isSelling.current = true;
    setPaying(tender);
    try {
      const sold = await send(sale, tender);
      if (sold) orderId.current = undefined;
      return sold;
    } finally {
      isSelling.current = false;
      setPaying(undefined);
    }
  }

  /** For when the cart is given up, so that the next customer's sale is not taken for a retry of it. */
  const abandon = useCallback(() => void (orderId.current = undefined), []);

  return { sell, paying, price, abandon };
}

export const describeSold = ({ number }: Sold) => (number === undefined ? 'Saved on this device' : `Order #${number}`);
