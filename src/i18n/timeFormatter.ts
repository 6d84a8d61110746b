import type { TFunction } from 'i18next';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { formatDatePattern } from '@/time/formatDatePattern';
import type { Interval } from '@/time/intervals';
import { countDaysBetween, type LocalDate } from '@/time/localDate';
import {
  getLocalDate,
  getUtcOffsetMs,
  getWallMinute,
  getZoneAbbreviation,
  isRepeatedWallTime,
} from '@/time/zones';

import type { Language } from './languages';

/** English, French and Dutch all put the day before the month. */
const DATE_PATTERNS = {
  weekday: 'ddd',
  weekdayDay: 'ddd D',
  dayMonth: 'D MMM',
  short: 'ddd D MMM',
  medium: 'ddd D MMMM',
  long: 'dddd D MMMM',
  full: 'dddd D MMMM YYYY',
  dayMonthYear: 'D MMMM YYYY',
  month: 'MMM',
  monthYear: 'MMMM YYYY',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Up to this many days from today, a weekday name is unambiguous. */
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

export interface TimeFormatter {
  /** A wall-clock minute of the day: "09:51". */
  formatWallMinute(wallMinute: number): string;
  /** "09:51" with no zone. Only for drawings and rows whose screen names the zone. */
  formatWallTime(timeMs: number, timeZone: string): string;
  /** The zone's abbreviation where it differs from the device's or the hour occurs twice. */
  getZoneLabel(timeMs: number, timeZone: string): string | null;
  /** "09:51", or "09:51 BST" where `getZoneLabel` has a label. */
  formatTime(timeMs: number, timeZone: string): string;
  /** As `formatTime`, after "Sat" or "1 Jul" when the date is not that of `referenceMs`. */
  formatDayTime(timeMs: number, timeZone: string, referenceMs: number): string;
  /** "04:47–09:51". Both ends name their zone when the clocks change between them. */
  formatTimeRange(interval: Interval, timeZone: string, separator?: string): string;
  /** Lower case in French and Dutch; see `formatDateHeading`. */
  formatDate(date: LocalDate, style: DateStyle): string;
  /** As `formatDate`, with an initial capital. */
  formatDateHeading(date: LocalDate, style: DateStyle): string;
  /** Rounded down to the minute: "46 min", "5 h 04", "3 d 4 h". */
  formatDuration(durationMs: number): string;
}

/** With a null `deviceTimeZone`, every time names its zone. */
export function createTimeFormatter(
  language: Language,
  deviceTimeZone: string | null,
  t: TFunction<'common'>,
): TimeFormatter {
  function formatWallTime(timeMs: number, timeZone: string): string {
    return formatWallMinute(getWallMinute(timeMs, timeZone));
  }

  function formatZonedTime(timeMs: number, timeZone: string): string {
    return `${formatWallTime(timeMs, timeZone)}\u00a0${getZoneAbbreviation(timeMs, timeZone)}`;
  }

  function needsZoneLabel(timeMs: number, timeZone: string): boolean {
    return (
      deviceTimeZone === null ||
      getUtcOffsetMs(timeMs, timeZone) !== getUtcOffsetMs(timeMs, deviceTimeZone) ||
      isRepeatedWallTime(timeMs, timeZone)
    );
  }

  function formatTime(timeMs: number, timeZone: string): string {
    return needsZoneLabel(timeMs, timeZone)
      ? formatZonedTime(timeMs, timeZone)
      : formatWallTime(timeMs, timeZone);
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    const pattern = DATE_PATTERNS[style];
    // French writes "1er juillet"; its ordinal token leaves every other day as a plain number.
    return formatDatePattern(
      date,
      language === 'fr' ? pattern.replace('D M', 'Do M') : pattern,
      language,
    );
  }

  return {
    formatWallMinute,
    formatWallTime,
    formatTime,
    formatDate,
    getZoneLabel: (timeMs, timeZone) =>
      needsZoneLabel(timeMs, timeZone) ? getZoneAbbreviation(timeMs, timeZone) : null,

    formatDayTime(timeMs, timeZone, referenceMs) {
      const date = getLocalDate(timeMs, timeZone);
      const dayCount = countDaysBetween(getLocalDate(referenceMs, timeZone), date);
      if (dayCount === 0) return formatTime(timeMs, timeZone);
      const style = Math.abs(dayCount) <= MAX_WEEKDAY_DISTANCE_DAYS ? 'weekday' : 'dayMonth';
      return `${formatDate(date, style)} ${formatTime(timeMs, timeZone)}`;
    },

    formatTimeRange({ startMs, endMs }, timeZone, separator = '–') {
      if (getUtcOffsetMs(startMs, timeZone) !== getUtcOffsetMs(endMs, timeZone)) {
        return formatZonedTime(startMs, timeZone) + separator + formatZonedTime(endMs, timeZone);
      }
      const formatEnd = needsZoneLabel(startMs, timeZone) ? formatZonedTime : formatTime;
      return formatWallTime(startMs, timeZone) + separator + formatEnd(endMs, timeZone);
    },

    formatDateHeading(date, style) {
      const text = formatDate(date, style);
      return text.charAt(0).toUpperCase() + text.slice(1);
    },

    formatDuration(durationMs) {
      const minuteCount = Math.floor(durationMs / MS_PER_MINUTE);
      const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
      if (hours === 0) return t('duration.minutes', { minutes: minuteCount });
      if (minuteCount < 2 * MINUTES_PER_DAY) {
        return t('duration.hours', { hours, minutes: padDigits(minuteCount % MINUTES_PER_HOUR) });
      }
      return t('duration.days', { days: Math.floor(hours / 24), hours: hours % 24 });
    },
  };
}

function formatWallMinute(wallMinute: number): string {
  const hour = Math.floor(wallMinute / MINUTES_PER_HOUR);
  return `${padDigits(hour)}:${padDigits(wallMinute % MINUTES_PER_HOUR)}`;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
