import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { getMonthStart, type LocalDate } from '@/time/localDate';

import { useColors } from '../../hooks/useColors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';
import { PeriodStepper } from './PeriodStepper';

interface MonthYearGridProps {
  month: LocalDate;
  onSelect(month: LocalDate): void;
}

const YEARS_PER_PAGE = 20;
const MONTHS_PER_YEAR = 12;
/** Dates are stored with four-digit years. */
const MIN_YEAR = 1900;
const MAX_YEAR = 9900;

/** Chooses a year, then its month, so that any date is a few taps away. */
export function MonthYearGrid({ month, onSelect }: MonthYearGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading } = useFormatter();
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const [isChoosingYear, setIsChoosingYear] = useState(true);
  const firstYear = year - (year % YEARS_PER_PAGE);
  const title = isChoosingYear ? `${firstYear}–${firstYear + YEARS_PER_PAGE - 1}` : String(year);

  function stepYear(direction: 1 | -1): void {
    const nextYear = year + direction * (isChoosingYear ? YEARS_PER_PAGE : 1);
    setYear(Math.min(Math.max(nextYear, MIN_YEAR), MAX_YEAR));
  }

  function selectYear(selectedYear: number): void {
    setYear(selectedYear);
    setIsChoosingYear(false);
  }

  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    getMonthStart(`${year}-01-01`, index),
  );
  return (
    <View style={styles.container}>
      <PeriodStepper
        title={title}
        titleLabel={title}
        previousLabel={t('calendar.earlierYears')}
        nextLabel={t('calendar.laterYears')}
        onTitlePress={() => setIsChoosingYear(!isChoosingYear)}
        onStep={stepYear}
      />
      <View style={styles.grid}>
        {isChoosingYear
          ? years.map((cellYear) => (
              <GridCell
                key={cellYear}
                label={String(cellYear)}
                isSelected={month.startsWith(String(cellYear))}
                onPress={() => selectYear(cellYear)}
              />
            ))
          : months.map((cellMonth) => (
              <GridCell
                key={cellMonth}
                label={formatDateHeading(cellMonth, 'month')}
                isSelected={cellMonth === getMonthStart(month)}
                onPress={() => onSelect(cellMonth)}
              />
            ))}
      </View>
    </View>
  );
}

interface GridCellProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function GridCell({ label, isSelected, onPress }: GridCellProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.textPrimary : colors.surface;
  return (
    <PressTarget
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, { backgroundColor }]}
    >
      <AppText
        variant="label"
        color={isSelected ? 'background' : 'textPrimary'}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  cell: {
    flexGrow: 1,
    flexBasis: '22%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
  },
});
