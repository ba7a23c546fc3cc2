import { ExportScreen } from '@/features/exports/ExportScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access={['catalog', 'promotions']} unlock>
      <ExportScreen />
    </Needs>
  );
}
