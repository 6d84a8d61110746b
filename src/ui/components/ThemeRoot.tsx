import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { ThemeNameContext } from '../hooks/useColors';
import { PALETTES } from '../theme/colors';
import type { ThemePreference } from '../theme/store';

const NATIVE_SCHEMES = {
  system: 'unspecified',
  light: 'light',
  dark: 'dark',
  night: 'dark',
} as const;

interface ThemeRootProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Resolves the theme and applies it to the system's own views: sheets, glass and the status bar. */
export function ThemeRoot({ preference, children }: ThemeRootProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;

  useEffect(() => {
    // react-native-web does not implement setColorScheme.
    if (Platform.OS !== 'web') Appearance.setColorScheme(NATIVE_SCHEMES[preference]);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[themeName].background);
  }, [themeName]);

  return (
    <ThemeNameContext value={themeName}>
      {/* The status bar can only be white or black, so the night theme hides it. */}
      <StatusBar style={themeName === 'light' ? 'dark' : 'light'} hidden={themeName === 'night'} />
      {children}
    </ThemeNameContext>
  );
}
