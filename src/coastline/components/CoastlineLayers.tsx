import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { clamp } from '@/ui/drawings/labelLayout';
import { useColors } from '@/ui/hooks/useColors';

import { buildCoastlinePaths, PATH_UNITS_PER_POINT } from '../coastlinePaths';
import { getMetresPerWorldUnit, unprojectPoint } from '../mercator';
import { getWorldSize, type Size, type Viewport } from '../viewport';

interface CoastlineLayersProps {
  readonly viewport: Viewport;
  readonly size: Size;
}

/** One for each `coastlineHalo` colour. The halo marks distance from the shore, not depth. */
const HALO_WIDTHS_PT = [46, 24, 9];
const RIVER_WIDTH_M = 110;
const ESTUARY_WIDTH_M = 520;

/** The sea and the land, as children of an `Svg` of `size`. */
export function CoastlineLayers({ viewport, size }: CoastlineLayersProps): ReactElement {
  const colors = useColors();
  const paths = buildCoastlinePaths(viewport, size);
  // At full width, the halo would fill the Channel on an overview.
  const haloScale = clamp((viewport.zoom - 3.5) / 4.5, 0, 1);
  const pointsPerMetre =
    getWorldSize(viewport.zoom) / getMetresPerWorldUnit(unprojectPoint(viewport).lat);
  const waterwayColor = colors.coastlineHalo[HALO_WIDTHS_PT.length - 1];
  return (
    <>
      <Rect width={size.width} height={size.height} fill={colors.seaFill} />
      <G transform={`scale(${1 / PATH_UNITS_PER_POINT})`}>
        {HALO_WIDTHS_PT.map((widthPt, index) => (
          <Stroke
            key={widthPt}
            path={paths.halo}
            color={colors.coastlineHalo[index]}
            widthPt={widthPt * haloScale}
          />
        ))}
        <Stroke path={paths.graticule} color={colors.seaLabel} widthPt={0.6} opacity={0.18} />
        <Path d={paths.flats} fill={colors.flatsFill} />
        <Path d={paths.land} fill={colors.landFill} />
        <Stroke path={paths.shore} color={colors.coastlineStroke} widthPt={0.7} />
        <Stroke
          path={paths.rivers}
          color={waterwayColor}
          widthPt={Math.max(1.1, RIVER_WIDTH_M * pointsPerMetre)}
        />
        <Stroke
          path={paths.estuaries}
          color={waterwayColor}
          widthPt={Math.max(1.6, ESTUARY_WIDTH_M * pointsPerMetre)}
        />
      </G>
    </>
  );
}

interface StrokeProps {
  readonly path: string;
  readonly color: string;
  readonly widthPt: number;
  readonly opacity?: number;
}

function Stroke({ path, color, widthPt, opacity }: StrokeProps): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={widthPt * PATH_UNITS_PER_POINT}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
