import { REGION_TIME_ZONES } from '@/geo/regions';
import { MS_PER_MINUTE } from '@/time/durations';
import { getDurationMs, type Interval } from '@/time/intervals';
import { getUtcOffsetMs } from '@/time/zones';
import { clamp } from '@/ui/drawings/labelLayout';

const DRAG_STEP_MS = 5 * MS_PER_MINUTE;
const ACCESSIBILITY_STEP_MS = 30 * MS_PER_MINUTE;

/** The zone of the area whose clocks agree with the device's now; French time when none does. */
export function getSliderTimeZone(deviceTimeZone: string, nowMs: number): string {
  const deviceOffsetMs = getUtcOffsetMs(nowMs, deviceTimeZone);
  const matchingZone = Object.values(REGION_TIME_ZONES).find(
    (timeZone) => getUtcOffsetMs(nowMs, timeZone) === deviceOffsetMs,
  );
  return matchingZone ?? REGION_TIME_ZONES.channel_fr;
}

/** Returns 0 to 1. The track is linear in elapsed time, so it suits days of 23 and 25 hours. */
export function getDayFraction(day: Interval, timeMs: number): number {
  return (timeMs - day.startMs) / getDurationMs(day);
}

/** Returns the step nearest to `fraction` of `day`. The end of the track is 23:59. */
export function getTimeAtFraction(day: Interval, fraction: number): number {
  const stepCount = Math.round((fraction * getDurationMs(day)) / DRAG_STEP_MS);
  return clamp(day.startMs + stepCount * DRAG_STEP_MS, day.startMs, day.endMs - MS_PER_MINUTE);
}

/** Returns the next half hour in `direction`, which may be on another day. */
export function stepTime(timeMs: number, direction: 1 | -1): number {
  const roundStep = direction === 1 ? Math.floor : Math.ceil;
  return (roundStep(timeMs / ACCESSIBILITY_STEP_MS) + direction) * ACCESSIBILITY_STEP_MS;
}
