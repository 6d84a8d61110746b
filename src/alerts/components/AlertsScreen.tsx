import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable } from '@/storage/hooks/useObservable';
import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { SubscribePrompt } from '@/subscription/components/SubscribePrompt';
import { useEntitlement } from '@/subscription/hooks/useEntitlement';
import { AllowanceNotice } from '@/tides/components/AllowanceNotice';
import { useNowMs } from '@/time/hooks/useClock';
import { PageScreen } from '@/ui/components/PageScreen';
import { Section } from '@/ui/components/Section';
import { StatusView } from '@/ui/components/StatusView';

import { useAlertStore } from '../hooks/useAlertStore';
import { AlertRow } from './AlertRow';
import { DeliveryNotices } from './DeliveryNotices';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const nowMs = useNowMs();
  const alerts = useObservable(useAlertStore().alerts)
    .filter(({ eventMs }) => eventMs > nowMs)
    .sort((first, second) => first.eventMs - second.eventMs);
  const isLocked = useEntitlement()?.state === 'expired';
  return (
    <PageScreen title={t('list.title')}>
      {/* An alert can only have been saved with the permission granted. */}
      <DeliveryNotices wasRefused={alerts.length > 0} />
      {alerts.length === 0 ? (
        <StatusView
          icon="notifications-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('list.emptyAction'), onPress: () => router.push('/harbours') }}
        />
      ) : (
        <>
          <ExpiryNotice />
          {!isLocked && <AllowanceNotice hasSetupLink={false} />}
          {isLocked && <SubscribePrompt variant="card" />}
          <Section footer={t('list.footer')}>
            {alerts.map((alert) => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
          </Section>
        </>
      )}
    </PageScreen>
  );
}
