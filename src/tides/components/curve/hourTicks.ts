import { MINUTES_PER_HOUR, MS_PER_HOUR } from '@/time/durations';
import type { Interval } from '@/time/intervals';
import { getWallMinute } from '@/time/zones';

interface HourTick {
  readonly timeMs: number;
  readonly wallMinute: number;
}

/** The instants inside `period` at which the local hour is a multiple of `stepHours`. */
export function listHourTicks(period: Interval, timeZone: string, stepHours: number): HourTick[] {
  const ticks: HourTick[] = [];
  const firstHourMs = (Math.floor(period.startMs / MS_PER_HOUR) + 1) * MS_PER_HOUR;
  for (let timeMs = firstHourMs; timeMs < period.endMs; timeMs += MS_PER_HOUR) {
    const wallMinute = getWallMinute(timeMs, timeZone);
    if (wallMinute % (stepHours * MINUTES_PER_HOUR) === 0) ticks.push({ timeMs, wallMinute });
  }
  return ticks;
}
