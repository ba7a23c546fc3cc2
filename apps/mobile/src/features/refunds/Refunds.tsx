import type { Tender } from '@retail-merchant/core/orders';
import { handedBack, type Refund } from '@retail-merchant/core/refunds';
import { requireUnlock, useCan, useCommand, useFormat, useList } from '@/data';
import { Button, Column, Notice, Row, toastFailure } from '@/ui';
import { RefundReceiptButton } from '../receipts';

const HOW: Record<Tender, string> = { cash: 'in cash', card: 'to their card', other: 'the way they paid' };

/** An order's refunds. The app moves no money, so each says what to hand back, and how. */
export function Refunds({ orderId, only }: { orderId: string; only?: string }) {
  return useList('refunds.forOrder', { orderId })
    .data?.filter(({ id }) => !only || id === only)
    .map((refund) => <RefundNotice key={refund.id} refund={refund} />);
}

function RefundNotice({ refund }: { refund: Refund }) {
  const { money, dateTime } = useFormat();
  const retry = useCommand('refunds.retry');
  const mayRetry = useCan()(['refunds', 'returns']);
  if (refund.status === 'pending') return <Notice tone="accent">{`Refunding ${money(refund.amountCents)}…`}</Notice>;
  if (refund.status === 'succeeded') {
    const shares = handedBack(refund).map(({ tender, amountCents }) => `${money(amountCents)} ${HOW[tender]}`);
    const what = `${refund.exchanged.length > 0 ? 'Exchange' : 'Refund'} of ${dateTime(refund.createdAt)}`;
    return (
      <Row gap={1}>
        <Column grow>
          <Notice tone="success">{`${what}: ${shares.length > 0 ? `hand back ${shares.join(' and ')}` : 'nothing to hand back'}.`}</Notice>
        </Column>
        <RefundReceiptButton refund={refund} />
      </Row>
    );
  }
  return (
    <Column gap={2}>
      <Notice>{`The refund of ${money(refund.amountCents)} has not gone through. ${refund.failure}`}</Notice>
      {mayRetry && (
        <Button
          kind="secondary"
          label="Retry refund"
          busy={retry.isRunning}
          onPress={() =>
            requireUnlock('Unlock to give a refund')
              .then(() => retry.run({ id: refund.id }))
              .catch(toastFailure)
          }
        />
      )}
    </Column>
  );
}

export function ExchangeRefund({ orderId, saleId }: { orderId: string; saleId: string }) {
  const returns = useList('returns.forOrder', { orderId }).data;
  const refundId = returns?.find(({ exchangeOrderId }) => exchangeOrderId === saleId)?.refundId;
  return refundId ? <Refunds orderId={orderId} only={refundId} /> : null;
}
