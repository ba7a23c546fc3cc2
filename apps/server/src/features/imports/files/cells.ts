import { foldLoosely } from '@retail-merchant/core/text';
import type { z } from 'zod';

/** What there is to tell about one row. */
export interface Remarks {
  errors: string[];
  notes: string[];
}

/** Text without the apostrophe that keeps a spreadsheet from running it. One that is part of it, as in '90s, stays. */
export const unguardText = (cell = '') => cell.replace(/^'(?=['=+\-@＝＋－＠])/, '');

/** A code or a figure without what makes a spreadsheet keep it as text: '0042 or ="0042". */
export const unguardCode = (cell = '') => cell.replace(/^'|^="(.*)"$/, '$1').trim();

/** What a spreadsheet leaves of a long code that it took for a number. */
export const hasLostDigits = (code: string) => /^\d(?:[.,]\d+)?E\+\d+$/i.test(code);

export const cut = (text: string, length: number) =>
  text.length <= length
    ? text
    : text
        .slice(0, length)
        .replace(/\p{Surrogate}$/u, '')
        .trim();

export const shortened = (text: string, length = 60) => (text.length <= length ? text : `${cut(text, length - 1)}…`);

/** Reports what the rule has against the value, and says whether it passed. */
export function passes(rule: z.ZodType, value: unknown, problems: string[]): boolean {
  const { error } = rule.safeParse(value);
  if (error) problems.push(...error.issues.map((issue) => issue.message));
  return !error;
}

const YES = /^(y|yes|true|1|x|subscribed|oui|vrai|ja|wahr|si|sim|да)$/;
const NO = /^(n|no|false|0|(un|not.?|never.?)subscribed|unknown|pending|non|faux|nein|falsch|nao|нет)$/;

/** Null where the cell is blank, or is reported as being neither. */
export function readYesNo(label: string, cell: string | undefined, problems: string[]): boolean | null {
  if (!cell) return null;
  const word = foldLoosely(cell);
  if (YES.test(word) || NO.test(word)) return YES.test(word);
  problems.push(`${label}: “${shortened(cell)}” is neither yes nor no.`);
  return null;
}

/** What any row of any file can have wrong with it. */
export function firstRemarks({ cells, surplus }: { cells: object; surplus: string[] }): Remarks {
  const isGarbled = Object.values(cells).some((cell: string) => cell.includes('\uFFFD'));
  return {
    errors:
      surplus.length > 0
        ? ['This row has more cells than the header. Put quotes around a cell that has the separator in it.']
        : [],
    notes: isGarbled ? ['Some letters could not be read. Save the file as “CSV UTF-8” to keep them.'] : [],
  };
}
