import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';

export interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button with a chevron, such as a picker. */
  onTitlePress?(): void;
}

interface HeaderBarProps extends HeaderTitleProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A centred title between two 44-point controls, below the status bar. */
export function HeaderBar({
  title,
  subtitle,
  onTitlePress,
  leading,
  trailing,
}: HeaderBarProps): ReactElement {
  const paddingTop = Math.max(useSafeAreaInsets().top + SPACING.xs, SPACING.md);
  const titles = (
    <>
      <View style={styles.titleLine}>
        <AppText
          variant="title"
          role={onTitlePress ? undefined : 'heading'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        {onTitlePress && <Icon name="chevron-down" size={16} />}
      </View>
      {subtitle !== undefined && (
        <AppText color="textSecondary" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </AppText>
      )}
    </>
  );
  return (
    <View style={[styles.bar, { paddingTop }]}>
      <View style={styles.side}>{leading}</View>
      {onTitlePress ? (
        <PressTarget
          accessibilityLabel={[title, subtitle].filter(Boolean).join(', ')}
          onPress={() => onTitlePress()}
          style={styles.titles}
        >
          {titles}
        </PressTarget>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
    zIndex: 1,
  },
  side: { minWidth: TOUCH_TARGET },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
