import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useClock } from '@/time/hooks/useClock';
import { IconDisc } from '@/ui/components/IconDisc';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { useColors } from '@/ui/hooks/useColors';
import { useToast } from '@/ui/hooks/useToast';

import { describeEntitlement } from '../entitlementText';
import { useBillingRequest } from '../hooks/useBillingRequest';
import { useEntitlement } from '../hooks/useEntitlement';

const STATE_ICONS = {
  trial: { name: 'hourglass', tone: 'info' },
  active: { name: 'checkmark', tone: 'open' },
  expired: { name: 'lock-closed', tone: 'warning' },
} as const;

export function SubscriptionSection(): ReactElement | null {
  const { t } = useTranslation('subscription');
  const locale = useLocale();
  const clock = useClock();
  const colors = useColors();
  const showToast = useToast();
  const entitlement = useEntitlement();
  const { runningAction, runAction } = useBillingRequest((outcome) =>
    showToast(t(`outcome.${outcome}`)),
  );
  if (entitlement === null) return null;
  const { title, detail } = describeEntitlement(locale, entitlement, clock.getTimeZone());
  return (
    <Section>
      <ListRow
        isProminent
        leading={<IconDisc {...STATE_ICONS[entitlement.state]} />}
        title={title}
        subtitle={detail}
        onPress={() => router.push('/subscribe')}
      />
      {entitlement.state !== 'active' && (
        <ListRow
          title={t('subscribe')}
          titleColor="primary"
          trailing={null}
          onPress={() => router.push('/subscribe')}
        />
      )}
      <ListRow
        title={t('restore')}
        titleColor="primary"
        trailing={runningAction && <ActivityIndicator color={colors.primary} />}
        onPress={() => runAction('restore')}
      />
    </Section>
  );
}
