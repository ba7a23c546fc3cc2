import { ActivityScreen } from '@/features/stores/ActivityScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="owner">
      <ActivityScreen />
    </Needs>
  );
}
