import { useLocalSearchParams } from 'expo-router';
import { EditOrderScreen } from '@/features/orders/EditOrderScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="orders">
      <EditOrderScreen id={useLocalSearchParams<{ id: string }>().id} />
    </Needs>
  );
}
