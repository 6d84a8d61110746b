import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import { computeSinusoidSeries } from './chebyshev';
import { CONSTITUENTS, M2_INDEX } from './constituents';
import type { Phasors } from './equilibriumPhasors';

export const BLOCK_DURATION_MS = 12 * MS_PER_HOUR;
export const SAMPLE_STEP_MS = 15 * MS_PER_MINUTE;
export const CELLS_PER_BLOCK = BLOCK_DURATION_MS / SAMPLE_STEP_MS;
/** Samples beyond each end of a block, for the finite differences at its ends. */
export const MARGIN_SAMPLE_COUNT = 2;

const SAMPLES_PER_SIDE = CELLS_PER_BLOCK / 2 + MARGIN_SAMPLE_COUNT;
const HALF_SPAN_MS = SAMPLES_PER_SIDE * SAMPLE_STEP_MS;
/** Series terms below these fractions of an amplitude are dropped. Overtides are much smaller. */
const TRUNCATION_LIMIT = 2e-5;
const OVERTIDE_TRUNCATION_LIMIT = 4e-4;
const MIN_OVERTIDE_SPEED = 2.25 * CONSTITUENTS[M2_INDEX].radiansPerMs;

/** The parts of a function that are symmetric and antisymmetric about the centre of a block. */
interface EvenOdd {
  readonly even: readonly number[];
  readonly odd: readonly number[];
}

interface MatrixRow extends EvenOdd {
  /** The entries before this index are zero. */
  readonly firstIndex: number;
}

/** Row k holds each constituent's Chebyshev coefficients of order 2k (cosine) and 2k + 1 (sine). */
function createSeriesMatrix(): MatrixRow[] {
  const allSeries = CONSTITUENTS.map(({ radiansPerMs }) =>
    computeSinusoidSeries(
      radiansPerMs * HALF_SPAN_MS,
      radiansPerMs < MIN_OVERTIDE_SPEED ? TRUNCATION_LIMIT : OVERTIDE_TRUNCATION_LIMIT,
    ),
  );
  const rowCount = Math.ceil(Math.max(...allSeries.map((series) => series.length)) / 2);
  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    firstIndex: allSeries.findIndex((series) => series.length > 2 * rowIndex),
    even: allSeries.map((series) => series[2 * rowIndex] ?? 0),
    odd: allSeries.map((series) => series[2 * rowIndex + 1] ?? 0),
  }));
}

const SERIES_MATRIX = createSeriesMatrix();

/** Row n holds the Chebyshev polynomials at the sample that is n steps from the centre. */
const SAMPLE_MATRIX = Array.from({ length: SAMPLES_PER_SIDE + 1 }, (_, sampleIndex): MatrixRow => {
  const angleRad = Math.acos(sampleIndex / SAMPLES_PER_SIDE);
  return {
    firstIndex: 0,
    even: SERIES_MATRIX.map((_, index) => Math.cos(2 * index * angleRad)),
    odd: SERIES_MATRIX.map((_, index) => Math.cos((2 * index + 1) * angleRad)),
  };
});

/**
 * Returns the heights of one block and its margins, every `SAMPLE_STEP_MS`. The constituents are
 * first summed into one Chebyshev series, which has five times fewer terms to evaluate.
 */
export function computeBlockSamples(
  z0M: number,
  amplitudesM: Phasors,
  atCentre: Phasors,
): number[] {
  const series = multiplyMatrix(SERIES_MATRIX, computeWeights(amplitudesM, atCentre));
  const { even, odd } = multiplyMatrix(SAMPLE_MATRIX, series);
  const samplesM: number[] = [];
  for (let index = SAMPLES_PER_SIDE; index > 0; index--)
    samplesM.push(z0M + even[index] - odd[index]);
  for (let index = 0; index <= SAMPLES_PER_SIDE; index++)
    samplesM.push(z0M + even[index] + odd[index]);
  return samplesM;
}

/** Writes each constituent as even·cos ωτ + odd·sin ωτ, where τ is the time from the centre. */
function computeWeights(amplitudesM: Phasors, atCentre: Phasors): EvenOdd {
  const { real: realPartsM, imaginary: imaginaryPartsM } = amplitudesM;
  const { real: realParts, imaginary: imaginaryParts } = atCentre;
  const even = realPartsM.slice();
  const odd = realPartsM.slice();
  for (let index = even.length - 1; index >= 0; index--) {
    const realM = realPartsM[index];
    const imaginaryM = imaginaryPartsM[index];
    const real = realParts[index];
    const imaginary = imaginaryParts[index];
    even[index] = realM * real + imaginaryM * imaginary;
    odd[index] = imaginaryM * real - realM * imaginary;
  }
  return { even, odd };
}

/** The engine spends most of its time in this loop. */
function multiplyMatrix(rows: readonly MatrixRow[], { even, odd }: EvenOdd): EvenOdd {
  const columnCount = even.length;
  const evenSums: number[] = [];
  const oddSums: number[] = [];
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const { firstIndex, even: evenRow, odd: oddRow } = rows[rowIndex];
    let evenSum = 0;
    let oddSum = 0;
    for (let index = firstIndex; index < columnCount; index++) {
      evenSum += evenRow[index] * even[index];
      oddSum += oddRow[index] * odd[index];
    }
    evenSums[rowIndex] = evenSum;
    oddSums[rowIndex] = oddSum;
  }
  return { even: evenSums, odd: oddSums };
}
