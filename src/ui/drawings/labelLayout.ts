/** Axis-aligned rectangle in points. */
export interface Box {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

/** A label's position and size along one axis. */
interface LabelSpan {
  readonly centre: number;
  readonly size: number;
}

/** Advance widths of Inter SemiBold in em, rounded up. SVG text cannot be measured before layout. */
const GLYPH_WIDTHS_EM: readonly (readonly [RegExp, number])[] = [
  [/[\s.,:'’ijl]/, 0.28],
  [/[frt1-]/, 0.42],
  [/[mwMW↑↓]/, 0.92],
  [/[\d≈−]/, 0.65],
  [/[A-Z]/, 0.72],
];
const DEFAULT_GLYPH_WIDTH_EM = 0.6;

export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const glyph of text) {
    const entry = GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(glyph));
    widthEm += entry ? entry[1] : DEFAULT_GLYPH_WIDTH_EM;
  }
  return widthEm * fontSize;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function hasBoxOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/**
 * Returns centres near those of `spans` that do not overlap and lie between `min` and `max`.
 * `spans` must be in order, and their total size must not exceed `max - min`.
 */
export function spreadLabels(spans: readonly LabelSpan[], min: number, max: number): number[] {
  // Both packings satisfy the linear constraints, so their mean does, and it is symmetric.
  const forwardCentres = packBackward(packForward(spans, min), max);
  const backwardCentres = packForward(packBackward(spans, max), min);
  return forwardCentres.map((span, index) => (span.centre + backwardCentres[index].centre) / 2);
}

function packForward(spans: readonly LabelSpan[], min: number): LabelSpan[] {
  let limit = min;
  return spans.map(({ centre, size }) => {
    const packedCentre = Math.max(centre, limit + size / 2);
    limit = packedCentre + size / 2;
    return { centre: packedCentre, size };
  });
}

function packBackward(spans: readonly LabelSpan[], max: number): LabelSpan[] {
  return mirrorSpans(packForward(mirrorSpans(spans), -max));
}

function mirrorSpans(spans: readonly LabelSpan[]): LabelSpan[] {
  return spans.map(({ centre, size }) => ({ centre: -centre, size })).reverse();
}
