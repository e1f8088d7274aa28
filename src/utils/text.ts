/** Text as it is compared in a search: without case or accents. */
export const searchKey = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A test for `searchKey` text that holds every word of `query`. */
export function matcherFor(query: string): (key: string) => boolean {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  return (key) => words.every((word) => key.includes(word));
}

/** Orders names as people do: "Valve 2" before "Valve 10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' }).compare;
