import { isServer } from '@retail-merchant/client';
import { invalid } from '@retail-merchant/core';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { z } from 'zod';
import { chooseServer, useServerUrl } from '@/data';
import { CAN_CHANGE_SERVER } from '@/device/server-address';
import { Button, FormSheet, FormText, useSavingForm, VERBATIM } from '@/ui';

export function ServerButton() {
  const serverUrl = useServerUrl();
  const [isOpen, setOpen] = useState(false);
  if (!CAN_CHANGE_SERVER) return null;
  return (
    <>
      <Button
        kind={serverUrl ? 'quiet' : 'primary'}
        icon={Server}
        label={serverUrl ? `Server: ${serverUrl}` : 'Set the server address'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ServerSheet current={serverUrl} onClose={() => setOpen(false)} />}
    </>
  );
}

const LOCAL_HOST = /^(localhost|[\w-]+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})(:\d+)?$/i;

/** With no scheme typed, only the shop's own network is reached without encryption. */
function urlOf(typed: string): string {
  const address = typed.replace(/\/+$/, '');
  if (/^https?:\/\//i.test(address)) return address.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  return `${LOCAL_HOST.test(address) ? 'http' : 'https'}://${address}`;
}

const schema = z.object({ address: z.string().trim().min(1, 'Enter the server’s address.').transform(urlOf) });

function ServerSheet({ current, onClose }: { current: string; onClose(): void }) {
  const form = useSavingForm({
    schema,
    initial: { address: current },
    async save({ address }) {
      if (!(await isServer(address))) throw invalid(`No Retail Merchant server answers at ${address}.`, 'address');
      onClose();
      if (address !== current) chooseServer(address);
    },
  });
  return (
    <FormSheet title="Server" action="Connect" of={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="address"
        label="Server address"
        hint="Such as shop.example.com, or 192.168.1.20:4000 on your own network."
        inputMode="url"
        {...VERBATIM}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
