import { decode, encode } from '@googlemaps/polyline-codec';

import type { WorldBox } from './mercator';
import { MIN_ZOOM } from './viewport';

/** Tile coordinates run from 0 to this value. */
export const TILE_EXTENT = 4096;
/** Geometry is clipped this far outside a tile, so that neighbours overlap and leave no seam. */
export const TILE_BUFFER = 8;

/** From the coarsest to the finest. A level is drawn from `minZoom` up to the next level's. */
export const DETAIL_LEVELS = [
  { tileZoom: 4, minZoom: MIN_ZOOM },
  { tileZoom: 6, minZoom: 6.5 },
  { tileZoom: 8, minZoom: 8.5 },
  { tileZoom: 10, minZoom: 10.5 },
] as const;

export const LAYER_NAMES = ['land', 'flats', 'estuaries', 'rivers'] as const;

export type LayerName = (typeof LAYER_NAMES)[number];

/** Each layer is a string, so that it costs nothing until its tile is drawn. */
export type EncodedTile = Partial<Record<LayerName, string>>;

/** Keyed by `getTileKey`. A tile of open sea is absent. */
export type EncodedTiles = Readonly<Record<string, EncodedTile | undefined>>;

export type TileVertex = [x: number, y: number];

export interface TileAddress {
  readonly tileZoom: number;
  readonly column: number;
  readonly row: number;
}

export function getTileKey({ tileZoom, column, row }: TileAddress): string {
  return `${tileZoom}/${column}/${row}`;
}

export function listTileAddresses(box: WorldBox, tileZoom: number): TileAddress[] {
  const tileCount = 2 ** tileZoom;
  const addresses: TileAddress[] = [];
  for (let row = Math.floor(box.minY * tileCount); row <= box.maxY * tileCount; row++) {
    for (let column = Math.floor(box.minX * tileCount); column <= box.maxX * tileCount; column++) {
      addresses.push({ tileZoom, column, row });
    }
  }
  return addresses;
}

/** Writes each line in the Encoded Polyline format, whose alphabet has no space. */
export function encodeLines(lines: readonly TileVertex[][]): string {
  return lines.map((line) => encode(line, 0)).join(' ');
}

export function decodeLines(text: string): TileVertex[][] {
  return text.split(' ').map((lineText) => decode(lineText, 0));
}
