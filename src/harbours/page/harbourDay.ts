import { MS_PER_HOUR } from '@/time/durations';
import { containsTime, type Interval } from '@/time/intervals';
import { countDaysBetween, type LocalDate } from '@/time/localDate';
import { getDayInterval, getLocalDate } from '@/time/zones';

import { FULL_SEARCH_DAY_COUNT } from '../accessCalculator';
import {
  describeBasis,
  describeNeapingGap,
  describeReason,
  describeState,
  describeWindow,
} from '../accessText';
import { getNoTimesReason } from '../harbour';
import { buildDateAnswer, buildInstantAnswer, type HarbourAnswer } from './harbourAnswer';
import type { HarbourContext } from './harbourContext';
import { joinPhrases } from './harbourText';
import { buildWeekRows, WEEK_DAY_COUNT, type WeekRow } from './weekRows';
import { buildWindowRows, type WindowRow } from './windowRows';

/** Everything on the harbour page that depends on the date and not on the cursor. */
export interface HarbourDay {
  readonly context: HarbourContext;
  readonly date: LocalDate;
  readonly period: Interval;
  readonly hasTimes: boolean;
  readonly answer: HarbourAnswer;
  /** Where the cursor rests until the user moves it. */
  readonly defaultCursorMs: number;
  readonly windowRows: readonly WindowRow[];
  /** The reason and the next opening, when the boat has no window that day. */
  readonly closureText: string | null;
  readonly basisText: string | null;
  /** When the boat floats at a berth that is deeper than the harbour's bottom. */
  readonly berthText: string | null;
  readonly neapingText: string | null;
  readonly weekRows: readonly WeekRow[];
}

export function buildHarbourDay(
  context: HarbourContext,
  date: LocalDate,
  nowMs: number,
): HarbourDay {
  const { locale, calculator, harbour } = context;
  const period = getDayInterval(date, harbour.timeZone);
  const today = getLocalDate(nowMs, harbour.timeZone);
  const hasTimes = getNoTimesReason(harbour, date) === null;
  const windows = hasTimes ? calculator.findAccessWindows(harbour, period) : [];
  const windowRows = hasTimes ? buildWindowRows(context, period, nowMs) : [];
  const firstOpeningMs = windows.find(({ startMs }) => containsTime(period, startMs))?.startMs;
  const dayOffset = countDaysBetween(today, date);
  const basisTexts = windowRows.map(({ window }) => describeBasis(locale, harbour, window));
  return {
    context,
    date,
    period,
    hasTimes,
    windowRows,
    answer:
      date === today ? buildInstantAnswer(context, nowMs) : buildDateAnswer(context, date, nowMs),
    defaultCursorMs: date === today ? nowMs : (firstOpeningMs ?? period.startMs + 12 * MS_PER_HOUR),
    closureText: hasTimes && windows.length === 0 ? describeClosure(context, period) : null,
    basisText:
      basisTexts.length > 0
        ? locale.i18n.getFixedT(null, 'harbours')('windows.basis', {
            basis: joinPhrases([...new Set(basisTexts)]),
          })
        : null,
    berthText: hasTimes && harbour.berthOffsetM < 0 ? describeBerthWindows(context, period) : null,
    neapingText: describeNeaping(context, period, windows, nowMs),
    weekRows: buildWeekRows(context, dayOffset >= 0 && dayOffset < WEEK_DAY_COUNT ? today : date),
  };
}

function describeClosure(
  { locale, calculator, harbour }: HarbourContext,
  period: Interval,
): string {
  const noonMs = period.startMs + 12 * MS_PER_HOUR;
  const state = calculator.getState(harbour, noonMs, FULL_SEARCH_DAY_COUNT);
  const hasNextWindow = state.status === 'closed' && state.nextWindow !== null;
  return [
    describeReason(locale, harbour, state),
    hasNextWindow && describeState(locale, harbour, state, noonMs, 'headline'),
  ]
    .filter(Boolean)
    .join('\n');
}

function describeBerthWindows(
  { locale, calculator, harbour }: HarbourContext,
  period: Interval,
): string {
  const t = locale.i18n.getFixedT(null, 'harbours');
  const windows = calculator.findBerthWindows(harbour, period);
  if (windows.length === 0) return t('berth.agroundAllDay');
  if (windows[0].startMs <= period.startMs && windows[0].endMs >= period.endMs) {
    return t('berth.afloatAllDay');
  }
  return windows
    .map((window) => describeWindow(locale, harbour, window, period.startMs))
    .join('\n');
}

/** Warns about every window that the day still has, and about the first one after them. */
function describeNeaping(
  { locale, calculator, harbour }: HarbourContext,
  period: Interval,
  windows: readonly Interval[],
  nowMs: number,
): string | null {
  if (windows.length === 0 || period.endMs <= nowMs) return null;
  const fromMs = Math.max(nowMs, period.startMs);
  const endsMs = windows.map(({ endMs }) => endMs).filter((endMs) => endMs > fromMs);
  for (const timeMs of [fromMs, ...endsMs.filter((endMs) => endMs < period.endMs)]) {
    const gap = calculator.findNeapingGap(harbour, timeMs);
    if (gap) return describeNeapingGap(locale, harbour, gap, nowMs);
  }
  return null;
}
