import { useLocalSearchParams } from 'expo-router';
import { EditPurchaseScreen } from '@/features/purchasing/PurchaseEditor';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="stock">
      <EditPurchaseScreen id={useLocalSearchParams<{ id: string }>().id} />
    </Needs>
  );
}
