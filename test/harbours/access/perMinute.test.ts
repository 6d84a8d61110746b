import * as fc from 'fast-check';

import { createAllowance, predictReducedHeight } from '@/tides/allowance';
import { predictHeight } from '@/tides/heights';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { containsTime } from '@/time/intervals';
import { addDays } from '@/time/localDate';
import { getWallMinute } from '@/time/zones';

import {
  catalogue,
  createCalculator,
  createHarbour,
  createLevel,
  getDays,
  listHighWaters,
  TIME_ZONE,
} from './fixtures';

const POINT_IDS = ['fr-saint-malo', 'fr-le-havre', 'nl-den-helder', 'nl-hoek-van-holland'];
const PARAMETERS = { seed: 20270604, numRuns: 40 };

/** Heights are fractions of the mean level, so that they cut the curve at every point. */
const heightFraction = fc.integer({ min: 20, max: 170 }).map((percent) => percent / 100);
const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const scenarioArbitrary = fc.record({
  pointId: fc.constantFrom(...POINT_IDS),
  date: fc.oneof(
    fc.constantFrom('2027-03-28', '2027-10-31'),
    fc.integer({ min: 0, max: 3650 }).map((dayCount) => addDays('2027-01-01', dayCount)),
  ),
  required: optional(heightFraction),
  gate: optional(heightFraction),
  maxLevel: optional(heightFraction.map((fraction) => fraction + 0.5)),
  offsetsMin: optional(
    fc.tuple(fc.integer({ min: 30, max: 360 }), fc.integer({ min: 0, max: 360 })),
  ),
  hours: optional(fc.constantFrom([0, 20], [6, 24], [8, 18])),
  reductionM: optional(fc.constantFrom(0.1, 0.4)),
});

/** Returns the harbour, and the same rules written as a test of one instant. */
function buildScenario({ pointId, date, required, gate, maxLevel, offsetsMin, hours, reductionM }) {
  const model = catalogue.getModel(pointId);
  const period = getDays(date);
  const reading = { source: 'gauge', belowPredictionM: reductionM ?? 0 };
  const allowance = createAllowance(reading, period.startMs + 9 * MS_PER_HOUR);
  const getLevelM = (timeMs) => predictReducedHeight(model, timeMs, allowance);
  const rules = [{ kind: 'continuousService' }];
  const checks = [];
  if (required) checks.push((timeMs) => getLevelM(timeMs) >= required * model.z0M);
  if (gate) {
    const level = createLevel(gate * model.z0M);
    rules.push({ kind: 'gateHeights', openLevel: level, closeLevel: level });
    checks.push((timeMs) => getLevelM(timeMs) >= level.heightM);
  }
  if (maxLevel) {
    rules.push({ kind: 'levelBand', maxLevel: createLevel(maxLevel * model.z0M) });
    checks.push((timeMs) => predictHeight(model, timeMs) <= maxLevel * model.z0M);
  }
  if (offsetsMin) {
    const [beforeHwMin, afterHwMin] = offsetsMin;
    const highWaters = listHighWaters(addDays(date, -1), model, 3);
    rules.push({ kind: 'highWaterOffsets', beforeHwMin, afterHwMin });
    checks.push((timeMs) =>
      highWaters.some(
        ({ firstPeakMs, lastPeakMs }) =>
          timeMs >= lastPeakMs - beforeHwMin * MS_PER_MINUTE &&
          timeMs <= firstPeakMs + afterHwMin * MS_PER_MINUTE,
      ),
    );
  }
  if (hours) {
    const times = hours.map((hour) => `${String(hour).padStart(2, '0')}:00`);
    rules.push({ kind: 'serviceHours', schedules: [{ hours: [times] }] });
    checks.push((timeMs) => {
      const hour = getWallMinute(timeMs, TIME_ZONE) / 60;
      return hour >= hours[0] && hour < hours[1];
    });
  }
  const sillLevel = required && createLevel(required * model.z0M - 2);
  return {
    harbour: createHarbour({ referencePointId: pointId, sillLevel, rules }),
    calculator: createCalculator({ allowance }),
    isPassable: (timeMs) => checks.every((check) => check(timeMs)),
    period,
  };
}

function listMinutes({ startMs, endMs }) {
  const minuteCount = (endMs - startMs) / MS_PER_MINUTE;
  return Array.from({ length: minuteCount }, (_, index) => startMs + index * MS_PER_MINUTE);
}

function checkMinutes(findFaults) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const built = buildScenario(scenario);
      const windows = built.calculator.findAccessWindows(built.harbour, built.period);
      const isInWindow = (timeMs) => windows.some((window) => containsTime(window, timeMs));
      expect(listMinutes(built.period).filter(findFaults({ ...built, isInWindow }))).toEqual([]);
    }),
    PARAMETERS,
  );
}

test('no window holds a minute in which the boat cannot pass', () => {
  checkMinutes(
    ({ isInWindow, isPassable }) =>
      (timeMs) =>
        isInWindow(timeMs) && !isPassable(timeMs),
  );
});

test('no passable minute is left out, except by rounding at an edge', () => {
  // On a stand of the tide, half a millimetre of tolerance is several minutes.
  const nearbyOffsetsMs = [0, -1, 1, -3, 3, -6, 6].map((minutes) => minutes * MS_PER_MINUTE);
  checkMinutes(
    ({ isInWindow, isPassable }) =>
      (timeMs) =>
        !isInWindow(timeMs) && nearbyOffsetsMs.every((offsetMs) => isPassable(timeMs + offsetMs)),
  );
});

test('the cached state agrees with the windows at every minute', () => {
  checkMinutes(
    ({ calculator, harbour, isInWindow }) =>
      (timeMs) =>
        (calculator.getState(harbour, timeMs, 1).status === 'open') !== isInWindow(timeMs),
  );
});

test('no two windows touch or overlap', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { calculator, harbour, period } = buildScenario(scenario);
      const week = { startMs: period.startMs, endMs: period.startMs + 7 * MS_PER_DAY };
      const windows = calculator.findAccessWindows(harbour, week);
      expect(
        windows.slice(1).filter(({ startMs }, index) => startMs <= windows[index].endMs),
      ).toEqual([]);
    }),
    PARAMETERS,
  );
});
