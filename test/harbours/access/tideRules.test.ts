import { computeCoefficient } from '@/tides/coefficient';
import { predictHeight } from '@/tides/heights';
import { ceilToMinute, floorToMinute, MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { containsTime } from '@/time/intervals';

import {
  catalogue,
  createHarbour,
  createLevel,
  createRuleHarbour,
  findWindows,
  formatLocal,
  formatWindows,
  getState,
  listHighWaters,
  saintMalo,
} from './fixtures';

const SPRING_DATE = '2027-06-04';
const NEAP_DATE = '2027-06-28';
const OFFSETS = { kind: 'highWaterOffsets', beforeHwMin: 120, afterHwMin: 60 };

function computeOffsetWindow({ firstPeakMs, lastPeakMs }, beforeHwMin, afterHwMin) {
  return {
    startMs: ceilToMinute(lastPeakMs - beforeHwMin * MS_PER_MINUTE),
    endMs: floorToMinute(firstPeakMs + afterHwMin * MS_PER_MINUTE),
  };
}

function getEdgeHeightsM(window) {
  return [window.startMs, window.endMs].map((timeMs) => predictHeight(saintMalo, timeMs));
}

function matchHeights(...heightsM) {
  return heightsM.map((heightM) => expect.closeTo(heightM + 0.02, 1));
}

describe('offsets from high water', () => {
  test('open around each high water', () => {
    expect(findWindows(createRuleHarbour(OFFSETS), SPRING_DATE)).toMatchObject(
      listHighWaters(SPRING_DATE).map((highWater) => computeOffsetWindow(highWater, 120, 60)),
    );
  });

  test('use the high water of the port that the rule names', () => {
    const harbour = createRuleHarbour({ ...OFFSETS, highWaterPointId: 'fr-brest' });
    const highWaters = listHighWaters(SPRING_DATE, catalogue.getModel('fr-brest'));
    expect(findWindows(harbour, SPRING_DATE)).toMatchObject(
      highWaters.map((highWater) => computeOffsetWindow(highWater, 120, 60)),
    );
  });

  test.each([
    [NEAP_DATE, 120, 60],
    [SPRING_DATE, 150, 150],
  ])('follow the coefficient on %s', (date, beforeHwMin, afterHwMin) => {
    const byCoefficient = [
      { minCoefficient: 110, beforeHwMin: 180, afterHwMin: 180 },
      { minCoefficient: 70, beforeHwMin: 150, afterHwMin: 150 },
    ];
    expect(findWindows(createRuleHarbour({ ...OFFSETS, byCoefficient }), date)).toContainEqual(
      expect.objectContaining(
        computeOffsetWindow(listHighWaters(date)[1], beforeHwMin, afterHwMin),
      ),
    );
  });

  test('give the overlap of both peaks of a double high water', () => {
    const highWater = listHighWaters('2027-12-15', catalogue.getModel('nl-den-helder'), 5).find(
      ({ firstPeakMs, lastPeakMs }) => lastPeakMs - firstPeakMs > MS_PER_HOUR,
    );
    const rules = [{ kind: 'highWaterOffsets', beforeHwMin: 150, afterHwMin: 150 }];
    const harbour = createHarbour({ referencePointId: 'nl-den-helder', rules });
    expect(findWindows(harbour, '2027-12-15', 5)).toContainEqual(
      expect.objectContaining(computeOffsetWindow(highWater, 150, 150)),
    );
  });
});

describe('gate heights', () => {
  function createGate(openM, closeM, fields = {}) {
    const levels = { openLevel: createLevel(openM), closeLevel: createLevel(closeM) };
    return createRuleHarbour({ kind: 'gateHeights', ...levels, ...fields });
  }

  test.each([
    [8, 8],
    [8, 9],
    [9, 8],
  ])('open rising through %d m and shut falling through %d m', (openM, closeM) => {
    const [window] = findWindows(createGate(openM, closeM), SPRING_DATE);
    expect(getEdgeHeightsM(window)).toEqual(matchHeights(openM, closeM));
  });

  test('give no window on a tide that does not reach the closing height', () => {
    expect(findWindows(createGate(8, 11), NEAP_DATE)).toEqual([]);
  });

  test('follow the coefficient', () => {
    const byCoefficient = [
      { minCoefficient: 70, openLevel: createLevel(9), closeLevel: createLevel(10) },
    ];
    const [window] = findWindows(createGate(8, 8, { byCoefficient }), SPRING_DATE);
    expect(getEdgeHeightsM(window)).toEqual(matchHeights(9, 10));
  });
});

describe('lockings', () => {
  const timetabledHarbour = createRuleHarbour({
    kind: 'clockLockings',
    schedules: [{ times: ['00:05', '10:30'] }],
  });

  test('at offsets from high water are separate, and each ends at its time', () => {
    const harbour = createRuleHarbour({ kind: 'highWaterLockings', offsetsMin: [-90, 0, 60] });
    const expectedTimesMs = listHighWaters(SPRING_DATE).flatMap(({ timeMs }) =>
      [-90, 0, 60].map((offsetMin) => floorToMinute(timeMs) + offsetMin * MS_PER_MINUTE),
    );
    expect(findWindows(harbour, SPRING_DATE)).toMatchObject(
      expectedTimesMs.map((endMs) => ({ endMs, isLocking: true })),
    );
  });

  test('at clock times are listed once each, also across midnight', () => {
    expect(formatWindows(findWindows(timetabledHarbour, SPRING_DATE, 2))).toEqual([
      '06-03 23:55 to 06-04 00:05',
      '06-04 10:20 to 06-04 10:30',
      '06-04 23:55 to 06-05 00:05',
      '06-05 10:20 to 06-05 10:30',
      '06-05 23:55 to 06-06 00:05',
    ]);
  });

  test('are closed from the minute that they start', () => {
    expect(getState(timetabledHarbour, '2027-06-04T10:30+02:00')).toMatchObject({
      status: 'closed',
      reason: 'betweenLockings',
    });
  });

  test('need enough water at their time, not only beforehand', () => {
    const [{ endMs: depthEndMs }] = findWindows(
      createHarbour({ type: 'sill', sillLevel: createLevel(5) }),
      SPRING_DATE,
    );
    const times = [formatLocal(depthEndMs + 5 * MS_PER_MINUTE).slice(6)];
    const rules = [{ kind: 'clockLockings', schedules: [{ times }] }];
    expect(findWindows(createHarbour({ sillLevel: createLevel(5), rules }), SPRING_DATE)).toEqual(
      [],
    );
  });
});

test('a minimum coefficient keeps only the tides that reach it', () => {
  const harbour = createRuleHarbour(OFFSETS, { kind: 'minCoefficient', minCoefficient: 60 });
  const windows = findWindows(harbour, '2027-06-20', 14);
  const highWaters = listHighWaters('2027-06-20', saintMalo, 14);
  expect(
    highWaters.map(({ timeMs }) => windows.some((window) => containsTime(window, timeMs))),
  ).toEqual(highWaters.map((highWater) => computeCoefficient(highWater) >= 60));
});

test('high-water hours drop the whole of a tide that peaks outside them', () => {
  const harbour = createRuleHarbour(OFFSETS, { kind: 'highWaterHours', hours: ['06:00', '19:00'] });
  const [morningHighWater] = listHighWaters(SPRING_DATE);
  expect(findWindows(harbour, SPRING_DATE)).toMatchObject([
    computeOffsetWindow(morningHighWater, 120, 60),
  ]);
});

test('a level band is shut at both high and low water', () => {
  const rule = { kind: 'levelBand', minLevel: createLevel(4), maxLevel: createLevel(9) };
  const [flood, ebb] = findWindows(createRuleHarbour(rule), SPRING_DATE);
  expect([flood, ebb].map((window) => getEdgeHeightsM(window).map(Math.round))).toEqual([
    [4, 9],
    [9, 4],
  ]);
});
