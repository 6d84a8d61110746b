import type { Interval } from '@/time/intervals';

/** What a bell stands beside. The user then chooses one of the target's events. */
export type AlertTarget =
  | { readonly kind: 'harbour'; readonly harbourId: string; readonly window: Interval }
  | { readonly kind: 'anchorage'; readonly anchorageId: string }
  | {
      readonly kind: 'passage';
      readonly fromHarbourId: string;
      readonly toHarbourId: string;
      readonly durationMs: number;
      /** One result of `findDepartureIntervals`. */
      readonly departure: Interval;
    };
