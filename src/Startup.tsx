import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { LocaleProvider } from '@/i18n/components/LocaleProvider';
import { selectLanguage } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import type { Services } from '@/services/Services';
import { FailureScreen } from '@/ui/components/FailureScreen';
import { ThemeRoot } from '@/ui/components/ThemeRoot';
import { useAppFonts } from '@/ui/hooks/useAppFonts';

import { createStores, type Stores } from './createStores';
import { StoreProviders } from './StoreProviders';

interface StartupProps {
  services: Services;
  children: ReactNode;
}

/** Holds the splash screen until the fonts and stores are ready, or reports why storage failed. */
export function Startup({ services, children }: StartupProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const [outcome, setOutcome] = useState<Stores | 'loading' | 'failed'>('loading');
  const isLoading = outcome === 'loading';
  const isReady = areFontsReady && !isLoading;

  useEffect(() => {
    if (!isLoading) return;
    createStores(services).then(setOutcome, (error: unknown) => {
      console.error('createStores failed', error);
      setOutcome('failed');
    });
  }, [services, isLoading]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (outcome === 'failed') {
    // The stored preferences are unavailable, so the device's own apply.
    const language = selectLanguage(services.deviceLocale.getLanguageCodes());
    return (
      <LocaleProvider locale={createLocale(language, 'm', services.clock.getTimeZone())}>
        <ThemeRoot preference="system">
          <FailureScreen cause="storage" onRecover={() => setOutcome('loading')} />
        </ThemeRoot>
      </LocaleProvider>
    );
  }
  return (
    <StoreProviders services={services} stores={outcome}>
      {children}
    </StoreProviders>
  );
}
