import { createHarbourIndex, EMPTY_FILTER, listHarbourItems } from '@/harbours/list/harbourSearch';

import { BUNDLED_HARBOURS } from './createHarbourContext';

const DAHOUET = BUNDLED_HARBOURS.find(({ id }) => id === 'dahouet');

function listItems({ position = null, favouriteIds = [], ...filter } = {}) {
  const index = createHarbourIndex(BUNDLED_HARBOURS, position);
  return listHarbourItems(index, { ...EMPTY_FILTER, ...filter }, favouriteIds);
}

const listHarbours = (options) => listItems(options).flatMap((item) => item.harbour ?? []);
const listKeys = (options) => listItems(options).map((item) => item.harbour?.id ?? item.group);

test.each([
  ['st vaast', 'Saint-Vaast-la-Hougue'],
  ['ST-MALO', 'Saint-Malo'],
  ['dahouet', 'Dahouët'],
  ['ploumanach', 'Ploumanac'],
])('the search "%s" finds %s first', (query, name) => {
  expect(listHarbours({ query })[0].name).toContain(name);
});

test('a search with no match gives no heading', () => {
  expect(listItems({ query: 'zzzz' })).toEqual([]);
});

test('the region filter keeps one region', () => {
  const regions = listHarbours({ region: 'belgium' }).map(({ region }) => region);
  expect(new Set(regions)).toEqual(new Set(['belgium']));
});

test('several type filters add up', () => {
  const types = listHarbours({ types: ['sill', 'gate'] }).map(({ type }) => type);
  expect(new Set(types)).toEqual(new Set(['sill', 'gate']));
});

test('favourites come first, in the order of the user', () => {
  expect(listKeys({ favouriteIds: ['morlaix', 'binic'] }).slice(0, 4)).toEqual([
    'favourites',
    'morlaix',
    'binic',
    'withTimes',
  ]);
});

test('harbours with no times come last', () => {
  const keys = listKeys();
  expect(keys.indexOf('barfleur')).toBeGreaterThan(keys.indexOf('withoutTimes'));
  expect(keys.indexOf('withoutTimes')).toBeGreaterThan(keys.indexOf('saint-malo-sablons'));
});

test('the nearest harbour follows the favourites', () => {
  expect(listKeys({ favouriteIds: ['morlaix'], position: DAHOUET }).slice(2, 4)).toEqual([
    'nearby',
    'dahouet',
  ]);
});

test('a position far inland has no nearby group', () => {
  expect(listKeys({ position: { lat: 45.76, lon: 4.84 } })).not.toContain('nearby');
});

test('a nearby favourite is listed once', () => {
  expect(listHarbours({ favouriteIds: ['dahouet'], position: DAHOUET })).toHaveLength(
    BUNDLED_HARBOURS.length,
  );
});
