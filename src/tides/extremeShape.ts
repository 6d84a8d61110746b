import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { containsTime, getDurationMs, type Interval } from '@/time/intervals';

import type { TideExtreme } from './extremes';
import { findThresholdWindows, findWindowsBelow } from './thresholds';
import type { TideModel } from './tideModel';

/** A double tide runs from its first peak to its last; a stand, while the level hardly moves. */
export interface ExtremeShape extends Interval {
  readonly kind: 'double' | 'stand';
}

/** Peaks that are closer than this are one flat top. */
const MIN_PEAK_SEPARATION_MS = 45 * MS_PER_MINUTE;
const STAND_TOLERANCE_M = 0.1;
const MIN_STAND_DURATION_MS = 150 * MS_PER_MINUTE;
const STAND_SEARCH_RADIUS_MS = 5 * MS_PER_HOUR;

/** Returns null for an ordinary high or low water. */
export function findExtremeShape(model: TideModel, extreme: TideExtreme): ExtremeShape | null {
  const { kind, timeMs, heightM, firstPeakMs, lastPeakMs } = extreme;
  if (lastPeakMs - firstPeakMs >= MIN_PEAK_SEPARATION_MS) {
    return { kind: 'double', startMs: firstPeakMs, endMs: lastPeakMs };
  }
  const period = {
    startMs: timeMs - STAND_SEARCH_RADIUS_MS,
    endMs: timeMs + STAND_SEARCH_RADIUS_MS,
  };
  const windows =
    kind === 'high'
      ? findThresholdWindows(model, period, heightM - STAND_TOLERANCE_M, null)
      : findWindowsBelow(model, period, heightM + STAND_TOLERANCE_M);
  const stand = windows.find((window) => containsTime(window, timeMs));
  return stand && getDurationMs(stand) >= MIN_STAND_DURATION_MS
    ? { kind: 'stand', ...stand }
    : null;
}
