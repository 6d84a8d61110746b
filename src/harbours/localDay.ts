import { MS_PER_DAY, MS_PER_MINUTE } from '@/time/durations';
import type { Interval } from '@/time/intervals';
import { getUtcDate, type LocalDate } from '@/time/localDate';
import { convertWallTime, getDayInterval, getUtcOffsetMs, type Disambiguation } from '@/time/zones';

/** One date on a harbour's clock, with its instants. */
export interface LocalDay extends Interval {
  readonly date: LocalDate;
  readonly timeZone: string;
}

/** Days are indexed from 1970-01-01 so that neighbours are found without parsing dates. */
export interface DaySequence {
  getDay(dayIndex: number): LocalDay;
  getDayIndex(timeMs: number): number;
}

export function createDaySequence(timeZone: string): DaySequence {
  const daysByIndex = new Map<number, LocalDay>();
  return {
    getDay(dayIndex) {
      let day = daysByIndex.get(dayIndex);
      if (!day) {
        const date = getUtcDate(dayIndex * MS_PER_DAY);
        day = { date, timeZone, ...getDayInterval(date, timeZone) };
        daysByIndex.set(dayIndex, day);
      }
      return day;
    },
    getDayIndex: (timeMs) => Math.floor((timeMs + getUtcOffsetMs(timeMs, timeZone)) / MS_PER_DAY),
  };
}

/** An hour that a clock change repeats or skips is read so that the interval is shortest. */
export function convertWallHours(day: LocalDay, startMin: number, endMin: number): Interval {
  return {
    startMs: convertWallMinute(day, startMin, 'later'),
    endMs: convertWallMinute(day, endMin, 'earlier'),
  };
}

export function convertWallMinute(
  day: LocalDay,
  wallMinute: number,
  disambiguation: Disambiguation,
): number {
  const elapsedMs = wallMinute * MS_PER_MINUTE;
  const needsNoZoneLookup = day.endMs - day.startMs === MS_PER_DAY && elapsedMs <= MS_PER_DAY;
  return needsNoZoneLookup
    ? day.startMs + elapsedMs
    : convertWallTime(day.date, wallMinute, day.timeZone, disambiguation);
}
