import type { Position } from '@/geo/position';

import {
  computeBoundingBox,
  containsPoint,
  projectPosition,
  type WorldBox,
  type WorldPoint,
} from './mercator';

// Functions marked 'worklet' also run in gestures on the UI thread. Each is declared before its
// callers, because the worklet transform does not hoist.

/** The world point at the centre of a view, and the zoom: the world is 256 x 2^zoom points wide. */
export type Viewport = { readonly x: number; readonly y: number; readonly zoom: number };

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Points from the top left corner of a view. */
export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

/** Points along each edge of a view that controls cover. */
export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export const MIN_ZOOM = 4.5;
/** Above this zoom, the simplified breakwaters look like spikes. */
export const MAX_ZOOM = 12;

/** An interactive chart draws this far beyond each edge, so that a pan has coast to reveal. */
export const CANVAS_MARGIN_PT = 160;

/** The area with a detailed coastline. The centre of a view stays inside it. */
export const CHART_BOX = computeBoundingBox([
  projectPosition({ lat: 43, lon: -6 }),
  projectPosition({ lat: 54, lon: 7.5 }),
]);

/** The area with any coastline. The whole of a view stays inside it. */
export const DATA_BOX = computeBoundingBox([
  projectPosition({ lat: 28, lon: -28 }),
  projectPosition({ lat: 63, lon: 30 }),
]);

/** The Gulf of Saint-Malo, which has the largest tides of the area. */
export const DEFAULT_VIEWPORT = createViewport({ lat: 48.95, lon: -2.33 }, 8.3);

export function createViewport(position: Position, zoom: number): Viewport {
  return { ...projectPosition(position), zoom };
}

export function isSameViewport(first: Viewport, second: Viewport): boolean {
  return first.x === second.x && first.y === second.y && first.zoom === second.zoom;
}

export function isOnChart(position: Position): boolean {
  return containsPoint(CHART_BOX, projectPosition(position));
}

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return 256 * 2 ** zoom;
}

export function convertToScreen(point: WorldPoint, viewport: Viewport, size: Size): ScreenPoint {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (point.x - viewport.x) * worldSize + size.width / 2,
    y: (point.y - viewport.y) * worldSize + size.height / 2,
  };
}

export function convertToWorld(point: ScreenPoint, viewport: Viewport, size: Size): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: viewport.x + (point.x - size.width / 2) / worldSize,
    y: viewport.y + (point.y - size.height / 2) / worldSize,
  };
}

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function clampZoom(zoom: number, size: Size): number {
  'worklet';
  const minWorldSize = Math.max(
    size.width / (DATA_BOX.maxX - DATA_BOX.minX),
    size.height / (DATA_BOX.maxY - DATA_BOX.minY),
  );
  const minZoom = Math.max(MIN_ZOOM, Math.log2(minWorldSize / getWorldSize(0)));
  return clampNumber(zoom, minZoom, MAX_ZOOM);
}

/** Returns the nearest viewport that shows no edge of the data. */
export function clampViewport(viewport: Viewport, size: Size): Viewport {
  'worklet';
  const zoom = clampZoom(viewport.zoom, size);
  const halfWidth = size.width / 2 / getWorldSize(zoom);
  const halfHeight = size.height / 2 / getWorldSize(zoom);
  const x = clampNumber(viewport.x, CHART_BOX.minX, CHART_BOX.maxX);
  const y = clampNumber(viewport.y, CHART_BOX.minY, CHART_BOX.maxY);
  return {
    x: clampNumber(x, DATA_BOX.minX + halfWidth, DATA_BOX.maxX - halfWidth),
    y: clampNumber(y, DATA_BOX.minY + halfHeight, DATA_BOX.maxY - halfHeight),
    zoom,
  };
}

/** Returns the viewport at `zoom` that shows `point` at `screenPoint`. */
export function alignViewport(
  point: WorldPoint,
  screenPoint: ScreenPoint,
  zoom: number,
  size: Size,
): Viewport {
  'worklet';
  const clampedZoom = clampZoom(zoom, size);
  const offset = convertToWorld(screenPoint, { x: 0, y: 0, zoom: clampedZoom }, size);
  return clampViewport({ x: point.x - offset.x, y: point.y - offset.y, zoom: clampedZoom }, size);
}

/** Moves the chart by a distance in points, as a finger drags it. */
export function panViewport(viewport: Viewport, offset: ScreenPoint, size: Size): Viewport {
  'worklet';
  const { x, y, zoom } = viewport;
  const worldSize = getWorldSize(zoom);
  return clampViewport({ x: x - offset.x / worldSize, y: y - offset.y / worldSize, zoom }, size);
}

/** Changes the zoom and keeps the world point under `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  zoomChange: number,
  focus: ScreenPoint,
  size: Size,
): Viewport {
  'worklet';
  const point = convertToWorld(focus, viewport, size);
  return alignViewport(point, focus, viewport.zoom + zoomChange, size);
}

export function getVisibleBox(viewport: Viewport, size: Size): WorldBox {
  return computeBoundingBox([
    convertToWorld({ x: 0, y: 0 }, viewport, size),
    convertToWorld({ x: size.width, y: size.height }, viewport, size),
  ]);
}

export function getCanvasSize({ width, height }: Size): Size {
  return { width: width + 2 * CANVAS_MARGIN_PT, height: height + 2 * CANVAS_MARGIN_PT };
}

function createUniformInsets(insetPt: number): Insets {
  return { top: insetPt, right: insetPt, bottom: insetPt, left: insetPt };
}

export function getInsetCentre(size: Size, insets: Insets): ScreenPoint {
  return {
    x: (insets.left + size.width - insets.right) / 2,
    y: (insets.top + size.height - insets.bottom) / 2,
  };
}

/** Returns the closest viewport that shows all `positions`, of which there must be at least one. */
export function fitViewport(
  positions: readonly Position[],
  size: Size,
  padding: number | Insets,
  maxZoom = MAX_ZOOM,
): Viewport {
  const insets = typeof padding === 'number' ? createUniformInsets(padding) : padding;
  const box = computeBoundingBox(positions.map(projectPosition));
  const worldSize = Math.min(
    Math.max(1, size.width - insets.left - insets.right) / (box.maxX - box.minX),
    Math.max(1, size.height - insets.top - insets.bottom) / (box.maxY - box.minY),
  );
  const zoom = Math.min(maxZoom, Math.log2(worldSize / getWorldSize(0)));
  const centre = { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 };
  return alignViewport(centre, getInsetCentre(size, insets), zoom, size);
}
