import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useServerUrl } from '@/data';
import { Button, Empty, Welcome } from '@/ui';
import { ServerButton } from './ServerButton';

export function UnreachableScreen({ retry, isRetrying }: { retry(): unknown; isRetrying: boolean }) {
  const hint = `Check your connection, and that ${useServerUrl()} is running. You are still signed in.`;
  return (
    <Welcome title="No connection">
      <Empty icon={CloudOff} title="The server cannot be reached" hint={hint}>
        <Button label="Retry" busy={isRetrying} onPress={retry} />
        <ServerButton />
      </Empty>
    </Welcome>
  );
}
