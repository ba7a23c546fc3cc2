import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Backdrop, Button, Empty } from '@/ui';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Backdrop>
      <Empty icon={TriangleAlert} title="This screen stopped working" hint={error.message}>
        <Button label="Retry" onPress={retry} />
      </Empty>
    </Backdrop>
  );
}
