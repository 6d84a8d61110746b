import { BOAT_EXTENT_M, SECTION_POINTS_PER_METRE } from '@/ui/drawings/boatShape';
import { clamp } from '@/ui/drawings/labelLayout';

import type { BoatClearance } from '../accessWindow';

/** All values are points, except the scale. */
interface CrossSectionLayout {
  readonly pointsPerMetre: number;
  readonly boatX: number;
  readonly waterlineY: number;
  /** The top of the sill or bottom. */
  readonly levelY: number;
  /** The waterline at which the boat has its draught and margin. */
  readonly requiredY: number;
  readonly dimensionX: number;
}

export const CROSS_SECTION_HEIGHT = 196;
/** The heading is above this line. */
export const DIMENSION_TOP_Y = 62;

const LABEL_COLUMN_WIDTH = 112;
const BOAT_INSET = 12;
const PASSING_LEVEL_Y = CROSS_SECTION_HEIGHT - 32;
/** Limits for a waiting boat: the top of the shortfall, the highest water, the lowest level. */
const WAITING_TOP_Y = 72;
const WAITING_WATERLINE_Y = 100;
const WAITING_LEVEL_Y = CROSS_SECTION_HEIGHT - 32;
const WAITING_KEEL_Y = CROSS_SECTION_HEIGHT - 18;
/** The view zooms out for this much more than the boat needs. Beyond, depths are not to scale. */
const MAX_PASSING_EXCESS_M = 3.5;
const MAX_WAITING_EXCESS_M = 1.5;

/** The boat over the sill. `depthM` is at least the draught plus the margin. */
export function computePassingLayout(
  width: number,
  { draughtM, marginM }: BoatClearance,
  depthM: number,
): CrossSectionLayout {
  const span = PASSING_LEVEL_Y - DIMENSION_TOP_Y;
  const pointsPerMetre = Math.min(
    getMaxScale(width),
    span / Math.min(depthM, draughtM + marginM + MAX_PASSING_EXCESS_M),
  );
  const dimensionX = width - LABEL_COLUMN_WIDTH;
  return {
    pointsPerMetre,
    dimensionX,
    boatX: (dimensionX + BOAT_INSET) / 2,
    waterlineY: PASSING_LEVEL_Y - Math.min(depthM * pointsPerMetre, span),
    levelY: PASSING_LEVEL_Y,
    requiredY: PASSING_LEVEL_Y - (draughtM + marginM) * pointsPerMetre,
  };
}

/** The boat beside the sill. `depthM` is negative when the sill is dry. */
export function computeWaitingLayout(
  width: number,
  { draughtM, marginM }: BoatClearance,
  depthM: number,
): CrossSectionLayout {
  const requiredM = draughtM + marginM;
  const shortfallM = Math.max(requiredM - depthM, 0);
  const span = WAITING_KEEL_Y - WAITING_TOP_Y;
  const maxDepth = WAITING_LEVEL_Y - WAITING_WATERLINE_Y;
  const pointsPerMetre = Math.min(
    getMaxScale(width),
    span / (draughtM + clamp(shortfallM, requiredM, requiredM + MAX_WAITING_EXCESS_M)),
    maxDepth / clamp(depthM, requiredM, requiredM + MAX_WAITING_EXCESS_M),
  );
  // The level stays as low as the highest water, which leaves room for the label above it.
  const topY = Math.max(WAITING_TOP_Y, WAITING_WATERLINE_Y - requiredM * pointsPerMetre);
  const maxShortfall = WAITING_KEEL_Y - draughtM * pointsPerMetre - topY;
  const shortfall = Math.min(shortfallM * pointsPerMetre, maxShortfall);
  const waterlineY = Math.max(topY + shortfall, WAITING_WATERLINE_Y);
  const requiredY = waterlineY - shortfall;
  return {
    pointsPerMetre,
    dimensionX: width - LABEL_COLUMN_WIDTH,
    boatX: BOAT_INSET + BOAT_EXTENT_M.stern * pointsPerMetre,
    waterlineY,
    levelY: requiredY + Math.min(Math.max(requiredM, depthM) * pointsPerMetre, maxDepth),
    requiredY,
  };
}

/** The standard scale, or less where the boat would reach the labels. */
function getMaxScale(width: number): number {
  const boatLengthM = BOAT_EXTENT_M.stern + BOAT_EXTENT_M.bow;
  return Math.min(
    SECTION_POINTS_PER_METRE,
    (width - LABEL_COLUMN_WIDTH - 3 * BOAT_INSET) / boatLengthM,
  );
}
