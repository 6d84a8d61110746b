import { expandBox, projectPosition, unprojectPoint, type WorldBox } from './mercator';
import { findGeometry, type Geometry, type Polyline } from './tiles';
import { convertToScreen, getVisibleBox, getWorldSize, type Size, type Viewport } from './viewport';

/** Path coordinates are whole numbers of this unit, which are quicker to print and to parse. */
export const PATH_UNITS_PER_POINT = 4;

/** SVG path data in path units. `halo` is `shore` with fewer vertices, for the wide strokes. */
export type CoastlinePaths = Readonly<Record<keyof Geometry | 'halo' | 'graticule', string>>;

/** Half of the widest stroke: lines this far outside the view still paint inside it. */
const STROKE_MARGIN_PT = 24;
const VERTEX_SPACING_PT = 0.6;
const HALO_VERTEX_SPACING_PT = 3;
const MIN_GRATICULE_SPACING_PT = 100;
const GRATICULE_STEPS_ARCMIN = [2, 5, 10, 20, 30, 60, 120, 300];

interface PathFrame {
  /** The world box that is drawn. */
  readonly clipBox: WorldBox;
  /** The world point at the top left corner is (minX, minY). */
  readonly visibleBox: WorldBox;
  readonly worldSize: number;
}

export function buildCoastlinePaths(viewport: Viewport, size: Size): CoastlinePaths {
  const frame = createFrame(viewport, size);
  const geometry = findGeometry(frame.clipBox, viewport.zoom);
  return {
    land: buildPath(geometry.land, frame, VERTEX_SPACING_PT),
    shore: buildPath(geometry.shore, frame, VERTEX_SPACING_PT),
    halo: buildPath(geometry.shore, frame, HALO_VERTEX_SPACING_PT),
    flats: buildPath(geometry.flats, frame, VERTEX_SPACING_PT),
    estuaries: buildPath(geometry.estuaries, frame, VERTEX_SPACING_PT),
    rivers: buildPath(geometry.rivers, frame, VERTEX_SPACING_PT),
    graticule: buildGraticulePath(viewport, size),
  };
}

export function buildLandPath(viewport: Viewport, size: Size): string {
  const frame = createFrame(viewport, size);
  return buildPath(findGeometry(frame.clipBox, viewport.zoom).land, frame, VERTEX_SPACING_PT);
}

function createFrame(viewport: Viewport, size: Size): PathFrame {
  const worldSize = getWorldSize(viewport.zoom);
  const visibleBox = getVisibleBox(viewport, size);
  return { worldSize, visibleBox, clipBox: expandBox(visibleBox, STROKE_MARGIN_PT / worldSize) };
}

/** Drops vertices that are within `spacingPt` of the previous one or cannot affect the view. */
function buildPath(lines: readonly Polyline[], frame: PathFrame, spacingPt: number): string {
  const { minX, minY, maxX, maxY } = frame.clipBox;
  const { minX: originX, minY: originY } = frame.visibleBox;
  const scale = frame.worldSize * PATH_UNITS_PER_POINT;
  const minSquaredDistance = (spacingPt / frame.worldSize) ** 2;
  const subpaths = lines.map(({ coordinates }) => {
    const values: number[] = [];
    let previousX = NaN;
    let previousY = NaN;
    for (let index = 0; index < coordinates.length; index += 2) {
      const x = coordinates[index];
      const y = coordinates[index + 1];
      if (index > 0 && index + 2 < coordinates.length) {
        const dx = x - previousX;
        const dy = y - previousY;
        const isRedundant =
          (x < minX && previousX < minX && coordinates[index + 2] < minX) ||
          (x > maxX && previousX > maxX && coordinates[index + 2] > maxX) ||
          (y < minY && previousY < minY && coordinates[index + 3] < minY) ||
          (y > maxY && previousY > maxY && coordinates[index + 3] > maxY) ||
          // The end of a clip edge is kept, or the edge would tilt and open a seam between tiles.
          (dx * dx + dy * dy < minSquaredDistance &&
            x !== coordinates[index + 2] &&
            y !== coordinates[index + 3]);
        if (isRedundant) continue;
      }
      values.push(Math.round((x - originX) * scale), Math.round((y - originY) * scale));
      previousX = x;
      previousY = y;
    }
    return `M${values.join(' ')}`;
  });
  return subpaths.join('');
}

function buildGraticulePath(viewport: Viewport, size: Size): string {
  const box = getVisibleBox(viewport, size);
  const { lat: north, lon: west } = unprojectPoint({ x: box.minX, y: box.minY });
  const { lat: south, lon: east } = unprojectPoint({ x: box.maxX, y: box.maxY });
  const pointsPerDegree = getWorldSize(viewport.zoom) / 360;
  const convert = (lat: number, lon: number): string => {
    const { x, y } = convertToScreen(projectPosition({ lat, lon }), viewport, size);
    return `${Math.round(x * PATH_UNITS_PER_POINT)} ${Math.round(y * PATH_UNITS_PER_POINT)}`;
  };
  // Mercator stretches a degree of latitude by about 1.5 in this area.
  const parallels = listGraticuleDegrees(south, north, pointsPerDegree * 1.5);
  const meridians = listGraticuleDegrees(west, east, pointsPerDegree);
  return [
    ...parallels.map((lat) => `M${convert(lat, west)} ${convert(lat, east)}`),
    ...meridians.map((lon) => `M${convert(north, lon)} ${convert(south, lon)}`),
  ].join('');
}

function listGraticuleDegrees(min: number, max: number, pointsPerDegree: number): number[] {
  const stepArcmin = GRATICULE_STEPS_ARCMIN.find(
    (arcmin) => (arcmin / 60) * pointsPerDegree >= MIN_GRATICULE_SPACING_PT,
  );
  if (stepArcmin === undefined) return [];
  const step = stepArcmin / 60;
  const firstIndex = Math.ceil(min / step);
  const lineCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: lineCount }, (_, index) => (firstIndex + index) * step);
}
