import { TENDER_NAMES, type OrderDetail, type Payment } from '@retail-merchant/core/orders';
import { requireUnlock, useCan, useCommand, useFormat } from '@/data';
import { ask, ListRow, Section, Text, toast, toastFailure } from '@/ui';
import { TENDER_CHOICES } from '../payments';

function titleOf({ tender, exchanged, memberName }: Payment) {
  if (exchanged) return `Exchanged goods (${tender})`;
  return memberName === null ? 'Paid online' : TENDER_NAMES[tender];
}

export function OrderPayments({ order }: { order: OrderDetail }) {
  const { money, dateTime } = useFormat();
  const correction = useCommand('orders.correctTender');
  const mayCorrect = useCan()('refunds') && order.refundedCents < order.paidCents;

  async function correct(payment: Payment) {
    const tender = await ask({
      title: `How was ${money(payment.amountCents)} really paid?`,
      message: `It is recorded as ${payment.tender}. The cash-up and the reports follow the correction.`,
      answers: TENDER_CHOICES.filter(({ value }) => value !== payment.tender),
    });
    if (!tender) return;
    await requireUnlock('Unlock to correct a payment');
    await correction.run({ id: order.id, paymentId: payment.id, tender });
    toast({ title: `It is now recorded as ${tender}` });
  }

  if (order.payments.length === 0) return null;
  return (
    <Section title="Payments" rows>
      {order.payments.map((payment) => {
        const isCorrectable = mayCorrect && !payment.exchanged && payment.memberName !== null;
        return (
          <ListRow
            key={payment.id}
            title={titleOf(payment)}
            subtitle={`${dateTime(payment.at)} · ${payment.memberName ?? order.paymentRef}`}
            value={money(payment.amountCents)}
            trailing={
              isCorrectable && (
                <Text type="label" ink="accent">
                  Correct
                </Text>
              )
            }
            onPress={isCorrectable ? () => correct(payment).catch(toastFailure) : undefined}
          />
        );
      })}
    </Section>
  );
}
