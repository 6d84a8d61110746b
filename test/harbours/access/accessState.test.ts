import { FULL_SEARCH_DAY_COUNT } from '@/harbours/accessCalculator';
import { MS_PER_DAY } from '@/time/durations';
import { listDates } from '@/time/localDate';

import {
  createCalculator,
  createHarbour,
  createLevel,
  findWindows,
  formatLocal,
  getState,
} from './fixtures';

const LOW_WATER_TIME = '2027-06-04T14:00+02:00';
const OFFSETS = { kind: 'highWaterOffsets', beforeHwMin: 120, afterHwMin: 120 };
const CONTINUOUS = { kind: 'continuousService' };
const HIGH_GATE = { kind: 'gateHeights', openLevel: createLevel(11), closeLevel: createLevel(11) };

/** A boat of 1.5 m with a margin of 0.5 m needs 10.0 m of tide here. */
const highBerth = createHarbour({ type: 'drying', bottomLevel: createLevel(8) });

describe('closed reasons', () => {
  test.each([
    ['depth', { sillLevel: createLevel(5), rules: [CONTINUOUS] }, LOW_WATER_TIME],
    ['tide', { rules: [OFFSETS] }, LOW_WATER_TIME],
    ['tide', { rules: [HIGH_GATE] }, LOW_WATER_TIME],
    ['neaps', { rules: [HIGH_GATE] }, '2027-06-28T14:00+02:00'],
    [
      'neaps',
      { rules: [OFFSETS, { kind: 'minCoefficient', minCoefficient: 100 }] },
      LOW_WATER_TIME,
    ],
    ['levelBand', { rules: [{ kind: 'levelBand', minLevel: createLevel(4) }] }, LOW_WATER_TIME],
    ['darkness', { rules: [CONTINUOUS, { kind: 'daylight' }] }, '2027-06-04T02:00+02:00'],
    ['draught', { maxDraughtM: 1.4, rules: [CONTINUOUS] }, LOW_WATER_TIME],
    [
      'serviceHours',
      { rules: [OFFSETS, { kind: 'serviceHours', schedules: [{ hours: [['06:00', '12:00']] }] }] },
      LOW_WATER_TIME,
    ],
  ])('%s', (reason, fields, time) => {
    expect(getState(createHarbour(fields), time)).toMatchObject({ status: 'closed', reason });
  });

  test('a draught equal to the limit is admitted', () => {
    const harbour = createHarbour({ maxDraughtM: 1.5, rules: [CONTINUOUS] });
    expect(getState(harbour, LOW_WATER_TIME).status).toBe('open');
  });
});

describe('next window', () => {
  const seasonalHarbour = createHarbour({
    rules: [
      {
        kind: 'serviceHours',
        schedules: [{ season: ['04-01', '04-30'], hours: [['08:00', '18:00']] }],
      },
    ],
  });

  test('is the whole of the following window', () => {
    const { nextWindow } = getState(highBerth, LOW_WATER_TIME);
    expect(nextWindow).toEqual(findWindows(highBerth, '2027-06-04')[1]);
  });

  test('is searched a year ahead on request, after a shorter search found none', () => {
    const calculator = createCalculator();
    const timeMs = Date.parse(LOW_WATER_TIME);
    expect(calculator.getState(seasonalHarbour, timeMs).nextWindow).toBeNull();
    const { nextWindow } = calculator.getState(seasonalHarbour, timeMs, FULL_SEARCH_DAY_COUNT);
    expect(formatLocal(nextWindow.startMs)).toBe('04-01 08:00');
  });

  test('is null for a level that no tide covers enough', () => {
    const harbour = createHarbour({ type: 'sill', sillLevel: createLevel(12) });
    expect(
      createCalculator().getState(harbour, Date.parse(LOW_WATER_TIME), FULL_SEARCH_DAY_COUNT),
    ).toEqual({ status: 'closed', reason: 'depth', nextWindow: null });
  });
});

describe('neaping', () => {
  const [lastWindow] = findWindows(highBerth, '2027-06-22', 6).slice(-1);

  test('a berth that needs 10.0 m at Saint-Malo warns before its last window of June', () => {
    const gap = createCalculator().findNeapingGap(highBerth, lastWindow.startMs - 1);
    expect(gap.lastWindow).toEqual(lastWindow);
    expect(gap.nextWindow).toEqual(findWindows(highBerth, '2027-06-28', 7)[0]);
    expect(gap.nextWindow.startMs - lastWindow.endMs).toBeGreaterThan(4 * MS_PER_DAY);
  });

  test('there is no warning while another window follows within 24 hours', () => {
    expect(createCalculator().findNeapingGap(highBerth, Date.parse(LOW_WATER_TIME))).toBeNull();
  });

  test('the end of the published times is not a gap', () => {
    const scheduleEntries = [{ date: '2027-06-04', openMin: 900, closeMin: 960 }];
    const harbour = createHarbour({}, { figures: { scheduleEntries } });
    expect(createCalculator().findNeapingGap(harbour, Date.parse(LOW_WATER_TIME))).toBeNull();
  });

  test('days with no window are closed all day', () => {
    const calculator = createCalculator();
    const dates = ['2027-06-20', '2027-06-28', '2027-07-04'];
    expect(dates.map((date) => calculator.isClosedAllDay(highBerth, date))).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('days with no times are not closed all day', () => {
    const calculator = createCalculator();
    const harbour = createHarbour();
    expect(
      listDates('2027-06-01', 3).some((date) => calculator.isClosedAllDay(harbour, date)),
    ).toBe(false);
  });
});

describe('a lock that needs notice', () => {
  const fields = { rules: [CONTINUOUS], noticeHours: 48 };

  test('does not read as open', () => {
    expect(getState(createHarbour(fields), LOW_WATER_TIME)).toEqual({
      status: 'noTimes',
      reason: 'onRequest',
    });
  });

  test('keeps its windows for planning', () => {
    expect(findWindows(createHarbour(fields), '2027-06-04')).toHaveLength(1);
  });

  test('is open at a time that the user has booked and entered', () => {
    const figures = { scheduleEntries: [{ date: '2027-06-04', openMin: 780, closeMin: 900 }] };
    expect(getState(createHarbour(fields, { figures }), LOW_WATER_TIME).status).toBe('open');
  });

  test('is open when the notice can be given during the approach', () => {
    const harbour = createHarbour({ ...fields, noticeHours: 1 });
    expect(getState(harbour, LOW_WATER_TIME).status).toBe('open');
  });
});
