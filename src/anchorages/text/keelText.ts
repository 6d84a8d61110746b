import type { Locale } from '@/i18n/locale';
import type { ColorName } from '@/ui/theme/colors';

import type { KeelState } from '../keelForecast';
import type { KeelSummary } from '../keelSummary';
import { describeEventTime, type TimeContext } from './momentText';

interface KeelAnswer {
  readonly headline: string;
  /** What happens next. */
  readonly emphasis: string;
  readonly emphasisColor: ColorName;
  readonly detail: string;
}

export function describeKeelState(
  locale: Locale,
  state: KeelState,
  context: TimeContext,
): KeelAnswer {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  return {
    ...(state.status === 'afloat' ? describeAfloat : describeAground)(locale, state, context),
    detail: t(state.isRising ? 'state.rising' : 'state.falling'),
    emphasisColor: state.belowMargin ? 'warningText' : 'openText',
  };
}

function describeAfloat(
  locale: Locale,
  { clearanceM, grounding, timeMs }: KeelState,
  context: TimeContext,
): Pick<KeelAnswer, 'headline' | 'emphasis'> {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const { formatDuration, formatLength } = locale.formatter;
  const headline = t('state.underKeel', { clearance: formatLength(clearanceM, 'down') });
  const touchMs = grounding?.touchMs ?? null;
  if (touchMs === null) return { headline, emphasis: t('state.afloat') };
  // A countdown from any other time than now would be misread.
  const emphasis =
    timeMs === context.nowMs
      ? t('state.touchesIn', { duration: formatDuration(touchMs - timeMs) })
      : t('state.touches', { when: describeEventTime(locale, touchMs, context) });
  return { headline, emphasis };
}

function describeAground(
  locale: Locale,
  { grounding, missingRiseM, timeMs }: KeelState,
  context: TimeContext,
): Pick<KeelAnswer, 'headline' | 'emphasis'> {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const refloatMs = grounding?.refloatMs ?? null;
  if (refloatMs === null) {
    return { headline: t('state.neverRefloats'), emphasis: t('state.agroundPastYear') };
  }
  return {
    headline:
      missingRiseM > 0
        ? t('state.refloats', { when: describeEventTime(locale, refloatMs, context) })
        : t('state.underKeel', { clearance: locale.formatter.formatLength(0, 'down') }),
    emphasis: t('state.agroundFor', {
      duration: locale.formatter.formatDuration(refloatMs - timeMs),
    }),
  };
}

/** The second line of a list row. */
export function describeNextChange(
  locale: Locale,
  { status, nextChangeMs }: KeelSummary,
  context: TimeContext,
): string {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const isAfloat = status === 'afloat';
  if (nextChangeMs === null) return t(isAfloat ? 'state.afloat' : 'state.agroundPastHorizon');
  const when = describeEventTime(locale, nextChangeMs, context);
  return t(isAfloat ? 'state.touches' : 'state.refloats', { when });
}

/** Rounded towards less water. */
export function describeSeabed(locale: Locale, bottomBelowDatumM: number): string {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const { formatLength } = locale.formatter;
  return bottomBelowDatumM < 0
    ? t('seabed.dries', { level: formatLength(-bottomBelowDatumM, 'up') })
    : t('seabed.belowDatum', { level: formatLength(bottomBelowDatumM, 'down') });
}

/** The text equivalent of the cross-section. */
export function describeCrossSection(locale: Locale, state: KeelState): string {
  const t = locale.i18n.getFixedT(null, 'anchorages');
  const { formatLength } = locale.formatter;
  return t(`section.${state.status}Description`, {
    depth: formatLength(state.depthM, 'down'),
    clearance: formatLength(state.clearanceM, 'down'),
    rise: formatLength(state.missingRiseM, 'up'),
  });
}
