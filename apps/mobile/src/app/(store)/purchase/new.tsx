import { PurchaseEditor } from '@/features/purchasing/PurchaseEditor';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="stock">
      <PurchaseEditor />
    </Needs>
  );
}
