import { computeCoefficient } from '@/tides/coefficient';
import { findCycleExtreme, findTideExtremes, type TideExtreme } from '@/tides/extremes';
import type { TideModel } from '@/tides/tideModel';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { mergeIntervals, roundIntervalsInward, type Interval } from '@/time/intervals';
import { getWallMinute } from '@/time/zones';

import { getRuleMinute } from './clockRules';
import { selectTier } from './coefficientTiers';
import { createLockingMinute } from './lockings';
import type { RuleOfKind } from './ruleSchema';

/** The longest flood or ebb, and the longest time between the peaks of a double high water. */
const MAX_HALF_CYCLE_MS = 10 * MS_PER_HOUR;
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
  return findTides(model, period, (highWater) => computeCoefficient(highWater) >= minCoefficient);
}

export function findTidesWithinHours(
  { hours }: RuleOfKind<'highWaterHours'>,
  model: TideModel,
  period: Interval,
  timeZone: string,
): Interval[] {
  const [startMin, endMin] = hours.map(getRuleMinute);
  return findTides(model, period, ({ firstPeakMs, lastPeakMs }) =>
    [firstPeakMs, lastPeakMs]
      .map((peakMs) => getWallMinute(peakMs, timeZone))
      .every((wallMinute) => wallMinute >= startMin && wallMinute < endMin),
  );
}

/** Returns the tides, each from low water to low water, whose high water is accepted. */
export function findTides(
  model: TideModel,
  period: Interval,
  isAccepted: (highWater: TideExtreme) => boolean,
): Interval[] {
  const highWaters = findHighWaters(model, {
    startMs: period.startMs - MAX_HALF_CYCLE_MS,
    endMs: period.endMs + MAX_HALF_CYCLE_MS,
  });
  const tides = highWaters.filter(isAccepted).map(({ cycleIndex }) => ({
    startMs: findCycleExtreme(model, cycleIndex - 1, 'low').timeMs,
    endMs: findCycleExtreme(model, cycleIndex, 'low').timeMs,
  }));
  return roundIntervalsInward(mergeIntervals(tides));
}

function findHighWaters(model: TideModel, period: Interval): TideExtreme[] {
  return findTideExtremes(model, period).filter((extreme) => extreme.kind === 'high');
}
