import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme/colors';
import { RADII, TOUCH_TARGET } from '../theme/metrics';
import { GlassSurface } from './GlassSurface';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  background?: ColorName | 'glass' | 'none';
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** A 44-point circle. */
export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  background = 'surfaceVariant',
  color,
  isSelected,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const isFilled = background !== 'glass' && background !== 'none';
  const button = (
    <PressTarget
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.circle, isFilled && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={color} />
    </PressTarget>
  );
  // Glass stops rendering under a translucent parent, so the pressed look stays inside it.
  return background === 'glass' ? (
    <GlassSurface style={styles.circle}>{button}</GlassSurface>
  ) : (
    button
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
