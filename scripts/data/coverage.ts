import { REGIONS } from '@/geo/regions';
import type { Harbour } from '@/harbours/harbour';

interface Coverage {
  readonly records: number;
  readonly withTimes: number;
  /** Of those with times, the harbours whose windows take the draught into account. */
  readonly depthChecked: number;
  readonly withPhone: number;
  readonly sourcedPosition: number;
}

/** Counts of each region, then of all regions under `total`. */
export function computeCoverage(harbours: readonly Harbour[]): Record<string, Coverage> {
  const regionEntries = REGIONS.map((region) => [
    region,
    countHarbours(harbours.filter((harbour) => harbour.region === region)),
  ]);
  return { ...Object.fromEntries(regionEntries), total: countHarbours(harbours) };
}

function countHarbours(harbours: readonly Harbour[]): Coverage {
  const timedHarbours = harbours.filter((harbour) => harbour.noTimesReason === null);
  return {
    records: harbours.length,
    withTimes: timedHarbours.length,
    depthChecked: timedHarbours.filter((harbour) => harbour.governingLevel).length,
    withPhone: harbours.filter((harbour) => harbour.phone).length,
    sourcedPosition: harbours.filter(({ sources }) =>
      sources.some((source) => source.fields.includes('position')),
    ).length,
  };
}
