import { contract } from '@retail-merchant/core';
import { useAnswer, useCommand } from '@/data';
import {
  Button,
  confirm,
  Copyable,
  Figure,
  FormText,
  Loaded,
  Notice,
  Page,
  Screen,
  Section,
  Text,
  toast,
  toastFailure,
  useSavingForm,
  VERBATIM,
} from '@/ui';

export function SmsScreen() {
  return (
    <Screen title="Text messages" back="/settings">
      <Loaded from={useAnswer('sms.settings', {})}>
        {({ account, webhookUrl }) => (
          <Page>
            <Text ink="muted">
              With your own Twilio account, customers get their updates and your replies as texts, and their texts
              arrive in Chats.
            </Text>
            {account ? <Connected from={account.from} webhookUrl={webhookUrl} /> : <Connect />}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}

function Connect() {
  const connect = useCommand('sms.connect');
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: contract['sms.connect'].input,
    initial: { accountSid: '', authToken: '', from: '' },
    save: connect.run,
  });
  return (
    <Section>
      <FormText control={control} name="accountSid" label="Account SID" {...VERBATIM} />
      <FormText
        control={control}
        name="authToken"
        label="Auth token"
        hint="It is stored encrypted, and never shown again."
        secureTextEntry
        {...VERBATIM}
      />
      <FormText control={control} name="from" label="Your Twilio number" inputMode="tel" />
      <Notice>{failure}</Notice>
      <Button label="Connect" busy={isSaving} onPress={submit} />
    </Section>
  );
}

function Connected({ from, webhookUrl }: { from: string; webhookUrl: string }) {
  const [test, disconnect] = [useCommand('sms.test'), useCommand('sms.disconnect')];
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: contract['sms.test'].input,
    initial: { to: '' },
    save: (request) => test.run(request).then(() => toast({ title: 'Twilio has taken the text' })),
  });
  async function askToDisconnect() {
    if (await confirm({ title: 'Stop sending texts?', yes: 'Disconnect', danger: true }))
      await disconnect.run({}).catch(toastFailure);
  }
  return (
    <>
      <Section hint="In Twilio, set this as the number’s webhook for “A message comes in”.">
        <Figure label="Sending from" value={from} />
        <Copyable label="Webhook" value={webhookUrl} />
      </Section>
      <Section title="Try it">
        <FormText control={control} name="to" label="Your own number" inputMode="tel" />
        <Notice>{failure}</Notice>
        <Button kind="secondary" label="Send a test text" busy={isSaving} onPress={submit} />
      </Section>
      <Button kind="quietDanger" label="Disconnect" onPress={askToDisconnect} />
    </>
  );
}
