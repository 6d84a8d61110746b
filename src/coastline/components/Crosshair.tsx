import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/ui/hooks/useColors';

const PIN_PATH = 'M0-5C-5-14-14-20-14-30A14 14 0 0 1 14-30C14-20 5-14 0-5Z';

/** A pin over a cross, which marks the centre of this view. */
export function Crosshair(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.view}>
      <Svg width={96} height={96} viewBox="-48 -48 96 96">
        <Circle r={13} fill={colors.primary} fillOpacity={0.16} />
        <Path d="M-9 0H9M0-9V9" stroke={colors.textPrimary} strokeWidth={1.5} />
        <Path d={PIN_PATH} fill={colors.primary} stroke={colors.surface} strokeWidth={2} />
        <Circle cy={-30} r={5} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ view: { pointerEvents: 'none' } });
