import { createSearchKey, matchesSearch, parseSearchTerms } from '@/i18n/search';

import type { Anchorage } from './anchorage';

interface IndexEntry {
  readonly anchorage: Anchorage;
  readonly searchKey: string;
  readonly usedMs: number;
}

/** Most recently used first. Opening and saving both count as use. */
export function createAnchorageIndex(
  anchorages: readonly Anchorage[],
  openedMsById: ReadonlyMap<string, number>,
): IndexEntry[] {
  return anchorages
    .map((anchorage) => ({
      anchorage,
      searchKey: createSearchKey(anchorage.name),
      usedMs: Math.max(openedMsById.get(anchorage.id) ?? 0, Date.parse(anchorage.updatedAt)),
    }))
    .sort((first, second) => second.usedMs - first.usedMs);
}

export function searchAnchorages(index: readonly IndexEntry[], query: string): Anchorage[] {
  const terms = parseSearchTerms(query);
  return index
    .filter(({ searchKey }) => matchesSearch(searchKey, terms))
    .map(({ anchorage }) => anchorage);
}
