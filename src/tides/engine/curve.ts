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

/** About 10 MB for all models together. */
const MAX_CACHED_BLOCK_COUNT = 8192;
const getCachedBlock = createBoundedCache<CurveBlock>(MAX_CACHED_BLOCK_COUNT);

function getBlock(model: TideModel, blockIndex: number): CurveBlock {
  return getCachedBlock(model.blocksByIndex, blockIndex, () => {
    const startMs = blockIndex * BLOCK_DURATION_MS;
    const atCentre = getEquilibriumPhasors(startMs + BLOCK_DURATION_MS / 2, model.nodalProfile);
    return createCurveBlock(startMs, computeBlockSamples(model.z0M, model.amplitudesM, atCentre));
  });
}

export function getCurveHeight(model: TideModel, timeMs: number): number {
  const blockIndex = Math.floor(timeMs / BLOCK_DURATION_MS);
  const block = model.blocksByIndex.get(blockIndex) ?? getBlock(model, blockIndex);
  return interpolateHeight(block, timeMs);
}

/** Returns every local maximum and minimum in `period`. The curve is monotonic between them. */
export function listTurningPoints(model: TideModel, period: Interval): TurningPoint[] {
  const firstIndex = Math.floor((period.startMs - 1) / BLOCK_DURATION_MS);
  const lastIndex = Math.floor((period.endMs - 1) / BLOCK_DURATION_MS);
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
