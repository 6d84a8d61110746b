import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeReason } from '@/harbours/accessText';
import { useLocale } from '@/i18n/hooks/useLocale';
import { Button } from '@/ui/components/Button';
import { Notice } from '@/ui/components/Notice';

import { SEARCH_DAY_COUNT, type PassageForecast } from '../passageForecast';
import type { Passage } from '../passageOptions';
import { PassageHeading } from './PassageHeading';

interface NoDepartureProps {
  passage: Passage;
  forecast: PassageForecast;
}

/** Why the chosen date has no option, and what to do instead. */
export function NoDeparture({ passage: { from, to }, forecast }: NoDepartureProps): ReactElement {
  const { t } = useTranslation('passages');
  const locale = useLocale();
  const { obstacle, laterOptions, shortestWait } = forecast;

  if (obstacle) {
    const { harbour, state } = obstacle;
    return (
      <>
        <PassageHeading
          title={t(state.status === 'noTimes' ? 'none.noTimes' : 'none.tooDeep', {
            harbour: harbour.shortName,
          })}
          subtitle={describeReason(locale, harbour, state) ?? ''}
        />
        <Button
          label={t('none.openHarbour', { harbour: harbour.shortName })}
          variant="tonal"
          onPress={() => router.push({ pathname: '/harbour/[id]', params: { id: harbour.id } })}
        />
      </>
    );
  }
  return (
    <>
      <PassageHeading
        title={t('none.title')}
        subtitle={
          laterOptions.length > 0
            ? t('none.tryLater')
            : t('none.nothingAhead', { dayCount: SEARCH_DAY_COUNT })
        }
      />
      {shortestWait && (
        <Notice
          tone="info"
          icon="hourglass"
          title={t('none.waitTitle')}
          message={t('none.wait', {
            time: locale.formatter.formatTime(shortestWait.departureMs, from.timeZone),
            duration: locale.formatter.formatDuration(shortestWait.waitMs),
            harbour: to.shortName,
          })}
        />
      )}
    </>
  );
}
