import { DarkTheme, Stack, ThemeProvider, type NativeStackNavigationOptions } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useColors, useThemeName } from '../hooks/useColors';
import { useLayout } from '../hooks/useLayout';
import { RADII } from '../theme/metrics';
import { ScreenFrame } from './ScreenFrame';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [1],
  sheetCornerRadius: RADII.card,
};

const FORM_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal' };

/** The app's only navigator. A route's group decides how it is presented. */
export function AppStack(): ReactElement {
  const { background } = useColors();
  const themeName = useThemeName();
  const { isWide } = useLayout();
  // A screen keeps the presentation that it opened with: on iOS, a change would remount it.
  const [wasWideByRouteKey] = useState(() => new Map<string, boolean>());

  function wasOpenedWide(routeKey: string): boolean {
    const wasWide = wasWideByRouteKey.get(routeKey) ?? isWide;
    wasWideByRouteKey.set(routeKey, wasWide);
    return wasWide;
  }

  // The stack draws only the theme's background, which shows between screens in a transition.
  const navigationTheme = {
    ...DarkTheme,
    dark: themeName !== 'light',
    colors: { ...DarkTheme.colors, background },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // Without it, iOS 26 makes a sheet transparent.
          contentStyle: { backgroundColor: background },
          // A back swipe from anywhere would take the drag that scrubs a curve.
          fullScreenGestureEnabled: false,
          // Both are white, which the night theme excludes.
          sheetGrabberVisible: themeName !== 'night',
          autoHideHomeIndicator: themeName === 'night',
          // A native sheet would cover the chart instead of staying in the side panel.
          ...(wasOpenedWide(route.key) ? {} : getPresentation(route.name)),
        })}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      />
    </ThemeProvider>
  );
}

function getPresentation(routeName: string): NativeStackNavigationOptions {
  if (routeName.startsWith('(sheets)/')) return SHEET_OPTIONS;
  if (routeName.startsWith('(forms)/')) return FORM_OPTIONS;
  return {};
}
