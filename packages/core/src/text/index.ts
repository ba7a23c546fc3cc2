/** Most names and codes, which need none of the slow steps below. */
const PLAIN = /^[ -~]*$/;

/** The form in which text is compared, sorted and searched: one letter case, in any script. */
export function fold(value: string): string {
  if (PLAIN.test(value)) return value.toLowerCase();
  // Going through upper case joins ß with ss. Greek's final sigma is the one letter that still differs.
  return value.normalize('NFKC').toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

/** Also drops Latin accents, so that "the" finds "Thé" and "Éclair" sorts among the Es. */
export function foldLoosely(value: string): string {
  if (PLAIN.test(value)) return value.toLowerCase();
  return fold(value)
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC');
}

/** Cut short, because sort keys travel in cursors and index entries, and folding can make a name many times longer. */
export const sortKey = (name: string) => /^.{0,200}/su.exec(foldLoosely(name))?.[0] ?? '';

export function searchWords(search: string): string[] {
  return [...new Set(foldLoosely(search).split(/\s+/))].filter(Boolean);
}

/** For the product's own English messages. Figures on screens follow the device's locale instead. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
