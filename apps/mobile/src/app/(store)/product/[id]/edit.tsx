import { useLocalSearchParams } from 'expo-router';
import { EditProductScreen } from '@/features/catalog/editor/ProductEditor';

export default function Route() {
  return <EditProductScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
