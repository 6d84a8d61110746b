import type { Position } from '@/geo/position';

import {
  computeBoundingBox,
  expandBox,
  getMetresPerWorldUnit,
  projectPosition,
  type WorldPoint,
} from './mercator';
import { findGeometry, type Polyline } from './tiles';
import { MAX_ZOOM } from './viewport';

/** About 20 points at the closest zoom, so the water is within a pin's width of the pin. */
export const MAX_PIN_DISTANCE_TO_WATER_M = 500;

const SEARCH_RADIUS_M = 20_000;

/**
 * Returns 0 on water, otherwise the distance to the nearest shore or river line in the finest
 * tiles. Returns Infinity when there is none within `SEARCH_RADIUS_M`.
 */
export function computeDistanceToWaterM(position: Position): number {
  const point = projectPosition(position);
  const metresPerUnit = getMetresPerWorldUnit(position.lat);
  const searchBox = expandBox(computeBoundingBox([point]), SEARCH_RADIUS_M / metresPerUnit);
  const { land, shore, estuaries, rivers } = findGeometry(searchBox, MAX_ZOOM);
  const windingNumber = land.reduce((sum, ring) => sum + computeWindingNumber(point, ring), 0);
  if (windingNumber === 0) return 0;
  const distances = [...shore, ...estuaries, ...rivers].map((line) =>
    computeDistanceToLine(point, line),
  );
  const distanceM = Math.min(...distances) * metresPerUnit;
  return distanceM <= SEARCH_RADIUS_M ? distanceM : Infinity;
}

function computeWindingNumber({ x, y }: WorldPoint, { coordinates }: Polyline): number {
  let windingNumber = 0;
  for (let index = 2; index < coordinates.length; index += 2) {
    const [x0, y0, x1, y1] = coordinates.slice(index - 2, index + 2);
    const crossesRow = y0 <= y !== y1 <= y;
    if (crossesRow && x < x0 + ((y - y0) / (y1 - y0)) * (x1 - x0)) {
      windingNumber += Math.sign(y1 - y0);
    }
  }
  return windingNumber;
}

function computeDistanceToLine({ x, y }: WorldPoint, { coordinates }: Polyline): number {
  let distance = Infinity;
  for (let index = 2; index < coordinates.length; index += 2) {
    const [x0, y0, x1, y1] = coordinates.slice(index - 2, index + 2);
    const dx = x1 - x0;
    const dy = y1 - y0;
    const projection = ((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1);
    const fraction = Math.min(Math.max(projection, 0), 1);
    distance = Math.min(distance, Math.hypot(x - x0 - fraction * dx, y - y0 - fraction * dy));
  }
  return distance;
}
