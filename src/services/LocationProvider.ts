import type { Position } from '@/geo/position';

export type LocationResult =
  { status: 'found'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationProvider {
  /** Asks for permission if it is undetermined, then waits for a fix. */
  requestPosition(): Promise<LocationResult>;
  /** Returns a recent fix without prompting, or null. */
  getLastKnownPosition(): Promise<Position | null>;
}
