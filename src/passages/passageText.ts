import type { AccessWindow } from '@/harbours/accessWindow';
import { labelAllZones, type Locale } from '@/i18n/locale';
import { MS_PER_DAY } from '@/time/durations';
import { getDurationMs, type Interval } from '@/time/intervals';
import { getLocalDate, getUtcOffsetMs } from '@/time/zones';

import type { Passage, PassageOption } from './passageOptions';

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
  const times = formatTimes(locale, departure, from.timeZone, departureWindow.isLocking);
  return markApproximate(locale, times, option);
}

/** As `describeDeparture`, after the weekday when the arrival is on a later date. */
export function describeArrival(
  locale: Locale,
  { from, to, durationMs }: Passage,
  option: PassageOption,
): string {
  const { formatDate, formatDuration } = locale.formatter;
  if (isUnrestricted(option)) {
    return locale.i18n.getFixedT(null, 'passages')('later', {
      duration: formatDuration(durationMs),
    });
  }
  const { arrival, departure, departureWindow } = option;
  const times = formatTimes(locale, arrival, to.timeZone, departureWindow.isLocking);
  const date = getLocalDate(arrival.startMs, to.timeZone);
  const isSameDate = date === getLocalDate(departure.startMs, from.timeZone);
  const hasOwnDay = getDurationMs(arrival) >= MS_PER_DAY;
  const text = markApproximate(locale, times, option);
  return isSameDate || hasOwnDay ? text : `${formatDate(date, 'weekday')} ${text}`;
}

/** Both harbours stay open for as far as the search looks. */
export function isUnrestricted({ departureWindow, arrivalWindow }: PassageOption): boolean {
  return isAlwaysOpen(departureWindow) && isAlwaysOpen(arrivalWindow);
}

function isAlwaysOpen({ startMs, endMs }: AccessWindow): boolean {
  return startMs === -Infinity && endMs === Infinity;
}

function formatTimes(
  { formatter }: Locale,
  interval: Interval,
  timeZone: string,
  isSingleMoment: boolean,
): string {
  if (isSingleMoment) return formatter.formatTime(interval.endMs, timeZone);
  if (getDurationMs(interval) < MS_PER_DAY)
    return formatter.formatTimeRange(interval, timeZone, RANGE_SEPARATOR);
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
