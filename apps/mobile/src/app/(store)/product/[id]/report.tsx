import { useLocalSearchParams } from 'expo-router';
import { ProductReportScreen } from '@/features/reports/ProductReportScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="reports">
      <ProductReportScreen id={useLocalSearchParams<{ id: string }>().id} />
    </Needs>
  );
}
