import { Platform } from 'react-native';

import type { CloudStore } from '@/services/CloudStore';

import { createDriveCloudStore } from './cloud/createDriveCloudStore';
import { createICloudStore } from './cloud/createICloudStore';
import { loadDriveAuthorization } from './cloud/driveAuthorization';

export function createDeviceCloudStore(): CloudStore {
  return Platform.OS === 'ios'
    ? createICloudStore()
    : createDriveCloudStore(loadDriveAuthorization());
}
