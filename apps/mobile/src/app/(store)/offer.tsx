import { OfferScreen } from '@/features/chat/OfferScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="promotions">
      <OfferScreen />
    </Needs>
  );
}
