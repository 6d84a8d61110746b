import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@/geo/position';
import { useLocale } from '@/i18n/hooks/useLocale';
import { GroundingCurve } from '@/tides/components/curve/GroundingCurve';
import { useNowMs } from '@/time/hooks/useClock';
import { intersectIntervals } from '@/time/intervals';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { getGroundingInterval } from '../../groundings';
import type { KeelForecast } from '../../keelForecast';
import { getFloatHeightM } from '../../keelSite';
import { describeEventTime } from '../../text/momentText';

interface CurveCardProps {
  readonly forecast: KeelForecast;
  readonly position: Position;
  readonly followingTouchMs: number | null;
  readonly cursorMs: number;
  onScrub(timeMs: number): void;
}

export function CurveCard({
  forecast,
  position,
  followingTouchMs,
  cursorMs,
  onScrub,
}: CurveCardProps): ReactElement {
  const { t } = useTranslation(['anchorages', 'common']);
  const locale = useLocale();
  const { formatLength, formatTime, formatTimeRange } = locale.formatter;
  const nowMs = useNowMs();
  const width = useLayout().screenWidth - 2 * GUTTER;
  const { site, period, groundings } = forecast;
  const { timeZone } = site;
  const floatHeightM = getFloatHeightM(site);
  const agroundIntervals = intersectIntervals(groundings.map(getGroundingInterval), [period]);
  const intervals = agroundIntervals.map((span) => formatTimeRange(span, timeZone)).join(', ');
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="label" role="heading">
          {t('curve.title')}
        </AppText>
        {followingTouchMs !== null && (
          <AppText color="textSecondary" style={styles.note}>
            {t('state.touchesAgain', {
              when: describeEventTime(locale, followingTouchMs, { timeZone, nowMs }),
            })}
          </AppText>
        )}
      </View>
      <GroundingCurve
        width={width}
        period={period}
        timeZone={timeZone}
        position={position}
        model={site.model}
        allowance={site.allowance}
        floatHeightM={floatHeightM}
        seabedHeightM={-site.bottomBelowDatumM}
        floatLabel={t('curve.floatsAt', { height: formatLength(floatHeightM, 'up') })}
        agroundIntervals={agroundIntervals}
        cursor={{
          timeMs: cursorMs,
          label: cursorMs === nowMs ? t('common:now') : formatTime(cursorMs, timeZone),
        }}
        onScrub={onScrub}
        accessibilityLabel={
          intervals === '' ? t('curve.afloatDescription') : t('curve.description', { intervals })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: SPACING.xs,
  },
  note: { flexShrink: 1 },
});
