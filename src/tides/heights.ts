import { MS_PER_MINUTE } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import { getCurveHeight, listTurningPoints } from './engine/curve';
import type { TideSample } from './engine/curveBlock';
import { getEquilibriumPhasors } from './engine/equilibriumPhasors';
import type { TideModel } from './tideModel';

export type { TideSample };

export interface HeightRange {
  readonly minHeightM: number;
  readonly maxHeightM: number;
}

/** Metres above chart datum, by direct sum. For many instants use `sampleTideCurve`. */
export function predictHeight(model: TideModel, timeMs: number): number {
  const { real, imaginary } = getEquilibriumPhasors(timeMs, model.nodalProfile);
  const { real: realM, imaginary: imaginaryM } = model.amplitudesM;
  let heightM = model.z0M;
  for (let index = 0; index < realM.length; index++) {
    heightM += realM[index] * real[index] + imaginaryM[index] * imaginary[index];
  }
  return heightM;
}

/** Returns a sample every `stepMs` from the start of `period`, and one at its end. */
export function sampleTideCurve(model: TideModel, period: Interval, stepMs: number): TideSample[] {
  const samples: TideSample[] = [];
  for (let timeMs = period.startMs; timeMs < period.endMs; timeMs += stepMs) {
    samples.push({ timeMs, heightM: getCurveHeight(model, timeMs) });
  }
  samples.push({ timeMs: period.endMs, heightM: getCurveHeight(model, period.endMs) });
  return samples;
}

/** Returns the lowest and highest level of `period`, both ends included. */
export function findHeightRange(model: TideModel, period: Interval): HeightRange {
  const heightsM = [
    getCurveHeight(model, period.startMs),
    ...listTurningPoints(model, period).map(({ heightM }) => heightM),
    getCurveHeight(model, period.endMs),
  ];
  return { minHeightM: Math.min(...heightsM), maxHeightM: Math.max(...heightsM) };
}

/** The local slope, which within a double tide can differ from the direction of the whole tide. */
export function isRisingAt(model: TideModel, timeMs: number): boolean {
  return getCurveHeight(model, timeMs + MS_PER_MINUTE) > getCurveHeight(model, timeMs);
}
