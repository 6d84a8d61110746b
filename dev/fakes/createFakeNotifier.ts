import type { Clock } from '@/services/Clock';
import type { LocalNotification, NotificationPermission, Notifier } from '@/services/Notifier';

import { createModeControl } from '../createModeControl';
import type { DevControl } from '../DevControl';

/** `failing` grants the permission, then rejects every call to `schedule`. */
const MODES = ['granted', 'inexact', 'denied', 'failing'] as const;

export interface FakeNotifier extends Notifier {
  readonly controls: DevControl[];
  /** The names of the calls to `register` and `openSettings`, oldest first. */
  readonly calls: readonly string[];
  /** In order of delivery. */
  listPending(): LocalNotification[];
  listDelivered(): LocalNotification[];
  tapNotification(notification: LocalNotification): void;
}

/** Delivers a notification when `clock` reaches its time. */
export function createFakeNotifier(clock: Clock): FakeNotifier {
  const pendingById = new Map<string, LocalNotification>();
  const delivered: LocalNotification[] = [];
  const tapListeners = new Set<(path: string) => void>();
  const calls: string[] = [];
  const mode = createModeControl('Notifications', MODES);

  async function getPermission(): Promise<NotificationPermission> {
    const value = mode.getValue();
    return value === 'failing' ? 'granted' : value;
  }

  function listPending(): LocalNotification[] {
    const notifications = [...pendingById.values()].sort(
      (first, second) => (first.timeMs ?? 0) - (second.timeMs ?? 0),
    );
    for (const notification of notifications) {
      if ((notification.timeMs ?? 0) > clock.getTimeMs()) break;
      pendingById.delete(notification.id);
      delivered.push(notification);
    }
    return notifications.filter(({ id }) => pendingById.has(id));
  }

  return {
    controls: [mode],
    calls,
    getPermission,
    listPending,
    listPendingIds: async () => listPending().map(({ id }) => id),
    tapNotification: ({ path }) => tapListeners.forEach((listener) => listener(path)),

    listDelivered() {
      listPending();
      return [...delivered];
    },

    register() {
      calls.push('register');
      return getPermission();
    },

    async openSettings() {
      calls.push('openSettings');
    },

    async schedule(notification) {
      if (mode.getValue() === 'failing') throw new Error('The fake notifier is in "failing" mode');
      listPending();
      pendingById.set(notification.id, notification);
    },

    async cancel(id) {
      listPending();
      pendingById.delete(id);
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
