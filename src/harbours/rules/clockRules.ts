import { MINUTES_PER_HOUR } from '@/time/durations';
import { mergeIntervals, type Interval } from '@/time/intervals';
import { getIsoWeekday, type LocalDate } from '@/time/localDate';

import { convertWallHours, convertWallMinute, type LocalDay } from '../localDay';
import { createLockingMinute } from './lockings';
import type { RuleOfKind } from './ruleSchema';

export type DateSelector = Omit<RuleOfKind<'serviceHours'>['schedules'][number], 'hours'>;

/** Reads the schema's `HH:MM`. */
export function getRuleMinute(wallTime: string): number {
  return Number(wallTime.slice(0, 2)) * MINUTES_PER_HOUR + Number(wallTime.slice(3));
}

export function findServiceHours(
  rule: RuleOfKind<'serviceHours'>,
  days: readonly LocalDay[],
): Interval[] {
  return mergeIntervals(
    days.flatMap((day) =>
      selectSchedules(rule.schedules, day.date)
        .flatMap((schedule) => schedule.hours)
        .map(([start, end]) => convertWallHours(day, getRuleMinute(start), getRuleMinute(end))),
    ),
  );
}

export function findClockLockings(
  rule: RuleOfKind<'clockLockings'>,
  days: readonly LocalDay[],
): Interval[] {
  return mergeIntervals(
    days.flatMap((day) =>
      selectSchedules(rule.schedules, day.date)
        .flatMap((schedule) => schedule.times)
        .map((time) => createLockingMinute(convertWallMinute(day, getRuleMinute(time), 'earlier'))),
    ),
  );
}

export function findDaysOutsideClosure(
  { firstDate, lastDate }: RuleOfKind<'closure'>,
  days: readonly LocalDay[],
): Interval[] {
  return mergeIntervals(days.filter(({ date }) => date < firstDate || date > lastDate));
}

function selectSchedules<Schedule extends DateSelector>(
  schedules: readonly Schedule[],
  date: LocalDate,
): Schedule[] {
  const weekday = getIsoWeekday(date);
  const monthDay = date.slice(5);
  return schedules.filter(
    ({ season, weekdays }) =>
      (!weekdays || weekdays.includes(weekday)) && (!season || isInSeason(monthDay, season)),
  );
}

function isInSeason(monthDay: string, [first, last]: readonly [string, string]): boolean {
  return first <= last
    ? monthDay >= first && monthDay <= last
    : monthDay >= first || monthDay <= last;
}
