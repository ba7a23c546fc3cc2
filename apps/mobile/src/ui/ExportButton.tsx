import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { IconButton } from './Button';
import { toastFailure } from './toasts';

export function ExportButton({ of, save }: { of: string; save(): Promise<unknown> }) {
  const [isSaving, setSaving] = useState(false);
  async function press() {
    setSaving(true);
    await save().catch(toastFailure);
    setSaving(false);
  }
  return <IconButton label={`Export ${of} as CSV`} icon={Download} ink="accent" disabled={isSaving} onPress={press} />;
}
