import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { hasOverlap, type Interval } from '@/time/intervals';

import { isSameSubject, type Alert, type AlertSubject } from './alert';
import type { AlertTarget } from './alertTarget';
import type { AlertEvent, EventSource } from './eventSource';

/** As far ahead as the anchorage page looks. */
const MAX_SEARCH_MS = 48 * MS_PER_HOUR;
/** Half a tide. An alert follows no interval that is further than this from its event. */
const MAX_INTERVAL_REACH_MS = 6 * MS_PER_HOUR;

/** Returns the next event of each kind that the user can choose for `target`. */
export function listTargetEvents(
  target: AlertTarget,
  source: EventSource,
  nowMs: number,
): AlertEvent[] {
  const events = source
    .findEvents(getTargetPeriod(target, nowMs))
    .filter(({ timeMs }) => timeMs > nowMs);
  return events.filter((event) => event === events.find(({ kind }) => kind === event.kind));
}

/** Returns the finite part of the event's interval that identifies it after a change. */
export function getOriginalInterval({ interval, timeMs }: AlertEvent): Interval {
  return {
    startMs: Math.max(interval.startMs, timeMs - MAX_INTERVAL_REACH_MS),
    endMs: Math.min(interval.endMs, timeMs + MAX_INTERVAL_REACH_MS),
  };
}

export function isAlertForEvent(alert: Alert, subject: AlertSubject, event: AlertEvent): boolean {
  return (
    alert.eventKind === event.kind &&
    hasOverlap(alert.originalInterval, event.interval) &&
    isSameSubject(alert.subject, subject)
  );
}

/** Returns the alert's event under the current inputs, or null when it has gone or passed. */
export function findFollowedEvent(
  alert: Alert,
  source: EventSource,
  nowMs: number,
): AlertEvent | null {
  const events = source.findEvents(alert.originalInterval);
  return events.find(({ kind, timeMs }) => kind === alert.eventKind && timeMs > nowMs) ?? null;
}

/** With less water, the boat can touch at an earlier low water than the one the alert was set for. */
export function findEarlierTouches(alert: Alert, source: EventSource, nowMs: number): AlertEvent[] {
  const { startMs } = alert.originalInterval;
  if (alert.eventKind !== 'touch' || startMs <= nowMs) return [];
  return source
    .findEvents({ startMs: nowMs, endMs: startMs })
    .filter(({ kind, timeMs }) => kind === 'touch' && timeMs > nowMs)
    .filter(({ interval }) => !hasOverlap(interval, alert.originalInterval));
}

function getTargetPeriod(target: AlertTarget, nowMs: number): Interval {
  if (target.kind === 'anchorage') return { startMs: nowMs, endMs: nowMs + MAX_SEARCH_MS };
  const interval = target.kind === 'harbour' ? target.window : target.departure;
  // Either end is infinite at a lock that stays open.
  const startMs = [interval.startMs, interval.endMs - MS_PER_MINUTE].find(Number.isFinite) ?? nowMs;
  return { startMs, endMs: Math.min(interval.endMs, startMs + MAX_SEARCH_MS) };
}
