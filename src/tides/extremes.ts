import { containsTime, type Interval } from '@/time/intervals';

import { CONSTITUENTS, M2_INDEX } from './engine/constituents';
import { listTurningPoints } from './engine/curve';
import type { ExtremeKind, TurningPoint } from './engine/curveBlock';
import type { TideModel } from './tideModel';

export type { ExtremeKind };

/** The one high or low water of an M2 cycle. `timeMs` is not rounded to the minute. */
export interface TideExtreme extends TurningPoint {
  /** The same for one tide at every point. A low water has the index of the high before it. */
  readonly cycleIndex: number;
  /** The outer peaks of a double high or low water. Otherwise both equal `timeMs`. */
  readonly firstPeakMs: number;
  readonly lastPeakMs: number;
}

interface TideState {
  readonly isRising: boolean;
  readonly previous: TideExtreme;
  readonly next: TideExtreme;
}

const CYCLE_DURATION_MS = (2 * Math.PI) / CONSTITUENTS[M2_INDEX].radiansPerMs;
/** A cycle's high water is searched from one M2 low to the next, its low between M2 highs. */
const SEARCH_OFFSET_CYCLES: Record<ExtremeKind, number> = { high: -0.5, low: 0 };
/** A lesser peak within this fraction of the M2 amplitude belongs to a double tide. */
const DOUBLE_PEAK_FRACTION = 0.5;

/** Returns the alternating high and low waters of `period`, in time order. */
export function findTideExtremes(model: TideModel, period: Interval): TideExtreme[] {
  const extremes: TideExtreme[] = [];
  const lastCycleIndexes: Record<ExtremeKind, number> = { high: NaN, low: NaN };
  for (const { kind, timeMs } of listTurningPoints(model, period)) {
    const cycleCount = (timeMs - model.cycleOriginMs) / CYCLE_DURATION_MS;
    const cycleIndex = Math.floor(cycleCount - SEARCH_OFFSET_CYCLES[kind]);
    if (cycleIndex === lastCycleIndexes[kind]) continue;
    lastCycleIndexes[kind] = cycleIndex;
    const extreme = findCycleExtreme(model, cycleIndex, kind);
    if (containsTime(period, extreme.timeMs)) extremes.push(extreme);
  }
  return extremes.sort((a, b) => a.timeMs - b.timeMs);
}

/** Returns the highest maximum or the lowest minimum of one cycle. */
export function findCycleExtreme(
  model: TideModel,
  cycleIndex: number,
  kind: ExtremeKind,
): TideExtreme {
  const startMs =
    model.cycleOriginMs + (cycleIndex + SEARCH_OFFSET_CYCLES[kind]) * CYCLE_DURATION_MS;
  const cycle = { startMs, endMs: startMs + CYCLE_DURATION_MS };
  const candidates = listTurningPoints(model, cycle).filter((point) => point.kind === kind);
  const sign = kind === 'high' ? 1 : -1;
  const { timeMs, heightM } = candidates.reduce((best, point) =>
    sign * point.heightM > sign * best.heightM ? point : best,
  );
  const peaks = candidates.filter(
    (point) => Math.abs(point.heightM - heightM) <= DOUBLE_PEAK_FRACTION * model.m2AmplitudeM,
  );
  const lastPeakMs = peaks[peaks.length - 1].timeMs;
  return { kind, timeMs, heightM, cycleIndex, firstPeakMs: peaks[0].timeMs, lastPeakMs };
}

/** Returns the high and low water on either side of `timeMs`, on whichever day they fall. */
export function findTideState(model: TideModel, timeMs: number): TideState {
  const extremes = findTideExtremes(model, {
    startMs: timeMs - CYCLE_DURATION_MS,
    endMs: timeMs + CYCLE_DURATION_MS,
  });
  const nextIndex = extremes.findIndex((extreme) => extreme.timeMs > timeMs);
  const next = extremes[nextIndex];
  return { isRising: next.kind === 'high', previous: extremes[nextIndex - 1], next };
}

/** Returns the height of `highWater` above the low water that follows it. */
export function computeRangeM(model: TideModel, highWater: TideExtreme): number {
  return highWater.heightM - findCycleExtreme(model, highWater.cycleIndex, 'low').heightM;
}
