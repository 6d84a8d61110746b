import { floorToMinute, MS_PER_MINUTE } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import type { Rule } from './ruleSchema';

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

/** The time from a listed locking until an outbound boat is let out. 0 with no lockings. */
export function getOutboundDelayMs(rules: readonly Rule[]): number {
  const delaysMin = rules.map((rule) => ('outboundDelayMin' in rule ? rule.outboundDelayMin : 0));
  return (delaysMin.find(Boolean) ?? 0) * MS_PER_MINUTE;
}
