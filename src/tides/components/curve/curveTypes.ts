import type { Position } from '@/geo/position';
import type { Interval } from '@/time/intervals';

export interface CurveCursorState {
  readonly timeMs: number;
  /** The capsule's text. */
  readonly label: string;
}

export interface CurveProps {
  readonly width: number;
  readonly height?: number;
  readonly period: Interval;
  readonly timeZone: string;
  /** Gives the hours of darkness. */
  readonly position: Position;
  /** The static layers are redrawn when the identity of this function changes. */
  readonly getHeightM: (timeMs: number) => number;
  readonly cursor: CurveCursorState | null;
  /** Without it the curve is an image. */
  readonly onScrub?: (timeMs: number) => void;
  readonly accessibilityLabel: string;
}

export interface CurveExtreme {
  readonly timeMs: number;
  readonly heightM: number;
  readonly isHighWater: boolean;
}

export interface CurveWindow extends Interval {
  readonly isApproximate?: boolean;
}

export interface CurveAccess {
  /** Sorted, whole windows that overlap the period. */
  readonly windows: readonly CurveWindow[];
  /** Null where no level is on record. */
  readonly requiredHeightM: number | null;
}
