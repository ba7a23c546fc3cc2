import { contract } from '@retail-merchant/core';
import { router } from 'expo-router';
import { use } from 'react';
import { CurrentMembership, openNewStore, useCommand } from '@/data';
import { Button, Column, FormSelect, FormText, Notice, Page, Screen, Section, useSavingForm } from '@/ui';
import { SignOutButton } from '../accounts';
import { CURRENCY_CHOICES, deviceDefaults, TIME_ZONE_CHOICES } from './regions';

export function CreateStoreScreen() {
  const hasStore = !!use(CurrentMembership);
  const create = useCommand('stores.create');
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: contract['stores.create'].input,
    initial: { name: '', address: '', ...deviceDefaults() },
    async save(details) {
      // The form stays busy until the store opens, so that it is not made twice.
      await openNewStore((await create.run(details)).id);
      router.dismissTo('/');
    },
  });
  return (
    <Screen
      title="Create your store"
      back={hasStore ? '/more' : undefined}
      footer={
        <>
          <Notice>{failure}</Notice>
          <Button label="Create store" busy={isSaving} onPress={submit} />
        </>
      }
    >
      <Page>
        <Section>
          <FormText control={control} name="name" label="Store name" autoCapitalize="words" />
          <FormSelect
            control={control}
            name="currency"
            label="Currency"
            hint="It is fixed once the store has a product."
            choices={CURRENCY_CHOICES}
          />
          <FormSelect
            control={control}
            name="timezone"
            label="Time zone"
            hint="Your day’s sales run from midnight here."
            choices={TIME_ZONE_CHOICES}
          />
          <FormText control={control} name="address" label="Address" autoComplete="street-address" multiline />
        </Section>
        {!hasStore && (
          <Column>
            <Button kind="quiet" label="I have an invitation" onPress={() => router.push('/join')} />
            <Button kind="quiet" label="Your account" onPress={() => router.push('/account')} />
            <SignOutButton />
          </Column>
        )}
      </Page>
    </Screen>
  );
}
