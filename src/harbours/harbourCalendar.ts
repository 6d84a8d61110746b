import type { LocalDate } from '@/time/localDate';

import type { ScheduleEntry } from './calendarSchema';
import type { HarbourCalendar } from './harbour';

/** `readEntries` runs once, on first use, so that launch parses no calendar. */
export function createHarbourCalendar(
  firstDate: LocalDate,
  lastDate: LocalDate,
  readEntries: () => readonly ScheduleEntry[],
): HarbourCalendar {
  let entriesByDate: Map<LocalDate, ScheduleEntry[]> | undefined;
  return {
    firstDate,
    lastDate,
    listEntries(date) {
      entriesByDate ??= groupByDate(readEntries());
      return entriesByDate.get(date) ?? [];
    },
  };
}

function groupByDate(entries: readonly ScheduleEntry[]): Map<LocalDate, ScheduleEntry[]> {
  const entriesByDate = new Map<LocalDate, ScheduleEntry[]>();
  for (const entry of entries) {
    entriesByDate.set(entry.date, [...(entriesByDate.get(entry.date) ?? []), entry]);
  }
  return entriesByDate;
}
