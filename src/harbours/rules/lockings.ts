import { floorToMinute, MS_PER_MINUTE } from '@/time/durations';
import type { Interval } from '@/time/intervals';

/** A locking is offered for this long before its time, and never after it. */
export const LOCKING_LEAD_MS = 10 * MS_PER_MINUTE;

/** Rules return a locking as the one minute in which it starts, so that it can be intersected. */
export function createLockingMinute(timeMs: number): Interval {
  const startMs = floorToMinute(timeMs);
  return { startMs, endMs: startMs + MS_PER_MINUTE };
}

/** Turns sorted locking minutes into the intervals in which to be there. */
export function listLockingLeads(lockingMinutes: readonly Interval[]): Interval[] {
  return lockingMinutes.map(({ startMs: lockingMs }, index) => ({
    startMs: Math.max(lockingMs - LOCKING_LEAD_MS, lockingMinutes[index - 1]?.startMs ?? -Infinity),
    endMs: lockingMs,
  }));
}
