import { MS_PER_MINUTE } from '@/time/durations';
import { getDurationMs, type Interval } from '@/time/intervals';

export interface CurveGeometryOptions {
  readonly width: number;
  readonly height: number;
  /** The y of the highest and of the lowest plotted level. */
  readonly plotTop: number;
  readonly plotBottom: number;
  readonly period: Interval;
  readonly getHeightM: (timeMs: number) => number;
  /** Levels that the vertical scale must include besides the tide. */
  readonly includedHeightsM: readonly number[];
}

export interface CurveGeometry extends Omit<CurveGeometryOptions, 'includedHeightsM'> {
  readonly outlinePath: string;
  /** The outline closed along the bottom edge. */
  readonly areaPath: string;
  readonly getX: (timeMs: number) => number;
  readonly getY: (heightM: number) => number;
  /** The smallest and largest y of the outline between two x positions. */
  readonly getOutlineExtent: (left: number, right: number) => { top: number; bottom: number };
}

const SAMPLE_STEP_MS = 10 * MS_PER_MINUTE;
/** Keeps a tide of a few centimetres from filling the plot. */
const MIN_PLOT_RANGE_M = 1;

export function createCurveGeometry(options: CurveGeometryOptions): CurveGeometry {
  const { width, height, plotTop, plotBottom, period, getHeightM, includedHeightsM } = options;
  const stepCount = Math.ceil(getDurationMs(period) / SAMPLE_STEP_MS);
  const stepWidth = width / stepCount;
  const heightsM = Array.from({ length: stepCount + 1 }, (_, index) =>
    getHeightM(period.startMs + (index * getDurationMs(period)) / stepCount),
  );
  const minHeightM = Math.min(...heightsM, ...includedHeightsM);
  const rangeM = Math.max(
    Math.max(...heightsM, ...includedHeightsM) - minHeightM,
    MIN_PLOT_RANGE_M,
  );

  function getY(heightM: number): number {
    return plotBottom - ((heightM - minHeightM) / rangeM) * (plotBottom - plotTop);
  }

  const outlineYs = heightsM.map(getY);
  const outlinePath = `M${outlineYs
    .map((y, index) => `${(index * stepWidth).toFixed(1)} ${y.toFixed(1)}`)
    .join('L')}`;

  return {
    ...options,
    outlinePath,
    areaPath: `${outlinePath}V${height}H0Z`,
    getY,
    getX: (timeMs) => ((timeMs - period.startMs) / getDurationMs(period)) * width,
    getOutlineExtent(left, right) {
      const firstIndex = Math.max(Math.floor(left / stepWidth), 0);
      const ys = outlineYs.slice(firstIndex, Math.ceil(right / stepWidth) + 1);
      return { top: Math.min(...ys), bottom: Math.max(...ys) };
    },
  };
}
