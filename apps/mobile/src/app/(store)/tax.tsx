import { Needs } from '@/features/shell/Needs';
import { TaxScreen } from '@/features/stores/TaxScreen';

export default function Route() {
  return (
    <Needs access="owner">
      <TaxScreen />
    </Needs>
  );
}
