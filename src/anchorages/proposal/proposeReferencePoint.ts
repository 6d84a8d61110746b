import { computeDistanceNm, type Position } from '@/geo/position';
import type { TideCatalogue } from '@/tides/catalogue';
import type { ReferencePoint } from '@/tides/referencePointSchema';
import { MS_PER_MINUTE } from '@/time/durations';

import { findTidalBasin, isBehindDam } from './basins';

const MAX_DISTANCE_NM = 25;
/** A point competes with the nearest one up to this multiple of its distance, plus the slack. */
const CANDIDATE_DISTANCE_RATIO = 1.5;
const CANDIDATE_SLACK_NM = 0.5;
const MAX_CANDIDATE_COUNT = 4;
/** On a 4 m range, half an hour is 0.5 m of water at mid tide. */
const MAX_TIME_SPREAD_MS = 30 * MS_PER_MINUTE;

export interface PointCandidate {
  readonly point: ReferencePoint;
  readonly distanceNm: number;
  /** How much later its mean tide is than that of the earliest candidate. */
  readonly delayMs: number;
}

interface PointProposal {
  /** Only with `agreed` is the first candidate taken without asking. */
  readonly status: 'agreed' | 'ambiguous' | 'behindDam' | 'outOfRange';
  /** The near points on the same water, nearest first. */
  readonly candidates: readonly PointCandidate[];
}

export function proposeReferencePoint(position: Position, catalogue: TideCatalogue): PointProposal {
  if (isBehindDam(position)) return { status: 'behindDam', candidates: [] };
  const basin = findTidalBasin(position);
  const ranked = catalogue.points
    .map((point) => ({ point, distanceNm: computeDistanceNm(position, point) }))
    .filter(
      ({ point, distanceNm }) => distanceNm <= MAX_DISTANCE_NM && findTidalBasin(point) === basin,
    )
    .sort((first, second) => first.distanceNm - second.distanceNm);
  if (ranked.length === 0) return { status: 'outOfRange', candidates: [] };

  const maxDistanceNm = ranked[0].distanceNm * CANDIDATE_DISTANCE_RATIO + CANDIDATE_SLACK_NM;
  const nearest = ranked
    .filter(({ distanceNm }) => distanceNm <= maxDistanceNm)
    .slice(0, MAX_CANDIDATE_COUNT);
  const originsMs = nearest.map(({ point }) => catalogue.getModel(point.id)?.cycleOriginMs ?? NaN);
  const candidates = nearest.map((candidate, index) => ({
    ...candidate,
    delayMs: originsMs[index] - Math.min(...originsMs),
  }));
  const isAgreed = candidates.every(({ delayMs }) => delayMs <= MAX_TIME_SPREAD_MS);
  return { status: isAgreed ? 'agreed' : 'ambiguous', candidates };
}

/** Keeps `currentId` while it is still a candidate. Null means that the user must choose. */
export function selectProposedPointId(
  { status, candidates }: PointProposal,
  currentId: string | null,
): string | null {
  if (candidates.some(({ point }) => point.id === currentId)) return currentId;
  return status === 'agreed' ? candidates[0].point.id : null;
}
