import { ceilToMinute, floorToMinute, MS_PER_MINUTE } from '@/time/durations';
import { hasOverlap, mergeIntervals, subtractIntervals, type Interval } from '@/time/intervals';

import type { LowWaterAllowance } from './allowance';
import { CURVE_TOLERANCE_M, getCurveHeight, listTurningPoints } from './engine/curve';
import type { TideModel } from './tideModel';

/**
 * Returns the intervals of `period` in which the level, less `allowance`, is at least
 * `minHeightM`. The condition holds throughout each one, at `endMs` too. Crossings are rounded
 * inward to the minute; a window that is open at an end of `period` is clipped there.
 */
export function findThresholdWindows(
  model: TideModel,
  period: Interval,
  minHeightM: number,
  allowance: LowWaterAllowance | null,
): Interval[] {
  const findWindowsAbove = (thresholdM: number): Interval[] =>
    findWindows(model, period, (heightM) => heightM >= thresholdM + CURVE_TOLERANCE_M);
  const windows = findWindowsAbove(minHeightM);
  if (!allowance) return windows;
  // A window's end must be safe too, so it cannot end on the first minute of the allowance.
  const reducedPeriod = { startMs: allowance.startMs - MS_PER_MINUTE, endMs: allowance.endMs };
  if (!hasOverlap(reducedPeriod, period)) return windows;
  return mergeIntervals([
    ...subtractIntervals(windows, [reducedPeriod]),
    ...findWindowsAbove(minHeightM + allowance.reductionM),
  ]);
}

/**
 * Like `findThresholdWindows`, for a level of at most `maxHeightM`. It takes no allowance, because
 * an allowance must never lengthen a window.
 */
export function findWindowsBelow(
  model: TideModel,
  period: Interval,
  maxHeightM: number,
): Interval[] {
  return findWindows(model, period, (heightM) => heightM <= maxHeightM - CURVE_TOLERANCE_M);
}

/** The curve is monotonic between turning points, so each such piece has at most one crossing. */
function findWindows(
  model: TideModel,
  period: Interval,
  isAccepted: (heightM: number) => boolean,
): Interval[] {
  // A threshold outside the tide's bounds, such as a deep lock sill, needs no curve.
  const isOpenAtLowerBound = isAccepted(model.z0M - model.maxDeviationM);
  if (isOpenAtLowerBound === isAccepted(model.z0M + model.maxDeviationM)) {
    const { startMs, endMs } = period;
    return isOpenAtLowerBound && startMs < endMs ? [{ startMs, endMs }] : [];
  }
  const isOpenAt = (timeMs: number): boolean => isAccepted(getCurveHeight(model, timeMs));
  const pieceEnds = [
    ...listTurningPoints(model, period),
    { timeMs: period.endMs, heightM: getCurveHeight(model, period.endMs) },
  ];
  const windows: Interval[] = [];
  let pieceStartMs = period.startMs;
  let windowStartMs = isOpenAt(period.startMs) ? period.startMs : null;
  for (const { timeMs: pieceEndMs, heightM } of pieceEnds) {
    const isOpenAtEnd = isAccepted(heightM);
    if (windowStartMs === null && isOpenAtEnd) {
      windowStartMs = findFirstMinute(pieceStartMs, pieceEndMs, isOpenAt);
    } else if (windowStartMs !== null && !isOpenAtEnd) {
      const firstClosedMs = findFirstMinute(pieceStartMs, pieceEndMs, (ms) => !isOpenAt(ms));
      windows.push({ startMs: windowStartMs, endMs: firstClosedMs - MS_PER_MINUTE });
      windowStartMs = null;
    }
    pieceStartMs = pieceEndMs;
  }
  if (windowStartMs !== null) windows.push({ startMs: windowStartMs, endMs: period.endMs });
  return windows.filter(({ startMs, endMs }) => startMs < endMs);
}

/** Returns the first whole minute after `predicate` turns true between `startMs` and `endMs`. */
function findFirstMinute(
  startMs: number,
  endMs: number,
  predicate: (timeMs: number) => boolean,
): number {
  let falseMs = floorToMinute(startMs);
  let trueMs = ceilToMinute(endMs);
  while (trueMs - falseMs > MS_PER_MINUTE) {
    const middleMs = floorToMinute((falseMs + trueMs) / 2);
    if (predicate(middleMs)) trueMs = middleMs;
    else falseMs = middleMs;
  }
  return trueMs;
}
