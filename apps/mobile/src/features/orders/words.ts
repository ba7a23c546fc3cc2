import { TENDERS, type Order, type OrderStatus, type PaymentState, type Tender } from '@retail-merchant/core/orders';
import type { PillProps } from '@/ui';

export const TENDER_NAMES: Record<Tender, string> = { cash: 'Cash', card: 'Card', other: 'Other' };
export const TENDER_CHOICES = TENDERS.map((value) => ({ value, label: TENDER_NAMES[value] }));
export const TILL_TENDERS = TENDER_CHOICES.filter(({ value }) => value !== 'other');

export const STATUS_PILLS: Record<OrderStatus, PillProps> = {
  pending: { label: 'Pending', tone: 'accent' },
  completed: { label: 'Completed', tone: 'success' },
  canceled: { label: 'Canceled', tone: 'neutral' },
};

const PAYMENT_PILLS: Record<PaymentState, PillProps> = {
  unpaid: { label: 'Unpaid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  partially_refunded: { label: 'Partially refunded', tone: 'neutral' },
};

export function paymentPill({ status, paymentState, paidCents, refundedCents }: Order): PillProps {
  if (status === 'canceled' && paidCents > refundedCents) return { label: 'Refund due', tone: 'danger' };
  if (status === 'canceled' && paidCents === 0) return { label: 'Not charged' };
  if (paymentState === 'unpaid' && paidCents > 0) return { label: 'Part paid', tone: 'warning' };
  return PAYMENT_PILLS[paymentState];
}
