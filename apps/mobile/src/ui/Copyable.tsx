import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { IconButton } from './Button';
import { TextField } from './TextField';
import { toast, toastFailure } from './toasts';

/** A value that is meant for pasting somewhere else. */
export function Copyable({ label, value }: { label: string; value: string }) {
  const copy = () => setStringAsync(value).then(() => toast({ title: `${label} is copied` }), toastFailure);
  return (
    <TextField
      label={label}
      value={value}
      editable={false}
      trailing={<IconButton label={`Copy ${label}`} icon={Copy} ink="accent" onPress={copy} />}
    />
  );
}
