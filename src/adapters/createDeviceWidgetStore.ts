import { requireNativeModule } from 'expo';
import { createURL } from 'expo-linking';

import type { Services } from '@/services/Services';
import type { WidgetStore } from '@/services/WidgetStore';

/** iOS. The native module writes to the app group and sends the snapshot to the watch. */
export function createDeviceWidgetStore(
  _services: Pick<Services, 'clock' | 'deviceLocale' | 'keyValueStore'>,
): WidgetStore {
  const widgetBridge = requireNativeModule<Pick<WidgetStore, 'writeSnapshot'>>('WidgetBridge');
  return {
    writeSnapshot: (text) => widgetBridge.writeSnapshot(text),
    createUrl: (path) => createURL(path),
  };
}
