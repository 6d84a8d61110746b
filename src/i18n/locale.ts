// Hermes has no Intl.PluralRules, which i18next needs for French.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from './languages';
import type { LengthUnit } from './lengthUnits';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import { resources } from './resources';
import { createTimeFormatter, type TimeFormatter } from './timeFormatter';

export type Formatter = NumberFormatter & TimeFormatter;

/** Everything that turns values into the user's text. It is replaced when a preference changes. */
export interface Locale {
  readonly language: Language;
  readonly i18n: i18n;
  readonly formatter: Formatter;
}

export function createLocale(
  language: Language,
  lengthUnit: LengthUnit,
  deviceTimeZone: string,
): Locale {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources,
    initAsync: false,
    // Text is never rendered as HTML. `skipOnVariables` keeps "$t(…)" in a user's text literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  const formatter = {
    ...createNumberFormatter(language, lengthUnit),
    ...createTimeFormatter(language, deviceTimeZone, instance.getFixedT(language, 'common')),
  };
  return { language, i18n: instance, formatter };
}

/** For a screen that mixes zones: every time then names its own. */
export function labelAllZones(locale: Locale): Locale {
  const t = locale.i18n.getFixedT(null, 'common');
  const formatter = { ...locale.formatter, ...createTimeFormatter(locale.language, null, t) };
  return { ...locale, formatter };
}
