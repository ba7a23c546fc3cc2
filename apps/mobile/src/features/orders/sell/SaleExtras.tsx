import { text } from '@retail-merchant/core';
import type { Promotion } from '@retail-merchant/core/promotions';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { z } from 'zod';
import { callServer } from '@/data';
import { Button, Chip, FilterBar, FormText, Notice, Sheet, useSavingForm, VERBATIM } from '@/ui';
import { CustomerPicker } from '../../customers';
import type { Sale } from '../usePricing';
import { useExtras } from './cart';

/** The customer and the code. They stand with the cart, out of the quick sale's way. */
export function SaleExtras() {
  const { customer, entered } = useExtras();
  const [sheet, setSheet] = useState<'customer' | 'code'>();
  const close = () => setSheet(undefined);
  function choose(chosen: Sale['customer']) {
    useExtras.setState({ customer: chosen });
    close();
  }
  return (
    <FilterBar>
      <Chip
        icon={UserRound}
        label={customer?.name ?? 'Add customer'}
        removable={!!customer}
        onPress={() => (customer ? useExtras.setState({ customer: undefined }) : setSheet('customer'))}
      />
      <Chip
        icon={BadgePercent}
        label={entered?.code ?? 'Add code'}
        removable={!!entered}
        onPress={() => (entered ? useExtras.setState({ entered: undefined }) : setSheet('code'))}
      />
      {sheet === 'customer' && <CustomerPicker onClose={close} onPick={choose} onUnsaved={choose} />}
      {sheet === 'code' && (
        <CodeSheet onEntered={(promotion) => useExtras.setState({ entered: promotion })} onClose={close} />
      )}
    </FilterBar>
  );
}

export function CodeSheet({
  onEntered,
  onClose,
}: {
  onEntered(promotion: Promotion | undefined): void;
  onClose(): void;
}) {
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: z.object({ promotionCode: text('The code', 40) }),
    initial: { promotionCode: '' },
    async save({ promotionCode }) {
      onEntered((await callServer('promotions.forTill', { code: promotionCode })).items[0]);
      onClose();
    },
  });
  return (
    <Sheet title="Promotion code" onClose={onClose} footer={<Button label="Apply" busy={isSaving} onPress={submit} />}>
      <FormText
        control={control}
        name="promotionCode"
        label="Code"
        autoFocus
        {...VERBATIM}
        autoCapitalize="characters"
        onSubmitEditing={submit}
      />
      <Notice>{failure}</Notice>
    </Sheet>
  );
}
