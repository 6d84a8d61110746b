import { getTimes } from 'suncalc';

import type { Position } from '@/geo/position';

import { MS_PER_DAY, MS_PER_HOUR } from './durations';
import { hasOverlap, type Interval } from './intervals';

/** Returns the sunrise-to-sunset intervals that overlap `period`, unclipped. */
export function findDaylightIntervals(position: Position, period: Interval): Interval[] {
  const firstDayIndex = Math.floor(period.startMs / MS_PER_DAY) - 1;
  const lastDayIndex = Math.floor(period.endMs / MS_PER_DAY) + 1;
  const intervals: Interval[] = [];
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
    const noon = new Date(dayIndex * MS_PER_DAY + 12 * MS_PER_HOUR);
    const { sunrise, sunset } = getTimes(noon, position.lat, position.lon);
    if (sunrise && sunset) intervals.push({ startMs: sunrise.getTime(), endMs: sunset.getTime() });
  }
  return intervals.filter((interval) => hasOverlap(interval, period));
}
