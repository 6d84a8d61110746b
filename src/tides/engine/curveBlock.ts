import { CELLS_PER_BLOCK, MARGIN_SAMPLE_COUNT, SAMPLE_STEP_MS } from './blockSamples';

export type ExtremeKind = 'high' | 'low';

export interface TideSample {
  readonly timeMs: number;
  readonly heightM: number;
}

/** Any local maximum or minimum, however small. */
export interface TurningPoint extends TideSample {
  readonly kind: ExtremeKind;
}

/** A cubic Hermite spline through the samples of one block. */
interface Spline {
  readonly startMs: number;
  readonly heightsM: readonly number[];
  /** Metres per sample step. */
  readonly slopes: readonly number[];
}

export interface CurveBlock extends Spline {
  readonly turningPoints: readonly TurningPoint[];
}

/** Locates a turning point to 0.2 s within its cell. */
const BISECTION_COUNT = 11;

export function createCurveBlock(startMs: number, samplesM: readonly number[]): CurveBlock {
  const heightsM = samplesM.slice(MARGIN_SAMPLE_COUNT, -MARGIN_SAMPLE_COUNT);
  const slopes = heightsM.slice();
  for (let index = 0; index < slopes.length; index++) {
    // Fourth-order central difference around samplesM[index + 2].
    slopes[index] =
      (8 * (samplesM[index + 3] - samplesM[index + 1]) - samplesM[index + 4] + samplesM[index]) /
      12;
  }
  const turningPoints = findSplineTurningPoints({ startMs, heightsM, slopes });
  return { startMs, heightsM, slopes, turningPoints };
}

export function interpolateHeight({ startMs, heightsM, slopes }: Spline, timeMs: number): number {
  const position = (timeMs - startMs) / SAMPLE_STEP_MS;
  const cellIndex = Math.min(Math.floor(position), CELLS_PER_BLOCK - 1);
  const fraction = position - cellIndex;
  const riseM = heightsM[cellIndex + 1] - heightsM[cellIndex];
  const bendM =
    (1 - fraction) * (slopes[cellIndex] - riseM) - fraction * (slopes[cellIndex + 1] - riseM);
  return heightsM[cellIndex] + fraction * (riseM + (1 - fraction) * bendM);
}

function findSplineTurningPoints(spline: Spline): TurningPoint[] {
  const { heightsM, slopes } = spline;
  const turningPoints: TurningPoint[] = [];
  for (let cellIndex = 0; cellIndex + 1 < slopes.length; cellIndex++) {
    // The Bézier coefficients of the cell's slope. Where they share a sign, it has no root.
    const first = slopes[cellIndex];
    const last = slopes[cellIndex + 1];
    const middle = 3 * (heightsM[cellIndex + 1] - heightsM[cellIndex]) - first - last;
    if (first > 0 === last > 0 && first > 0 === middle > 0) continue;
    for (const { fraction, kind } of findSlopeRoots(first, middle, last)) {
      const timeMs = Math.round(spline.startMs + (cellIndex + fraction) * SAMPLE_STEP_MS);
      turningPoints.push({ kind, timeMs, heightM: interpolateHeight(spline, timeMs) });
    }
  }
  return turningPoints;
}

/** Returns the sign changes on [0, 1] of the quadratic with these Bézier coefficients. */
function findSlopeRoots(
  first: number,
  middle: number,
  last: number,
): { fraction: number; kind: ExtremeKind }[] {
  const isRising = (x: number): boolean =>
    (1 - x) * ((1 - x) * first + 2 * x * middle) + x * x * last > 0;
  const vertex = (first - middle) / (first - 2 * middle + last);
  const bounds = first > 0 === last > 0 ? [0, vertex, 1] : [0, 1];
  const roots: { fraction: number; kind: ExtremeKind }[] = [];
  for (let index = 1; index < bounds.length; index++) {
    let lower = bounds[index - 1];
    let upper = bounds[index];
    const startsRising = isRising(lower);
    if (startsRising === isRising(upper)) continue;
    for (let step = 0; step < BISECTION_COUNT; step++) {
      const midpoint = (lower + upper) / 2;
      if (isRising(midpoint) === startsRising) lower = midpoint;
      else upper = midpoint;
    }
    roots.push({ fraction: (lower + upper) / 2, kind: startsRising ? 'high' : 'low' });
  }
  return roots;
}
