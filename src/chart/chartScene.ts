import type { Anchorage } from '@/anchorages/anchorage';
import { createCentredBox, createLabelSpace } from '@/coastline/labelPlacement';
import { containsPoint, projectPosition, type WorldPoint } from '@/coastline/mercator';
import { layOutPlaceLabels, type PlaceLabel } from '@/coastline/placeLabels';
import {
  convertToScreen,
  getCanvasSize,
  getVisibleBox,
  type ScreenPoint,
  type Size,
  type Viewport,
} from '@/coastline/viewport';
import type { Harbour } from '@/harbours/harbour';
import type { Language } from '@/i18n/languages';
import type { Box } from '@/ui/drawings/labelLayout';

import { MIN_PIN_RADIUS_PT, type Cluster, type ClusterSpacing } from './clusters';
import {
  findSoleTimedHarbour,
  getClusterName,
  hasStateRing,
  type HarbourItem,
} from './harbourClusters';
import { placePinLabel, type LabelRequest, type PinLabel } from './pinLabels';

export interface AnchorageItem {
  readonly anchorage: Anchorage;
  readonly point: WorldPoint;
}

export interface Pin<Item> {
  readonly cluster: Cluster<Item>;
  readonly label: PinLabel | null;
  /** False in the margin that is drawn around the view. */
  readonly isInView: boolean;
}

/** Everything on the chart that does not depend on the time of day. */
export interface ChartScene {
  readonly harbourPins: readonly Pin<HarbourItem>[];
  readonly selectedPin: Pin<HarbourItem> | null;
  readonly anchoragePins: readonly Pin<AnchorageItem>[];
  readonly placeLabels: readonly PlaceLabel[];
}

export interface SceneInputs {
  readonly viewport: Viewport;
  readonly size: Size;
  readonly language: Language;
  readonly harbourClusters: readonly Cluster<HarbourItem>[];
  readonly anchorageClusters: readonly Cluster<AnchorageItem>[];
  readonly selectedHarbour: Harbour | null;
  /** The controls that float over the chart. */
  readonly controlBoxes: readonly Box[];
  /** The width of a harbour's second line: 0 for none, null for a harbour with no times. */
  getDetailWidth(harbour: Harbour): number | null;
}

/** Wider than a harbour cluster, which keeps the pins of many anchorages few. */
const ANCHORAGE_CLUSTER_RADIUS_PT = 48;

export const ANCHORAGE_SPACING: ClusterSpacing<AnchorageItem> = {
  maxRadiusPt: ANCHORAGE_CLUSTER_RADIUS_PT,
  getRadiusPt: (members) => (members.length > 1 ? ANCHORAGE_CLUSTER_RADIUS_PT : MIN_PIN_RADIUS_PT),
};

/** The drawn size of each kind of pin, with its ring. */
const PIN_RADII = { noTimes: 8, single: 14, anchorage: 14, cluster: 22, selected: 28 };

/** The zooms from which each kind of pin is named. */
const MIN_LABEL_ZOOMS = { harbour: 6.5, noTimes: 8.5, anchorage: 8.5 };

interface PinSpec<Item> {
  readonly cluster: Cluster<Item>;
  readonly centre: ScreenPoint;
  readonly radius: number;
  readonly label: Omit<LabelRequest, 'centre' | 'pinRadius'> | null;
}

export function buildChartScene(inputs: SceneInputs): ChartScene {
  const { viewport, size, selectedHarbour } = inputs;
  const viewBox = getVisibleBox(viewport, size);
  const canvasBox = getVisibleBox(viewport, getCanvasSize(size));
  const isOnCanvas = ({ point }: Cluster<unknown>): boolean => containsPoint(canvasBox, point);
  const isSelected = ({ members }: Cluster<HarbourItem>): boolean =>
    members.length === 1 && members[0].harbour === selectedHarbour;

  const selectedSpecs = selectedHarbour ? [createSelectedSpec(selectedHarbour, inputs)] : [];
  const harbourSpecs = inputs.harbourClusters
    .filter((cluster) => isOnCanvas(cluster) && !isSelected(cluster))
    .map((cluster) => createHarbourSpec(cluster, inputs));
  const anchorageSpecs = inputs.anchorageClusters
    .filter(isOnCanvas)
    .map((cluster) => createAnchorageSpec(cluster, inputs));

  const pinBoxes = [...selectedSpecs, ...harbourSpecs, ...anchorageSpecs].map(
    ({ centre, radius }) => createCentredBox(centre, { width: 2 * radius, height: 2 * radius }),
  );
  const space = createLabelSpace(size, [...inputs.controlBoxes, ...pinBoxes]);

  function createPin<Item>({ cluster, centre, radius, label }: PinSpec<Item>): Pin<Item> {
    return {
      cluster,
      label: label && placePinLabel({ ...label, centre, pinRadius: radius }, space),
      isInView: containsPoint(viewBox, cluster.point),
    };
  }

  // Labels take their space in this order.
  const [selectedPin = null] = selectedSpecs.map(createPin);
  const harbourPins = harbourSpecs.map(createPin);
  const anchoragePins = anchorageSpecs.map(createPin);
  const placeLabels = layOutPlaceLabels(viewport, size, inputs.language, space);
  return { selectedPin, harbourPins, anchoragePins, placeLabels };
}

/** The selected pin is drawn over its cluster, so it keeps that cluster's other members. */
function createSelectedSpec(harbour: Harbour, inputs: SceneInputs): PinSpec<HarbourItem> {
  const point = projectPosition(harbour);
  const isSelected = (item: HarbourItem): boolean => item.harbour === harbour;
  const cluster = inputs.harbourClusters.find(({ members }) => members.some(isSelected));
  const otherMembers = cluster?.members.filter((item) => !isSelected(item)) ?? [];
  return {
    cluster: { point, members: [{ harbour, point }, ...otherMembers] },
    centre: convertToScreen(point, inputs.viewport, inputs.size),
    radius: PIN_RADII.selected,
    label: { text: harbour.shortName, styleName: 'selected', prefersBelow: true },
  };
}

function createHarbourSpec(
  cluster: Cluster<HarbourItem>,
  { viewport, size, getDetailWidth }: SceneInputs,
): PinSpec<HarbourItem> {
  const { point, members } = cluster;
  const { harbour } = members[0];
  const centre = convertToScreen(point, viewport, size);
  const isSingle = members.length === 1;
  const name = isSingle ? harbour.shortName : getClusterName(cluster);

  if (isSingle ? getDetailWidth(harbour) === null : !hasStateRing(members)) {
    const radius = isSingle ? PIN_RADII.noTimes : PIN_RADII.single;
    const isNamed = viewport.zoom >= MIN_LABEL_ZOOMS.noTimes;
    return { cluster, centre, radius, label: isNamed ? { text: name, styleName: 'minor' } : null };
  }

  const radius = isSingle ? PIN_RADII.single : PIN_RADII.cluster;
  if (viewport.zoom < MIN_LABEL_ZOOMS.harbour) return { cluster, centre, radius, label: null };
  const timedHarbour = findSoleTimedHarbour(members);
  const label = timedHarbour
    ? { text: timedHarbour.shortName, detailWidth: getDetailWidth(timedHarbour) ?? 0 }
    : { text: name, prefersBelow: !isSingle };
  return { cluster, centre, radius, label: { ...label, styleName: 'major' } };
}

function createAnchorageSpec(
  cluster: Cluster<AnchorageItem>,
  { viewport, size }: SceneInputs,
): PinSpec<AnchorageItem> {
  const isNamed = cluster.members.length === 1 && viewport.zoom >= MIN_LABEL_ZOOMS.anchorage;
  return {
    cluster,
    centre: convertToScreen(cluster.point, viewport, size),
    radius: PIN_RADII.anchorage,
    label: isNamed ? { text: cluster.members[0].anchorage.name, styleName: 'minor' } : null,
  };
}
