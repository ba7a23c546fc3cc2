import { PromotionsScreen } from '@/features/promotions/PromotionsScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="promotions">
      <PromotionsScreen />
    </Needs>
  );
}
