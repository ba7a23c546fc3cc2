import type { Store } from '../stores/index';
import type { Amount, Receipt } from './receipt';

const LINES_NAMED = 15;

export interface ReceiptFormat {
  money(cents: number): string;
  dateTime(instant: string): string;
}

export const headingOf = ({ title, number }: Receipt) => (number ? `${title} ${number}` : title);

export const storeDetailsOf = ({ address, taxId }: Store) => [address, taxId && `Tax id ${taxId}`].filter(Boolean);

/** Short enough for a text message. */
export function receiptAsText(receipt: Receipt, store: Store, { money, dateTime }: ReceiptFormat): string {
  const show = ({ label, cents }: Amount) => `${label}: ${money(cents)}`;
  const unnamed = receipt.lines.length - LINES_NAMED;
  return [
    store.name,
    ...storeDetailsOf(store),
    `${headingOf(receipt)}, ${dateTime(receipt.at)}`,
    ...receipt.lines.slice(0, LINES_NAMED).map(({ name, qty, cents }) => show({ label: `${qty} × ${name}`, cents })),
    unnamed > 0 && `and ${unnamed} more`,
    ...[...receipt.steps, { label: 'Total', cents: receipt.totalCents }, ...receipt.tenders].map(show),
    ...receipt.taxes.map(({ label, netCents, taxCents }) => `${label} on ${money(netCents)}: ${money(taxCents)}`),
    store.receiptFooter,
  ]
    .filter(Boolean)
    .join('\n');
}
