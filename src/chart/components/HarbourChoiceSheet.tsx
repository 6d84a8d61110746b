import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Harbour } from '@/harbours/harbour';
import { useLocale } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';

import { findPhase, type DayStates } from '../dayStates';
import type { HarbourItem } from '../harbourClusters';
import { useChartStore } from '../hooks/useChartStore';
import { describePhase } from '../pinText';
import { PinChoiceSheet } from './PinChoiceSheet';

interface HarbourChoiceSheetProps {
  readonly members: readonly HarbourItem[];
  readonly dayStates: DayStates | null;
  onSelect(harbour: Harbour): void;
  onClose(): void;
}

export function HarbourChoiceSheet({
  members,
  dayStates,
  onSelect,
  onClose,
}: HarbourChoiceSheetProps): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const timeMs = useObservable(useChartStore().timeMs);
  const choices = members.map(({ harbour }) => {
    const phase = findPhase(dayStates, harbour, timeMs);
    return {
      id: harbour.id,
      title: harbour.name,
      subtitle: phase && describePhase(locale, harbour, phase),
      status: phase?.state.status,
      onSelect: () => onSelect(harbour),
    };
  });
  return <PinChoiceSheet title={t('choice.harbour')} choices={choices} onClose={onClose} />;
}
