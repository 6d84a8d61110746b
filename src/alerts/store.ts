import { z } from 'zod';

import type { AnchorageStore } from '@/anchorages/store';
import type { BoatStore } from '@/boat/store';
import type { HarbourStore } from '@/harbours/store';
import type { LocaleStore } from '@/i18n/store';
import type { NotificationPermission, Notifier } from '@/services/Notifier';
import type { Services } from '@/services/Services';
import {
  createObservable,
  deriveObservable,
  subscribeToAll,
  type Observable,
} from '@/storage/observable';
import { loadStoredValue } from '@/storage/storedValue';
import { createTaskQueue } from '@/storage/taskQueue';
import { getExpiryMs } from '@/subscription/entitlement';
import type { SubscriptionStore } from '@/subscription/store';
import type { TideStore } from '@/tides/store';
import { floorToMinute } from '@/time/durations';

import { alertSchema, MAX_NOTIFICATION_COUNT, type Alert, type AlertSubject } from './alert';
import { getOriginalInterval, isAlertForEvent } from './alertEvents';
import type { AlertEvent, EventSource } from './eventSource';
import { planNotifications, type PlanContext } from './planNotifications';
import { createScheduler } from './scheduler';

interface AlertRequest {
  readonly subject: AlertSubject;
  readonly source: EventSource;
  readonly event: AlertEvent;
  readonly leadMin: number;
}

type SaveOutcome = 'saved' | 'denied' | 'limitReached';

export interface AlertStore extends Pick<Notifier, 'openSettings' | 'subscribeToTaps'> {
  readonly alerts: Observable<readonly Alert[]>;
  /** Null until the user has a boat and an entitlement. */
  readonly context: Observable<PlanContext | null>;
  readonly permission: Observable<NotificationPermission>;
  /** True while the pending notifications may not match the alerts. It is retried each minute. */
  readonly hasSchedulingError: Observable<boolean>;
  /** Asks for permission if needed. Replaces an alert for the same event. */
  saveAlert(request: AlertRequest): Promise<SaveOutcome>;
  deleteAlert(id: string): Promise<void>;
  start(): () => void;
}

interface AlertDependencies extends Pick<
  Services,
  'clock' | 'cryptography' | 'keyValueStore' | 'notifier'
> {
  readonly localeStore: Pick<LocaleStore, 'locale'>;
  readonly boatStore: Pick<BoatStore, 'boat'>;
  readonly subscriptionStore: Pick<SubscriptionStore, 'entitlement'>;
  readonly tideStore: Pick<TideStore, 'catalogue' | 'allowance'>;
  readonly harbourStore: Pick<HarbourStore, 'harboursById' | 'accessCalculator'>;
  readonly anchorageStore: Pick<AnchorageStore, 'anchorages'>;
}

export async function createAlertStore(dependencies: AlertDependencies): Promise<AlertStore> {
  const { clock, cryptography, keyValueStore, notifier } = dependencies;
  const alerts = await loadStoredValue<readonly Alert[]>(keyValueStore, {
    key: 'alerts',
    schema: z.array(alertSchema),
    defaultValue: [],
  });
  const context = deriveContext(dependencies);
  const permission = createObservable<NotificationPermission>('undetermined');
  const hasSchedulingError = createObservable(false);
  const scheduler = createScheduler(notifier);
  // Edits and synchronisation share one queue, so that neither overwrites the other's alerts.
  const enqueueTask = createTaskQueue();
  let isSyncQueued = false;

  async function updateNotifications(): Promise<void> {
    const currentPermission = await notifier.getPermission();
    if (currentPermission !== permission.getValue()) scheduler.resetState();
    permission.setValue(currentPermission);

    const currentContext = context.getValue();
    if (currentContext === null) return;
    const nowMs = floorToMinute(clock.getTimeMs());
    const plan = planNotifications(alerts.getValue(), nowMs, currentContext);
    const isAllowed = currentPermission === 'granted' || currentPermission === 'inexact';
    await scheduler.applyPlan(isAllowed ? plan : { ...plan, notifications: [] });
    if (JSON.stringify(plan.alerts) !== JSON.stringify(alerts.getValue())) {
      await alerts.saveValue(plan.alerts);
    }
  }

  /** Never rejects: a failure is reported through `hasSchedulingError`. */
  function syncNotifications(): Promise<void> {
    return updateNotifications().then(
      () => hasSchedulingError.setValue(false),
      () => hasSchedulingError.setValue(true),
    );
  }

  function requestSync(): void {
    if (isSyncQueued) return;
    isSyncQueued = true;
    void enqueueTask(() => {
      isSyncQueued = false;
      return syncNotifications();
    });
  }

  async function addAlert({ subject, source, event, leadMin }: AlertRequest): Promise<SaveOutcome> {
    const otherAlerts = alerts
      .getValue()
      .filter((alert) => !isAlertForEvent(alert, subject, event));
    if (otherAlerts.length >= MAX_NOTIFICATION_COUNT) return 'limitReached';
    const alert: Alert = {
      id: cryptography.createUuid(),
      subject,
      eventKind: event.kind,
      leadMin,
      originalInterval: getOriginalInterval(event),
      eventMs: event.timeMs,
      scheduledEventsMs: [],
      subjectName: source.name,
      timeZone: source.timeZone,
    };
    await alerts.saveValue([...otherAlerts, alert]);
    await syncNotifications();
    return 'saved';
  }

  return {
    alerts,
    context,
    permission,
    hasSchedulingError,
    openSettings: notifier.openSettings,
    subscribeToTaps: notifier.subscribeToTaps,

    async saveAlert(request) {
      const answer = await notifier.register();
      if (answer === 'granted' || answer === 'inexact') return enqueueTask(() => addAlert(request));
      // Updates `permission`, from which the form explains the refusal.
      await enqueueTask(syncNotifications);
      return 'denied';
    },

    deleteAlert: (id) =>
      enqueueTask(async () => {
        await alerts.updateValue((current) => current.filter((alert) => alert.id !== id));
        await syncNotifications();
      }),

    start() {
      requestSync();
      // The clock also notifies on return from the system settings, where a permission may change.
      return subscribeToAll([context, clock], requestSync);
    },
  };
}

function deriveContext(dependencies: AlertDependencies): Observable<PlanContext | null> {
  const { anchorageStore, boatStore, harbourStore, localeStore, tideStore } = dependencies;
  return deriveObservable(
    [
      boatStore.boat,
      dependencies.subscriptionStore.entitlement,
      harbourStore.accessCalculator,
      harbourStore.harboursById,
      anchorageStore.anchorages,
      tideStore.catalogue,
      tideStore.allowance,
      localeStore.locale,
    ],
    (boat, entitlement, calculator, harboursById, anchorages, catalogue, allowance, locale) => {
      if (boat === null || entitlement === null || calculator === null) return null;
      const expiresMs = entitlement.state === 'expired' ? 0 : getExpiryMs(entitlement);
      return {
        boat,
        calculator,
        harboursById,
        anchorages,
        catalogue,
        allowance,
        locale,
        expiresMs,
      };
    },
  );
}
