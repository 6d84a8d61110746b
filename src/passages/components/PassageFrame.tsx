import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Harbour } from '@/harbours/harbour';
import { AppText } from '@/ui/components/AppText';
import { GlassSurface } from '@/ui/components/GlassSurface';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { PressTarget } from '@/ui/components/PressTarget';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { closeScreen } from '@/ui/navigation';
import { GUTTER, RADII, SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

import { PassageMap } from './PassageMap';

interface PassageFrameProps {
  from: Harbour | null;
  to: Harbour | null;
  dateLabel: string;
  /** Changing it scrolls the sheet back to its answer. */
  scrollKey: string;
  onDatePress(): void;
  onSwap(): void;
  children: ReactNode;
}

/** Of the chart between the header and the sheet. */
const MAP_HEIGHT = 190;

/** The chart, its floating header, and a sheet that scrolls up over the chart. */
export function PassageFrame({
  from,
  to,
  dateLabel,
  scrollKey,
  onDatePress,
  onSwap,
  children,
}: PassageFrameProps): ReactElement {
  const { t } = useTranslation(['passages', 'common']);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top + SPACING.xs, SPACING.md);
  const headerHeight = paddingTop + TOUCH_TARGET + SPACING.sm;
  const mapSize = { width: useLayout().screenWidth, height: headerHeight + MAP_HEIGHT };
  const sheetStyle = { backgroundColor: colors.background, paddingBottom: insets.bottom + GUTTER };
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={styles.map}>
        <PassageMap
          size={mapSize}
          coveredInsets={{ top: headerHeight, left: 0, right: 0, bottom: RADII.card }}
          from={from}
          to={to}
        />
      </View>
      <View style={[styles.header, { height: headerHeight, paddingTop }]}>
        <IconButton
          icon="chevron-back"
          background="glass"
          accessibilityLabel={t('common:action.back')}
          onPress={closeScreen}
        />
        <GlassSurface style={styles.capsule}>
          <PressTarget
            accessibilityLabel={t('changeDate', { date: dateLabel })}
            onPress={onDatePress}
            style={styles.dateButton}
          >
            <AppText
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.date}
            >
              {dateLabel}
            </AppText>
            <Icon name="chevron-down" size={16} />
          </PressTarget>
        </GlassSurface>
        <IconButton
          icon="swap-horizontal"
          background="glass"
          accessibilityLabel={t('swap')}
          onPress={onSwap}
        />
      </View>
      <ScrollView key={scrollKey} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.sheet, sheetStyle]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { position: 'absolute', top: 0, left: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    zIndex: 1,
  },
  capsule: { flexShrink: 1, borderRadius: RADII.round },
  dateButton: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
  },
  date: { flexShrink: 1 },
  scrollContent: { flexGrow: 1, paddingTop: MAP_HEIGHT - RADII.card },
  sheet: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
});
