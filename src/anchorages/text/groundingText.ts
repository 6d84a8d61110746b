import type { Locale } from '@/i18n/locale';
import { containsTime } from '@/time/intervals';
import { getLocalDate, getUtcOffsetMs, getZoneAbbreviation } from '@/time/zones';

import type { Grounding } from '../groundings';
import { getHorizon, type KeelState } from '../keelForecast';
import { describeEventTime, isToday, type TimeContext } from './momentText';

export interface GroundingFigure {
  readonly label: string;
  readonly value: string;
  /** The date unless it is today, and the zone where it is needed. Otherwise empty. */
  readonly caption: string;
}

/** Returns the touch, the time aground and the refloat. */
export function describeGrounding(
  locale: Locale,
  { touchMs, refloatMs }: Grounding,
  context: TimeContext,
): [GroundingFigure, GroundingFigure, GroundingFigure] {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const { formatDate, formatDuration, formatWallTime, getZoneLabel } = locale.formatter;
  const { timeZone, nowMs } = context;
  const isBounded = touchMs !== null && refloatMs !== null;
  const spansClockChange =
    isBounded && getUtcOffsetMs(touchMs, timeZone) !== getUtcOffsetMs(refloatMs, timeZone);

  function describeTime(label: string, timeMs: number | null): GroundingFigure {
    if (timeMs === null) return { label, value: '–', caption: '' };
    const date = isToday(timeMs, context)
      ? null
      : formatDate(getLocalDate(timeMs, timeZone), 'short');
    const zone = (spansClockChange ? getZoneAbbreviation : getZoneLabel)(timeMs, timeZone);
    const caption = [date, zone].filter(Boolean).join(' ');
    return { label, value: formatWallTime(timeMs, timeZone), caption };
  }

  const hasTouched = touchMs === null || touchMs <= nowMs;
  return [
    describeTime(t(hasTouched ? 'grounding.touched' : 'grounding.touches'), touchMs),
    {
      label: t('grounding.duration'),
      value: isBounded ? formatDuration(refloatMs - touchMs) : t('grounding.overYear'),
      caption: '',
    },
    describeTime(t('grounding.refloats'), refloatMs),
  ];
}

export function describeMargin(
  locale: Locale,
  { belowMargin, timeMs }: KeelState,
  marginM: number,
  context: TimeContext,
): string {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const margin = locale.formatter.formatExactLength(marginM, 'up');
  if (!belowMargin) return t('grounding.marginKept', { margin });
  if (!containsTime(belowMargin, timeMs)) {
    const when = describeEventTime(locale, belowMargin.startMs, context);
    return t('grounding.marginReached', { margin, when });
  }
  if (belowMargin.endMs >= getHorizon(timeMs).endMs)
    return t('grounding.marginMissing', { margin });
  const when = describeEventTime(locale, belowMargin.endMs, context);
  return t('grounding.marginRegained', { margin, when });
}

/** Null where the headline already says that the boat does not refloat. */
export function describeNeaping(
  locale: Locale,
  { touchMs, refloatMs }: Grounding,
  timeMs: number,
  { timeZone, nowMs }: TimeContext,
): { title: string; message: string } | null {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const { formatDate, formatDayTime } = locale.formatter;
  const date = refloatMs === null ? null : formatDate(getLocalDate(refloatMs, timeZone), 'long');
  if (touchMs === null || touchMs <= timeMs) {
    if (date === null) return null;
    return { title: t('neaping.currentTitle'), message: t('neaping.currentMessage', { date }) };
  }
  const touch = formatDayTime(touchMs, timeZone, nowMs);
  return {
    title: t('neaping.title'),
    message:
      date === null
        ? t('neaping.messagePastYear', { touch })
        : t('neaping.message', { touch, date }),
  };
}
