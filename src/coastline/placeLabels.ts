import type { Position } from '@/geo/position';
import type { Language } from '@/i18n/languages';
import { estimateTextWidth } from '@/ui/drawings/labelLayout';

import places from '../../data/coastline/places.json';
import towns from '../../data/coastline/towns.json';
import { createCentredBox, type LabelSpace } from './labelPlacement';
import { containsPoint, projectPosition, type WorldPoint } from './mercator';
import {
  convertToScreen,
  getCanvasSize,
  getVisibleBox,
  type Size,
  type Viewport,
} from './viewport';

export const PLACE_STYLES = {
  sea: { fontSize: 14, letterSpacing: 0.8 },
  land: { fontSize: 13, letterSpacing: 2.6 },
  island: { fontSize: 13, letterSpacing: 0.3 },
  town: { fontSize: 13, letterSpacing: 0 },
} as const;

export type PlaceKind = keyof typeof PLACE_STYLES;

export interface PlaceLabel {
  readonly kind: PlaceKind;
  readonly text: string;
  /** The centre of the text. */
  readonly point: WorldPoint;
  readonly size: Size;
}

export interface Town extends Position {
  readonly name: string;
}

const MIN_TOWN_ZOOM = 8;
/** These include the clear space around the text. */
const LABEL_HEIGHT = 26;
const LABEL_PADDING = 4;

/** Returns the names of seas, regions and islands that suit the zoom and fit in `space`. */
export function layOutPlaceLabels(
  viewport: Viewport,
  size: Size,
  language: Language,
  space: LabelSpace,
): PlaceLabel[] {
  const canvasBox = getVisibleBox(viewport, getCanvasSize(size));
  return places
    .filter(({ minZoom, maxZoom }) => minZoom <= viewport.zoom && viewport.zoom <= maxZoom)
    .filter((position) => containsPoint(canvasBox, projectPosition(position)))
    .map(({ kind, name, ...position }) =>
      createPlaceLabel(
        kind as PlaceKind,
        typeof name === 'string' ? name : name[language],
        position,
      ),
    )
    .filter((label) => reserveLabel(label, viewport, size, space));
}

/** Returns the names of the largest coastal towns that fit in `space`. */
export function layOutTownLabels(viewport: Viewport, size: Size, space: LabelSpace): PlaceLabel[] {
  if (viewport.zoom < MIN_TOWN_ZOOM) return [];
  const canvasBox = getVisibleBox(viewport, getCanvasSize(size));
  return towns
    .filter((town) => containsPoint(canvasBox, projectPosition(town)))
    .map((town) => createPlaceLabel('town', town.name, town))
    .filter((label) => reserveLabel(label, viewport, size, space));
}

function reserveLabel(
  label: PlaceLabel,
  viewport: Viewport,
  size: Size,
  space: LabelSpace,
): boolean {
  const box = createCentredBox(convertToScreen(label.point, viewport, size), label.size);
  return space.reserveBox([box]) !== undefined;
}

function createPlaceLabel(kind: PlaceKind, name: string, position: Position): PlaceLabel {
  const { fontSize, letterSpacing } = PLACE_STYLES[kind];
  const text = kind === 'land' ? name.toUpperCase() : name;
  const textWidth = estimateTextWidth(text, fontSize) + letterSpacing * text.length;
  const size = { width: Math.ceil(textWidth) + 2 * LABEL_PADDING, height: LABEL_HEIGHT };
  return { kind, text, point: projectPosition(position), size };
}
