import { useLocalSearchParams } from 'expo-router';
import { CustomerScreen } from '@/features/customers/CustomerScreen';

export default function Route() {
  return <CustomerScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
