import { foldLoosely } from '../text/index';

/** One thing that a message asks for. */
export interface Wish {
  said: string;
  /** Null where no number was given. */
  qty: number | null;
  terms: string[];
}

const words = (list: string) => list.split(' ');
const NUMBERS = new Map<string, number>([
  ...words('one two three four five six seven eight nine ten eleven twelve').map((word, at) => [word, at + 1] as const),
  ['a', 1],
  ['an', 1],
  ['couple', 2],
  ['dozen', 12],
]);
const FILLER = new Set(
  words(
    'hi hello hey please pls thanks thank you i id we can could would like want need get have order buy send me us the of in for size some also to my do is it pair pairs pcs x',
  ),
);
const SIZES = new Map(Object.entries({ small: 's', medium: 'm', med: 'm', large: 'l' }));

const isFiller = (word: string) => FILLER.has(word.toLowerCase());
const numberOf = (word: string) => (/^\d{1,4}$/.test(word) ? Number(word) : NUMBERS.get(word.toLowerCase()));

/** How a word is compared, in a message and in the catalog alike: no case, no plural, and sizes by their letter. */
export function termOf(word: string): string {
  const folded = foldLoosely(word);
  return (
    SIZES.get(folded) ??
    (folded.length > 3 ? folded.replace(/ies$/, 'y').replace(/(?<=(?:ss|x|ch|sh))es$|(?<!s)s$/, '') : folded)
  );
}

export const wordsIn = (text: string) => text.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Splits a sentence or a list at its commas, lines and "and"s, and takes each part's quantity off it. */
export function readWishes(text: string): Wish[] {
  return text.split(/[\n;,]|[.!?](?=\s|$)|\s(?:and|plus|&|\+)\s/i).flatMap((part) => {
    const said = part.trim().replace(/^(?:[-*•]|\d+\))\s+/, '');
    const times = /(?:^|\s)(?:[x×]\s?(\d+)|(\d+)\s?[x×])(?=\s|$)/i.exec(said);
    const all = wordsIn(times ? said.replace(times[0], ' ') : said);
    // In a sentence, such as "could you put aside 2 mugs", all before the number is lead-in.
    const numberAt = !times && isFiller(all[0] ?? '') ? all.findIndex((word) => numberOf(word) !== undefined) : 0;
    const rest = all.slice(numberAt > 0 && numberAt < all.length - 1 ? numberAt : 0).filter((word) => !isFiller(word));
    let qty = times ? Number(times[1] ?? times[2]) : null;
    // Only a leading number counts: a later one is a size or part of a name. "A dozen" is 1 × 12.
    while (!times && rest.length > 1) {
      const first = rest[0] ?? '';
      const number = numberOf(first);
      if (number === undefined || (qty !== null && /\d/.test(first))) break;
      qty = (qty ?? 1) * number;
      rest.shift();
    }
    return rest.length > 0 ? { said, qty, terms: rest.map(termOf) } : [];
  });
}
