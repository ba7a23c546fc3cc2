import { taxRate } from '@retail-merchant/core/stores';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { typedPercent, useCommand, useStore } from '@/data';
import {
  Button,
  FormText,
  FormToggle,
  goBack,
  Halves,
  IconButton,
  Notice,
  Page,
  Screen,
  Section,
  Text,
  toast,
  useLeaveGuard,
  useSavingForm,
} from '@/ui';

const schema = z.object({
  pricesIncludeTax: z.boolean(),
  rates: z.array(taxRate.extend({ id: z.string().optional(), percent: typedPercent(taxRate.shape.percent) })),
});

export function TaxScreen() {
  const { tax } = useStore();
  const setTax = useCommand('stores.setTax');
  const { control, submit, isSaving, isEdited, failure } = useSavingForm({
    schema,
    initial: { ...tax, rates: tax.rates.map((rate) => ({ ...rate, percent: String(rate.percent) })) },
    async save(settings) {
      await setTax.run(settings);
      toast({ title: settings.rates.length > 0 ? 'Tax is saved' : 'Tax is off' });
      leave(() => goBack('/settings'));
    },
  });
  const leave = useLeaveGuard(isEdited);
  const { fields, append, remove } = useFieldArray({ control, name: 'rates' });
  const footer = (
    <>
      <Notice>{failure}</Notice>
      <Button label="Save" busy={isSaving} disabled={!isEdited} onPress={submit} />
    </>
  );
  return (
    <Screen title="Tax" back="/settings" footer={footer}>
      <Page>
        <Text ink="muted">
          {fields.length === 0
            ? 'Tax is off. Add a rate to charge it on sales and show it on receipts and reports.'
            : 'A product has the first rate unless you pick another in its editor. Past sales keep the tax that they were charged.'}
        </Text>
        {fields.length > 0 && (
          <Section>
            <FormToggle
              control={control}
              name="pricesIncludeTax"
              label="Prices include tax"
              hint="When this is off, tax is added at the till."
            />
          </Section>
        )}
        {fields.map(({ id }, at) => (
          <Section
            key={id}
            title={at === 0 ? 'Default rate' : `Rate ${at + 1}`}
            action={<IconButton label={`Remove rate ${at + 1}`} icon={Trash} ink="danger" onPress={() => remove(at)} />}
          >
            <Halves>
              <FormText control={control} name={`rates.${at}.name`} label="Name" placeholder="VAT" />
              <FormText control={control} name={`rates.${at}.percent`} label="Percent" inputMode="decimal" />
            </Halves>
          </Section>
        ))}
        <Button kind="secondary" icon={Plus} label="Add a rate" onPress={() => append({ name: '', percent: '' })} />
      </Page>
    </Screen>
  );
}
