import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { useClock } from '@/time/hooks/useClock';
import { getLocalDate } from '@/time/zones';
import { ListRow } from '@/ui/components/ListRow';
import { Notice } from '@/ui/components/Notice';
import { Section } from '@/ui/components/Section';
import { useColors } from '@/ui/hooks/useColors';
import { SPACING } from '@/ui/theme/metrics';

import { useUpdateStore } from '../hooks/useUpdateStore';
import type { CheckResult } from '../store';

export function DataUpdateSection(): ReactElement {
  const { t } = useTranslation('updates');
  const { formatDate } = useFormatter();
  const colors = useColors();
  const clock = useClock();
  const updateStore = useUpdateStore();
  const { publishedAt } = useObservable(updateStore.dataVersion);
  const lastCheckMs = useObservable(updateStore.lastCheckMs);
  const [status, setStatus] = useState<CheckResult | 'idle' | 'checking'>('idle');

  async function checkNow(): Promise<void> {
    setStatus('checking');
    setStatus(await updateStore.checkForUpdate());
  }

  const date = formatDate(publishedAt.slice(0, 10), 'dayMonthYear');
  const lastCheck =
    lastCheckMs === null
      ? t('never')
      : formatDate(getLocalDate(lastCheckMs, clock.getTimeZone()), 'dayMonthYear');
  return (
    <Section title={t('title')} footer={t('footer')}>
      <ListRow title={t('dataDate')} value={date} />
      <ListRow title={t('lastCheck')} value={lastCheck} />
      <ListRow
        title={t(status === 'checking' ? 'checking' : 'checkNow')}
        titleColor="primary"
        icon="refresh"
        trailing={status === 'checking' ? <ActivityIndicator color={colors.primary} /> : null}
        onPress={checkNow}
      />
      {status !== 'idle' && status !== 'checking' && (
        <View aria-live="polite" style={styles.result}>
          <Notice
            tone={status === 'failed' ? 'warning' : 'open'}
            icon={status === 'failed' ? 'cloud-offline' : 'checkmark-circle'}
            title={t(`result.${status}`, { date })}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ result: { padding: SPACING.sm } });
