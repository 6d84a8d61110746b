import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraughtChoice } from '@/boat/boat';
import { useBoat } from '@/boat/hooks/useBoat';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { OptionRows } from '@/ui/components/OptionRows';
import { Section } from '@/ui/components/Section';

import { RowError } from '../RowError';

interface DraughtSectionProps {
  readonly choice: DraughtChoice;
  readonly error: string | undefined;
  onChange(choice: DraughtChoice): void;
}

export function DraughtSection({ choice, error, onChange }: DraughtSectionProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const { formatExactLength } = useFormatter();
  const { keelDraughtM, boardUpDraughtM } = useBoat();
  const boardDescription =
    boardUpDraughtM === null ? t('draught.boardNotSet') : formatExactLength(boardUpDraughtM, 'up');
  return (
    <Section title={t('draught.title')}>
      <View>
        <OptionRows<DraughtChoice>
          options={[
            {
              value: 'keel',
              label: t('draught.keel'),
              description: formatExactLength(keelDraughtM, 'up'),
            },
            { value: 'board', label: t('draught.board'), description: boardDescription },
          ]}
          value={choice}
          onChange={onChange}
        />
        <RowError message={error} />
      </View>
    </Section>
  );
}
