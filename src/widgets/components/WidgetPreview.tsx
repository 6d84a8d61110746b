import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { useNowMs } from '@/time/hooks/useClock';
import { Notice } from '@/ui/components/Notice';
import { LoadingView } from '@/ui/components/StatusView';
import { ThemeNameContext, useColors, useThemeName } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII, SPACING } from '@/ui/theme/metrics';

import { useSnapshotStore } from '../hooks/useSnapshotStore';
import { getWidgetEntry } from '../widgetEntry';
import { PREVIEW_HEIGHT, PreviewWidget } from './PreviewWidget';

const MEDIUM_WIDTH = 326;
const WATCH_WIDTH = 150;

/** The widgets and the watch app on a wallpaper, drawn from the snapshot that they read. */
export function WidgetPreview(): ReactElement {
  const { t } = useTranslation('widgets');
  const { state, retryBuild } = useSnapshotStore();
  const snapshotState = useObservable(state);
  const locale = useLocale();
  const nowMs = useNowMs();
  const backgroundColor = useColors().sillFill;
  const watchThemeName = useThemeName() === 'night' ? 'night' : 'dark';
  const mediumWidth = Math.min(MEDIUM_WIDTH, useLayout().screenWidth - 2 * (GUTTER + SPACING.sm));
  const hasWatch =
    Platform.OS !== 'android' && mediumWidth >= PREVIEW_HEIGHT + SPACING.md + WATCH_WIDTH;

  if (snapshotState.status === 'loading') {
    return (
      <View style={styles.loading}>
        <LoadingView />
      </View>
    );
  }
  if (snapshotState.status === 'error') {
    return (
      <Notice
        title={t('preview.errorTitle')}
        message={t('preview.errorMessage')}
        onPress={retryBuild}
      />
    );
  }

  const entry = getWidgetEntry(snapshotState.snapshot, nowMs, locale);
  return (
    <View style={[styles.wallpaper, { backgroundColor }]}>
      <View style={styles.topRow}>
        <PreviewWidget entry={entry} family="small" width={PREVIEW_HEIGHT} />
        {hasWatch && (
          <ThemeNameContext value={watchThemeName}>
            <PreviewWidget entry={entry} family="watch" width={WATCH_WIDTH} />
          </ThemeNameContext>
        )}
      </View>
      {entry.kind === 'harbours' && (
        <PreviewWidget entry={entry} family="medium" width={mediumWidth} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { height: PREVIEW_HEIGHT + 2 * GUTTER },
  topRow: { flexDirection: 'row', gap: SPACING.md },
  wallpaper: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: GUTTER,
    borderRadius: RADII.card,
  },
});
