import { describeState, type StateTextStyle } from '@/harbours/accessText';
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

/** Selects the wording for another day ("Opens", not "Opens at"), which also suits the same day. */
const DISTANT_REFERENCE_MS = 0;
const PLACEHOLDER = '%@';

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
    const key = `${harbour.id} ${state.status} ${variant} ${timeOffsetMin}`;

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
  // The harbour page's own phrases. The time ends them in every language, and is left to the reader.
  const formatter = { ...locale.formatter, formatDayTime: () => PLACEHOLDER };
  const getTemplate = (style: StateTextStyle): string =>
    describeState({ ...locale, formatter }, harbour, state, DISTANT_REFERENCE_MS, style);
  const label = getTemplate('headline').replace(PLACEHOLDER, '').trim();
  const rowTemplate = getTemplate('row');
  // A row's "On request" omits the time, so it would misread with one appended.
  const omitsTime = timeOffsetMin !== null && !rowTemplate.includes(PLACEHOLDER);
  const shortLabel = omitsTime ? label : rowTemplate.replace(PLACEHOLDER, '').trim();
  const isClosingTime =
    state.status === 'open' && !state.window.isLocking && timeOffsetMin !== null;
  const closingLabel = t(getWindow(state)?.basis === 'rule' ? 'closesAbout' : 'closes');
  return {
    status: state.status,
    label,
    shortLabel,
    closingLabel: isClosingTime ? closingLabel : shortLabel,
    timeOffsetMin,
    countdownTemplate: t(isClosingTime ? 'countdown.left' : 'countdown.in', {
      duration: PLACEHOLDER,
    }),
  };
}

function getWindow(state: AccessState): AccessWindow | null {
  if (state.status === 'noTimes') return null;
  return state.status === 'open' ? state.window : state.nextWindow;
}
