import type { AccessCalculator } from '@/harbours/accessCalculator';
import type { AccessWindow } from '@/harbours/accessWindow';
import { findDepartureIntervals } from '@/harbours/departureIntervals';
import type { Harbour } from '@/harbours/harbour';
import { getOutboundDelayMs } from '@/harbours/rules/lockings';
import { findDaylightIntervals } from '@/time/daylight';
import {
  containsTime,
  getDurationMs,
  hasOverlap,
  intersectIntervals,
  roundIntervalsInward,
  shiftInterval,
  type Interval,
} from '@/time/intervals';

export interface Passage {
  readonly from: Harbour;
  readonly to: Harbour;
  /** From the listed time of departure, so it includes any wait for an outbound locking. */
  readonly durationMs: number;
}

/** How much of an interval lies between sunrise and sunset. */
export type Light = 'daylight' | 'mixed' | 'dark';

/** One way to make the passage: a window at each end, and the minutes that connect them. */
export interface PassageOption {
  readonly departure: Interval;
  readonly arrival: Interval;
  readonly departureWindow: AccessWindow;
  readonly arrivalWindow: AccessWindow;
  readonly departureLight: Light;
  readonly arrivalLight: Light;
  /** The first part of `departure` for which both ends are in daylight. */
  readonly daylightDeparture: Interval | null;
}

export function createPassage(from: Harbour, to: Harbour, underwayMs: number): Passage {
  return { from, to, durationMs: getOutboundDelayMs(from.rules) + underwayMs };
}

/** Returns the options whose departure overlaps `period`, in time order and clipped to it. */
export function findPassageOptions(
  calculator: AccessCalculator,
  { from, to, durationMs }: Passage,
  period: Interval,
): PassageOption[] {
  const arrivalPeriod = shiftInterval(period, durationMs);
  const departureWindows = calculator.findAccessWindows(from, period);
  const arrivalWindows = calculator.findAccessWindows(to, arrivalPeriod);
  const departureDaylight = findDaylightIntervals(from, period);
  const arrivalDaylight = findDaylightIntervals(to, arrivalPeriod);
  const daylightDepartures = roundIntervalsInward(
    intersectIntervals(
      departureDaylight,
      arrivalDaylight.map((interval) => shiftInterval(interval, -durationMs)),
    ),
  );

  return departureWindows.flatMap((departureWindow) =>
    arrivalWindows
      .filter((arrivalWindow) =>
        hasOverlap(shiftInterval(departureWindow, durationMs), arrivalWindow),
      )
      .flatMap((arrivalWindow) =>
        intersectIntervals(findDepartureIntervals([departureWindow], [arrivalWindow], durationMs), [
          period,
        ]).map((departure) => {
          const arrival = shiftInterval(departure, durationMs);
          return {
            departure,
            arrival,
            departureWindow,
            arrivalWindow,
            departureLight: classifyLight(departure, departureDaylight),
            arrivalLight: classifyLight(arrival, arrivalDaylight),
            daylightDeparture: intersectIntervals([departure], daylightDepartures)[0] ?? null,
          };
        }),
      ),
  );
}

/** Prefers windows that are not marginal, then daylight at both ends, then the most time to choose. */
export function selectBestOption(options: readonly PassageOption[]): PassageOption | null {
  const ranked = [...options].sort(
    (a, b) =>
      Number(isMarginal(a)) - Number(isMarginal(b)) ||
      getDaylightMs(b) - getDaylightMs(a) ||
      getDurationMs(b.departure) - getDurationMs(a.departure),
  );
  return ranked[0] ?? null;
}

export function isMarginal({ departureWindow, arrivalWindow }: PassageOption): boolean {
  return departureWindow.isMarginal || arrivalWindow.isMarginal;
}

/** A boat leaves through a locking at the end of its one minute of departure. */
export function getEarliestMs(option: PassageOption, end: 'departure' | 'arrival'): number {
  return option.departureWindow.isLocking ? option[end].endMs : option[end].startMs;
}

function getDaylightMs({ daylightDeparture }: PassageOption): number {
  return daylightDeparture ? getDurationMs(daylightDeparture) : 0;
}

function classifyLight(interval: Interval, daylight: readonly Interval[]): Light {
  const overlapping = daylight.find((candidate) => hasOverlap(candidate, interval));
  if (!overlapping) return 'dark';
  return containsTime(overlapping, interval.startMs) && interval.endMs <= overlapping.endMs
    ? 'daylight'
    : 'mixed';
}
