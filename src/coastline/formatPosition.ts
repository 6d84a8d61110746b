import { CoordinateFormat } from 'coordinate-format';

import type { Position } from '@/geo/position';
import type { Language } from '@/i18n/languages';

const COMPASS_LETTERS: Record<Language, Record<'latitude' | 'longitude', [string, string]>> = {
  en: { latitude: ['N', 'S'], longitude: ['E', 'W'] },
  fr: { latitude: ['N', 'S'], longitude: ['E', 'W'] },
  nl: { latitude: ['N', 'Z'], longitude: ['O', 'W'] },
};

/** Hundredths of a minute. */
const STEPS_PER_DEGREE = 6000;

/** Degrees and decimal minutes, as on a chart: "48° 38.40′ N · 2° 1.65′ W". */
export function formatPosition({ lat, lon }: Position, language: Language): string {
  const format = new CoordinateFormat('minutes', {
    precision: 2,
    labels: COMPASS_LETTERS[language],
  });
  const text = `${format.latitude(roundDegrees(lat))} · ${format.longitude(roundDegrees(lon))}`;
  return language === 'en' ? text : text.replaceAll('.', ',');
}

/** The library rounds the minutes without a carry, which gives "48° 60.00′". */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}
