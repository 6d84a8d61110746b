import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonthStart, type LocalDate } from '@/time/localDate';
import { AppText } from '@/ui/components/AppText';
import { MonthCalendar } from '@/ui/components/calendar/MonthCalendar';
import { SPACING } from '@/ui/theme/metrics';

import type { TideModel } from '../../tideModel';
import { computeTideMonth } from '../../tideTable';
import { CoefficientCell, LARGE_COEFFICIENT, useLargeCoefficientStyle } from './CoefficientCell';

interface TideCalendarProps {
  model: TideModel;
  timeZone: string;
  date: LocalDate;
  today: LocalDate;
  onChange(date: LocalDate): void;
}

export function TideCalendar({
  model,
  timeZone,
  date,
  today,
  onChange,
}: TideCalendarProps): ReactElement {
  const { t } = useTranslation('tides');
  const [swatchColor] = useLargeCoefficientStyle().gradient;
  const days = computeTideMonth(model, timeZone, getMonthStart(date));

  function describeDay(dayDate: LocalDate): string {
    const { maxCoefficient, moon } = days[dayDate];
    const coefficientText = t('coefficient', { coefficient: maxCoefficient });
    return moon.isPrincipal ? `${coefficientText}, ${t(`moon.${moon.name}`)}` : coefficientText;
  }

  return (
    <>
      <MonthCalendar
        month={date}
        selectedDate={date}
        today={today}
        onMonthChange={onChange}
        onSelect={onChange}
        renderDay={(day) => <CoefficientCell {...day} {...days[day.date]} />}
        describeDay={describeDay}
      />
      <View style={styles.legend}>
        <AppText color="textSecondary">{t('month.legend')}</AppText>
        <View style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: swatchColor }]} />
          <AppText color="textSecondary">
            {t('month.large', { coefficient: LARGE_COEFFICIENT })}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
