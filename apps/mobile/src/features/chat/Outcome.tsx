import { plainTextOf, type Message } from '@retail-merchant/core/chat';
import { useClock } from '@/data';
import { openSms, openWhatsApp } from '@/device/links';
import { Chip, Row, Text, toastFailure } from '@/ui';

const SENT = { sms: 'Sent by text', email: 'Sent by email', channel: 'Posted to your shopper channel' };

function describe({ outcome, carrier, failure }: Message): string | null {
  if (outcome === 'failed') return `Failed. ${failure}`;
  if (outcome === 'unreachable') return 'No way to reach them';
  return outcome === 'queued' ? 'Queued' : carrier && SENT[carrier];
}

/** What became of a message. With a phone number, one tap sends it from this phone instead. */
export function Outcome({ message, phone }: { message: Message; phone?: string | null | undefined }) {
  const { age } = useClock();
  const isLost = message.outcome === 'failed' || message.outcome === 'unreachable';
  return (
    <>
      <Text type="caption" ink={isLost ? 'danger' : 'muted'}>
        {[age(message.sentAt), describe(message)].filter(Boolean).join(' · ')}
      </Text>
      {!!phone && (
        <Row gap={2}>
          <Chip label="SMS" onPress={() => void openSms(phone, plainTextOf(message)).catch(toastFailure)} />
          <Chip label="WhatsApp" onPress={() => void openWhatsApp(phone, plainTextOf(message)).catch(toastFailure)} />
        </Row>
      )}
    </>
  );
}
