import { headingOf, receiptAsText, receiptOfRefund, type Receipt } from '@retail-merchant/core/receipts';
import type { Refund } from '@retail-merchant/core/refunds';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useAnswer, useCan, useCommand, useFormat, useStore } from '@/data';
import { sharePdf } from '@/device/print';
import { shareText } from '@/device/share';
import { Button, Column, Figure, Halves, IconButton, Notice, Rule, Sheet, Text, toastFailure } from '@/ui';
import { CustomerPicker } from '../customers';
import { particularsOf, receiptOnRoll, receiptOnSheet } from './printed-receipt';
import { print } from './printout';

const SENT = {
  sms: 'It is on its way by text.',
  email: 'It is on its way by email.',
  channel: 'It is posted to your shopper channel.',
};
const LINES_SHOWN = 50;

export function ReceiptSheet({ receipt, onClose }: { receipt: Receipt; onClose(): void }) {
  const [format, store] = [useFormat(), useStore()];
  const maySend = useCan()(['orders', 'returns', 'refunds']) && receipt.number !== null;
  const send = useCommand('receipts.send');
  const [sent, setSent] = useState<keyof typeof SENT | null>(null);
  const [isPicking, setPicking] = useState(false);

  const sendTo = (customerId?: string) =>
    send.run({ orderId: receipt.orderId, refundId: receipt.refundId, customerId }).then(
      ({ carrier }) => setSent(carrier),
      () => setSent(null),
    );
  function share() {
    const { html, paper } = receiptOnSheet(receipt, store, format);
    return sharePdf(html, paper).catch(toastFailure);
  }

  if (isPicking) return <CustomerPicker onPick={({ id }) => void sendTo(id)} onClose={() => setPicking(false)} />;
  const footer = (
    <>
      <Notice tone="success">{sent && SENT[sent]}</Notice>
      <Notice>{send.failure}</Notice>
      <Halves>
        <Button
          kind="secondary"
          icon={FileText}
          label="Print A4"
          onPress={() => print(receiptOnSheet(receipt, store, format))}
        />
        <Button icon={Printer} label="Print 80 mm" onPress={() => print(receiptOnRoll(receipt, store, format))} />
      </Halves>
      <Halves>
        <Button kind="secondary" icon={Share} label="Share PDF" onPress={share} />
        {shareText && (!maySend || !!send.failure) ? (
          <Button
            kind="secondary"
            icon={Send}
            label="Share text"
            onPress={() => shareText?.(receiptAsText(receipt, store, format))}
          />
        ) : (
          maySend && (
            <Button
              kind="secondary"
              icon={Send}
              label="Send"
              busy={send.isRunning}
              onPress={() => (receipt.customerName ? sendTo() : setPicking(true))}
            />
          )
        )}
      </Halves>
    </>
  );
  return (
    <Sheet title={headingOf(receipt)} onClose={onClose} footer={footer}>
      <Preview receipt={receipt} />
    </Sheet>
  );
}

function Preview({ receipt }: { receipt: Receipt }) {
  const format = useFormat();
  const { lines, steps, totalCents, tenders, taxes } = receipt;
  const figures = (amounts: { label: string; cents: number }[]) =>
    amounts.map(({ label, cents }, at) => <Figure key={at} label={label} value={format.money(cents)} />);
  return (
    <Column gap={2}>
      <Text type="caption" ink="muted">
        {particularsOf(receipt, format).join(' · ')}
      </Text>
      {figures(lines.slice(0, LINES_SHOWN).map(({ name, qty, cents }) => ({ label: `${qty} × ${name}`, cents })))}
      {lines.length > LINES_SHOWN && <Text ink="muted">{`and ${format.count(lines.length - LINES_SHOWN)} more`}</Text>}
      <Rule />
      {figures(steps)}
      <Figure strong label="Total" value={format.money(totalCents)} />
      {figures(tenders)}
      {taxes.length > 0 && <Rule />}
      {figures(
        taxes.map(({ label, netCents, taxCents }) => ({
          label: `${label} on ${format.money(netCents)}`,
          cents: taxCents,
        })),
      )}
    </Column>
  );
}

export function RefundReceiptButton({ refund }: { refund: Refund }) {
  const order = useAnswer('orders.get', { id: refund.orderId }).data;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Refund receipt"
        icon={ReceiptText}
        ink="accent"
        disabled={!order}
        onPress={() => setOpen(true)}
      />
      {isOpen && order && <ReceiptSheet receipt={receiptOfRefund(order, refund)} onClose={() => setOpen(false)} />}
    </>
  );
}
