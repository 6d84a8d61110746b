import { createRequiredContext } from '../createRequiredContext';
import { PALETTES, type Colors, type ThemeName } from '../theme/colors';
import type { ThemeStore } from '../theme/store';

export const [ThemeStoreContext, useThemeStore] = createRequiredContext<ThemeStore>('ThemeStore');

export const [ThemeNameContext, useThemeName] = createRequiredContext<ThemeName>('ThemeName');

export function useColors(): Colors {
  return PALETTES[useThemeName()];
}
