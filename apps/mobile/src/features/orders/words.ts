import { paymentStateOf, type Order, type OrderStatus, type PaymentState } from '@retail-merchant/core/orders';
import type { PillProps } from '@/ui';
import { TENDER_CHOICES } from '../payments';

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

export function paymentPill(order: Order): PillProps {
  const { status, paidCents, creditedCents, overpaidCents, refundedCents } = order;
  // What an edit gave back says nothing about whether the order that is left has been paid.
  const paymentState =
    status !== 'canceled' && refundedCents <= overpaidCents
      ? paymentStateOf({ ...order, refundedCents: 0 })
      : order.paymentState;
  if (order.voidedAt && paidCents === refundedCents) return { label: 'Voided' };
  if ((status === 'canceled' || order.voidedAt) && paidCents > refundedCents)
    return { label: 'Refund due', tone: 'danger' };
  if (paidCents === 0 && (status === 'canceled' || (paymentState === 'paid' && creditedCents > 0)))
    return { label: 'Not charged' };
  if (paymentState === 'unpaid' && paidCents > 0) return { label: 'Part paid', tone: 'warning' };
  return PAYMENT_PILLS[paymentState];
}
