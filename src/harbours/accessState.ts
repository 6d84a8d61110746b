import { MS_PER_DAY } from '@/time/durations';
import { containsTime, type Interval } from '@/time/intervals';

import type { AccessState, NeapingGap } from './accessWindow';
import { findClosedReason, type DayAccess } from './dayAccess';
import { needsBooking, type Harbour } from './harbour';
import type { Timeline } from './timeline';

/** One spring-neap cycle. Cheap enough for every harbour on the chart. */
export const NEAR_SEARCH_DAY_COUNT = 16;
/** For one harbour at a time: a harbour that never opens costs a year of tides. */
export const FULL_SEARCH_DAY_COUNT = 366;

const NEAPING_GAP_MS = MS_PER_DAY;

export function computeState(
  harbour: Harbour,
  timeline: Timeline,
  timeMs: number,
  searchDayCount: number,
): AccessState {
  const [window] = timeline.findWindows({ startMs: timeMs, endMs: timeMs + 1 }, 'windows');
  const access = timeline.getDayAccess(timeMs);
  // A published opening of the previous date can run past midnight.
  if (access.hasTimes && needsBooking(harbour, access.day.date) && window?.basis !== 'calendar') {
    return { status: 'noTimes', reason: 'onRequest' };
  }
  if (window) return { status: 'open', window };
  if (!access.hasTimes && harbour.noTimesReason) {
    return { status: 'noTimes', reason: harbour.noTimesReason };
  }
  const nextWindow = timeline.findNextWindow(timeMs, searchDayCount);
  return { status: 'closed', reason: findClosedReason(access, timeMs), nextWindow };
}

/** Returns the interval around `timeMs` in which neither the state nor its reason can change. */
export function findStableInterval(access: DayAccess, timeMs: number): Interval {
  let { startMs, endMs } = access.day;
  function excludeEdges(intervals: readonly Interval[]): void {
    for (const interval of intervals) {
      if (containsTime(interval, timeMs)) {
        startMs = Math.max(startMs, interval.startMs);
        endMs = Math.min(endMs, interval.endMs);
      } else if (interval.endMs <= timeMs) startMs = Math.max(startMs, interval.endMs);
      else endMs = Math.min(endMs, interval.startMs);
    }
  }
  excludeEdges(access.windows);
  excludeEdges(access.openings);
  for (const { intervals } of access.constraints) excludeEdges(intervals);
  return { startMs, endMs };
}

/** Looks at the state's current or next window. Unknown times never count as a gap. */
export function computeNeapingGap(timeline: Timeline, state: AccessState): NeapingGap | null {
  if (state.status === 'noTimes') return null;
  const lastWindow = state.status === 'open' ? state.window : state.nextWindow;
  if (!lastWindow || lastWindow.endMs === Infinity) return null;
  const gapEndMs = lastWindow.endMs + NEAPING_GAP_MS;
  if (![lastWindow.endMs, gapEndMs].every((timeMs) => timeline.getDayAccess(timeMs).hasTimes)) {
    return null;
  }
  const nextWindow = timeline.findNextWindow(lastWindow.endMs, FULL_SEARCH_DAY_COUNT);
  return nextWindow && nextWindow.startMs <= gapEndMs ? null : { lastWindow, nextWindow };
}
