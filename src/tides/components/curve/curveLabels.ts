import {
  clamp,
  estimateTextWidth,
  hasBoxOverlap,
  spreadLabels,
  type Box,
} from '@/ui/drawings/labelLayout';
import type { ColorName } from '@/ui/theme/colors';
import type { FontWeight } from '@/ui/theme/typography';

import type { CurveGeometry } from './curveGeometry';
import type { CurveWindow } from './curveTypes';

export interface LabelLine {
  readonly text: string;
  readonly size: number;
  readonly weight: FontWeight;
  readonly color: ColorName;
}

/** Centred lines of text and the box that they occupy. */
export interface CurveLabel extends Box {
  readonly lines: readonly LabelLine[];
}

export const LINE_SPACING = 2;
const EDGE_INSET = 6;
const LABEL_GAP = 8;
/** Distance kept from the outline, which clears the crossing dots and the cursor's dot. */
const OUTLINE_CLEARANCE = 8;
const SEARCH_STEP = 6;

export function getLinesHeight(lines: readonly LabelLine[]): number {
  return lines.reduce((height, line) => height + line.size + LINE_SPACING, 0);
}

/** Centres the lines on `x`, moved inwards where they would be clipped. */
export function createLabel(
  geometry: CurveGeometry,
  lines: readonly LabelLine[],
  x: number,
  top: number,
): CurveLabel {
  const width = getLinesWidth(lines);
  const left = clamp(x - width / 2, EDGE_INSET, geometry.width - EDGE_INSET - width);
  return { lines, left, right: left + width, top, bottom: top + getLinesHeight(lines) };
}

/** Keeps each label that overlaps no earlier one. */
export function removeCollidingLabels(labels: readonly CurveLabel[]): CurveLabel[] {
  const keptLabels: CurveLabel[] = [];
  for (const label of labels) {
    if (!keptLabels.some((kept) => hasBoxOverlap(kept, label))) keptLabels.push(label);
  }
  return keptLabels;
}

/**
 * Labels a horizontal line with the first of `wordings` (lists of lines) that fits: in the sky
 * above it, or in the water on `waterSide` of it. Returns no label where none fits.
 */
export function placeLevelLabel(
  geometry: CurveGeometry,
  wordings: readonly (readonly string[])[],
  lineY: number,
  waterSide: 'above' | 'below',
  obstacles: readonly Box[] = [],
): CurveLabel[] {
  for (const texts of wordings) {
    for (const isInWater of [false, true]) {
      const color = isInWater ? 'onWater' : 'textPrimary';
      const lines = texts.map((text): LabelLine => ({ text, size: 13, weight: 'semibold', color }));
      const isBelow = isInWater && waterSide === 'below';
      const top = isBelow ? lineY + 3 : lineY - 4 - getLinesHeight(lines);
      const label = findFreePosition(geometry, lines, top, (candidate) => {
        const outline = geometry.getOutlineExtent(
          candidate.left - OUTLINE_CLEARANCE / 2,
          candidate.right + OUTLINE_CLEARANCE / 2,
        );
        const isClear = isInWater ? outline.bottom <= top : outline.top >= lineY;
        return isClear && !obstacles.some((obstacle) => hasBoxOverlap(obstacle, candidate));
      });
      if (label) return [label];
    }
  }
  return [];
}

/** One row of opening and closing times. It is empty when the times cannot all fit. */
export function placeWindowLabels(
  geometry: CurveGeometry,
  windows: readonly CurveWindow[],
  top: number,
  formatTime: (timeMs: number) => string,
): CurveLabel[] {
  const { period, width } = geometry;
  const entries = windows.flatMap((window) =>
    (window.isInstant ? [window.endMs] : [window.startMs, window.endMs])
      .filter((timeMs) => timeMs >= period.startMs && timeMs <= period.endMs)
      .map((timeMs) => ({ timeMs, text: (window.isApproximate ? '≈' : '') + formatTime(timeMs) })),
  );
  for (const size of [15, 13]) {
    const spans = entries.map(({ timeMs, text }) => ({
      centre: geometry.getX(timeMs),
      size: estimateTextWidth(text, size) + LABEL_GAP,
    }));
    if (spans.reduce((total, span) => total + span.size, 0) > width - 2 * EDGE_INSET) continue;
    return spreadLabels(spans, EDGE_INSET, width - EDGE_INSET).map((x, index) => {
      const line = { text: entries[index].text, size, weight: 'bold', color: 'onWater' } as const;
      return createLabel(geometry, [line], x, top);
    });
  }
  return [];
}

/** Returns the middle of the longest run of positions that `isFree` accepts. */
function findFreePosition(
  geometry: CurveGeometry,
  lines: readonly LabelLine[],
  top: number,
  isFree: (label: CurveLabel) => boolean,
): CurveLabel | null {
  const firstLabel = createLabel(geometry, lines, 0, top);
  let longestRun: CurveLabel[] = [];
  let run: CurveLabel[] = [];
  for (
    let shift = 0;
    firstLabel.right + shift <= geometry.width - EDGE_INSET;
    shift += SEARCH_STEP
  ) {
    const label = { ...firstLabel, left: firstLabel.left + shift, right: firstLabel.right + shift };
    if (isFree(label)) run.push(label);
    else run = [];
    if (run.length > longestRun.length) longestRun = run;
  }
  return longestRun[Math.floor(longestRun.length / 2)] ?? null;
}

function getLinesWidth(lines: readonly LabelLine[]): number {
  return Math.max(...lines.map((line) => estimateTextWidth(line.text, line.size)));
}
