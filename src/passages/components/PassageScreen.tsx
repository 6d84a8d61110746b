import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccessCalculator } from '@/harbours/accessCalculator';
import { useAccessCalculator } from '@/harbours/hooks/useAccessCalculator';
import { useHarbour } from '@/harbours/hooks/useHarbours';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { GatedContent } from '@/subscription/components/GatedContent';
import { useClock, useNowMs } from '@/time/hooks/useClock';
import { listMonthDates, type LocalDate } from '@/time/localDate';
import { getLocalDate } from '@/time/zones';
import { DatePickerSheet } from '@/ui/components/calendar/DatePickerSheet';

import { usePlan } from '../hooks/usePlan';
import { hasDeparture } from '../passageForecast';
import { createPassage, type PassageOption } from '../passageOptions';
import { changeHarbours, computeDurationMs } from '../plan';
import { PassageFrame } from './PassageFrame';
import { PassageHeading } from './PassageHeading';
import { PassageResults, type RenderDepartureAlert } from './PassageResults';
import { PlanInputs } from './PlanInputs';

interface PassageScreenProps {
  fromId?: string;
  toId?: string;
  renderAlert: RenderDepartureAlert;
}

export function PassageScreen({ fromId, toId, renderAlert }: PassageScreenProps): ReactElement {
  const { t } = useTranslation('passages');
  const { formatDateHeading } = useFormatter();
  const deviceTimeZone = useClock().getTimeZone();
  const gatedCalculator = useAccessCalculator();
  const [plan, changePlan] = usePlan(fromId, toId);
  const [chosenMs, setChosenMs] = useState<number | null>(null);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const from = useHarbour(plan.fromId ?? '');
  const to = useHarbour(plan.toId ?? '');
  const timeZone = from?.timeZone ?? deviceTimeZone;
  const today = getLocalDate(useNowMs(), timeZone);
  // A remembered date that has passed gives way to today.
  const date = plan.date !== null && plan.date > today ? plan.date : today;
  const passage =
    from && to && plan.distanceNm !== null
      ? createPassage(from, to, computeDurationMs(plan.distanceNm, plan.speedKn))
      : null;

  function chooseOption({ departure }: PassageOption): void {
    setChosenMs(departure.endMs - 1);
    changePlan({ ...plan, date: getLocalDate(departure.startMs, timeZone) });
  }

  function findDatesWithoutDeparture(month: LocalDate): LocalDate[] {
    if (!passage || gatedCalculator.status !== 'ready') return [];
    return listMonthDates(month).filter(
      (monthDate) => monthDate >= today && !hasDeparture(gatedCalculator.value, passage, monthDate),
    );
  }

  function renderPlan(calculator: AccessCalculator): ReactNode {
    const inputs = <PlanInputs plan={plan} from={from} to={to} onChange={changePlan} />;
    if (!passage) {
      return (
        <>
          <PassageHeading
            title={t('intro.title')}
            subtitle={t(from && to ? 'intro.distance' : 'intro.harbours')}
          />
          {inputs}
        </>
      );
    }
    return (
      <PassageResults
        calculator={calculator}
        passage={passage}
        date={date}
        chosenMs={chosenMs}
        inputs={inputs}
        renderAlert={renderAlert}
        onChoose={chooseOption}
      />
    );
  }

  return (
    <>
      <PassageFrame
        from={from}
        to={to}
        dateLabel={formatDateHeading(date, 'medium')}
        scrollKey={`${date} ${chosenMs}`}
        onDatePress={() => setIsPickingDate(true)}
        onSwap={() => changePlan(changeHarbours(plan, plan.toId, plan.fromId))}
      >
        {gatedCalculator.status !== 'ready' && <PassageHeading title={t('intro.title')} />}
        <GatedContent gated={gatedCalculator} promptVariant="card">
          {renderPlan}
        </GatedContent>
      </PassageFrame>
      {isPickingDate && (
        <DatePickerSheet
          date={date}
          today={today}
          minDate={today}
          marks={{ label: t('none.title'), findDates: findDatesWithoutDeparture }}
          onSelect={(selectedDate) => changePlan({ ...plan, date: selectedDate })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
