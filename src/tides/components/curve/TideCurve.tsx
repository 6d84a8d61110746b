import type { ReactElement } from 'react';
import Svg, { Circle, G } from 'react-native-svg';

import type { Position } from '@/geo/position';
import { useFormatter, useLocale } from '@/i18n/hooks/useLocale';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';

import { AccessLayer } from './AccessLayer';
import { CurveFrame } from './CurveFrame';
import type { CurveAccess, CurveProps } from './curveTypes';
import { listHourTicks } from './hourTicks';
import { LabelLayer } from './LabelLayer';
import { findNights, MoonSymbol, NightLayer } from './NightLayer';
import { computeTideCurveLayout, type TideCurveLayout } from './tideCurveLayout';
import { WaterLayer } from './WaterLayer';

interface TideCurveProps extends CurveProps {
  /** Adds each extreme's height to its time. A curve with `access` always shows heights. */
  readonly hasHeightLabels?: boolean;
  readonly access?: CurveAccess;
}

interface StaticLayersProps {
  readonly layout: TideCurveLayout;
  readonly timeZone: string;
  readonly position: Position;
}

const DEFAULT_HEIGHT = 268;
const TICK_STEP_HOURS = 3;
const AXIS_BASELINE_INSET = 11;
const MOON_INSET = 16;

/** The tide of one local day, with a harbour's windows where `access` is given. */
export function TideCurve({
  width,
  height = DEFAULT_HEIGHT,
  period,
  timeZone,
  position,
  model,
  allowance,
  hasHeightLabels = false,
  access,
  cursor,
  onScrub,
  accessibilityLabel,
}: TideCurveProps): ReactElement {
  const locale = useLocale();
  const layout = computeTideCurveLayout(
    { width, height, period, timeZone, model, allowance, hasHeightLabels, access },
    locale,
  );
  return (
    <CurveFrame
      geometry={layout.geometry}
      labels={layout.labels}
      baseY={layout.baseY}
      cursor={cursor}
      onScrub={onScrub}
      accessibilityLabel={accessibilityLabel}
    >
      <StaticLayers layout={layout} timeZone={timeZone} position={position} />
    </CurveFrame>
  );
}

function StaticLayers({
  layout: { geometry, extremes, access, labels, baseY },
  timeZone,
  position,
}: StaticLayersProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const { width, height, period, getX, getY } = geometry;
  const axisY = height - AXIS_BASELINE_INSET;
  return (
    <Svg width={width} height={height}>
      <NightLayer geometry={geometry} nights={findNights(position, period)} />
      <WaterLayer geometry={geometry} />
      {access ? (
        <AccessLayer geometry={geometry} access={access} baseY={baseY} />
      ) : (
        <G fill={colors.onWater} stroke={colors.curveStroke} strokeWidth={2}>
          {extremes.map(({ timeMs, heightM }) => (
            <Circle key={timeMs} cx={getX(timeMs)} cy={getY(heightM)} r={4} />
          ))}
        </G>
      )}
      <LabelLayer labels={labels} />
      {listHourTicks(period, timeZone, TICK_STEP_HOURS).map(({ timeMs, wallMinute }) => (
        <SvgLabel
          key={timeMs}
          x={getX(timeMs)}
          y={axisY}
          text={formatter.formatWallMinute(wallMinute).slice(0, 2)}
          color={colors.onWaterSecondary}
          weight="medium"
          anchor="middle"
        />
      ))}
      {[MOON_INSET, width - MOON_INSET].map((x) => (
        <MoonSymbol key={x} x={x} y={axisY - 5} color={colors.onWaterSecondary} />
      ))}
    </Svg>
  );
}
