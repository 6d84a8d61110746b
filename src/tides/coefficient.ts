import brestSemidiurnal from '../../data/coefficient-constants.json';
import { findCycleExtreme, type TideExtreme } from './extremes';
import { createTideModel } from './tideModel';

const MIN_COEFFICIENT = 20;
const MAX_COEFFICIENT = 120;

const BREST_MODEL = createTideModel({
  region: 'atlantic_fr',
  z0M: 0,
  nodalProfile: 'iho',
  amplitudesM: brestSemidiurnal.amplitudesM,
  phasesDeg: brestSemidiurnal.phasesDeg,
});

/** The French coefficient: the same tide's semidiurnal height at Brest, in % of the unit height. */
export function computeCoefficient({ cycleIndex }: Pick<TideExtreme, 'cycleIndex'>): number {
  const { heightM } = findCycleExtreme(BREST_MODEL, cycleIndex, 'high');
  const coefficient = Math.round((100 * heightM) / brestSemidiurnal.unitHeightM);
  return Math.min(MAX_COEFFICIENT, Math.max(MIN_COEFFICIENT, coefficient));
}
