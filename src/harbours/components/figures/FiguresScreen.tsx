import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClock, useNowMs } from '@/time/hooks/useClock';
import { isLocalDate } from '@/time/localDate';
import { getLocalDate } from '@/time/zones';
import { FormScreen } from '@/ui/components/FormScreen';
import { StatusView } from '@/ui/components/StatusView';
import { closeScreen } from '@/ui/navigation';

import { useHarbour } from '../../hooks/useHarbours';
import { FiguresForm } from './FiguresForm';

export function FiguresScreen(): ReactElement {
  const { t } = useTranslation(['figures', 'common']);
  const { id, date } = useLocalSearchParams();
  const nowMs = useNowMs();
  // Read once, so that the form outlives the deletion of its harbour and a data update.
  const [harbour] = useState(useHarbour(String(id)));
  if (!harbour) {
    return (
      <FormScreen title={t('title')}>
        <StatusView
          icon="help"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('common:action.back'), onPress: closeScreen }}
        />
      </FormScreen>
    );
  }
  const today = getLocalDate(nowMs, harbour.timeZone);
  const isValidDate = typeof date === 'string' && isLocalDate(date);
  return <FiguresForm harbour={harbour} date={isValidDate ? date : today} today={today} />;
}

export function NewHarbourScreen(): ReactElement {
  const today = getLocalDate(useNowMs(), useClock().getTimeZone());
  return <FiguresForm harbour={null} date={today} today={today} />;
}
