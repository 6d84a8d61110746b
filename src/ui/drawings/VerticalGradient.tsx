import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

import type { Gradient } from '../theme/colors';

interface VerticalGradientProps {
  readonly id: string;
  /** Opaque colours: react-native-svg ignores the alpha of a stop colour on iOS and Android. */
  readonly colors: Gradient;
  readonly opacities?: readonly [number, number];
  readonly topY: number;
  readonly bottomY: number;
}

export function VerticalGradient({
  id,
  colors,
  opacities = [1, 1],
  topY,
  bottomY,
}: VerticalGradientProps): ReactElement {
  return (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={topY} y2={bottomY}>
      <Stop offset={0} stopColor={colors[0]} stopOpacity={opacities[0]} />
      <Stop offset={1} stopColor={colors[1]} stopOpacity={opacities[1]} />
    </LinearGradient>
  );
}
