import { SmsScreen } from '@/features/chat/SmsScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="owner">
      <SmsScreen />
    </Needs>
  );
}
