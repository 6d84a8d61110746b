import type { HarbourStore } from '@/harbours/store';
import type { LocaleStore } from '@/i18n/store';
import type { Services } from '@/services/Services';
import {
  createObservable,
  deriveObservable,
  subscribeToAll,
  type Observable,
} from '@/storage/observable';
import { createTaskQueue } from '@/storage/taskQueue';
import { getExpiryMs } from '@/subscription/entitlement';
import type { SubscriptionStore } from '@/subscription/store';
import type { TideStore } from '@/tides/store';
import { MS_PER_DAY, MS_PER_SECOND } from '@/time/durations';

import { buildWidgetSnapshot, FULL_DURATION_MS, type SnapshotInputs } from './buildWidgetSnapshot';
import type { WidgetSnapshot } from './snapshot';
import { createBuild, type Build } from './snapshotBuild';

type SnapshotState =
  | { readonly status: 'loading' }
  | { readonly status: 'error' }
  | { readonly status: 'ready'; readonly snapshot: WidgetSnapshot };

export interface SnapshotStore {
  readonly state: Observable<SnapshotState>;
  retryBuild(): void;
  start(): () => void;
}

interface SnapshotDependencies extends Pick<Services, 'clock' | 'widgetStore'> {
  readonly localeStore: Pick<LocaleStore, 'locale'>;
  readonly subscriptionStore: Pick<SubscriptionStore, 'entitlement'>;
  readonly tideStore: Pick<TideStore, 'catalogue' | 'allowance'>;
  readonly harbourStore: Pick<HarbourStore, 'favouriteIds' | 'harboursById' | 'accessCalculator'>;
}

/** A short snapshot replaces a wrong one at once, in case the app is closed before the full one. */
const INTERIM_DURATION_MS = 12 * MS_PER_DAY;
/** Lets a launch or a series of edits finish first. */
const FULL_BUILD_DELAY_MS = MS_PER_SECOND;
/** Readers take empty text as a missing snapshot. */
const NO_SNAPSHOT = '';

export async function createSnapshotStore(
  dependencies: SnapshotDependencies,
): Promise<SnapshotStore> {
  const { clock, widgetStore } = dependencies;
  const inputs = deriveInputs(dependencies);
  const state = createObservable<SnapshotState>({ status: 'loading' });
  const enqueueWrite = createTaskQueue();
  const writeText = (text: string): Promise<void> =>
    enqueueWrite(() => widgetStore.writeSnapshot(text));
  let build: Build | undefined;

  async function publishSnapshots(current: Build, isStoredSnapshotWrong: boolean): Promise<void> {
    const buildInputs = current.inputs;
    if (buildInputs === null) return writeText(NO_SNAPSHOT);
    const options = { nowMs: current.nowMs, yieldControl: () => current.waitFor(0) };

    await current.waitFor(0);
    const interim = await buildWidgetSnapshot(buildInputs, {
      ...options,
      maxDurationMs: INTERIM_DURATION_MS,
    });
    const isComplete = interim.validUntilMs === interim.expiresMs;
    state.setValue({ status: 'ready', snapshot: interim });
    if (isComplete || isStoredSnapshotWrong) await writeText(JSON.stringify(interim));
    if (isComplete) return;

    await current.waitFor(FULL_BUILD_DELAY_MS);
    const snapshot = await buildWidgetSnapshot(buildInputs, {
      ...options,
      maxDurationMs: FULL_DURATION_MS,
    });
    state.setValue({ status: 'ready', snapshot });
    await writeText(JSON.stringify(snapshot));
  }

  function startBuild(isStoredSnapshotWrong: boolean): void {
    build?.cancel();
    const current = createBuild(inputs.getValue(), clock.getTimeMs());
    build = current;
    publishSnapshots(current, isStoredSnapshotWrong).catch(() => {
      if (build !== current) return;
      state.setValue({ status: 'error' });
      // The stored snapshot may be for a shallower draught. A failure here is already reported.
      writeText(NO_SNAPSHOT).catch(() => undefined);
    });
  }

  function handleChange(): void {
    if (build === undefined) return;
    if (inputs.getValue() !== build.inputs || state.getValue().status === 'error') {
      startBuild(true);
    } else if (Math.abs(clock.getTimeMs() - build.nowMs) >= MS_PER_DAY) {
      startBuild(false);
    }
  }

  return {
    state,
    retryBuild: () => startBuild(true),
    start() {
      startBuild(false);
      const unsubscribe = subscribeToAll([inputs, clock], handleChange);
      return () => {
        unsubscribe();
        build?.cancel();
      };
    },
  };
}

/** Null until the user has a boat and an entitlement. */
function deriveInputs(dependencies: SnapshotDependencies): Observable<SnapshotInputs | null> {
  const { harbourStore, localeStore, subscriptionStore, tideStore, widgetStore } = dependencies;
  // An entitlement is replaced at each verification, but only its expiry matters here.
  const expiry = deriveObservable([subscriptionStore.entitlement], (entitlement) => {
    if (entitlement === null) return null;
    return entitlement.state === 'expired' ? 0 : getExpiryMs(entitlement);
  });
  return deriveObservable(
    [
      harbourStore.favouriteIds,
      harbourStore.harboursById,
      harbourStore.accessCalculator,
      tideStore.catalogue,
      tideStore.allowance,
      localeStore.locale,
      expiry,
    ],
    (favouriteIds, harboursById, calculator, catalogue, allowance, locale, expiresMs) => {
      if (calculator === null || expiresMs === null) return null;
      const favourites = favouriteIds.flatMap((id) => harboursById.get(id) ?? []);
      const { createUrl } = widgetStore;
      return { favourites, calculator, catalogue, allowance, locale, expiresMs, createUrl };
    },
  );
}
