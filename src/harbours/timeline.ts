import { hasOverlap, type Interval } from '@/time/intervals';

import type { AccessWindow, WindowBasis } from './accessWindow';
import { computeDayAccess, type AccessConditions, type DayAccess } from './dayAccess';
import type { Harbour } from './harbour';
import type { DaySequence } from './localDay';
import { findRule } from './rules/ruleTraits';

/**
 * A window is followed for this many days beyond a period before its end counts as unbounded.
 * A 24-hour lock seldom closes, and following each one for a week would slow the chart.
 */
const FOLLOWED_DAY_COUNT = 7;
const CONTINUOUS_FOLLOWED_DAY_COUNT = 1;

/** A window joined from two parts takes the less certain basis. */
const BASIS_CERTAINTY: Record<WindowBasis, number> = { rule: 0, level: 1, calendar: 2 };

type WindowSet = 'windows' | 'openings';

/** One harbour's days, each computed on first use, joined into whole windows. */
export interface Timeline {
  getDayAccess(timeMs: number): DayAccess;
  findWindows(period: Interval, windowSet: WindowSet): AccessWindow[];
  /** The first window from `timeMs`, at which the harbour must be closed. */
  findNextWindow(timeMs: number, searchDayCount: number): AccessWindow | null;
}

export function createTimeline(
  harbour: Harbour,
  { getDay, getDayIndex }: DaySequence,
  conditions: AccessConditions,
): Timeline {
  const accessByDayIndex = new Map<number, DayAccess>();
  const followedDayCount = findRule(harbour.rules, 'continuousService')
    ? CONTINUOUS_FOLLOWED_DAY_COUNT
    : FOLLOWED_DAY_COUNT;

  function getAccess(dayIndex: number): DayAccess {
    let access = accessByDayIndex.get(dayIndex);
    if (!access) {
      const days = [getDay(dayIndex - 1), getDay(dayIndex), getDay(dayIndex + 1)] as const;
      access = computeDayAccess(harbour, days, conditions);
      accessByDayIndex.set(dayIndex, access);
    }
    return access;
  }

  function followBack(part: AccessWindow, dayIndex: number, windowSet: WindowSet): AccessWindow {
    let window = part;
    for (let index = dayIndex; isAtMidnight(window, 'startMs', index); index--) {
      if (index === dayIndex - followedDayCount) return { ...window, startMs: -Infinity };
      const parts = getAccess(index - 1)[windowSet];
      const previous = parts[parts.length - 1];
      if (!previous || !canJoin(previous, window)) break;
      window = joinWindows(previous, window);
    }
    return window;
  }

  function followOn(part: AccessWindow, dayIndex: number, windowSet: WindowSet): AccessWindow {
    let window = part;
    for (let index = dayIndex; isAtMidnight(window, 'endMs', index); index++) {
      if (index === dayIndex + followedDayCount) return { ...window, endMs: Infinity };
      for (const next of getAccess(index + 1)[windowSet]) {
        if (canJoin(window, next)) window = joinWindows(window, next);
      }
    }
    return window;
  }

  function isAtMidnight(window: AccessWindow, edge: keyof Interval, dayIndex: number): boolean {
    return !window.isLocking && window[edge] === getDay(dayIndex)[edge];
  }

  function findWindows(period: Interval, windowSet: WindowSet): AccessWindow[] {
    const firstIndex = getDayIndex(period.startMs);
    const lastIndex = getDayIndex(period.endMs - 1);
    const joined: AccessWindow[] = [];
    for (let dayIndex = firstIndex; dayIndex <= lastIndex; dayIndex++) {
      for (const part of getAccess(dayIndex)[windowSet]) appendPart(joined, part);
    }
    return joined
      .filter((window) => hasOverlap(window, period))
      .map((window) => followOn(followBack(window, firstIndex, windowSet), lastIndex, windowSet));
  }

  return {
    getDayAccess: (timeMs) => getAccess(getDayIndex(timeMs)),
    findWindows,
    findNextWindow(timeMs, searchDayCount) {
      const firstIndex = getDayIndex(timeMs);
      for (let dayIndex = firstIndex; dayIndex <= firstIndex + searchDayCount; dayIndex++) {
        const { windows, hasTimes } = getAccess(dayIndex);
        const part = windows.find((window) => window.startMs >= timeMs);
        if (part) return findWindows({ startMs: part.endMs - 1, endMs: part.endMs }, 'windows')[0];
        if (!hasTimes) break;
      }
      return null;
    },
  };
}

function appendPart(windows: AccessWindow[], part: AccessWindow): void {
  const last = windows[windows.length - 1];
  if (last && canJoin(last, part)) windows[windows.length - 1] = joinWindows(last, part);
  // A locking just after midnight is listed by both days.
  else if (last?.endMs !== part.endMs) windows.push(part);
}

function canJoin(first: AccessWindow, second: AccessWindow): boolean {
  return first.endMs === second.startMs && !first.isLocking && !second.isLocking;
}

function joinWindows(first: AccessWindow, second: AccessWindow): AccessWindow {
  return {
    startMs: first.startMs,
    endMs: second.endMs,
    basis:
      BASIS_CERTAINTY[first.basis] < BASIS_CERTAINTY[second.basis] ? first.basis : second.basis,
    isLocking: false,
    isMarginal: first.isMarginal && second.isMarginal,
    isDepthLimited: first.isDepthLimited || second.isDepthLimited,
  };
}
