import { useLocalSearchParams } from 'expo-router';
import { ProductScreen } from '@/features/catalog/ProductScreen';

export default function Route() {
  return <ProductScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
