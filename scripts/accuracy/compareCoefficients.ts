import { computeCoefficient } from '@/tides/coefficient';
import { findTideExtremes } from '@/tides/extremes';
import type { TideModel } from '@/tides/tideModel';
import { MS_PER_HOUR } from '@/time/durations';
import { getDayInterval } from '@/time/zones';

import type { PublishedCoefficient } from './readOfficialTables';

export interface CoefficientComparison {
  readonly count: number;
  readonly exactCount: number;
  readonly maxDifference: number;
}

/** A high water this close to midnight can be published under either date. */
const MIDNIGHT_TOLERANCE_MS = MS_PER_HOUR / 4;

/** `published` is in time order, so each row is paired with the next high water of its date. */
export function compareCoefficients(
  brestModel: TideModel,
  published: readonly PublishedCoefficient[],
): CoefficientComparison {
  const usedCycleIndexes = new Set<number>();
  const differences = published.map(({ date, coefficient }) => {
    const { startMs, endMs } = getDayInterval(date, 'Europe/Paris');
    const highWater = findTideExtremes(brestModel, {
      startMs: startMs - MIDNIGHT_TOLERANCE_MS,
      endMs: endMs + MIDNIGHT_TOLERANCE_MS,
    }).find(({ kind, cycleIndex }) => kind === 'high' && !usedCycleIndexes.has(cycleIndex));
    if (!highWater) throw new Error(`More coefficients than high waters on ${date}`);
    usedCycleIndexes.add(highWater.cycleIndex);
    return Math.abs(computeCoefficient(highWater) - coefficient);
  });
  return {
    count: differences.length,
    exactCount: differences.filter((difference) => difference === 0).length,
    maxDifference: Math.max(0, ...differences),
  };
}
