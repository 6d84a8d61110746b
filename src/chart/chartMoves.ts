import { unprojectPoint, type WorldPoint } from '@/coastline/mercator';
import {
  alignViewport,
  convertToScreen,
  convertToWorld,
  fitViewport,
  getInsetCentre,
  getWorldSize,
  MAX_ZOOM,
  type Insets,
  type Size,
  type Viewport,
} from '@/coastline/viewport';
import type { Position } from '@/geo/position';
import type { Language } from '@/i18n/languages';

import { buildClusters, getClusterZoom, type ClusterSpacing } from './clusters';

const GULF_OF_SAINT_MALO = [
  { lat: 49.68, lon: -3.2 },
  { lat: 48.42, lon: -1.46 },
];
const DUTCH_COAST = [
  { lat: 53.55, lon: 3.2 },
  { lat: 51.2, lon: 7.3 },
];

/** Keeps a pin and its label clear of the controls. */
const PIN_MARGIN_PT = 56;
/** One tap on a cluster zooms by at most this much, so that the user keeps their bearings. */
const MAX_EXPANSION_ZOOM_CHANGE = 3;
const MIN_SELECTION_ZOOM = 8;
/** The radius of the selected pin plus that of a cluster. */
const MIN_NEIGHBOUR_DISTANCE_PT = 50;
const ZOOM_SEARCH_STEP = 0.5;

/** Corners of the area that the chart shows until it has been moved. */
export function getHomeArea(language: Language): readonly Position[] {
  return language === 'nl' ? DUTCH_COAST : GULF_OF_SAINT_MALO;
}

/** Returns a closer viewport in which `members` split up, or null when no zoom splits them. */
export function findExpandedViewport<Item extends { readonly point: WorldPoint }>(
  members: readonly Item[],
  spacing: ClusterSpacing<Item>,
  zoom: number,
  size: Size,
  insets: Insets,
): Viewport | null {
  const splitsAt = (candidate: number): boolean =>
    buildClusters(members, getClusterZoom(candidate), spacing).length > 1;
  const splitZoom = listCloserZooms(zoom).find(splitsAt);
  if (splitZoom === undefined) return null;
  const positions = members.map(({ point }) => unprojectPoint(point));
  const fitted = fitViewport(positions, size, growInsets(insets));
  const targetZoom = Math.max(splitZoom, Math.min(fitted.zoom, zoom + MAX_EXPANSION_ZOOM_CHANGE));
  const centre = getInsetCentre(size, insets);
  return alignViewport(convertToWorld(centre, fitted, size), centre, targetZoom, size);
}

/** Returns a viewport that shows `point` clear of the controls and its `neighbours`, if needed. */
export function findRevealingViewport(
  point: WorldPoint,
  neighbours: readonly WorldPoint[],
  viewport: Viewport,
  size: Size,
  insets: Insets,
): Viewport | null {
  const gap = Math.min(...neighbours.map(({ x, y }) => Math.hypot(x - point.x, y - point.y)));
  const isSeparateAt = (candidate: number): boolean =>
    candidate >= MIN_SELECTION_ZOOM && gap * getWorldSize(candidate) >= MIN_NEIGHBOUR_DISTANCE_PT;
  const zoom = [viewport.zoom, ...listCloserZooms(viewport.zoom)].find(isSeparateAt) ?? MAX_ZOOM;
  const { x, y } = convertToScreen(point, viewport, size);
  const { top, right, bottom, left } = growInsets(insets);
  const isClear = left <= x && x <= size.width - right && top <= y && y <= size.height - bottom;
  if (isClear && zoom === viewport.zoom) return null;
  return alignViewport(point, getInsetCentre(size, insets), zoom, size);
}

function listCloserZooms(zoom: number): number[] {
  const stepCount = Math.ceil((MAX_ZOOM - zoom) / ZOOM_SEARCH_STEP);
  return Array.from({ length: stepCount }, (_, index) =>
    Math.min(zoom + (index + 1) * ZOOM_SEARCH_STEP, MAX_ZOOM),
  );
}

function growInsets({ top, right, bottom, left }: Insets): Insets {
  return {
    top: top + PIN_MARGIN_PT,
    right: right + PIN_MARGIN_PT,
    bottom: bottom + PIN_MARGIN_PT,
    left: left + PIN_MARGIN_PT,
  };
}
