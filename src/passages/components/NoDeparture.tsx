import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeReason, describeState } from '@/harbours/accessText';
import { useLocale } from '@/i18n/hooks/useLocale';
import { Button } from '@/ui/components/Button';
import { Notice } from '@/ui/components/Notice';

import { SEARCH_DAY_COUNT, type PassageForecast } from '../passageForecast';
import type { Passage } from '../passageOptions';
import { PassageHeading } from './PassageHeading';

interface NoDepartureProps {
  passage: Passage;
  forecast: PassageForecast;
  /** Any time of the chosen date. Times on other dates name their day. */
  referenceMs: number;
}

/** Why the chosen date has no option, and what to do instead. */
export function NoDeparture({
  passage: { from, to },
  forecast: { obstacle, laterOptions, shortestWait },
  referenceMs,
}: NoDepartureProps): ReactElement {
  const { t } = useTranslation('passages');
  const locale = useLocale();
  const { formatDayTime, formatDuration } = locale.formatter;

  if (obstacle?.isUnusable) {
    const { harbour, state } = obstacle;
    return (
      <>
        <PassageHeading
          title={t(state.status === 'noTimes' ? 'none.noTimes' : 'none.tooDeep', {
            harbour: harbour.shortName,
          })}
          subtitle={describeReason(locale, harbour, state) ?? undefined}
        />
        <Button
          label={t('none.openHarbour', { harbour: harbour.shortName })}
          variant="tonal"
          onPress={() => router.push({ pathname: '/harbour/[id]', params: { id: harbour.id } })}
        />
      </>
    );
  }

  function describeCause(): string {
    if (obstacle?.state.status === 'closed') {
      const { harbour, state } = obstacle;
      const nextOpening =
        state.nextWindow && describeState(locale, harbour, state, referenceMs, 'headline');
      const phrases = [harbour.shortName, describeReason(locale, harbour, state), nextOpening];
      return phrases.filter(Boolean).join('\u00a0· ');
    }
    return laterOptions.length > 0
      ? t('none.tryLater')
      : t('none.nothingAhead', { dayCount: SEARCH_DAY_COUNT });
  }

  return (
    <>
      <PassageHeading title={t('none.title')} subtitle={describeCause()} />
      {shortestWait && (
        <Notice
          tone="info"
          icon="hourglass"
          title={t('none.waitTitle')}
          message={t('none.wait', {
            time: formatDayTime(shortestWait.departureMs, from.timeZone, referenceMs),
            duration: formatDuration(shortestWait.waitMs),
            harbour: to.shortName,
          })}
        />
      )}
    </>
  );
}
