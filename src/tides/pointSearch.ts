import { computeDistanceNm, type Position } from '@/geo/position';
import { REGIONS, type Region } from '@/geo/regions';
import { createSearchKey, matchesSearch, parseSearchTerms } from '@/i18n/search';

import type { TideCatalogue } from './catalogue';
import type { ReferencePoint } from './referencePointSchema';

const FALLBACK_POINT_ID = 'fr-brest';

export interface PointGroup {
  readonly key: Region | 'recent' | 'nearest';
  readonly points: readonly ReferencePoint[];
}

interface SearchablePoint {
  readonly point: ReferencePoint;
  readonly searchKey: string;
}

export interface PointFilter {
  readonly query: string;
  readonly region: Region | null;
}

/** Sorted by name, ignoring accents. */
export function createPointIndex(points: readonly ReferencePoint[]): SearchablePoint[] {
  return points
    .map((point) => ({ point, searchKey: createSearchKey(point.name) }))
    .sort((a, b) => (a.searchKey < b.searchKey ? -1 : 1));
}

export function findNearestPoints(
  points: readonly ReferencePoint[],
  position: Position,
  count: number,
): ReferencePoint[] {
  return points
    .map((point) => ({ point, distanceNm: computeDistanceNm(position, point) }))
    .sort((a, b) => a.distanceNm - b.distanceNm)
    .slice(0, count)
    .map(({ point }) => point);
}

/** Returns the matches by region. `suggestions` come first while nothing is filtered. */
export function groupPoints(
  index: readonly SearchablePoint[],
  { query, region }: PointFilter,
  suggestions: readonly PointGroup[],
): PointGroup[] {
  const terms = parseSearchTerms(query);
  const matches = index
    .filter(({ searchKey }) => matchesSearch(searchKey, terms))
    .map(({ point }) => point);
  const regionGroups = (region ? [region] : REGIONS).map((key) => ({
    key,
    points: matches.filter((point) => point.region === key),
  }));
  const isFiltered = terms.length > 0 || region !== null;
  return [...(isFiltered ? [] : suggestions), ...regionGroups].filter(
    ({ points }) => points.length > 0,
  );
}

/** The last point that the user chose, else the nearest one, else Brest. */
export function findDefaultPointId(
  catalogue: TideCatalogue,
  recentIds: readonly string[],
  position: Position | null,
): string {
  const recentId = recentIds.find((id) => catalogue.getPoint(id));
  if (recentId) return recentId;
  return position ? findNearestPoints(catalogue.points, position, 1)[0].id : FALLBACK_POINT_ID;
}
