import { z } from 'zod';

import { computeDistanceNm, type Position } from '@/geo/position';
import { roundDecimal } from '@/i18n/lengthUnits';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { isLocalDate } from '@/time/localDate';

export const SPEED_RANGE_KN = { min: 1, max: 30 } as const;
export const DISTANCE_RANGE_NM = { min: 0.1, max: 999 } as const;

export const planSchema = z.object({
  fromId: z.string().nullable(),
  toId: z.string().nullable(),
  /** Null follows today's date. */
  date: z.string().refine(isLocalDate).nullable(),
  /** Null until the user enters it: the straight line would give an arrival that is too early. */
  distanceNm: z.number().min(DISTANCE_RANGE_NM.min).max(DISTANCE_RANGE_NM.max).nullable(),
  speedKn: z.number().min(SPEED_RANGE_KN.min).max(SPEED_RANGE_KN.max),
});

export type Plan = z.infer<typeof planSchema>;

export const EMPTY_PLAN: Plan = {
  fromId: null,
  toId: null,
  date: null,
  distanceNm: null,
  speedKn: 5,
};

/** The distance belongs to a pair of harbours, so it is kept only for the same pair. */
export function changeHarbours(plan: Plan, fromId: string | null, toId: string | null): Plan {
  const isSamePair =
    (fromId === plan.fromId && toId === plan.toId) ||
    (fromId === plan.toId && toId === plan.fromId);
  return {
    ...plan,
    fromId,
    toId: toId === fromId ? null : toId,
    distanceNm: isSamePair ? plan.distanceNm : null,
  };
}

/** Choosing the harbour at the other end swaps the two. */
export function selectEnd(plan: Plan, end: 'from' | 'to', harbourId: string): Plan {
  const { fromId, toId } = plan;
  return end === 'from'
    ? changeHarbours(plan, harbourId, harbourId === toId ? fromId : toId)
    : changeHarbours(plan, harbourId === fromId ? toId : fromId, harbourId);
}

/** Rounded up to the minute. */
export function computeDurationMs(distanceNm: number, speedKn: number): number {
  return roundDecimal((distanceNm / speedKn) * MINUTES_PER_HOUR, 0, 'up') * MS_PER_MINUTE;
}

/** The straight line, which no route can beat. */
export function computeMinDistanceNm(from: Position, to: Position): number {
  return Math.max(DISTANCE_RANGE_NM.min, roundDecimal(computeDistanceNm(from, to), 1, 'down'));
}
