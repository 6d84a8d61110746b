import { findReducedHeightRange } from '@/tides/allowance';
import { findThresholdWindows } from '@/tides/thresholds';
import { containsTime, type Interval } from '@/time/intervals';

import type { AccessWindow, BoatClearance, ClosedReason, WindowBasis } from './accessWindow';
import { findDayOpenings, type DayOpenings, type DayTriple } from './dayOpenings';
import type { Harbour } from './harbour';
import type { LocalDay } from './localDay';
import { getTideModel, type TideConditions } from './rules/applyRules';
import { getOutboundDelayMs } from './rules/lockings';

const MARGINAL_CLEARANCE_M = 0.1;

export interface AccessConditions extends TideConditions {
  readonly boat: BoatClearance;
}

export interface DayAccess extends DayOpenings {
  readonly day: LocalDay;
  /** The parts of `openings` in which the boat has enough water. */
  readonly windows: readonly AccessWindow[];
}

export function computeDayAccess(
  harbour: Harbour,
  days: DayTriple,
  conditions: AccessConditions,
): DayAccess {
  const day = days[1];
  const { openings, constraints, hasTimes } = findDayOpenings(harbour, days, conditions);
  const windows = isOverDraughtLimit(harbour, conditions.boat)
    ? []
    : openings.flatMap((opening) => limitToDepth(opening, harbour, day, conditions));
  return { day, openings, constraints, hasTimes, windows };
}

export function isOverDraughtLimit({ maxDraughtM }: Harbour, boat: BoatClearance): boolean {
  return maxDraughtM !== undefined && boat.draughtM > maxDraughtM;
}

/** The height of tide that the boat needs, or null when the depth is not checked. */
export function computeRequiredHeightM(harbour: Harbour, boat: BoatClearance): number | null {
  return harbour.governingLevel && harbour.governingLevel.levelM + boat.draughtM + boat.marginM;
}

/** `timeMs` must lie in the day, outside its windows. */
export function findClosedReason(
  { openings, constraints }: DayAccess,
  timeMs: number,
): ClosedReason {
  const isAllowed = (intervals: readonly Interval[]): boolean =>
    intervals.some((interval) => containsTime(interval, timeMs));
  if (isAllowed(openings)) return 'depth';
  const brokenConstraint = constraints.find(({ intervals }) => !isAllowed(intervals));
  // Every rule allows the minute in which a locking starts, and a tide that was published shorter.
  return brokenConstraint?.reason ?? constraints[constraints.length - 1].reason;
}

function limitToDepth(
  opening: AccessWindow,
  harbour: Harbour,
  day: LocalDay,
  conditions: AccessConditions,
): AccessWindow[] {
  const requiredHeightM = computeRequiredHeightM(harbour, conditions.boat);
  if (requiredHeightM === null) return [opening];
  const { allowance } = conditions;
  const model = getTideModel(conditions, harbour.referencePointId);
  // A locking needs its depth until an outbound boat has been let out.
  const delayMs = opening.isLocking ? getOutboundDelayMs(harbour.rules) : 0;
  const period = { startMs: opening.startMs, endMs: opening.endMs + delayMs };
  return findThresholdWindows(model, period, requiredHeightM, allowance)
    .filter(
      ({ startMs, endMs }) =>
        !opening.isLocking || (startMs < opening.endMs && endMs === period.endMs),
    )
    .map(({ startMs, endMs }) => ({ startMs, endMs: endMs - delayMs }))
    .map((interval) => {
      const { maxHeightM } = findReducedHeightRange(model, interval, allowance);
      const isShorter = interval.startMs > opening.startMs || interval.endMs < opening.endMs;
      const isDepthLimited = isShorter && !opening.isLocking && opening.basis !== 'level';
      return {
        startMs: interval.startMs,
        endMs: interval.endMs,
        basis: isDepthLimited ? getLimitedBasis(interval, opening, day) : opening.basis,
        isLocking: opening.isLocking,
        isMarginal: maxHeightM < requiredHeightM + MARGINAL_CLEARANCE_M,
        isDepthLimited,
      };
    });
}

/** A shortened window is no longer the published one, and is approximate if a rule sets an end. */
function getLimitedBasis(interval: Interval, opening: AccessWindow, day: LocalDay): WindowBasis {
  const keepsEdge =
    (interval.startMs === opening.startMs && opening.startMs > day.startMs) ||
    (interval.endMs === opening.endMs && opening.endMs < day.endMs);
  return opening.basis === 'rule' && keepsEdge ? 'rule' : 'level';
}
