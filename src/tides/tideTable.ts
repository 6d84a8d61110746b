import { findDaylightIntervals } from '@/time/daylight';
import { MS_PER_MINUTE, roundToMinute } from '@/time/durations';
import { containsTime, type Interval } from '@/time/intervals';
import { listMonthDates, type LocalDate } from '@/time/localDate';
import { getDayInterval, getLocalDate } from '@/time/zones';

import { computeCoefficient, findNextCoefficientPeak, type CoefficientPeak } from './coefficient';
import { computeRangeM, findCycleExtreme, findTideExtremes, type TideExtreme } from './extremes';
import { findExtremeShape, type ExtremeShape } from './extremeShape';
import { findMoonPhase, type MoonPhase } from './moonPhase';
import type { ReferencePoint } from './referencePointSchema';
import type { TideModel } from './tideModel';

/** A row of the tide table. Its times are whole minutes. */
export interface TideEvent extends TideExtreme {
  readonly shape: ExtremeShape | null;
  /** Both are null for a low water. */
  readonly rangeM: number | null;
  readonly coefficient: number | null;
}

export interface TideDay {
  readonly date: LocalDate;
  readonly period: Interval;
  readonly events: readonly TideEvent[];
  readonly coefficients: readonly number[];
  /** The next springs or neaps, which may be on `date` itself. */
  readonly peak: { readonly kind: CoefficientPeak['kind']; readonly date: LocalDate };
  readonly daylight: Interval | null;
  readonly moon: MoonPhase;
}

export interface MonthDay {
  readonly maxCoefficient: number;
  readonly moon: MoonPhase;
}

export function computeTideDay(model: TideModel, point: ReferencePoint, date: LocalDate): TideDay {
  const period = getDayInterval(date, point.tz);
  const events = findRoundedExtremes(model, period).map((extreme) => ({
    ...extreme,
    shape: findExtremeShape(model, extreme),
    rangeM: extreme.kind === 'high' ? computeRangeM(model, extreme) : null,
    coefficient: extreme.kind === 'high' ? computeCoefficient(extreme) : null,
  }));
  const highWaters = events.filter(({ kind }) => kind === 'high');
  const peak = findNextCoefficientPeak(highWaters[0].cycleIndex);
  const peakMs = roundToMinute(findCycleExtreme(model, peak.cycleIndex, 'high').timeMs);
  const daylight = findDaylightIntervals(point, period).find(({ startMs }) =>
    containsTime(period, startMs),
  );
  return {
    date,
    period,
    events,
    coefficients: highWaters.map(computeCoefficient),
    peak: { kind: peak.kind, date: getLocalDate(peakMs, point.tz) },
    daylight: daylight
      ? { startMs: roundToMinute(daylight.startMs), endMs: roundToMinute(daylight.endMs) }
      : null,
    moon: findMoonPhase(period),
  };
}

/** `month` is any date of the month. */
export function computeTideMonth(
  model: TideModel,
  timeZone: string,
  month: LocalDate,
): Record<LocalDate, MonthDay> {
  const dates = listMonthDates(month);
  const highWaters = findRoundedExtremes(
    model,
    getDayInterval(dates[0], timeZone, dates.length),
  ).filter(({ kind }) => kind === 'high');
  const entries = dates.map((date): [LocalDate, MonthDay] => {
    const period = getDayInterval(date, timeZone);
    const coefficients = highWaters
      .filter(({ timeMs }) => containsTime(period, timeMs))
      .map(computeCoefficient);
    return [date, { maxCoefficient: Math.max(...coefficients), moon: findMoonPhase(period) }];
  });
  return Object.fromEntries(entries);
}

/** An extreme at 23:59:45 reads 00:00, so it belongs to the next day. */
function findRoundedExtremes(model: TideModel, { startMs, endMs }: Interval): TideExtreme[] {
  const halfMinuteMs = MS_PER_MINUTE / 2;
  const period = { startMs: startMs - halfMinuteMs, endMs: endMs - halfMinuteMs };
  return findTideExtremes(model, period).map((extreme) => ({
    ...extreme,
    timeMs: roundToMinute(extreme.timeMs),
    firstPeakMs: roundToMinute(extreme.firstPeakMs),
    lastPeakMs: roundToMinute(extreme.lastPeakMs),
  }));
}
