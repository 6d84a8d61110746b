import { isPointInPolygon } from 'geolib';

import type { Position } from '@/geo/position';

/** `[lon, lat]` vertices, traced on the bundled coastline through the land around the water. */
type Outline = [number, number][];

/** Waters whose tide differs from that of the sea a short distance away. */
// prettier-ignore
const TIDAL_BASINS: Record<string, Outline> = {
  morbihan: [
    [-2.93, 47.557], [-2.912, 47.555], [-2.88, 47.548], [-2.86, 47.53], [-2.72, 47.525],
    [-2.67, 47.6], [-2.67, 47.7], [-3.01, 47.7], [-2.985, 47.6], [-2.95, 47.563],
  ],
  oosterschelde: [
    [3.682, 51.58], [3.6843, 51.62], [3.7, 51.636], [3.722, 51.652], [3.722, 51.71], [4.2, 51.71],
    [4.26, 51.42], [4.1, 51.42], [4, 51.485], [3.8, 51.5],
  ],
  waddenzee: [
    [4.73, 52.86], [4.73, 53.02], [4.85, 53.16], [4.87, 53.22], [5.05, 53.3], [5.19, 53.37],
    [5.5, 53.425], [5.65, 53.45], [5.94, 53.463], [6.15, 53.485], [6.38, 53.512], [6.48, 53.54],
    [6.75, 53.59], [7.3, 53.59], [7.3, 53.15], [5.5, 52.86],
  ],
};

/** Waters behind a dam or a barrage, whose level no reference point predicts. */
// prettier-ignore
const DAMMED_WATERS: Record<string, Outline> = {
  rance: [
    [-2.05, 48.616], [-2.018, 48.6187], [-1.92, 48.615], [-1.92, 48.44], [-2.06, 48.44],
  ],
  veerseMeer: [
    [3.61, 51.585], [3.66, 51.59], [3.862, 51.56], [3.862, 51.49], [3.65, 51.5],
  ],
  grevelingenVolkerakHaringvliet: [
    [3.82, 51.73], [3.83, 51.752], [3.862, 51.768], [3.88, 51.81], [4.035, 51.812], [4.068, 51.845],
    [4.3, 51.79], [4.7, 51.73], [4.7, 51.6], [4.19, 51.625], [4.162, 51.655], [4.156, 51.68],
    [4.112, 51.677], [4.09, 51.662], [4, 51.68],
  ],
  ijsselmeer: [
    [5.045, 52.925], [5.06, 52.938], [5.3, 53.064], [5.35, 53.066], [5.4, 53.09], [5.95, 52.8],
    [5.95, 52.22], [4.98, 52.3], [4.98, 52.8],
  ],
  lauwersmeer: [
    [6.13, 53.39], [6.18, 53.406], [6.24, 53.4], [6.33, 53.32], [6.13, 53.3],
  ],
};

/** Null on the open coast. */
export function findTidalBasin(position: Position): string | null {
  return Object.keys(TIDAL_BASINS).find((name) => isInside(position, TIDAL_BASINS[name])) ?? null;
}

export function isBehindDam(position: Position): boolean {
  return Object.values(DAMMED_WATERS).some((outline) => isInside(position, outline));
}

function isInside({ lat, lon }: Position, outline: Outline): boolean {
  return isPointInPolygon([lon, lat], outline);
}
