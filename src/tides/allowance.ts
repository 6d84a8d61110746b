import { z } from 'zod';

import { floorToMinute, MS_PER_DAY } from '@/time/durations';
import {
  containsTime,
  intersectIntervals,
  subtractIntervals,
  type Interval,
} from '@/time/intervals';

import {
  findHeightRange,
  predictHeight,
  sampleTideCurve,
  type HeightRange,
  type TideSample,
} from './heights';
import type { TideModel } from './tideModel';

export const STANDARD_PRESSURE_HPA = 1013;
const REDUCTION_M_PER_HPA = 0.01;

const allowanceReadingSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('barometer'), pressureHpa: z.number() }),
  z.object({ source: z.literal('gauge'), belowPredictionM: z.number() }),
]);

export const allowanceSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  reductionM: z.number().positive(),
  reading: allowanceReadingSchema,
});

export type AllowanceReading = z.infer<typeof allowanceReadingSchema>;

/** The sea is taken to be `reductionM` below the prediction from `startMs` until `endMs`. */
export type LowWaterAllowance = z.infer<typeof allowanceSchema>;

/** Never negative: low pressure or a high gauge adds no water. */
export function computeReductionM(reading: AllowanceReading): number {
  const reductionM =
    reading.source === 'barometer'
      ? (reading.pressureHpa - STANDARD_PRESSURE_HPA) * REDUCTION_M_PER_HPA
      : reading.belowPredictionM;
  return Math.max(0, reductionM);
}

/** The 24 hours that an allowance entered at `nowMs` covers. */
export function getAllowancePeriod(nowMs: number): Interval {
  const startMs = floorToMinute(nowMs);
  return { startMs, endMs: startMs + MS_PER_DAY };
}

/** Returns null when `reading` would reduce nothing. */
export function createAllowance(
  reading: AllowanceReading,
  nowMs: number,
): LowWaterAllowance | null {
  const reductionM = computeReductionM(reading);
  return reductionM > 0 ? { ...getAllowancePeriod(nowMs), reductionM, reading } : null;
}

export function getReductionM(allowance: LowWaterAllowance | null, timeMs: number): number {
  return allowance && containsTime(allowance, timeMs) ? allowance.reductionM : 0;
}

/** The level for depths and clearances. Tide tables and soundings use `predictHeight`. */
export function predictReducedHeight(
  model: TideModel,
  timeMs: number,
  allowance: LowWaterAllowance | null,
): number {
  return predictHeight(model, timeMs) - getReductionM(allowance, timeMs);
}

export function sampleReducedCurve(
  model: TideModel,
  period: Interval,
  stepMs: number,
  allowance: LowWaterAllowance | null,
): TideSample[] {
  return sampleTideCurve(model, period, stepMs).map(({ timeMs, heightM }) => ({
    timeMs,
    heightM: heightM - getReductionM(allowance, timeMs),
  }));
}

export function findReducedHeightRange(
  model: TideModel,
  period: Interval,
  allowance: LowWaterAllowance | null,
): HeightRange {
  const reducedParts = allowance ? intersectIntervals([period], [allowance]) : [];
  const parts =
    reducedParts.length > 0
      ? [...reducedParts, ...subtractIntervals([period], reducedParts)]
      : [period];
  const heightsM = parts.flatMap((part) => {
    const { minHeightM, maxHeightM } = findHeightRange(model, part);
    const reductionM = getReductionM(allowance, part.startMs);
    return [minHeightM - reductionM, maxHeightM - reductionM];
  });
  return { minHeightM: Math.min(...heightsM), maxHeightM: Math.max(...heightsM) };
}
