import type { Locale } from '@/i18n/locale';
import { getReductionM, predictReducedHeight } from '@/tides/allowance';
import { MS_PER_HOUR } from '@/time/durations';
import { getDayInterval, getLocalDate } from '@/time/zones';
import type { LocalDate } from '@/time/localDate';

import { FULL_SEARCH_DAY_COUNT } from '../accessCalculator';
import { capitalize, describeReason, describeState, describeWindow } from '../accessText';
import type { AccessState } from '../accessWindow';
import { getNoTimesReason } from '../harbour';
import type { HarbourContext } from './harbourContext';
import { joinPhrases } from './harbourText';

export interface HarbourAnswer {
  readonly status: AccessState['status'];
  /** False for a whole day, which has no single state to show as a pin. */
  readonly hasPin: boolean;
  readonly headline: string;
  /** The start of the second line, in the colour of `status`. */
  readonly emphasis: string | null;
  readonly detail: string;
  /** Why the harbour is closed, where the second line does not already show it. */
  readonly reason: string | null;
}

/** More windows than this are counted instead of listed. */
const MAX_LISTED_WINDOW_COUNT = 2;
const MAX_TAIL_MS = 4 * MS_PER_HOUR;

/** The state at `timeMs`: "Open until 09:51", "46 min left", "3.4 m over the sill". */
export function buildInstantAnswer(context: HarbourContext, timeMs: number): HarbourAnswer {
  const { locale, calculator, harbour } = context;
  const state = calculator.getState(harbour, timeMs, FULL_SEARCH_DAY_COUNT);
  const emphasis = describeCountdown(locale, state, timeMs);
  const detail = describeInstantDetail(context, state, timeMs);
  const needsReason = state.status === 'closed' && state.nextWindow && state.reason !== 'depth';
  return {
    status: state.status,
    hasPin: true,
    headline: describeState(locale, harbour, state, timeMs, 'headline'),
    emphasis,
    detail: emphasis === null ? capitalize(detail) : detail,
    reason: needsReason ? describeReason(locale, harbour, state) : null,
  };
}

/** The windows of a date other than today. */
export function buildDateAnswer(
  context: HarbourContext,
  date: LocalDate,
  nowMs: number,
): HarbourAnswer {
  const { locale, calculator, harbour } = context;
  const t = locale.i18n.getFixedT(null, 'harbours');
  const period = getDayInterval(date, harbour.timeZone);
  const isThisYear = date.slice(0, 4) === getLocalDate(nowMs, harbour.timeZone).slice(0, 4);
  const answer = {
    hasPin: false,
    headline: locale.formatter.formatDateHeading(date, isThisYear ? 'long' : 'dayMonthYear'),
    detail: '',
    reason: null,
  };
  const reason = getNoTimesReason(harbour, date);
  if (reason) {
    const detail = describeReason(locale, harbour, { status: 'noTimes', reason }) ?? '';
    return { ...answer, status: 'noTimes', emphasis: null, detail };
  }
  const windows = calculator.findAccessWindows(harbour, period);
  if (windows.length === 0) {
    const emphasis = locale.i18n.getFixedT(null, 'access')('closedAllDay');
    return { ...answer, status: 'closed', emphasis };
  }
  // The end of last night's window is not worth a headline when the day has its own.
  const startingWindows = windows.filter(({ startMs }) => startMs >= period.startMs);
  const hasOvernightTail =
    startingWindows.length > 0 && windows[0].endMs < period.startMs + MAX_TAIL_MS;
  const shownWindows = hasOvernightTail ? startingWindows : windows;
  const emphasis =
    shownWindows.length > MAX_LISTED_WINDOW_COUNT
      ? t('answer.windowCount', { number: shownWindows.length })
      : joinPhrases(
          shownWindows.map((window) => describeWindow(locale, harbour, window, period.startMs)),
        );
  return { ...answer, status: 'open', emphasis: capitalize(emphasis) };
}

function describeCountdown(
  { i18n, formatter }: Locale,
  state: AccessState,
  timeMs: number,
): string | null {
  const t = i18n.getFixedT(null, 'harbours');
  if (state.status === 'open' && Number.isFinite(state.window.endMs)) {
    return t('answer.timeLeft', {
      duration: formatter.formatDuration(state.window.endMs - timeMs),
    });
  }
  if (state.status === 'closed' && state.nextWindow) {
    const { isLocking, startMs, endMs } = state.nextWindow;
    const duration = formatter.formatDuration((isLocking ? endMs : startMs) - timeMs);
    return t('answer.timeToWait', { duration });
  }
  return null;
}

function describeInstantDetail(
  { locale, harbour, tide }: HarbourContext,
  state: AccessState,
  timeMs: number,
): string {
  if (state.status === 'noTimes' || (state.status === 'closed' && !state.nextWindow)) {
    return describeReason(locale, harbour, state) ?? '';
  }
  const { i18n, formatter } = locale;
  const t = i18n.getFixedT(null, 'harbours');
  if (!harbour.governingLevel || !tide) return t('answer.depthNotChecked');
  const { kind, levelM } = harbour.governingLevel;
  const depthM = predictReducedHeight(tide.model, timeMs, tide.allowance) - levelM;
  if (depthM <= 0) return t(`dry.${kind}`);
  return joinPhrases([
    `${formatter.formatLength(depthM, 'down')} ${t(`overLevel.${kind}`)}`,
    state.status === 'open' && state.window.isMarginal && t('answer.marginal'),
    getReductionM(tide.allowance, timeMs) > 0 && t('answer.withAllowance'),
  ]);
}
