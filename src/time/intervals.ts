import { ceilToMinute, floorToMinute } from './durations';

/** Half-open range of Unix milliseconds: `startMs` is included and `endMs` is not. */
export interface Interval {
  readonly startMs: number;
  readonly endMs: number;
}

export function containsTime(interval: Interval, timeMs: number): boolean {
  return interval.startMs <= timeMs && timeMs < interval.endMs;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function getDurationMs(interval: Interval): number {
  return interval.endMs - interval.startMs;
}

export function shiftInterval({ startMs, endMs }: Interval, offsetMs: number): Interval {
  return { startMs: startMs + offsetMs, endMs: endMs + offsetMs };
}

/** Returns the union as sorted, disjoint intervals. Adjacent intervals are joined. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const sorted = intervals.filter(isNonEmpty).sort((a, b) => a.startMs - b.startMs);
  const merged: Interval[] = [];
  for (const { startMs, endMs } of sorted) {
    const last = merged[merged.length - 1];
    if (last && startMs <= last.endMs) {
      merged[merged.length - 1] = { startMs: last.startMs, endMs: Math.max(last.endMs, endMs) };
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

/** Both lists must be sorted and disjoint. Each result keeps the other fields of `first`. */
export function intersectIntervals<T extends Interval>(
  first: readonly T[],
  second: readonly Interval[],
): T[] {
  const intersections: T[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const startMs = Math.max(first[firstIndex].startMs, second[secondIndex].startMs);
    const endMs = Math.min(first[firstIndex].endMs, second[secondIndex].endMs);
    if (startMs < endMs) intersections.push({ ...first[firstIndex], startMs, endMs });
    if (first[firstIndex].endMs < second[secondIndex].endMs) firstIndex++;
    else secondIndex++;
  }
  return intersections;
}

/** Both lists must be sorted and disjoint. Each result keeps the other fields of `intervals`. */
export function subtractIntervals<T extends Interval>(
  intervals: readonly T[],
  removed: readonly Interval[],
): T[] {
  const gapStartsMs = [-Infinity, ...removed.map((interval) => interval.endMs)];
  const gaps = gapStartsMs.map((startMs, index) => ({
    startMs,
    endMs: removed[index]?.startMs ?? Infinity,
  }));
  return intersectIntervals(intervals, gaps);
}

/** Shrinks each interval to whole minutes and drops those that become empty. */
export function roundIntervalsInward<T extends Interval>(intervals: readonly T[]): T[] {
  return intervals
    .map((interval) => ({
      ...interval,
      startMs: ceilToMinute(interval.startMs),
      endMs: floorToMinute(interval.endMs),
    }))
    .filter(isNonEmpty);
}

function isNonEmpty(interval: Interval): boolean {
  return interval.startMs < interval.endMs;
}
