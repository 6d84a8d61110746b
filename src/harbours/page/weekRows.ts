import { computeCoefficient } from '@/tides/coefficient';
import { findTideExtremes } from '@/tides/extremes';
import type { Interval } from '@/time/intervals';
import { listDates, type LocalDate } from '@/time/localDate';
import { getDayInterval } from '@/time/zones';

import { describeWindow } from '../accessText';
import { getNoTimesReason } from '../harbour';
import type { HarbourContext } from './harbourContext';

export interface WeekRow {
  readonly date: LocalDate;
  readonly period: Interval;
  /** Null when the date has no times. */
  readonly windows: readonly Interval[] | null;
  /** The highest of the day. */
  readonly coefficient: number | null;
  readonly accessibilityLabel: string;
}

export const WEEK_DAY_COUNT = 7;

export function buildWeekRows(context: HarbourContext, firstDate: LocalDate): WeekRow[] {
  return listDates(firstDate, WEEK_DAY_COUNT).map((date) => buildWeekRow(context, date));
}

/** "04:47–09:51, 17:05–22:17", "Closed all day" or "No times". */
export function describeDayWindows(
  { locale, calculator, harbour }: HarbourContext,
  date: LocalDate,
): string {
  if (getNoTimesReason(harbour, date)) {
    return locale.i18n.getFixedT(null, 'harbours')('answer.noTimes');
  }
  const period = getDayInterval(date, harbour.timeZone);
  const texts = calculator
    .findAccessWindows(harbour, period)
    .map((window) => describeWindow(locale, harbour, window, period.startMs));
  return texts.join(', ') || locale.i18n.getFixedT(null, 'access')('closedAllDay');
}

function buildWeekRow(context: HarbourContext, date: LocalDate): WeekRow {
  const { locale, calculator, harbour, tide } = context;
  const t = locale.i18n.getFixedT(null, 'harbours');
  const period = getDayInterval(date, harbour.timeZone);
  const coefficients = (tide ? findTideExtremes(tide.model, period) : [])
    .filter(({ kind }) => kind === 'high')
    .map(computeCoefficient);
  const coefficient = coefficients.length > 0 ? Math.max(...coefficients) : null;
  const phrases = [
    locale.formatter.formatDateHeading(date, 'long'),
    describeDayWindows(context, date),
    coefficient !== null && t('week.coefficient', { coefficient }),
  ];
  return {
    date,
    period,
    coefficient,
    windows: getNoTimesReason(harbour, date) ? null : calculator.findAccessWindows(harbour, period),
    accessibilityLabel: phrases.filter(Boolean).join('. '),
  };
}
