import { readAmount, readNumber, type Reading } from '@retail-merchant/core/money';
import { z } from 'zod';
import { deviceLocale } from '@/device/locale';

// Fields hold text. These read it as a number, and then hand it to the contract's own rule.

function typed<Blank>(
  read: (text: string) => Reading,
  rule: z.ZodType<number, number>,
  blank: { value: Blank } | { error: string },
) {
  return z.string().transform((text, context) => {
    const reading = text.trim() === '' ? blank : read(text);
    const broken =
      'value' in reading && typeof reading.value === 'number' ? rule.safeParse(reading.value).error : undefined;
    if ('value' in reading && !broken) return reading.value;
    context.addIssue({ code: 'custom', message: 'error' in reading ? reading.error : broken?.issues[0]?.message });
    return z.NEVER;
  });
}

type Rule = z.ZodType<number, number>;
const count = (text: string) => readNumber(text, 0, deviceLocale.decimalMark);
function percent(text: string): Reading {
  const reading = readNumber(text.replace('%', ''), 4, deviceLocale.decimalMark);
  return 'value' in reading ? { value: reading.value / 10 ** 4 } : reading;
}
const amountIn = (currency: string) => (text: string) => readAmount(text, currency, deviceLocale.decimalMark);

export const typedCount = (rule: Rule) => typed<never>(count, rule, { error: 'Enter a number.' });
export const optionalCount = (rule: Rule) => typed(count, rule, { value: undefined });
export const typedPercent = (rule: Rule) => typed<never>(percent, rule, { error: 'Enter a percent.' });
export const typedAmount = (currency: string, rule: Rule) =>
  typed<never>(amountIn(currency), rule, { error: 'Enter an amount.' });
export const optionalAmount = (currency: string, rule: Rule) => typed(amountIn(currency), rule, { value: undefined });
