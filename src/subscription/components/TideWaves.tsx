import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path } from 'react-native-svg';

import { Icon } from '@/ui/components/Icon';
import { ClipShape } from '@/ui/drawings/ClipShape';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { VerticalGradient } from '@/ui/drawings/VerticalGradient';
import { useColors } from '@/ui/hooks/useColors';
import { RADII, TOUCH_TARGET } from '@/ui/theme/metrics';

const WIDTH = 400;
const HEIGHT = 80;
const THRESHOLD_Y = 40;
/** Two symmetric tides. It is a fixed motif, so it reveals no prediction. */
const WAVE_PATH = `M0 76C36 76 64 12 100 12S164 76 200 76S264 12 300 12S364 76 400 76V${HEIGHT}H0Z`;

/** Decorative. Locked, it shows a padlock in place of the passable bands. */
export function TideWaves({ isLocked }: { isLocked: boolean }): ReactElement {
  const colors = useColors();
  const id = useSvgId();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <VerticalGradient
            id={`${id}band`}
            colors={colors.passableGradient}
            topY={12}
            bottomY={THRESHOLD_Y}
          />
          <ClipShape id={`${id}clip`} path={`M0 0H${WIDTH}V${THRESHOLD_Y}H0Z`} />
        </Defs>
        <Path d={WAVE_PATH} fill={colors.waterGradient[0]} />
        {!isLocked && <Path d={WAVE_PATH} fill={`url(#${id}band)`} clipPath={`url(#${id}clip)`} />}
        <DashedLine startX={0} endX={WIDTH} y={THRESHOLD_Y} color={colors.textPrimary} />
      </Svg>
      {isLocked && (
        <View
          style={[styles.disc, { backgroundColor: colors.surface, borderColor: colors.divider }]}
        >
          <Icon name="lock-closed" size={20} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap prevents a hairline between the waves and the water below.
  frame: { marginBottom: -1 },
  disc: {
    position: 'absolute',
    top: THRESHOLD_Y - TOUCH_TARGET / 2,
    alignSelf: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
  },
});
