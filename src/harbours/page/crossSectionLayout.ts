import { BOAT_EXTENT_M, SECTION_POINTS_PER_METRE } from '@/ui/drawings/boatShape';
import { clamp } from '@/ui/drawings/labelLayout';

import type { BoatClearance } from '../accessWindow';

/** All values are points, except the scale. */
export interface CrossSectionLayout {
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
/** The view zooms out to this scale. Larger depths are then drawn shorter than they are. */
const MIN_POINTS_PER_METRE = 18;

/** The boat over the sill. `depthM` is at least the draught plus the margin. */
export function computePassingLayout(
  width: number,
  { draughtM, marginM }: BoatClearance,
  depthM: number,
): CrossSectionLayout {
  const span = PASSING_LEVEL_Y - DIMENSION_TOP_Y;
  const pointsPerMetre = chooseScale(width, span, depthM, draughtM + marginM);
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
    chooseScale(width, span, shortfallM + draughtM, requiredM + draughtM),
    chooseScale(width, maxDepth, Math.max(depthM, requiredM), requiredM),
  );
  const shortfall = Math.min(shortfallM * pointsPerMetre, span - draughtM * pointsPerMetre);
  const waterlineY = Math.max(WAITING_TOP_Y + shortfall, WAITING_WATERLINE_Y);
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

/** Fits `contentM` into `span` where the minimum scale allows, and `essentialM` always. */
function chooseScale(width: number, span: number, contentM: number, essentialM: number): number {
  const boatLengthM = BOAT_EXTENT_M.stern + BOAT_EXTENT_M.bow;
  return Math.min(
    clamp(span / contentM, MIN_POINTS_PER_METRE, SECTION_POINTS_PER_METRE),
    span / essentialM,
    (width - LABEL_COLUMN_WIDTH - 3 * BOAT_INSET) / boatLengthM,
  );
}
