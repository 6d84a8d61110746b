import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/ui/hooks/useColors';

interface MoonDiscProps {
  /** 0 at new moon and 0.5 at full moon. */
  cycleFraction: number;
  size: number;
}

const OUTLINE_WIDTH = 1.2;

/** Decorative: the moon as seen from the northern hemisphere, lit on the right while waxing. */
export function MoonDisc({ cycleFraction, size }: MoonDiscProps): ReactElement {
  const colors = useColors();
  const centre = size / 2;
  const radius = centre - OUTLINE_WIDTH / 2;
  const isWaxing = cycleFraction < 0.5;
  const terminatorRadius = radius * Math.cos(2 * Math.PI * cycleFraction);
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = terminatorRadius > 0 ? 1 - limbSweep : limbSweep;
  const litPath = [
    `M${centre} ${centre - radius}`,
    `A${radius} ${radius} 0 0 ${limbSweep} ${centre} ${centre + radius}`,
    `A${Math.abs(terminatorRadius).toFixed(2)} ${radius} 0 0 ${terminatorSweep} ${centre} ${centre - radius}`,
  ].join('');
  return (
    <Svg width={size} height={size}>
      <Circle cx={centre} cy={centre} r={radius} fill={colors.nightTrack} />
      <Path d={litPath} fill={colors.onWater} />
      <Circle
        cx={centre}
        cy={centre}
        r={radius}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={OUTLINE_WIDTH}
      />
    </Svg>
  );
}
