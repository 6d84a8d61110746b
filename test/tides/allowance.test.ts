import {
  createAllowance,
  findReducedHeightRange,
  getReductionM,
  sampleReducedCurve,
} from '@/tides/allowance';
import { createTideModel } from '@/tides/tideModel';
import { MS_PER_DAY, MS_PER_HOUR } from '@/time/durations';

import { createPeriod, createSolarTideRecord } from './fixtures';

const NOON_MS = Date.parse('2027-06-04T12:00Z');
const model = createTideModel(createSolarTideRecord());
const allowance = createAllowance({ source: 'gauge', belowPredictionM: 0.3 }, NOON_MS);

test('a barometer reading takes 1 cm for each hPa above 1013', () => {
  const { reductionM } = createAllowance({ source: 'barometer', pressureHpa: 1035 }, NOON_MS);
  expect(reductionM).toBeCloseTo(0.22, 6);
});

test.each([
  { source: 'barometer', pressureHpa: 1013 },
  { source: 'barometer', pressureHpa: 980 },
  { source: 'gauge', belowPredictionM: -0.4 },
])('the reading %j adds no water', (reading) => {
  expect(createAllowance(reading, NOON_MS)).toBeNull();
});

test('an allowance applies for the next 24 hours only', () => {
  const timesMs = [NOON_MS - 1, NOON_MS, NOON_MS + MS_PER_DAY - 1, NOON_MS + MS_PER_DAY];
  expect(timesMs.map((timeMs) => getReductionM(allowance, timeMs))).toEqual([0, 0.3, 0.3, 0]);
});

test('the reduced curve is lower from the start of the allowance', () => {
  const period = createPeriod('2027-06-04T09:00Z', 6);
  const samples = sampleReducedCurve(model, period, 3 * MS_PER_HOUR, allowance);
  expect(samples.map(({ heightM }) => heightM.toFixed(2))).toEqual(['4.00', '5.70', '3.70']);
});

test('the reduced range keeps the full height of the part before the allowance', () => {
  const range = findReducedHeightRange(model, createPeriod('2027-06-04T09:00Z', 12), allowance);
  expect(range).toEqual({ minHeightM: expect.closeTo(1.7, 3), maxHeightM: expect.closeTo(6, 3) });
});
