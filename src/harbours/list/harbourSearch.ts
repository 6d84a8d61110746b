import { computeDistanceNm, type Position } from '@/geo/position';
import type { Region } from '@/geo/regions';
import { createSearchKey, matchesSearch, parseSearchTerms } from '@/i18n/search';

import { mayHaveTimes, type Harbour } from '../harbour';
import type { HarbourType } from '../harbourSchema';

export interface HarbourFilter {
  readonly query: string;
  readonly region: Region | null;
  /** Empty selects every type. */
  readonly types: readonly HarbourType[];
}

export interface HarbourIndexEntry {
  readonly harbour: Harbour;
  readonly searchKey: string;
  /** Infinity when the user's position is unknown. */
  readonly distanceNm: number;
}

type HarbourGroup = 'favourites' | 'nearby' | 'withTimes' | 'withoutTimes';

export type HarbourListItem =
  | { readonly kind: 'heading'; readonly group: HarbourGroup }
  | {
      readonly kind: 'harbour';
      readonly harbour: Harbour;
      /** The short name for a favourite, which the user already knows. */
      readonly title: string;
      readonly isFirstInGroup: boolean;
      readonly isLastInGroup: boolean;
    };

export const EMPTY_FILTER: HarbourFilter = { query: '', region: null, types: [] };

/** About a day's sail. */
const NEARBY_RADIUS_NM = 40;
const MAX_NEARBY_COUNT = 10;

/** Holds what does not change between keystrokes. */
export function createHarbourIndex(
  harbours: readonly Harbour[],
  position: Position | null,
): HarbourIndexEntry[] {
  return harbours.map((harbour) => ({
    harbour,
    searchKey: createSearchKey(`${harbour.name} ${harbour.shortName}`),
    distanceNm: position ? computeDistanceNm(position, harbour) : Infinity,
  }));
}

/** Favourites in the user's order, the nearest harbours, those with times, then the rest. */
export function listHarbourItems(
  index: readonly HarbourIndexEntry[],
  { query, region, types }: HarbourFilter,
  favouriteIds: readonly string[],
): HarbourListItem[] {
  const terms = parseSearchTerms(query);
  const matches = index.filter(
    ({ harbour, searchKey }) =>
      (region === null || harbour.region === region) &&
      (types.length === 0 || types.includes(harbour.type)) &&
      matchesSearch(searchKey, terms),
  );
  const favouriteIdSet = new Set(favouriteIds);
  const favourites = matches
    .filter(({ harbour }) => favouriteIdSet.has(harbour.id))
    .sort((a, b) => favouriteIds.indexOf(a.harbour.id) - favouriteIds.indexOf(b.harbour.id));
  const nearby = matches
    .filter(
      (entry) => entry.distanceNm <= NEARBY_RADIUS_NM && !favouriteIdSet.has(entry.harbour.id),
    )
    .sort((a, b) => a.distanceNm - b.distanceNm)
    .slice(0, MAX_NEARBY_COUNT);
  const listedEntries = new Set([...favourites, ...nearby]);
  const others = matches.filter((entry) => !listedEntries.has(entry));

  function listGroupItems(group: HarbourGroup, entries: HarbourIndexEntry[]): HarbourListItem[] {
    if (entries.length === 0) return [];
    const rows = entries.map(({ harbour }, rowIndex): HarbourListItem => ({
      kind: 'harbour',
      harbour,
      title: group === 'favourites' ? harbour.shortName : harbour.name,
      isFirstInGroup: rowIndex === 0,
      isLastInGroup: rowIndex === entries.length - 1,
    }));
    return [{ kind: 'heading', group }, ...rows];
  }

  return listGroupItems('favourites', favourites).concat(
    listGroupItems('nearby', nearby),
    listGroupItems(
      'withTimes',
      others.filter(({ harbour }) => mayHaveTimes(harbour)),
    ),
    listGroupItems(
      'withoutTimes',
      others.filter(({ harbour }) => !mayHaveTimes(harbour)),
    ),
  );
}
