import type { Locale } from '@/i18n/locale';
import type { LocalDate } from '@/time/localDate';
import { getDayInterval } from '@/time/zones';

import type { AccessCalculator } from '../accessCalculator';
import { describeReason, describeState, describeWindow } from '../accessText';
import type { AccessWindow } from '../accessWindow';
import type { Harbour } from '../harbour';

interface PreviewText {
  readonly headline: string;
  readonly detail: string;
}

export function describePreview(
  locale: Locale,
  draft: Harbour,
  date: LocalDate,
  windows: readonly AccessWindow[],
  calculator: AccessCalculator,
): PreviewText {
  const t = locale.i18n.getFixedT(null, 'figures');
  const { startMs } = getDayInterval(date, draft.timeZone);
  if (windows.length > 0) {
    const requiredHeightM = calculator.getRequiredHeightM(draft);
    const height =
      requiredHeightM !== null && locale.formatter.formatExactLength(requiredHeightM, 'up');
    return {
      headline: windows.map((window) => describeWindow(locale, draft, window, startMs)).join('\n'),
      detail: height ? t('preview.requiredHeight', { height }) : t('preview.depthNotChecked'),
    };
  }
  const state = calculator.getState(draft, startMs);
  const headline = describeState(locale, draft, state, startMs, 'headline');
  if (state.status !== 'noTimes' || state.reason === 'onRequest') {
    return { headline, detail: describeReason(locale, draft, state) ?? '' };
  }
  const needsLevel = state.reason === 'noData' && ['sill', 'drying'].includes(draft.type);
  if (state.reason === 'notTidal') return { headline, detail: t('preview.needsTimes') };
  if (state.reason === 'noReferencePoint') return { headline, detail: t('point.required') };
  return { headline, detail: t(needsLevel ? 'preview.needsLevel' : 'preview.needsRule') };
}
