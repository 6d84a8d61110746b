import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { useClock } from '@/time/hooks/useClock';
import { Icon, type IconName } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { useColors } from '@/ui/hooks/useColors';
import type { ColorName } from '@/ui/theme/colors';

import { useAnchorageStore } from '../hooks/useAnchorageStore';
import type { SyncStatus } from '../sync/store';

const WARNING_ICON = { name: 'warning', color: 'warningText' } as const;

const ICONS: Record<SyncStatus['outcome'], { name: IconName; color: ColorName }> = {
  pending: { name: 'cloud-outline', color: 'textSecondary' },
  synced: { name: 'cloud-done', color: 'openText' },
  noAccount: { name: 'cloud-offline-outline', color: 'textSecondary' },
  failed: { name: 'cloud-offline-outline', color: 'warningText' },
  quotaExceeded: WARNING_ICON,
  newerFormat: WARNING_ICON,
  corrupt: WARNING_ICON,
  unreadable: WARNING_ICON,
};

/** A tap synchronises at once, after asking for the account where there is none. */
export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('sync');
  const colors = useColors();
  const { formatTime } = useFormatter();
  const clock = useClock();
  const { sync } = useAnchorageStore();
  const { outcome, attemptMs } = useObservable(sync.status);
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await (outcome === 'noAccount' ? sync.connectAccount() : sync.synchronize());
    setIsBusy(false);
  }

  return (
    <ListRow
      title={t(`title.${sync.provider}`)}
      subtitle={
        outcome === 'noAccount' || outcome === 'synced'
          ? t(`${outcome}.${sync.provider}`, { time: formatTime(attemptMs, clock.getTimeZone()) })
          : t(`outcome.${outcome}`)
      }
      leading={<Icon {...ICONS[outcome]} />}
      trailing={
        isBusy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="refresh" size={18} color="primary" />
        )
      }
      onPress={handlePress}
    />
  );
}
