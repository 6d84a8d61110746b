import { requireNativeModule } from 'expo';
import { createURL } from 'expo-linking';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { Services } from '@/services/Services';
import type { WidgetStore } from '@/services/WidgetStore';
import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';

/** Also in app.config.ts and WidgetRefreshReceiver.kt. */
const WIDGET_NAME = 'AccessWidget';
const SNAPSHOT_KEY = 'widgetSnapshot';

/**
 * Registers the task that redraws the widget while the app is closed. No component is mounted in
 * that task, so the entry point must call this function at module scope.
 */
export function createDeviceWidgetStore(
  services: Pick<Services, 'clock' | 'deviceLocale' | 'keyValueStore'>,
): WidgetStore {
  const { keyValueStore } = services;
  const widgetBridge = requireNativeModule<{ scheduleRefresh(timeMs: number): void }>(
    'WidgetBridge',
  );

  function renderAndScheduleRefresh(text: string | null, info: WidgetInfo): WidgetRepresentation {
    const { nextRefreshMs, ...representation } = renderAndroidWidget(text, info, services);
    widgetBridge.scheduleRefresh(nextRefreshMs);
    return representation;
  }

  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    // Throwing would leave the last drawing on screen, and it may read open.
    const text = await keyValueStore.getItem(SNAPSHOT_KEY).catch(() => null);
    renderWidget(renderAndScheduleRefresh(text, widgetInfo));
  });

  return {
    async writeSnapshot(text) {
      await keyValueStore.setItem(SNAPSHOT_KEY, text);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (info) => renderAndScheduleRefresh(text, info),
      });
    },
    createUrl: (path) => createURL(path),
  };
}
