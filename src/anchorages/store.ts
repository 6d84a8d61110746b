import type { Services } from '@/services/Services';
import { createObservable, deriveObservable, type Observable } from '@/storage/observable';
import { loadStoredValue } from '@/storage/storedValue';
import type { TideStore } from '@/tides/store';

import type { Anchorage, AnchorageInput } from './anchorage';
import { anchorageRecordSchema, sounderOffsetSchema } from './anchorageSchema';
import { computeBottomBelowDatumM } from './keelSite';
import { loadRecordStore } from './recordStore';
import { selectOpeningTimes, upsertOpeningTime } from './repository';
import { computeUpdatedAt } from './sync/mergeAnchorages';
import { createSyncStore, type SyncDependencies, type SyncStore } from './sync/store';

export interface AnchorageStore {
  /** Excludes tombstones. Its identity changes only on an edit, a deletion or a merge. */
  readonly anchorages: Observable<readonly Anchorage[]>;
  /** When each anchorage was last opened on this device. */
  readonly openedMsById: Observable<ReadonlyMap<string, number>>;
  /** From the last sounding that was saved with one. */
  readonly transducerDepthM: Observable<number | null>;
  readonly sync: SyncStore;
  /** Creates an anchorage, or replaces the one with `id`. Resolves to its id. */
  saveAnchorage(input: AnchorageInput, id?: string): Promise<string>;
  deleteAnchorage(id: string): Promise<void>;
  /** Not an edit: it changes no record and starts no sync. */
  markOpened(id: string): Promise<void>;
  start(): () => void;
}

type Dependencies = SyncDependencies &
  Pick<Services, 'database'> & { readonly tideStore: Pick<TideStore, 'catalogue'> };

export async function createAnchorageStore(dependencies: Dependencies): Promise<AnchorageStore> {
  const { clock, cryptography, database, keyValueStore, tideStore } = dependencies;
  const [recordStore, openingTimes, transducerDepthM] = await Promise.all([
    loadRecordStore(database),
    selectOpeningTimes(database),
    loadStoredValue(keyValueStore, {
      key: 'transducerDepthM',
      schema: sounderOffsetSchema.nullable(),
      defaultValue: null,
    }),
  ]);
  const sync = await createSyncStore(dependencies, recordStore);
  const openedMsById = createObservable<ReadonlyMap<string, number>>(openingTimes);

  async function saveAnchorage(
    input: AnchorageInput,
    id = cryptography.createUuid(),
  ): Promise<string> {
    const model = tideStore.catalogue.getValue().getModel(input.referencePointId);
    if (!model) throw new RangeError(`Unknown referencePointId "${input.referencePointId}"`);
    // First, so that a rejected save never leaves a saved anchorage behind.
    if (input.depthSource === 'transducer') await transducerDepthM.saveValue(input.sounderOffsetM);
    await recordStore.mergeRecords((records) => {
      const previous = records.get(id);
      const updatedAt = computeUpdatedAt(clock.getTimeMs(), previous);
      const anchorage: Anchorage = {
        ...input,
        id,
        bottomBelowDatumM: computeBottomBelowDatumM(input, model),
        createdAt: previous?.deleted === false ? previous.createdAt : updatedAt,
        updatedAt,
        deleted: false,
      };
      return [anchorageRecordSchema.parse(anchorage)];
    });
    return id;
  }

  return {
    anchorages: deriveObservable([recordStore], (records) =>
      [...records.values()].filter((record) => !record.deleted),
    ),
    openedMsById,
    transducerDepthM,
    sync,
    saveAnchorage,
    deleteAnchorage: (id) =>
      recordStore.mergeRecords((records) => [
        { id, updatedAt: computeUpdatedAt(clock.getTimeMs(), records.get(id)), deleted: true },
      ]),
    async markOpened(id) {
      const openedMs = clock.getTimeMs();
      await upsertOpeningTime(database, id, openedMs);
      openedMsById.setValue(new Map(openedMsById.getValue()).set(id, openedMs));
    },
    start: sync.start,
  };
}
