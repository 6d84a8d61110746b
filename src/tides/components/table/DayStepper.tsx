import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { addDays, type LocalDate } from '@/time/localDate';
import { DatePickerSheet } from '@/ui/components/calendar/DatePickerSheet';
import { PeriodStepper } from '@/ui/components/calendar/PeriodStepper';
import { estimateTextWidth } from '@/ui/drawings/labelLayout';
import { useLayout } from '@/ui/hooks/useLayout';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

interface DayStepperProps {
  date: LocalDate;
  today: LocalDate;
  onChange(date: LocalDate): void;
}

/** The gutters, the two buttons and the title's chevron. */
const CONTROLS_WIDTH = 162;

export function DayStepper({ date, today, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation('tides');
  const { formatDateHeading } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const year = date.slice(0, 4);
  const { screenWidth } = useLayout();
  // A title that wraps would move the buttons from one day to the next.
  const longTitle = formatDateHeading(date, 'long');
  const isLongTitleShown =
    today.startsWith(year) &&
    estimateTextWidth(longTitle, TEXT_VARIANTS.value.fontSize) <= screenWidth - CONTROLS_WIDTH;
  const shortTitle = formatDateHeading(date, 'short') + (today.startsWith(year) ? '' : ` ${year}`);
  return (
    <>
      <PeriodStepper
        title={isLongTitleShown ? longTitle : shortTitle}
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
