import { z } from 'zod';

type Path = (string | number)[];
type Shape = z.core.JSONSchema.JSONSchema;

const HOLE = '<here>';
const DEPTH = 100_000;
const listOf = (count: number, json: string) => `[${Array<string>(count).fill(json).join()}]`;

/** As JSON text, since some cannot be built as values. These are wrong in any field. */
const NEVER_RIGHT = {
  NUL: String.raw`"a\u0000b"`,
  'a lone high surrogate': String.raw`"a\ud800"`,
  'a lone low surrogate': String.raw`"\udc00b"`,
  'a list of NUL': String.raw`["\u0000"]`,
  infinity: '1e999',
  'a prototype': '{"__proto__":{"isOwner":true}}',
  'huge text': `"${'x'.repeat(900_000)}"`,
  'a body past the limit': `"${'x'.repeat(1_100_000)}"`,
  'a huge list': listOf(300_000, '{}'),
  'a long list': listOf(20_000, '{}'),
  'deep lists': '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  'deep objects': `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
};

/** These are wrong in most fields, and at the edge of what is right in others. */
const SOMETIMES_RIGHT = {
  null: 'null',
  true: 'true',
  'empty text': '""',
  'a word': '"constructor"',
  'text with syntax in it': String.raw`"'\"%_\\;--$1 ../ <b>"`,
  'the last instant': '"9999-12-31T23:59:59Z"',
  'a day that is none': '"2027-02-30"',
  zero: '0',
  'minus one': '-1',
  'a fraction': '1.5',
  'past 32 bits': '2147483648',
  'the largest exact number': `${Number.MAX_SAFE_INTEGER}`,
  'past exact numbers': '1e30',
  'an empty list': '[]',
  'an empty object': '{}',
  'an object that is no primitive': '{"toString":1,"valueOf":1}',
};

/** Every place in an input, optional ones included. */
function pathsOf(shape: Shape | boolean | undefined, path: Path): Path[] {
  if (typeof shape !== 'object') return [path];
  const { properties = {}, items, anyOf = [], oneOf = [], allOf = [] } = shape;
  return [
    path,
    ...Object.entries(properties).flatMap(([name, field]) => pathsOf(field, [...path, name])),
    ...(items ? pathsOf([items].flat()[0], [...path, 0]) : []),
    ...[...anyOf, ...oneOf, ...allOf].flatMap((choice) => pathsOf(choice, path)),
  ];
}

function withValue(input: unknown, [step, ...rest]: Path, value: unknown): unknown {
  if (step === undefined) return value;
  const holder = (input instanceof Object ? input : {}) as Record<string | number, unknown>;
  const inner = withValue(holder[step], rest, value);
  return typeof step === 'number' ? [inner] : { ...holder, [step]: inner };
}

/** A form carries only text, and its file is whatever stands in that field. */
function asForm(input: unknown) {
  const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));
  const fields = Object.fromEntries(Object.entries(input ?? {}).map(([name, value]) => [name, asText(value)]));
  return { ...fields, file: { name: fields.file, bytes: new Uint8Array() } };
}

/** The good input, with each place in turn given each wrong value. `isRight` marks those that the contract allows. */
export function badInputs(schema: z.ZodType, good: object) {
  const isForm = good instanceof FormData;
  const read = (json: string) => schema.safeParse(isForm ? asForm(JSON.parse(json)) : (JSON.parse(json) ?? {})).data;
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const paths = new Map(pathsOf(shape, []).map((path) => [path.join('.'), path]));
  return [...paths].flatMap(([place, path]) => {
    const template = JSON.stringify(withValue(isForm ? Object.fromEntries(good.entries()) : good, path, HOLE));
    // A field of one choice in a union means nothing in another.
    const isIgnored = place !== '' && JSON.stringify(read(template))?.includes(HOLE) === false;
    return Object.entries({ ...NEVER_RIGHT, ...SOMETIMES_RIGHT }).map(([name, value]) => {
      const json = () => template.replace(`"${HOLE}"`, () => value);
      const isRight = isIgnored || (name in SOMETIMES_RIGHT && read(json()) !== undefined);
      return { label: `${name} in ${place || 'the body'}`, place, value, json, isRight };
    });
  });
}
