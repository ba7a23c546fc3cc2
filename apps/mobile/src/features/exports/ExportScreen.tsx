import { pathOf } from '@retail-merchant/core';
import type { Access } from '@retail-merchant/core/access';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { offerCsv, requestFor, useCan } from '@/data';
import { offerDownload } from '@/device/files';
import { Button, Notice, Page, Screen, Section, Text } from '@/ui';

interface Export {
  title: string;
  about: string;
  label: string;
  access: Access;
  save(): Promise<void>;
}

const EXPORTS: Export[] = [
  {
    title: 'Products',
    about:
      'A spreadsheet with a row for each variant. Edit it, and import it with “Update existing” to change many at once.',
    label: 'Export products',
    access: 'catalog',
    save: () => offerCsv('exports.products', {}),
  },
  {
    title: 'Customers',
    about: 'A spreadsheet of names, contacts, consent and points.',
    label: 'Export customers',
    access: 'promotions',
    save: () => offerCsv('exports.customers', {}),
  },
  {
    title: 'Everything',
    about:
      'One ZIP file with all of the store’s records and photos, and no passwords or keys. It holds your customers’ details, so keep it safe.',
    label: 'Export everything',
    access: 'owner',
    save: () =>
      offerDownload('store-data.zip', 'application/zip', requestFor(pathOf('exports.store'))).catch(
        (cause: unknown) => {
          throw new Error('The download did not finish. Check your connection and try again.', { cause });
        },
      ),
  },
];

export function ExportScreen() {
  const can = useCan();
  return (
    <Screen title="Export" back="/more">
      <Page>
        {EXPORTS.filter(({ access }) => can(access)).map((one) => (
          <ExportSection key={one.title} {...one} />
        ))}
      </Page>
    </Screen>
  );
}

function ExportSection({ title, about, label, save }: Export) {
  const [state, setState] = useState<{ isBusy: boolean; failure?: string }>({ isBusy: false });
  function start() {
    setState({ isBusy: true });
    return save().then(
      () => setState({ isBusy: false }),
      (error: Error) => setState({ isBusy: false, failure: error.message }),
    );
  }
  return (
    <Section title={title}>
      <Text>{about}</Text>
      <Notice>{state.failure}</Notice>
      <Button kind="secondary" icon={Download} label={label} busy={state.isBusy} onPress={start} />
    </Section>
  );
}
