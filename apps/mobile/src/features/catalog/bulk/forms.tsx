import { changedPrice, percentChange, productFields, type PriceChange } from '@retail-merchant/core/catalog';
import { decimalsOf } from '@retail-merchant/core/money';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { typedAmount, typedCount, typedPercent, useFormat, useStore } from '@/data';
import { Button, FormChoices, FormText, Notice, Text, useSavingForm, type ButtonKind } from '@/ui';
import { CategorySuggestions, useTaxRateChoices } from '../fields';
import type { BulkAction } from './useBulkChange';

interface FormProps {
  /** How many, in words. */
  products: string;
  apply(action: BulkAction): Promise<void>;
}

interface SubmitProps {
  label: string;
  kind?: ButtonKind;
  of: { submit(): unknown; isSaving: boolean; failure: string | undefined };
}

function Submit({ label, kind, of }: SubmitProps) {
  return (
    <>
      <Notice>{of.failure}</Notice>
      <Button label={label} kind={kind} busy={of.isSaving} onPress={of.submit} />
    </>
  );
}

function priceSchema(currency: string) {
  const direction = z.enum(['raise', 'lower']);
  return z
    .discriminatedUnion('unit', [
      z.object({ direction, unit: z.literal('percent'), by: typedPercent(percentChange) }),
      z.object({ direction, unit: z.literal('amount'), by: typedAmount(currency, productFields.priceCents) }),
    ])
    .refine((typed) => typed.unit === 'amount' || typed.direction === 'raise' || typed.by <= 100, {
      path: ['by'],
      error: 'A price can fall by at most 100%.',
    })
    .transform((typed): PriceChange => {
      const by = typed.direction === 'raise' ? typed.by : -typed.by;
      return typed.unit === 'percent' ? { kind: 'priceByPercent', percent: by } : { kind: 'priceByAmount', cents: by };
    });
}

const DIRECTIONS = [
  { value: 'raise', label: 'Raise' },
  { value: 'lower', label: 'Lower' },
];

export function PriceForm({ products, apply }: FormProps) {
  const { currency } = useStore();
  const { money } = useFormat();
  const schema = priceSchema(currency);
  const saving = useSavingForm({ schema, initial: { direction: 'raise', unit: 'percent', by: '' }, save: apply });
  const { control } = saving;
  const typed = useWatch({ control });
  const change = schema.safeParse(typed).data;
  const round = 10 ** (decimalsOf(currency) || 2);
  const example = 20 * round + (change?.kind === 'priceByAmount' ? Math.max(0, -change.cents) : 0);
  const units = [
    { value: 'percent', label: 'By a percent' },
    { value: 'amount', label: 'By an amount' },
  ];
  return (
    <>
      <FormChoices control={control} name="direction" label="Direction" choices={DIRECTIONS} />
      <FormChoices control={control} name="unit" label="How" choices={units} />
      <FormText
        control={control}
        name="by"
        label={typed.unit === 'percent' ? 'Percent' : `Amount (${currency})`}
        hint={change && `A price of ${money(example)} becomes ${money(changedPrice(example, change))}.`}
        inputMode="decimal"
      />
      <Submit label={`Change ${products}`} of={saving} />
    </>
  );
}

export function CategoryForm({ products, apply }: FormProps) {
  const saving = useSavingForm({
    schema: z.object({ category: productFields.category }),
    initial: { category: '' },
    save: ({ category }) => apply({ kind: 'category', category }),
  });
  const { control, form } = saving;
  const typed = useWatch({ control, name: 'category' });
  return (
    <>
      <FormText control={control} name="category" label="Category" hint="Leave it blank for none." />
      <CategorySuggestions typed={typed} onPick={(name) => form.setValue('category', name)} />
      <Submit label={`Change ${products}`} of={saving} />
    </>
  );
}

export function TaxRateForm({ products, apply }: FormProps) {
  const choices = useTaxRateChoices();
  const saving = useSavingForm({
    schema: z.object({ taxRateId: z.string() }),
    initial: { taxRateId: '' },
    save: ({ taxRateId }) => apply({ kind: 'taxRate', taxRateId: taxRateId || null }),
  });
  return (
    <>
      <FormChoices control={saving.control} name="taxRateId" label="Tax rate" choices={choices} inPairs />
      <Submit label={`Change ${products}`} of={saving} />
    </>
  );
}

export function ThresholdForm({ products, apply }: FormProps) {
  const saving = useSavingForm({
    schema: z.object({ lowStockThreshold: typedCount(productFields.lowStockThreshold) }),
    initial: { lowStockThreshold: '' },
    save: (typed) => apply({ kind: 'threshold', ...typed }),
  });
  return (
    <>
      <FormText
        control={saving.control}
        name="lowStockThreshold"
        label="Low-stock level"
        hint="For every variant of these products."
        inputMode="numeric"
      />
      <Submit label={`Change ${products}`} of={saving} />
    </>
  );
}

const useConfirming = (save: () => Promise<void>) => useSavingForm({ schema: z.object({}), initial: {}, save });

export function DeleteForm({ products, apply }: FormProps) {
  return (
    <>
      <Text ink="muted">
        They go off sale. Their orders and stock history are kept, and you can restore them from Deleted.
      </Text>
      <Submit label={`Delete ${products}`} kind="danger" of={useConfirming(() => apply({ kind: 'delete' }))} />
    </>
  );
}

export function RestoreForm({ products, apply }: FormProps) {
  return (
    <>
      <Text ink="muted">They go back on sale, with the stock that they had.</Text>
      <Submit label={`Restore ${products}`} of={useConfirming(() => apply({ kind: 'restore' }))} />
    </>
  );
}
