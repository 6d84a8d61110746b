import type { ReactElement } from 'react';
import { Defs, G, Path } from 'react-native-svg';

import { useColors } from '../hooks/useColors';
import { useSvgId } from './useSvgId';
import { VerticalGradient } from './VerticalGradient';

interface WaterBodyProps {
  readonly width: number;
  readonly surfaceY: number;
  readonly bottomY: number;
}

const HALF_WAVELENGTH = 16;

export function WaterBody({ width, surfaceY, bottomY }: WaterBodyProps): ReactElement {
  const colors = useColors();
  const gradientId = useSvgId();
  const ripples = `t${HALF_WAVELENGTH} 0`.repeat(Math.ceil(width / HALF_WAVELENGTH));
  const surfacePath = `M0 ${surfaceY}q${HALF_WAVELENGTH / 2} -2.4 ${HALF_WAVELENGTH} 0${ripples}`;
  return (
    <G>
      <Defs>
        <VerticalGradient
          id={gradientId}
          colors={colors.sectionWaterGradient}
          topY={surfaceY}
          bottomY={bottomY}
        />
      </Defs>
      <Path d={`${surfacePath}V${bottomY}H0Z`} fill={`url(#${gradientId})`} />
      <Path
        d={surfacePath}
        fill="none"
        stroke={colors.curveStroke}
        strokeWidth={1.5}
        opacity={0.8}
      />
    </G>
  );
}
