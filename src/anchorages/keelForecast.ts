import { findReducedHeightRange } from '@/tides/allowance';
import { findTideState } from '@/tides/extremes';
import { predictHeight } from '@/tides/heights';
import { MS_PER_DAY } from '@/time/durations';
import { containsTime, getDurationMs, hasOverlap, type Interval } from '@/time/intervals';

import {
  findGroundings,
  findShallowIntervals,
  getGroundingInterval,
  type Grounding,
} from './groundings';
import { computeClearanceM, type KeelSite } from './keelSite';

/** How far ahead of an instant a touch is reported. */
const FORECAST_HORIZON_MS = 2 * MS_PER_DAY;

/** A longer grounding misses at least one day's tides: the boat is neaped. */
const MAX_UNNEAPED_DURATION_MS = MS_PER_DAY;

const TOUCH_TOLERANCE_M = 0.001;

/** The searches for one period, done once so that moving the cursor within it is cheap. */
export interface KeelForecast {
  readonly site: KeelSite;
  readonly period: Interval;
  /** These and `belowMarginIntervals` reach one horizon past the end of `period`. */
  readonly groundings: readonly Grounding[];
  readonly belowMarginIntervals: readonly Interval[];
}

export type KeelStatus = 'afloat' | 'aground' | 'dry';

export interface KeelState {
  readonly timeMs: number;
  readonly status: KeelStatus;
  /** Zero unless afloat. */
  readonly clearanceM: number;
  /** The rise of tide that the boat needs to float. Zero while the keel only just touches. */
  readonly missingRiseM: number;
  /** Zero when dry. */
  readonly depthM: number;
  readonly isRising: boolean;
  /** The current grounding, or the next one within the horizon. */
  readonly grounding: Grounding | null;
  /** The touch that follows `grounding`, within the horizon. */
  readonly followingTouchMs: number | null;
  /** The current or next interval with less than the margin, within the horizon. */
  readonly belowMargin: Interval | null;
}

interface DepthOutlook {
  readonly minDepthM: number;
  readonly maxDepthM: number;
  /** The least sounding at the start of the 24 hours that keeps the margin throughout them. */
  readonly minAnchoringDepthM: number;
}

export function createKeelForecast(site: KeelSite, period: Interval): KeelForecast {
  const searchPeriod = { startMs: period.startMs, endMs: period.endMs + FORECAST_HORIZON_MS };
  return {
    site,
    period,
    groundings: findGroundings(site, searchPeriod),
    belowMarginIntervals: findShallowIntervals(site, searchPeriod, site.marginM),
  };
}

export function getHorizon(timeMs: number): Interval {
  return { startMs: timeMs, endMs: timeMs + FORECAST_HORIZON_MS };
}

/** `timeMs` must lie in the forecast's period. */
export function computeKeelState(forecast: KeelForecast, timeMs: number): KeelState {
  const { site, belowMarginIntervals } = forecast;
  const groundings = listUpcomingGroundings(forecast, timeMs);
  const clearanceM = computeClearanceM(site, timeMs);
  const isAground = groundings.map(getGroundingInterval).some((span) => containsTime(span, timeMs));
  return {
    timeMs,
    status: getKeelStatus(site, clearanceM, isAground),
    clearanceM: isAground ? 0 : clearanceM,
    missingRiseM: clearanceM < -TOUCH_TOLERANCE_M ? -clearanceM : 0,
    depthM: Math.max(0, clearanceM + site.draughtM),
    isRising: findTideState(site.model, timeMs).isRising,
    grounding: groundings.at(0) ?? null,
    followingTouchMs: groundings.at(1)?.touchMs ?? null,
    belowMargin: belowMarginIntervals.find((span) => hasOverlap(span, getHorizon(timeMs))) ?? null,
  };
}

/** `isAground` comes from the rounded intervals, so that the status agrees with the shown times. */
export function getKeelStatus(site: KeelSite, clearanceM: number, isAground: boolean): KeelStatus {
  if (!isAground) return 'afloat';
  return clearanceM + site.draughtM > 0 ? 'aground' : 'dry';
}

/** Returns the first current or upcoming grounding that lasts over 24 hours. */
export function findNeaping(forecast: KeelForecast, timeMs: number): Grounding | null {
  const neaping = listUpcomingGroundings(forecast, timeMs).find(
    (grounding) => getDurationMs(getGroundingInterval(grounding)) > MAX_UNNEAPED_DURATION_MS,
  );
  return neaping ?? null;
}

/** Covers the 24 hours from `timeMs`. */
export function computeDepthOutlook(site: KeelSite, timeMs: number): DepthOutlook {
  const period = { startMs: timeMs, endMs: timeMs + MS_PER_DAY };
  const { minHeightM, maxHeightM } = findReducedHeightRange(site.model, period, site.allowance);
  // The starting level is unreduced, as for a sounding, so that an allowance adds to the fall.
  const fallM = predictHeight(site.model, timeMs) - minHeightM;
  return {
    minDepthM: Math.max(0, site.bottomBelowDatumM + minHeightM),
    maxDepthM: Math.max(0, site.bottomBelowDatumM + maxHeightM),
    minAnchoringDepthM: site.draughtM + site.marginM + Math.max(0, fallM),
  };
}

function listUpcomingGroundings({ groundings }: KeelForecast, timeMs: number): Grounding[] {
  const horizon = getHorizon(timeMs);
  return groundings.filter((grounding) => hasOverlap(getGroundingInterval(grounding), horizon));
}
