import { ChannelScreen } from '@/features/stores/ChannelScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="owner">
      <ChannelScreen />
    </Needs>
  );
}
