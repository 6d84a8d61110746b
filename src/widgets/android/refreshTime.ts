import { MS_PER_MINUTE } from '@/time/durations';

import type { WidgetEntry, WidgetRow } from '../widgetEntry';

const MAX_REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;
/** Android may deliver an inexact alarm this late. */
const MAX_ALARM_DELAY_MS = 10 * MS_PER_MINUTE;

/** True when the drawing may outlast the window. The row then reads "Closes", not "Open". */
export function isClosing(row: WidgetRow): boolean {
  return row.timeMs >= getClosingStartMs(row);
}

/** Returns the next instant at which the widget's text changes, at most 15 minutes ahead. */
export function getNextRefreshMs(entry: WidgetEntry, nowMs: number): number {
  const changesMs = (entry.kind === 'harbours' ? entry.rows : [])
    .flatMap((row) => [getClosingStartMs(row), row.span.endMs, row.snapshot.validUntilMs])
    .filter((timeMs) => timeMs > nowMs);
  return Math.min(nowMs + MAX_REFRESH_INTERVAL_MS, ...changesMs);
}

function getClosingStartMs({ phrase, span }: WidgetRow): number {
  const hasClosingTime = phrase.status === 'open' && phrase.timeOffsetMin !== null;
  return hasClosingTime ? span.endMs - MAX_ALARM_DELAY_MS : Infinity;
}
