import type { AnchorageRecord } from '../anchorage';
import { supersedes, type RecordsById } from './mergeAnchorages';

/**
 * Returns the next content of this installation's document, or null when it is current.
 *
 * It holds the versions that the cloud lacks, and keeps each of its own until that is superseded.
 * An anchorage is therefore stored about once, however many devices and reinstalls share the quota.
 * `local` must already include every readable document.
 */
export function selectRecordsToPublish(
  local: RecordsById,
  cloud: RecordsById,
  ownRecords: readonly AnchorageRecord[],
): AnchorageRecord[] | null {
  const missing = [...local.values()].filter((record) => supersedes(record, cloud.get(record.id)));
  const retained = ownRecords.filter(
    (record) => !supersedes(local.get(record.id) ?? record, record),
  );
  if (missing.length === 0 && retained.length === ownRecords.length) return null;
  return [...retained, ...missing];
}
