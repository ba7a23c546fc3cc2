import { LIMITS } from '@retail-merchant/core';
import { foldLoosely } from '@retail-merchant/core/text';
import { useList, useStore } from '@/data';
import { Suggestions } from '@/ui';

const SUGGESTED_CATEGORIES = 6;

/** Offers the categories in use, so that one is not spelled three ways. */
export function CategorySuggestions({ typed, onPick }: { typed: string; onPick(name: string): void }) {
  const known = useList('products.categories', { limit: LIMITS.pageRows }).data ?? [];
  const offered = known.filter(({ name }) => name !== typed && foldLoosely(name).includes(foldLoosely(typed)));
  return <Suggestions of={offered.slice(0, SUGGESTED_CATEGORIES).map(({ name }) => name)} onPick={onPick} />;
}

/** A product with no rate of its own has the first, so that one's value is blank. */
export function useTaxRateChoices() {
  return useStore().tax.rates.map(({ id, name, percent }, at) => ({
    value: at === 0 ? '' : id,
    label: `${name}, ${percent}%`,
  }));
}
