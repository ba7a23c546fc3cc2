import { useLocalSearchParams } from 'expo-router';
import { PromotionScreen } from '@/features/promotions/PromotionScreen';

export default function Route() {
  return <PromotionScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
