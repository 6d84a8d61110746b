import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoat } from '@/boat/hooks/useBoat';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { useAllowance } from '@/tides/hooks/useAllowance';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

export function BoatSection(): ReactElement {
  const { t } = useTranslation(['settings', 'boat']);
  const { formatExactLength } = useFormatter();
  const { keelDraughtM, boardUpDraughtM, marginM } = useBoat();
  const allowance = useAllowance();

  function renderBoatRow(title: string, valueM: number): ReactElement {
    return (
      <ListRow
        title={title}
        value={formatExactLength(valueM, 'up')}
        onPress={() => router.push('/boat')}
      />
    );
  }

  return (
    <Section title={t('boat.title')} footer={t('boat.footer')}>
      {renderBoatRow(t('boat:keelDraught'), keelDraughtM)}
      {boardUpDraughtM !== null && renderBoatRow(t('boat:boardUpDraught'), boardUpDraughtM)}
      {renderBoatRow(t('boat:margin'), marginM)}
      <ListRow
        title={t('boat.allowance')}
        value={allowance ? formatExactLength(allowance.reductionM, 'up') : t('boat.noAllowance')}
        valueColor={allowance ? 'warningText' : 'textSecondary'}
        onPress={() => router.push('/allowance')}
      />
    </Section>
  );
}
