import { useLocalSearchParams } from 'expo-router';
import { StockScreen } from '@/features/stock/StockScreen';

export default function Route() {
  return <StockScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
