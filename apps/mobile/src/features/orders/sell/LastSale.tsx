import { receiptOfSale, type Receipted } from '@retail-merchant/core/receipts';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo, useState } from 'react';
import { useFormat } from '@/data';
import { Column, Figure, IconButton, Notice, Row } from '@/ui';
import { ReceiptSheet } from '../../receipts';
import { ExchangeRefund } from '../../refunds';
import { describeSold } from '../useSale';
import { useVoid } from '../useVoid';

export interface Made {
  order: Receipted;
  /** The order whose goods came back for it. */
  exchangedFrom?: string | undefined;
}

export const LastSale = memo(function LastSale({ order, exchangedFrom, onVoided }: Made & { onVoided(): void }) {
  const { money } = useFormat();
  const [isShowingReceipt, setShowingReceipt] = useState(false);
  const voidOrder = useVoid(order);
  async function undo() {
    if (!(await voidOrder?.())) return;
    onVoided();
    // The order says what to hand back.
    router.push(`/order/${order.id}`);
  }
  return (
    <>
      {exchangedFrom && <ExchangeRefund orderId={exchangedFrom} saleId={order.id} />}
      <Row gap={1}>
        <Column grow>
          <Notice tone="success">{`Sold for ${money(order.totalCents)} · ${describeSold(order)}`}</Notice>
        </Column>
        {voidOrder && <IconButton label="Void" icon={Ban} ink="muted" onPress={undo} />}
        <IconButton label="Receipt" icon={ReceiptText} ink="accent" onPress={() => setShowingReceipt(true)} />
      </Row>
      {order.changeCents > 0 && <Figure strong label="Change" value={money(order.changeCents)} />}
      {isShowingReceipt && <ReceiptSheet receipt={receiptOfSale(order)} onClose={() => setShowingReceipt(false)} />}
    </>
  );
});
