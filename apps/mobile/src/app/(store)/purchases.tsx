import { PurchasesScreen } from '@/features/purchasing/PurchasesScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="stock">
      <PurchasesScreen />
    </Needs>
  );
}
