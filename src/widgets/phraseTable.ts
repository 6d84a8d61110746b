import { describeState } from '@/harbours/accessText';
import type { AccessState, AccessWindow } from '@/harbours/accessWindow';
import type { Harbour } from '@/harbours/harbour';
import type { Locale } from '@/i18n/locale';
import { MS_PER_MINUTE } from '@/time/durations';

import type { Phrase } from './snapshot';

/** The distinct phrases of a snapshot. Spans refer to them by index. */
export interface PhraseTable {
  readonly phrases: Phrase[];
  /** Adds the phrase for a span with `state` that ends at `endMs`, unless it is already there. */
  getPhraseIndex(harbour: Harbour, state: AccessState, endMs: number): number;
}

export function createPhraseTable(locale: Locale): PhraseTable {
  const phrases: Phrase[] = [];
  const indexesByKey = new Map<string, number>();

  function getPhraseIndex(harbour: Harbour, state: AccessState, endMs: number): number {
    const window = getWindow(state);
    const eventMs = window?.isLocking || state.status === 'open' ? window?.endMs : window?.startMs;
    const hasTime = eventMs !== undefined && Number.isFinite(eventMs);
    const timeOffsetMin = hasTime ? (eventMs - endMs) / MS_PER_MINUTE : null;
    const variant = window
      ? `${window.basis} ${window.isLocking}`
      : 'reason' in state && state.reason;
    const key = `${state.status} ${variant} ${timeOffsetMin}`;

    let index = indexesByKey.get(key);
    if (index === undefined) {
      index = phrases.push(createPhrase(locale, harbour, state, timeOffsetMin)) - 1;
      indexesByKey.set(key, index);
    }
    return index;
  }

  return { phrases, getPhraseIndex };
}

function createPhrase(
  locale: Locale,
  harbour: Harbour,
  state: AccessState,
  timeOffsetMin: number | null,
): Phrase {
  const t = locale.i18n.getFixedT(null, 'widgets');
  // The harbour page's own phrases, without the time that ends them in every language.
  const timelessLocale = { ...locale, formatter: { ...locale.formatter, formatDayTime: () => '' } };
  const shortLabel = describeState(timelessLocale, harbour, state, 0, 'row').trim();
  const isClosingTime =
    state.status === 'open' && !state.window.isLocking && timeOffsetMin !== null;
  const closingLabel = t(getWindow(state)?.basis === 'rule' ? 'closesAbout' : 'closes');
  return {
    status: state.status,
    label: describeState(timelessLocale, harbour, state, 0, 'headline').trim(),
    shortLabel,
    closingLabel: isClosingTime ? closingLabel : shortLabel,
    timeOffsetMin,
    countdownTemplate: t(isClosingTime ? 'countdown.left' : 'countdown.in', { duration: '%@' }),
  };
}

function getWindow(state: AccessState): AccessWindow | null {
  if (state.status === 'noTimes') return null;
  return state.status === 'open' ? state.window : state.nextWindow;
}
