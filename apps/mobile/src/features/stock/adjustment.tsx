import { invalid } from '@retail-merchant/core';
import { productFields } from '@retail-merchant/core/catalog';
import { readNumber } from '@retail-merchant/core/money';
import { tender } from '@retail-merchant/core/orders';
import { countDifference, variantName, type ListedVariant } from '@retail-merchant/core/stock';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { typedCount, useCan, useQueuedCommand, useFormat } from '@/data';
import { FormChoices, FormText, FormToggle, goBack, Page, Section, toast, useLeaveGuard, useSavingForm } from '@/ui';
import { describeSold, TILL_TENDERS, useSale } from '../orders';

const REASONS = [
  { value: 'received', label: 'Received', field: 'How many came in' },
  { value: 'damage', label: 'Damage', field: 'How many are damaged' },
  { value: 'count', label: 'Count', field: 'How many are on the shelf' },
  { value: 'sale', label: 'In-store sale', field: 'How many were sold' },
] as const;

const schema = z
  .object({
    reason: z.enum(REASONS.map(({ value }) => value)),
    units: typedCount(productFields.stock),
    /** The ledger when the figure was typed. A sale made after the count must not be undone by it. */
    counted: z.object({ stock: z.number(), heldForOrders: z.number() }),
    includesHeld: z.boolean(),
    tender,
    note: z.string(),
  })
  .refine(({ reason, units }) => reason === 'count' || units > 0, { path: ['units'], error: 'Enter 1 or more.' });

function deltaOf({ reason, units, counted, includesHeld }: Omit<z.output<typeof schema>, 'note' | 'tender'>) {
  if (reason === 'count') return countDifference(counted.stock, units, includesHeld ? counted.heldForOrders : 0);
  return reason === 'received' ? units : -units;
}

export function useAdjustment(variant: ListedVariant) {
  const format = useFormat();
  const adjust = useQueuedCommand('stock.adjust');
  const sale = useSale();
  const saving = useSavingForm({
    schema,
    initial: {
      reason: variant.needsRecount ? 'count' : 'received',
      units: '',
      counted: variant,
      includesHeld: true,
      tender: 'cash',
      note: '',
    },
    async save({ reason, note, ...values }) {
      const delta = deltaOf({ reason, ...values });
      if (reason === 'sale') {
        const order = await sale.sell({ cart: [{ variant, qty: values.units }] }, values.tender);
        if (!order) return;
        toast({ title: `Sold for ${format.money(order.totalCents)}`, body: describeSold(order) });
      } else {
        if (variant.stock + delta < 0)
          throw invalid(
            reason === 'count' ? 'That is fewer than are held for orders.' : `Only ${variant.stock} are in stock.`,
            'units',
          );
        const label = `${format.change(delta)} ${variantName(variant)} (${reason})`;
        const adjusted = await adjust.run(
          { variantId: variant.id, delta, reason, note, madeAt: new Date().toISOString() },
          label,
        );
        toast({
          title: `Stock is now ${format.count(adjusted?.stock ?? variant.stock + delta)}`,
          body: variantName(variant),
        });
      }
      leave(() => goBack('/stock'));
    },
  });
  const [reason, typed, counted, includesHeld] = useWatch({
    control: saving.control,
    name: ['reason', 'units', 'counted', 'includesHeld'],
  });
  const leave = useLeaveGuard(typed !== '');

  const reading = readNumber(typed, 0);
  const units = 'value' in reading ? reading.value : undefined;
  const delta = units === undefined ? undefined : deltaOf({ reason, units, counted, includesHeld });
  return {
    ...saving,
    reason,
    action:
      reason === 'sale' && units
        ? `Sell for ${format.money(sale.price({ cart: [{ variant, qty: units }] }).totalCents)}`
        : 'Save',
    outcome:
      delta === undefined || variant.stock + delta < 0
        ? undefined
        : `Stock becomes ${format.count(variant.stock + delta)} (${format.change(delta)}).`,
  };
}

export function AdjustFields({
  variant,
  adjustment,
}: {
  variant: ListedVariant;
  adjustment: ReturnType<typeof useAdjustment>;
}) {
  const { form, control, reason, outcome, submit } = adjustment;
  const maySell = useCan()('orders') && !variant.archived;
  return (
    <Page>
      <Section>
        <FormChoices
          control={control}
          name="reason"
          inPairs
          label="Reason"
          choices={REASONS.filter(({ value }) => value !== 'sale' || maySell)}
        />
        <FormText
          control={control}
          name="units"
          label={REASONS.find(({ value }) => value === reason)?.field ?? ''}
          hint={outcome}
          inputMode="numeric"
          autoFocus
          onChangeText={() => form.setValue('counted', variant)}
          onSubmitEditing={submit}
        />
        {reason === 'count' && variant.heldForOrders > 0 && (
          <FormToggle
            control={control}
            name="includesHeld"
            label={`I counted the ${variant.heldForOrders} held for orders too`}
            hint="Pending orders have left the stock figure, but may still be on the shelf."
          />
        )}
        {reason === 'sale' ? (
          <FormChoices control={control} name="tender" label="Paid by" choices={TILL_TENDERS} />
        ) : (
          <FormText control={control} name="note" label="Note" placeholder="Optional" />
        )}
      </Section>
    </Page>
  );
}
