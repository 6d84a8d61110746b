import type { LowWaterAllowance } from '@/tides/allowance';
import { computeCoefficient } from '@/tides/coefficient';
import { findThresholdWindows, findWindowsBelow } from '@/tides/thresholds';
import type { TideModel } from '@/tides/tideModel';
import { MS_PER_HOUR } from '@/time/durations';
import { hasOverlap, intersectIntervals, mergeIntervals, type Interval } from '@/time/intervals';

import { selectTier } from './coefficientTiers';
import { listTides } from './highWaterRules';
import type { RuleOfKind } from './ruleSchema';

type GateHeights = Pick<RuleOfKind<'gateHeights'>, 'openLevel' | 'closeLevel'>;

/** The tide passes from one gate height to the other within this time, or not at all. */
const MAX_TRANSIT_MS = 6 * MS_PER_HOUR;

export function findGateWindows(
  rule: RuleOfKind<'gateHeights'>,
  model: TideModel,
  period: Interval,
  allowance: LowWaterAllowance | null,
): Interval[] {
  function findWindows(heights: GateHeights): Interval[] {
    const windows = findWindowsBetweenHeights(heights, model, period, null);
    // Lower water can reopen a gate by dipping under its opening height; that is never counted.
    return allowance
      ? intersectIntervals(windows, findWindowsBetweenHeights(heights, model, period, allowance))
      : windows;
  }

  const tiers = rule.byCoefficient;
  if (!tiers) return findWindows(rule);
  const tides = listTides(model, period).filter((tide) => hasOverlap(tide, period));
  const tideTiers = tides.map(({ highWater }) =>
    selectTier<GateHeights>(rule, tiers, computeCoefficient(highWater)),
  );
  return mergeIntervals(
    [...new Set(tideTiers)].flatMap((heights) =>
      intersectIntervals(
        findWindows(heights),
        tides.filter((_, index) => tideTiers[index] === heights),
      ),
    ),
  );
}

export function findLevelBandWindows(
  { minLevel, maxLevel }: RuleOfKind<'levelBand'>,
  model: TideModel,
  period: Interval,
  allowance: LowWaterAllowance | null,
): Interval[] {
  return intersectIntervals(
    minLevel ? findThresholdWindows(model, period, minLevel.heightM, allowance) : [period],
    maxLevel ? findWindowsBelow(model, period, maxLevel.heightM) : [period],
  );
}

/**
 * The gate opens when the tide rises through `openLevel` and shuts when it falls through
 * `closeLevel`. A tide that does not reach both gives no window.
 */
function findWindowsBetweenHeights(
  { openLevel, closeLevel }: GateHeights,
  model: TideModel,
  period: Interval,
  allowance: LowWaterAllowance | null,
): Interval[] {
  const openM = openLevel.heightM;
  const closeM = closeLevel.heightM;
  if (openM === closeM) return findThresholdWindows(model, period, openM, allowance);
  const span = { startMs: period.startMs - MAX_TRANSIT_MS, endMs: period.endMs + MAX_TRANSIT_MS };
  const aboveOpen = findThresholdWindows(model, span, openM, allowance);
  const aboveClose = findThresholdWindows(model, span, closeM, allowance);
  const windows = aboveOpen.flatMap((opened) => {
    const untilShut = aboveClose.find((interval) => hasOverlap(interval, opened));
    if (!untilShut) return [];
    // Clipped at the span, `opened` shows no rise through `openLevel`: the gate may have shut.
    const startMs = opened.startMs > span.startMs ? opened.startMs : untilShut.startMs;
    return [{ startMs, endMs: untilShut.endMs }];
  });
  return mergeIntervals([...windows, ...intersectIntervals(aboveOpen, aboveClose)]);
}
