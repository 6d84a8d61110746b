import { computeClearanceM, createKeelSite } from '@/anchorages/keelSite';
import { createAllowance } from '@/tides/allowance';
import { createTideCatalogue } from '@/tides/catalogue';

import { BOAT, createInput, createSolarTidePoint, SOLAR_CATALOGUE } from './fixtures';

const HIGH_WATER_MS = Date.parse('2027-06-04T00:00:00Z');
const ALLOWANCE = createAllowance({ source: 'gauge', belowPredictionM: 0.3 }, HIGH_WATER_MS);

function createSite(fields = {}, context = {}) {
  const defaults = { catalogue: SOLAR_CATALOGUE, allowance: null, boat: BOAT };
  return createKeelSite(createInput(fields), { ...defaults, ...context });
}

describe('bottom level', () => {
  test('is the sounding minus the tide at that minute', () => {
    expect(createSite().bottomBelowDatumM).toBeCloseTo(1, 3);
  });

  test('is 1.4 m for a 3.0 m reading, a transducer 0.4 m deep and a 2.0 m tide', () => {
    const catalogue = createTideCatalogue([createSolarTidePoint({ z0M: 1, amplitudeM: 1 })]);
    const sounding = { depthSource: 'transducer', measuredDepthM: 3, sounderOffsetM: 0.4 };
    expect(createSite(sounding, { catalogue }).bottomBelowDatumM).toBeCloseTo(1.4, 3);
  });

  test.each([
    ['chartedDepth', 2.1],
    ['dryingHeight', -2.1],
  ])('from a %s does not depend on the tide', (depthSource, expected) => {
    expect(createSite({ depthSource, measuredDepthM: 2.1 }).bottomBelowDatumM).toBe(expected);
  });

  test('of a sounding follows new data for its reference point', () => {
    const catalogue = createTideCatalogue([createSolarTidePoint({ z0M: 1.95 })]);
    expect(createSite({}, { catalogue }).bottomBelowDatumM).toBeCloseTo(0.8, 3);
  });

  test('is not deepened by an allowance', () => {
    expect(createSite({}, { allowance: ALLOWANCE }).bottomBelowDatumM).toBeCloseTo(1, 3);
  });
});

describe('clearance', () => {
  test('is the bottom level plus the tide minus the draught', () => {
    expect(computeClearanceM(createSite(), HIGH_WATER_MS)).toBeCloseTo(2.5, 3);
  });

  test('is lowered by an allowance', () => {
    const site = createSite({}, { allowance: ALLOWANCE });
    expect(computeClearanceM(site, HIGH_WATER_MS)).toBeCloseTo(2.2, 3);
  });

  test('uses the keel when the chosen board-up draught no longer exists', () => {
    expect(createSite({ draughtChoice: 'board' }).draughtM).toBe(1.5);
  });
});

test('there is no site for an unknown reference point', () => {
  expect(createSite({ referencePointId: 'removed' })).toBeNull();
});
