import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';
import { getDurationMs, type Interval } from '@/time/intervals';
import type { Colors } from '@/ui/theme/colors';

import { listOpenSpans, type WidgetRow } from './widgetEntry';

export interface Size {
  readonly width: number;
  readonly height: number;
}

const CURVE_DURATION_MS = 13 * MS_PER_HOUR;
const SAMPLE_STEP_MS = 15 * MS_PER_MINUTE;
/** How far the middle of the drawing may be from the present. */
const MAX_SHIFT_MS = 4 * MS_PER_HOUR;
/** Room for the cursor at the highest and lowest levels. */
const INSET = 8;

/**
 * Returns an SVG document of the tide around the row's window, for the Android widget and the
 * preview. Green comes from the open spans, never from the drawn curve.
 */
export function drawCurve(row: WidgetRow, size: Size, colors: Colors): string {
  const { width, height } = size;
  const { hourlyLevels, requiredLevel } = row.harbour;
  if (hourlyLevels.length === 0) return wrapSvg(size, []);

  const period = getCurvePeriod(row);
  const levels = listSampleTimes(period).map((timeMs) => interpolateLevel(row, timeMs));
  if (requiredLevel !== null) levels.push(requiredLevel);
  const minLevel = Math.min(...levels);
  const levelRange = Math.max(1, Math.max(...levels) - minLevel);
  const getX = (timeMs: number): number => (width * (timeMs - period.startMs)) / CURVE_DURATION_MS;
  const getY = (level: number): number =>
    INSET + (height - 2 * INSET) * (1 - (level - minLevel) / levelRange);

  /** The area between the curve and `bottomY`, where the curve is the higher. */
  function drawArea(interval: Interval, bottomY: number, fill: string): string {
    const points = listSampleTimes(interval).map((timeMs) => {
      const y = Math.min(bottomY, getY(interpolateLevel(row, timeMs)));
      return `${getX(timeMs).toFixed(1)},${y.toFixed(1)}`;
    });
    const corners = `${getX(interval.endMs)},${bottomY} ${getX(interval.startMs)},${bottomY}`;
    return `<polygon points="${points.join(' ')} ${corners}" fill="${fill}"/>`;
  }

  const requiredY = requiredLevel === null ? null : getY(requiredLevel);
  const [topColor, bottomColor] = colors.waterGradient;
  return wrapSvg(size, [
    `<defs><linearGradient id="widgetWater" x1="0" y1="0" x2="0" y2="1"><stop offset="0" stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient></defs>`,
    drawArea(period, height, 'url(#widgetWater)'),
    ...listOpenSpans(row, period).map((span) =>
      drawArea(span, requiredY ?? height, colors.openHighlight),
    ),
    requiredY === null
      ? ''
      : `<path d="M0 ${requiredY}H${width}" stroke="${colors.textPrimary}" stroke-dasharray="4 3"/>`,
    `<circle cx="${getX(row.timeMs)}" cy="${getY(interpolateLevel(row, row.timeMs))}" r="5.25" fill="${colors.surface}" stroke="${colors.textPrimary}" stroke-width="2.5"/>`,
  ]);
}

export function wrapSvg({ width, height }: Size, elements: readonly string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}

function getCurvePeriod({ phrase, span, timeMs }: WidgetRow): Interval {
  const focusMs = phrase.status === 'open' ? (span.startMs + span.endMs) / 2 : span.endMs;
  const middleMs = Math.min(Math.max(focusMs, timeMs - MAX_SHIFT_MS), timeMs + MAX_SHIFT_MS);
  return { startMs: middleMs - CURVE_DURATION_MS / 2, endMs: middleMs + CURVE_DURATION_MS / 2 };
}

function listSampleTimes(interval: Interval): number[] {
  const stepCount = Math.ceil(getDurationMs(interval) / SAMPLE_STEP_MS);
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) =>
    Math.min(interval.endMs, interval.startMs + stepIndex * SAMPLE_STEP_MS),
  );
}

/** Catmull-Rom interpolation of the hourly levels. */
function interpolateLevel({ harbour, snapshot }: WidgetRow, timeMs: number): number {
  const levels = harbour.hourlyLevels;
  const hour = (timeMs - snapshot.startMs) / MS_PER_HOUR;
  const index = Math.floor(hour);
  const [before, start, end, after] = [-1, 0, 1, 2].map(
    (offset) => levels[Math.min(Math.max(index + offset, 0), levels.length - 1)],
  );
  const fraction = hour - index;
  const rise = end - start;
  const startBend = (end - before) / 2 - rise;
  const endBend = (after - start) / 2 - rise;
  const bend = (1 - fraction) * startBend - fraction * endBend;
  return start + fraction * (rise + (1 - fraction) * bend);
}
