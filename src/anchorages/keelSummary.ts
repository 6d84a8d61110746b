import { findShallowIntervals } from './groundings';
import { getHorizon, getKeelStatus, type KeelStatus } from './keelForecast';
import { computeClearanceM, type KeelSite } from './keelSite';

export interface KeelSummary {
  readonly status: KeelStatus;
  /** Zero unless afloat. */
  readonly clearanceM: number;
  /** The next touch while afloat, otherwise the next refloat. Null beyond the horizon. */
  readonly nextChangeMs: number | null;
}

/** What a list row shows. It never searches past the horizon, so its cost is bounded. */
export function summarizeKeel(site: KeelSite, timeMs: number): KeelSummary {
  const horizon = getHorizon(timeMs);
  const aground = findShallowIntervals(site, horizon, 0).at(0);
  const clearanceM = computeClearanceM(site, timeMs);
  const isAground = aground?.startMs === timeMs;
  const changeMs = (isAground ? aground.endMs : aground?.startMs) ?? horizon.endMs;
  return {
    status: getKeelStatus(site, clearanceM, isAground),
    clearanceM: isAground ? 0 : clearanceM,
    nextChangeMs: changeMs < horizon.endMs ? changeMs : null,
  };
}
