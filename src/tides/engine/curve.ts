import { MS_PER_HOUR } from '@/time/durations';
import { containsTime, type Interval } from '@/time/intervals';

import type { TideModel } from '../tideModel';
import { BLOCK_DURATION_MS, CELLS_PER_BLOCK, computeBlockSamples } from './blockSamples';
import { createBoundedCache } from './boundedCache';
import {
  createCurveBlock,
  interpolateHeight,
  type CurveBlock,
  type TurningPoint,
} from './curveBlock';
import { getEquilibriumPhasors } from './equilibriumPhasors';

/** The curve is within this distance of the direct sum. */
export const CURVE_TOLERANCE_M = 0.0005;

/**
 * Blocks start at 04:30 and 16:30 UTC. Three of them then hold a local day and the six hours on
 * either side of it that decide its first and last high or low water.
 */
export const BLOCK_ORIGIN_MS = 4.5 * MS_PER_HOUR;

/** About 10 MB for all models together. */
const MAX_CACHED_BLOCK_COUNT = 8192;
const getCachedBlock = createBoundedCache<CurveBlock>(MAX_CACHED_BLOCK_COUNT);

function getBlockIndex(timeMs: number): number {
  return Math.floor((timeMs - BLOCK_ORIGIN_MS) / BLOCK_DURATION_MS);
}

function getBlock(model: TideModel, blockIndex: number): CurveBlock {
  return getCachedBlock(model.blocksByIndex, blockIndex, () => {
    const startMs = BLOCK_ORIGIN_MS + blockIndex * BLOCK_DURATION_MS;
    const atCentre = getEquilibriumPhasors(startMs + BLOCK_DURATION_MS / 2, model.nodalProfile);
    return createCurveBlock(startMs, computeBlockSamples(model.z0M, model.amplitudesM, atCentre));
  });
}

export function getCurveHeight(model: TideModel, timeMs: number): number {
  const blockIndex = getBlockIndex(timeMs);
  const block = model.blocksByIndex.get(blockIndex) ?? getBlock(model, blockIndex);
  return interpolateHeight(block, timeMs);
}

/** Returns every local maximum and minimum in `period`. The curve is monotonic between them. */
export function listTurningPoints(model: TideModel, period: Interval): TurningPoint[] {
  const firstIndex = getBlockIndex(period.startMs - 1);
  const lastIndex = getBlockIndex(period.endMs - 1);
  const turningPoints: TurningPoint[] = [];
  let wasRising: boolean | undefined;
  for (let blockIndex = firstIndex; blockIndex <= lastIndex; blockIndex++) {
    const block = getBlock(model, blockIndex);
    // Each block has its own nodal corrections, so the slope can change sign between two blocks.
    if (wasRising !== undefined && wasRising !== block.slopes[0] > 0) {
      const kind = wasRising ? 'high' : 'low';
      turningPoints.push({ kind, timeMs: block.startMs, heightM: block.heightsM[0] });
    }
    turningPoints.push(...block.turningPoints);
    wasRising = block.slopes[CELLS_PER_BLOCK] > 0;
  }
  return turningPoints.filter(({ timeMs }) => containsTime(period, timeMs));
}
