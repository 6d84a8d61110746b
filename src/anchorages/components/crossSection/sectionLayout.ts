import { BOAT_EXTENT_M, SECTION_POINTS_PER_METRE } from '@/ui/drawings/boatShape';

/** All values are points. */
export interface SectionLayout {
  readonly width: number;
  readonly pointsPerMetre: number;
  readonly boatX: number;
  /** The boat's own waterline, which is above `surfaceY` while it is aground. */
  readonly waterlineY: number;
  readonly keelY: number;
  readonly surfaceY: number;
  readonly sternX: number;
  readonly dimensionX: number;
}

export const SECTION_HEIGHT = 240;
export const SEABED_Y = 200;

/** Deeper water is not drawn to scale, so that the boat stays below the time controls. */
const MIN_SURFACE_Y = 98;
const MAX_DRAUGHT_HEIGHT = 58;
const BOW_MARGIN_SHARE = 0.14;
/** The room to the right of the stern for a dimension line and its labels. */
const DIMENSIONS_WIDTH = 118;
const DIMENSION_GAP = 16;

export function computeSectionLayout(
  width: number,
  draughtM: number,
  depthM: number,
): SectionLayout {
  const bowX = BOW_MARGIN_SHARE * width;
  const maxBoatLength = width - bowX - DIMENSIONS_WIDTH;
  const pointsPerMetre = Math.min(
    SECTION_POINTS_PER_METRE,
    maxBoatLength / (BOAT_EXTENT_M.bow + BOAT_EXTENT_M.stern),
    MAX_DRAUGHT_HEIGHT / draughtM,
  );
  const draughtHeight = draughtM * pointsPerMetre;
  const surfaceY = Math.max(SEABED_Y - depthM * pointsPerMetre, MIN_SURFACE_Y);
  const waterlineY = Math.min(surfaceY, SEABED_Y - draughtHeight);
  const boatX = bowX + maxBoatLength / 2;
  const sternX = boatX + BOAT_EXTENT_M.stern * pointsPerMetre;
  return {
    width,
    pointsPerMetre,
    boatX,
    waterlineY,
    keelY: waterlineY + draughtHeight,
    surfaceY,
    sternX,
    dimensionX: sternX + DIMENSION_GAP,
  };
}
