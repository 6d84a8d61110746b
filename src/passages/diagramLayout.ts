import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_HOUR } from '@/time/durations';
import type { Interval } from '@/time/intervals';
import { getWallMinute } from '@/time/zones';

import type { PassageOption } from './passageOptions';

const PADDING_MS = 1.5 * MS_PER_HOUR;
const TICK_STEPS_H = [1, 2, 3, 6, 12, 24];
const MAX_TICK_COUNT = 7;

/** From before the first departure to after the last arrival, or a day of departures at most. */
export function getDiagramPeriod({ departure, arrival }: PassageOption): Interval {
  return {
    startMs: departure.startMs - PADDING_MS,
    endMs: Math.min(arrival.endMs, arrival.startMs + MS_PER_DAY) + PADDING_MS,
  };
}

/** Whole local hours, or none where the period is too long for hours to mean anything. */
export function listTickTimes({ startMs, endMs }: Interval, timeZone: string): number[] {
  const hourCount = (endMs - startMs) / MS_PER_HOUR;
  const stepH = TICK_STEPS_H.find((step) => hourCount / step <= MAX_TICK_COUNT);
  if (stepH === undefined) return [];
  const firstHourMs = Math.ceil(startMs / MS_PER_HOUR) * MS_PER_HOUR;
  return Array.from(
    { length: Math.floor(hourCount) },
    (_, index) => firstHourMs + index * MS_PER_HOUR,
  ).filter((timeMs) => getWallMinute(timeMs, timeZone) % (stepH * MINUTES_PER_HOUR) === 0);
}
