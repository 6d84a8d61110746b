const SAINT_PATTERN = /\b(sainte|saint|sint|ste)\b/g;

/** Reduces a name to the text that `matchesSearch` compares. Compute it once per name. */
export function createSearchKey(name: string): string {
  const words = splitWords(name);
  // Both spellings are kept so that a partly typed "sain" still matches.
  const abbreviated = words.replace(SAINT_PATTERN, 'st');
  const expanded = abbreviated.replace(/\bst\b/g, 'saint');
  return [words, abbreviated, expanded].map((text) => text.replaceAll(' ', '')).join(' ');
}

/** Splits what the user typed, ignoring accents, case, punctuation and "St" against "Saint". */
export function parseSearchTerms(query: string): string[] {
  return splitWords(query).replace(SAINT_PATTERN, 'st').split(' ').filter(Boolean);
}

export function matchesSearch(searchKey: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchKey.includes(term));
}

function splitWords(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('œ', 'oe')
    .replace(/[\s\-–_.,;:()/"]+/g, ' ');
}
