import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/ui/components/IconDisc';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

const CAUTIONS = [
  { key: 'weather', icon: 'cloudy' },
  { key: 'harbours', icon: 'construct' },
  { key: 'skipper', icon: 'call' },
] as const;

export function CautionList(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Section>
      {CAUTIONS.map(({ key, icon }) => (
        <ListRow
          key={key}
          isProminent
          leading={<IconDisc name={icon} tone="warning" />}
          title={t(`caution.${key}.title`)}
          subtitle={t(`caution.${key}.detail`)}
        />
      ))}
    </Section>
  );
}
