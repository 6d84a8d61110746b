import bundledTiles from '../../data/coastline/tiles.json';
import { hasBoxOverlap, type WorldBox } from './mercator';
import {
  decodeLines,
  DETAIL_LEVELS,
  getTileKey,
  listTileAddresses,
  TILE_BUFFER,
  TILE_EXTENT,
  type EncodedTiles,
  type LayerName,
  type TileAddress,
  type TileVertex,
} from './tileFormat';

export interface Polyline {
  /** `[x0, y0, x1, y1, …]` in world coordinates. A ring ends on its first vertex. */
  readonly coordinates: readonly number[];
  readonly box: WorldBox;
}

/** `shore` is the outline of `land` without the edges that clipping to the tile added. */
export type Geometry = Readonly<Record<LayerName | 'shore', readonly Polyline[]>>;

const encodedTiles: EncodedTiles = bundledTiles;
const decodedTilesByKey = new Map<string, Geometry>();

/** Returns the lines that may cross `box`, at the level of detail for `zoom`. */
export function findGeometry(box: WorldBox, zoom: number): Geometry {
  const level = DETAIL_LEVELS.findLast(({ minZoom }) => minZoom <= zoom) ?? DETAIL_LEVELS[0];
  const tiles = listTileAddresses(box, level.tileZoom).map(getTile);
  const findLines = (name: keyof Geometry): Polyline[] =>
    tiles.flatMap((tile) => tile[name].filter((line) => hasBoxOverlap(line.box, box)));
  return {
    land: findLines('land'),
    shore: findLines('shore'),
    flats: findLines('flats'),
    estuaries: findLines('estuaries'),
    rivers: findLines('rivers'),
  };
}

function getTile(address: TileAddress): Geometry {
  const key = getTileKey(address);
  const tile = decodedTilesByKey.get(key) ?? decodeTile(address);
  decodedTilesByKey.set(key, tile);
  return tile;
}

function decodeTile(address: TileAddress): Geometry {
  const encodedTile = encodedTiles[getTileKey(address)];
  const decodeLayer = (name: LayerName): TileVertex[][] =>
    encodedTile?.[name] ? decodeLines(encodedTile[name]) : [];
  const convertLine = (line: TileVertex[]): Polyline => createPolyline(line, address);
  const landRings = decodeLayer('land');
  return {
    land: landRings.map(convertLine),
    shore: landRings.flatMap(splitAtClipEdges).map(convertLine),
    flats: decodeLayer('flats').map(convertLine),
    estuaries: decodeLayer('estuaries').map(convertLine),
    rivers: decodeLayer('rivers').map(convertLine),
  };
}

function splitAtClipEdges(ring: TileVertex[]): TileVertex[][] {
  const lines: TileVertex[][] = [];
  let startIndex = 0;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    if (isClipEdge(start[0], end[0]) || isClipEdge(start[1], end[1])) {
      lines.push(ring.slice(startIndex, index));
      startIndex = index;
    }
  }
  lines.push(ring.slice(startIndex));
  return lines.filter((line) => line.length > 1);
}

/** Takes the same coordinate, x or y, of both ends of a segment. */
function isClipEdge(start: number, end: number): boolean {
  return start === end && (start === -TILE_BUFFER || start === TILE_EXTENT + TILE_BUFFER);
}

function createPolyline(line: TileVertex[], { tileZoom, column, row }: TileAddress): Polyline {
  const scale = 1 / (TILE_EXTENT * 2 ** tileZoom);
  const coordinates: number[] = [];
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (let index = 0; index < line.length; index++) {
    const x = (column * TILE_EXTENT + line[index][0]) * scale;
    const y = (row * TILE_EXTENT + line[index][1]) * scale;
    coordinates.push(x, y);
    if (x < box.minX) box.minX = x;
    if (x > box.maxX) box.maxX = x;
    if (y < box.minY) box.minY = y;
    if (y > box.maxY) box.maxY = y;
  }
  return { coordinates, box };
}
