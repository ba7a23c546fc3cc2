import { StocktakesScreen } from '@/features/stocktake/StocktakesScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="stock">
      <StocktakesScreen />
    </Needs>
  );
}
