import { createAccessCalculator } from '@/harbours/accessCalculator';
import type { Harbour } from '@/harbours/harbour';
import type { TideCatalogue } from '@/tides/catalogue';
import { MS_PER_MINUTE } from '@/time/durations';
import { hasOverlap, type Interval } from '@/time/intervals';
import { convertWallTime } from '@/time/zones';

import { parseCalendar } from '../calendarImport/parseCalendar';

/** Shallow enough that the gate, not the depth, sets the window. */
const BOAT = { draughtM: 0.8, marginM: 0.2 };

interface CalendarComparison {
  readonly publishedCount: number;
  /** Published windows that no computed window overlaps. */
  readonly missedCount: number;
  /** Computed windows that no published window overlaps. Each is a false opening. */
  readonly extraCount: number;
  /** Over both edges of every paired window. Null when none is paired. */
  readonly edgeErrors: EdgeErrors | null;
}

interface EdgeErrors {
  readonly medianMin: number;
  readonly p95Min: number;
  /** The computed window starts earlier or ends later than the published one. Otherwise 0. */
  readonly openTooLongP95Min: number;
  readonly openTooLongMaxMin: number;
}

/** Compares the harbour's rule with a published calendar, from its first to its last window. */
export function compareCalendar(
  harbour: Harbour,
  calendarText: string,
  catalogue: TideCatalogue,
): CalendarComparison {
  if (harbour.noTimesReason) {
    throw new Error(`Harbour "${harbour.id}" has no times to compare (${harbour.noTimesReason})`);
  }
  const published = parseCalendar(calendarText, false).entries.map(
    ({ date, openMin, closeMin }) => ({
      startMs: convertWallTime(date, openMin, harbour.timeZone),
      endMs: convertWallTime(date, closeMin ?? openMin, harbour.timeZone),
    }),
  );
  const period = { startMs: published[0].startMs, endMs: published[published.length - 1].endMs };
  const calculator = createAccessCalculator({ boat: BOAT, catalogue, allowance: null });
  // An imported calendar would replace the rule that is being measured.
  const computed = calculator.findAccessWindows({ ...harbour, calendar: null }, period);
  return compareWindows(published, computed);
}

export function formatComparison(comparison: CalendarComparison): string {
  const { publishedCount, missedCount, extraCount, edgeErrors } = comparison;
  const counts = `Windows: ${publishedCount} published, ${missedCount} missed, ${extraCount} extra`;
  if (!edgeErrors) return counts;
  const { medianMin, p95Min, openTooLongP95Min, openTooLongMaxMin } = edgeErrors;
  return [
    counts,
    `Error: median ${medianMin} min, p95 ${p95Min} min`,
    `Open too long: p95 ${openTooLongP95Min} min, maximum ${openTooLongMaxMin} min`,
  ].join('\n');
}

/** Both lists must be in time order and cover the same period. */
export function compareWindows(
  published: readonly Interval[],
  computed: readonly Interval[],
): CalendarComparison {
  const excessesByWindow = published.map((window) => listEdgeExcessesMin(window, computed));
  const excessesMin = excessesByWindow.flat();
  const errorsMin = excessesMin.map(Math.abs);
  const openTooLongMin = excessesMin.map((excessMin) => Math.max(excessMin, 0));
  return {
    publishedCount: published.length,
    missedCount: excessesByWindow.filter((excesses) => excesses.length === 0).length,
    extraCount: computed.filter((window) => !published.some((other) => hasOverlap(window, other)))
      .length,
    edgeErrors:
      excessesMin.length === 0
        ? null
        : {
            medianMin: computePercentile(errorsMin, 50),
            p95Min: computePercentile(errorsMin, 95),
            openTooLongP95Min: computePercentile(openTooLongMin, 95),
            openTooLongMaxMin: computePercentile(openTooLongMin, 100),
          },
  };
}

/** The minutes by which the computed opening exceeds `published` at its start and at its end. */
function listEdgeExcessesMin(published: Interval, computed: readonly Interval[]): number[] {
  const overlapping = computed.filter((window) => hasOverlap(window, published));
  if (overlapping.length === 0) return [];
  return [
    published.startMs - overlapping[0].startMs,
    overlapping[overlapping.length - 1].endMs - published.endMs,
  ].map((excessMs) => excessMs / MS_PER_MINUTE);
}

/** Nearest-rank percentile. */
function computePercentile(values: readonly number[], percent: number): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  return sortedValues[Math.ceil((percent * values.length) / 100) - 1];
}
