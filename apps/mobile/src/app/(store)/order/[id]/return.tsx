import { useLocalSearchParams } from 'expo-router';
import { NewReturnScreen } from '@/features/returns/NewReturnScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="returns">
      <NewReturnScreen id={useLocalSearchParams<{ id: string }>().id} />
    </Needs>
  );
}
