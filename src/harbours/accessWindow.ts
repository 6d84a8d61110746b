import type { Interval } from '@/time/intervals';

import type { NoTimesReason } from './harbour';

export type WindowBasis = 'calendar' | 'level' | 'rule';

/**
 * A whole window, in whole minutes. `startMs` is -Infinity and `endMs` is Infinity where the
 * harbour stays open for at least a day beyond the period that was asked for.
 */
export interface AccessWindow extends Interval {
  readonly basis: WindowBasis;
  /** A single locking at `endMs`. The window is the last minutes in which to be there. */
  readonly isLocking: boolean;
  /** The best clearance is under 0.10 m beyond the margin. */
  readonly isMarginal: boolean;
  /** The depth makes the window shorter than the opening of the lock or gate. */
  readonly isDepthLimited: boolean;
}

export type ClosedReason =
  | 'draught'
  | 'depth'
  | 'neaps'
  | 'tide'
  | 'betweenLockings'
  | 'levelBand'
  | 'serviceHours'
  | 'darkness'
  | 'closure'
  | 'calendar'
  | 'closedAllDay';

export type AccessState =
  | { readonly status: 'open'; readonly window: AccessWindow }
  | {
      readonly status: 'closed';
      readonly reason: ClosedReason;
      /** Null when none starts within the days searched, or before times cease to be known. */
      readonly nextWindow: AccessWindow | null;
    }
  /** `onRequest` has windows, but only for a boat that gave notice, so it never reads as open. */
  | { readonly status: 'noTimes'; readonly reason: NoTimesReason | 'onRequest' };

/** More than 24 hours with no access after `lastWindow`. */
export interface NeapingGap {
  readonly lastWindow: AccessWindow;
  /** Null when there is none within a year, or before times cease to be known. */
  readonly nextWindow: AccessWindow | null;
}

/** What the boat needs. `Boat` and a draught choice reduce to this. */
export interface BoatClearance {
  readonly draughtM: number;
  readonly marginM: number;
}
