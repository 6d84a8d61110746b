import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { useNowMs } from '@/time/hooks/useClock';
import { Notice } from '@/ui/components/Notice';
import { LoadingView } from '@/ui/components/StatusView';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII, SPACING } from '@/ui/theme/metrics';

import { useSnapshotStore } from '../hooks/useSnapshotStore';
import { getWidgetEntry } from '../widgetEntry';
import { PREVIEW_HEIGHT, PreviewWidget } from './PreviewWidget';

/** The small and medium widgets on a wallpaper, drawn from the snapshot that they read. */
export function WidgetPreview(): ReactElement {
  const { t } = useTranslation('widgets');
  const { state, retryBuild } = useSnapshotStore();
  const snapshotState = useObservable(state);
  const locale = useLocale();
  const nowMs = useNowMs();
  const backgroundColor = useColors().waterGradient[1];
  const mediumWidth = Math.min(340, useLayout().screenWidth - 2 * (GUTTER + SPACING.md));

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
      <PreviewWidget entry={entry} size="small" width={PREVIEW_HEIGHT} />
      {entry.kind === 'harbours' && (
        <PreviewWidget entry={entry} size="medium" width={mediumWidth} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { height: PREVIEW_HEIGHT + 2 * GUTTER },
  wallpaper: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: GUTTER,
    borderRadius: RADII.card,
  },
});
