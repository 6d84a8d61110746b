import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/time/localDate';

import { Button } from '../Button';
import { ModalSheet } from '../ModalSheet';
import { Notice } from '../Notice';
import { DayCell } from './DayCell';
import { MonthCalendar } from './MonthCalendar';

interface DatePickerSheetProps {
  date: LocalDate;
  today: LocalDate;
  minDate?: LocalDate;
  /** Days to underline in red, and what that means. `findDates` gets a date of the shown month. */
  marks?: { label: string; findDates(month: LocalDate): readonly LocalDate[] };
  onSelect(date: LocalDate): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

export function DatePickerSheet({
  date,
  today,
  minDate,
  marks,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(date);
  const markedDates = marks?.findDates(month) ?? [];

  function selectDate(selectedDate: LocalDate): void {
    onSelect(selectedDate);
    onClose();
  }

  return (
    <ModalSheet title={t('calendar.title')} onClose={onClose}>
      <MonthCalendar
        month={month}
        selectedDate={date}
        today={today}
        minDate={minDate}
        onMonthChange={setMonth}
        onSelect={selectDate}
        renderDay={(day) => <DayCell {...day} isMarked={markedDates.includes(day.date)} />}
        describeDay={(dayDate) => (markedDates.includes(dayDate) ? marks?.label : undefined)}
      />
      {markedDates.length > 0 && <Notice tone="closed" icon="remove" title={marks?.label} />}
      <Button label={t('today')} variant="tonal" onPress={() => selectDate(today)} />
    </ModalSheet>
  );
}
