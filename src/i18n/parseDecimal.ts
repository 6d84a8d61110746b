const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Accepts a comma or a point, an ASCII or Unicode minus, and surrounding spaces. Otherwise null. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(/^[−–]/, '-').replace(',', '.');
  // Adding 0 turns -0 into 0.
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) + 0 : null;
}
