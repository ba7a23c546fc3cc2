import { CustomerImportScreen } from '@/features/imports/CustomerImportScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="promotions">
      <CustomerImportScreen />
    </Needs>
  );
}
