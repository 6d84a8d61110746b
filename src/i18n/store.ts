import { z } from 'zod';

import type { Services } from '@/services/Services';
import { deriveObservable, type Observable } from '@/storage/observable';
import { loadStoredValue, type StoredValue } from '@/storage/storedValue';

import { LANGUAGES, selectLanguage } from './languages';
import { LENGTH_UNITS, type LengthUnit } from './lengthUnits';
import { createLocale, type Locale } from './locale';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export interface LocaleStore {
  readonly languagePreference: StoredValue<LanguagePreference>;
  readonly lengthUnit: StoredValue<LengthUnit>;
  readonly locale: Observable<Locale>;
}

export async function createLocaleStore({
  clock,
  deviceLocale,
  keyValueStore,
}: Pick<Services, 'clock' | 'deviceLocale' | 'keyValueStore'>): Promise<LocaleStore> {
  const languagePreference = await loadStoredValue<LanguagePreference>(keyValueStore, {
    key: 'language',
    schema: z.enum(LANGUAGE_PREFERENCES),
    defaultValue: 'system',
  });
  const lengthUnit = await loadStoredValue<LengthUnit>(keyValueStore, {
    key: 'lengthUnit',
    schema: z.enum(LENGTH_UNITS),
    defaultValue: 'm',
  });
  // Both can change while the app is in the background; the clock notifies on return.
  const deviceTimeZone = { getValue: clock.getTimeZone, subscribe: clock.subscribe };
  const deviceLanguage = {
    getValue: () => selectLanguage(deviceLocale.getLanguageCodes()),
    subscribe: clock.subscribe,
  };
  const language = deriveObservable([languagePreference, deviceLanguage], (preference, fallback) =>
    preference === 'system' ? fallback : preference,
  );
  const locale = deriveObservable([language, lengthUnit, deviceTimeZone], createLocale);
  return { languagePreference, lengthUnit, locale };
}
