import { findThresholdWindows } from '@/tides/thresholds';
import { MS_PER_DAY } from '@/time/durations';
import { subtractIntervals, type Interval } from '@/time/intervals';

import { getFloatHeightM, type KeelSite } from './keelSite';

/** Whole minutes, rounded towards more time aground. Null where there is none within a year. */
export interface Grounding {
  readonly touchMs: number | null;
  readonly refloatMs: number | null;
}

const MAX_SEARCH_MS = 366 * MS_PER_DAY;
/** Most searches end in their first step. */
const SEARCH_STEP_MS = MS_PER_DAY;

/** Returns the whole groundings that overlap `period`, in time order. */
export function findGroundings(site: KeelSite, period: Interval): Grounding[] {
  return findShallowIntervals(site, period, 0).map(({ startMs, endMs }) => ({
    touchMs: startMs > period.startMs ? startMs : findLastAfloatMs(site, startMs),
    refloatMs: endMs < period.endMs ? endMs : findFirstAfloatMs(site, endMs),
  }));
}

/** Returns the parts of `period` with less than `minClearanceM`, rounded outward to the minute. */
export function findShallowIntervals(
  site: KeelSite,
  period: Interval,
  minClearanceM: number,
): Interval[] {
  return subtractIntervals([period], findClearWindows(site, period, minClearanceM));
}

/** An end that is not known becomes infinite. */
export function getGroundingInterval({ touchMs, refloatMs }: Grounding): Interval {
  return { startMs: touchMs ?? -Infinity, endMs: refloatMs ?? Infinity };
}

function findClearWindows(site: KeelSite, period: Interval, minClearanceM: number): Interval[] {
  const minHeightM = getFloatHeightM(site) + minClearanceM;
  return findThresholdWindows(site.model, period, minHeightM, site.allowance);
}

function findFirstAfloatMs(site: KeelSite, fromMs: number): number | null {
  for (let startMs = fromMs; startMs < fromMs + MAX_SEARCH_MS; startMs += SEARCH_STEP_MS) {
    const windows = findClearWindows(site, { startMs, endMs: startMs + SEARCH_STEP_MS }, 0);
    if (windows.length > 0) return windows[0].startMs;
  }
  return null;
}

function findLastAfloatMs(site: KeelSite, untilMs: number): number | null {
  for (let endMs = untilMs; endMs > untilMs - MAX_SEARCH_MS; endMs -= SEARCH_STEP_MS) {
    const windows = findClearWindows(site, { startMs: endMs - SEARCH_STEP_MS, endMs }, 0);
    if (windows.length > 0) return windows[windows.length - 1].endMs;
  }
  return null;
}
