import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, useThemeName } from '../hooks/useColors';
import { RADII, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { AppText } from './AppText';
import type { Option } from './OptionRows';
import { PressTarget } from './PressTarget';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const isLight = useThemeName() === 'light';
  const trackColor = isLight ? colors.divider : colors.surfaceVariant;
  const thumbColor = isLight ? colors.surface : colors.background;
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: trackColor }]}>
      {options.map((option) => (
        <PressTarget
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          accessibilityLabel={option.label}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <View style={[styles.thumb, option.value === value && { backgroundColor: thumbColor }]}>
            <AppText
              weight="semibold"
              align="center"
              color={option.value === value ? 'textPrimary' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </View>
        </PressTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: TOUCH_TARGET / 2 },
  segment: { flexGrow: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.round,
  },
});
