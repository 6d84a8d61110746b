import * as fc from 'fast-check';

import { createAllowance, predictReducedHeight } from '@/tides/allowance';
import { findTideExtremes } from '@/tides/extremes';
import { predictHeight } from '@/tides/heights';
import { findThresholdWindows, findWindowsBelow } from '@/tides/thresholds';
import { createTideModel } from '@/tides/tideModel';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { mergeIntervals } from '@/time/intervals';
import { getDayInterval } from '@/time/zones';

import { catalogue, createPeriod, createSolarTideRecord, listMinutes } from './fixtures';

const DOUBLE_TIDE_IDS = ['nl-hoek-van-holland', 'nl-den-helder', 'fr-le-havre', 'nl-dordrecht'];
/** The curve's error and the guard that covers it. */
const DEAD_BAND_M = 0.001;

/** Half of the thresholds graze a high or low water, where short windows and closures occur. */
const scenarioArbitrary = fc
  .record({
    pointId: fc.oneof(
      fc.constantFrom(...catalogue.points.map(({ id }) => id)),
      fc.constantFrom(...DOUBLE_TIDE_IDS),
    ),
    startMinute: fc.noBias(fc.integer({ min: 0, max: 30 * 365 * 1440 })),
    extremeIndex: fc.nat(1),
    depthMm: fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 0, max: 3000 })),
    allowanceStartMinute: fc.option(fc.noBias(fc.integer({ min: -1440, max: 840 })), { freq: 2 }),
  })
  .map(({ pointId, startMinute, extremeIndex, depthMm, allowanceStartMinute }) => {
    const period = createPeriod(Date.UTC(2027, 0, 1) + startMinute * MS_PER_MINUTE, 16);
    const { kind, heightM } = findTideExtremes(catalogue.getModel(pointId), period)[extremeIndex];
    const allowance =
      allowanceStartMinute === null
        ? null
        : createAllowance(
            { source: 'gauge', belowPredictionM: 0.3 },
            period.startMs + allowanceStartMinute * MS_PER_MINUTE,
          );
    const thresholdM = heightM + ((kind === 'high' ? -1 : 1) * depthMm) / 1000;
    return { pointId, period, thresholdM, allowance };
  });

function assertForScenarios(seed, checkScenario) {
  const property = fc.property(scenarioArbitrary, (scenario) =>
    checkScenario(catalogue.getModel(scenario.pointId), scenario),
  );
  fc.assert(property, { seed, numRuns: 25 });
}

function isInWindow(windows, timeMs) {
  return windows.some(({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs);
}

describe('against a direct sum at every minute', () => {
  test('no window holds an unsafe minute, its end included, so no closure is missed', () => {
    assertForScenarios(1, (model, { period, thresholdM, allowance }) => {
      const unsafeMinutes = findThresholdWindows(model, period, thresholdM, allowance)
        .flatMap(listMinutes)
        .filter((timeMs) => predictReducedHeight(model, timeMs, allowance) < thresholdM);
      expect(unsafeMinutes).toEqual([]);
    });
  });

  test('every run of safe minutes is in a window', () => {
    assertForScenarios(2, (model, { period, thresholdM, allowance }) => {
      const windows = findThresholdWindows(model, period, thresholdM, allowance);
      const minutes = listMinutes(period);
      const isSafe = minutes.map(
        (timeMs) => predictReducedHeight(model, timeMs, allowance) >= thresholdM + DEAD_BAND_M,
      );
      const missedMinutes = minutes.filter(
        (timeMs, index) => isSafe[index] && isSafe[index + 1] && !isInWindow(windows, timeMs),
      );
      expect(missedMinutes).toEqual([]);
    });
  });

  test('no window below a height holds a minute above it', () => {
    assertForScenarios(3, (model, { period, thresholdM }) => {
      const highMinutes = findWindowsBelow(model, period, thresholdM)
        .flatMap(listMinutes)
        .filter((timeMs) => predictHeight(model, timeMs) > thresholdM);
      expect(highMinutes).toEqual([]);
    });
  });
});

test('the windows of two adjacent periods join into those of the whole period', () => {
  assertForScenarios(4, (model, { period, thresholdM, allowance }) => {
    const splitMs = period.startMs + 7 * MS_PER_HOUR;
    const parts = [
      { ...period, endMs: splitMs },
      { ...period, startMs: splitMs },
    ].flatMap((part) => findThresholdWindows(model, part, thresholdM, allowance));
    expect(mergeIntervals(parts)).toEqual(
      findThresholdWindows(model, period, thresholdM, allowance),
    );
  });
});

test('Dahouët has 7.5 m from 04:47 to 09:51 and from 17:05 to 22:17 on 2027-06-04', () => {
  const period = getDayInterval('2027-06-04', 'Europe/Paris');
  const parseTime = (time) => Date.parse(`2027-06-04T${time}+02:00`);
  expect(findThresholdWindows(catalogue.getModel('fr-dahouet'), period, 7.5, null)).toEqual([
    { startMs: parseTime('04:47'), endMs: parseTime('09:51') },
    { startMs: parseTime('17:05'), endMs: parseTime('22:17') },
  ]);
});

test('a threshold 2 cm above a low water gives a closure shorter than 30 minutes', () => {
  const model = catalogue.getModel('fr-saint-malo');
  const period = createPeriod('2027-01-22T22:00Z', 6);
  const [lowWater] = findTideExtremes(model, period);
  const [before, after] = findThresholdWindows(model, period, lowWater.heightM + 0.02, null);
  expect(before.endMs < lowWater.timeMs && lowWater.timeMs < after.startMs).toBe(true);
  expect(after.startMs - before.endMs).toBeLessThan(30 * MS_PER_MINUTE);
});

describe('a threshold outside the tide’s range', () => {
  const model = catalogue.getModel('nl-vlissingen');
  const period = createPeriod('2027-06-04T00:00Z', 24);

  test('below it gives the whole period', () => {
    expect(findThresholdWindows(model, period, -4, null)).toEqual([period]);
  });

  test('above it gives no window', () => {
    expect(findThresholdWindows(model, period, 12, null)).toEqual([]);
  });
});

test('a window that an allowance closes ends the minute before the allowance starts', () => {
  const model = createTideModel(createSolarTideRecord());
  const noonMs = Date.parse('2027-06-04T12:00Z');
  const allowance = createAllowance({ source: 'gauge', belowPredictionM: 0.5 }, noonMs);
  const windows = findThresholdWindows(
    model,
    createPeriod('2027-06-04T06:00Z', 12),
    5.8,
    allowance,
  );
  expect(windows.map(({ endMs }) => endMs)).toEqual([noonMs - MS_PER_MINUTE]);
});
