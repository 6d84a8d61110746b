import {
  CloudStorageError,
  CloudStorageErrorCode,
  type CloudKVStorage,
} from 'react-native-cloud-storage';

import type { CloudReadResult, CloudStore } from '@/services/CloudStore';

export async function readAllItems(storage: CloudKVStorage): Promise<CloudReadResult> {
  try {
    return { status: 'read', items: await storage.getAllItems() };
  } catch (error) {
    if (hasErrorCode(error, CloudStorageErrorCode.READ_ERROR)) return { status: 'unreadable' };
    throw error;
  }
}

export async function writeItemWithinQuota(
  storage: CloudKVStorage,
  key: string,
  value: string,
): ReturnType<CloudStore['writeItem']> {
  try {
    await storage.setItem(key, value);
    return 'written';
  } catch (error) {
    if (hasErrorCode(error, CloudStorageErrorCode.KV_QUOTA_EXCEEDED)) return 'quotaExceeded';
    throw error;
  }
}

function hasErrorCode(error: unknown, code: CloudStorageErrorCode): boolean {
  return error instanceof CloudStorageError && error.code === code;
}
