import type { Return } from '@retail-merchant/core/returns';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { fetchDataUrl, useAnswer, useCan, useFormat, useImageSource } from '@/data';
import { printHtml } from '@/device/print';
import {
  Button,
  Column,
  Figure,
  IconButton,
  LargePicture,
  ListRow,
  Loaded,
  Notice,
  Page,
  Pill,
  Row,
  Screen,
  Section,
  Text,
  toastFailure,
  Toggle,
  useIsSettled,
} from '@/ui';
import { Refunds } from '../refunds';
import { STATUS_PILLS } from './parts';
import { Decision, Receive } from './steps';

export function ReturnScreen({ id }: { id: string }) {
  const can = useCan();
  const { dateTime } = useFormat();
  const answer = useAnswer('returns.get', { id });
  const [damaged, setDamaged] = useState<string[]>([]);
  const item = answer.data;
  const isReceivable = item?.status === 'approved' && can('returns');
  const isSettled = useIsSettled(isReceivable);
  return (
    <Screen
      title={item ? `Return of #${item.orderNumber}` : 'Return'}
      subtitle={item && dateTime(item.createdAt)}
      back="/returns"
      actions={
        item && (
          <IconButton
            label="Open the order"
            icon={ReceiptText}
            onPress={() => router.navigate(`/order/${item.orderId}`)}
          />
        )
      }
      footer={
        item?.status === 'requested' ? (
          <Decision id={id} />
        ) : (
          isReceivable && <Receive isSettled={isSettled} of={item} damagedVariantIds={damaged} />
        )
      }
    >
      <Loaded from={answer}>
        {(loaded) => (
          <Page>
            <Summary of={loaded} />
            <Section title="Items" rows>
              {loaded.lines.map(({ variantId, name, sku, qty, damaged: cameDamaged }) => (
                <ListRow
                  key={variantId}
                  title={name}
                  subtitle={sku}
                  value={`× ${qty}`}
                  trailing={cameDamaged && <Pill tone="danger" label="Damaged" />}
                >
                  {isReceivable && (
                    <Toggle
                      label="Damaged"
                      hint="It does not go back on sale."
                      value={damaged.includes(variantId)}
                      onChange={(is) =>
                        setDamaged(is ? [...damaged, variantId] : damaged.filter((other) => other !== variantId))
                      }
                    />
                  )}
                </ListRow>
              ))}
            </Section>
            {loaded.photoUrls.length > 0 && (
              <Section title="Photos">
                {loaded.photoUrls.map((url, at) => (
                  <ServerPicture key={url} url={url} label={`The shopper’s photo ${at + 1}`} />
                ))}
              </Section>
            )}
            {!loaded.receivedAt && loaded.status !== 'rejected' && <Code of={loaded} />}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}

function Summary({
  of: {
    customerName,
    status,
    reason,
    rejection,
    refundCents,
    creditedCents,
    refundId,
    orderId,
    receivedAt,
    exchangeOrderId,
  },
}: {
  of: Return;
}) {
  const { money } = useFormat();
  return (
    <Column gap={2}>
      <Row justify="space-between" gap={2}>
        <Text type="title">{customerName ?? 'Walk-in customer'}</Text>
        <Pill {...STATUS_PILLS[status]} />
      </Row>
      <Text>{reason}</Text>
      <Notice tone="neutral">{rejection && `Rejected: ${rejection}`}</Notice>
      {creditedCents > 0 && <Figure label="Taken off what was owed" value={money(creditedCents)} />}
      {status !== 'rejected' && (
        <Figure strong label={receivedAt ? 'Refund' : 'Refund once received'} value={money(refundCents)} />
      )}
      {refundId && <Refunds orderId={orderId} only={refundId} />}
      {exchangeOrderId && (
        <Button kind="secondary" label="Open the new sale" onPress={() => router.push(`/order/${exchangeOrderId}`)} />
      )}
    </Column>
  );
}

const ServerPicture = ({ url, label }: { url: string; label: string }) => (
  <LargePicture label={label} source={useImageSource(url)} />
);

function Code({ of: { qrUrl, qrToken, orderNumber } }: { of: Return }) {
  // Nothing in this page was typed by anyone: the number and the token are the server's own.
  const print = async () =>
    printHtml(
      `<body style="font-family: sans-serif; text-align: center"><h2>Return of order #${orderNumber}</h2><img src="${await fetchDataUrl(qrUrl)}" width="220"><p>${qrToken}</p></body>`,
    );
  return (
    <Section title="QR code" hint="Scan it when the goods come back.">
      <ServerPicture url={qrUrl} label="The return’s QR code" />
      <Text align="center" selectable figure>
        {qrToken}
      </Text>
      <Button kind="secondary" icon={Printer} label="Print" onPress={() => print().catch(toastFailure)} />
    </Section>
  );
}
