import type { z } from 'zod';
import type { Access } from '../access/index';
import type { Topic } from './live';

/** Who may call: anyone, a signed-in person, a store's sales channel, or a member with the named access. */
type Audience = { scope: 'public' | 'user' | 'channel' } | { scope: 'store'; permission: Access };

interface Shape {
  input: z.ZodType;
  output: z.ZodType;
}

interface QueryTraits {
  /** The answer may have changed when one of these is announced. */
  topics: readonly Topic[];
  /** Takes its input from the query string instead of a JSON body. */
  method?: 'GET';
}

interface CommandTraits {
  /** May wait on a device that has no connection. */
  queueable: boolean;
  /** Arrives as multipart, with the file in the field `file`. */
  upload?: { maxBytes: number };
}

export type CallSpec = Audience & Shape & (({ kind: 'query' } & QueryTraits) | ({ kind: 'command' } & CommandTraits));

export function query<const Spec extends Audience & Shape & QueryTraits>(spec: Spec) {
  return { kind: 'query' as const, ...spec };
}

export function command<const Spec extends Audience & Shape & CommandTraits>(spec: Spec) {
  return { kind: 'command' as const, ...spec };
}
