import * as fc from 'fast-check';

import { findGroundings, getGroundingInterval } from '@/anchorages/groundings';
import {
  computeDepthOutlook,
  computeKeelState,
  createKeelForecast,
  findNeaping,
} from '@/anchorages/keelForecast';
import { computeClearanceM, createKeelSite } from '@/anchorages/keelSite';
import { summarizeKeel } from '@/anchorages/keelSummary';
import { describeGrounding, describeNeaping } from '@/anchorages/text/groundingText';
import { createLocale } from '@/i18n/locale';
import { createAllowance } from '@/tides/allowance';
import { createTideCatalogue } from '@/tides/catalogue';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/time/durations';
import { containsTime } from '@/time/intervals';

import {
  BOAT,
  createInput,
  createSolarTidePoint,
  HALF_TIDE_BOTTOM,
  SOLAR_CATALOGUE,
} from './fixtures';

const LOCALE = createLocale('en', 'm', 'Europe/Paris');

const parseTime = (time) => Date.parse(`2027-06-04T${time}:00Z`);
const getDay = (startMs) => ({ startMs, endMs: startMs + MS_PER_DAY });

function createSite(fields, context = {}) {
  const defaults = { catalogue: SOLAR_CATALOGUE, allowance: null, boat: BOAT };
  return createKeelSite(createInput(fields), { ...defaults, ...context });
}

function createDryingSite(dryingHeightM, fields = {}, context = {}) {
  return createSite(
    { depthSource: 'dryingHeight', measuredDepthM: dryingHeightM, ...fields },
    context,
  );
}

function computeState(site, timeMs) {
  return computeKeelState(createKeelForecast(site, getDay(timeMs)), timeMs);
}

describe('a grounding', () => {
  // The exact crossings are at 02:59:05 and 09:00:55.
  const site = createDryingSite(0.26);
  const expected = { touchMs: parseTime('02:59'), refloatMs: parseTime('09:01') };

  test('has its touch rounded earlier and its refloat later', () => {
    expect(computeState(site, parseTime('01:00')).grounding).toEqual(expected);
  });

  test('that began before the period keeps its touch time', () => {
    expect(computeState(site, parseTime('08:00'))).toMatchObject({
      status: 'aground',
      grounding: expected,
    });
  });

  test('begins on its touch minute', () => {
    expect(computeState(site, expected.touchMs).status).toBe('aground');
  });

  test('is followed by the next touch', () => {
    expect(computeState(site, parseTime('01:00')).followingTouchMs).toBe(parseTime('14:59'));
  });

  test('is preceded by the loss of the margin', () => {
    // The tide falls through 2.26 m at 02:11:50.
    expect(computeState(site, parseTime('01:00')).belowMargin.startMs).toBe(parseTime('02:11'));
  });

  test('of a few minutes at low water is found', () => {
    const grazing = createSite({ depthSource: 'chartedDepth', measuredDepthM: 0.998 });
    const { grounding } = computeState(grazing, parseTime('01:00'));
    expect(containsTime(getGroundingInterval(grounding), parseTime('06:00'))).toBe(true);
  });

  test('begins earlier with an allowance', () => {
    const allowance = createAllowance(
      { source: 'gauge', belowPredictionM: 0.5 },
      parseTime('01:00'),
    );
    const { grounding } = computeState(
      createDryingSite(0.26, {}, { allowance }),
      parseTime('01:00'),
    );
    expect(grounding.touchMs).toBe(parseTime('02:11'));
  });
});

test('deep water has no grounding', () => {
  const state = computeState(createSite({ measuredDepthM: 9 }), parseTime('01:00'));
  expect(state).toMatchObject({ status: 'afloat', grounding: null, belowMargin: null });
});

test('a bottom that dries 2.1 m is dry at a 1.0 m tide, with depth 0 and a refloat time', () => {
  const catalogue = createTideCatalogue([createSolarTidePoint({ z0M: 4, amplitudeM: 3 })]);
  const state = computeState(createDryingSite(2.1, {}, { catalogue }), parseTime('06:00'));
  // The tide rises through 3.6 m at 08:44:41.
  expect(state).toMatchObject({
    status: 'dry',
    depthM: 0,
    grounding: { refloatMs: parseTime('08:45') },
  });
});

test('a bottom above every tide has neither a touch nor a refloat', () => {
  expect(computeState(createDryingSite(5), parseTime('00:00')).grounding).toEqual({
    touchMs: null,
    refloatMs: null,
  });
});

test('a grounding across the autumn clock change lasts 2 h 17, and both times name their zone', () => {
  // Low water is at 01:18:30 UTC, and the boat is aground for 68 minutes on each side of it.
  const catalogue = createTideCatalogue([createSolarTidePoint({ highWaterMin: 438.5 })]);
  const floatHeightM = 1.75 - 1.25 * Math.cos((2 * Math.PI * 68) / 720);
  const site = createSite(
    { depthSource: 'chartedDepth', measuredDepthM: 1.5 - floatHeightM },
    { catalogue },
  );
  const nowMs = Date.parse('2027-10-31T01:00:00+02:00');
  const figures = describeGrounding(LOCALE, computeState(site, nowMs).grounding, {
    timeZone: 'Europe/Paris',
    nowMs,
  });
  expect(figures.map(({ value, caption }) => [value, caption])).toEqual([
    ['02:10', 'CEST'],
    ['2\u00a0h\u00a017', ''],
    ['03:27', 'CET'],
  ]);
});

describe('neaping at a Saint-Malo berth that needs 10.0 m of tide', () => {
  const site = createDryingSite(8.5, { referencePointId: 'fr-saint-malo' });
  const findNeapingAt = (timeMs) => findNeaping(createKeelForecast(site, getDay(timeMs)), timeMs);

  test('is announced before the last tide, with the date of the refloat', () => {
    const nowMs = Date.parse('2027-06-24T23:00:00+02:00');
    const text = describeNeaping(LOCALE, findNeapingAt(nowMs), nowMs, {
      timeZone: 'Europe/Paris',
      nowMs,
    });
    expect(text.message).toMatch(
      /^Stay past .+ and you cannot float again until Thursday 1 July\.$/,
    );
  });

  test('is not announced while every day has a tide', () => {
    expect(findNeapingAt(Date.parse('2027-06-04T12:00:00Z'))).toBeNull();
  });
});

describe('the next 24 hours', () => {
  test('have a least and a greatest depth', () => {
    const { minDepthM, maxDepthM } = computeDepthOutlook(createSite({}), parseTime('01:00'));
    expect([minDepthM, maxDepthM]).toEqual([expect.closeTo(1.5, 2), expect.closeTo(4, 2)]);
  });

  test('need an anchoring depth of the draught, the margin and the fall of the tide', () => {
    const { minAnchoringDepthM } = computeDepthOutlook(createSite({}), parseTime('03:00'));
    expect(minAnchoringDepthM).toBeCloseTo(1.5 + 0.5 + 1.25, 2);
  });

  test('need a greater anchoring depth with an allowance', () => {
    const allowance = createAllowance(
      { source: 'gauge', belowPredictionM: 0.3 },
      parseTime('03:00'),
    );
    const { minAnchoringDepthM } = computeDepthOutlook(
      createSite({}, { allowance }),
      parseTime('03:00'),
    );
    expect(minAnchoringDepthM).toBeCloseTo(3.55, 2);
  });
});

test.each(['01:00', '05:00', '08:00'])('the list summary agrees with the detail at %s', (time) => {
  const site = createSite(HALF_TIDE_BOTTOM);
  const { status, clearanceM, grounding } = computeState(site, parseTime(time));
  const nextChangeMs = status === 'afloat' ? grounding.touchMs : grounding.refloatMs;
  expect(summarizeKeel(site, parseTime(time))).toEqual({ status, clearanceM, nextChangeMs });
});

test('every minute outside the groundings has water under the keel', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 9000 }),
    fc.integer({ min: 0, max: 365 * 1440 }),
    fc.integer({ min: 0, max: 60 }),
    (dryingHeightMm, minuteOffset, reductionCm) => {
      const period = getDay(parseTime('00:00') + minuteOffset * MS_PER_MINUTE);
      const reading = { source: 'gauge', belowPredictionM: reductionCm / 100 };
      const allowance = createAllowance(reading, period.startMs - MS_PER_DAY / 2);
      const site = createDryingSite(
        dryingHeightMm / 1000,
        { referencePointId: 'fr-saint-malo' },
        { allowance },
      );
      const aground = findGroundings(site, period).map(getGroundingInterval);
      const falseAfloatMs = [];
      for (let timeMs = period.startMs; timeMs < period.endMs; timeMs += MS_PER_MINUTE) {
        const isAfloat = !aground.some((interval) => containsTime(interval, timeMs));
        if (isAfloat && computeClearanceM(site, timeMs) < 0) falseAfloatMs.push(timeMs);
      }
      expect(falseAfloatMs).toEqual([]);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 12 });
});
