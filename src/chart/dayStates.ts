import type { AccessCalculator } from '@/harbours/accessCalculator';
import type { AccessState } from '@/harbours/accessWindow';
import type { Harbour } from '@/harbours/harbour';
import { containsTime, type Interval } from '@/time/intervals';
import { getDayInterval, getLocalDate } from '@/time/zones';

/** An interval in which a harbour's state and its label do not change. */
export interface Phase extends Interval {
  readonly state: AccessState;
}

/** The phases of each harbour over the slider's day. A step of the slider only looks them up. */
export type DayStates = ReadonlyMap<Harbour, readonly Phase[]>;

export function computeDayStates(
  calculator: AccessCalculator,
  harbours: readonly Harbour[],
  day: Interval,
): DayStates {
  const timeZones = [...new Set(harbours.map((harbour) => harbour.timeZone))];
  const midnightsByZone = new Map(timeZones.map((zone) => [zone, findMidnightMs(day, zone)]));
  return new Map(
    harbours.map((harbour) => {
      const midnightMs = midnightsByZone.get(harbour.timeZone) ?? day.endMs;
      // A calendar can end at the harbour's own midnight, and a label's weekday changes there.
      const phases = [
        ...listPhases(calculator, harbour, { startMs: day.startMs, endMs: midnightMs }),
        ...listPhases(calculator, harbour, { startMs: midnightMs, endMs: day.endMs }),
      ];
      return [harbour, phases];
    }),
  );
}

/** Returns undefined when the states are not known, or `timeMs` is outside their day. */
export function findPhase(
  dayStates: DayStates | null,
  harbour: Harbour,
  timeMs: number,
): Phase | undefined {
  return dayStates?.get(harbour)?.find((phase) => containsTime(phase, timeMs));
}

function findMidnightMs(day: Interval, timeZone: string): number {
  return Math.min(day.endMs, getDayInterval(getLocalDate(day.startMs, timeZone), timeZone).endMs);
}

function listPhases(calculator: AccessCalculator, harbour: Harbour, period: Interval): Phase[] {
  const phases: Phase[] = [];
  let { startMs } = period;
  while (startMs < period.endMs) {
    const state = calculator.getState(harbour, startMs);
    const endMs = Math.min(getStateEndMs(state), period.endMs);
    phases.push({ startMs, endMs, state });
    startMs = endMs;
  }
  return phases;
}

function getStateEndMs(state: AccessState): number {
  if (state.status === 'open') return state.window.endMs;
  return state.status === 'closed' && state.nextWindow ? state.nextWindow.startMs : Infinity;
}
