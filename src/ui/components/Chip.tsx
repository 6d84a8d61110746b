import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import { RADII, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** Shows a chevron: the chip opens a list of choices. */
  opensMenu?: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, opensMenu = false, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const foreground = isSelected ? 'background' : 'textPrimary';
  return (
    <PressTarget
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.chip, { backgroundColor: isSelected ? colors.textPrimary : colors.surface }]}
      >
        <AppText weight="semibold" color={foreground}>
          {label}
        </AppText>
        {opensMenu && <Icon name="chevron-down" size={14} color={foreground} />}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
  },
});
