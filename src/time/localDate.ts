import { MS_PER_DAY } from './durations';

/** A calendar date with no zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function isLocalDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) return false;
  const timeMs = getUtcMidnightMs(text);
  return !Number.isNaN(timeMs) && getUtcDate(timeMs) === text;
}

export function getUtcMidnightMs(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function getUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(getUtcMidnightMs(date) + dayCount * MS_PER_DAY);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (getUtcMidnightMs(endDate) - getUtcMidnightMs(startDate)) / MS_PER_DAY;
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex));
}

/** ISO 8601 numbering: Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(getUtcMidnightMs(date)).getUTCDay() || 7;
}

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const midnight = new Date(getUtcMidnightMs(date));
  return getUtcDate(midnight.setUTCMonth(midnight.getUTCMonth() + monthOffset, 1));
}

export function listMonthDates(date: LocalDate): LocalDate[] {
  const firstDate = getMonthStart(date);
  return listDates(firstDate, countDaysBetween(firstDate, getMonthStart(date, 1)));
}
