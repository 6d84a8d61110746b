import type { LocalNotification } from '@/services/Notifier';
import { MS_PER_MINUTE } from '@/time/durations';

import { MAX_NOTIFICATION_COUNT, type Alert } from './alert';
import { findEarlierTouches, findFollowedEvent } from './alertEvents';
import {
  describeEvent,
  describeLockedAlert,
  describeLostEvent,
  type AlertText,
  type TextContext,
} from './alertText';
import { createEventSource } from './eventSource';

export interface PlanContext extends TextContext {
  readonly expiresMs: number;
}

export interface NotificationPlan {
  /** The alerts as they stand once `notifications` are scheduled. Finished ones are left out. */
  readonly alerts: readonly Alert[];
  /** Those due at once, then the earliest of the rest up to the platform's limit. */
  readonly notifications: readonly LocalNotification[];
  /** Already due. Android may still be holding them, so they must not be cancelled. */
  readonly dueIds: readonly string[];
}

/** Decides what should be pending for `alerts` under the current inputs. */
export function planNotifications(
  alerts: readonly Alert[],
  nowMs: number,
  context: PlanContext,
): NotificationPlan {
  const plans = alerts.map((alert) => planAlert(alert, nowMs, context));
  const notifications = plans.flatMap((plan) => plan.notifications);
  const immediate = notifications.filter(({ timeMs }) => timeMs === null);
  const timed = notifications
    .filter(({ timeMs }) => timeMs !== null)
    .sort((first, second) => Number(first.timeMs) - Number(second.timeMs));
  return {
    alerts: plans.flatMap((plan) => plan.alerts),
    notifications: [...immediate, ...timed.slice(0, MAX_NOTIFICATION_COUNT)],
    dueIds: plans.flatMap((plan) => plan.dueIds),
  };
}

function planAlert(alert: Alert, nowMs: number, context: PlanContext): NotificationPlan {
  if (alert.eventMs <= nowMs) return { alerts: [], notifications: [], dueIds: [] };

  const source = createEventSource(alert.subject, context);
  const followedEvent = source && findFollowedEvent(alert, source, nowMs);
  const events = source ? findEarlierTouches(alert, source, nowMs) : [];
  if (followedEvent) events.push(followedEvent);
  const notifications: LocalNotification[] = [];
  const dueIds: string[] = [];

  function addNotification(id: string, timeMs: number, text: AlertText, path: string): void {
    notifications.push({
      id,
      timeMs: timeMs > nowMs ? timeMs : null,
      path,
      ...(timeMs < context.expiresMs ? text : describeLockedAlert(alert, context.locale)),
    });
  }

  for (const event of events) {
    const id = `${alert.id}/${event.timeMs}`;
    const deliveryMs = Math.max(nowMs, event.timeMs - alert.leadMin * MS_PER_MINUTE);
    if (deliveryMs === nowMs && alert.scheduledEventsMs.includes(event.timeMs)) {
      dueIds.push(id);
    } else if (source) {
      const text = describeEvent(alert, event, source, deliveryMs, context);
      addNotification(id, deliveryMs, text, source.getPath(event.timeMs));
    }
  }
  if (!followedEvent && alert.scheduledEventsMs.includes(alert.eventMs)) {
    const text = describeLostEvent(alert, nowMs, context.locale);
    const path = source?.getPath(alert.eventMs) ?? '/alerts';
    addNotification(`${alert.id}/lost`, nowMs, text, path);
  }

  const updatedAlert = {
    ...alert,
    eventMs: followedEvent?.timeMs ?? alert.eventMs,
    scheduledEventsMs: events.map(({ timeMs }) => timeMs),
    subjectName: source?.name ?? alert.subjectName,
  };
  return { alerts: [updatedAlert], notifications, dueIds };
}
