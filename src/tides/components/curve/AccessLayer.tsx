import type { ReactElement } from 'react';
import { Circle, Defs, G, Path, Rect } from 'react-native-svg';

import { intersectIntervals } from '@/time/intervals';
import { ClipShape } from '@/ui/drawings/ClipShape';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { VerticalGradient } from '@/ui/drawings/VerticalGradient';
import { useColors } from '@/ui/hooks/useColors';

import type { CurveGeometry } from './curveGeometry';
import type { CurveAccess } from './curveTypes';

interface AccessLayerProps {
  readonly geometry: CurveGeometry;
  readonly access: CurveAccess;
  /** The bottom of the window bars. */
  readonly baseY: number;
}

const BAR_HEIGHT = 5;
const DOT_RADIUS = 4;
const MIN_WINDOW_WIDTH = 3;

/** Green is clipped to the windows, so deep water behind a shut gate never looks passable. */
export function AccessLayer({ geometry, access, baseY }: AccessLayerProps): ReactElement {
  const { width, period, plotTop, areaPath, outlinePath, getX, getY, getOutlineY } = geometry;
  const colors = useColors();
  const id = useSvgId();
  const requiredY = access.requiredHeightM === null ? null : getY(access.requiredHeightM);
  const columns = intersectIntervals(access.windows, [period]).map(({ startMs, endMs }) => ({
    x: getX(startMs),
    width: Math.max(getX(endMs) - getX(startMs), MIN_WINDOW_WIDTH),
  }));
  const edges = access.windows
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .filter((timeMs) => timeMs > period.startMs && timeMs < period.endMs)
    .map((timeMs) => ({ x: getX(timeMs), y: getOutlineY(timeMs) }));
  const dots = edges.filter(
    (edge, index) => index === 0 || edge.x - edges[index - 1].x > 2 * DOT_RADIUS,
  );
  const buildClipPath = (bottomY: number): string =>
    columns.map((column) => `M${column.x} 0h${column.width}V${bottomY}H${column.x}Z`).join('');

  return (
    <G>
      {columns.length > 0 && (
        <G>
          <Defs>
            <VerticalGradient
              id={`${id}column`}
              colors={[colors.openHighlight, colors.openHighlight]}
              opacities={[requiredY === null ? 0.85 : 0.36, 0.08]}
              topY={requiredY ?? plotTop}
              bottomY={baseY}
            />
            <VerticalGradient
              id={`${id}crest`}
              colors={colors.passableGradient}
              topY={plotTop}
              bottomY={requiredY ?? baseY}
            />
            <ClipShape id={`${id}columns`} path={buildClipPath(baseY - BAR_HEIGHT / 2)} />
            <ClipShape id={`${id}crests`} path={buildClipPath(requiredY ?? 0)} />
          </Defs>
          <Path d={areaPath} fill={`url(#${id}column)`} clipPath={`url(#${id}columns)`} />
          {requiredY !== null && (
            <Path d={areaPath} fill={`url(#${id}crest)`} clipPath={`url(#${id}crests)`} />
          )}
          <Path
            d={outlinePath}
            fill="none"
            stroke={colors.openText}
            strokeWidth={2.2}
            clipPath={`url(#${id}columns)`}
          />
          <Path
            d={edges.map(({ x, y }) => `M${x} ${y}V${baseY - BAR_HEIGHT / 2}`).join('')}
            stroke={colors.openHighlight}
            opacity={0.7}
          />
        </G>
      )}
      {columns.map((column) => (
        <Rect
          key={column.x}
          {...column}
          y={baseY - BAR_HEIGHT}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={colors.openHighlight}
        />
      ))}
      {requiredY !== null && (
        <DashedLine startX={0} endX={width} y={requiredY} color={colors.textPrimary} />
      )}
      <G fill={colors.surface} stroke={colors.openText} strokeWidth={2}>
        {dots.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} />
        ))}
      </G>
    </G>
  );
}
