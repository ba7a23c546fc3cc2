import { TILL_READERS } from '@retail-merchant/core/till';
import { Needs } from '@/features/shell/Needs';
import { TillScreen } from '@/features/till/TillScreen';

export default function Route() {
  return (
    <Needs access={TILL_READERS}>
      <TillScreen />
    </Needs>
  );
}
