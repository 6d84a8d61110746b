import { z } from 'zod';

import { getDraughtM, type DraughtChoice } from '@/boat/boat';
import type { BoatStore } from '@/boat/store';
import type { Services } from '@/services/Services';
import { createObservable, deriveObservable, type Observable } from '@/storage/observable';
import { loadStoredValue } from '@/storage/storedValue';
import type { TideStore } from '@/tides/store';

import { createAccessCalculator, type AccessCalculator } from './accessCalculator';
import type { Harbour } from './harbour';
import { harbourRecordSchema } from './harbourSchema';
import { listHarbours } from './listHarbours';
import {
  createOwnEntry,
  createOwnRecord,
  type OwnEntry,
  type OwnHarbourIdentity,
} from './ownFigures';
import { ownFiguresSchema, type OwnFigures } from './ownFiguresSchema';
import {
  deleteOwnEntry,
  selectBerthOffsets,
  selectHarbourData,
  selectOwnEntries,
  upsertBerthOffset,
  upsertOwnEntry,
} from './repository';

export interface HarbourStore {
  /** In name order. */
  readonly harbours: Observable<readonly Harbour[]>;
  readonly harboursById: Observable<ReadonlyMap<string, Harbour>>;
  /** In the user's order. Only harbours that exist. */
  readonly favouriteIds: Observable<readonly string[]>;
  /** For the keel draught; null with no boat. Replaced whenever any window may have changed. */
  readonly accessCalculator: Observable<AccessCalculator | null>;
  readonly boardUpAccessCalculator: Observable<AccessCalculator | null>;
  toggleFavourite(harbourId: string): Promise<void>;
  /** `toIndex` is an index in `favouriteIds`. */
  moveFavourite(harbourId: string, toIndex: number): Promise<void>;
  saveBerthOffset(harbourId: string, offsetM: number): Promise<void>;
  /** Replaces all of the user's figures, and marks changes to the record as seen. */
  saveOwnFigures(harbour: Harbour, figures: OwnFigures): Promise<void>;
  /** Adds a harbour, or replaces `harbourId`. Resolves to its id. */
  saveOwnHarbour(
    identity: OwnHarbourIdentity,
    figures: OwnFigures,
    harbourId?: string,
  ): Promise<string>;
  /** Also deletes a harbour that exists only through those figures. */
  deleteOwnFigures(harbourId: string): Promise<void>;
  reloadData(): Promise<void>;
}

type Dependencies = Pick<Services, 'clock' | 'cryptography' | 'database' | 'keyValueStore'> & {
  readonly boatStore: Pick<BoatStore, 'boat'>;
  readonly tideStore: Pick<TideStore, 'allowance' | 'catalogue'>;
};

export async function createHarbourStore({
  clock,
  cryptography,
  database,
  keyValueStore,
  boatStore,
  tideStore,
}: Dependencies): Promise<HarbourStore> {
  const [data, ownEntries, berthOffsets, storedFavouriteIds] = await Promise.all([
    selectHarbourData(database).then(createObservable),
    selectOwnEntries(database).then(createObservable),
    selectBerthOffsets(database).then(createObservable),
    loadStoredValue(keyValueStore, {
      key: 'favouriteHarbourIds',
      schema: z.array(z.string()),
      defaultValue: [],
    }),
  ]);
  const harbours = deriveObservable(
    [data, ownEntries, berthOffsets, tideStore.catalogue],
    listHarbours,
  );
  const harboursById = deriveObservable(
    [harbours],
    (list) => new Map(list.map((harbour) => [harbour.id, harbour])),
  );
  // The stored list keeps a removed harbour, which is a favourite again if it returns.
  const favouriteIds = deriveObservable([storedFavouriteIds, harboursById], (ids, byId) =>
    ids.filter((id) => byId.has(id)),
  );

  function deriveCalculator(choice: DraughtChoice): Observable<AccessCalculator | null> {
    return deriveObservable(
      [boatStore.boat, tideStore.catalogue, tideStore.allowance, harbours],
      (boat, catalogue, allowance, _harbours) =>
        boat &&
        createAccessCalculator({
          boat: { draughtM: getDraughtM(boat, choice), marginM: boat.marginM },
          catalogue,
          allowance,
        }),
    );
  }

  async function saveOwnEntry(entry: OwnEntry): Promise<void> {
    const parsedEntry = { ...entry, figures: parseOwnFigures(entry.figures) };
    await upsertOwnEntry(database, parsedEntry);
    ownEntries.setValue(new Map(ownEntries.getValue()).set(entry.baseRecord.id, parsedEntry));
  }

  async function deleteOwnFigures(harbourId: string): Promise<void> {
    await deleteOwnEntry(database, harbourId);
    ownEntries.setValue(new Map([...ownEntries.getValue()].filter(([id]) => id !== harbourId)));
  }

  return {
    harbours,
    harboursById,
    favouriteIds,
    accessCalculator: deriveCalculator('keel'),
    boardUpAccessCalculator: deriveCalculator('board'),
    deleteOwnFigures,

    toggleFavourite: (harbourId) =>
      storedFavouriteIds.updateValue((ids) =>
        ids.includes(harbourId) ? ids.filter((id) => id !== harbourId) : [...ids, harbourId],
      ),

    moveFavourite: (harbourId, toIndex) =>
      storedFavouriteIds.updateValue((ids) => {
        const displacedId = favouriteIds.getValue()[toIndex];
        if (!displacedId || !ids.includes(harbourId)) return ids;
        const reorderedIds = ids.filter((id) => id !== harbourId);
        reorderedIds.splice(ids.indexOf(displacedId), 0, harbourId);
        return reorderedIds;
      }),

    async saveBerthOffset(harbourId, offsetM) {
      await upsertBerthOffset(database, harbourId, offsetM, clock.getTimeMs());
      berthOffsets.setValue(new Map(berthOffsets.getValue()).set(harbourId, offsetM));
    },

    saveOwnFigures(harbour, figures) {
      const isEmpty = Object.values(figures).every((value) => value === undefined);
      return isEmpty && harbour.origin === 'bundled'
        ? deleteOwnFigures(harbour.id)
        : saveOwnEntry(createOwnEntry(harbour, figures));
    },

    async saveOwnHarbour(identity, figures, harbourId) {
      const id = harbourId ?? `own-${cryptography.createUuid().toLowerCase()}`;
      const record = harbourRecordSchema.parse(createOwnRecord(id, identity));
      await saveOwnEntry(createOwnEntry({ record, origin: 'own', calendar: null }, figures));
      return id;
    },

    reloadData: async () => data.setValue(await selectHarbourData(database)),
  };
}

/** The JSON round trip drops undefined fields, so that the figures equal those of a later launch. */
function parseOwnFigures(figures: OwnFigures): OwnFigures {
  return ownFiguresSchema.parse(JSON.parse(JSON.stringify(figures)));
}
