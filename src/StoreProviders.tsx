import { useEffect, type Context, type ReactElement, type ReactNode } from 'react';

import { AlertStoreContext } from '@/alerts/hooks/useAlertStore';
import { AnchorageStoreContext } from '@/anchorages/hooks/useAnchorageStore';
import { BoatStoreContext } from '@/boat/hooks/useBoatStore';
import { ChartStoreContext } from '@/chart/hooks/useChartStore';
import { LocationProviderContext } from '@/geo/hooks/useLocationProvider';
import { HarbourStoreContext } from '@/harbours/hooks/useHarbourStore';
import { LocaleProvider } from '@/i18n/components/LocaleProvider';
import { LocaleStoreContext } from '@/i18n/hooks/useLocale';
import { OnboardingStoreContext } from '@/onboarding/hooks/useOnboardingStore';
import { PassageStoreContext } from '@/passages/hooks/usePassageStore';
import type { Services } from '@/services/Services';
import { useObservable } from '@/storage/hooks/useObservable';
import { SubscriptionStoreContext } from '@/subscription/hooks/useSubscriptionStore';
import { TideStoreContext } from '@/tides/hooks/useTideStore';
import { ClockContext } from '@/time/hooks/useClock';
import { ThemeRoot } from '@/ui/components/ThemeRoot';
import { ThemeStoreContext } from '@/ui/hooks/useColors';
import { UpdateStoreContext } from '@/updates/hooks/useUpdateStore';
import { SnapshotStoreContext } from '@/widgets/hooks/useSnapshotStore';

import { startBackgroundTasks, type Stores } from './createStores';

interface StoreProvidersProps {
  services: Services;
  stores: Stores;
  children: ReactNode;
}

/** Makes the stores available to the routes, and runs their background tasks while mounted. */
export function StoreProviders({ services, stores, children }: StoreProvidersProps): ReactElement {
  const locale = useObservable(stores.localeStore.locale);
  const themePreference = useObservable(stores.themeStore.themePreference);
  useEffect(() => startBackgroundTasks(stores), [stores]);

  const providers = [
    createProvider(ClockContext, services.clock),
    createProvider(LocationProviderContext, services.locationProvider),
    createProvider(AlertStoreContext, stores.alertStore),
    createProvider(AnchorageStoreContext, stores.anchorageStore),
    createProvider(BoatStoreContext, stores.boatStore),
    createProvider(ChartStoreContext, stores.chartStore),
    createProvider(HarbourStoreContext, stores.harbourStore),
    createProvider(LocaleStoreContext, stores.localeStore),
    createProvider(OnboardingStoreContext, stores.onboardingStore),
    createProvider(PassageStoreContext, stores.passageStore),
    createProvider(SnapshotStoreContext, stores.snapshotStore),
    createProvider(SubscriptionStoreContext, stores.subscriptionStore),
    createProvider(ThemeStoreContext, stores.themeStore),
    createProvider(TideStoreContext, stores.tideStore),
    createProvider(UpdateStoreContext, stores.updateStore),
  ];
  return (
    <LocaleProvider locale={locale}>
      <ThemeRoot preference={themePreference}>
        {providers.reduce((content, wrapContent) => wrapContent(content), children)}
      </ThemeRoot>
    </LocaleProvider>
  );
}

function createProvider<Value>(
  ValueContext: Context<Value | null>,
  value: Value,
): (content: ReactNode) => ReactNode {
  return function wrapContent(content) {
    return <ValueContext value={value}>{content}</ValueContext>;
  };
}
