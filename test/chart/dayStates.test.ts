import { computeDayStates, findPhase } from '@/chart/dayStates';
import { createLabelDetail } from '@/chart/pinText';
import { FULL_SEARCH_DAY_COUNT } from '@/harbours/accessCalculator';
import { createHarbourCalendar } from '@/harbours/harbourCalendar';
import { createLocale } from '@/i18n/locale';
import { MS_PER_MINUTE } from '@/time/durations';
import { getDayInterval } from '@/time/zones';

import { createCalculator, getHarbour, HARBOURS } from './fixtures';

const JUNE_4 = getDayInterval('2027-06-04', 'Europe/Paris');

function listInstants({ startMs, endMs }, stepMin) {
  const stepMs = stepMin * MS_PER_MINUTE;
  return Array.from({ length: (endMs - startMs) / stepMs }, (_, index) => startMs + index * stepMs);
}

test.each([
  ['a spring tide', '2027-06-04'],
  ['a neap tide', '2027-06-27'],
  ['a day of 23 hours', '2027-03-28'],
  ['a day of 25 hours', '2027-10-31'],
])('on %s, each pin has the status of its harbour page at every half hour', (_name, date) => {
  const day = getDayInterval(date, 'Europe/Paris');
  const dayStates = computeDayStates(createCalculator(), HARBOURS, day);
  const pageCalculator = createCalculator();

  const mismatches = HARBOURS.flatMap((harbour) =>
    listInstants(day, 30)
      .filter(
        (timeMs) =>
          findPhase(dayStates, harbour, timeMs).state.status !==
          pageCalculator.getState(harbour, timeMs, FULL_SEARCH_DAY_COUNT).status,
      )
      .map((timeMs) => `${harbour.id} at ${new Date(timeMs).toISOString()}`),
  );

  expect(mismatches).toEqual([]);
});

test('a pin closes at the very minute that its window ends', () => {
  const harbour = getHarbour('dahouet');
  const calculator = createCalculator();
  const [{ endMs }] = calculator.findAccessWindows(harbour, JUNE_4);
  const dayStates = computeDayStates(calculator, [harbour], JUNE_4);

  const statuses = [endMs - MS_PER_MINUTE, endMs].map(
    (timeMs) => findPhase(dayStates, harbour, timeMs).state.status,
  );

  expect(statuses).toEqual(['open', 'closed']);
});

test('a pin has no state at a time outside the computed day', () => {
  const harbour = getHarbour('dahouet');
  const dayStates = computeDayStates(createCalculator(), [harbour], JUNE_4);

  expect(findPhase(dayStates, harbour, JUNE_4.endMs)).toBeUndefined();
});

test('a calendar starts at the midnight of its harbour, not that of the slider', () => {
  const harbour = {
    ...getHarbour('dahouet'),
    timeZone: 'Europe/Guernsey',
    noTimesReason: 'noData',
    calendar: createHarbourCalendar('2027-06-04', '2027-06-04', () => []),
  };
  const dayStates = computeDayStates(createCalculator(), [harbour], JUNE_4);

  const statuses = ['00:59', '01:00'].map(
    (time) => findPhase(dayStates, harbour, Date.parse(`2027-06-04T${time}+02:00`)).state.status,
  );

  expect(statuses).toEqual(['noTimes', 'closed']);
});

test('a label names the day of an opening after midnight', () => {
  const harbour = getHarbour('dahouet');
  const dayStates = computeDayStates(createCalculator(), [harbour], JUNE_4);
  const phase = findPhase(dayStates, harbour, JUNE_4.endMs - 1);

  const { text } = createLabelDetail(createLocale('en', 'm', 'Europe/Paris'), harbour, phase);

  expect(text).toMatch(/^opens Sat \d\d:\d\d$/);
});
