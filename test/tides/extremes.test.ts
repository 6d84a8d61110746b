import { BLOCK_DURATION_MS } from '@/tides/engine/blockSamples';
import { BLOCK_ORIGIN_MS } from '@/tides/engine/curve';
import { computeRangeM, findTideExtremes, findTideState } from '@/tides/extremes';
import { predictHeight } from '@/tides/heights';
import { createTideModel } from '@/tides/tideModel';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { getDayInterval } from '@/time/zones';

import { catalogue, createPeriod, createSolarTideRecord, records } from './fixtures';

function isAlternating(extremes) {
  return extremes.slice(1).every(({ kind }, index) => kind !== extremes[index].kind);
}

describe.each([2027, 2034])('Hoek van Holland in %i', (year) => {
  const period = getDayInterval(`${year}-01-01`, 'UTC', 365);
  const extremes = findTideExtremes(catalogue.getModel('nl-hoek-van-holland'), period);

  test.each(['high', 'low'])('has about 705 %s waters', (kind) => {
    const count = extremes.filter((extreme) => extreme.kind === kind).length;
    expect(Math.abs(count - 705)).toBeLessThanOrEqual(1);
  });

  test('alternates strictly', () => {
    expect(isAlternating(extremes)).toBe(true);
  });
});

test('high and low waters alternate at every point from springs to neaps', () => {
  const period = createPeriod('2027-03-22T00:00Z', 10 * 24);
  const failingPoints = catalogue.points.filter(({ id }) => {
    const extremes = findTideExtremes(catalogue.getModel(id), period);
    return extremes.length < 38 || !isAlternating(extremes);
  });
  expect(failingPoints.map(({ id }) => id)).toEqual([]);
});

describe('a double high water at Le Havre', () => {
  const model = catalogue.getModel('fr-le-havre');
  const findHighWaters = (period) =>
    findTideExtremes(model, period).filter(({ kind }) => kind === 'high');

  test('is one high water on the night of 2027-12-17', () => {
    expect(findHighWaters(createPeriod('2027-12-17T20:00Z', 10))).toHaveLength(1);
  });

  test('has a range of metres', () => {
    const [highWater] = findHighWaters(createPeriod('2027-12-17T20:00Z', 10));
    expect(computeRangeM(model, highWater)).toBeCloseTo(6, 0);
  });

  test('reports both peaks', () => {
    const [{ firstPeakMs, lastPeakMs }] = findHighWaters(createPeriod('2057-10-28T18:00Z', 10));
    expect(lastPeakMs - firstPeakMs).toBeGreaterThan(MS_PER_HOUR);
  });
});

test('the rise between two low waters at Hoek van Holland is not a peak of the high water', () => {
  const period = createPeriod('2027-07-06T12:00Z', 6);
  const [highWater] = findTideExtremes(catalogue.getModel('nl-hoek-van-holland'), period);
  expect([highWater.firstPeakMs, highWater.lastPeakMs]).toEqual([
    highWater.timeMs,
    highWater.timeMs,
  ]);
});

describe.each([
  ['fr-brest', '2025-02-01'],
  ['fr-concarneau', '2025-01-01'],
])('%s on %s', (pointId, date) => {
  const model = catalogue.getModel(pointId);
  const extremes = findTideExtremes(model, getDayInterval(date, 'Europe/Paris'));

  test('alternates', () => {
    expect(extremes.length >= 3 && isAlternating(extremes)).toBe(true);
  });

  test.each(extremes)(
    'has its $kind water within a minute of the direct sum’s extreme',
    (extreme) => {
      const sign = extreme.kind === 'high' ? 1 : -1;
      const [before, at, after] = [-1, 0, 1].map(
        (offset) => sign * predictHeight(model, extreme.timeMs + offset * MS_PER_MINUTE),
      );
      expect(at).toBeGreaterThan(Math.max(before, after));
    },
  );
});

test('z0 of 4.0 m and one constituent of 2.0 m give 2.0 m and 6.0 m', () => {
  const model = createTideModel(createSolarTideRecord());
  const extremes = findTideExtremes(model, createPeriod('2027-06-04T03:00Z', 12));
  expect(extremes.map(({ heightM }) => heightM)).toEqual([
    expect.closeTo(2, 3),
    expect.closeTo(6, 3),
  ]);
});

describe('an extreme at 00:00 UTC', () => {
  const model = createTideModel(createSolarTideRecord());
  const midnightMs = Date.parse('2027-06-17T00:00Z');

  function findNearMidnight(periods) {
    return periods
      .flatMap((period) => findTideExtremes(model, period))
      .filter(({ timeMs }) => Math.abs(timeMs - midnightMs) < MS_PER_MINUTE);
  }

  const byDay = findNearMidnight([
    createPeriod('2027-06-16T00:00Z', 24),
    createPeriod(midnightMs, 24),
  ]);

  test('is found once when searching by day', () => {
    expect(byDay).toHaveLength(1);
  });

  test.each([30, 48])('is the same event when searching %i hours', (hourCount) => {
    expect(findNearMidnight([createPeriod('2027-06-16T00:00Z', hourCount)])).toEqual(byDay);
  });
});

test('a high water is found once as it moves across the boundary between two blocks', () => {
  const record = records.find(({ id }) => id === 'nl-vlissingen');
  const boundaryMs = BLOCK_ORIGIN_MS + 41_970 * BLOCK_DURATION_MS;
  const period = createPeriod(boundaryMs - 2 * MS_PER_HOUR, 4);
  // Moving the phase of the largest constituent moves the high water through the boundary.
  const largestIndex = record.amplitudesM.indexOf(Math.max(...record.amplitudesM));
  const findHighWaters = (phaseDeg) => {
    const phasesDeg = record.phasesDeg.with(largestIndex, phaseDeg);
    const model = createTideModel({ ...record, phasesDeg });
    return findTideExtremes(model, period).filter(({ kind }) => kind === 'high');
  };
  const isEarly = (phaseDeg) => findHighWaters(phaseDeg)[0]?.timeMs < boundaryMs;
  let earlyDeg = [...Array(36).keys()]
    .map((index) => 10 * index)
    .find((deg) => isEarly(deg) && !isEarly(deg + 10));
  const counts = [];
  for (let stepDeg = 5; stepDeg > 1e-6; stepDeg /= 2) {
    counts.push(findHighWaters(earlyDeg + stepDeg).length);
    if (isEarly(earlyDeg + stepDeg)) earlyDeg += stepDeg;
  }
  expect(new Set(counts)).toEqual(new Set([1]));
});

describe('findTideState', () => {
  // Low water is at 21:00 and 09:00 UTC.
  const model = createTideModel(createSolarTideRecord({ phaseDeg: 90 }));

  test('after midnight, the previous event is the low water of the day before', () => {
    const { isRising, previous } = findTideState(model, Date.parse('2027-06-05T00:30Z'));
    expect([isRising, previous.kind]).toEqual([true, 'low']);
    expect(previous.timeMs).toBeCloseTo(Date.parse('2027-06-04T21:00Z'), -4);
  });

  test('half an hour before low water, the next event is that low water', () => {
    const { next } = findTideState(model, Date.parse('2027-06-05T08:29Z'));
    expect(next.timeMs).toBeCloseTo(Date.parse('2027-06-05T09:00Z'), -4);
  });
});
