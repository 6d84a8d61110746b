import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

import { useAllowance } from '../../hooks/useAllowance';
import { formatSmallLength } from '../../tideText';
import { AccuracyRow } from '../AccuracyRow';

export function TideTableLinks({ pointId }: { pointId: string }): ReactElement {
  const { t } = useTranslation(['allowance', 'tides']);
  const formatter = useFormatter();
  const allowance = useAllowance();
  return (
    <Section footer={t('tides:datum')}>
      <AccuracyRow pointId={pointId} />
      {allowance && (
        <ListRow
          title={t('title')}
          subtitle={t('notInTables', {
            height: formatSmallLength(formatter, allowance.reductionM, 'up'),
          })}
          onPress={() => router.push('/allowance')}
        />
      )}
    </Section>
  );
}
