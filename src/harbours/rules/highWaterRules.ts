import { computeCoefficient } from '@/tides/coefficient';
import { findTideExtremes, type TideExtreme } from '@/tides/extremes';
import type { TideModel } from '@/tides/tideModel';
import { floorToMinute, MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { mergeIntervals, roundIntervalsInward, type Interval } from '@/time/intervals';
import { getWallMinute } from '@/time/zones';

import { getRuleMinute } from './clockRules';
import { selectTier } from './coefficientTiers';
import { createLockingMinute } from './lockings';
import type { RuleOfKind } from './ruleSchema';

interface Tide extends Interval {
  readonly highWater: TideExtreme;
}

/** The longest time between two low waters, and between the peaks of a double high water. */
const MAX_CYCLE_MS = 17 * MS_PER_HOUR;
const MAX_PEAK_SPREAD_MS = 5 * MS_PER_HOUR;

/** A double high water gives the overlap of the windows from both of its peaks. */
export function findOffsetWindows(
  rule: RuleOfKind<'highWaterOffsets'>,
  model: TideModel,
  period: Interval,
): Interval[] {
  const tiers = rule.byCoefficient;
  const allOffsets = [rule, ...(tiers ?? [])];
  const highWaters = findHighWaters(model, {
    startMs: period.startMs - Math.max(...allOffsets.map((o) => o.afterHwMin)) * MS_PER_MINUTE,
    endMs: period.endMs + Math.max(...allOffsets.map((o) => o.beforeHwMin)) * MS_PER_MINUTE,
  });
  const windows = highWaters.map((highWater) => {
    const { beforeHwMin, afterHwMin } = tiers
      ? selectTier<(typeof allOffsets)[number]>(rule, tiers, computeCoefficient(highWater))
      : rule;
    return {
      startMs: highWater.lastPeakMs - beforeHwMin * MS_PER_MINUTE,
      endMs: highWater.firstPeakMs + afterHwMin * MS_PER_MINUTE,
    };
  });
  return roundIntervalsInward(mergeIntervals(windows));
}

/** A double high water counts from its first peak, because a boat that is early can wait. */
export function findHighWaterLockings(
  { offsetsMin }: RuleOfKind<'highWaterLockings'>,
  model: TideModel,
  period: Interval,
): Interval[] {
  const highWaters = findHighWaters(model, {
    startMs: period.startMs - Math.max(...offsetsMin) * MS_PER_MINUTE,
    endMs: period.endMs - Math.min(...offsetsMin) * MS_PER_MINUTE + MAX_PEAK_SPREAD_MS,
  });
  return mergeIntervals(
    highWaters.flatMap(({ firstPeakMs }) =>
      offsetsMin.map((offsetMin) => createLockingMinute(firstPeakMs + offsetMin * MS_PER_MINUTE)),
    ),
  );
}

export function findTidesFromCoefficient(
  { minCoefficient }: RuleOfKind<'minCoefficient'>,
  model: TideModel,
  period: Interval,
): Interval[] {
  return mergeIntervals(
    listTides(model, period).filter((tide) => computeCoefficient(tide.highWater) >= minCoefficient),
  );
}

export function findTidesWithinHours(
  { hours }: RuleOfKind<'highWaterHours'>,
  model: TideModel,
  period: Interval,
  timeZone: string,
): Interval[] {
  const [startMin, endMin] = hours.map(getRuleMinute);
  const tides = listTides(model, period).filter(({ highWater }) =>
    [highWater.firstPeakMs, highWater.lastPeakMs]
      .map((peakMs) => getWallMinute(peakMs, timeZone))
      .every((wallMinute) => wallMinute >= startMin && wallMinute < endMin),
  );
  return mergeIntervals(tides);
}

/** Returns adjoining tides that cover `period`, each from low water to low water. */
export function listTides(model: TideModel, period: Interval): Tide[] {
  const extremes = findTideExtremes(model, {
    startMs: period.startMs - MAX_CYCLE_MS,
    endMs: period.endMs + MAX_CYCLE_MS,
  });
  return extremes.slice(1, -1).flatMap((highWater, index) => {
    if (highWater.kind !== 'high') return [];
    const [startMs, endMs] = [extremes[index], extremes[index + 2]].map(({ timeMs }) =>
      floorToMinute(timeMs),
    );
    return { startMs, endMs, highWater };
  });
}

function findHighWaters(model: TideModel, period: Interval): TideExtreme[] {
  return findTideExtremes(model, period).filter((extreme) => extreme.kind === 'high');
}
