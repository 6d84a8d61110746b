import { roundDecimal, type Rounding } from '@/i18n/lengthUnits';
import type { Formatter, Locale } from '@/i18n/locale';

import type { Accuracy } from './referencePointSchema';
import type { TideEvent } from './tideTable';

/** "17 cm" or "0.6 ft", for differences in level. */
export function formatSmallLength(
  formatter: Formatter,
  valueM: number,
  rounding: Rounding,
): string {
  return formatter.lengthUnit === 'm'
    ? `${roundDecimal(valueM * 100, 0, rounding)}\u00a0cm`
    : formatter.formatLength(valueM, rounding);
}

/** Rounded up, so that the app never claims more accuracy than was measured. */
export function formatTimeError({ i18n }: Locale, errorMin: number): string {
  return i18n.t('duration.minutes', { minutes: Math.ceil(errorMin) });
}

export function describeAccuracy(locale: Locale, accuracy: Accuracy | null): string {
  const t = locale.i18n.getFixedT(null, 'accuracy');
  if (!accuracy) return t('summary.unchecked');
  if (accuracy.kind === 'fitted') return t('summary.fitted');
  const time = formatTimeError(locale, accuracy.timeErrorMin.p95);
  if (!accuracy.heightErrorM) return t('summary.timesOnly', { time });
  const height = formatSmallLength(locale.formatter, accuracy.heightErrorM.p95, 'up');
  return t('summary.checked', { time, height });
}

export function describeShape(
  { i18n, formatter }: Locale,
  { kind, shape }: TideEvent,
  timeZone: string,
): string | null {
  if (!shape) return null;
  const t = i18n.getFixedT(null, 'tides');
  const first = formatter.formatWallTime(shape.startMs, timeZone);
  const last = formatter.formatWallTime(shape.endMs, timeZone);
  return shape.kind === 'double'
    ? t(`double.${kind}`, { first, last })
    : t('stand', { times: `${first}–${last}` });
}

/** "High water 07:19, 11.3 m, range 9.1 m, coefficient 83". */
export function describeEvent(locale: Locale, event: TideEvent, timeZone: string): string {
  const { formatLength, formatTime } = locale.formatter;
  const { kind, timeMs, heightM, rangeM, coefficient } = event;
  const t = locale.i18n.getFixedT(null, 'tides');
  return [
    `${t(`kindName.${kind}`)} ${formatTime(timeMs, timeZone)}`,
    formatLength(heightM, 'down'),
    rangeM !== null && t('range', { range: formatLength(rangeM, 'nearest') }),
    coefficient !== null && t('coefficient', { coefficient }),
    describeShape(locale, event, timeZone),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "Times in CEST", or null unless every event needs the same zone label. */
export function describeTimeZones(
  { i18n, formatter }: Locale,
  events: readonly TideEvent[],
  timeZone: string,
): string | null {
  const labels = new Set(events.map(({ timeMs }) => formatter.getZoneLabel(timeMs, timeZone)));
  const [zone] = labels;
  return labels.size === 1 && zone ? i18n.t('timesInZone', { zone }) : null;
}
