import type { Locale } from '@/i18n/locale';
import { roundToMinute } from '@/time/durations';

import { findReducedHeightRange, getReductionM } from '../../allowance';
import { findTideExtremes, type TideExtreme } from '../../extremes';
import { createCurveGeometry, type CurveGeometry } from './curveGeometry';
import {
  createLabel,
  getLinesHeight,
  placeLevelLabel,
  placeWindowLabels,
  removeCollidingLabels,
  type CurveLabel,
  type LabelLine,
} from './curveLabels';
import type { CurveAccess, CurveProps } from './curveTypes';

interface TideCurveLayoutOptions extends Pick<
  CurveProps,
  'width' | 'period' | 'timeZone' | 'model' | 'allowance'
> {
  readonly height: number;
  readonly hasHeightLabels: boolean;
  readonly access?: CurveAccess;
}

export interface TideCurveLayout {
  readonly geometry: CurveGeometry;
  readonly extremes: readonly TideExtreme[];
  readonly access: CurveAccess | undefined;
  readonly labels: readonly CurveLabel[];
  /** The bottom of the window bars and of the cursor's line. */
  readonly baseY: number;
}

/** Room for the cursor's capsule and a two-line label above the highest level. */
const PLOT_TOP = 68;
/** Distances from the bottom edge. */
const PLOT_BOTTOM_INSET = 76;
const LOW_LABEL_INSET = 71;
const WINDOW_BAR_INSET = 50;
const WINDOW_LABEL_INSET = 46;
const AXIS_INSET = 28;
/** Distance from an extreme to its label, which clears the cursor's dot. */
const EXTREME_LABEL_GAP = 9;
/** The required height is drawn down to this far below the day's lowest level. */
const MAX_SPARE_HEIGHT_M = 0.5;

export function computeTideCurveLayout(
  options: TideCurveLayoutOptions,
  locale: Locale,
): TideCurveLayout {
  const { width, height, period, model, allowance } = options;
  const access = options.access && removeUnreachedHeight(options.access, options);
  const requiredHeightM = access?.requiredHeightM ?? null;
  const geometry = createCurveGeometry({
    width,
    height,
    period,
    model,
    allowance,
    plotTop: PLOT_TOP,
    plotBottom: height - PLOT_BOTTOM_INSET,
    includedHeightsM: requiredHeightM === null ? [] : [requiredHeightM],
  });
  const extremes = findTideExtremes(model, period).map((extreme) => ({
    ...extreme,
    heightM: extreme.heightM - getReductionM(allowance, extreme.timeMs),
  }));
  const labels = access
    ? placeAccessLabels(geometry, options.timeZone, extremes, access, locale)
    : extremes.map((extreme) => placeExtremeLabel(geometry, options, extreme, locale));
  return {
    geometry,
    extremes,
    access,
    labels: removeCollidingLabels(labels),
    baseY: height - (access ? WINDOW_BAR_INSET : AXIS_INSET),
  };
}

/** A required height far below low water would flatten the curve, and limits nothing. */
function removeUnreachedHeight(
  access: CurveAccess,
  { model, period, allowance }: TideCurveLayoutOptions,
): CurveAccess {
  const { minHeightM } = findReducedHeightRange(model, period, allowance);
  const isUnreached =
    access.requiredHeightM !== null && access.requiredHeightM < minHeightM - MAX_SPARE_HEIGHT_M;
  return isUnreached ? { ...access, requiredHeightM: null } : access;
}

function placeExtremeLabel(
  geometry: CurveGeometry,
  { timeZone, hasHeightLabels }: TideCurveLayoutOptions,
  { timeMs, heightM, kind }: TideExtreme,
  { formatter }: Locale,
): CurveLabel {
  const isHighWater = kind === 'high';
  const color = isHighWater ? 'textPrimary' : 'onWater';
  const timeText = formatter.formatWallTime(roundToMinute(timeMs), timeZone);
  const lines: LabelLine[] = [{ text: timeText, size: 15, weight: 'semibold', color }];
  if (hasHeightLabels) {
    lines.push({
      text: formatter.formatLength(heightM, 'down'),
      size: 13,
      weight: 'medium',
      color,
    });
  }
  const offset = isHighWater ? -EXTREME_LABEL_GAP - getLinesHeight(lines) : EXTREME_LABEL_GAP;
  return createLabel(geometry, lines, geometry.getX(timeMs), geometry.getY(heightM) + offset);
}

/** In order of precedence. */
function placeAccessLabels(
  geometry: CurveGeometry,
  timeZone: string,
  extremes: readonly TideExtreme[],
  { windows, requiredHeightM }: CurveAccess,
  { formatter, i18n }: Locale,
): CurveLabel[] {
  const t = i18n.getFixedT(null, 'drawings');
  const formatTime = (timeMs: number): string =>
    formatter.formatWallTime(roundToMinute(timeMs), timeZone);
  const requiredY = requiredHeightM === null ? Infinity : geometry.getY(requiredHeightM);

  function placeHighWaterLabel({ timeMs, heightM }: TideExtreme): CurveLabel {
    const heightText = formatter.formatLength(heightM, 'down');
    const lines: LabelLine[] = [
      { text: formatTime(timeMs), size: 13, weight: 'medium', color: 'textSecondary' },
      { text: heightText, size: 13, weight: 'semibold', color: 'textPrimary' },
    ];
    const peakY = geometry.getY(heightM);
    const top = peakY - EXTREME_LABEL_GAP + 2 - getLinesHeight(lines);
    const isCrossedByLine = requiredY > top && requiredY < peakY;
    const shift = isCrossedByLine ? requiredY - peakY + 3 : 0;
    return createLabel(geometry, lines, geometry.getX(timeMs), top + shift);
  }

  function placeLowWaterLabel({ timeMs, heightM }: TideExtreme): CurveLabel {
    const text = t('curve.lowWater', { height: formatter.formatLength(heightM, 'down') });
    const line: LabelLine = { text, size: 13, weight: 'semibold', color: 'onWater' };
    return createLabel(geometry, [line], geometry.getX(timeMs), geometry.height - LOW_LABEL_INSET);
  }

  const edgeXs = windows.flatMap(({ startMs, endMs }) => [startMs, endMs]).map(geometry.getX);
  const highWaterLabels = extremes.filter(({ kind }) => kind === 'high').map(placeHighWaterLabel);

  function placeRequiredLabel(heightM: number): CurveLabel[] {
    const height = formatter.formatLength(heightM, 'up');
    const text = t('curve.heightNeeded', { height });
    const barTop = geometry.height - WINDOW_BAR_INSET - 5;
    const barArea = { left: 0, right: geometry.width, top: barTop, bottom: geometry.height };
    const wordings = [[text], text.split(' '), [height]];
    return placeLevelLabel(geometry, wordings, requiredY, 'below', [...highWaterLabels, barArea]);
  }

  return [
    ...placeWindowLabels(geometry, windows, geometry.height - WINDOW_LABEL_INSET, formatTime),
    ...highWaterLabels,
    ...(requiredHeightM === null ? [] : placeRequiredLabel(requiredHeightM)),
    ...extremes
      .filter(({ kind }) => kind === 'low')
      .map(placeLowWaterLabel)
      .filter(({ left, right }) => !edgeXs.some((x) => x > left && x < right)),
  ];
}
