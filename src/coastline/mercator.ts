import type { Position } from '@/geo/position';

/** Web Mercator coordinates: 0 to 1 across the world, with y increasing southwards. */
export interface WorldPoint {
  readonly x: number;
  readonly y: number;
}

export interface WorldBox {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectPosition({ lat, lon }: Position): WorldPoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Position {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

export function getMetresPerWorldUnit(lat: number): number {
  return EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** `points` must not be empty. */
export function computeBoundingBox(points: readonly WorldPoint[]): WorldBox {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return {
    minX: Math.min(...xs),
    minY: Math.min(...ys),
    maxX: Math.max(...xs),
    maxY: Math.max(...ys),
  };
}

export function expandBox(box: WorldBox, margin: number): WorldBox {
  return {
    minX: box.minX - margin,
    minY: box.minY - margin,
    maxX: box.maxX + margin,
    maxY: box.maxY + margin,
  };
}

export function containsPoint(box: WorldBox, { x, y }: WorldPoint): boolean {
  return box.minX <= x && x <= box.maxX && box.minY <= y && y <= box.maxY;
}

export function hasBoxOverlap(first: WorldBox, second: WorldBox): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}
