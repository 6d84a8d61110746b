import type { WidgetStore } from '@/services/WidgetStore';

export function createDeviceWidgetStore(): WidgetStore {
  return {};
}
