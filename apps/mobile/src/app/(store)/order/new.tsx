import { NewOrderScreen } from '@/features/orders/draft/NewOrderScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="orders">
      <NewOrderScreen />
    </Needs>
  );
}
