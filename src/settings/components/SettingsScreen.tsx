import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncStatusRow } from '@/anchorages/components/SyncStatusRow';
import { SubscriptionSection } from '@/subscription/components/SubscriptionSection';
import { AppText } from '@/ui/components/AppText';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollBody } from '@/ui/components/ScrollBody';
import { Section } from '@/ui/components/Section';
import { SheetScreen } from '@/ui/components/SheetScreen';
import { DataUpdateSection } from '@/updates/components/DataUpdateSection';

import { BoatSection } from './BoatSection';
import { DisplaySection } from './DisplaySection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SheetScreen title={t('title')}>
      <ScrollBody footer={<VersionFooter />}>
        <SubscriptionSection />
        <BoatSection />
        <DisplaySection />
        <Section title={t('glance.title')}>
          <ListRow
            icon="notifications-outline"
            title={t('glance.alerts')}
            onPress={() => router.push('/alerts')}
          />
          <ListRow
            icon="watch-outline"
            title={t('glance.widgets')}
            onPress={() => router.push('/widgets')}
          />
        </Section>
        <DataUpdateSection />
        <Section title={t('syncTitle')}>
          <SyncStatusRow />
        </Section>
        <Section title={t('about.title')}>
          <ListRow
            icon="warning-outline"
            title={t('about.caution')}
            onPress={() => router.push('/settings/caution')}
          />
          <ListRow
            icon="analytics-outline"
            title={t('about.accuracy')}
            onPress={() => router.push('/accuracy')}
          />
          <ListRow
            icon="library-outline"
            title={t('sources.title')}
            onPress={() => router.push('/settings/sources')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacy.title')}
            onPress={() => router.push('/settings/privacy')}
          />
        </Section>
      </ScrollBody>
    </SheetScreen>
  );
}

function VersionFooter(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <View>
      <AppText weight="semibold" color="textSecondary" align="center">
        {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('about.tagline')}
      </AppText>
    </View>
  );
}
