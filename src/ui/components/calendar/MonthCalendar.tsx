import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import {
  addDays,
  getIsoWeekday,
  getMonthStart,
  listDates,
  listMonthDates,
  type LocalDate,
} from '@/time/localDate';

import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';
import { MonthYearGrid } from './MonthYearGrid';
import { PeriodStepper } from './PeriodStepper';

export interface CalendarDay {
  readonly date: LocalDate;
  readonly dayOfMonth: number;
  readonly isSelected: boolean;
  readonly isToday: boolean;
}

interface MonthCalendarProps {
  /** Any date of the month that is shown. */
  month: LocalDate;
  selectedDate: LocalDate;
  today: LocalDate;
  /** Earlier dates cannot be chosen. */
  minDate?: LocalDate;
  onMonthChange(month: LocalDate): void;
  onSelect(date: LocalDate): void;
  renderDay(day: CalendarDay): ReactNode;
  /** What a screen reader says after the date. */
  describeDay?(date: LocalDate): string | undefined;
}

const DAYS_PER_WEEK = 7;

/** The one calendar of the app: weeks start on Monday, and the heading opens a year picker. */
export function MonthCalendar({
  month,
  selectedDate,
  today,
  minDate,
  onMonthChange,
  onSelect,
  renderDay,
  describeDay,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading } = useFormatter();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function selectMonth(selectedMonth: LocalDate): void {
    setIsChoosingMonth(false);
    onMonthChange(selectedMonth);
  }

  if (isChoosingMonth) return <MonthYearGrid month={month} onSelect={selectMonth} />;

  const weeks = listWeeks(month);
  const title = formatDateHeading(month, 'monthYear');
  return (
    <View style={styles.calendar}>
      <PeriodStepper
        title={title}
        titleLabel={t('calendar.chooseMonth', { month: title })}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onTitlePress={() => setIsChoosingMonth(true)}
        onStep={(direction) => onMonthChange(getMonthStart(month, direction))}
      />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="caption"
            weight="semibold"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.day}
          >
            {formatDateHeading(date, 'weekday').replace('.', '')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) =>
            date.startsWith(month.slice(0, 7)) ? (
              <PressTarget
                key={date}
                accessibilityLabel={[formatDateHeading(date, 'full'), describeDay?.(date)]
                  .filter(Boolean)
                  .join(', ')}
                aria-selected={date === selectedDate}
                disabled={minDate !== undefined && date < minDate}
                onPress={() => onSelect(date)}
                style={styles.day}
              >
                {renderDay({
                  date,
                  dayOfMonth: Number(date.slice(8)),
                  isSelected: date === selectedDate,
                  isToday: date === today,
                })}
              </PressTarget>
            ) : (
              <View key={date} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** Whole weeks, including the neighbouring months' dates. */
function listWeeks(month: LocalDate): LocalDate[][] {
  const dates = listMonthDates(month);
  const leadingDayCount = getIsoWeekday(dates[0]) - 1;
  const weekCount = Math.ceil((leadingDayCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listDates(addDays(dates[0], weekIndex * DAYS_PER_WEEK - leadingDayCount), DAYS_PER_WEEK),
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.xs },
  week: { flexDirection: 'row', gap: SPACING.xs },
  weekdays: { paddingTop: SPACING.xs, paddingBottom: 2 },
  day: { flex: 1 },
});
