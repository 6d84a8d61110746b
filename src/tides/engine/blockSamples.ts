import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import { CONSTITUENTS } from './constituents';
import type { Phasors } from './equilibriumPhasors';

export const BLOCK_DURATION_MS = 12 * MS_PER_HOUR;
export const SAMPLE_STEP_MS = 15 * MS_PER_MINUTE;
export const CELLS_PER_BLOCK = BLOCK_DURATION_MS / SAMPLE_STEP_MS;
/** Samples beyond each end of a block, for the finite differences at its ends. */
export const MARGIN_SAMPLE_COUNT = 3;

const SAMPLES_PER_SIDE = CELLS_PER_BLOCK / 2 + MARGIN_SAMPLE_COUNT;
const HALF_SPAN_MS = SAMPLES_PER_SIDE * SAMPLE_STEP_MS;
const MAX_ORDER = 48;
/** Series terms below this fraction of a constituent's amplitude are dropped. */
const TRUNCATION_LIMIT = 2e-5;

/**
 * Returns the Chebyshev coefficients of cos(zx) (even orders) and of sin(zx) (odd orders) on
 * [-1, 1], where z is `halfSpanRad`. They are the Bessel values ±2·J_k(z) of the Jacobi-Anger
 * expansion, from Miller's downward recurrence.
 */
function computeChebyshevSeries(halfSpanRad: number): number[] {
  const startOrder = Math.min(MAX_ORDER, Math.ceil(halfSpanRad) + 20);
  const bessel: number[] = new Array(startOrder + 2).fill(0);
  bessel[startOrder] = 1;
  for (let order = startOrder; order > 0; order--) {
    bessel[order - 1] = ((2 * order) / halfSpanRad) * bessel[order] - bessel[order + 1];
  }
  bessel[0] /= 2;
  const norm = bessel.reduce((sum, value, order) => (order % 2 === 0 ? sum + value : sum), 0);
  const series = bessel.map((value, order) => (order % 4 < 2 ? value : -value) / norm);
  while (Math.abs(series[series.length - 1]) < TRUNCATION_LIMIT) series.pop();
  if (series.length % 2 === 1) series.push(0);
  return series;
}

const SERIES_BY_CONSTITUENT = CONSTITUENTS.map(({ radiansPerMs }) =>
  computeChebyshevSeries(radiansPerMs * HALF_SPAN_MS),
);
const ORDER_COUNT = Math.max(...SERIES_BY_CONSTITUENT.map((series) => series.length));

/** T_k(x) for each sample from the centre (x = 0) to the end of the span (x = 1). */
const POLYNOMIALS_BY_SAMPLE = Array.from({ length: SAMPLES_PER_SIDE + 1 }, (_, sampleIndex) => {
  const angleRad = Math.acos(sampleIndex / SAMPLES_PER_SIDE);
  return Array.from({ length: ORDER_COUNT }, (_, order) => Math.cos(order * angleRad));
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
  const series = sumConstituentSeries(amplitudesM, atCentre);
  const samplesM: number[] = new Array(2 * SAMPLES_PER_SIDE + 1).fill(0);
  for (let sampleIndex = 0; sampleIndex <= SAMPLES_PER_SIDE; sampleIndex++) {
    const polynomials = POLYNOMIALS_BY_SAMPLE[sampleIndex];
    let evenM = z0M;
    let oddM = 0;
    for (let order = 0; order < ORDER_COUNT; order += 2) {
      evenM += series[order] * polynomials[order];
      oddM += series[order + 1] * polynomials[order + 1];
    }
    samplesM[SAMPLES_PER_SIDE + sampleIndex] = evenM + oddM;
    samplesM[SAMPLES_PER_SIDE - sampleIndex] = evenM - oddM;
  }
  return samplesM;
}

function sumConstituentSeries(amplitudesM: Phasors, atCentre: Phasors): number[] {
  const sum: number[] = new Array(ORDER_COUNT).fill(0);
  for (let index = 0; index < SERIES_BY_CONSTITUENT.length; index++) {
    const realM = amplitudesM.real[index];
    const imaginaryM = amplitudesM.imaginary[index];
    const real = atCentre.real[index];
    const imaginary = atCentre.imaginary[index];
    const cosineWeightM = realM * real + imaginaryM * imaginary;
    const sineWeightM = imaginaryM * real - realM * imaginary;
    const series = SERIES_BY_CONSTITUENT[index];
    for (let order = 0; order < series.length; order += 2) {
      sum[order] += cosineWeightM * series[order];
      sum[order + 1] += sineWeightM * series[order + 1];
    }
  }
  return sum;
}
