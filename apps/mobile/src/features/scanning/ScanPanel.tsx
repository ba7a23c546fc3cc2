import { barcodeKey } from '@retail-merchant/core/catalog';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { buzz } from '@/device/buzz';
import { Camera } from '@/device/Camera';
import { openSettings } from '@/device/links';
import { Button, Column, Halves, Notice, TextField, VERBATIM, Viewfinder } from '@/ui';
import { createLabelCounter } from './label-counter';

/** The camera, counting each label once while it stays in view. Without a camera, a field to type the code in. */
export function ScanPanel({ onScan }: { onScan(code: string): void }) {
  const [isNewShowing] = useState(createLabelCounter);
  const [isUnavailable, setUnavailable] = useState(false);
  const isFocused = useIsFocused();

  function sighted(code: string) {
    if (!isNewShowing(barcodeKey(code), Date.now())) return;
    buzz();
    onScan(code);
  }

  if (isUnavailable) return <TypedCode onScan={onScan} retry={() => setUnavailable(false)} />;
  return (
    <Viewfinder>{isFocused && <Camera onSighting={sighted} onUnavailable={() => setUnavailable(true)} />}</Viewfinder>
  );
}

function TypedCode({ onScan, retry }: { onScan(code: string): void; retry(): void }) {
  const [code, setCode] = useState('');
  function submit() {
    if (code.trim()) onScan(code.trim());
    setCode('');
  }
  return (
    <Column pad={4} gap={3}>
      <Notice tone="warning" icon={CameraOff}>
        {`The camera is not available. Allow it in ${openSettings ? 'Settings' : 'your browser’s settings for this site'}, or type the code.`}
      </Notice>
      <TextField
        label="Code"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        enterKeyHint="go"
        {...VERBATIM}
      />
      <Halves>
        <Button kind="secondary" label="Try the camera" onPress={retry} />
        <Button label="Use this code" onPress={submit} />
      </Halves>
      {openSettings && <Button kind="quiet" label="Open Settings" onPress={openSettings} />}
    </Column>
  );
}
