import type { Locale } from '@/i18n/locale';
import { MS_PER_MINUTE } from '@/time/durations';

import type { PointCandidate } from '../proposal/proposeReferencePoint';

/** The delay is a mean over all tides, so finer figures would mislead. */
const DELAY_STEP_MS = 5 * MS_PER_MINUTE;

export function describeDistance(locale: Locale, distanceNm: number): string {
  const distance = locale.formatter.formatDecimal(distanceNm, distanceNm < 10 ? 1 : 0);
  return locale.i18n.getFixedT(null, 'anchorages')('point.distance', { distance });
}

/** "2.1 NM away · tide 1 h 45 later". */
export function describeCandidate(locale: Locale, { distanceNm, delayMs }: PointCandidate): string {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const roundedMs = Math.round(delayMs / DELAY_STEP_MS) * DELAY_STEP_MS;
  const delay =
    roundedMs === 0
      ? t('point.earliest')
      : t('point.later', { duration: locale.formatter.formatDuration(roundedMs) });
  return `${describeDistance(locale, distanceNm)} · ${delay}`;
}
