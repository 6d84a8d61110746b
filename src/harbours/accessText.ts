import type { Locale } from '@/i18n/locale';
import { MS_PER_DAY } from '@/time/durations';
import { containsTime, getDurationMs, type Interval } from '@/time/intervals';
import { countDaysBetween } from '@/time/localDate';
import { getLocalDate, getWallMinute } from '@/time/zones';

import type { AccessState, AccessWindow, NeapingGap } from './accessWindow';
import type { Harbour } from './harbour';
import { describeNotice } from './ruleText';

/** `headline`: "Open until 09:51". `row`: "Until 09:51". `label`: "until 09:51". */
export type StateTextStyle = 'headline' | 'row' | 'label';

const EVENING_START_MIN = 18 * 60;

/** Times on another date than that of `referenceMs` name their day. */
export function describeState(
  locale: Locale,
  harbour: Harbour,
  state: AccessState,
  referenceMs: number,
  style: StateTextStyle,
): string {
  const phrase = buildStatePhrase(locale, harbour, state, referenceMs, style === 'headline');
  return style === 'label' ? phrase : capitalize(phrase);
}

/** Why a harbour is closed or has no times. Null when it is open. */
export function describeReason(
  locale: Locale,
  harbour: Harbour,
  state: AccessState,
): string | null {
  const t = locale.i18n.getFixedT(null, 'access');
  if (state.status === 'open') return null;
  if (state.reason === 'onRequest') return describeNotice(locale, harbour);
  if (state.status === 'noTimes') return t(`noTimesReason.${state.reason}`);
  if (state.reason !== 'draught') return t(`closedReason.${state.reason}`);
  const limit = locale.formatter.formatExactLength(harbour.maxDraughtM ?? 0, 'down');
  return t('closedReason.draught', { limit });
}

/** "04:47–09:51", "about Thu 19:00–00:30" or "locking 10:30". */
export function describeWindow(
  locale: Locale,
  harbour: Harbour,
  window: AccessWindow,
  referenceMs: number,
  separator = '–',
): string {
  const t = locale.i18n.getFixedT(null, 'access');
  const { formatDayTime } = locale.formatter;
  const { startMs, endMs, basis, isLocking } = window;
  const precision = basis === 'rule' ? 'approximate' : 'exact';
  const formatEdge = (timeMs: number): string =>
    formatDayTime(timeMs, harbour.timeZone, referenceMs);
  if (isLocking) return t(`${precision}.locking`, { time: formatEdge(endMs) });
  if (startMs === -Infinity && endMs === Infinity) return capitalize(t('state.alwaysOpen'));
  if (startMs === -Infinity) return t(`${precision}.until`, { time: formatEdge(endMs) });
  if (endMs === Infinity) return t(`${precision}.from`, { time: formatEdge(startMs) });
  const range = formatRange(locale, window, harbour.timeZone, referenceMs, separator);
  return basis === 'rule' ? t('approximate.range', { range }) : range;
}

export function describeBasis(locale: Locale, harbour: Harbour, window: AccessWindow): string {
  const t = locale.i18n.getFixedT(null, 'access');
  return t(`${isOwnBasis(harbour, window) ? 'ownBasis' : 'basis'}.${window.basis}`);
}

/** "Go in tonight and you cannot leave until Thursday 1 July." */
export function describeNeapingGap(
  locale: Locale,
  { timeZone }: Harbour,
  { lastWindow, nextWindow }: NeapingGap,
  nowMs: number,
): string {
  const t = locale.i18n.getFixedT(null, 'access');
  const { formatDate } = locale.formatter;
  const entryMs = containsTime(lastWindow, nowMs) ? nowMs : getFirstFiniteEdgeMs(lastWindow);
  const entryDate = getLocalDate(entryMs, timeZone);
  const dayCount = countDaysBetween(getLocalDate(nowMs, timeZone), entryDate);
  const isEvening = getWallMinute(entryMs, timeZone) >= EVENING_START_MIN;
  const when =
    dayCount === 0
      ? t(isEvening ? 'neaping.tonight' : 'neaping.today')
      : t('neaping.onDate', { date: formatDate(entryDate, 'long') });
  if (!nextWindow) return t('neaping.noNextWindow', { when });
  const date = formatDate(getLocalDate(nextWindow.startMs, timeZone), 'long');
  return t('neaping.until', { when, date });
}

/** Without its day, yesterday evening's window would read as this evening's. */
function formatRange(
  { formatter }: Locale,
  interval: Interval,
  timeZone: string,
  referenceMs: number,
  separator: string,
): string {
  const { startMs, endMs } = interval;
  const start = formatter.formatDayTime(startMs, timeZone, referenceMs);
  if (getDurationMs(interval) >= MS_PER_DAY) {
    return start + separator + formatter.formatDayTime(endMs, timeZone, referenceMs);
  }
  return getLocalDate(startMs, timeZone) === getLocalDate(referenceMs, timeZone)
    ? formatter.formatTimeRange(interval, timeZone, separator)
    : start + separator + formatter.formatTime(endMs, timeZone);
}

function getFirstFiniteEdgeMs({ startMs, endMs }: AccessWindow): number {
  return Number.isFinite(startMs) ? startMs : endMs;
}

function buildStatePhrase(
  locale: Locale,
  harbour: Harbour,
  state: AccessState,
  referenceMs: number,
  isHeadline: boolean,
): string {
  const t = locale.i18n.getFixedT(null, 'access');
  if (state.status === 'noTimes') {
    return t(state.reason === 'onRequest' ? 'state.onRequest' : 'state.noTimes');
  }
  const window = state.status === 'open' ? state.window : state.nextWindow;
  if (!window) {
    const isTooDeep = state.status === 'closed' && state.reason === 'draught';
    return t(isTooDeep && isHeadline ? 'state.closedToBoat' : 'state.closed');
  }
  const precision = window.basis === 'rule' ? 'approximate' : 'exact';
  const formatEdge = (timeMs: number): { time: string } => ({
    time: locale.formatter.formatDayTime(timeMs, harbour.timeZone, referenceMs),
  });
  if (window.isLocking) {
    const key = state.status === 'closed' && isHeadline ? 'nextLocking' : 'locking';
    return t(`${precision}.${key}`, formatEdge(window.endMs));
  }
  if (state.status === 'closed') {
    const { timeZone } = harbour;
    const readsAt =
      isHeadline &&
      precision === 'exact' &&
      getLocalDate(window.startMs, timeZone) === getLocalDate(referenceMs, timeZone);
    return t(readsAt ? 'exact.opensAt' : `${precision}.opens`, formatEdge(window.startMs));
  }
  // A lock that needs notice is not open to a boat that simply arrives.
  if (harbour.noticeHours && window.basis !== 'calendar') {
    return isHeadline && window.endMs !== Infinity
      ? t(`${precision}.onRequestUntil`, formatEdge(window.endMs))
      : t('state.onRequest');
  }
  if (window.endMs === Infinity) return t('state.alwaysOpen');
  return t(`${precision}.${isHeadline ? 'openUntil' : 'until'}`, formatEdge(window.endMs));
}

function isOwnBasis(harbour: Harbour, window: AccessWindow): boolean {
  const { governingLevel, ownFigures, timeZone } = harbour;
  switch (window.basis) {
    case 'rule':
      return ownFigures.tideRule !== undefined;
    case 'level':
      return (
        governingLevel !== null &&
        (governingLevel.kind === 'berth' || `${governingLevel.kind}Level` in ownFigures)
      );
    case 'calendar':
      return (ownFigures.scheduleEntries ?? []).some(
        ({ date }) => date === getLocalDate(getFirstFiniteEdgeMs(window), timeZone),
      );
  }
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
