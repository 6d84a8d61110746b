import { MS_PER_MINUTE } from '@/time/durations';
import {
  intersectIntervals,
  roundIntervalsInward,
  shiftInterval,
  type Interval,
} from '@/time/intervals';

import type { AccessWindow } from './accessWindow';

/**
 * Returns the minutes at which a boat can leave in one of `departureWindows` and, `durationMs`
 * later, arrive in one of `arrivalWindows`. Both lists must be sorted.
 */
export function findDepartureIntervals(
  departureWindows: readonly AccessWindow[],
  arrivalWindows: readonly Interval[],
  durationMs: number,
): Interval[] {
  const shiftedArrivalWindows = arrivalWindows.map((window) => shiftInterval(window, -durationMs));
  return roundIntervalsInward(
    intersectIntervals(shiftedArrivalWindows, departureWindows.map(getLeavingInterval)),
  );
}

/** A boat that is early for a locking still leaves with it, so only its last minute counts. */
function getLeavingInterval({ startMs, endMs, isLocking }: AccessWindow): Interval {
  return { startMs: isLocking ? endMs - MS_PER_MINUTE : startMs, endMs };
}
