import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { GatedContent } from '@/subscription/components/GatedContent';
import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { useNowMs } from '@/time/hooks/useClock';
import { getLocalDate } from '@/time/zones';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { IconButton } from '@/ui/components/IconButton';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { Harbour } from '../harbour';
import { useHarbour } from '../hooks/useHarbours';
import { buildInstantAnswer } from '../page/harbourAnswer';
import type { HarbourContext } from '../page/harbourContext';
import { describeHarbour, formatPhone } from '../page/harbourText';
import { useDialler } from '../page/hooks/useDialler';
import { useHarbourContext } from '../page/hooks/useHarbourContext';
import { FavouriteButton } from './FavouriteButton';
import { HarbourAnswerHeading } from './HarbourAnswerHeading';
import { HarbourCurve } from './HarbourCurve';

interface HarbourSummaryProps {
  readonly harbourId: string;
  /** The chart's time. */
  readonly timeMs: number;
  readonly onClose: () => void;
}

const CURVE_HEIGHT = 216;
/** In a window lower than this, divided by the font scale, the curve would hide the chart. */
const MIN_CURVE_WINDOW_HEIGHT = 660;

/** The content of the chart's sheet. It renders nothing for an unknown id. */
export function HarbourSummary({ harbourId, ...props }: HarbourSummaryProps): ReactElement | null {
  const harbour = useHarbour(harbourId);
  return harbour && <SummaryContent harbour={harbour} {...props} />;
}

function SummaryContent({
  harbour,
  timeMs,
  onClose,
}: Omit<HarbourSummaryProps, 'harbourId'> & { readonly harbour: Harbour }): ReactElement {
  const { t } = useTranslation(['harbours', 'common']);
  const locale = useLocale();
  const dialPhone = useDialler();
  const gatedContext = useHarbourContext(harbour);
  const { phone } = harbour;
  const date = getLocalDate(timeMs, harbour.timeZone);
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {harbour.name}
          </AppText>
          <AppText color="textSecondary">{describeHarbour(locale, harbour)}</AppText>
        </View>
        <FavouriteButton harbour={harbour} />
        <IconButton icon="close" accessibilityLabel={t('common:action.close')} onPress={onClose} />
      </View>
      <View style={gatedContext.status !== 'ready' && styles.inset}>
        <GatedContent gated={gatedContext} promptVariant="card">
          {(context) => <SummaryTimes context={context} timeMs={timeMs} />}
        </GatedContent>
      </View>
      <View style={[styles.actions, styles.inset]}>
        <Button
          label={t('summary.details')}
          style={styles.details}
          onPress={() =>
            router.push({ pathname: '/harbour/[id]', params: { id: harbour.id, date } })
          }
        />
        {phone !== undefined && (
          <Button
            label={t('summary.call')}
            accessibilityLabel={t('office.call', { phone: formatPhone(phone) })}
            variant="tonal"
            icon="call"
            style={styles.call}
            onPress={() => dialPhone(phone)}
          />
        )}
      </View>
    </View>
  );
}

function SummaryTimes({
  context,
  timeMs,
}: {
  readonly context: HarbourContext;
  readonly timeMs: number;
}): ReactElement {
  const { t } = useTranslation('harbours');
  const nowMs = useNowMs();
  const { locale, harbour, tide } = context;
  const { height, fontScale } = useWindowDimensions();
  const width = useLayout().screenWidth - 2 * GUTTER;
  const date = getLocalDate(timeMs, harbour.timeZone);
  return (
    <View style={styles.summary}>
      <View>
        {timeMs !== nowMs && (
          <AppText weight="semibold" color="primary" style={styles.time}>
            {t('summary.at', {
              date: locale.formatter.formatDateHeading(date, 'medium'),
              time: locale.formatter.formatTime(timeMs, harbour.timeZone),
            })}
          </AppText>
        )}
        <HarbourAnswerHeading answer={buildInstantAnswer(context, timeMs)} isCompact />
      </View>
      {tide && height / fontScale >= MIN_CURVE_WINDOW_HEIGHT && (
        <Card style={styles.curve}>
          <HarbourCurve
            context={context}
            date={date}
            width={width}
            height={CURVE_HEIGHT}
            cursorMs={timeMs}
          />
        </Card>
      )}
      <ExpiryNotice style={styles.inset} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: GUTTER,
  },
  time: { paddingHorizontal: SPACING.xl },
  titles: { flex: 1 },
  inset: { paddingHorizontal: GUTTER },
  curve: { marginHorizontal: GUTTER, marginTop: -SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  details: { flexGrow: 8 },
  call: { flexGrow: 1 },
});
