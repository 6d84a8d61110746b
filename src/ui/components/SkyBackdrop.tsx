import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useSvgId } from '../drawings/useSvgId';
import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme/colors';

interface SkyBackdropProps {
  /** Without it, the sky fills its parent. */
  height?: number;
  /** Replaces the horizon colour, to fade into what follows. */
  bottomColor?: ColorName;
}

export function SkyBackdrop({ height, bottomColor }: SkyBackdropProps): ReactElement {
  const colors = useColors();
  const gradientId = useSvgId();
  const [zenithColor, horizonColor] = colors.skyGradient;
  return (
    <View aria-hidden style={[styles.backdrop, height === undefined ? styles.fill : { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={zenithColor} />
            <Stop offset="1" stopColor={bottomColor ? colors[bottomColor] : horizonColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fill: { bottom: 0 },
});
