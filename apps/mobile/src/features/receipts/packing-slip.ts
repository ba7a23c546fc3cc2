import { isCustom, owedCents, type OrderDetail } from '@retail-merchant/core/orders';
import type { ReceiptFormat } from '@retail-merchant/core/receipts';
import type { Store } from '@retail-merchant/core/stores';
import { letterhead } from './printed-receipt';
import { A4, markup, printout, SHEET_STYLE } from './printout';

/** It goes in the parcel, which may be a gift, so it has no prices: only what is still to be collected. */
export function packingSlip(
  order: OrderDetail,
  address: string | null,
  store: Store,
  { money, dateTime }: ReceiptFormat,
) {
  const title = `Packing slip #${order.number}`;
  const recipient = [order.customerName, address, order.customer?.phone].filter(Boolean).join('\n');
  const rows = order.lines
    .filter((line) => line.qty > line.returnedQty)
    .map(
      ({ variantId, name, sku, qty, returnedQty }) =>
        markup`<tr><td><div class="tick"></div><td>${name}<td>${!isCustom(variantId) && sku}<td class="figure"><b>${qty - returnedQty}</b>`,
    );
  return printout(
    title,
    A4,
    `${SHEET_STYLE} .tick { width: 4.5mm; height: 4.5mm; border: 1pt solid } .recipient { font-size: 1.2em }`,
    markup`
      ${letterhead(store, order.id)}
      <section><h2>${title}</h2><p>Ordered ${dateTime(order.createdAt)}</p></section>
      <section><p class="recipient">${recipient}</p></section>
      ${order.note && markup`<section><p><b>Note:</b> ${order.note}</p></section>`}
      <section><table class="lines">
        <thead><tr><th style="width: 9mm"><th>Item<th>SKU<th class="figure">Quantity</thead>
        ${rows}
      </table></section>
      ${owedCents(order) > 0 && markup`<section><h2>To collect: ${money(owedCents(order))}</h2></section>`}
      <section><p>${store.receiptFooter}</p></section>`,
  );
}
