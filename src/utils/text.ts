/** Letters that carry no accent which could be taken off. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};

/** Text as it is compared in a search: without case or accents. */
export const searchKey = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[łøđßæœıς]/g, (letter) => PLAIN_LETTERS[letter]!);

/** A test for `searchKey` texts that between them hold every word of `query`. */
export function matcherFor(query: string): (...keys: string[]) => boolean {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  return (...keys) => words.every((word) => keys.some((key) => key.includes(word)));
}

/** Orders names as people do: "Valve 2" before "Valve 10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' }).compare;
