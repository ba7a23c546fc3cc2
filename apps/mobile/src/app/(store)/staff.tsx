import { StaffScreen } from '@/features/stores/staff/StaffScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="staff" unlock>
      <StaffScreen />
    </Needs>
  );
}
