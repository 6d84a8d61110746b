import { predictReducedHeight } from '@/tides/allowance';
import { findTideState } from '@/tides/extremes';

import type { GoverningLevel } from '../harbour';
import type { HarbourContext } from './harbourContext';

interface CrossSectionState {
  readonly level: GoverningLevel;
  readonly heightM: number;
  readonly isRising: boolean;
  /** Water over the level, negative when it is dry. */
  readonly depthM: number;
  /** Null when the water is deep enough. */
  readonly shortfallM: number | null;
  /** True only inside an access window. */
  readonly isPassing: boolean;
}

/** Windows are rounded inward, so the minute after one can lack less than this. */
const MIN_SHORTFALL_M = 0.01;

/** Returns null when the depth is not checked. */
export function computeCrossSectionState(
  { calculator, harbour, tide }: HarbourContext,
  timeMs: number,
): CrossSectionState | null {
  const level = harbour.governingLevel;
  if (!level || !tide) return null;
  const state = calculator.getState(harbour, timeMs);
  const heightM = predictReducedHeight(tide.model, timeMs, tide.allowance);
  const depthM = heightM - level.levelM;
  const missingM = calculator.boat.draughtM + calculator.boat.marginM - depthM;
  const isShort = missingM > 0 || (state.status === 'closed' && state.reason === 'depth');
  return {
    level,
    heightM,
    depthM,
    isRising: findTideState(tide.model, timeMs).isRising,
    shortfallM: isShort ? Math.max(missingM, MIN_SHORTFALL_M) : null,
    isPassing: state.status === 'open' && !isShort,
  };
}
