import type { Locale } from '@/i18n/locale';
import { MS_PER_MINUTE } from '@/time/durations';
import { intersectIntervals, type Interval } from '@/time/intervals';

import type { Phrase, SnapshotHarbour, WidgetSnapshot } from './snapshot';

/** One harbour at one instant. */
export interface WidgetRow {
  readonly harbour: SnapshotHarbour;
  readonly snapshot: WidgetSnapshot;
  readonly timeMs: number;
  readonly phrase: Phrase;
  /** The period for which `phrase` holds. */
  readonly span: Interval;
  readonly timeText: string | null;
  readonly allowanceText: string | null;
}

export interface WidgetMessage {
  readonly kind: 'locked' | 'noFavourites' | 'outdated';
  readonly text: string;
  /** Null opens the app where it was. */
  readonly url: string | null;
  readonly harbourName?: string;
}

export type WidgetEntry =
  { readonly kind: 'harbours'; readonly rows: readonly WidgetRow[] } | WidgetMessage;

/**
 * Returns what a widget shows at `timeMs`: a lookup, with no tide or access logic.
 * targets/_shared/AccessEntry.swift does the same on Apple's platforms.
 */
export function getWidgetEntry(
  snapshot: WidgetSnapshot | null,
  timeMs: number,
  locale: Locale,
): WidgetEntry {
  if (snapshot === null) {
    const text = locale.i18n.getFixedT(null, 'widgets')('message.outdated');
    return { kind: 'outdated', text, url: null };
  }
  if (timeMs >= snapshot.expiresMs) {
    return { kind: 'locked', ...snapshot.lockedMessage, harbourName: snapshot.harbours[0]?.name };
  }
  if (snapshot.harbours.length === 0) {
    return { kind: 'noFavourites', ...snapshot.noFavouritesMessage };
  }
  const rows = snapshot.harbours.flatMap(
    (harbour) => findRow(snapshot, harbour, timeMs, locale) ?? [],
  );
  if (rows.length < snapshot.harbours.length || timeMs >= snapshot.validUntilMs) {
    return { kind: 'outdated', ...snapshot.outdatedMessage };
  }
  return { kind: 'harbours', rows };
}

/** Returns the open spans that overlap `period`, clipped to it. */
export function listOpenSpans({ snapshot, harbour }: WidgetRow, period: Interval): Interval[] {
  const openSpans = harbour.spanPhraseIndexes.flatMap((phraseIndex, spanIndex) =>
    snapshot.phrases[phraseIndex].status === 'open' ? getSpan(snapshot, harbour, spanIndex) : [],
  );
  return intersectIntervals(openSpans, [period]);
}

/** "Open until 09:51" from `phrase.label`, or "Until 09:51" from `phrase.shortLabel`. */
export function appendTime(label: string, { timeText }: WidgetRow): string {
  return timeText === null ? label : `${label} ${timeText}`;
}

/** The row as one sentence, for screen readers. */
export function describeRow(row: WidgetRow, label = row.phrase.label): string {
  const parts = [row.harbour.name, appendTime(label, row), row.allowanceText];
  return parts.filter((part) => part !== null).join(', ');
}

function findRow(
  snapshot: WidgetSnapshot,
  harbour: SnapshotHarbour,
  timeMs: number,
  { formatter }: Locale,
): WidgetRow | null {
  const offsetMin = (timeMs - snapshot.startMs) / MS_PER_MINUTE;
  const spanIndex = harbour.spanEndsMin.findIndex((endMin) => endMin > offsetMin);
  const phrase: Phrase | undefined = snapshot.phrases[harbour.spanPhraseIndexes[spanIndex]];
  if (offsetMin < 0 || phrase === undefined) return null;

  const span = getSpan(snapshot, harbour, spanIndex);
  const eventMs =
    phrase.timeOffsetMin === null ? null : span.endMs + phrase.timeOffsetMin * MS_PER_MINUTE;
  const { allowance } = snapshot;
  const hasAllowance = allowance && timeMs < allowance.endMs && phrase.status !== 'noTimes';
  return {
    harbour,
    snapshot,
    timeMs,
    phrase,
    span,
    timeText: eventMs === null ? null : formatter.formatDayTime(eventMs, harbour.timeZone, timeMs),
    allowanceText: hasAllowance ? allowance.text : null,
  };
}

function getSpan(snapshot: WidgetSnapshot, harbour: SnapshotHarbour, spanIndex: number): Interval {
  return {
    startMs: snapshot.startMs + (harbour.spanEndsMin[spanIndex - 1] ?? 0) * MS_PER_MINUTE,
    endMs: snapshot.startMs + harbour.spanEndsMin[spanIndex] * MS_PER_MINUTE,
  };
}
