import type { Notifier } from '@/services/Notifier';

import type { NotificationPlan } from './planNotifications';

interface Scheduler {
  /** Makes the notifier's pending notifications match `plan`. Calls must not overlap. */
  applyPlan(plan: NotificationPlan): Promise<void>;
  /** Makes the next plan schedule everything again, as a change of permission requires. */
  resetState(): void;
}

export function createScheduler(notifier: Notifier): Scheduler {
  /** What the notifier was last given, so that an unchanged plan costs no native call. */
  let jsonById = new Map<string, string>();

  return {
    resetState: () => jsonById.clear(),

    async applyPlan({ notifications, dueIds }) {
      const plannedIds = new Set([...notifications.map(({ id }) => id), ...dueIds]);
      // Cancelling comes first, to stay within the platform's limit.
      for (const id of await notifier.listPendingIds()) {
        if (!plannedIds.has(id)) await notifier.cancel(id);
      }
      jsonById = new Map([...jsonById].filter(([id]) => plannedIds.has(id)));
      for (const notification of notifications) {
        // The text of an immediate notification changes each minute, but it is sent only once.
        const json = notification.timeMs === null ? 'sent' : JSON.stringify(notification);
        if (jsonById.get(notification.id) === json) continue;
        await notifier.schedule(notification);
        jsonById.set(notification.id, json);
      }
    },
  };
}
