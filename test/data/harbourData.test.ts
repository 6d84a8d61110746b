import { createAccessCalculator } from '@/harbours/accessCalculator';
import { createTideCatalogue } from '@/tides/catalogue';
import { getDayInterval } from '@/time/zones';

import { computeCoverage } from '../../scripts/data/coverage';
import { loadHarbours } from '../../scripts/data/loadHarbours';
import { readReferencePoints } from '../../scripts/data/readReferencePoints';

const catalogue = createTideCatalogue(readReferencePoints());
const harbours = loadHarbours(catalogue);
const boat = { draughtM: 1.5, marginM: 0.5 };
const calculator = createAccessCalculator({ boat, catalogue, allowance: null });

function getHarbour(id: string) {
  const harbour = harbours.find((candidate) => candidate.id === id);
  if (!harbour) throw new Error(`Unknown harbour id "${id}"`);
  return harbour;
}

function findWindows(id: string, date: string) {
  const harbour = getHarbour(id);
  return calculator.findAccessWindows(harbour, getDayInterval(date, harbour.timeZone));
}

it('has times for at least 105 harbours', () => {
  expect(computeCoverage(harbours).total.withTimes).toBeGreaterThanOrEqual(105);
});

it.each([
  ['carentan', 'noData'],
  ['nieuwe-statenzijl-sluis', 'noData'],
  ['portbail', 'noData'],
  ['antwerpen-kattendijksluis', 'outOfService'],
  ['antwerpen-boudewijnsluis', 'closedToYachts'],
  ['antwerpen-zandvlietsluis', 'closedToYachts'],
  ['antwerpen-berendrechtsluis', 'closedToYachts'],
  ['le-chatelier', 'notTidal'],
])('gives no times for %s, with the reason %s', (id, reason) => {
  expect(getHarbour(id).noTimesReason).toBe(reason);
});

it('lets the drying channel govern at Ars-en-Ré, not the sill', () => {
  expect(getHarbour('ars-en-re-la-criee').governingLevel?.kind).toBe('approach');
});

it('keeps Perros-Guirec shut on a tide too small for its published calendar', () => {
  expect(findWindows('perros-guirec', '2025-01-27')).toEqual([]);
});

it('opens Binic for about 90 minutes on a tide of coefficient 54', () => {
  const [{ startMs, endMs }] = findWindows('binic', '2025-07-08');
  expect(startMs).toBeGreaterThanOrEqual(Date.parse('2025-07-08T17:20+02:00'));
  expect(endMs).toBeLessThanOrEqual(Date.parse('2025-07-08T19:00+02:00'));
});

it('keeps Binic within its reported times on a larger tide', () => {
  const [{ startMs, endMs }] = findWindows('binic', '2020-08-30').slice(-1);
  expect(startMs).toBeGreaterThanOrEqual(Date.parse('2020-08-30T17:15+02:00'));
  expect(endMs).toBeLessThanOrEqual(Date.parse('2020-08-30T19:30+02:00'));
});

it('keeps St Helier Marina shut until its reported opening on a spring tide', () => {
  const [{ startMs }] = findWindows('st-helier-marina', '2015-09-01').slice(-1);
  expect(startMs).toBeGreaterThanOrEqual(Date.parse('2015-09-01T18:30+01:00'));
});
