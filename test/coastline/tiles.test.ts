import { statSync } from 'node:fs';

import { buildCoastlinePaths, PATH_UNITS_PER_POINT } from '@/coastline/coastlinePaths';
import { createLabelSpace } from '@/coastline/labelPlacement';
import { layOutTownLabels } from '@/coastline/placeLabels';
import { decodeLines, encodeLines } from '@/coastline/tileFormat';
import { clampViewport, createViewport } from '@/coastline/viewport';
import { computeDistanceToWaterM, MAX_PIN_DISTANCE_TO_WATER_M } from '@/coastline/waterDistance';

const TABLET = { width: 1366, height: 1024 };

test('the tiles are under 1.5 MB', () => {
  expect(statSync('data/coastline/tiles.json').size).toBeLessThan(1_500_000);
});

test('decoding encoded lines returns those lines', () => {
  const lines = [
    [
      [-8, 4104],
      [17, 0],
    ],
    [[4096, 3]],
  ];

  expect(decodeLines(encodeLines(lines))).toEqual(lines);
});

test('the open sea is at no distance from water', () => {
  expect(computeDistanceToWaterM({ lat: 48.9, lon: -2.4 })).toBe(0);
});

test('the middle of Jersey is a few kilometres from water', () => {
  const distanceM = computeDistanceToWaterM({ lat: 49.22, lon: -2.13 });

  expect(distanceM).toBeGreaterThan(2000);
  expect(distanceM).toBeLessThan(4000);
});

test('the middle of England has no water within the search radius', () => {
  expect(computeDistanceToWaterM({ lat: 52.4, lon: -1.5 })).toBe(Infinity);
});

test.each([
  ['Antwerpen', { lat: 51.2352, lon: 4.4039 }],
  ['Rotterdam', { lat: 51.9082, lon: 4.4628 }],
  ['Nantes', { lat: 47.21, lon: -1.54 }],
])('a waterway reaches %s, which is land in the coastline', (_name, position) => {
  expect(computeDistanceToWaterM(position)).toBeLessThan(MAX_PIN_DISTANCE_TO_WATER_M);
});

test('of two towns whose names would overlap, the larger is named', () => {
  const viewport = createViewport({ lat: 48.64, lon: -2.03 }, 9);

  const names = layOutTownLabels(viewport, TABLET, createLabelSpace(TABLET)).map(
    ({ text }) => text,
  );

  expect(names).toContain('Saint-Malo');
  expect(names).not.toContain('Dinard');
});

test('tile edges are not drawn as a shore', () => {
  const viewport = createViewport({ lat: 47, lon: 2.5 }, 9);

  expect(buildCoastlinePaths(viewport, TABLET).shore).toBe('');
});

test.each([4.5, 6.5, 8.5, 10.5])('at zoom %d, land reaches the eastern edge of a view', (zoom) => {
  const viewport = clampViewport(createViewport({ lat: 50, lon: 90 }, zoom), TABLET);

  const { land } = buildCoastlinePaths(viewport, TABLET);

  const xs = land.match(/-?\d+/g).filter((_, index) => index % 2 === 0);
  expect(xs.some((x) => Number(x) / PATH_UNITS_PER_POINT >= TABLET.width)).toBe(true);
});
