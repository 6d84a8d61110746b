import type { Locale } from '@/i18n/locale';

import type { Harbour } from '../harbour';

/** Digit groups by country code. Other numbers are shown as they were entered. */
const PHONE_PATTERNS = [
  /^(\+33)(\d)(\d\d)(\d\d)(\d\d)(\d\d)$/,
  /^(\+44)(\d{4})(\d{6})$/,
  /^(\+31)(\d{3})(\d{3})(\d{3})$/,
  /^(\+32)(\d{2,3})(\d\d)(\d\d)(\d\d)$/,
];

export function joinPhrases(phrases: readonly (string | null | undefined | false)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** "Sill 5.5 m", "Dries 2.1 m", or the type alone. */
export function describeHarbourType({ i18n, formatter }: Locale, harbour: Harbour): string {
  const t = i18n.getFixedT(null, 'harbours');
  const level = harbour.governingLevel;
  if (level) {
    const height = formatter.formatExactLength(level.levelM, 'up');
    if (harbour.type === 'sill' && level.kind === 'sill') return t('level.sill', { height });
    if (harbour.type === 'drying' && level.levelM > 0) return t('level.dries', { height });
  }
  return i18n.getFixedT(null, 'access')(`type.${harbour.type}`);
}

/** "Sill 5.5 m · Channel coast". */
export function describeHarbour(locale: Locale, harbour: Harbour): string {
  const region = locale.i18n.t(`region.${harbour.region}`);
  return joinPhrases([describeHarbourType(locale, harbour), region]);
}

export function formatPhone(phone: string): string {
  const groups = PHONE_PATTERNS.map((pattern) => pattern.exec(phone)).find(Boolean);
  return groups ? groups.slice(1).join('\u00a0') : phone;
}
