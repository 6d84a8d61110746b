import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import type { LocalDate } from '@/time/localDate';
import { AppText } from '@/ui/components/AppText';
import { Section } from '@/ui/components/Section';
import { DayBar } from '@/ui/drawings/DayBar';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { WeekRow } from '../../page/weekRows';

interface WeekCardProps {
  readonly rows: readonly WeekRow[];
  readonly selectedDate: LocalDate;
  readonly today: LocalDate;
}

const AXIS_HOURS = ['00', '06', '12', '18', '24'];
const AXIS_LABEL_WIDTH = 24;
const DATE_COLUMN_WIDTH = 62;
const COEFFICIENT_COLUMN_WIDTH = 50;
/** Larger text would leave no room for the bars. Each row has a spoken equivalent. */
const MAX_FONT_SCALE = 1.4;

export function WeekCard({ rows, selectedDate, today }: WeekCardProps): ReactElement {
  const { t } = useTranslation('harbours');
  const { formatDate, formatDateHeading } = useFormatter();
  const nowMs = useNowMs();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const dateColumn = { width: DATE_COLUMN_WIDTH * fontScale };
  const coefficientColumn = { width: COEFFICIENT_COLUMN_WIDTH * fontScale };
  const firstDate = rows[0].date;
  const title =
    firstDate === today
      ? t('week.title')
      : t('week.titleFrom', { date: formatDate(firstDate, 'dayMonth') });
  return (
    <Section title={title} detail={t('week.legend')}>
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={dateColumn} />
          <View style={styles.axis}>
            {AXIS_HOURS.map((hour) => (
              <AppText
                key={hour}
                variant="caption"
                color="textSecondary"
                align="center"
                allowFontScaling={false}
                style={styles.axisLabel}
              >
                {hour}
              </AppText>
            ))}
          </View>
          <AppText
            variant="caption"
            color="textSecondary"
            align="right"
            allowFontScaling={false}
            style={coefficientColumn}
          >
            {t('week.coefficientColumn')}
          </AppText>
        </View>
        {rows.map(({ date, period, windows, coefficient, accessibilityLabel }) => (
          <View key={date} accessible role="img" aria-label={accessibilityLabel} style={styles.row}>
            <AppText
              weight={date === selectedDate ? 'bold' : 'medium'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={dateColumn}
            >
              {formatDateHeading(date, 'weekdayDay').replace('.', '')}
            </AppText>
            <View style={styles.bar}>
              {windows ? (
                <DayBar
                  period={period}
                  windows={windows}
                  markerMs={nowMs}
                  height={13}
                  tickCount={3}
                />
              ) : (
                <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {t('answer.noTimes')}
                </AppText>
              )}
            </View>
            <AppText
              weight="semibold"
              align="right"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={coefficientColumn}
            >
              {coefficient}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  axis: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -AXIS_LABEL_WIDTH / 2,
  },
  axisLabel: { minWidth: AXIS_LABEL_WIDTH },
  bar: { flex: 1 },
});
