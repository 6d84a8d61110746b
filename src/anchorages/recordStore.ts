import type { SqlDatabase } from '@/services/SqlDatabase';
import { createObservable, type Observable } from '@/storage/observable';
import { createTaskQueue } from '@/storage/taskQueue';

import type { AnchorageRecord } from './anchorage';
import { selectAnchorageRecords, upsertAnchorageRecords } from './repository';
import { mergeAnchorages, supersedes, type RecordsById } from './sync/mergeAnchorages';

/** The authoritative copy of the anchorages and tombstones, written by both edits and sync. */
export interface RecordStore extends Observable<RecordsById> {
  /** Saves those records that supersede the stored version. Calls run one at a time. */
  mergeRecords(getRecords: (current: RecordsById) => Iterable<AnchorageRecord>): Promise<void>;
}

export async function loadRecordStore(database: SqlDatabase): Promise<RecordStore> {
  const records = createObservable(mergeAnchorages(await selectAnchorageRecords(database)));
  const enqueueTask = createTaskQueue();
  return {
    getValue: records.getValue,
    subscribe: records.subscribe,
    mergeRecords: (getRecords) =>
      enqueueTask(async () => {
        const current = records.getValue();
        const changed = [...getRecords(current)].filter((record) =>
          supersedes(record, current.get(record.id)),
        );
        if (changed.length === 0) return;
        await upsertAnchorageRecords(database, changed);
        records.setValue(mergeAnchorages(current.values(), changed));
      }),
  };
}
