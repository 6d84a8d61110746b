import { createBoundedCache } from './boundedCache';
import {
  computeAngleRad,
  CONSTITUENTS,
  LUNAR_NODE_LONGITUDE,
  RADIANS_PER_DEGREE,
  type NodalProfile,
} from './constituents';

/** One complex number for each constituent. */
export interface Phasors {
  readonly real: readonly number[];
  readonly imaginary: readonly number[];
}

interface NodalCorrection {
  readonly factor: number;
  readonly angleRad: number;
}

/** IHO series in the lunar node longitude N: f = Σ f[k] cos kN, and u = Σ u[k] sin kN degrees. */
const NODAL_SERIES = Object.entries({
  M2: { f: [1.0007, -0.0373, 0.0002], u: [0, -2.14] },
  K2: { f: [1.0246, 0.2863, 0.0083, -0.0015], u: [0, -17.74, 0.68, -0.04] },
  O1: { f: [1.0176, 0.1871, -0.0147], u: [0, 10.8, -1.34, 0.19] },
  K1: { f: [1.006, 0.115, -0.0088, 0.0006], u: [0, -8.86, 0.68, -0.07] },
  J1: { f: [1.1029, 0.1676, -0.017, 0.0016], u: [0, -12.94, 1.34, -0.19] },
  Mf: { f: [1.084, 0.415, 0.039], u: [0, -23.7, 2.7, -0.4] },
});

/** Covers the `rws` profile too, in which S2 takes a part of the factor of M2. */
const MIN_FACTOR_BOUND = 1.04;

const MAX_FUNDAMENTAL_FACTORS = Object.fromEntries(
  NODAL_SERIES.map(([name, { f }]) => [name, f.reduce((sum, value) => sum + Math.abs(value), 0)]),
);

/** An upper bound of each constituent's nodal factor at any date. */
export const MAX_NODAL_FACTORS = CONSTITUENTS.map(({ nodalTerms }) => {
  const product = nodalTerms.reduce(
    (bound, { fundamental, multiplier }) =>
      bound * MAX_FUNDAMENTAL_FACTORS[fundamental] ** Math.abs(multiplier),
    1,
  );
  return Math.max(MIN_FACTOR_BOUND, product);
});

const MAX_CACHED_INSTANT_COUNT = 256;
const getCachedPhasors = createBoundedCache<Phasors>(MAX_CACHED_INSTANT_COUNT);
const phasorsByProfile: Record<NodalProfile, Map<number, Phasors>> = {
  iho: new Map(),
  rws: new Map(),
};

/** Returns f·e^i(V+u) at `timeMs`. It is the same for every reference point, hence the cache. */
export function getEquilibriumPhasors(timeMs: number, profile: NodalProfile): Phasors {
  return getCachedPhasors(phasorsByProfile[profile], timeMs, () => computePhasors(timeMs, profile));
}

function computePhasors(timeMs: number, profile: NodalProfile): Phasors {
  const corrections = computeNodalCorrections(timeMs);
  const real: number[] = [];
  const imaginary: number[] = [];
  for (let index = 0; index < CONSTITUENTS.length; index++) {
    const constituent = CONSTITUENTS[index];
    const { nodalTerms, rwsNodalScale } = constituent;
    let factor = 1;
    let angleRad = computeAngleRad(constituent, timeMs);
    for (let termIndex = 0; termIndex < nodalTerms.length; termIndex++) {
      const { fundamental, multiplier } = nodalTerms[termIndex];
      const correction = corrections[fundamental];
      factor *= correction.factor ** Math.abs(multiplier);
      angleRad += multiplier * correction.angleRad;
    }
    if (profile === 'rws' && rwsNodalScale !== undefined) {
      // S2 has no nodal terms, so its scale applies to the factor of M2.
      const unscaledFactor = nodalTerms.length > 0 ? factor : corrections.M2.factor;
      factor = 1 + rwsNodalScale * (unscaledFactor - 1);
    }
    real[index] = factor * Math.cos(angleRad);
    imaginary[index] = factor * Math.sin(angleRad);
  }
  return { real, imaginary };
}

function computeNodalCorrections(timeMs: number): Record<string, NodalCorrection> {
  const nodeRad = computeAngleRad(LUNAR_NODE_LONGITUDE, timeMs);
  const corrections: Record<string, NodalCorrection> = {};
  for (const [fundamental, { f, u }] of NODAL_SERIES) {
    const angleDeg = u.reduce((sum, value, order) => sum + value * Math.sin(order * nodeRad), 0);
    corrections[fundamental] = {
      factor: f.reduce((sum, value, order) => sum + value * Math.cos(order * nodeRad), 0),
      angleRad: angleDeg * RADIANS_PER_DEGREE,
    };
  }
  return corrections;
}
