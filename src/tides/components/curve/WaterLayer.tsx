import type { ReactElement } from 'react';
import { Defs, G, Path } from 'react-native-svg';

import { useSvgId } from '@/ui/drawings/useSvgId';
import { VerticalGradient } from '@/ui/drawings/VerticalGradient';
import { useColors } from '@/ui/hooks/useColors';

import type { CurveGeometry } from './curveGeometry';

export function WaterLayer({ geometry }: { readonly geometry: CurveGeometry }): ReactElement {
  const colors = useColors();
  const gradientId = useSvgId();
  return (
    <G>
      <Defs>
        <VerticalGradient
          id={gradientId}
          colors={colors.waterGradient}
          topY={geometry.plotTop}
          bottomY={geometry.height}
        />
      </Defs>
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={geometry.outlinePath}
        fill="none"
        stroke={colors.curveStroke}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}
