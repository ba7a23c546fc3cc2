import { useLocalSearchParams } from 'expo-router';
import { EditProductScreen } from '@/features/catalog/editor/ProductEditor';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="catalog">
      <EditProductScreen id={useLocalSearchParams<{ id: string }>().id} />
    </Needs>
  );
}
