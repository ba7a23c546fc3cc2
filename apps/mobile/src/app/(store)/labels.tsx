import { PRODUCT_READERS } from '@retail-merchant/core/access';
import { useLocalSearchParams } from 'expo-router';
import { LabelsScreen } from '@/features/receipts/LabelsScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access={PRODUCT_READERS}>
      <LabelsScreen productId={useLocalSearchParams<{ productId?: string }>().productId} />
    </Needs>
  );
}
