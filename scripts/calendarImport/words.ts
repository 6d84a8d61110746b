/** Splits a cell into lower-case words and numbers with no accents. */
export function splitWords(cell: string): string[] {
  const plainText = cell
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return plainText.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
}
