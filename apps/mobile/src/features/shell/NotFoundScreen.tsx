import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { Button, Empty, Screen } from '@/ui';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <Empty icon={Compass} title="There is no such screen" hint="The link may be old, or mistyped.">
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </Empty>
    </Screen>
  );
}
