import { useLocalSearchParams } from 'expo-router';
import { PurchaseScreen } from '@/features/purchasing/PurchaseScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="stock">
      <PurchaseScreen id={useLocalSearchParams<{ id: string }>().id} />
    </Needs>
  );
}
