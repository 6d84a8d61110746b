import type { AccessCalculator } from '@/harbours/accessCalculator';
import type { AccessState, AccessWindow, NeapingGap } from '@/harbours/accessWindow';
import { isOverDraughtLimit } from '@/harbours/dayAccess';
import { getNoTimesReason, type Harbour } from '@/harbours/harbour';
import { MS_PER_HOUR } from '@/time/durations';
import { containsTime, hasOverlap, shiftInterval, type Interval } from '@/time/intervals';
import { listDates, type LocalDate } from '@/time/localDate';
import { getDayInterval, getLocalDate } from '@/time/zones';

import {
  findPassageOptions,
  getEarliestMs,
  selectBestOption,
  type Passage,
  type PassageOption,
} from './passageOptions';

export const SEARCH_DAY_COUNT = 14;

/** One tide. A longer wait off a harbour is not a plan. */
const MAX_WAIT_MS = 13 * MS_PER_HOUR;

/** A harbour with no window at any time at which the boat could leave it or reach it that day. */
interface Obstacle {
  readonly harbour: Harbour;
  /** True when waiting would not help: it has no times, or the draught is over its limit. */
  readonly isUnusable: boolean;
  readonly state: AccessState;
}

/** Leaving at the last moment of a window, then waiting outside the destination. */
interface DepartureWithWait {
  readonly departureMs: number;
  readonly waitMs: number;
}

export interface PassageForecast {
  readonly obstacle: Obstacle | null;
  /** Every option that leaves on the chosen date. */
  readonly dayOptions: readonly PassageOption[];
  /** The best option of each following day. */
  readonly laterOptions: readonly PassageOption[];
  /** Only when `dayOptions` is empty. */
  readonly shortestWait: DepartureWithWait | null;
}

/** What follows from taking one option. */
export interface OptionRisks {
  /** From the earliest arrival until the destination closes. Null when it stays open. */
  readonly spareMs: number | null;
  /** The destination's window after the planned one. */
  readonly fallbackWindow: AccessWindow | null;
  readonly departureGap: NeapingGap | null;
  readonly arrivalGap: NeapingGap | null;
}

/** Departures before `nowMs` are left out when `date` is today. */
export function forecastPassage(
  calculator: AccessCalculator,
  passage: Passage,
  date: LocalDate,
  nowMs: number,
): PassageForecast {
  const [day, ...laterDays] = listDates(date, SEARCH_DAY_COUNT + 1).map((dayDate) =>
    getDayInterval(dayDate, passage.from.timeZone),
  );
  const startMs = containsTime(day, nowMs) ? nowMs : day.startMs;
  // The extra day keeps an option that spans the last midnight whole.
  const extraDay = laterDays[laterDays.length - 1];
  const options = findPassageOptions(calculator, passage, { startMs, endMs: extraDay.endMs });
  const dayOptions = options.filter((option) => hasOverlap(option.departure, day));
  const laterOptions = laterDays
    .slice(0, -1)
    .flatMap(
      (laterDay) =>
        selectBestOption(
          options.filter((option) => containsTime(laterDay, option.departure.startMs)),
        ) ?? [],
    );
  if (dayOptions.length > 0) {
    return { obstacle: null, dayOptions, laterOptions, shortestWait: null };
  }
  const period = { startMs, endMs: day.endMs };
  const obstacles = [
    findObstacle(calculator, passage.from, period),
    findObstacle(calculator, passage.to, shiftInterval(period, passage.durationMs)),
  ].filter((obstacle) => obstacle !== null);
  return {
    dayOptions,
    laterOptions,
    obstacle: obstacles.find(({ isUnusable }) => isUnusable) ?? obstacles[0] ?? null,
    shortestWait: findShortestWait(calculator, passage, period),
  };
}

export function hasDeparture(
  calculator: AccessCalculator,
  passage: Passage,
  date: LocalDate,
): boolean {
  return (
    findPassageOptions(calculator, passage, getDayInterval(date, passage.from.timeZone)).length > 0
  );
}

export function assessOption(
  calculator: AccessCalculator,
  { from, to }: Passage,
  option: PassageOption,
): OptionRisks {
  const { departure, arrival, arrivalWindow } = option;
  const closesMs = Number.isFinite(arrivalWindow.endMs) ? arrivalWindow.endMs : null;
  return {
    spareMs: closesMs === null ? null : closesMs - getEarliestMs(option, 'arrival'),
    fallbackWindow: closesMs === null ? null : findWindowFrom(calculator, to, closesMs),
    departureGap: calculator.findNeapingGap(from, departure.startMs),
    arrivalGap: calculator.findNeapingGap(to, arrival.startMs),
  };
}

/** The moment from which a waiting boat can pass. */
export function getEntryMs(window: AccessWindow): number {
  return window.isLocking ? window.endMs : window.startMs;
}

function findObstacle(
  calculator: AccessCalculator,
  harbour: Harbour,
  period: Interval,
): Obstacle | null {
  if (calculator.findAccessWindows(harbour, period).length > 0) return null;
  const isUnusable =
    isOverDraughtLimit(harbour, calculator.boat) ||
    getNoTimesReason(harbour, getLocalDate(period.startMs, harbour.timeZone)) !== null;
  return { harbour, isUnusable, state: calculator.getState(harbour, period.startMs) };
}

function findShortestWait(
  calculator: AccessCalculator,
  { from, to, durationMs }: Passage,
  period: Interval,
): DepartureWithWait | null {
  const candidates = calculator.findAccessWindows(from, period).flatMap((window) => {
    const departureMs = Math.min(window.endMs, period.endMs);
    const arrivalMs = departureMs + durationMs;
    const nextWindow = findWindowFrom(calculator, to, arrivalMs);
    const waitMs = nextWindow ? getEntryMs(nextWindow) - arrivalMs : 0;
    return waitMs > 0 && waitMs <= MAX_WAIT_MS ? [{ departureMs, waitMs }] : [];
  });
  return candidates.sort((a, b) => a.waitMs - b.waitMs)[0] ?? null;
}

function findWindowFrom(
  calculator: AccessCalculator,
  harbour: Harbour,
  timeMs: number,
): AccessWindow | null {
  const state = calculator.getState(harbour, timeMs);
  if (state.status === 'noTimes') return null;
  return state.status === 'open' ? state.window : state.nextWindow;
}
