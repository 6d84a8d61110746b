import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useClock, useNowMs } from '@/time/hooks/useClock';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { DimensionLine } from '@/ui/drawings/DimensionLine';
import { Drawing } from '@/ui/drawings/Drawing';
import { MarginHatch } from '@/ui/drawings/MarginHatch';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { WaterBody } from '@/ui/drawings/WaterBody';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { getAllowancePeriod } from '../../allowance';
import { formatSmallLength } from '../../tideText';

interface AllowancePreviewProps {
  /** Null while the form has no valid reading. */
  reductionM: number | null;
}

const DRAWING_HEIGHT = 104;
const PREDICTION_Y = 28;
const POINTS_PER_METRE = 130;
const MAX_DROP = 60;

export function AllowancePreview({ reductionM }: AllowancePreviewProps): ReactElement {
  const { t } = useTranslation('allowance');
  const colors = useColors();
  const formatter = useFormatter();
  const clock = useClock();
  const nowMs = useNowMs();
  const width = useLayout().screenWidth - 2 * GUTTER;
  const drop = Math.min(MAX_DROP, (reductionM ?? 0) * POINTS_PER_METRE);
  const surfaceY = PREDICTION_Y + drop;
  const time = formatter.formatDayTime(getAllowancePeriod(nowMs).endMs, clock.getTimeZone(), nowMs);
  const title = reductionM
    ? t('preview.less', { height: formatSmallLength(formatter, reductionM, 'up') })
    : t('preview.none');
  const emptyMessage = reductionM === null ? t('intro') : t('preview.neverAdds');
  return (
    <Card>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="headline">{title}</AppText>
        <AppText color="textSecondary">
          {reductionM ? t('preview.until', { time }) : emptyMessage}
        </AppText>
      </View>
      <Drawing width={width} height={DRAWING_HEIGHT} accessibilityLabel={title}>
        {drop > 0 && <MarginHatch x={0} y={PREDICTION_Y} width={width} height={drop} />}
        <WaterBody width={width} surfaceY={surfaceY} bottomY={DRAWING_HEIGHT} />
        {drop > 0 && (
          <DashedLine startX={0} endX={width} y={PREDICTION_Y} color={colors.textPrimary} />
        )}
        <SvgLabel
          x={GUTTER}
          y={PREDICTION_Y - 7}
          text={t('preview.prediction')}
          color={colors.textSecondary}
        />
        <DimensionLine
          x={width - 2 * GUTTER}
          topY={PREDICTION_Y}
          bottomY={surfaceY}
          color={colors.textPrimary}
          isEmphasised
        />
      </Drawing>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2, paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: SPACING.xs },
});
