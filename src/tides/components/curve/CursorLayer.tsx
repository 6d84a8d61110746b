import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { CURSOR_CAPSULE_HEIGHT, CursorCapsule } from '@/ui/drawings/CursorCapsule';
import type { Box } from '@/ui/drawings/labelLayout';
import { useColors } from '@/ui/hooks/useColors';

import type { CurveGeometry } from './curveGeometry';
import type { CurveCursorState } from './curveTypes';

interface CursorLayerProps {
  readonly geometry: CurveGeometry;
  readonly cursor: CurveCursorState;
  /** The line is interrupted where it would cross one of these. */
  readonly labels: readonly Box[];
  readonly baseY: number;
}

const CAPSULE_TOP = 2;
const LABEL_CLEARANCE = 1;
const MIN_SEGMENT_LENGTH = 8;

/** A separate Svg, so that a scrub step leaves the static layers untouched. */
export function CursorLayer({ geometry, cursor, labels, baseY }: CursorLayerProps): ReactElement {
  const colors = useColors();
  const x = geometry.getX(cursor.timeMs);
  const y = geometry.getOutlineY(cursor.timeMs);
  const crossedLabels = labels
    .filter(({ left, right }) => left - LABEL_CLEARANCE < x && x < right + LABEL_CLEARANCE)
    .sort((first, second) => first.top - second.top);
  return (
    <Svg width={geometry.width} height={geometry.height}>
      <Path
        d={buildLinePath(x, CAPSULE_TOP + CURSOR_CAPSULE_HEIGHT, y, crossedLabels)}
        stroke={colors.textPrimary}
        strokeWidth={1.5}
      />
      <Path
        d={buildLinePath(x, y, baseY, crossedLabels)}
        stroke={colors.onWater}
        strokeWidth={1.5}
      />
      <Circle
        cx={x}
        cy={y}
        r={7}
        fill={colors.onWater}
        stroke={colors.waterGradient[1]}
        strokeWidth={2.5}
      />
      <CursorCapsule x={x} top={CAPSULE_TOP} text={cursor.label} boundsWidth={geometry.width} />
    </Svg>
  );
}

/** `gaps` must be sorted from top to bottom. */
function buildLinePath(x: number, topY: number, bottomY: number, gaps: readonly Box[]): string {
  const interruptions = gaps
    .filter((gap) => gap.bottom > topY && gap.top < bottomY)
    .map((gap) => {
      const resumeY = gap.bottom + MIN_SEGMENT_LENGTH < bottomY ? gap.bottom + 2 : bottomY;
      return `V${Math.max(gap.top, topY)}M${x} ${resumeY}`;
    });
  return `M${x} ${topY}${interruptions.join('')}V${bottomY}`;
}
