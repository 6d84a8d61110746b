import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccessCalculator } from '@/harbours/accessCalculator';
import { LocaleContext, useLocale } from '@/i18n/hooks/useLocale';
import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { AllowanceNotice } from '@/tides/components/AllowanceNotice';
import { useNowMs } from '@/time/hooks/useClock';
import { containsTime, type Interval } from '@/time/intervals';
import type { LocalDate } from '@/time/localDate';
import { getDayInterval } from '@/time/zones';
import { Notice } from '@/ui/components/Notice';

import { assessOption, forecastPassage, SEARCH_DAY_COUNT } from '../passageForecast';
import { selectBestOption, type Passage, type PassageOption } from '../passageOptions';
import { describeArrival, describeDeparture, getPassageLocale } from '../passageText';
import { HarbourNotes } from './HarbourNotes';
import { NoDeparture } from './NoDeparture';
import { OptionDetails } from './OptionDetails';
import { OptionList } from './OptionList';
import { OptionWarnings } from './OptionWarnings';
import { PassageDiagram } from './PassageDiagram';
import { PassageHeading } from './PassageHeading';

export type RenderDepartureAlert = (passage: Passage, departure: Interval) => ReactNode;

interface PassageResultsProps {
  calculator: AccessCalculator;
  passage: Passage;
  date: LocalDate;
  /** A minute of the option that the user chose. Otherwise the day's best is shown. */
  chosenMs: number | null;
  inputs: ReactNode;
  renderAlert: RenderDepartureAlert;
  onChoose(option: PassageOption): void;
}

export function PassageResults({
  calculator,
  passage,
  date,
  chosenMs,
  inputs,
  renderAlert,
  onChoose,
}: PassageResultsProps): ReactElement {
  const { t } = useTranslation('passages');
  const nowMs = useNowMs();
  const day = getDayInterval(date, passage.from.timeZone);
  const locale = getPassageLocale(useLocale(), passage, day.startMs);
  const forecast = forecastPassage(calculator, passage, date, nowMs);
  const option =
    forecast.dayOptions.find(
      ({ departure }) => chosenMs !== null && containsTime(departure, chosenMs),
    ) ?? selectBestOption(forecast.dayOptions);
  const selection = option && { passage, option, risks: assessOption(calculator, passage, option) };
  const otherOptions = forecast.dayOptions.filter((candidate) => candidate !== option);
  return (
    <LocaleContext value={locale}>
      {selection ? (
        <>
          <PassageHeading
            title={t('leave', { times: describeDeparture(locale, passage, option) })}
            subtitle={t('arrive', { times: describeArrival(locale, passage, option) })}
          />
          <OptionWarnings {...selection} />
          <PassageDiagram passage={passage} option={option} />
        </>
      ) : (
        <NoDeparture passage={passage} forecast={forecast} referenceMs={day.startMs} />
      )}
      <ExpiryNotice />
      {inputs}
      <Notice tone="neutral" icon="swap-horizontal" message={t('streams')} />
      {selection && <OptionDetails {...selection} />}
      {option && renderAlert(passage, option.departure)}
      {option && <HarbourNotes harbours={[passage.from, passage.to]} />}
      <AllowanceNotice
        period={{
          startMs: day.startMs,
          endMs: getDayInterval(date, passage.from.timeZone, SEARCH_DAY_COUNT).endMs,
        }}
      />
      <OptionList
        title={t('list.sameDay')}
        passage={passage}
        options={otherOptions}
        onSelect={onChoose}
      />
      <OptionList
        title={t('list.best', { dayCount: SEARCH_DAY_COUNT })}
        passage={passage}
        options={forecast.laterOptions}
        onSelect={onChoose}
      />
    </LocaleContext>
  );
}
