import { CloudKVStorage, CloudStorageProvider } from 'react-native-cloud-storage';
import { z } from 'zod';

import type { CloudStore } from '@/services/CloudStore';

import type { DriveAuthorization } from './driveAuthorization';
import { readAllItems, writeItemWithinQuota } from './keyValueOperations';

/** The library's default of 3 s is too short for a weak mobile signal. */
const REQUEST_TIMEOUT_MS = 20_000;

/** The library does not export the class of its HTTP errors. */
const unauthorizedErrorSchema = z.object({ status: z.literal(401) });

export function createDriveCloudStore(authorization: DriveAuthorization): CloudStore {
  /**
   * Each call gets a new client, because a client caches that the Drive file does not exist and
   * would never see the one that another device creates.
   */
  async function runWithStorage<Result>(
    accessToken: string,
    operation: (storage: CloudKVStorage) => Promise<Result>,
  ): Promise<Result> {
    const options = { accessToken, timeout: REQUEST_TIMEOUT_MS };
    try {
      return await operation(new CloudKVStorage(CloudStorageProvider.GoogleDrive, options));
    } catch (error) {
      if (unauthorizedErrorSchema.safeParse(error).success) {
        await authorization.clearAccessToken(accessToken);
      }
      throw error;
    }
  }

  return {
    provider: 'googleDrive',
    async readItems() {
      const accessToken = await authorization.getAccessToken();
      if (accessToken === null) return { status: 'noAccount' };
      return runWithStorage(accessToken, readAllItems);
    },
    async writeItem(key, value) {
      const accessToken = await authorization.getAccessToken();
      if (accessToken === null) throw new Error(`No Drive access token to write key "${key}"`);
      return runWithStorage(accessToken, (storage) => writeItemWithinQuota(storage, key, value));
    },
    requestAccess: () => authorization.requestConsent(),
    // Drive sends no change events to a device.
    subscribe: () => () => undefined,
  };
}
