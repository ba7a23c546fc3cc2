import { useLocalSearchParams } from 'expo-router';
import { EditPromotionScreen } from '@/features/promotions/PromotionEditor';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="promotions">
      <EditPromotionScreen id={useLocalSearchParams<{ id: string }>().id} />
    </Needs>
  );
}
