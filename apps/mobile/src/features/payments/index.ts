import { TENDER_NAMES, TENDERS, type Tender } from '@retail-merchant/core/orders';

export const TENDER_CHOICES = TENDERS.map((value) => ({ value, label: TENDER_NAMES[value] }));

/** What becomes of an order's balance when it is completed or delivered. */
export type Settlement = Tender | 'later';
export const SETTLEMENTS = [...TENDER_CHOICES, { value: 'later', label: 'Not paid yet' }] as const;

export const settlementInput = (settlement: Settlement) =>
  settlement === 'later' ? { notPaidYet: true } : { tender: settlement };

export function describeSettlement(settlement: Settlement, amount: string): string {
  if (settlement === 'later') return 'unpaid';
  return `with ${amount} ${settlement === 'other' ? 'paid another way' : `by ${settlement}`}`;
}
