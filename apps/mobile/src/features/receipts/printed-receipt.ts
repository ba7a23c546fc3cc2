import { sumOf } from '@retail-merchant/core/collections';
import {
  headingOf,
  storeDetailsOf,
  type Amount,
  type Receipt,
  type ReceiptFormat,
} from '@retail-merchant/core/receipts';
import type { Store } from '@retail-merchant/core/stores';
import { A4, markup, printout, qrCode, SHEET_STYLE } from './printout';

export const particularsOf = ({ at, sellerName, customerName, note }: Receipt, { dateTime }: ReceiptFormat) =>
  [
    dateTime(at),
    sellerName && `Served by ${sellerName}`,
    customerName && `For ${customerName}`,
    note && `Note: ${note}`,
  ].filter((line): line is string => !!line);

const paragraphs = (lines: string[]) => lines.map((line) => markup`<p>${line}</p>`);

function sums({ steps, totalCents, tenders, taxes }: Receipt, { money }: ReceiptFormat) {
  const row = ({ label, cents }: Amount) => markup`<tr><td>${label}<td class="figure">${money(cents)}`;
  const taxRows = taxes.map(
    ({ label, netCents, taxCents }) =>
      markup`<tr><td>${label}<td class="figure">${money(netCents)}<td class="figure">${money(taxCents)}`,
  );
  return markup`
    <section class="sums"><table>
      ${steps.map(row)}
      <tr><td><h2>Total</h2><td class="figure"><h2>${money(totalCents)}</h2>
      ${tenders.map(row)}
    </table></section>
    ${taxes.length > 0 && markup`<section class="sums"><table><tr><th>Tax rate<th class="figure">Net<th class="figure">Tax${taxRows}</table></section>`}`;
}

const ROLL_STYLE = `
  body { padding: 4mm 5mm; font-size: 9pt }
  header, footer { text-align: center }
  section, footer { margin-top: 2mm; padding-top: 2mm; border-top: 1px dashed }
  .qr { width: 28mm; margin: 1mm auto }`;

/** A page must have a length, so a roll's is worked out from the lines of print, with a little to spare. */
function lengthOnRoll(receipt: Receipt, wideLines: string[]) {
  const { lines, steps, tenders, taxes } = receipt;
  const rowsOf = (text: string, perRow: number) =>
    sumOf(text.split('\n'), (line) => Math.ceil((line.length + 1) / perRow));
  const rows =
    sumOf(wideLines, (line) => rowsOf(line, 36)) +
    sumOf(lines, (line) => rowsOf(line.name, 24) + Number(line.qty > 1)) +
    sumOf([...steps, ...tenders, ...taxes], ({ label }) => rowsOf(label, 22));
  return Math.min(Math.ceil(85 + 5.2 * rows), 3000);
}

export function receiptOnRoll(receipt: Receipt, store: Store, format: ReceiptFormat) {
  const [details, particulars] = [storeDetailsOf(store), particularsOf(receipt, format)];
  const rows = receipt.lines.map(({ name, qty, unitPriceCents, cents }) => {
    const each =
      qty > 1 && markup`<br>${qty} ${unitPriceCents === null ? 'items' : `× ${format.money(unitPriceCents)}`}`;
    return markup`<tr><td>${name}${each}<td class="figure">${format.money(cents)}`;
  });
  const heightMm = lengthOnRoll(receipt, [store.name, ...details, ...particulars, store.receiptFooter]);
  return printout(
    headingOf(receipt),
    { widthMm: 80, heightMm },
    ROLL_STYLE,
    markup`
      <header><h1>${store.name}</h1>${paragraphs(details)}</header>
      <section><h2>${headingOf(receipt)}</h2>${paragraphs(particulars)}</section>
      <section><table>${rows}</table></section>
      ${sums(receipt, format)}
      <footer>${qrCode(receipt.orderId)}<p>${store.receiptFooter}</p></footer>`,
  );
}

export const letterhead = (store: Store, orderId: string) =>
  markup`<header><div><h1>${store.name}</h1>${paragraphs(storeDetailsOf(store))}</div>${qrCode(orderId)}</header>`;

export function receiptOnSheet(receipt: Receipt, store: Store, format: ReceiptFormat) {
  const hasPrices = receipt.refundId === null;
  const rows = receipt.lines.map(({ name, qty, unitPriceCents, cents }) => {
    const price = unitPriceCents !== null && markup`<td class="figure">${format.money(unitPriceCents)}`;
    return markup`<tr><td>${name}<td class="figure">${qty}${price}<td class="figure">${format.money(cents)}`;
  });
  return printout(
    headingOf(receipt),
    A4,
    `${SHEET_STYLE} .sums { width: 50%; margin-left: auto }`,
    markup`
      ${letterhead(store, receipt.orderId)}
      <section><h2>${headingOf(receipt)}</h2>${paragraphs(particularsOf(receipt, format))}</section>
      <section><table class="lines">
        <thead><tr><th>Item<th class="figure">Quantity${hasPrices && markup`<th class="figure">Price`}<th class="figure">Amount</thead>
        ${rows}
      </table></section>
      ${sums(receipt, format)}
      <section><p>${store.receiptFooter}</p></section>`,
  );
}
