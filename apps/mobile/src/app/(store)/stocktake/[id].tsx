import { useLocalSearchParams } from 'expo-router';
import { StocktakeScreen } from '@/features/stocktake/StocktakeScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="stock">
      <StocktakeScreen id={useLocalSearchParams<{ id: string }>().id} />
    </Needs>
  );
}
