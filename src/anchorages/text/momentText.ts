import type { Locale } from '@/i18n/locale';
import { getLocalDate } from '@/time/zones';

export interface TimeContext {
  readonly timeZone: string;
  /** Times on another local date than this one name their day. */
  readonly nowMs: number;
}

export function isToday(timeMs: number, { timeZone, nowMs }: TimeContext): boolean {
  return getLocalDate(timeMs, timeZone) === getLocalDate(nowMs, timeZone);
}

/** Follows a verb: "at 15:43", "Sat 03:10" or "1 Jul 05:10". */
export function describeEventTime(locale: Locale, timeMs: number, context: TimeContext): string {
  const time = locale.formatter.formatDayTime(timeMs, context.timeZone, context.nowMs);
  const t = locale.i18n.getFixedT(null, 'anchorages');
  return isToday(timeMs, context) ? t('moment.atTime', { time }) : time;
}

/** "today at 08:10", "Sat 5 Jun at 08:10" or, in another year, "5 June 2026 at 08:10". */
export function describeMoment(locale: Locale, timeMs: number, context: TimeContext): string {
  const { formatDate, formatTime } = locale.formatter;
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const time = formatTime(timeMs, context.timeZone);
  if (isToday(timeMs, context)) return t('moment.today', { time });
  const date = getLocalDate(timeMs, context.timeZone);
  const isThisYear = date.slice(0, 4) === getLocalDate(context.nowMs, context.timeZone).slice(0, 4);
  return t('moment.onDate', {
    date: formatDate(date, isThisYear ? 'short' : 'dayMonthYear'),
    time,
  });
}

/** As `describeMoment`, with an initial capital. */
export function describeMomentHeading(
  locale: Locale,
  timeMs: number,
  context: TimeContext,
): string {
  const text = describeMoment(locale, timeMs, context);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
