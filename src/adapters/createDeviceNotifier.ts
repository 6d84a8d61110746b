import { requireOptionalNativeModule } from 'expo';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '@/services/Notifier';

interface AlarmPermissionModule {
  isGranted(): boolean;
  openSettings(): void;
}

const CHANNEL_ID = 'alerts';

export function createDeviceNotifier(): Notifier {
  // Null on iOS, where every notification is on time.
  const alarmPermission = requireOptionalNativeModule<AlarmPermissionModule>('AlarmPermission');

  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function getPermission(): Promise<NotificationPermission> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'undetermined' : 'denied';
    return alarmPermission?.isGranted() === false ? 'inexact' : 'granted';
  }

  return {
    getPermission,

    async register() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? getPermission() : 'denied';
    },

    async openSettings() {
      if ((await getPermission()) === 'inexact') alarmPermission?.openSettings();
      else await Linking.openSettings();
    },

    async schedule({ id, timeMs, title, body, path }) {
      // Android 12 and earlier grant the permission without a call to `register`.
      await createChannel();
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path }, sound: true, interruptionLevel: 'timeSensitive' },
        trigger:
          timeMs === null
            ? { channelId: CHANNEL_ID }
            : { type, date: timeMs, channelId: CHANNEL_ID },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

/** Has no effect when the channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Halftide',
    importance: Notifications.AndroidImportance.HIGH,
  });
}
