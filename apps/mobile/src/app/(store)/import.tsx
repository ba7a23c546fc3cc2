import { ImportScreen } from '@/features/imports/ImportScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="catalog">
      <ImportScreen />
    </Needs>
  );
}
