import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { GlassSurface } from '@/ui/components/GlassSurface';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { PressTarget } from '@/ui/components/PressTarget';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII, SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

import { MAX_CONTROL_FONT_SCALE } from '../chartFrame';
import { useChartNavigation } from '../hooks/useChartNavigation';
import { DestinationBar } from './DestinationBar';

/** Widths of a wide layout's bar, at the default text size, from which each part has its text. */
const MIN_WIDTH_FOR_NAMES = 560;
const MIN_WIDTH_FOR_SEARCH_TEXT = 720;

/** Search and settings. On a wide window it also holds the four destinations. */
export function TopBar({ width }: { readonly width: number }): ReactElement {
  const { t } = useTranslation('chart');
  const { openScreen } = useChartNavigation();
  const { isWide } = useLayout();
  const scaledWidth = width / Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const openSearch = (): void => openScreen('/harbours?search=1');
  return (
    <View style={styles.bar}>
      {isWide && (
        <GlassSurface style={styles.destinations}>
          <DestinationBar appearance={scaledWidth >= MIN_WIDTH_FOR_NAMES ? 'inline' : 'symbols'} />
        </GlassSurface>
      )}
      {isWide && scaledWidth < MIN_WIDTH_FOR_SEARCH_TEXT ? (
        <IconButton
          icon="search"
          background="glass"
          accessibilityLabel={t('search')}
          onPress={openSearch}
        />
      ) : (
        <GlassSurface style={[styles.search, isWide && styles.wideSearch]}>
          <PressTarget accessibilityLabel={t('search')} onPress={openSearch} style={styles.field}>
            <Icon name="search" size={20} color="textSecondary" />
            <AppText
              variant="label"
              weight="regular"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.placeholder}
            >
              {t('search')}
            </AppText>
          </PressTarget>
        </GlassSurface>
      )}
      <IconButton
        icon="settings-outline"
        background="glass"
        accessibilityLabel={t('settings')}
        onPress={() => openScreen('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  destinations: { marginRight: 'auto', paddingHorizontal: SPACING.xs, borderRadius: RADII.round },
  search: { flex: 1, borderRadius: RADII.round },
  wideSearch: { maxWidth: 260 },
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
  placeholder: { flex: 1 },
});
