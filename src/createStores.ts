import { createAlertStore, type AlertStore } from '@/alerts/store';
import { createAnchorageStore, type AnchorageStore } from '@/anchorages/store';
import { createBoatStore, type BoatStore } from '@/boat/store';
import { createChartStore, type ChartStore } from '@/chart/store';
import { createHarbourStore, type HarbourStore } from '@/harbours/store';
import { createLocaleStore, type LocaleStore } from '@/i18n/store';
import { createOnboardingStore, type OnboardingStore } from '@/onboarding/store';
import { createPassageStore, type PassageStore } from '@/passages/store';
import type { Services } from '@/services/Services';
import { migrateDatabase } from '@/storage/migrateDatabase';
import { createSubscriptionStore, type SubscriptionStore } from '@/subscription/store';
import { createTideStore, type TideStore } from '@/tides/store';
import { createThemeStore, type ThemeStore } from '@/ui/theme/store';
import { installBundledData } from '@/updates/installData';
import { createUpdateStore, type UpdateStore } from '@/updates/store';
import { createSnapshotStore, type SnapshotStore } from '@/widgets/store';

import { DATABASE_MIGRATIONS } from './databaseMigrations';

export interface Stores {
  readonly alertStore: AlertStore;
  readonly anchorageStore: AnchorageStore;
  readonly boatStore: BoatStore;
  readonly chartStore: ChartStore;
  readonly harbourStore: HarbourStore;
  readonly localeStore: LocaleStore;
  readonly onboardingStore: OnboardingStore;
  readonly passageStore: PassageStore;
  readonly snapshotStore: SnapshotStore;
  readonly subscriptionStore: SubscriptionStore;
  readonly themeStore: ThemeStore;
  readonly tideStore: TideStore;
  readonly updateStore: UpdateStore;
}

/** Prepares the database, then creates the stores tier by tier. Each tier sees those below it. */
export async function createStores(services: Services): Promise<Stores> {
  await migrateDatabase(services.database, DATABASE_MIGRATIONS);
  await installBundledData(services);

  const [localeStore, themeStore, boatStore, subscriptionStore] = await Promise.all([
    createLocaleStore(services),
    createThemeStore(services),
    createBoatStore(services),
    createSubscriptionStore(services),
  ]);
  const tier1 = { ...services, localeStore, themeStore, boatStore, subscriptionStore };

  const tideStore = await createTideStore(tier1);
  const tier2 = { ...tier1, tideStore };

  const [harbourStore, anchorageStore] = await Promise.all([
    createHarbourStore(tier2),
    createAnchorageStore(tier2),
  ]);
  const tier3 = { ...tier2, harbourStore, anchorageStore };

  const [alertStore, chartStore, passageStore, snapshotStore, updateStore, onboardingStore] =
    await Promise.all([
      createAlertStore(tier3),
      createChartStore(tier3),
      createPassageStore(tier3),
      createSnapshotStore(tier3),
      createUpdateStore(tier3),
      createOnboardingStore(tier3),
    ]);

  return {
    alertStore,
    anchorageStore,
    boatStore,
    chartStore,
    harbourStore,
    localeStore,
    onboardingStore,
    passageStore,
    snapshotStore,
    subscriptionStore,
    themeStore,
    tideStore,
    updateStore,
  };
}

/** Starts billing, sync, alerts, widgets and the update check. Returns the stop function. */
export function startBackgroundTasks(stores: Stores): () => void {
  const stopFunctions = [
    stores.subscriptionStore.start(),
    stores.anchorageStore.start(),
    stores.alertStore.start(),
    stores.snapshotStore.start(),
  ];
  void stores.updateStore.checkIfDue();
  return () => stopFunctions.forEach((stop) => stop());
}
