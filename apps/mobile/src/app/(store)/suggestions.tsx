import { SUGGESTION_READERS } from '@retail-merchant/core/purchasing';
import { SuggestionsScreen } from '@/features/purchasing/SuggestionsScreen';
import { Needs } from '@/features/shell/Needs';

export default function Route() {
  return (
    <Needs access={SUGGESTION_READERS}>
      <SuggestionsScreen />
    </Needs>
  );
}
