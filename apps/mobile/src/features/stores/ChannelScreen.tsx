import { pathOf } from '@retail-merchant/core';
import { useState } from 'react';
import { callServer, useServerUrl, useStore } from '@/data';
import { Button, confirm, Copyable, Notice, Page, Screen, Section, Text, toastFailure } from '@/ui';

export function ChannelScreen() {
  const store = useStore();
  const serverUrl = useServerUrl();
  const [key, setKey] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  async function makeKey() {
    const message =
      'The current key stops working at once, and your channel cannot send orders until it has the new one.';
    if (
      store.hasChannelKey &&
      !(await confirm({ title: 'Replace the key?', message, yes: 'Replace key', danger: true }))
    )
      return;
    setBusy(true);
    // Sent with no command id: a key is shown once, so after a lost answer the only way on is another key.
    await callServer('stores.rotateChannelKey', {}).then((made) => setKey(made.key), toastFailure);
    setBusy(false);
  }

  const footer = (
    <Button
      label={store.hasChannelKey ? 'Replace the key' : 'Make a key'}
      kind={key ? 'secondary' : 'primary'}
      busy={isBusy}
      onPress={makeKey}
    />
  );
  return (
    <Screen title="Shopper channel" back="/settings" footer={footer}>
      <Page>
        <Text ink="muted">
          Your website, bot or marketplace can read your catalog and send orders here. Give these details to whoever
          runs it.
        </Text>
        <Section>
          <Copyable label="Address for orders" value={serverUrl + pathOf('shopper.order')} />
          <Copyable label="Store id" value={store.id} />
          {key && <Copyable label="Channel key" value={key} />}
          <Notice tone={key ? 'warning' : 'neutral'}>
            {key
              ? 'Copy the key now: it is shown only once. It belongs on your channel’s server, never in a shopper’s browser.'
              : store.hasChannelKey
                ? 'This store has a key. If it is lost or has leaked, replace it.'
                : 'This store has no key yet, so no channel can reach it.'}
          </Notice>
        </Section>
      </Page>
    </Screen>
  );
}
