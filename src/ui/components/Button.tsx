import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme/colors';
import { RADII, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'textPrimary' },
  neutral: { background: 'surfaceVariant', foreground: 'textPrimary' },
  destructive: { background: 'closedContainer', foreground: 'closedText' },
  plain: { background: null, foreground: 'primary' },
  plainOnWater: { background: null, foreground: 'onWater' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 points high instead of 52. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <PressTarget
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <AppText
        variant={isCompact ? 'body' : 'label'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg, gap: 6 },
  label: { flexShrink: 1 },
});
