import Undo2 from 'lucide-react-native/icons/undo-2';
import { Empty, Screen } from '@/ui';

export function ReturnsScreen() {
  return (
    <Screen title="Returns" back="/">
      <Empty icon={Undo2} title="No returns" hint="This version cannot take returns yet." />
    </Screen>
  );
}
