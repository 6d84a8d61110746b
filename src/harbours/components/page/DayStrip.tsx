import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import {
  addDays,
  countDaysBetween,
  listDates,
  listMonthDates,
  type LocalDate,
} from '@/time/localDate';
import { AppText } from '@/ui/components/AppText';
import { DatePickerSheet } from '@/ui/components/calendar/DatePickerSheet';
import { IconButton } from '@/ui/components/IconButton';
import { PressTarget } from '@/ui/components/PressTarget';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII, SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

import type { HarbourContext } from '../../page/harbourContext';

interface DayStripProps {
  readonly context: HarbourContext;
  readonly date: LocalDate;
  readonly today: LocalDate;
  readonly onSelect: (date: LocalDate) => void;
}

interface DayButtonProps {
  readonly date: LocalDate;
  readonly isToday: boolean;
  readonly isSelected: boolean;
  readonly isClosed: boolean;
  readonly onSelect: (date: LocalDate) => void;
}

const MIN_CELL_WIDTH = 50;
const CRAMPED_CELL_WIDTH = 72;
const MAX_FONT_SCALE = 1.3;

/** A page of consecutive days that contains `date`, and the calendar for any other. */
export function DayStrip({ context, date, today, onSelect }: DayStripProps): ReactElement {
  const { t } = useTranslation(['harbours', 'common']);
  const { formatDateHeading } = useFormatter();
  const { screenWidth, isCramped } = useLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const cellCount = Math.floor(
    (screenWidth - 2 * GUTTER - TOUCH_TARGET) / (isCramped ? CRAMPED_CELL_WIDTH : MIN_CELL_WIDTH),
  );
  const pageIndex = Math.floor(countDaysBetween(today, date) / cellCount);
  const isClosed = (candidate: LocalDate): boolean =>
    context.calculator.isClosedAllDay(context.harbour, candidate);
  return (
    <View style={styles.section}>
      {pageIndex !== 0 && <SectionHeading title={formatDateHeading(date, 'monthYear')} />}
      <View style={styles.strip}>
        {listDates(addDays(today, pageIndex * cellCount), cellCount).map((cellDate) => (
          <DayButton
            key={cellDate}
            date={cellDate}
            isToday={cellDate === today}
            isSelected={cellDate === date}
            isClosed={isClosed(cellDate)}
            onSelect={onSelect}
          />
        ))}
        <IconButton
          icon="calendar-outline"
          color="primary"
          background="surface"
          accessibilityLabel={t('common:calendar.title')}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <DatePickerSheet
          date={date}
          today={today}
          marks={{
            label: t('days.noAccess'),
            findDates: (month) => listMonthDates(month).filter(isClosed),
          }}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

function DayButton({
  date,
  isToday,
  isSelected,
  isClosed,
  onSelect,
}: DayButtonProps): ReactElement {
  const { t } = useTranslation('harbours');
  const { formatDateHeading } = useFormatter();
  const colors = useColors();
  const label = formatDateHeading(date, 'long');
  const markColor = isSelected ? colors.background : colors.closedText;
  return (
    <PressTarget
      accessibilityLabel={isClosed ? `${label}, ${t('days.noAccess')}` : label}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && { backgroundColor: colors.textPrimary }]}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color={isSelected ? 'background' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {isToday ? t('days.today') : formatDateHeading(date, 'weekday').replace('.', '')}
      </AppText>
      <AppText
        variant="title"
        color={isSelected ? 'background' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </AppText>
      {isClosed && <View style={[styles.closedMark, { backgroundColor: markColor }]} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  strip: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  cell: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADII.cell },
  closedMark: { position: 'absolute', bottom: 4, width: 14, height: 3, borderRadius: RADII.round },
});
