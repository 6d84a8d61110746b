import { MS_PER_HOUR } from '@/time/durations';

import definitions from '../../../data/constituents.json';

/** `rws` reduces some nodal factors, as Rijkswaterstaat does for Dutch waters. */
export const NODAL_PROFILES = ['iho', 'rws'] as const;
export type NodalProfile = (typeof NODAL_PROFILES)[number];

export const RADIANS_PER_DEGREE = Math.PI / 180;
const J2000_MS = Date.UTC(2000, 0, 1, 12);
const MS_PER_CENTURY = 876_600 * MS_PER_HOUR;

/** An angle that grows linearly with time. */
interface LinearAngle {
  readonly radiansAtJ2000: number;
  readonly radiansPerMs: number;
}

interface Constituent extends LinearAngle {
  readonly name: string;
  readonly nodalTerms: readonly { readonly fundamental: string; readonly multiplier: number }[];
  readonly rwsNodalScale: number | undefined;
}

function createLinearAngle(degreesAtJ2000: number, degreesPerCentury: number): LinearAngle {
  return {
    radiansAtJ2000: degreesAtJ2000 * RADIANS_PER_DEGREE,
    radiansPerMs: (degreesPerCentury * RADIANS_PER_DEGREE) / MS_PER_CENTURY,
  };
}

function combineAngles(angles: LinearAngle[], multipliers: number[]): LinearAngle {
  const sumField = (field: keyof LinearAngle): number =>
    angles.reduce((sum, angle, index) => sum + multipliers[index] * angle[field], 0);
  return { radiansAtJ2000: sumField('radiansAtJ2000'), radiansPerMs: sumField('radiansPerMs') };
}

const SOLAR_HOUR_ANGLE = createLinearAngle(0, 15 * 876_600);
const MOON_LONGITUDE = createLinearAngle(218.3164477, 481267.88123421);
const SUN_LONGITUDE = createLinearAngle(280.46646, 36000.76983);
export const LUNAR_NODE_LONGITUDE = createLinearAngle(125.04452, -1934.136261);

/** In the order of the Doodson numbers: tau, s, h, p, N' and p1. */
const DOODSON_ARGUMENTS = [
  combineAngles([SOLAR_HOUR_ANGLE, SUN_LONGITUDE, MOON_LONGITUDE], [1, 1, -1]),
  MOON_LONGITUDE,
  SUN_LONGITUDE,
  createLinearAngle(83.3532465, 4069.0137287),
  combineAngles([LUNAR_NODE_LONGITUDE], [-1]),
  createLinearAngle(282.93735, 1.71946),
];

export const CONSTITUENTS: readonly Constituent[] = definitions.map((definition) => {
  const { radiansAtJ2000, radiansPerMs } = combineAngles(DOODSON_ARGUMENTS, definition.doodson);
  return {
    name: definition.name,
    radiansAtJ2000: radiansAtJ2000 + definition.phaseOffsetDeg * RADIANS_PER_DEGREE,
    radiansPerMs,
    nodalTerms: definition.nodalTerms,
    rwsNodalScale: definition.rwsNodalScale,
  };
});

export const CONSTITUENT_COUNT = CONSTITUENTS.length;
export const M2_INDEX = CONSTITUENTS.findIndex(({ name }) => name === 'M2');

export function computeAngleRad(angle: LinearAngle, timeMs: number): number {
  return angle.radiansAtJ2000 + angle.radiansPerMs * (timeMs - J2000_MS);
}

/** The inverse of `computeAngleRad`. */
export function computeTimeOfAngle(angle: LinearAngle, angleRad: number): number {
  return J2000_MS + (angleRad - angle.radiansAtJ2000) / angle.radiansPerMs;
}
