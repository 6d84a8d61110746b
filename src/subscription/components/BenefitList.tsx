import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/ui/components/IconDisc';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

const BENEFITS = [
  { key: 'windows', icon: 'time' },
  { key: 'anchor', icon: 'boat' },
  { key: 'tides', icon: 'calendar' },
  { key: 'offline', icon: 'cloud-offline' },
] as const;

export function BenefitList({ footer }: { footer?: string }): ReactElement {
  const { t } = useTranslation('subscription');
  return (
    <Section footer={footer}>
      {BENEFITS.map(({ key, icon }) => (
        <ListRow
          key={key}
          isProminent
          leading={<IconDisc name={icon} />}
          title={t(`benefits.${key}.title`)}
          subtitle={t(`benefits.${key}.detail`)}
        />
      ))}
    </Section>
  );
}
