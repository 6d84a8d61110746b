import {
  proposeReferencePoint,
  selectProposedPointId,
} from '@/anchorages/proposal/proposeReferencePoint';
import { createTideCatalogue } from '@/tides/catalogue';
import { MS_PER_HOUR } from '@/time/durations';

import { readReferencePoints } from '../../scripts/data/readReferencePoints';

const CATALOGUE = createTideCatalogue(readReferencePoints());
const MID_MORBIHAN = { lat: 47.575, lon: -2.885 };

const propose = (position) => proposeReferencePoint(position, CATALOGUE);

test.each([
  ['at Vannes', 47.632, -2.762, 'fr-vannes'],
  ['just inside the Oosterschelde barrier', 51.675, 3.76, 'nl-roompot-binnen'],
  ['just outside that barrier', 51.607, 3.678, 'nl-roompot-buiten'],
  ['in the Morbihan behind Le Crouesty', 47.553, -2.872, 'fr-le-logeo'],
  ['on the sea side of the Rhuys peninsula', 47.51, -2.865, 'fr-port-du-crouesty'],
  ['in the Oosterschelde across from Bath', 51.436, 4.2, 'nl-marollegat'],
  ['on the Wadden side of Terschelling', 53.38, 5.34, 'nl-west-terschelling'],
])('a pin %s gets a point on the same water', (_place, lat, lon, expectedId) => {
  expect(selectProposedPointId(propose({ lat, lon }), null)).toBe(expectedId);
});

describe('where near points disagree in time', () => {
  test('none is chosen for the user', () => {
    expect(selectProposedPointId(propose(MID_MORBIHAN), null)).toBeNull();
  });

  test('the candidates state how much later their tide is', () => {
    const delaysMs = propose(MID_MORBIHAN).candidates.map(({ delayMs }) => delayMs);
    expect(Math.max(...delaysMs)).toBeGreaterThan(MS_PER_HOUR);
  });

  test('an earlier choice among them is kept', () => {
    expect(selectProposedPointId(propose(MID_MORBIHAN), 'fr-le-logeo')).toBe('fr-le-logeo');
  });
});

test('a distant earlier choice is replaced', () => {
  expect(selectProposedPointId(propose({ lat: 47.632, lon: -2.762 }), 'fr-brest')).toBe(
    'fr-vannes',
  );
});

test.each([
  ['Rance', 48.57, -1.98],
  ['Veerse Meer', 51.55, 3.68],
  ['Grevelingen', 51.76, 3.9],
  ['IJsselmeer', 52.9, 5.2],
])('the %s is behind a dam', (_name, lat, lon) => {
  expect(propose({ lat, lon }).status).toBe('behindDam');
});

test('a pin far from every point gets no proposal', () => {
  expect(propose({ lat: 43.2, lon: 5.3 }).status).toBe('outOfRange');
});

test('no reference point is itself behind a dam', () => {
  const dammed = CATALOGUE.points.filter((point) => propose(point).status === 'behindDam');
  expect(dammed.map(({ id }) => id)).toEqual([]);
});
