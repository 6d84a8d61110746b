import { z } from 'zod';

import type { Services } from '@/services/Services';
import { loadStoredValue } from '@/storage/storedValue';

import type { AnchorageRecord } from '../anchorage';
import type { RecordStore } from '../recordStore';
import {
  getDocumentKey,
  isDocumentKey,
  parseCloudDocument,
  serializeCloudDocument,
  type CloudDocument,
} from './cloudDocument';
import { mergeAnchorages, type RecordsById } from './mergeAnchorages';
import { selectRecordsToPublish } from './selectRecordsToPublish';

/** With `newerFormat` and `corrupt`, the readable documents were still synchronised. */
export type SyncOutcome =
  'synced' | 'noAccount' | 'unreadable' | 'quotaExceeded' | 'newerFormat' | 'corrupt';

export type SynchronizerDependencies = Pick<
  Services,
  'cloudStore' | 'cryptography' | 'keyValueStore'
>;

type DocumentsByKey = ReadonlyMap<string, CloudDocument>;

/** Returns the function that runs one read, merge and publish cycle. Calls must not overlap. */
export async function createSynchronizer(
  { cloudStore, cryptography, keyValueStore }: SynchronizerDependencies,
  recordStore: RecordStore,
): Promise<() => Promise<SyncOutcome>> {
  const installationId = await loadStoredValue<string | null>(keyValueStore, {
    key: 'syncInstallationId',
    schema: z.string().nullable(),
    defaultValue: null,
  });
  let documentsByText = new Map<string, CloudDocument>();

  /** Validation is the main cost of a cycle, so unchanged text is not parsed again. */
  function parseDocuments(items: Readonly<Record<string, string>>): DocumentsByKey {
    const entries = Object.entries(items)
      .filter(([key]) => isDocumentKey(key))
      .map(([key, text]) => ({
        key,
        text,
        document: documentsByText.get(text) ?? parseCloudDocument(text),
      }));
    documentsByText = new Map(entries.map(({ text, document }) => [text, document]));
    return new Map(entries.map(({ key, document }) => [key, document]));
  }

  /** Takes a new key when the current one holds data that must not be overwritten. */
  async function resolveOwnKey(documents: DocumentsByKey): Promise<string> {
    const storedId = installationId.getValue();
    if (storedId !== null) {
      const document = documents.get(getDocumentKey(storedId));
      if (!document || document.status === 'valid') return getDocumentKey(storedId);
    }
    const id = cryptography.createUuid();
    await installationId.saveValue(id);
    return getDocumentKey(id);
  }

  /** Returns false when some records exceed the quota. */
  async function publishRecords(documents: DocumentsByKey, cloud: RecordsById): Promise<boolean> {
    const key = await resolveOwnKey(documents);
    const ownRecords = getRecords(documents.get(key));

    async function publishFrom(local: RecordsById): Promise<boolean> {
      const records = selectRecordsToPublish(local, cloud, ownRecords);
      if (!records) return true;
      return (await cloudStore.writeItem(key, serializeCloudDocument(records))) === 'written';
    }

    const local = recordStore.getValue();
    if (await publishFrom(local)) return true;
    // Edits and deletions of published anchorages go out alone: deletions are what frees the quota.
    await publishFrom(new Map([...local].filter(([id]) => cloud.has(id))));
    return false;
  }

  return async function synchronize() {
    const result = await cloudStore.readItems();
    if (result.status !== 'read') return result.status;
    const documents = parseDocuments(result.items);
    const cloud = mergeAnchorages(...[...documents.values()].map(getRecords));
    await recordStore.mergeRecords(() => cloud.values());
    if (!(await publishRecords(documents, cloud))) return 'quotaExceeded';
    const statuses = [...documents.values()].map((document) => document.status);
    if (statuses.includes('newerFormat')) return 'newerFormat';
    return statuses.includes('corrupt') ? 'corrupt' : 'synced';
  };
}

function getRecords(document: CloudDocument | undefined): readonly AnchorageRecord[] {
  return document?.status === 'valid' ? document.records : [];
}
