import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Divider } from '@/ui/components/Divider';
import { Icon } from '@/ui/components/Icon';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { TideDay } from '../../tideTable';
import { CoefficientScale } from './CoefficientScale';
import { MoonDisc } from './MoonDisc';

interface SpringNeapCardProps {
  day: TideDay;
  timeZone: string;
}

const APPROACH_KEYS = {
  springs: { title: 'building', detail: 'peak' },
  neaps: { title: 'easing', detail: 'trough' },
} as const;

export function SpringNeapCard({ day, timeZone }: SpringNeapCardProps): ReactElement {
  const { t } = useTranslation('tides');
  const { formatDate, formatTime, formatTimeRange } = useFormatter();
  const { screenWidth } = useLayout();
  const { peak, daylight, moon } = day;
  const approach = peak.date === day.date ? null : APPROACH_KEYS[peak.kind];
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText variant="label" role="heading">
          {t(`trend.${approach?.title ?? peak.kind}`)}
        </AppText>
        {approach && (
          <AppText color="textSecondary">
            {t(`trend.${approach.detail}`, { date: formatDate(peak.date, 'short') })}
          </AppText>
        )}
      </View>
      <CoefficientScale
        coefficient={Math.max(...day.coefficients)}
        width={screenWidth - 4 * GUTTER}
      />
      <Divider inset={0} />
      <View style={[styles.line, styles.almanac]}>
        {daylight && (
          <View
            accessible
            aria-label={t('sun', {
              sunrise: formatTime(daylight.startMs, timeZone),
              sunset: formatTime(daylight.endMs, timeZone),
            })}
            style={styles.fact}
          >
            <Icon name="sunny" size={18} color="warningText" />
            <AppText weight="medium" style={styles.factText}>
              {formatTimeRange(daylight, timeZone, ' – ')}
            </AppText>
          </View>
        )}
        <View style={styles.fact}>
          <MoonDisc cycleFraction={moon.cycleFraction} size={16} />
          <AppText weight="medium" style={styles.factText}>
            {t(`moon.${moon.name}`)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  almanac: { paddingTop: SPACING.xs, rowGap: 6 },
  fact: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  factText: { flexShrink: 1 },
});
