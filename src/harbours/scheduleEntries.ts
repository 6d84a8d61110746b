import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { getUtcMidnightMs, type LocalDate } from '@/time/localDate';

import type { ScheduleEntry } from './calendarSchema';

export const MAX_OVERNIGHT_HOURS = 12;

/** A closing time before the opening time is on the next day. */
export function createScheduleEntry(
  date: LocalDate,
  openMin: number,
  closeMin: number | null,
): ScheduleEntry {
  const isOvernight = closeMin !== null && closeMin < openMin;
  return { date, openMin, closeMin: isOvernight ? closeMin + MINUTES_PER_DAY : closeMin };
}

/** A long opening across midnight is more likely two swapped times, which invert the window. */
export function exceedsOvernightLimit({ openMin, closeMin }: ScheduleEntry): boolean {
  return (
    closeMin !== null &&
    closeMin > MINUTES_PER_DAY &&
    closeMin - openMin > MAX_OVERNIGHT_HOURS * MINUTES_PER_HOUR
  );
}

/** Returns each entry that starts before an earlier one has ended, after that earlier one. */
export function findOverlaps<Entry extends ScheduleEntry>(
  entries: readonly Entry[],
): [Entry, Entry][] {
  const spans = entries
    .map((entry) => {
      const midnightMin = getUtcMidnightMs(entry.date) / MS_PER_MINUTE;
      const endMin = midnightMin + (entry.closeMin ?? entry.openMin + 1);
      return { entry, startMin: midnightMin + entry.openMin, endMin };
    })
    .sort((a, b) => a.startMin - b.startMin);
  const overlaps: [Entry, Entry][] = [];
  let latest = spans[0];
  for (const span of spans.slice(1)) {
    if (span.startMin < latest.endMin) overlaps.push([latest.entry, span.entry]);
    if (span.endMin > latest.endMin) latest = span;
  }
  return overlaps;
}
