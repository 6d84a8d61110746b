import type { LowWaterAllowance } from '@/tides/allowance';
import type { TideCatalogue } from '@/tides/catalogue';
import type { TideModel } from '@/tides/tideModel';
import { findDaylightIntervals } from '@/time/daylight';
import { intersectIntervals, roundIntervalsInward, type Interval } from '@/time/intervals';

import type { ClosedReason } from '../accessWindow';
import type { Harbour } from '../harbour';
import type { LocalDay } from '../localDay';
import { findClockLockings, findDaysOutsideClosure, findServiceHours } from './clockRules';
import { findGateWindows, findLevelBandWindows } from './heightRules';
import {
  findHighWaterLockings,
  findOffsetWindows,
  findTidesFromCoefficient,
  findTidesWithinHours,
} from './highWaterRules';
import type { Rule } from './ruleSchema';
import { getHighWaterPointId } from './ruleTraits';

export interface TideConditions {
  readonly catalogue: Pick<TideCatalogue, 'getModel'>;
  readonly allowance: LowWaterAllowance | null;
}

interface RuleScope extends TideConditions {
  readonly harbour: Harbour;
  /** A rule's intervals are exact within this period and may extend beyond it. */
  readonly period: Interval;
  /** The days that `period` overlaps. */
  readonly days: readonly LocalDay[];
}

/** The intervals that one rule allows, and the reason to give outside them. */
export interface Constraint {
  readonly reason: ClosedReason;
  readonly intervals: readonly Interval[];
}

interface RuleOutcome {
  readonly intervals: Interval[];
  readonly constraints: Constraint[];
}

/**
 * The order of evaluation, and of the reasons given. Rules that need no tide come first, so that
 * a harbour closed for the season costs no tide prediction.
 */
const REASONS_BY_KIND: Record<Rule['kind'], ClosedReason> = {
  closure: 'closure',
  continuousService: 'serviceHours',
  serviceHours: 'serviceHours',
  daylight: 'darkness',
  minCoefficient: 'neaps',
  highWaterHours: 'serviceHours',
  levelBand: 'levelBand',
  gateHeights: 'tide',
  highWaterOffsets: 'tide',
  highWaterLockings: 'betweenLockings',
  clockLockings: 'betweenLockings',
};
const KIND_ORDER = Object.keys(REASONS_BY_KIND);

/** Returns the part of the period that every rule allows. */
export function applyRules(rules: readonly Rule[], scope: RuleScope): RuleOutcome {
  const constraints: Constraint[] = [];
  let intervals = [{ startMs: scope.period.startMs, endMs: scope.period.endMs }];
  const orderedRules = [...rules].sort(
    (a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind),
  );
  for (const rule of orderedRules) {
    const allowed = intersectIntervals([scope.period], findRuleIntervals(rule, scope));
    const isNeaped = rule.kind === 'gateHeights' && allowed.length === 0;
    constraints.push({
      reason: isNeaped ? 'neaps' : REASONS_BY_KIND[rule.kind],
      intervals: allowed,
    });
    intervals = intersectIntervals(intervals, allowed);
    if (intervals.length === 0) break;
  }
  return { intervals, constraints };
}

export function getTideModel({ catalogue }: TideConditions, pointId: string | null): TideModel {
  const model = pointId === null ? null : catalogue.getModel(pointId);
  if (!model) throw new RangeError(`Unknown referencePointId "${pointId}"`);
  return model;
}

function findRuleIntervals(rule: Rule, scope: RuleScope): Interval[] {
  const { harbour, period, days, allowance } = scope;
  const getModel = (): TideModel =>
    getTideModel(scope, getHighWaterPointId(rule) ?? harbour.referencePointId);
  switch (rule.kind) {
    case 'continuousService':
      return [period];
    case 'closure':
      return findDaysOutsideClosure(rule, days);
    case 'serviceHours':
      return findServiceHours(rule, days);
    case 'clockLockings':
      return findClockLockings(rule, days);
    case 'daylight':
      return roundIntervalsInward(findDaylightIntervals(harbour, period));
    case 'minCoefficient':
      return findTidesFromCoefficient(rule, getModel(), period);
    case 'highWaterHours':
      return findTidesWithinHours(rule, getModel(), period, harbour.timeZone);
    case 'highWaterOffsets':
      return findOffsetWindows(rule, getModel(), period);
    case 'highWaterLockings':
      return findHighWaterLockings(rule, getModel(), period);
    case 'gateHeights':
      return findGateWindows(rule, getModel(), period, allowance);
    case 'levelBand':
      return findLevelBandWindows(rule, getModel(), period, allowance);
  }
}
