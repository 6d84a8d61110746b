/** Paths are in metres. The origin is on the waterline above the keel, and the bow points to +x. */

export const SECTION_POINTS_PER_METRE = 27;

export const BOAT_EXTENT_M = { stern: 3.6, bow: 3.95, bowHeight: 0.88, mastHeight: 9 } as const;

export const BOAT_PATHS = {
  topsides: 'M-3.6-.56Q0-.56 3.95-.88Q3.8-.36 3.45.03L-3.42.01Z',
  bootStripe: 'M-3.47-.13H3.57',
  underbody: 'M3.45.03C2.4.32 1.2.46 0 .46C-1.3.46-2.4.28-3.42.01Z',
  coachroof: 'M-1.6-.56L-1.46-1.04Q-.2-1.12 .9-1.04Q1.6-.96 2.3-.72Z',
  portlights: 'M-1.1-.84H-.35M-.1-.85H.85',
  boom: 'M.7-1.46H-2.85',
  mainsail: 'M.58-8.85L.3-8.8C-1.1-6.66-2.3-3.96-2.8-1.6L.58-1.6Z',
  battens: 'M-2.2-3.24L-1.2-3.16M-1.56-4.95L-.56-4.87M-.78-6.66L.22-6.58',
  jib: 'M.9-8.15L3.74-1.08Q2.4-1.02 1.02-1.36Q1.42-4.68 .9-8.15Z',
  stowedSail: 'M.62-1.5V-1.9Q-.6-1.66-2.5-1.66L-2.58-1.5Z',
  forestay: 'M.72-8.5L3.88-.88',
  backstay: 'M.68-8.9L-3.56-.58',
} as const;

const UNDERBODY_DEPTH_M = 0.46;
/** The keel and rudder paths are drawn for this draught. */
const REFERENCE_DRAUGHT_M = 1.5;
/** The largest share of the draught that the underbody may take, so that a keel stays visible. */
const MAX_UNDERBODY_SHARE = 0.6;

/** Vertical scale of the underbody, below 1 for a shallow boat. */
export function computeUnderbodyScale(draughtM: number): number {
  return Math.min(1, (draughtM * MAX_UNDERBODY_SHARE) / UNDERBODY_DEPTH_M);
}

/** Keel and rudder. The keel's tip is exactly `draughtM` below the waterline. */
export function buildAppendagePath(draughtM: number): string {
  const underbodyScale = computeUnderbodyScale(draughtM);
  const rootDepthM = UNDERBODY_DEPTH_M * underbodyScale;
  const keelScale = (draughtM - rootDepthM) / (REFERENCE_DRAUGHT_M - UNDERBODY_DEPTH_M);
  const getKeelY = (y: number): number => rootDepthM + (y - UNDERBODY_DEPTH_M) * keelScale;
  const rudderY = Math.min(0.68 * draughtM, 0.5 * draughtM + 0.27);
  return [
    `M1.15 ${0.36 * underbodyScale}Q.86 ${rootDepthM} .74 ${getKeelY(0.7)}L.3 ${getKeelY(1.38)}`,
    `Q.24 ${draughtM} .08 ${draughtM}H-.66Q-.76 ${draughtM} -.74 ${getKeelY(1.4)}`,
    `L-.56 ${getKeelY(0.66)}Q-.54 ${rootDepthM} -.76 ${0.4 * underbodyScale}Z`,
    `M-2.46 ${0.16 * underbodyScale}L-2.78 ${rudderY}Q-2.92 ${rudderY + 0.08} -3.04 ${rudderY}`,
    'L-2.98 .04Z',
  ].join('');
}
