import { getMoonIllumination } from 'suncalc';

import type { Interval } from '@/time/intervals';

const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;

export interface MoonPhase {
  readonly name: (typeof PRINCIPAL_PHASES | typeof INTERMEDIATE_PHASES)[number];
  /** True on the one day on which a quarter begins. */
  readonly isPrincipal: boolean;
  /** 0 at new moon and 0.5 at full moon. */
  readonly cycleFraction: number;
}

export function findMoonPhase(day: Interval): MoonPhase {
  const startFraction = getCycleFraction(day.startMs);
  const endFraction = getCycleFraction(day.endMs);
  const endQuarter = Math.floor(4 * endFraction);
  if (Math.floor(4 * startFraction) !== endQuarter) {
    return { name: PRINCIPAL_PHASES[endQuarter], isPrincipal: true, cycleFraction: endQuarter / 4 };
  }
  const cycleFraction = (startFraction + endFraction) / 2;
  return { name: INTERMEDIATE_PHASES[endQuarter], isPrincipal: false, cycleFraction };
}

function getCycleFraction(timeMs: number): number {
  return getMoonIllumination(new Date(timeMs)).phase % 1;
}
