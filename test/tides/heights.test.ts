import { createBoundedCache } from '@/tides/engine/boundedCache';
import { CURVE_TOLERANCE_M } from '@/tides/engine/curve';
import { findHeightRange, isRisingAt, predictHeight, sampleTideCurve } from '@/tides/heights';
import { createTideModel } from '@/tides/tideModel';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import vectors from '../fixtures/tideHeightVectors.json';
import { catalogue, createPeriod, createSolarTideRecord } from './fixtures';

describe('predictHeight', () => {
  test.each(vectors)('is within 1 mm at $referencePointId on $timeUtc', (vector) => {
    const model = catalogue.getModel(vector.referencePointId);
    const heightM = predictHeight(model, Date.parse(vector.timeUtc));
    expect(Math.abs(heightM - vector.expectedHeightM)).toBeLessThan(0.001);
  });

  test('does not jump at New Year', () => {
    const model = catalogue.getModel('fr-saint-malo');
    const newYearMs = Date.UTC(2029, 0, 1);
    expect(predictHeight(model, newYearMs)).toBeCloseTo(predictHeight(model, newYearMs - 1), 4);
  });
});

describe('sampleTideCurve', () => {
  test.each(['2027-03-23T00:00Z', '2034-09-14T00:00Z'])(
    'stays within the tolerance of the direct sum at every point on the springs of %s',
    (start) => {
      const failingPoints = catalogue.points.filter(({ id }) => {
        const model = catalogue.getModel(id);
        return sampleTideCurve(model, createPeriod(start, 24), 19 * MS_PER_MINUTE).some(
          ({ timeMs, heightM }) =>
            Math.abs(heightM - predictHeight(model, timeMs)) > CURVE_TOLERANCE_M,
        );
      });
      expect(failingPoints.map(({ id }) => id)).toEqual([]);
    },
  );

  test('ends on the end of a period that is not a multiple of the step', () => {
    const period = createPeriod('2027-06-04T00:00Z', 2.5);
    const samples = sampleTideCurve(catalogue.getModel('fr-brest'), period, MS_PER_HOUR);
    expect(samples.map(({ timeMs }) => (timeMs - period.startMs) / MS_PER_HOUR)).toEqual([
      0, 1, 2, 2.5,
    ]);
  });
});

test('findHeightRange includes a high water inside the period and the level at its ends', () => {
  const model = createTideModel(createSolarTideRecord());
  const range = findHeightRange(model, createPeriod('2027-06-04T09:00Z', 4));
  expect(range).toEqual({ minHeightM: expect.closeTo(4, 3), maxHeightM: expect.closeTo(6, 3) });
});

test('isRisingAt changes at high water', () => {
  const model = createTideModel(createSolarTideRecord());
  const times = ['2027-06-04T11:55Z', '2027-06-04T12:05Z'];
  expect(times.map((time) => isRisingAt(model, Date.parse(time)))).toEqual([true, false]);
});

describe('createBoundedCache', () => {
  test('computes a value once', () => {
    const getCached = createBoundedCache(2);
    const values = new Map();
    getCached(values, 1, () => 'first');
    expect(getCached(values, 1, () => 'second')).toBe('first');
  });

  test('evicts the oldest entry of all its maps', () => {
    const getCached = createBoundedCache(2);
    const [firstMap, secondMap] = [new Map(), new Map()];
    getCached(firstMap, 1, () => 'a');
    getCached(secondMap, 1, () => 'b');
    getCached(secondMap, 2, () => 'c');
    expect([firstMap.size, secondMap.size]).toEqual([0, 2]);
  });
});
