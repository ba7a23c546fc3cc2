import { countOf } from '@retail-merchant/core/text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useAnswer, useCommand } from '@/data';
import {
  Button,
  Chip,
  confirm,
  goBack,
  Loaded,
  Notice,
  Page,
  Row,
  Screen,
  Section,
  Text,
  TextField,
  toast,
  useLeaveGuard,
} from '@/ui';
import { CardPicker, type PickedCard } from './cards';

export function OfferScreen() {
  const audience = useAnswer('offers.audience', {});
  const send = useCommand('offers.send');
  const [body, setBody] = useState('');
  const [attachment, setAttachment] = useState<PickedCard>();
  const [isPicking, setPicking] = useState(false);
  const isWritten = body.trim() !== '' || !!attachment;
  const leave = useLeaveGuard(isWritten);
  const customers = countOf(audience.data?.customers ?? 0, 'customer');

  async function sendOffer() {
    if (!(await confirm({ title: `Send this to ${customers}?`, message: 'It cannot be called back.', yes: 'Send' })))
      return;
    const sent = await send.run({ body, attachment });
    toast({ title: `On its way to ${countOf(sent.customers, 'customer')}` });
    leave(() => goBack('/promotions'));
  }

  const footer = (
    <>
      <Notice>{send.failure}</Notice>
      <Button
        label={`Send to ${customers}`}
        disabled={!isWritten || !audience.data?.customers}
        busy={send.isRunning}
        onPress={() => sendOffer().catch(() => undefined)}
      />
    </>
  );
  return (
    <Screen title="Send an offer" back="/promotions" footer={footer}>
      <Loaded from={audience}>
        {() => (
          <Page>
            <Text ink="muted">
              It goes only to customers who have agreed to offers. Record that on a customer’s page, or through your
              shopper channel.
            </Text>
            <Section>
              <TextField label="Message" multiline value={body} onChangeText={setBody} />
              <Row>
                {attachment ? (
                  <Chip removable label={attachment.title} onPress={() => setAttachment(undefined)} />
                ) : (
                  <Chip icon={Paperclip} label="Attach a card" onPress={() => setPicking(true)} />
                )}
              </Row>
            </Section>
            {isPicking && <CardPicker onPick={setAttachment} onClose={() => setPicking(false)} />}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
