import { useLocalSearchParams } from 'expo-router';
import { ReceiveScreen } from '@/features/purchasing/ReceiveScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="stock">
      <ReceiveScreen id={useLocalSearchParams<{ id: string }>().id} />
    </Needs>
  );
}
