import { MS_PER_MINUTE } from '@/time/durations';
import {
  hasOverlap,
  intersectIntervals,
  mergeIntervals,
  subtractIntervals,
  type Interval,
} from '@/time/intervals';

import type { AccessWindow, WindowBasis } from './accessWindow';
import type { ScheduleEntry } from './calendarSchema';
import { findPublishedEntries, type Harbour } from './harbour';
import { convertWallHours, convertWallMinute, type LocalDay } from './localDay';
import { applyRules, type Constraint, type TideConditions } from './rules/applyRules';
import { createLockingMinute, listLockingLeads, LOCKING_LEAD_MS } from './rules/lockings';
import { isLockingRule, isTideRule } from './rules/ruleTraits';

/** A day between its neighbours, whose published times can reach into it. */
export type DayTriple = readonly [previous: LocalDay, day: LocalDay, next: LocalDay];

export interface DayOpenings {
  /** Sorted and disjoint. Lockings are whole; other openings are clipped to the day. */
  readonly openings: readonly AccessWindow[];
  /** In the order in which their reasons are given. */
  readonly constraints: readonly Constraint[];
  readonly hasTimes: boolean;
}

/** Published times where a calendar covers the date, otherwise the rules, whatever the boat. */
export function findDayOpenings(
  harbour: Harbour,
  days: DayTriple,
  conditions: TideConditions,
): DayOpenings {
  const day = days[1];
  const entriesByDay = days.map(({ date }) => findPublishedEntries(harbour, date));
  const [previousEntries, entries, nextEntries] = entriesByDay;
  if (!previousEntries && !entries && !nextEntries) {
    return findRuleOpenings(harbour, days, conditions, false);
  }

  const closures = harbour.rules.filter((rule) => rule.kind === 'closure');
  const unclosed = applyRules(closures, { ...conditions, harbour, period: day, days: [day] });
  const published = unclosed.intervals.length > 0 ? listPublishedOpenings(days, entriesByDay) : [];
  if (entries) {
    const reason = entries.length > 0 || published.length > 0 ? 'calendar' : 'closedAllDay';
    const constraints = [...unclosed.constraints, { reason, intervals: published } as const];
    return { openings: published, constraints, hasTimes: true };
  }

  const byRule = findRuleOpenings(harbour, days, conditions, nextEntries !== null);
  // A tide that opened on a published date keeps its published closing, not the rule's.
  const isSuperseded = ({ startMs, endMs }: Interval): boolean =>
    previousEntries !== null &&
    startMs === day.startMs &&
    endMs < day.endMs &&
    harbour.rules.some(isTideRule);
  const ruleOpenings = byRule.openings.filter((opening) => !isSuperseded(opening));
  const openings = sortByStart([...published, ...subtractIntervals(ruleOpenings, published)]);
  return { ...byRule, openings };
}

function findRuleOpenings(
  harbour: Harbour,
  [, day, nextDay]: DayTriple,
  conditions: TideConditions,
  isNextDayPublished: boolean,
): DayOpenings {
  if (harbour.noTimesReason) return { openings: [], constraints: [], hasTimes: false };
  const isLocking = harbour.rules.some(isLockingRule);
  // A locking just after midnight is offered before midnight.
  const scope =
    isLocking && !isNextDayPublished
      ? {
          period: { startMs: day.startMs, endMs: day.endMs + LOCKING_LEAD_MS + MS_PER_MINUTE },
          days: [day, nextDay],
        }
      : { period: day, days: [day] };
  const { intervals, constraints } = applyRules(harbour.rules, {
    ...conditions,
    ...scope,
    harbour,
  });
  const basis = harbour.rules.length > 0 ? 'rule' : 'level';
  const openings = isLocking
    ? listLockings(intervals, day, basis)
    : intervals.map((interval) => createOpening(interval, basis, false));
  return { openings, constraints, hasTimes: true };
}

function listPublishedOpenings(
  days: DayTriple,
  entriesByDay: readonly (readonly ScheduleEntry[] | null)[],
): AccessWindow[] {
  const intervals: Interval[] = [];
  const lockingMinutes: Interval[] = [];
  days.forEach((day, index) => {
    for (const { openMin, closeMin } of entriesByDay[index] ?? []) {
      if (closeMin !== null) intervals.push(convertWallHours(day, openMin, closeMin));
      else lockingMinutes.push(createLockingMinute(convertWallMinute(day, openMin, 'earlier')));
    }
  });
  const openings = intersectIntervals(mergeIntervals(intervals), [days[1]]).map((interval) =>
    createOpening(interval, 'calendar', false),
  );
  const lockings = listLockings(mergeIntervals(lockingMinutes), days[1], 'calendar').filter(
    (locking) => !openings.some((opening) => hasOverlap(opening, locking)),
  );
  return sortByStart([...openings, ...lockings]);
}

function listLockings(
  lockingMinutes: readonly Interval[],
  day: LocalDay,
  basis: WindowBasis,
): AccessWindow[] {
  return listLockingLeads(lockingMinutes)
    .filter((lead) => hasOverlap(lead, day))
    .map((lead) => createOpening(lead, basis, true));
}

function createOpening(
  { startMs, endMs }: Interval,
  basis: WindowBasis,
  isLocking: boolean,
): AccessWindow {
  return { startMs, endMs, basis, isLocking, isMarginal: false, isDepthLimited: false };
}

function sortByStart(windows: AccessWindow[]): AccessWindow[] {
  return windows.sort((a, b) => a.startMs - b.startMs);
}
