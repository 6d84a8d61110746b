import { createLocale } from '@/i18n/locale';
import { computeCoefficient } from '@/tides/coefficient';
import { findTideExtremes } from '@/tides/extremes';
import { createTideModel } from '@/tides/tideModel';
import { computeTideDay, computeTideMonth } from '@/tides/tideTable';
import { describeEvent, describeShape, describeTimeZones } from '@/tides/tideText';
import { listMonthDates } from '@/time/localDate';

import { catalogue, createPeriod, createSolarTideRecord } from './fixtures';

const locale = createLocale('en', 'm', 'Europe/Paris');

function computeDay(pointId, date) {
  return computeTideDay(catalogue.getModel(pointId), catalogue.getPoint(pointId), date);
}

function computeSolarDay(phaseDeg, date) {
  const record = createSolarTideRecord({ phaseDeg });
  return computeTideDay(createTideModel(record), record, date);
}

describe('coefficients', () => {
  test.each([
    ['2026-01-01', [69, 74]],
    ['2026-03-12', [23, 21]],
    ['2026-03-21', [104, 103]],
    ['2026-06-15', [90, 93]],
  ])('on %s are within 1 of the published %j', (date, published) => {
    const { coefficients } = computeDay('fr-brest', date);
    const differences = published.map((value, index) => Math.abs(value - coefficients[index]));
    expect(Math.max(...differences)).toBeLessThanOrEqual(1);
  });

  test.each(['fr-le-havre', 'fr-port-navalo', 'be-oostende', 'nl-delfzijl'])(
    'at %s are those of the same tide at Brest',
    (pointId) => {
      const findHighWater = (id, start) =>
        findTideExtremes(catalogue.getModel(id), createPeriod(start, 13)).find(
          ({ kind }) => kind === 'high',
        );
      const atBrest = findHighWater('fr-brest', '2026-06-15T00:00Z');
      // The tide reaches the Ems about 20 hours after Brest.
      const start = pointId === 'nl-delfzijl' ? '2026-06-15T16:00Z' : '2026-06-15T02:00Z';
      expect(computeCoefficient(findHighWater(pointId, start))).toBe(computeCoefficient(atBrest));
    },
  );
});

describe('times', () => {
  test('a high water at 09:28 UTC on the first day of summer time reads 11:28', () => {
    const { events } = computeSolarDay(284, '2027-03-28');
    const highWater = events.find(({ kind }) => kind === 'high');
    expect(describeEvent(locale, highWater, 'Europe/Paris')).toMatch(/^High water 11:28,/);
  });

  test('a device in New York gets the port’s time and zone', () => {
    const newYorkLocale = createLocale('en', 'm', 'America/New_York');
    const { events } = computeSolarDay(54.5, '2027-06-04');
    expect(describeEvent(newYorkLocale, events[1], 'Europe/Paris')).toMatch(
      /^Low water 09:49\sCEST/,
    );
    expect(describeTimeZones(newYorkLocale, events, 'Europe/Paris')).toBe('Times in CEST');
  });

  test('an event at 23:59:45 is listed once, at 00:00 on the next day', () => {
    const midnightMs = Date.parse('2027-06-05T00:00+02:00');
    const counts = ['2027-06-04', '2027-06-05'].map(
      (date) =>
        computeSolarDay(299.875, date).events.filter(({ timeMs }) => timeMs === midnightMs).length,
    );
    expect(counts).toEqual([0, 1]);
  });
});

describe('shapes', () => {
  const describeShapes = (pointId, date) =>
    computeDay(pointId, date).events.map((event) => describeShape(locale, event, 'Europe/Paris'));

  test('a double low water names both times', () => {
    expect(describeShapes('nl-hoek-van-holland', '2027-07-06')).toContainEqual(
      expect.stringMatching(/^Double low water: 22:2\d and 01:3\d$/),
    );
  });

  test('a long stand is labelled', () => {
    expect(describeShapes('fr-rochefort', '2027-01-16')).toContainEqual(
      expect.stringMatching(/^Long stand/),
    );
  });

  test('an ordinary tide has no label', () => {
    expect(describeShapes('fr-saint-malo', '2027-06-04')).toEqual([null, null, null, null]);
  });
});

test.each([
  ['2027-06-04', { kind: 'springs', date: '2027-06-06' }],
  ['2027-06-06', { kind: 'springs', date: '2027-06-06' }],
  ['2027-06-25', { kind: 'neaps', date: '2027-06-28' }],
])('from %s the next peak is %j', (date, peak) => {
  expect(computeDay('fr-saint-malo', date).peak).toEqual(peak);
});

describe('computeTideMonth', () => {
  const days = computeTideMonth(catalogue.getModel('fr-saint-malo'), 'Europe/Paris', '2027-06-15');

  test('gives each day the highest coefficient of its day view', () => {
    const expected = listMonthDates('2027-06-01').map((date) =>
      Math.max(...computeDay('fr-saint-malo', date).coefficients),
    );
    expect(Object.values(days).map(({ maxCoefficient }) => maxCoefficient)).toEqual(expected);
  });

  test('marks each quarter of the moon on one day', () => {
    const quarters = Object.entries(days).filter(([, { moon }]) => moon.isPrincipal);
    expect(quarters.map(([date, { moon }]) => `${date} ${moon.name}`)).toEqual([
      '2027-06-04 new',
      '2027-06-11 firstQuarter',
      '2027-06-19 full',
      '2027-06-27 lastQuarter',
    ]);
  });
});
