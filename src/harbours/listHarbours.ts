import type { TideCatalogue } from '@/tides/catalogue';

import type { Harbour } from './harbour';
import type { OwnEntry } from './ownFigures';
import type { HarbourData } from './repository';
import { resolveHarbour } from './resolveHarbour';

/** The data's harbours, the user's own, and removed ones that the user has figures for, by name. */
export function listHarbours(
  { records, calendarsById }: HarbourData,
  ownEntriesById: ReadonlyMap<string, OwnEntry>,
  berthOffsetsById: ReadonlyMap<string, number>,
  catalogue: TideCatalogue,
): Harbour[] {
  const recordIds = new Set(records.map((record) => record.id));
  const unlistedEntries = [...ownEntriesById.values()].filter(
    ({ baseRecord }) => !recordIds.has(baseRecord.id),
  );
  const sources = [
    ...records.map((record) => ({ record, origin: 'bundled' as const })),
    ...unlistedEntries.map(({ baseRecord, isOwnHarbour }) => ({
      record: baseRecord,
      origin: isOwnHarbour ? ('own' as const) : ('removed' as const),
    })),
  ];
  return sources
    .map((source) => ({ ...source, sortKey: createSortKey(source.record.name) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ record, origin }) =>
      resolveHarbour(
        {
          record,
          origin,
          calendar: calendarsById.get(record.id),
          ownEntry: ownEntriesById.get(record.id),
          berthOffsetM: berthOffsetsById.get(record.id),
        },
        catalogue.getPoint,
      ),
    );
}

/** Computed once for each name, where `localeCompare` would run for every pair. */
function createSortKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
