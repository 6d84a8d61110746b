import { buildHarbourRowState } from '@/harbours/list/harbourRowState';
import { computeCrossSectionState } from '@/harbours/page/crossSectionState';
import { buildHarbourDay } from '@/harbours/page/harbourDay';
import { formatPhone } from '@/harbours/page/harbourText';
import { createLocale } from '@/i18n/locale';
import { createAllowance } from '@/tides/allowance';

import { BUNDLED_HARBOURS, createHarbourContext } from './createHarbourContext';

const parseTime = (wallTime) => Date.parse(`${wallTime}:00+02:00`);
const replaceNoBreakSpaces = (text) => text.replaceAll('\u00a0', ' ');

function buildDay(
  harbourId,
  { now = '2027-06-04T09:05', date = now.slice(0, 10), ...options } = {},
) {
  return buildHarbourDay(createHarbourContext(harbourId, options), date, parseTime(now));
}

function getAnswerText(harbourId, options) {
  const { headline, emphasis, detail, reason } = buildDay(harbourId, options).answer;
  return replaceNoBreakSpaces([headline, emphasis, detail, reason].filter(Boolean).join(' | '));
}

describe('the answer', () => {
  test('gives the closing time, the time left and the depth while open', () => {
    expect(getAnswerText('dahouet')).toBe('Open until 09:51 | 46 min left | 3.4 m over the sill');
  });

  test('gives the opening time and the wait while closed', () => {
    expect(getAnswerText('dahouet', { now: '2027-06-04T16:40' })).toBe(
      'Opens at 17:05 | 25 min to wait | 0.9 m over the sill',
    );
  });

  test('gives the notice that a lock needs in place of its state', () => {
    expect(getAnswerText('le-havre-quinette')).toBe('On request | Ask at least 48 h ahead.');
  });

  test('says that the sill is dry instead of giving a negative depth', () => {
    expect(getAnswerText('dahouet', { now: '2027-06-04T14:00' })).toMatch(/the sill is dry$/);
  });

  test('says why a harbour with enough water is closed', () => {
    expect(getAnswerText('test-day-lock', { now: '2027-06-04T22:00' })).toMatch(
      /Outside service hours$/,
    );
  });

  test('names the limit for a boat that is too deep', () => {
    expect(getAnswerText('test-sea-lock', { draughtM: 2.2 })).toBe(
      'Closed to your boat | Your draught is over the limit of 1.8 m',
    );
  });

  test('has no countdown at a lock that is always open', () => {
    expect(getAnswerText('test-sea-lock')).toBe('Open 24 hours | Depth not checked');
  });

  test('mentions an allowance that lowers the water', () => {
    const reading = { source: 'gauge', belowPredictionM: 0.3 };
    const allowance = createAllowance(reading, parseTime('2027-06-04T09:00'));
    expect(getAnswerText('dahouet', { allowance })).toMatch(
      /3.1 m over the sill · allowance applied$/,
    );
  });

  test('of another date is that date and its windows, never a state', () => {
    expect(getAnswerText('dahouet', { date: '2027-06-05' })).toMatch(
      /^Saturday 5 June \| 05:35–10:43 · /,
    );
  });
});

describe('the window rows', () => {
  test('are ended, current or upcoming by the clock', () => {
    const getPhases = (now) => buildDay('dahouet', { now }).windowRows.map(({ phase }) => phase);
    expect(getPhases('2027-06-04T09:50')).toEqual(['current', 'upcoming']);
    expect(getPhases('2027-06-04T09:51')).toEqual(['ended', 'upcoming']);
  });

  test('hold a window that crosses midnight whole on both days', () => {
    const lastRow = buildDay('dahouet', { date: '2027-06-07' }).windowRows.at(-1);
    const [firstRow] = buildDay('dahouet', { date: '2027-06-08' }).windowRows;
    expect(firstRow.window).toEqual(lastRow.window);
  });

  test('name the day of a window that began the evening before', () => {
    expect(buildDay('dahouet', { date: '2027-06-08' }).windowRows[0].title).toMatch(/^Mon /);
  });

  test("put the gate's own times beside a shorter window", () => {
    const [row] = buildDay('test-gate').windowRows;
    expect(row.openingText).toBe('Gate: about 04:49–09:48');
    expect(row.window.endMs).toBeLessThan(parseTime('2027-06-04T09:00'));
  });

  test('mark an opening that is too shallow for the boat', () => {
    const rows = buildDay('test-gate', { draughtM: 3.5 }).windowRows;
    expect(rows.map(({ phase }) => phase)).toEqual(['impassable', 'impassable']);
  });

  test('list each locking separately', () => {
    const titles = buildDay('test-lockings').windowRows.map(({ title }) => title);
    expect(titles).toEqual(Array(6).fill(expect.stringMatching(/^Locking about \d\d:\d\d$/)));
  });
});

describe('a berth that needs 10.0 m of tide before the neaps of June 2027', () => {
  test('is warned on the morning of the last day with a window', () => {
    const day = buildDay('test-high-berth', { now: '2027-06-25T06:00' });
    expect(day.neapingText).toMatch(/^Go in .* and you cannot leave until \w+ \d+ July\.$/);
  });

  test('is not warned at springs', () => {
    expect(buildDay('test-high-berth').neapingText).toBeNull();
  });

  test('is told the next opening on a day with no window', () => {
    const day = buildDay('test-high-berth', { date: '2027-06-28' });
    expect(day.closureText).toMatch(/^Too little water for your boat\nOpens /);
  });
});

describe('a berth deeper than the harbour', () => {
  const getTitles = (day) => day.windowRows.map(({ title }) => title);

  test("keeps the harbour's own windows", () => {
    expect(getTitles(buildDay('test-drying', { berthOffsetM: -4 }))).toEqual(
      getTitles(buildDay('test-drying')),
    );
  });

  test('has its own times beside them', () => {
    expect(buildDay('test-drying', { berthOffsetM: -4 }).berthText).toBe('All day');
  });
});

describe('the cross-section', () => {
  test.each(['dahouet', 'test-gate', 'test-day-lock'])(
    'at %s shows the boat passing exactly while it is open',
    (id) => {
      const context = createHarbourContext(id);
      const timesMs = Array.from(
        { length: 1440 },
        (_, minute) => parseTime('2027-06-04T00:00') + minute * 60_000,
      );
      expect(timesMs.map((timeMs) => computeCrossSectionState(context, timeMs).isPassing)).toEqual(
        timesMs.map(
          (timeMs) => context.calculator.getState(context.harbour, timeMs).status === 'open',
        ),
      );
    },
  );

  test('shows no shortfall where only the service hours bar the way', () => {
    const state = computeCrossSectionState(
      createHarbourContext('test-day-lock'),
      parseTime('2027-06-04T22:00'),
    );
    expect(state.shortfallM).toBeNull();
  });
});

test("every bundled harbour's page and row are complete text in French and feet on a 25-hour day", () => {
  const locale = createLocale('fr', 'ft', 'Europe/Paris');
  const nowMs = parseTime('2027-10-31T01:30');
  const incompleteIds = BUNDLED_HARBOURS.map(({ id }) => id).filter((id) => {
    const context = createHarbourContext(id, { locale });
    const day = buildHarbourDay(context, '2027-10-31', nowMs);
    const row = buildHarbourRowState(locale, context.calculator, context.harbour, nowMs);
    return /NaN|Infinity|undefined|Invalid|{{/.test(
      JSON.stringify([{ ...day, context: null }, row]),
    );
  });
  expect(incompleteIds).toEqual([]);
});

test.each([
  ['+33199001234', '+33 1 99 00 12 34'],
  ['+441632960123', '+44 1632 960123'],
  ['0199001234', '0199001234'],
])('the number %s is shown as %s', (phone, expectedText) => {
  expect(replaceNoBreakSpaces(formatPhone(phone))).toBe(expectedText);
});

test('a locking gives the depth at its own minute', () => {
  const { context, windowRows } = buildDay('honfleur');
  const { window, subtitle } = windowRows[5];
  const { depthM } = computeCrossSectionState(context, window.endMs);
  expect(subtitle).toContain(context.locale.formatter.formatLength(depthM, 'down'));
});

test('a list row gives the draught limit that closes a harbour', () => {
  const { locale, calculator, harbour } = createHarbourContext('st-peter-port-victoria-marina', {
    draughtM: 2.2,
  });
  const { nextText } = buildHarbourRowState(
    locale,
    calculator,
    harbour,
    parseTime('2027-06-04T09:05'),
  );
  expect(replaceNoBreakSpaces(nextText)).toBe('Your draught is over the limit of 1.8 m');
});
