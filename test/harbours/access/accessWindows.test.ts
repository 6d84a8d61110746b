import { createAllowance } from '@/tides/allowance';
import { predictHeight } from '@/tides/heights';
import { MS_PER_HOUR } from '@/time/durations';
import { getDurationMs } from '@/time/intervals';

import {
  createCalculator,
  createHarbour,
  createLevel,
  findWindows,
  formatLocal,
  formatWindows,
  getDays,
  getState,
  listHighWaters,
  saintMalo,
} from './fixtures';

const DATE = '2027-06-04';
const OFFSETS = { kind: 'highWaterOffsets', beforeHwMin: 180, afterHwMin: 180 };

function createSill(levelM) {
  return createHarbour({ type: 'sill', sillLevel: createLevel(levelM) });
}

function createCalendar(entries, lastDate = '2027-06-06') {
  return { firstDate: DATE, lastDate, entries };
}

describe('depth', () => {
  test('a window has the draught and the margin over the sill at both ends', () => {
    const [{ startMs, endMs }] = findWindows(createSill(5), DATE);
    for (const timeMs of [startMs, endMs]) {
      expect(predictHeight(saintMalo, timeMs)).toBeGreaterThanOrEqual(7);
      expect(predictHeight(saintMalo, timeMs)).toBeLessThan(7.05);
    }
  });

  test('the highest level governs', () => {
    const levels = { sillLevel: createLevel(2), approachLevel: createLevel(5) };
    expect(findWindows(createHarbour({ type: 'sill', ...levels }), DATE)).toEqual(
      findWindows(createSill(5), DATE),
    );
  });

  test.each([
    [0.09, true],
    [0.11, false],
  ])('with %d m to spare at high water, isMarginal is %s', (spareM, isMarginal) => {
    const [highWater] = listHighWaters(DATE);
    const [window] = findWindows(createSill(highWater.heightM - 2 - spareM), DATE);
    expect(window.isMarginal).toBe(isMarginal);
  });

  test('the opening times do not depend on the boat', () => {
    const harbour = createHarbour({ sillLevel: createLevel(8), rules: [OFFSETS] });
    expect(createCalculator().findOpeningWindows(harbour, getDays(DATE))).toEqual(
      findWindows(createHarbour({ rules: [OFFSETS] }), DATE),
    );
  });

  test('a window that the depth shortens at both ends is computed from the level', () => {
    const harbour = createHarbour({ sillLevel: createLevel(8), rules: [OFFSETS] });
    expect(findWindows(harbour, DATE)[0]).toMatchObject({ basis: 'level', isDepthLimited: true });
  });

  test('a sill has no opening times of its own', () => {
    expect(createCalculator().findOpeningWindows(createSill(5), getDays(DATE))).toEqual([]);
  });

  test('the depth is not checked where no level is on record', () => {
    expect(createCalculator().getRequiredHeightM(createHarbour({ rules: [OFFSETS] }))).toBeNull();
  });
});

describe('whole windows', () => {
  test('a window from 23:57 to 05:10 is one window on both days', () => {
    const calendar = createCalendar([{ date: DATE, openMin: 1437, closeMin: 1750 }]);
    const harbour = createHarbour({}, { calendar });
    expect([DATE, '2027-06-05'].map((date) => formatWindows(findWindows(harbour, date)))).toEqual([
      ['06-04 23:57 to 06-05 05:10'],
      ['06-04 23:57 to 06-05 05:10'],
    ]);
  });

  test('a window is not cut at the ends of the period', () => {
    const [window] = findWindows(createSill(5), DATE);
    const period = { startMs: window.startMs + MS_PER_HOUR, endMs: window.endMs - MS_PER_HOUR };
    expect(createCalculator().findAccessWindows(createSill(5), period)).toEqual([window]);
  });

  test('a low sill that stays covered through neaps gives one window of several days', () => {
    const [window] = findWindows(createSill(1.5), '2027-06-27');
    expect(getDurationMs(window) / (24 * MS_PER_HOUR)).toBeGreaterThan(3);
    expect(getDurationMs(window)).toBeLessThan(Infinity);
  });
});

describe('calendars', () => {
  const calendar = createCalendar([
    { date: DATE, openMin: 480, closeMin: 600 },
    { date: '2027-06-06', openMin: 480, closeMin: 600 },
  ]);
  const harbour = createHarbour({ rules: [OFFSETS] }, { calendar });

  test('published times replace the rule', () => {
    expect(findWindows(harbour, DATE)).toMatchObject([
      { startMs: Date.parse('2027-06-04T08:00+02:00'), basis: 'calendar' },
    ]);
  });

  test('a covered date with no row is closed all day', () => {
    const highWaterMs = listHighWaters('2027-06-05')[0].timeMs;
    expect(createCalculator().getState(harbour, highWaterMs).reason).toBe('closedAllDay');
  });

  test('the rule applies after the covered period', () => {
    expect(findWindows(harbour, '2027-06-08')).toEqual(
      findWindows(createHarbour({ rules: [OFFSETS] }), '2027-06-08'),
    );
  });

  test('a harbour with no rule has no times after the covered period', () => {
    expect(getState(createHarbour({}, { calendar }), '2027-06-07T09:00+02:00')).toEqual({
      status: 'noTimes',
      reason: 'noData',
    });
  });

  test('the rule does not prolong a published window that ends after the covered period', () => {
    const entries = [{ date: '2027-06-09', openMin: 1290, closeMin: 1470 }];
    const overnight = createHarbour(
      { rules: [OFFSETS] },
      { figures: { scheduleEntries: entries } },
    );
    expect(formatWindows(findWindows(overnight, '2027-06-09'))).toEqual([
      '06-09 21:30 to 06-10 00:30',
    ]);
  });

  test('a row with no closing time is a locking', () => {
    const lockings = createCalendar([{ date: DATE, openMin: 780, closeMin: null }]);
    expect(findWindows(createHarbour({}, { calendar: lockings }), DATE)).toMatchObject([
      { endMs: Date.parse('2027-06-04T13:00+02:00'), isLocking: true },
    ]);
  });

  test('an overnight row keeps its wall-clock end when the clocks go back', () => {
    const scheduleEntries = [{ date: '2027-10-30', openMin: 1380, closeMin: 1740 }];
    const [window] = findWindows(createHarbour({}, { figures: { scheduleEntries } }), '2027-10-31');
    expect([formatLocal(window.endMs), getDurationMs(window)]).toEqual([
      '10-31 05:00',
      7 * MS_PER_HOUR,
    ]);
  });
});

describe('berth offset', () => {
  function createBerth(berthOffsetM) {
    return createHarbour({ type: 'drying', bottomLevel: createLevel(4) }, { berthOffsetM });
  }

  test('a higher berth shortens access', () => {
    expect(findWindows(createBerth(1), DATE)).toEqual(findWindows(createSill(5), DATE));
  });

  test('a deeper berth does not lengthen access', () => {
    expect(findWindows(createBerth(-1), DATE)).toEqual(findWindows(createSill(4), DATE));
  });

  test('a deeper berth has its own afloat windows', () => {
    expect(createCalculator().findBerthWindows(createBerth(-1), getDays(DATE))).toEqual(
      findWindows(createSill(3), DATE),
    );
  });
});

describe('low-water allowance', () => {
  const reading = { source: 'gauge', belowPredictionM: 0.5 };
  const allowance = createAllowance(reading, getDays(DATE).startMs);

  function findReducedWindows(harbour, date = DATE) {
    return createCalculator({ allowance }).findAccessWindows(harbour, getDays(date));
  }

  function createGate(heightM) {
    const levels = { openLevel: createLevel(heightM), closeLevel: createLevel(heightM + 0.2) };
    return createHarbour({ rules: [{ kind: 'gateHeights', ...levels }] });
  }

  test('shortens a depth window', () => {
    expect(findReducedWindows(createSill(5))).toEqual(findWindows(createSill(5.5), DATE));
  });

  test('shortens the opening of a height-triggered gate', () => {
    expect(findReducedWindows(createGate(8))).toEqual(findWindows(createGate(8.5), DATE));
  });

  test.each([
    ['offsets', createHarbour({ rules: [OFFSETS] })],
    [
      'a maximum level',
      createHarbour({ rules: [{ kind: 'levelBand', maxLevel: createLevel(9) }] }),
    ],
    [
      'published times',
      createHarbour({}, { calendar: createCalendar([{ date: DATE, openMin: 0, closeMin: 600 }]) }),
    ],
  ])('does not change %s', (_, harbour) => {
    expect(findReducedWindows(harbour)).toEqual(findWindows(harbour, DATE));
  });

  test('ends after 24 hours', () => {
    expect(findReducedWindows(createSill(5), '2027-06-05')).toEqual(
      findWindows(createSill(5), '2027-06-05'),
    );
  });
});
