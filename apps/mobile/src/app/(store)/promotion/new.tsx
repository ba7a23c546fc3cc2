import { PromotionEditor } from '@/features/promotions/PromotionEditor';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access="promotions">
      <PromotionEditor />
    </Needs>
  );
}
