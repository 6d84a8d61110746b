import { MS_PER_MINUTE } from '@/time/durations';
import { getDurationMs, type Interval } from '@/time/intervals';
import { clamp } from '@/ui/drawings/labelLayout';

import { sampleReducedCurve } from '../../allowance';
import type { CurveProps } from './curveTypes';

interface CurveBounds {
  readonly width: number;
  readonly height: number;
  /** The y of the highest plotted level. */
  readonly plotTop: number;
  readonly period: Interval;
}

interface CurveGeometryOptions extends CurveBounds, Pick<CurveProps, 'model' | 'allowance'> {
  /** The y of the lowest plotted level. */
  readonly plotBottom: number;
  /** Levels that the vertical scale must include besides the tide. */
  readonly includedHeightsM: readonly number[];
  /** The curve is flat at this level while the tide is lower. */
  readonly floorHeightM?: number;
}

export interface CurveGeometry extends CurveBounds {
  readonly outlinePath: string;
  /** The outline closed along the bottom edge. */
  readonly areaPath: string;
  readonly getX: (timeMs: number) => number;
  readonly getY: (heightM: number) => number;
  readonly getOutlineY: (timeMs: number) => number;
  /** The smallest and largest y of the outline between two x positions. */
  readonly getOutlineExtent: (left: number, right: number) => { top: number; bottom: number };
}

/** Divides a day of 23, 24 or 25 hours evenly. */
const SAMPLE_STEP_MS = 10 * MS_PER_MINUTE;
/** Keeps a tide of a few centimetres from filling the plot. */
const MIN_PLOT_RANGE_M = 1;

export function createCurveGeometry(options: CurveGeometryOptions): CurveGeometry {
  const { width, height, plotTop, plotBottom, period, floorHeightM = -Infinity } = options;
  const samples = sampleReducedCurve(options.model, period, SAMPLE_STEP_MS, options.allowance);
  const heightsM = samples.map((sample) => Math.max(sample.heightM, floorHeightM));
  const minHeightM = Math.min(...heightsM, ...options.includedHeightsM);
  const maxHeightM = Math.max(...heightsM, ...options.includedHeightsM);
  const pointsPerMetre =
    (plotBottom - plotTop) / Math.max(maxHeightM - minHeightM, MIN_PLOT_RANGE_M);
  const getX = (timeMs: number): number =>
    ((timeMs - period.startMs) / getDurationMs(period)) * width;
  const getY = (heightM: number): number => plotBottom - (heightM - minHeightM) * pointsPerMetre;
  const stepWidth = getX(period.startMs + SAMPLE_STEP_MS);
  const outlineYs = heightsM.map(getY);
  const outlinePath = `M${samples
    .map(({ timeMs }, index) => `${getX(timeMs).toFixed(1)} ${outlineYs[index].toFixed(1)}`)
    .join('L')}`;

  return {
    width,
    height,
    plotTop,
    period,
    outlinePath,
    areaPath: `${outlinePath}V${height}H0Z`,
    getX,
    getY,
    getOutlineY(timeMs) {
      const position = (timeMs - period.startMs) / SAMPLE_STEP_MS;
      const index = clamp(Math.floor(position), 0, outlineYs.length - 2);
      return outlineYs[index] + (outlineYs[index + 1] - outlineYs[index]) * (position - index);
    },
    getOutlineExtent(left, right) {
      const firstIndex = Math.max(Math.floor(left / stepWidth), 0);
      const ys = outlineYs.slice(firstIndex, Math.ceil(right / stepWidth) + 1);
      return { top: Math.min(...ys), bottom: Math.max(...ys) };
    },
  };
}
