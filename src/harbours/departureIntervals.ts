import { intersectIntervals, roundIntervalsInward, type Interval } from '@/time/intervals';

/**
 * Returns the minutes at which a boat can leave in one of `departureWindows` and, `durationMs`
 * later, arrive in one of `arrivalWindows`. Both lists must be sorted and disjoint.
 */
export function findDepartureIntervals(
  departureWindows: readonly Interval[],
  arrivalWindows: readonly Interval[],
  durationMs: number,
): Interval[] {
  const shiftedArrivalWindows = arrivalWindows.map(({ startMs, endMs }) => ({
    startMs: startMs - durationMs,
    endMs: endMs - durationMs,
  }));
  return roundIntervalsInward(intersectIntervals(shiftedArrivalWindows, departureWindows));
}
