import { text, wholeNumber } from '@retail-merchant/core';
import type { Customer } from '@retail-merchant/core/customers';
import { basketLinesOf, pointsThatFit } from '@retail-merchant/core/orders';
import { promotionFields, type Promotion } from '@retail-merchant/core/promotions';
import { countOf } from '@retail-merchant/core/text';
import { useState } from 'react';
import { z } from 'zod';
import { callServer, typedAmount, typedCount, useFormat, useStore } from '@/data';
import { Choices, FormSheet, FormText, useSavingForm, VERBATIM } from '@/ui';
import { setDiscount, useCart } from './cart';

export function CodeSheet({
  onEntered,
  onClose,
}: {
  onEntered(promotion: Promotion | undefined): void;
  onClose(): void;
}) {
  const form = useSavingForm({
    schema: z.object({ promotionCode: text('The code', 40) }),
    initial: { promotionCode: '' },
    async save({ promotionCode }) {
      onEntered((await callServer('promotions.forTill', { code: promotionCode })).items[0]);
      onClose();
    },
  });
  return (
    <FormSheet title="Promotion code" action="Apply" of={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="promotionCode"
        label="Code"
        autoFocus
        {...VERBATIM}
        autoCapitalize="characters"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

const KINDS = [
  { value: 'percent', label: 'Percent' },
  { value: 'fixed', label: 'Amount' },
] as const;

export function DiscountSheet({ onClose }: { onClose(): void }) {
  const { currency } = useStore();
  const [kind, setKind] = useState<'percent' | 'fixed'>('percent');
  const form = useSavingForm({
    schema: z.object({
      value: kind === 'percent' ? typedCount(promotionFields.percent) : typedAmount(currency, promotionFields.amount),
    }),
    initial: { value: '' },
    async save({ value }) {
      setDiscount({ discount: { kind, value } });
      onClose();
    },
  });
  return (
    <FormSheet title="Discount" action="Apply" of={form} onClose={onClose}>
      <Choices unlabelled label="Kind" choices={KINDS} value={kind} onChange={setKind} />
      <FormText
        control={form.control}
        name="value"
        label={kind === 'percent' ? 'Percent off' : 'Amount off'}
        hint="Off the whole sale, in place of any promotion."
        inputMode="decimal"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function PointsSheet({ customer: { name, loyaltyPoints }, onClose }: { customer: Customer; onClose(): void }) {
  const { money } = useFormat();
  const { pointValueCents } = useStore();
  const fitting = pointsThatFit(basketLinesOf(useCart()), pointValueCents);
  const form = useSavingForm({
    schema: z.object({ spendPoints: typedCount(wholeNumber('The points', 1, loyaltyPoints)) }),
    initial: { spendPoints: String(Math.min(loyaltyPoints, fitting || loyaltyPoints)) },
    async save(points) {
      setDiscount(points);
      onClose();
    },
  });
  return (
    <FormSheet title="Spend points" action="Apply" of={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="spendPoints"
        label="Points"
        hint={`${name} has ${countOf(loyaltyPoints, 'point')}, worth ${money(loyaltyPoints * pointValueCents)}. They take the place of any promotion.`}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
