import { storeSettings } from '@retail-merchant/core/stores';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Percent from 'lucide-react-native/icons/percent';
import Plug from 'lucide-react-native/icons/plug';
import { optionalAmount, typedCount, useCan, useCommand, useFormat, useStore } from '@/data';
import {
  Button,
  FormSelect,
  FormText,
  ListRow,
  Notice,
  Page,
  Screen,
  Section,
  toast,
  useLeaveGuard,
  useSavingForm,
} from '@/ui';
import { AlertPreferences } from '../notifications';
import { COUNTRY_CHOICES, CURRENCY_CHOICES, TIME_ZONE_CHOICES } from './regions';

const schemaIn = (currency: string) =>
  storeSettings.extend({
    defaultThreshold: typedCount(storeSettings.shape.defaultThreshold),
    returnWindowDays: typedCount(storeSettings.shape.returnWindowDays),
    pointValueCents: optionalAmount(currency, storeSettings.shape.pointValueCents).transform((cents) => cents ?? 0),
  });

export function SettingsScreen() {
  if (useCan()('owner')) return <OwnerSettings />;
  return (
    <Screen title="Settings" back="/more">
      <Page>
        <AlertPreferences />
      </Page>
    </Screen>
  );
}

function OwnerSettings() {
  const { name, address, currency, timezone, country, defaultThreshold, returnWindowDays, hasChannelKey } = useStore();
  const { taxId, receiptFooter, pointValueCents, tax } = useStore();
  const { amountText } = useFormat();
  const update = useCommand('stores.update');
  const { form, control, submit, isSaving, isEdited, failure } = useSavingForm({
    schema: schemaIn(currency),
    initial: {
      name,
      address,
      currency,
      timezone,
      country,
      defaultThreshold: String(defaultThreshold),
      returnWindowDays: String(returnWindowDays),
      taxId,
      receiptFooter,
      pointValueCents: pointValueCents > 0 ? amountText(pointValueCents) : '',
    },
    async save(settings) {
      await update.run(settings);
      form.reset(form.getValues());
      toast({ title: 'Settings are saved' });
    },
  });
  useLeaveGuard(isEdited);
  const footer = (
    <>
      <Notice>{failure}</Notice>
      <Button label="Save" busy={isSaving} disabled={!isEdited} onPress={submit} />
    </>
  );
  return (
    <Screen title="Settings" back="/more" footer={footer}>
      <Page>
        <Section title="Store profile">
          <FormText control={control} name="name" label="Store name" />
          <FormText control={control} name="address" label="Address" multiline />
          <FormSelect
            control={control}
            name="country"
            label="Country"
            hint="Customers’ phone numbers are read as they are written here."
            choices={COUNTRY_CHOICES}
          />
          <FormSelect
            control={control}
            name="timezone"
            label="Time zone"
            hint="Past sales stay on the days that they were counted on."
            choices={TIME_ZONE_CHOICES}
          />
          <FormSelect
            control={control}
            name="currency"
            label="Currency"
            hint="It is fixed once the store has a product."
            choices={CURRENCY_CHOICES}
          />
        </Section>
        <Section rows>
          <ListRow
            icon={Percent}
            title="Tax"
            subtitle={tax.rates.map((rate) => `${rate.name} ${rate.percent}%`).join(', ') || 'Off'}
            onPress={() => router.push('/tax')}
          />
        </Section>
        <Section title="Receipts and points">
          <FormText control={control} name="taxId" label="Tax id" hint="Printed under the address." />
          <FormText control={control} name="receiptFooter" label="Receipt footer" placeholder="Thank you!" multiline />
          <FormText
            control={control}
            name="pointValueCents"
            label="A loyalty point is worth"
            hint="Left empty, points cannot be spent."
            inputMode="decimal"
          />
        </Section>
        <Section title="Stock and returns">
          <FormText
            control={control}
            name="defaultThreshold"
            label="Low-stock default"
            hint="New variants count as low at this many."
            inputMode="numeric"
          />
          <FormText
            control={control}
            name="returnWindowDays"
            label="Return window in days"
            hint="Counted from when an order is completed."
            inputMode="numeric"
          />
        </Section>
        <Section title="Connections" rows>
          <ListRow
            icon={Plug}
            title="Shopper channel"
            subtitle={hasChannelKey ? 'It has a key' : 'Take orders from your site or bot'}
            onPress={() => router.push('/channel')}
          />
          <ListRow
            icon={MessageSquare}
            title="Text messages"
            subtitle="Reach customers through your Twilio account"
            onPress={() => router.push('/sms')}
          />
        </Section>
        <AlertPreferences />
      </Page>
    </Screen>
  );
}
