import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/ui/components/ListRow';
import { PageScreen } from '@/ui/components/PageScreen';
import { Section } from '@/ui/components/Section';

import { CHART_SOURCES, TIDE_SOURCES, type DataSource } from '../dataSources';

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation('settings');

  function renderSource({ key, name, credit }: DataSource): ReactElement {
    return (
      <ListRow key={key} isProminent title={name} subtitle={`${t(`sources.${key}`)}\n${credit}`} />
    );
  }

  return (
    <PageScreen title={t('sources.title')}>
      <Section title={t('sources.tides')} footer={t('sources.tidesFooter')}>
        {TIDE_SOURCES.map(renderSource)}
      </Section>
      <Section title={t('sources.harbours')}>
        <ListRow title={t('sources.harboursText')} />
      </Section>
      <Section title={t('sources.chart')} footer={t('sources.chartFooter')}>
        {CHART_SOURCES.map(renderSource)}
      </Section>
      <Section title={t('sources.software')}>
        <ListRow
          isProminent
          title="Inter"
          subtitle="The Inter Project Authors · SIL Open Font License 1.1"
        />
        <ListRow
          isProminent
          title={t('sources.licences')}
          onPress={() => router.push('/settings/licences')}
        />
      </Section>
    </PageScreen>
  );
}
