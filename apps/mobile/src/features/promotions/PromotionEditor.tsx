import type { Output } from '@retail-merchant/core';
import { PROMOTION_SCOPES, PROMOTION_TYPES, promotionFields } from '@retail-merchant/core/promotions';
import { addDays } from '@retail-merchant/core/time';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  optionalCount,
  typedAmount,
  typedCount,
  useCommand,
  useFormat,
  useSnapshot,
  useStore,
  type Format,
} from '@/data';
import {
  Button,
  FormChoices,
  FormDate,
  FormText,
  goBack,
  LoadingScreen,
  Notice,
  Page,
  Screen,
  Section,
  toast,
  useLeaveGuard,
  useSavingForm,
  VERBATIM,
} from '@/ui';
import { TargetField } from './TargetField';

const TYPES = [
  { value: 'percent', label: 'Percent off' },
  { value: 'fixed', label: 'Amount off' },
  { value: 'flash', label: 'Flash sale' },
  { value: 'loyalty', label: 'Loyalty points' },
] as const;

const SCOPES = [
  { value: 'all', label: 'All items' },
  { value: 'products', label: 'Products' },
  { value: 'categories', label: 'Categories' },
] as const;

const NOTES = {
  percent: undefined,
  fixed: 'It is taken once for an order, and never more than the items it covers cost.',
  flash: 'A percent off that lasts 48 hours at most.',
  loyalty:
    'An order takes one promotion, so points are earned only where no discount applies. The sale needs a customer.',
};

function schemaFor(currency: string, { instantAt }: Format) {
  const points = typedCount(promotionFields.pointsPerUnit);
  const percent = typedCount(promotionFields.percent);
  const readers = { percent, flash: percent, loyalty: points, fixed: typedAmount(currency, promotionFields.amount) };
  return z
    .object({
      name: promotionFields.name,
      type: z.enum(PROMOTION_TYPES),
      value: z.string(),
      scope: z.enum(PROMOTION_SCOPES),
      targets: z.array(z.object({ id: z.string(), name: z.string() })),
      code: promotionFields.code,
      startsAt: z.string().transform(instantAt),
      endsAt: z.string().transform(instantAt),
      usageLimit: optionalCount(promotionFields.usageLimit),
    })
    .transform(({ value: typed, targets, ...draft }, context) => {
      const { data: value, error } = readers[draft.type].safeParse(typed);
      if (error) context.addIssue({ code: 'custom', path: ['value'], message: error.issues[0]?.message });
      return {
        ...draft,
        targetIds: targets.map(({ id }) => id),
        ...(draft.type === 'loyalty' ? { pointsPerUnit: value } : { value }),
      };
    });
}

export function EditPromotionScreen({ id }: { id: string }) {
  const promotion = useSnapshot('promotions.get', { id });
  if (promotion.data) return <PromotionEditor opened={promotion.data} />;
  return <LoadingScreen title="Edit promotion" back="/promotions" from={promotion} />;
}

export function PromotionEditor({ opened }: { opened?: Output<'promotions.get'> }) {
  const { currency } = useStore();
  const format = useFormat();
  const [create, update] = [useCommand('promotions.create'), useCommand('promotions.update')];
  const { form, control, submit, isSaving, isEdited, failure } = useSavingForm({
    schema: schemaFor(currency, format),
    initial: {
      name: opened?.name ?? '',
      type: opened?.type ?? 'percent',
      value:
        opened?.type === 'fixed'
          ? format.amountText(opened.value)
          : String(opened?.pointsPerUnit ?? opened?.value ?? ''),
      scope: opened?.scope ?? 'all',
      targets: opened?.targetIds.map((id, at) => ({ id, name: opened.targetNames[at] ?? id })) ?? [],
      code: opened?.code ?? '',
      startsAt: format.clock(opened?.startsAt),
      endsAt: opened ? format.clock(opened.endsAt) : `${addDays(format.today(), 2)}T00:00`,
      usageLimit: String(opened?.usageLimit ?? ''),
    },
    async save(draft) {
      const { name } = await (opened ? update.run({ ...draft, id: opened.id }) : create.run(draft));
      toast({ title: `${name} is saved` });
      leave(() => goBack('/promotions'));
    },
  });
  const leave = useLeaveGuard(isEdited);
  const [type, scope, targets] = useWatch({ control, name: ['type', 'scope', 'targets'] });
  const valueLabel = {
    percent: 'Percent',
    flash: 'Percent',
    fixed: `Amount (${currency})`,
    loyalty: `Points for each whole ${currency}`,
  }[type];
  const footer = (
    <>
      <Notice>{failure}</Notice>
      <Button label="Save" busy={isSaving} onPress={submit} />
    </>
  );
  return (
    <Screen title={opened ? 'Edit promotion' : 'New promotion'} back="/promotions" footer={footer}>
      <Page>
        <Section>
          <FormChoices control={control} name="type" label="Type" choices={TYPES} inPairs />
          <FormText
            control={control}
            name="value"
            label={valueLabel}
            hint={NOTES[type]}
            inputMode={type === 'fixed' ? 'decimal' : 'numeric'}
          />
          <FormChoices
            control={control}
            name="scope"
            label="Covers"
            choices={SCOPES}
            onChosen={() => form.setValue('targets', [])}
          />
          {scope !== 'all' && (
            <TargetField
              scope={scope}
              value={targets}
              onChange={(picked) => form.setValue('targets', picked, { shouldDirty: true })}
            />
          )}
        </Section>
        <Section title="When">
          <FormDate control={control} name="startsAt" label="Starts" />
          <FormDate control={control} name="endsAt" label="Ends" />
        </Section>
        <Section title="Optional">
          <FormText
            control={control}
            name="code"
            label="Code"
            hint="With no code it applies by itself, if it is the best offer for the basket."
            {...VERBATIM}
            autoCapitalize="characters"
          />
          <FormText
            control={control}
            name="usageLimit"
            label="Usage limit"
            placeholder="No limit"
            inputMode="numeric"
          />
          <FormText control={control} name="name" label="Name" placeholder="Such as Spring sale" />
        </Section>
      </Page>
    </Screen>
  );
}
