import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useColors } from '../hooks/useColors';

interface SeabedProps {
  readonly width: number;
  /** The level of the flat middle part, from 30% to 80% of `width`. */
  readonly topY: number;
  readonly bottomY: number;
}

const GRAINS_PER_POINT_OF_DEPTH = 1.2;
/** Irrational steps give an even, repeatable scatter. */
const GRAIN_STEPS = { x: 0.7548777, y: 0.5698403 };
/** Grains stay within this share of the width at each side, which leaves the middle for a label. */
const GRAIN_SIDE_SHARE = 0.2;

export function Seabed({ width, topY, bottomY }: SeabedProps): ReactElement {
  const colors = useColors();
  const outline = [
    `M0 ${topY + 5}Q${0.15 * width} ${topY} ${0.3 * width} ${topY}`,
    `H${0.8 * width}Q${0.9 * width} ${topY} ${width} ${topY - 3}`,
  ].join('');
  return (
    <G>
      <Path d={`${outline}V${bottomY}H0Z`} fill={colors.seabedFill} />
      <G fill="none" stroke={colors.coastlineStroke} strokeLinecap="round">
        <Path d={outline} strokeWidth={1.2} />
        <Path d={buildGrainPath(width, topY + 10, bottomY)} strokeWidth={1.6} opacity={0.7} />
      </G>
    </G>
  );
}

function buildGrainPath(width: number, topY: number, bottomY: number): string {
  const depth = Math.max(bottomY - topY, 0);
  return Array.from({ length: Math.round(depth * GRAINS_PER_POINT_OF_DEPTH) }, (_, index) => {
    const inset = ((index * GRAIN_STEPS.x) % 1) * GRAIN_SIDE_SHARE * width;
    const x = index % 2 === 0 ? inset : width - inset;
    const y = topY + ((index * index * GRAIN_STEPS.y) % 1) * depth;
    return `M${x.toFixed(1)} ${y.toFixed(1)}h.1`;
  }).join('');
}
