import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import { useNowMs } from '@/time/hooks/useClock';
import type { LocalDate } from '@/time/localDate';
import { convertWallTime, getLocalDate, getWallMinute } from '@/time/zones';
import { AppText } from '@/ui/components/AppText';
import { DatePickerSheet } from '@/ui/components/calendar/DatePickerSheet';
import { Icon } from '@/ui/components/Icon';
import { PressTarget } from '@/ui/components/PressTarget';
import { useColors } from '@/ui/hooks/useColors';
import { RADII, SPACING, TOUCH_TARGET } from '@/ui/theme/metrics';

import { MAX_CONTROL_FONT_SCALE } from '../chartFrame';
import { useChartStore } from '../hooks/useChartStore';
import type { ChartDay } from '../hooks/useChartTime';

/** The slider's time and date, with the date picker and the way back to the present. */
export function TimeReadout({ day: { date, timeZone } }: { readonly day: ChartDay }): ReactElement {
  const { t } = useTranslation(['chart', 'common']);
  const { formatWallTime, getZoneLabel, formatDate } = useFormatter();
  const store = useChartStore();
  const timeMs = useObservable(store.timeMs);
  const today = getLocalDate(useNowMs(), timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const zoneLabel = getZoneLabel(timeMs, timeZone);
  const year = date.slice(0, 4);
  const dateText = today.startsWith(year)
    ? formatDate(date, 'short')
    : `${formatDate(date, 'dayMonth')} ${year}`;

  function selectDate(selectedDate: LocalDate): void {
    store.selectTime(convertWallTime(selectedDate, getWallMinute(timeMs, timeZone), timeZone));
  }

  return (
    <View style={styles.readout}>
      <PressTarget
        accessibilityLabel={t('slider.chooseDate', { date: formatDate(date, 'full') })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.timeAndDate}
      >
        <AppText variant="headline" maxFontSizeMultiplier={1.15}>
          {formatWallTime(timeMs, timeZone)}
          {zoneLabel !== null && (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.15}>
              {` ${zoneLabel}`}
            </AppText>
          )}
        </AppText>
        <View style={styles.date}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {dateText}
          </AppText>
          <Icon name="chevron-down" size={15} color="textSecondary" />
        </View>
      </PressTarget>
      <NowButton />
      {isPickerOpen && (
        <DatePickerSheet
          date={date}
          today={today}
          onSelect={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

function NowButton(): ReactElement {
  const { t } = useTranslation(['chart', 'common']);
  const colors = useColors();
  const store = useChartStore();
  const isFollowingClock = useObservable(store.isFollowingClock);
  const backgroundColor = isFollowingClock ? colors.surfaceVariant : colors.primary;
  return (
    <PressTarget
      accessibilityLabel={t('common:now')}
      aria-selected={isFollowingClock}
      onPress={() => store.followClock()}
      style={styles.nowTarget}
    >
      <View style={[styles.nowPill, { backgroundColor }]}>
        {!isFollowingClock && <Icon name="arrow-undo" size={15} color="onPrimary" />}
        <AppText
          weight="semibold"
          color={isFollowingClock ? 'textPrimary' : 'onPrimary'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {t('common:now')}
        </AppText>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  timeAndDate: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
  },
  date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  nowTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  nowPill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
  },
});
