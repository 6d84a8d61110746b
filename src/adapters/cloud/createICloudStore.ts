import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorage,
  CloudStorageProvider,
  type CloudKVExternalChangeEvent,
} from 'react-native-cloud-storage';

import type { CloudStore } from '@/services/CloudStore';

import { readAllItems, writeItemWithinQuota } from './keyValueOperations';

/** Reads and writes the system's local copy, which iOS exchanges with iCloud when it can. */
export function createICloudStore(): CloudStore {
  const storage = new CloudKVStorage(CloudStorageProvider.ICloud);
  /** iCloud refuses a write later, through an event. Repeating that write at once would loop. */
  let hasQuotaViolation = false;

  return {
    provider: 'icloud',
    async readItems() {
      if (!(await CloudStorage.isCloudAvailable())) return { status: 'noAccount' };
      await storage.sync();
      return readAllItems(storage);
    },
    async writeItem(key, value) {
      if (!hasQuotaViolation) return writeItemWithinQuota(storage, key, value);
      hasQuotaViolation = false;
      return 'quotaExceeded';
    },
    subscribe(listener) {
      function handleChange({ reason }: CloudKVExternalChangeEvent): void {
        hasQuotaViolation = reason === CloudKVChangeReason.QuotaViolation;
        listener();
      }
      storage.subscribeToExternalChanges(handleChange);
      return () => storage.unsubscribeFromExternalChanges(handleChange);
    },
  };
}
