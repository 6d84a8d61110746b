import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAlertTapNavigation } from '@/alerts/hooks/useAlertTapNavigation';
import { ChartLayout } from '@/chart/components/ChartLayout';
import { OnboardingScreen } from '@/onboarding/components/OnboardingScreen';
import { useIsOnboarded } from '@/onboarding/hooks/useIsOnboarded';
import { AppStack } from '@/ui/components/AppStack';
import { FailureScreen } from '@/ui/components/FailureScreen';
import { ToastHost } from '@/ui/components/ToastHost';

/** Puts the chart under a screen that a link opens. */
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen cause="render" onRecover={retry} />;
}

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <ToastHost>{useIsOnboarded() ? <Navigator /> : <OnboardingScreen />}</ToastHost>
    </GestureHandlerRootView>
  );
}

function Navigator(): ReactElement {
  useAlertTapNavigation();
  return (
    <ChartLayout>
      <AppStack />
    </ChartLayout>
  );
}
