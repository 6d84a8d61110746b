import type { Locale } from '@/i18n/locale';
import type { Interval } from '@/time/intervals';
import { getDayInterval, getLocalDate } from '@/time/zones';

import type { AccessCalculator } from '../accessCalculator';
import { describeReason, describeState, describeWindow } from '../accessText';
import type { AccessState } from '../accessWindow';
import type { Harbour } from '../harbour';

interface HarbourRowState {
  readonly status: AccessState['status'];
  /** "Until 09:51". */
  readonly stateText: string;
  /** "Open until 09:51": a screen reader has no pin to say that it is open. */
  readonly spokenText: string;
  /** "next 17:05–22:17". */
  readonly nextText: string | null;
  /** Today in the harbour's zone. */
  readonly period: Interval;
  readonly windows: readonly Interval[];
}

export function buildHarbourRowState(
  locale: Locale,
  calculator: AccessCalculator,
  harbour: Harbour,
  nowMs: number,
): HarbourRowState {
  const state = calculator.getState(harbour, nowMs);
  const period = getDayInterval(getLocalDate(nowMs, harbour.timeZone), harbour.timeZone);
  return {
    status: state.status,
    stateText: describeState(locale, harbour, state, nowMs, 'row'),
    spokenText: describeState(locale, harbour, state, nowMs, 'headline'),
    nextText: describeNextChange(locale, calculator, harbour, state, nowMs),
    period,
    windows: calculator.findAccessWindows(harbour, period),
  };
}

function describeNextChange(
  locale: Locale,
  calculator: AccessCalculator,
  harbour: Harbour,
  state: AccessState,
  nowMs: number,
): string | null {
  const t = locale.i18n.getFixedT(null, 'harbours');
  if (state.status === 'noTimes') {
    return state.reason === 'closedToYachts' || state.reason === 'onRequest'
      ? describeReason(locale, harbour, state)
      : t('contactOffice');
  }
  if (state.status === 'closed') {
    if (state.reason === 'draught') return describeReason(locale, harbour, state);
    const window = state.nextWindow;
    if (!window || window.isLocking || !Number.isFinite(window.endMs)) return null;
    return describeState(locale, harbour, { status: 'open', window }, window.startMs, 'label');
  }
  if (!Number.isFinite(state.window.endMs)) return null;
  const laterState = calculator.getState(harbour, state.window.endMs);
  if (laterState.status !== 'closed' || !laterState.nextWindow) return null;
  return t('list.next', { times: describeWindow(locale, harbour, laterState.nextWindow, nowMs) });
}
