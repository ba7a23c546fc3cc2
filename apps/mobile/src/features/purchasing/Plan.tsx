import { reorderPlan, STOCK_LEVELS, type ReorderPlan, type StockLevelChoice } from '@retail-merchant/core/purchasing';
import { countOf } from '@retail-merchant/core/text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { typedCount, useAnswer, useCan, useCommand, useFormat } from '@/data';
import {
  Button,
  Column,
  Figure,
  FormChoices,
  FormText,
  Halves,
  ListRow,
  Notice,
  Sheet,
  Text,
  useSavingForm,
} from '@/ui';

const LEVEL_NAMES: Record<StockLevelChoice, string> = { lean: 'Lean', balanced: 'Balanced', safe: 'Safe' };
const LEVELS = STOCK_LEVELS.map((value) => ({ value, label: LEVEL_NAMES[value] }));

const typedPlan = reorderPlan.extend({
  leadDays: typedCount(reorderPlan.shape.leadDays),
  everyDays: typedCount(reorderPlan.shape.everyDays),
});

/** Says how the suggestions are worked out, and opens the settings. */
export function PlanRow() {
  const [isOpen, setOpen] = useState(false);
  const mayChange = useCan()('stock');
  const plan = useAnswer('suggestions.plan', {}).data?.plan;
  if (plan === undefined) return null;
  return (
    <>
      <ListRow
        icon={SlidersHorizontal}
        selected
        title={plan ? `${LEVEL_NAMES[plan.level]} plan` : 'Plan around your deliveries'}
        subtitle={
          plan
            ? `Ordering every ${countOf(plan.everyDays, 'day')}, delivered in ${countOf(plan.leadDays, 'day')}`
            : 'These cover 14 days. Say how long deliveries take, and sell out less often.'
        }
        onPress={mayChange ? () => setOpen(true) : undefined}
      />
      {isOpen && <PlanSheet plan={plan} onClose={() => setOpen(false)} />}
    </>
  );
}

function PlanSheet({ plan, onClose }: { plan: ReorderPlan | null; onClose(): void }) {
  const { money } = useFormat();
  const setPlan = useCommand('suggestions.setPlan');
  const save = (chosen: ReorderPlan | null) => setPlan.run({ plan: chosen }).then(onClose);
  const { control, submit, isSaving } = useSavingForm({
    schema: typedPlan,
    initial: {
      leadDays: String(plan?.leadDays ?? 7),
      everyDays: String(plan?.everyDays ?? 7),
      level: plan?.level ?? 'balanced',
    },
    save,
  });
  const { leadDays, everyDays } = typedPlan.safeParse(useWatch({ control })).data ?? { leadDays: 0, everyDays: 0 };
  const isValid = everyDays > 0;
  const values = useAnswer(
    'suggestions.compareLevels',
    { leadDays, everyDays },
    { enabled: isValid, keepPrevious: true },
  );
  const footer = (
    <>
      <Button label="Save plan" busy={isSaving} onPress={submit} />
      {plan && (
        <Button kind="quiet" label="Go back to 14 days’ cover" onPress={() => save(null).catch(() => undefined)} />
      )}
    </>
  );
  return (
    <Sheet title="Reorder plan" onClose={onClose} footer={footer}>
      <Halves>
        <FormText control={control} name="leadDays" label="Days to deliver" inputMode="numeric" />
        <FormText control={control} name="everyDays" label="Days between orders" inputMode="numeric" />
      </Halves>
      <FormChoices control={control} name="level" label="Stock level" choices={LEVELS} />
      <Column gap={1}>
        <Text type="caption" ink="muted">
          More stock means fewer missed sales. On an average day, at selling prices, you would hold:
        </Text>
        {LEVELS.map(({ value, label }) => (
          <Figure key={value} label={label} value={isValid && values.data ? money(values.data[value]) : '–'} />
        ))}
      </Column>
      <Notice>{setPlan.failure}</Notice>
    </Sheet>
  );
}
