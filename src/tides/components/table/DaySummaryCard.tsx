import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { PressTarget } from '@/ui/components/PressTarget';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { TideDay } from '../../tideTable';
import { describeEvent, describeTimeZones } from '../../tideText';

interface DaySummaryCardProps {
  day: TideDay;
  timeZone: string;
  onPress(): void;
}

/** Screen width below which four times in the title style would touch. */
const MIN_LARGE_TIME_WIDTH = 360;

/** The selected day of the month view. */
export function DaySummaryCard({ day, timeZone, onPress }: DaySummaryCardProps): ReactElement {
  const { t } = useTranslation('tides');
  const locale = useLocale();
  const { isCramped, screenWidth } = useLayout();
  const timeVariant = screenWidth < MIN_LARGE_TIME_WIDTH ? 'label' : 'title';
  const { formatDateHeading, formatLength, formatWallTime, getZoneLabel } = locale.formatter;
  const title = formatDateHeading(day.date, 'long');
  const [first, last] = day.coefficients;
  const zoneNote = describeTimeZones(locale, day.events, timeZone);
  const eventTexts = day.events.map((event) => describeEvent(locale, event, timeZone));
  return (
    <PressTarget accessibilityLabel={[title, ...eventTexts].join('. ')} onPress={() => onPress()}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText variant="label">{title}</AppText>
            <AppText color="textSecondary">
              {last ? t('dayCoefficients', { first, last }) : t('dayCoefficient', { first })}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </View>
        <View style={styles.events}>
          {day.events.map(({ kind, timeMs, heightM }) => (
            <View key={timeMs} style={isCramped ? styles.wideEvent : styles.event}>
              <AppText weight="semibold" color={kind === 'high' ? 'primary' : 'textSecondary'}>
                {t(`kind.${kind}`)}
              </AppText>
              <AppText variant={timeVariant} weight="bold">
                {formatWallTime(timeMs, timeZone)}
              </AppText>
              <AppText color="textSecondary">{formatLength(heightM, 'down')}</AppText>
              {!zoneNote && getZoneLabel(timeMs, timeZone) && (
                <AppText color="textSecondary">{getZoneLabel(timeMs, timeZone)}</AppText>
              )}
            </View>
          ))}
        </View>
        {zoneNote && <AppText color="textSecondary">{zoneNote}</AppText>}
      </Card>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  events: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  event: { flexGrow: 1 },
  wideEvent: { width: '50%' },
});
