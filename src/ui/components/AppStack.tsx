import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { useLayout } from '../hooks/useLayout';
import { RADII } from '../theme/metrics';
import { ToastHost } from './ToastHost';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [1],
  sheetCornerRadius: RADII.card,
  sheetGrabberVisible: true,
};

const FORM_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal' };

/** The app's only navigator. A route's group decides how it is presented. */
export function AppStack(): ReactElement {
  const backgroundColor = useColors().background;
  const { isWide } = useLayout();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor },
        // A back swipe from anywhere would take the drag that scrubs a curve.
        fullScreenGestureEnabled: false,
        // A native sheet would cover the chart instead of staying in the side panel.
        ...(isWide ? {} : getPresentation(route.name)),
      })}
      // A provider per screen measures that screen's insets: a sheet has no status bar above it.
      screenLayout={({ children }) => (
        <SafeAreaProvider>
          <ToastHost>{children}</ToastHost>
        </SafeAreaProvider>
      )}
    />
  );
}

function getPresentation(routeName: string): NativeStackNavigationOptions {
  if (routeName.startsWith('(sheets)/')) return SHEET_OPTIONS;
  if (routeName.startsWith('(forms)/')) return FORM_OPTIONS;
  return {};
}
