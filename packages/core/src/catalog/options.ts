import { fold } from '../text/index';

/** Two variants have the same options where their keys are the same. */
export const optionsKey = (optionValues: readonly string[]) => fold(optionValues.join('\n'));

/** An option while it is being edited. The key stays the same when the name changes. */
export interface OptionDraft {
  key: string;
  name: string;
  values: string[];
}

const inUse = (options: readonly OptionDraft[]) => options.filter((option) => option.values.length > 0);

export function combinationCount(options: readonly OptionDraft[]): number {
  return inUse(options).reduce((count, option) => count * option.values.length, 1);
}

function combinations(options: readonly OptionDraft[]): string[][] {
  return options.reduce<string[][]>(
    (partial, option) => partial.flatMap((values) => option.values.map((value) => [...values, value])),
    [[]],
  );
}

/**
 * One variant for each combination of the new options. A variant whose values are still there is kept, so it keeps
 * its id, stock and history; under an option that is new, it takes the first value.
 */
export function reshapeVariants<Variant extends { optionValues: string[] }>(
  variants: readonly Variant[],
  change: { from: readonly OptionDraft[]; to: readonly OptionDraft[] },
  create: (optionValues: string[]) => Variant,
): Variant[] {
  const [from, to] = [inUse(change.from), inUse(change.to)];
  if (from.length === 0 && to.length === 0) return [...variants];
  const valuesNow = (variant: Variant) =>
    to.map((option) => variant.optionValues[from.findIndex(({ key }) => key === option.key)] ?? option.values[0]);
  return combinations(to).map((optionValues) => {
    const kept = variants.find((variant) => valuesNow(variant).every((value, at) => value === optionValues[at]));
    return kept ? { ...kept, optionValues } : create(optionValues);
  });
}

/** The options that a saved product's variants spell out. */
export function optionsOf(optionNames: readonly string[], variants: readonly { optionValues: string[] }[]) {
  return optionNames.map((name, position): OptionDraft => ({
    key: `saved-${position}`,
    name,
    values: [...new Set(variants.flatMap((variant) => variant.optionValues[position] ?? []))],
  }));
}
