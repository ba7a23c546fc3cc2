import type { ShortVariant } from '@retail-merchant/core';
import type { Tender } from '@retail-merchant/core/orders';
import type { Receipted } from '@retail-merchant/core/receipts';
import { variantName } from '@retail-merchant/core/stock';
import { useCallback, useRef, useState } from 'react';
import {
  callServer,
  isRefusal,
  requireUnlock,
  useCommand,
  useDevice,
  useFormat,
  useIsOnline,
  useMembership,
  useQueuedCommand,
} from '@/data';
import { buzz } from '@/device/buzz';
import { newId } from '@/device/ids';
import { confirm, ListRow, Pill, Section } from '@/ui';
import { chargedOf, receiptedOf, requestOf, type Paying } from './sale-request';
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

/** Records an in-store sale for exactly the total that was shown. It resolves to undefined if none was made. */
export function useSale() {
  const price = usePricing();
  const { money } = useFormat();
  const { store, member } = useMembership();
  const { catalog } = useDevice();
  const [queued, direct] = [useQueuedCommand('orders.recordSale'), useCommand('orders.recordSale')];
  const swap = useCommand('returns.exchange');
  // Kept until the sale is known to be in, so that no retry, by whatever tender, can make a second one.
  const orderId = useRef<string>(undefined);
  const isSelling = useRef(false);
  const [paying, setPaying] = useState<Tender>();

  const shortOnDevice = ({ cart }: Sale): ShortVariant[] =>
    cart.flatMap(({ variant, qty }) => {
      const { id, sku, stock, tracked } = catalog.getState().get(variant.id) ?? variant;
      return tracked && qty > stock
        ? { variantId: id, sku, name: variantName(variant), wanted: qty, available: stock }
        : [];
    });

  async function record(sale: Sale, how: Paying, correctCount: boolean): Promise<Receipted> {
    const priced = price(sale);
    const input = { id: (orderId.current ??= newId()), ...requestOf(sale, priced, how), correctCount };
    const soldAt = price.now();
    if (sale.exchange) {
      await requireUnlock('Unlock to give a refund');
      return callServer('orders.get', { id: (await swap.run({ ...sale.exchange.returned, sale: input })).id });
    }
    const items = priced.lines.map(({ variant, qty }) => `${qty} × ${variantName(variant)}`).join(', ');
    const tenders = input.payments.map(({ tender }) => tender).join(' and ');
    // Only the server can judge a code or a balance of points, so those sales cannot wait on the device.
    const order = await (input.promotionCode || input.spendPoints
      ? direct.run(input)
      : queued.run(
          { ...input, charged: chargedOf(priced, store.tax), sellerId: member.id, soldAt },
          `Sale of ${money(priced.totalCents)} by ${tenders}: ${items}`.slice(0, 400),
        ));
    const made = { id: input.id, createdAt: soldAt, sellerName: member.name, number: order?.number ?? null };
    return { ...made, ...receiptedOf(sale, priced, input, store.tax) };
  }

  async function send(sale: Sale, how: Paying): Promise<Receipted | undefined> {
    // With no server to ask, the device's own count decides.
    let short = useIsOnline.getState() ? [] : shortOnDevice(sale);
    try {
      if (short.length === 0) return await record(sale, how, false);
    } catch (error) {
      if (isRefusal(error, 'ORDER_EXISTS')) return callServer('orders.get', { id: orderId.current ?? '' });
      if (!isRefusal(error, 'INSUFFICIENT_STOCK')) throw error;
      short = error.data?.short ?? [];
    }
    return (await offerCorrection(short)) ? record(sale, how, true) : undefined;
  }

  async function sell(sale: Sale, tender: Tender, details?: Omit<Paying, 'tender'>) {
    if (isSelling.current) return undefined;
    isSelling.current = true;
    setPaying(tender);
    try {
      const sold = await send(sale, { tender, ...details });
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

export const describeSold = ({ number }: Receipted) => (number === null ? 'Saved on this device' : `Order #${number}`);
