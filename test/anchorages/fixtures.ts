import { createTideCatalogue } from '@/tides/catalogue';
import { CONSTITUENTS } from '@/tides/engine/constituents';

import saintMalo from '../../data/reference-points/fr-saint-malo.json';

export const BOAT = { keelDraughtM: 1.5, boardUpDraughtM: null, marginM: 0.5 };

/**
 * A tide of exactly 12 hours, so that expected values follow from the cosine.
 * By default it is 3.0 m at 00:00 and 12:00 UTC, 1.75 m at 03:00 and 0.5 m at 06:00.
 */
export function createSolarTidePoint({ z0M = 1.75, amplitudeM = 1.25, highWaterMin = 0 } = {}) {
  const mapSolar = (value) => CONSTITUENTS.map(({ name }) => (name === 'S2' ? value : 0));
  return {
    ...saintMalo,
    id: 'solar',
    name: 'Solar Bay',
    lat: 49.9,
    lon: -4,
    z0M,
    amplitudesM: mapSolar(amplitudeM),
    phasesDeg: mapSolar(highWaterMin / 2),
  };
}

export const SOLAR_CATALOGUE = createTideCatalogue([createSolarTidePoint(), saintMalo]);

/** Adds the solar tide to the bundled data of `renderApp`. */
export const SOLAR_FILES = {
  'reference-points.json': (records) => [...records, createSolarTidePoint()],
};

/** Sounded at high water, with the bottom 1.0 m below chart datum. */
export function createInput(fields = {}) {
  return {
    name: 'Les Hébihens',
    lat: 49.91,
    lon: -4,
    referencePointId: 'solar',
    depthSource: 'surface',
    measuredDepthM: 4,
    sounderOffsetM: 0,
    measuredAt: '2027-06-04T00:00:00.000Z',
    draughtChoice: 'keel',
    ...fields,
  };
}

/** On the solar tide, a 1.5 m draught here touches at 03:00 UTC and refloats at 09:00. */
export const HALF_TIDE_BOTTOM = { depthSource: 'dryingHeight', measuredDepthM: 0.25 };
