import { z } from 'zod';
import { formatCount } from '../text/index';
import { lengthOf } from '../time/index';
import { LIMITS } from './limits';

// PostgreSQL cannot store NUL, and half a surrogate pair cannot be written as UTF-8.
const STORABLE = /^[^\0\p{Surrogate}]*$/u;

export const optionalText = (label: string, maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, { error: `${label} can have at most ${formatCount(maxLength)} characters.`, abort: true })
    .regex(STORABLE, `${label} has a character that cannot be saved.`);

export const text = (label: string, maxLength: number) =>
  optionalText(label, maxLength).min(1, `${label} cannot be empty.`);

export const wholeNumber = (label: string, min: number, max: number) =>
  z
    .int(`${label} must be a whole number.`)
    .min(min, min === 0 ? `${label} cannot be negative.` : `${label} must be at least ${formatCount(min)}.`)
    .max(max, `${label} can be at most ${formatCount(max)}.`);

export const amount = (label: string) =>
  z
    .int(`${label} must be a whole number of minor units, such as cents.`)
    .min(0, `${label} cannot be negative.`)
    .max(LIMITS.amountCents, `${label} is too large.`);

export const id = text('An id', 100);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address, like name@example.com.'));

/** Any offset is accepted. It is stored in UTC, so that instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString())
  .refine((value) => /^(19[7-9]|2)\d/.test(value), 'That date is out of range.');

export const date = z.iso.date().refine((value) => /^(19[7-9]|2)\d/.test(value), 'That date is out of range.');

export const period = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The end cannot come before the start.' })
  .refine((dates) => lengthOf(dates) <= LIMITS.periodDays, {
    path: ['from'],
    error: `A period can have at most ${formatCount(LIMITS.periodDays)} days.`,
  });

export const nothing = z.object({});

/** A file as an upload delivers it, and as a download answers. */
export interface FileContent {
  name: string;
  type: string;
  bytes: Uint8Array;
}
export const file = z.custom<FileContent>(
  (value) => value instanceof Object && 'bytes' in value && value.bytes instanceof Uint8Array,
  'Attach a file in the field “file”.',
);

/** A download that is sent as it is made, because it may be larger than memory. */
export interface FileStream extends Omit<FileContent, 'bytes'> {
  chunks: AsyncIterable<Uint8Array>;
}
export const fileStream = z.custom<FileStream>();

/** A table for a spreadsheet, with the name to save it under. */
export const csvFile = z.object({ fileName: z.string(), csv: z.string() });

export const pageInput = z.object({
  limit: z.coerce
    .number<number>()
    .pipe(wholeNumber('The page size', 1, LIMITS.pageRows))
    .default(50),
  cursor: z.string().max(4000).nullish(),
});
export type PageInput = z.output<typeof pageInput>;

export const page = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** For the server's own use of a list, as in an export. No caller can ask for it. */
export const EVERY_ROW: PageInput = { limit: Number.MAX_SAFE_INTEGER - 1 };
