import type { z } from 'zod';

export interface ShortVariant {
  variantId: string;
  sku: string;
  name: string;
  wanted: number;
  available: number;
}

export interface RefusalData {
  /** A message for each bad field, by its dotted path in the input. */
  fields?: Record<string, string>;
  short?: ShortVariant[];
  moved?: { variantId: string; sku: string; stock: number }[];
}

/** The server said no and changed nothing. The message is fit to show to a shopkeeper. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly data?: RefusalData,
  ) {
    super(message);
  }

  toJSON() {
    return { code: this.code, message: this.message, data: this.data };
  }
}

export const invalid = (message: string, field?: string) =>
  new Refusal(400, 'INVALID', message, field === undefined ? undefined : { fields: { [field]: message } });
export const signedOut = (message = 'Sign in to continue.') => new Refusal(401, 'SIGNED_OUT', message);
export const forbidden = (message: string) => new Refusal(403, 'FORBIDDEN', message);
export const notFound = (thing: string) => new Refusal(404, 'NOT_FOUND', `That ${thing} could not be found.`);
export const conflict = (code: string, message: string, data?: RefusalData) => new Refusal(409, code, message, data);

const MAX_FIELDS_REPORTED = 100;

/** Used only where a schema has no message of its own, which leaves mistakes that a form cannot make. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  const field = issue.path?.length ? `“${issue.path.join('.')}”` : 'The request';
  if (issue.input === undefined) return `${field} is missing.`;
  if (issue.code === 'invalid_type') return `${field} must be of type ${issue.expected}.`;
  if (issue.code === 'invalid_value') return `${field} must be one of: ${issue.values.join(', ')}.`;
  if (issue.code === 'too_big') return `${field} is above its limit of ${issue.maximum}.`;
  if (issue.code === 'too_small') return `${field} is below its minimum of ${issue.minimum}.`;
  if (issue.code === 'invalid_format') return `${field} is not a valid ${issue.format}.`;
  return `${field} is not valid.`;
};

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value, { error: describeIssue });
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_FIELDS_REPORTED)) fields[issue.path.join('.')] ??= issue.message;
  throw new Refusal(400, 'INVALID', result.error.issues[0]?.message ?? 'The request is not valid.', { fields });
}
