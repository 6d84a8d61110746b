import type { CloudStore } from '@/services/CloudStore';

export function createDeviceCloudStore(): CloudStore {
  return {};
}
