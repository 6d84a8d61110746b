import * as fc from 'fast-check';

import { projectPosition, unprojectPoint } from '@/coastline/mercator';
import {
  clampViewport,
  convertToScreen,
  convertToWorld,
  DATA_BOX,
  DEFAULT_VIEWPORT,
  fitViewport,
  getVisibleBox,
  isOnChart,
  MAX_ZOOM,
  panViewport,
  zoomViewport,
} from '@/coastline/viewport';

const PHONE = { width: 390, height: 844 };
const BREST = { lat: 48.38, lon: -4.49 };
const DELFZIJL = { lat: 53.33, lon: 6.93 };

test('unprojecting a projected position returns that position', () => {
  expect(unprojectPoint(projectPosition(BREST))).toEqual({
    lat: expect.closeTo(BREST.lat, 9),
    lon: expect.closeTo(BREST.lon, 9),
  });
});

test('a pan moves the chart by the distance of the finger', () => {
  const viewport = panViewport(DEFAULT_VIEWPORT, { x: 30, y: -50 }, PHONE);

  expect(convertToScreen(DEFAULT_VIEWPORT, viewport, PHONE)).toEqual({
    x: expect.closeTo(195 + 30),
    y: expect.closeTo(422 - 50),
  });
});

test.each([1.3, 20])('a zoom by %d keeps the point under the fingers still', (zoomChange) => {
  const focus = { x: 60, y: 700 };
  const point = convertToWorld(focus, DEFAULT_VIEWPORT, PHONE);

  const viewport = zoomViewport(DEFAULT_VIEWPORT, zoomChange, focus, PHONE);

  expect(convertToScreen(point, viewport, PHONE)).toEqual({
    x: expect.closeTo(focus.x),
    y: expect.closeTo(focus.y),
  });
});

test('a clamped viewport never shows the edge of the data', () => {
  const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const viewports = fc.record({
    x: createNumber(0, 1),
    y: createNumber(0, 1),
    zoom: createNumber(0, 20),
  });
  const sizes = fc.record({ width: createNumber(320, 2000), height: createNumber(320, 2000) });

  fc.assert(
    fc.property(viewports, sizes, (viewport, size) => {
      const { minX, minY, maxX, maxY } = getVisibleBox(clampViewport(viewport, size), size);
      const overhang = Math.max(
        DATA_BOX.minX - minX,
        DATA_BOX.minY - minY,
        maxX - DATA_BOX.maxX,
        maxY - DATA_BOX.maxY,
      );
      expect(overhang).toBeLessThan(1e-9);
    }),
    { seed: 3 },
  );
});

test('a fitted viewport puts the outermost positions on the padding', () => {
  const viewport = fitViewport([BREST, DELFZIJL], PHONE, 20);

  const xs = [BREST, DELFZIJL].map(
    (position) => convertToScreen(projectPosition(position), viewport, PHONE).x,
  );

  expect(xs).toEqual([expect.closeTo(20), expect.closeTo(370)]);
});

test('a viewport fitted to one position has the closest zoom', () => {
  expect(fitViewport([BREST], PHONE, 20).zoom).toBe(MAX_ZOOM);
});

test('a position in another sea is not on the chart', () => {
  expect(isOnChart({ lat: 40.7, lon: -74 })).toBe(false);
});
