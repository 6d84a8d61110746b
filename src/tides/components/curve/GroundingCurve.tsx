import type { ReactElement } from 'react';
import Svg, { Defs, Path, Rect } from 'react-native-svg';

import type { Position } from '@/geo/position';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { intersectIntervals, type Interval } from '@/time/intervals';
import { ClipShape } from '@/ui/drawings/ClipShape';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { useColors } from '@/ui/hooks/useColors';

import { CurveFrame } from './CurveFrame';
import { createCurveGeometry, type CurveGeometry } from './curveGeometry';
import { placeLevelLabel, type CurveLabel } from './curveLabels';
import type { CurveProps } from './curveTypes';
import { listHourTicks } from './hourTicks';
import { LabelLayer } from './LabelLayer';
import { findNights, NightLayer } from './NightLayer';
import { WaterLayer } from './WaterLayer';

interface GroundingCurveProps extends CurveProps {
  /** The height of tide at which the boat floats. */
  readonly floatHeightM: number;
  /** The seabed's level above chart datum. */
  readonly seabedHeightM: number;
  /** Ends with the height, which is kept when the whole label does not fit. */
  readonly floatLabel: string;
  /** Sorted and disjoint. */
  readonly agroundIntervals: readonly Interval[];
}

type GroundingLayoutOptions = Pick<
  Required<GroundingCurveProps>,
  | 'width'
  | 'height'
  | 'period'
  | 'model'
  | 'allowance'
  | 'floatHeightM'
  | 'seabedHeightM'
  | 'floatLabel'
>;

interface GroundingLayout {
  readonly geometry: CurveGeometry;
  readonly labels: readonly CurveLabel[];
  readonly floatY: number;
  readonly seabedY: number;
}

interface StaticLayersProps {
  readonly layout: GroundingLayout;
  readonly timeZone: string;
  readonly position: Position;
  readonly agroundIntervals: readonly Interval[];
}

const DEFAULT_HEIGHT = 176;
const PLOT_TOP = 38;
const SEABED_STRIP_HEIGHT = 42;
const TICK_STEP_HOURS = 6;
const TICK_HALF_WIDTH = 26;
const BAR_HEIGHT = 5;
/** A taller aground band is a tint, since solid amber would dominate the card. */
const MAX_SOLID_BAND_HEIGHT = 30;
/** A length has a no-break space, so it stays whole. */
const LAST_SPACE_PATTERN = / (?=[^ ]*$)/;

/** The tide over a seabed, in amber where the boat is aground. */
export function GroundingCurve({
  width,
  height = DEFAULT_HEIGHT,
  period,
  timeZone,
  position,
  model,
  allowance,
  floatHeightM,
  seabedHeightM,
  floatLabel,
  agroundIntervals,
  cursor,
  onScrub,
  accessibilityLabel,
}: GroundingCurveProps): ReactElement {
  const layout = computeLayout({
    width,
    height,
    period,
    model,
    allowance,
    floatHeightM,
    seabedHeightM,
    floatLabel,
  });
  return (
    <CurveFrame
      geometry={layout.geometry}
      labels={layout.labels}
      baseY={layout.seabedY}
      cursor={cursor}
      onScrub={onScrub}
      accessibilityLabel={accessibilityLabel}
    >
      <StaticLayers
        layout={layout}
        timeZone={timeZone}
        position={position}
        agroundIntervals={agroundIntervals}
      />
    </CurveFrame>
  );
}

function computeLayout(options: GroundingLayoutOptions): GroundingLayout {
  const { width, height, period, model, allowance, floatHeightM, seabedHeightM, floatLabel } =
    options;
  const seabedY = height - SEABED_STRIP_HEIGHT;
  const geometry = createCurveGeometry({
    width,
    height,
    period,
    model,
    allowance,
    floorHeightM: seabedHeightM,
    plotTop: PLOT_TOP,
    plotBottom: seabedY,
    includedHeightsM: [seabedHeightM, floatHeightM],
  });
  const floatY = geometry.getY(floatHeightM);
  const twoLines = floatLabel.split(LAST_SPACE_PATTERN);
  const wordings = [[floatLabel], twoLines, twoLines.slice(-1)];
  const labels = placeLevelLabel(geometry, wordings, floatY, 'above');
  return { geometry, labels, floatY, seabedY };
}

function StaticLayers({
  layout: { geometry, labels, floatY, seabedY },
  timeZone,
  position,
  agroundIntervals,
}: StaticLayersProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const clipId = useSvgId();
  const { width, height, period, getX } = geometry;
  const spans = intersectIntervals(agroundIntervals, [period]).map(({ startMs, endMs }) => ({
    x: getX(startMs),
    width: Math.max(getX(endMs) - getX(startMs), BAR_HEIGHT),
  }));
  const ticks = listHourTicks(period, timeZone, TICK_STEP_HOURS).filter(
    ({ timeMs }) => getX(timeMs) > TICK_HALF_WIDTH && getX(timeMs) < width - TICK_HALF_WIDTH,
  );
  return (
    <Svg width={width} height={height}>
      <Defs>
        <ClipShape id={clipId} path={`${geometry.outlinePath}V0H0Z`} />
      </Defs>
      <NightLayer geometry={geometry} nights={findNights(position, period)} />
      <WaterLayer geometry={geometry} />
      <Rect
        y={floatY}
        width={width}
        height={seabedY - floatY}
        fill={
          seabedY - floatY > MAX_SOLID_BAND_HEIGHT ? colors.warningContainer : colors.warningFill
        }
        clipPath={`url(#${clipId})`}
      />
      <DashedLine startX={0} endX={width} y={floatY} color={colors.warningFill} />
      <Rect y={seabedY} width={width} height={SEABED_STRIP_HEIGHT} fill={colors.seabedFill} />
      <Path d={`M0 ${seabedY}H${width}`} stroke={colors.coastlineStroke} />
      {spans.map((span) => (
        <Rect
          key={span.x}
          {...span}
          y={seabedY + BAR_HEIGHT}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={colors.warningText}
        />
      ))}
      <LabelLayer labels={labels} />
      {ticks.map(({ timeMs, wallMinute }) => (
        <SvgLabel
          key={timeMs}
          x={getX(timeMs)}
          y={height - 11}
          text={formatter.formatWallMinute(wallMinute)}
          color={colors.textPrimary}
          weight="medium"
          anchor="middle"
        />
      ))}
    </Svg>
  );
}
