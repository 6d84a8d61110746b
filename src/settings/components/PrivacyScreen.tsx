import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/ui/components/IconDisc';
import { ListRow } from '@/ui/components/ListRow';
import { Notice } from '@/ui/components/Notice';
import { PageScreen } from '@/ui/components/PageScreen';
import { Section } from '@/ui/components/Section';

const TOPICS = [
  { key: 'device', icon: 'phone-portrait' },
  { key: 'location', icon: 'navigate' },
  { key: 'cloud', icon: 'cloud' },
  { key: 'updates', icon: 'download' },
  { key: 'purchases', icon: 'card' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <PageScreen title={t('privacy.title')}>
      <Notice
        tone="open"
        icon="shield-checkmark"
        title={t('privacy.summary')}
        message={t('privacy.summaryDetail')}
      />
      <Section>
        {TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            isProminent
            leading={<IconDisc name={icon} />}
            title={t(`privacy.${key}.title`)}
            subtitle={t(`privacy.${key}.detail`)}
          />
        ))}
      </Section>
    </PageScreen>
  );
}
