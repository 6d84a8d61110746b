import type { AccessWindow } from '@/harbours/accessWindow';
import { labelAllZones, type Locale } from '@/i18n/locale';
import { MS_PER_DAY } from '@/time/durations';
import { getDurationMs, type Interval } from '@/time/intervals';
import { getLocalDate, getUtcOffsetMs } from '@/time/zones';

import { getEarliestMs, type Passage, type PassageOption } from './passageOptions';

const RANGE_SEPARATOR = '\u00a0– ';

/** Between two zones, every time is labelled, including those in the device's own. */
export function getPassageLocale(locale: Locale, { from, to }: Passage, timeMs: number): Locale {
  const isSameOffset =
    getUtcOffsetMs(timeMs, from.timeZone) === getUtcOffsetMs(timeMs, to.timeZone);
  return isSameOffset ? locale : labelAllZones(locale);
}

/** "05:35 – 08:06", "about 10:30" or "at any time". */
export function describeDeparture(
  locale: Locale,
  { from }: Passage,
  option: PassageOption,
): string {
  if (isUnrestricted(option)) return locale.i18n.getFixedT(null, 'passages')('anyTime');
  const { departure, departureWindow } = option;
  // A locking at 00:00 is listed under the date before, so it names its day.
  const times = departureWindow.isLocking
    ? locale.formatter.formatDayTime(departure.endMs, from.timeZone, departure.startMs)
    : formatRange(locale, departure, from.timeZone);
  return markApproximate(locale, times, option);
}

/** As `describeDeparture`, after the weekday when the arrival is on a later date. */
export function describeArrival(
  locale: Locale,
  { from, to, durationMs }: Passage,
  option: PassageOption,
): string {
  const { formatDate, formatDuration, formatTime } = locale.formatter;
  if (isUnrestricted(option)) {
    return locale.i18n.getFixedT(null, 'passages')('later', {
      duration: formatDuration(durationMs),
    });
  }
  const { arrival, departure, departureWindow } = option;
  const earliestMs = getEarliestMs(option, 'arrival');
  const times = departureWindow.isLocking
    ? formatTime(earliestMs, to.timeZone)
    : formatRange(locale, arrival, to.timeZone);
  const date = getLocalDate(earliestMs, to.timeZone);
  const isSameDate = date === getLocalDate(departure.startMs, from.timeZone);
  const hasOwnDay = getDurationMs(arrival) >= MS_PER_DAY;
  const text = isSameDate || hasOwnDay ? times : `${formatDate(date, 'weekday')} ${times}`;
  return markApproximate(locale, text, option);
}

/** Both harbours stay open for as far as the search looks. */
export function isUnrestricted({ departureWindow, arrivalWindow }: PassageOption): boolean {
  return isAlwaysOpen(departureWindow) && isAlwaysOpen(arrivalWindow);
}

function isAlwaysOpen({ startMs, endMs }: AccessWindow): boolean {
  return startMs === -Infinity && endMs === Infinity;
}

function formatRange({ formatter }: Locale, interval: Interval, timeZone: string): string {
  if (getDurationMs(interval) < MS_PER_DAY) {
    return formatter.formatTimeRange(interval, timeZone, RANGE_SEPARATOR);
  }
  return [interval.startMs, interval.endMs]
    .map(
      (timeMs) =>
        `${formatter.formatDate(getLocalDate(timeMs, timeZone), 'weekdayDay')}, ${formatter.formatTime(timeMs, timeZone)}`,
    )
    .join(RANGE_SEPARATOR);
}

function markApproximate(locale: Locale, range: string, option: PassageOption): string {
  const followsRule = [option.departureWindow, option.arrivalWindow].some(
    (window) => window.basis === 'rule' && !isAlwaysOpen(window),
  );
  return followsRule
    ? locale.i18n.getFixedT(null, 'access')('approximate.range', { range })
    : range;
}
