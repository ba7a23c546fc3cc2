import { useLocalSearchParams } from 'expo-router';
import { OrderScreen } from '@/features/orders/OrderScreen';

export default function Route() {
  return <OrderScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
