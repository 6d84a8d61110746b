import createTileIndex from 'geojson-vt';

import { expandBox, type WorldBox } from '@/coastline/mercator';
import {
  DETAIL_LEVELS,
  encodeLines,
  getTileKey,
  LAYER_NAMES,
  listTileAddresses,
  TILE_BUFFER,
  TILE_EXTENT,
  type EncodedTile,
  type EncodedTiles,
  type TileVertex,
} from '@/coastline/tileFormat';
import { CHART_BOX, DATA_BOX, getWorldSize } from '@/coastline/viewport';

import type { Sources } from './sources';

/** Tile units: about 1200 m, 300 m, 75 m and 19 m on the four levels. */
const SIMPLIFICATION_TOLERANCE = 3;
/** Half the longest side of the largest supported view, in points. */
const MAX_VIEW_RADIUS_PT = 1000;
/** A ring repeats its first vertex. */
const MIN_VERTEX_COUNTS = { MultiPolygon: 4, MultiLineString: 2 };

export function buildTiles(sources: Sources): EncodedTiles {
  const tiles: Record<string, EncodedTile> = {};
  for (const layerName of LAYER_NAMES) {
    const tileIndex = createTileIndex(sources[layerName], {
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
      tolerance: SIMPLIFICATION_TOLERANCE,
    });
    // Flats and rivers exist for parts of the area only, which an overview would show.
    const levels = layerName === 'land' ? DETAIL_LEVELS : DETAIL_LEVELS.slice(1);
    for (const { tileZoom, minZoom } of levels) {
      for (const address of listTileAddresses(getReachableBox(minZoom), tileZoom)) {
        const features = tileIndex.getTile(tileZoom, address.column, address.row)?.features ?? [];
        const lines = features
          .flatMap((feature) => feature.geometry as unknown as TileVertex[][])
          .filter((line) => line.length >= MIN_VERTEX_COUNTS[sources[layerName].type]);
        if (lines.length === 0) continue;
        const key = getTileKey(address);
        tiles[key] = { ...tiles[key], [layerName]: encodeLines(lines) };
      }
    }
  }
  return tiles;
}

/** Returns the area that a view can show at `zoom` or closer. */
function getReachableBox(zoom: number): WorldBox {
  const box = expandBox(CHART_BOX, MAX_VIEW_RADIUS_PT / getWorldSize(zoom));
  return {
    minX: Math.max(box.minX, DATA_BOX.minX),
    minY: Math.max(box.minY, DATA_BOX.minY),
    maxX: Math.min(box.maxX, DATA_BOX.maxX),
    maxY: Math.min(box.maxY, DATA_BOX.maxY),
  };
}
