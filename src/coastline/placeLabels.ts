import type { Language } from '@/i18n/languages';
import { estimateTextWidth } from '@/ui/drawings/labelLayout';

import places from '../../data/coastline/places.json';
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
} as const;

export type PlaceKind = keyof typeof PLACE_STYLES;

export interface PlaceLabel {
  readonly kind: PlaceKind;
  readonly text: string;
  /** The centre of the text. */
  readonly point: WorldPoint;
  readonly size: Size;
}

const LABEL_HEIGHT = 20;
const LABEL_PADDING = 4;

/** Returns the names of seas, regions and islands that suit the zoom and fit in `space`. */
export function layOutPlaceLabels(
  viewport: Viewport,
  size: Size,
  language: Language,
  space: LabelSpace,
): PlaceLabel[] {
  const canvasBox = getVisibleBox(viewport, getCanvasSize(size));
  return places.flatMap(({ name, minZoom, maxZoom, ...place }) => {
    const point = projectPosition(place);
    const isInRange = minZoom <= viewport.zoom && viewport.zoom <= maxZoom;
    if (!isInRange || !containsPoint(canvasBox, point)) return [];
    const localName = typeof name === 'string' ? name : name[language];
    const label = createPlaceLabel(place.kind as PlaceKind, localName, point);
    const box = createCentredBox(convertToScreen(point, viewport, size), label.size);
    return space.reserveBox([box]) ? [label] : [];
  });
}

function createPlaceLabel(kind: PlaceKind, name: string, point: WorldPoint): PlaceLabel {
  const { fontSize, letterSpacing } = PLACE_STYLES[kind];
  const text = kind === 'land' ? name.toUpperCase() : name;
  const textWidth = estimateTextWidth(text, fontSize) + letterSpacing * text.length;
  const size = { width: Math.ceil(textWidth) + 2 * LABEL_PADDING, height: LABEL_HEIGHT };
  return { kind, text, point, size };
}
