import type { Position } from '@/geo/position';
import type { Interval } from '@/time/intervals';

import type { LowWaterAllowance } from '../../allowance';
import type { TideModel } from '../../tideModel';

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
  readonly model: TideModel;
  /** Lowers the curve while it applies. Tide tables pass null. */
  readonly allowance: LowWaterAllowance | null;
  readonly cursor: CurveCursorState | null;
  /** Without it the curve is an image. */
  readonly onScrub?: (timeMs: number) => void;
  readonly accessibilityLabel: string;
}

export interface CurveWindow extends Interval {
  readonly isApproximate: boolean;
  /** A single locking, labelled only with `endMs`. */
  readonly isInstant: boolean;
}

export interface CurveAccess {
  /** Sorted, whole windows that overlap the period. */
  readonly windows: readonly CurveWindow[];
  /** Null draws no line. */
  readonly requiredHeightM: number | null;
}
