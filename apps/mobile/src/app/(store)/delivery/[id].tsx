import { useLocalSearchParams } from 'expo-router';
import { DeliveryScreen } from '@/features/deliveries/DeliveryScreen';

export default function Route() {
  return <DeliveryScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
