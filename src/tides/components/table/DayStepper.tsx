import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { addDays, type LocalDate } from '@/time/localDate';
import { DatePickerSheet } from '@/ui/components/calendar/DatePickerSheet';
import { PeriodStepper } from '@/ui/components/calendar/PeriodStepper';

interface DayStepperProps {
  date: LocalDate;
  today: LocalDate;
  onChange(date: LocalDate): void;
}

export function DayStepper({ date, today, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation('tides');
  const { formatDateHeading } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const year = date.slice(0, 4);
  const title = today.startsWith(year)
    ? formatDateHeading(date, 'long')
    : `${formatDateHeading(date, 'short')} ${year}`;
  return (
    <>
      <PeriodStepper
        title={title}
        titleLabel={t('chooseDate', { date: formatDateHeading(date, 'full') })}
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        onTitlePress={() => setIsPickerOpen(true)}
        onStep={(direction) => onChange(addDays(date, direction))}
      />
      {isPickerOpen && (
        <DatePickerSheet
          date={date}
          today={today}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
