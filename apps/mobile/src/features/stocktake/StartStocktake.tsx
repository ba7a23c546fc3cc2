import { contract, LIMITS } from '@retail-merchant/core';
import type { StocktakeSummary } from '@retail-merchant/core/stocktake';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAnswer, useCommand, useList } from '@/data';
import { Button, FormChoices, FormSelect, FormSheet, FormToggle, useSavingForm } from '@/ui';
import { isOpen } from './words';

type Scope = StocktakeSummary['scope'];

const SCOPES = [
  { value: 'all', label: 'Everything' },
  { value: 'category', label: 'A category' },
  { value: 'recount', label: 'Recount list' },
];

const schema = contract['stocktakes.start'].input.refine(({ scope, category }) => scope !== 'category' || category, {
  path: ['category'],
  error: 'Choose a category.',
});

/** Starts a stocktake, or goes on with the one that is open. */
export function StartStocktake({ scope }: { scope: Scope }) {
  const [isStarting, setStarting] = useState(false);
  const current = useList('stocktakes.list', {}).data?.find(isOpen);
  return (
    <>
      {current ? (
        <Button label="Go on counting" onPress={() => router.push(`/stocktake/${current.id}`)} />
      ) : (
        <Button label="Start a stocktake" onPress={() => setStarting(true)} />
      )}
      {isStarting && <StartSheet scope={scope} onClose={() => setStarting(false)} />}
    </>
  );
}

function StartSheet({ scope, onClose }: { scope: Scope; onClose(): void }) {
  const start = useCommand('stocktakes.start');
  const categories = useAnswer('products.categories', { limit: LIMITS.pageRows }).data?.items ?? [];
  const form = useSavingForm({
    schema,
    initial: { scope, category: '', includesHeld: true },
    async save(settings) {
      const { id } = await start.run(settings);
      onClose();
      router.push(`/stocktake/${id}`);
    },
  });
  const isCategory = useWatch({ control: form.control, name: 'scope' }) === 'category';
  return (
    <FormSheet title="New stocktake" action="Start counting" of={form} onClose={onClose}>
      <FormChoices control={form.control} name="scope" label="What to count" choices={SCOPES} />
      {isCategory && (
        <FormSelect
          control={form.control}
          name="category"
          label="Category"
          choices={categories.map(({ name }) => ({ value: name, label: name }))}
        />
      )}
      <FormToggle
        control={form.control}
        name="includesHeld"
        label="Count goods held for orders too"
        hint="Turn this off if pending orders are packed and put aside."
      />
    </FormSheet>
  );
}
