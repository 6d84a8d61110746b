import { z } from 'zod';

import type { Services } from '@/services/Services';
import { loadStoredValue, type StoredValue } from '@/storage/storedValue';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'night'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface ThemeStore {
  readonly themePreference: StoredValue<ThemePreference>;
}

export async function createThemeStore({
  keyValueStore,
}: Pick<Services, 'keyValueStore'>): Promise<ThemeStore> {
  const themePreference = await loadStoredValue<ThemePreference>(keyValueStore, {
    key: 'theme',
    schema: z.enum(THEME_PREFERENCES),
    defaultValue: 'system',
  });
  return { themePreference };
}
