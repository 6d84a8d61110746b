import { getDistance } from 'geolib';

/** WGS84 degrees. */
export interface Position {
  readonly lat: number;
  readonly lon: number;
}

const METRES_PER_NAUTICAL_MILE = 1852;

/** Great-circle distance. */
export function computeDistanceNm(from: Position, to: Position): number {
  const distanceM = getDistance({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon });
  return distanceM / METRES_PER_NAUTICAL_MILE;
}
