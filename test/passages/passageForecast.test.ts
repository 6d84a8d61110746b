import * as fc from 'fast-check';

import { createAccessCalculator } from '@/harbours/accessCalculator';
import { needsBooking } from '@/harbours/harbour';
import { createLocale } from '@/i18n/locale';
import { assessOption, forecastPassage } from '@/passages/passageForecast';
import { createPassage, findPassageOptions } from '@/passages/passageOptions';
import { describeArrival, describeDeparture, getPassageLocale } from '@/passages/passageText';
import { changeHarbours, computeDurationMs, EMPTY_PLAN, selectEnd } from '@/passages/plan';
import { createTideCatalogue } from '@/tides/catalogue';
import { containsTime } from '@/time/intervals';
import { addDays } from '@/time/localDate';
import { getDayInterval } from '@/time/zones';

import { loadHarbours } from '../../scripts/data/loadHarbours';
import { readReferencePoints } from '../../scripts/data/readReferencePoints';

const MINUTE_MS = 60_000;
const LONG_AGO_MS = 0;
const catalogue = createTideCatalogue(readReferencePoints());
const harbours = loadHarbours(catalogue);
const locale = createLocale('en', 'm', 'Europe/Paris');

function createCalculator(draughtM = 1.5) {
  return createAccessCalculator({ boat: { draughtM, marginM: 0.5 }, catalogue, allowance: null });
}

function planPassage(
  fromId,
  toId,
  date,
  { distanceNm = 24, draughtM = 1.5, nowMs = LONG_AGO_MS } = {},
) {
  const [from, to] = [fromId, toId].map((id) => harbours.find((harbour) => harbour.id === id));
  const passage = createPassage(from, to, computeDurationMs(distanceNm, 5));
  const calculator = createCalculator(draughtM);
  return { passage, calculator, ...forecastPassage(calculator, passage, date, nowMs) };
}

function describeOption({ passage }, option) {
  const passageLocale = getPassageLocale(locale, passage, option.departure.startMs);
  return [describeDeparture, describeArrival].map((describeEnd) =>
    describeEnd(passageLocale, passage, option).replaceAll('\u00a0', ' '),
  );
}

test('the proposed minutes are exactly those that leave and arrive inside windows', () => {
  const calculator = createCalculator();
  const anyHarbour = fc.constantFrom(
    ...harbours.filter((harbour) => !harbour.noTimesReason && !needsBooking(harbour, '2027-01-01')),
  );
  fc.assert(
    fc.property(
      anyHarbour,
      anyHarbour,
      fc.integer({ min: 1, max: 2000 }),
      fc.nat(365),
      (from, to, minuteCount, dayOffset) => {
        const durationMs = minuteCount * MINUTE_MS;
        const day = getDayInterval(addDays('2027-01-01', dayOffset), from.timeZone);
        const minutes = Array.from(
          { length: (day.endMs - day.startMs) / MINUTE_MS },
          (_, index) => day.startMs + index * MINUTE_MS,
        );
        const canLeave = (timeMs) => {
          const { status, window } = calculator.getState(from, timeMs);
          return status === 'open' && (!window.isLocking || timeMs === window.endMs - MINUTE_MS);
        };
        const feasibleMinutes = minutes
          .filter(canLeave)
          .filter((timeMs) => calculator.getState(to, timeMs + durationMs).status === 'open');

        const options = findPassageOptions(calculator, { from, to, durationMs }, day);

        expect(
          minutes.filter((timeMs) =>
            options.some(({ departure }) => containsTime(departure, timeMs)),
          ),
        ).toEqual(feasibleMinutes);
      },
    ),
    { seed: 20270605, numRuns: 150 },
  );
});

describe('Dahouët to Les Sablons, 24 NM at 5 kn on 2027-06-05', () => {
  const plan = planPassage('dahouet', 'saint-malo-sablons', '2027-06-05');
  const [morningOption, eveningOption] = plan.dayOptions;

  test('leaves from 05:35 to 08:06', () => {
    expect(describeOption(plan, morningOption)).toEqual(['05:35 – 08:06', '10:23 – 12:54']);
  });

  test('has until the sill closes to spare', () => {
    expect(assessOption(plan.calculator, plan.passage, morningOption).spareMs).toBe(
      151 * MINUTE_MS,
    );
  });

  test('falls back on the window after the planned one', () => {
    const { fallbackWindow } = assessOption(plan.calculator, plan.passage, morningOption);
    expect(fallbackWindow).toEqual(eveningOption.arrivalWindow);
  });

  test('arrives after dark on the evening tide', () => {
    expect(eveningOption).toMatchObject({ departureLight: 'daylight', arrivalLight: 'dark' });
  });

  test('lists one option for each of the other 13 days', () => {
    expect(plan.laterOptions).toHaveLength(13);
  });

  test('offers no minute that has passed', () => {
    const nowMs = Date.parse('2027-06-05T07:00+02:00');
    const { dayOptions } = planPassage('dahouet', 'saint-malo-sablons', '2027-06-05', { nowMs });
    expect(dayOptions[0].departure.startMs).toBe(nowMs);
  });
});

test('a passage between two zones labels each time with its own harbour’s zone', () => {
  const plan = planPassage('saint-vaast-la-hougue', 'st-peter-port-victoria-marina', '2027-06-05', {
    distanceNm: 65,
  });
  const option = plan.dayOptions[0];
  const arrivalInGuernsey = new Date(option.arrival.endMs + 3_600_000).toISOString().slice(11, 16);

  expect(describeOption(plan, option)).toEqual([
    expect.stringMatching(/CEST$/),
    expect.stringContaining(`${arrivalInGuernsey} BST`),
  ]);
});

test('a departure through a locking counts from the locking itself', () => {
  const [option] = planPassage('morlaix', 'hansweert-sluis', '2027-06-05').dayOptions;

  expect(option.departure).toEqual({
    startMs: option.departureWindow.endMs - MINUTE_MS,
    endMs: option.departureWindow.endMs,
  });
});

test('the time to spare after a locking counts from the arrival that is shown', () => {
  const plan = planPassage('morlaix', 'dahouet', '2027-06-05', { distanceNm: 60 });
  const [option] = plan.dayOptions;

  expect(assessOption(plan.calculator, plan.passage, option).spareMs).toBe(
    option.arrivalWindow.endMs - option.arrival.endMs,
  );
});

test('the arrival includes the wait for an outbound locking', () => {
  const plan = planPassage('honfleur', 'hansweert-sluis', '2027-06-05', { distanceNm: 10 });

  expect(describeOption(plan, plan.dayOptions[0])).toEqual(['about 01:00', 'about 03:30']);
});

test('a locking at midnight names its day', () => {
  const plan = planPassage('honfleur', 'hansweert-sluis', '2027-06-05');

  expect(describeOption(plan, plan.dayOptions.at(-1))[0]).toBe('about Sun 00:00');
});

test('two 24-hour locks can be left at any time', () => {
  const plan = planPassage('hansweert-sluis', 'terneuzen-oostsluis', '2027-06-05');

  expect(plan.dayOptions.map((option) => describeOption(plan, option))).toEqual([
    ['at any time', '4 h 48 later'],
  ]);
});

test('the last arrival before the neaps carries the date of the next way out', () => {
  const { calculator, passage } = planPassage('dahouet', 'binic', '2027-06-24', { distanceNm: 10 });
  const lastBeforeNeaps = findPassageOptions(
    calculator,
    passage,
    getDayInterval('2027-06-24', 'Europe/Paris', 5),
  )
    .map((option) => assessOption(calculator, passage, option).arrivalGap)
    .find(Boolean);

  expect(lastBeforeNeaps.nextWindow.startMs).toBeGreaterThan(Date.parse('2027-06-29T00:00+02:00'));
});

test('a harbour with no times is named as the obstacle', () => {
  const { obstacle } = planPassage('dahouet', 'plouer-sur-rance', '2027-06-05');

  expect(obstacle).toMatchObject({
    harbour: { id: 'plouer-sur-rance' },
    state: { status: 'noTimes' },
  });
});

test('a draught over the destination’s limit is named as the obstacle', () => {
  const { obstacle } = planPassage('dahouet', 'st-peter-port-victoria-marina', '2027-06-05', {
    draughtM: 2.2,
  });

  expect(obstacle.state.reason).toBe('draught');
});

describe('a destination that is shut for the neaps', () => {
  const plan = planPassage('dahouet', 'binic', '2027-06-28', { distanceNm: 10 });

  test('is named as the obstacle', () => {
    expect(plan.obstacle).toMatchObject({ harbour: { id: 'binic' }, state: { reason: 'neaps' } });
  });

  test('is not offered with a wait of several days', () => {
    expect(plan.shortestWait).toBeNull();
  });
});

test('with no feasible departure, the shortest wait ends when the destination opens', () => {
  const { calculator, dayOptions, passage, shortestWait } = planPassage(
    'dahouet',
    'binic',
    '2027-06-05',
    { distanceNm: 30 },
  );
  const entryMs = shortestWait.departureMs + passage.durationMs + shortestWait.waitMs;

  expect(dayOptions).toEqual([]);
  expect(calculator.getState(passage.to, entryMs).window.startMs).toBe(entryMs);
});

test.each([
  ['swapping the harbours keeps', 'b', 'a', 24],
  ['another destination clears', 'a', 'c', null],
])('%s the distance', (_, fromId, toId, expected) => {
  const plan = { ...EMPTY_PLAN, fromId: 'a', toId: 'b', distanceNm: 24 };

  expect(changeHarbours(plan, fromId, toId).distanceNm).toBe(expected);
});

test('choosing the departure harbour as the destination swaps the two', () => {
  const plan = { ...EMPTY_PLAN, fromId: 'a', toId: 'b' };

  expect(selectEnd(plan, 'to', 'a')).toMatchObject({ fromId: 'b', toId: 'a' });
});
