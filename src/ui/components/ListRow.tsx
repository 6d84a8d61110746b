import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import type { ColorName } from '../theme/colors';
import { GUTTER, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  value?: string;
  titleColor?: ColorName;
  valueColor?: ColorName;
  /** A 17-point semibold title, for the rows of forms and main lists. */
  isProminent?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  titleColor,
  valueColor,
  isProminent = false,
  icon,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isCramped } = useLayout();
  const content = (
    <>
      {icon ? <Icon name={icon} color={titleColor ?? 'primary'} /> : leading}
      <View style={isCramped ? styles.stackedTexts : styles.texts}>
        <View style={styles.titles}>
          <AppText variant={isProminent ? 'label' : 'body'} color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
        </View>
        {value !== undefined && (
          <AppText
            weight="semibold"
            color={valueColor}
            align={isCramped ? 'left' : 'right'}
            style={!isCramped && styles.value}
          >
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {onPress && trailing === undefined && (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <PressTarget
      accessibilityLabel={accessibilityLabel}
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedTexts: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '62%' },
});
