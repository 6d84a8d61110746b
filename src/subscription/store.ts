import type { BillingFailure, Entitlement, SubscriptionOffer } from '@/services/Billing';
import type { Services } from '@/services/Services';
import { deriveObservable, type Observable } from '@/storage/observable';
import { loadStoredValue } from '@/storage/storedValue';
import { floorToMinute, MS_PER_HOUR } from '@/time/durations';

import {
  applyTimeout,
  DIALOG_TIMEOUT_MS,
  getBillingFailure,
  OFFER_TIMEOUT_MS,
  type BillingOutcome,
} from './billingRequest';
import {
  applyBillingAnswer,
  entitlementCacheSchema,
  observeClock,
  resolveEntitlement,
  type EntitlementCache,
} from './entitlementCache';

const REFRESH_INTERVAL_MS = MS_PER_HOUR;

export interface SubscriptionStore {
  /** Follows the clock. Null before the trial starts. `expiresAt` is on the device's clock. */
  readonly entitlement: Observable<Entitlement | null>;
  /** Whether times and tides may be shown. */
  readonly isUnlocked: Observable<boolean>;
  startTrial(): Promise<void>;
  getOffer(): Promise<SubscriptionOffer | BillingFailure>;
  purchase(): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  start(): () => void;
}

export async function createSubscriptionStore({
  billing,
  clock,
  keyValueStore,
}: Pick<Services, 'billing' | 'clock' | 'keyValueStore'>): Promise<SubscriptionStore> {
  const cache = await loadStoredValue<EntitlementCache | null>(keyValueStore, {
    key: 'entitlement',
    schema: entitlementCacheSchema.nullable(),
    defaultValue: null,
  });
  const getNowMs = (): number => floorToMinute(clock.getTimeMs());
  // Serialising keeps the value's identity across clock ticks that change nothing.
  const entitlementJson = deriveObservable(
    [cache, { getValue: getNowMs, subscribe: clock.subscribe }],
    (current, nowMs) => JSON.stringify(current && resolveEntitlement(current, nowMs)),
  );
  const entitlement = deriveObservable(
    [entitlementJson],
    (json) => JSON.parse(json) as Entitlement | null,
  );
  const isUnlocked = deriveObservable(
    [entitlement],
    (current) => current !== null && current.state !== 'expired',
  );
  let answerCount = 0;
  let lastRefresh = { timeMs: getNowMs(), wasUnlocked: isUnlocked.getValue() };

  async function saveAnswer(answer: Entitlement | null): Promise<void> {
    if (answer === null) return;
    answerCount += 1;
    await cache.updateValue((current) => applyBillingAnswer(current, answer, getNowMs()));
  }

  function settleRequest(
    request: Promise<Entitlement | null>,
    successOutcome: BillingOutcome,
  ): Promise<BillingOutcome> {
    return request.then(
      (answer) =>
        saveAnswer(answer).then(
          () =>
            answer?.state === 'active' && isUnlocked.getValue()
              ? successOutcome
              : 'nothingToRestore',
          () => 'saveFailed',
        ),
      getBillingFailure,
    );
  }

  async function refreshStatus(): Promise<void> {
    lastRefresh = { timeMs: getNowMs(), wasUnlocked: isUnlocked.getValue() };
    const requestIndex = ++answerCount;
    const answer = await billing.getStatus();
    // A slow answer must not overwrite a later one, such as a purchase.
    if (requestIndex === answerCount) await saveAnswer(answer);
  }

  function refreshInBackground(): void {
    // On failure the cached entitlement holds until its expiry.
    refreshStatus().catch(() => undefined);
  }

  function recordClockReading(): void {
    if (cache.getValue() === null) return;
    const nowMs = getNowMs();
    // A failed write is repeated at the next tick.
    cache.updateValue((current) => current && observeClock(current, nowMs)).catch(() => undefined);
  }

  function handleClockTick(): void {
    recordClockReading();
    const isRefreshDue =
      Math.abs(getNowMs() - lastRefresh.timeMs) >= REFRESH_INTERVAL_MS ||
      isUnlocked.getValue() !== lastRefresh.wasUnlocked;
    if (isRefreshDue) refreshInBackground();
  }

  return {
    entitlement,
    isUnlocked,
    startTrial: async () => saveAnswer(await billing.startTrial()),
    getOffer: () =>
      applyTimeout(billing.getOffer().catch(getBillingFailure), OFFER_TIMEOUT_MS, 'unreachable'),
    // An answer that arrives after the timeout is still saved.
    purchase: () =>
      applyTimeout(settleRequest(billing.purchase(), 'purchased'), DIALOG_TIMEOUT_MS, 'pending'),
    restore: () =>
      applyTimeout(settleRequest(billing.restore(), 'restored'), DIALOG_TIMEOUT_MS, 'unreachable'),
    start() {
      recordClockReading();
      refreshInBackground();
      const unsubscribeFromClock = clock.subscribe(handleClockTick);
      const unsubscribeFromBilling = billing.subscribe(refreshInBackground);
      return () => {
        unsubscribeFromClock();
        unsubscribeFromBilling();
      };
    },
  };
}
