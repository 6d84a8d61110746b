import { containsTime, type Interval } from '@/time/intervals';
import type { LocalDate } from '@/time/localDate';
import { convertWallTime } from '@/time/zones';

import {
  computeNeapingGap,
  computeState,
  findStableInterval,
  NEAR_SEARCH_DAY_COUNT,
} from './accessState';
import type { AccessState, AccessWindow, BoatClearance, NeapingGap } from './accessWindow';
import { computeRequiredHeightM, isOverDraughtLimit, type AccessConditions } from './dayAccess';
import { hasPublishedTimes, mayHaveTimes, type Harbour } from './harbour';
import { createDaySequence, type DaySequence } from './localDay';
import { createTimeline, type Timeline } from './timeline';

export { FULL_SEARCH_DAY_COUNT } from './accessState';

/** Access for one boat, one set of tide data and one allowance. Results are cached. */
export interface AccessCalculator {
  readonly boat: BoatClearance;
  /** The whole windows that overlap `period`, in which the harbour is open and deep enough. */
  findAccessWindows(harbour: Harbour, period: Interval): AccessWindow[];
  /** The times of the lock or gate, whatever the boat. Empty where only the depth governs. */
  findOpeningWindows(harbour: Harbour, period: Interval): AccessWindow[];
  /** When the boat has its margin at the user's berth. Empty with no berth offset. */
  findBerthWindows(harbour: Harbour, period: Interval): AccessWindow[];
  /** Searches 16 days for the next window, or `FULL_SEARCH_DAY_COUNT` for a single harbour. */
  getState(harbour: Harbour, timeMs: number, searchDayCount?: number): AccessState;
  /** The gap after the window that contains or follows `timeMs`, when it exceeds 24 hours. */
  findNeapingGap(harbour: Harbour, timeMs: number): NeapingGap | null;
  /** False when the harbour has no times on `date`. */
  isClosedAllDay(harbour: Harbour, date: LocalDate): boolean;
  /** The height of tide that the boat needs, or null when the depth is not checked. */
  getRequiredHeightM(harbour: Harbour): number | null;
}

interface CachedState extends Interval {
  readonly state: AccessState;
  readonly searchDayCount: number;
}

const OVER_DRAUGHT_STATE: AccessState = { status: 'closed', reason: 'draught', nextWindow: null };
const ALL_TIME: Interval = { startMs: -Infinity, endMs: Infinity };

export function createAccessCalculator(conditions: AccessConditions): AccessCalculator {
  const { boat } = conditions;
  const daysByZone = new Map<string, DaySequence>();
  const timelines = new WeakMap<Harbour, Timeline>();
  const lastStates = new WeakMap<Harbour, CachedState>();

  function getTimeline(harbour: Harbour): Timeline {
    let timeline = timelines.get(harbour);
    if (!timeline) {
      const days = daysByZone.get(harbour.timeZone) ?? createDaySequence(harbour.timeZone);
      daysByZone.set(harbour.timeZone, days);
      timeline = createTimeline(harbour, days, conditions);
      timelines.set(harbour, timeline);
    }
    return timeline;
  }

  function createCachedState(
    harbour: Harbour,
    timeMs: number,
    searchDayCount: number,
  ): CachedState {
    if (isOverDraughtLimit(harbour, boat)) {
      return { ...ALL_TIME, state: OVER_DRAUGHT_STATE, searchDayCount };
    }
    if (harbour.noTimesReason && !hasPublishedTimes(harbour)) {
      const state = { status: 'noTimes', reason: harbour.noTimesReason } as const;
      return { ...ALL_TIME, state, searchDayCount };
    }
    const timeline = getTimeline(harbour);
    const state = computeState(harbour, timeline, timeMs, searchDayCount);
    return { ...findStableInterval(timeline.getDayAccess(timeMs), timeMs), state, searchDayCount };
  }

  function getState(
    harbour: Harbour,
    timeMs: number,
    searchDayCount = NEAR_SEARCH_DAY_COUNT,
  ): AccessState {
    let cached = lastStates.get(harbour);
    if (cached?.searchDayCount !== searchDayCount || !containsTime(cached, timeMs)) {
      cached = createCachedState(harbour, timeMs, searchDayCount);
      lastStates.set(harbour, cached);
    }
    return cached.state;
  }

  return {
    boat,
    getState,
    findAccessWindows: (harbour, period) =>
      mayHaveTimes(harbour) ? getTimeline(harbour).findWindows(period, 'windows') : [],
    findOpeningWindows: (harbour, period) =>
      harbour.rules.length === 0 && !hasPublishedTimes(harbour)
        ? []
        : getTimeline(harbour)
            .findWindows(period, 'openings')
            .filter((opening) => opening.basis !== 'level'),
    findBerthWindows: (harbour, period) =>
      harbour.berthLevelM === null
        ? []
        : getTimeline(isolateBerth(harbour, harbour.berthLevelM)).findWindows(period, 'windows'),
    findNeapingGap: (harbour, timeMs) =>
      computeNeapingGap(getTimeline(harbour), getState(harbour, timeMs)),
    isClosedAllDay(harbour, date) {
      const midnightMs = convertWallTime(date, 0, harbour.timeZone);
      const { hasTimes, windows } = getTimeline(harbour).getDayAccess(midnightMs);
      return isOverDraughtLimit(harbour, boat) || (hasTimes && windows.length === 0);
    },
    getRequiredHeightM: (harbour) => computeRequiredHeightM(harbour, boat),
  };
}

/** The berth as a harbour with nothing in front of it. */
function isolateBerth(harbour: Harbour, levelM: number): Harbour {
  return {
    ...harbour,
    governingLevel: { kind: 'berth', levelM },
    rules: [],
    noTimesReason: null,
    calendar: null,
    ownFigures: {},
  };
}
