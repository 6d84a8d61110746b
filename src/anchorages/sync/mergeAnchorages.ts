import type { AnchorageRecord } from '../anchorage';

export type RecordsById = ReadonlyMap<string, AnchorageRecord>;

/**
 * Keeps the latest version of each id, tombstones included. The result does not depend on the
 * order of the arguments, except that of two equal versions the first object is kept.
 */
export function mergeAnchorages(...recordLists: Iterable<AnchorageRecord>[]): RecordsById {
  const merged = new Map<string, AnchorageRecord>();
  for (const records of recordLists) {
    for (const record of records) {
      if (supersedes(record, merged.get(record.id))) merged.set(record.id, record);
    }
  }
  return merged;
}

/** A total order on the versions of one id. At equal times an edit beats a deletion. */
export function supersedes(record: AnchorageRecord, other: AnchorageRecord | undefined): boolean {
  if (!other) return true;
  if (record.updatedAt !== other.updatedAt) return record.updatedAt > other.updatedAt;
  if (record.deleted !== other.deleted) return other.deleted;
  return record !== other && JSON.stringify(record) > JSON.stringify(other);
}

/** Always later than `previous`, so that an edit on a device with a slow clock still wins. */
export function computeUpdatedAt(nowMs: number, previous: AnchorageRecord | undefined): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
