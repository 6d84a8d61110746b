import { MS_PER_MINUTE } from '@/time/durations';

import type { WidgetEntry, WidgetRow } from '../widgetEntry';

const MAX_REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;
/** Android may deliver an inexact alarm this late. */
const MAX_ALARM_DELAY_MS = 10 * MS_PER_MINUTE;

/** True when the drawing may outlast the window. The row then reads "Closes", not "Open". */
export function isClosing({ phrase, span, timeMs }: WidgetRow): boolean {
  return phrase.status === 'open' && span.endMs - timeMs <= MAX_ALARM_DELAY_MS;
}

/** Returns the next instant at which the widget's text changes, at most 15 minutes ahead. */
export function getNextRefreshMs(entry: WidgetEntry, nowMs: number): number {
  const changesMs = (entry.kind === 'harbours' ? entry.rows : []).flatMap((row) => [
    row.phrase.status === 'open' && !isClosing(row)
      ? row.span.endMs - MAX_ALARM_DELAY_MS
      : row.span.endMs,
    row.snapshot.validUntilMs,
  ]);
  return Math.min(nowMs + MAX_REFRESH_INTERVAL_MS, ...changesMs);
}
