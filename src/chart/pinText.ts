import { describeState } from '@/harbours/accessText';
import type { AccessState } from '@/harbours/accessWindow';
import { mayHaveTimes, type Harbour } from '@/harbours/harbour';
import type { Locale } from '@/i18n/locale';
import { estimateTextWidth } from '@/ui/drawings/labelLayout';

import type { DayStates, Phase } from './dayStates';
import { DETAIL_FONT_SIZE } from './pinLabels';

/** The second line of a pin's label: "until 09:51". */
export interface LabelDetail {
  readonly text: string;
  readonly status: AccessState['status'];
}

export function createLabelDetail(locale: Locale, harbour: Harbour, phase: Phase): LabelDetail {
  return {
    text: describeState(locale, harbour, phase.state, phase.startMs, 'label'),
    status: phase.state.status,
  };
}

/** "Open until 09:51". */
export function describePhase(locale: Locale, harbour: Harbour, phase: Phase): string {
  return describeState(locale, harbour, phase.state, phase.startMs, 'headline');
}

/**
 * Returns a cached function that gives the width of a harbour's widest second line of the day:
 * 0 while its states are not known, and null when it has no times.
 */
export function createDetailMeasurer(
  locale: Locale,
  dayStates: DayStates | null,
): (harbour: Harbour) => number | null {
  const widthsByHarbour = new Map<Harbour, number | null>();

  function measureDetail(harbour: Harbour): number | null {
    const phases = dayStates?.get(harbour);
    if (!phases) return mayHaveTimes(harbour) ? 0 : null;
    const widths = phases
      .filter(({ state }) => state.status !== 'noTimes')
      .map((phase) => createLabelDetail(locale, harbour, phase))
      .map(({ text }) => estimateTextWidth(text, DETAIL_FONT_SIZE));
    return widths.length > 0 ? Math.max(...widths) : null;
  }

  return (harbour) => {
    const width = widthsByHarbour.get(harbour) ?? measureDetail(harbour);
    widthsByHarbour.set(harbour, width);
    return width;
  };
}
