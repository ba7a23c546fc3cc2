import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="reports">
      <ReportsScreen />
    </Needs>
  );
}
