import brestSemidiurnal from '../../data/coefficient-constants.json';
import { findCycleExtreme, type TideExtreme } from './extremes';
import { createTideModel } from './tideModel';

export const MIN_COEFFICIENT = 20;
export const MAX_COEFFICIENT = 120;

export interface CoefficientPeak {
  readonly kind: 'springs' | 'neaps';
  readonly cycleIndex: number;
}

const BREST_MODEL = createTideModel({
  region: 'atlantic_fr',
  z0M: 0,
  nodalProfile: 'iho',
  amplitudesM: brestSemidiurnal.amplitudesM,
  phasesDeg: brestSemidiurnal.phasesDeg,
});

/** The French coefficient: the same tide's semidiurnal height at Brest, in % of the unit height. */
export function computeCoefficient({ cycleIndex }: Pick<TideExtreme, 'cycleIndex'>): number {
  const coefficient = Math.round(
    (100 * getBrestHeightM(cycleIndex)) / brestSemidiurnal.unitHeightM,
  );
  return Math.min(MAX_COEFFICIENT, Math.max(MIN_COEFFICIENT, coefficient));
}

/** Returns the first maximum or minimum of the coefficient at or after `firstCycleIndex`. */
export function findNextCoefficientPeak(firstCycleIndex: number): CoefficientPeak {
  const isRisingAfter = (index: number): boolean =>
    getBrestHeightM(index + 1) > getBrestHeightM(index);
  const wasRising = isRisingAfter(firstCycleIndex - 1);
  let cycleIndex = firstCycleIndex;
  while (isRisingAfter(cycleIndex) === wasRising) cycleIndex++;
  return { kind: wasRising ? 'springs' : 'neaps', cycleIndex };
}

function getBrestHeightM(cycleIndex: number): number {
  return findCycleExtreme(BREST_MODEL, cycleIndex, 'high').heightM;
}
