import type { AccessCalculator } from '@/harbours/accessCalculator';
import type { AccessState } from '@/harbours/accessWindow';
import type { Harbour } from '@/harbours/harbour';
import { sampleReducedCurve, type LowWaterAllowance } from '@/tides/allowance';
import type { TideCatalogue } from '@/tides/catalogue';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import type { Interval } from '@/time/intervals';
import { getDayInterval, getLocalDate } from '@/time/zones';

import type { PhraseTable } from './phraseTable';
import { MAX_LEVEL, type SnapshotHarbour } from './snapshot';

export interface AccessInputs {
  readonly calculator: AccessCalculator;
  readonly catalogue: TideCatalogue;
  readonly allowance: LowWaterAllowance | null;
}

interface BuildContext extends AccessInputs {
  /** Starts and ends on a whole hour. */
  readonly period: Interval;
  readonly phraseTable: PhraseTable;
  /** Awaited between steps, so that touches and frames are handled meanwhile. */
  yieldControl(): Promise<void>;
}

type HarbourTimes = Omit<SnapshotHarbour, 'name' | 'url' | 'timeZone'>;

const STEP_DURATION_MS = 4 * MS_PER_DAY;
/**
 * Keeps three harbours within the watch transfer's size limit. Only a lock with over six lockings
 * a day reaches it in a year; the widget then asks for an update when its spans run out.
 */
const MAX_SPAN_COUNT = 5000;

export async function buildHarbourTimes(
  harbour: Harbour,
  context: BuildContext,
): Promise<HarbourTimes> {
  const { calculator, catalogue, allowance, period, phraseTable } = context;
  const model = harbour.referencePointId && catalogue.getModel(harbour.referencePointId);
  const spanEndsMin: number[] = [];
  const spanPhraseIndexes: number[] = [];
  const heightsM: number[] = [];
  let timeMs = period.startMs;

  function appendSpan(): void {
    const state = calculator.getState(harbour, timeMs);
    timeMs = findStateEndMs(state, timeMs, harbour.timeZone);
    const phraseIndex = phraseTable.getPhraseIndex(harbour, state, timeMs);
    const continuesLastSpan =
      phraseIndex === spanPhraseIndexes[spanPhraseIndexes.length - 1] &&
      phraseTable.phrases[phraseIndex].timeOffsetMin === null;
    if (continuesLastSpan) spanEndsMin.pop();
    else spanPhraseIndexes.push(phraseIndex);
    spanEndsMin.push((timeMs - period.startMs) / MS_PER_MINUTE);
  }

  for (let startMs = period.startMs; startMs < period.endMs; startMs += STEP_DURATION_MS) {
    await context.yieldControl();
    const endMs = Math.min(startMs + STEP_DURATION_MS, period.endMs);
    while (timeMs < endMs && spanEndsMin.length < MAX_SPAN_COUNT) appendSpan();
    if (!model) continue;
    const samples = sampleReducedCurve(model, { startMs, endMs }, MS_PER_HOUR, allowance);
    // The sample at `endMs` is also the next step's first.
    heightsM.push(...samples.slice(0, -1).map(({ heightM }) => heightM));
  }
  const levels = scaleHeights(heightsM, calculator.getRequiredHeightM(harbour));
  return { spanEndsMin, spanPhraseIndexes, ...levels };
}

/** A state that names no change holds at least until local midnight. */
function findStateEndMs(state: AccessState, timeMs: number, timeZone: string): number {
  if (state.status === 'open' && Number.isFinite(state.window.endMs)) return state.window.endMs;
  if (state.status === 'closed' && state.nextWindow) return state.nextWindow.startMs;
  return getDayInterval(getLocalDate(timeMs, timeZone), timeZone).endMs;
}

function scaleHeights(
  heightsM: readonly number[],
  requiredHeightM: number | null,
): Pick<HarbourTimes, 'hourlyLevels' | 'requiredLevel'> {
  const minHeightM = Math.min(...heightsM);
  const maxHeightM = Math.max(...heightsM);
  const levelsPerM = MAX_LEVEL / (maxHeightM - minHeightM);
  const getLevel = (heightM: number): number => Math.round((heightM - minHeightM) * levelsPerM);
  const isRequiredHeightDrawn =
    requiredHeightM !== null && requiredHeightM >= minHeightM && requiredHeightM <= maxHeightM;
  return {
    hourlyLevels: heightsM.map(getLevel),
    requiredLevel: isRequiredHeightDrawn ? getLevel(requiredHeightM) : null,
  };
}
