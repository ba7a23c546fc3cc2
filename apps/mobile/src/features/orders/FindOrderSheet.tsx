import { contract } from '@retail-merchant/core';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { Button, FormText, Halves, Notice, Sheet, useSavingForm, VERBATIM } from '@/ui';
import { ScanPanel } from '../scanning';

export function FindOrderSheet({ find, onClose }: { find(code: string): Promise<void>; onClose(): void }) {
  const [isScanning, setScanning] = useState(false);
  const { form, control, submit, isSaving, failure } = useSavingForm({
    schema: contract['orders.find'].input,
    initial: { code: '' },
    save: ({ code }) => find(code),
  });
  function scanned(code: string) {
    form.setValue('code', code);
    void submit();
  }
  const footer = (
    <Halves>
      <Button
        kind="secondary"
        icon={ScanQrCode}
        label={isScanning ? 'Stop scanning' : 'Scan a receipt'}
        onPress={() => setScanning(!isScanning)}
      />
      <Button label="Find" busy={isSaving} onPress={submit} />
    </Halves>
  );
  return (
    <Sheet title="Find an order" onClose={onClose} footer={footer}>
      {isScanning ? (
        <ScanPanel onScan={scanned} />
      ) : (
        <FormText
          control={control}
          name="code"
          label="Order number"
          inputMode="numeric"
          {...VERBATIM}
          onSubmitEditing={submit}
        />
      )}
      <Notice>{failure}</Notice>
    </Sheet>
  );
}
