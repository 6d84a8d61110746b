import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoatDrawing } from '@/ui/drawings/BoatDrawing';
import { BOAT_EXTENT_M } from '@/ui/drawings/boatShape';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { DimensionLine } from '@/ui/drawings/DimensionLine';
import { Drawing } from '@/ui/drawings/Drawing';
import { Seabed } from '@/ui/drawings/Seabed';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { WaterBody } from '@/ui/drawings/WaterBody';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

const SAND_HEIGHT = 26;
const DRAUGHT_M = 1.5;
const DEPTH_M = 1.7;
const SHORTFALL_M = 1.3;
const KEEL_X_SHARE = 0.37;
const SCENE_WIDTH_M = 14;

/** A boat on a sea that stands below its predicted level. */
export function CautionDrawing({ height }: { height: number }): ReactElement {
  const { t } = useTranslation('onboarding');
  const colors = useColors();
  const { screenWidth: width } = useLayout();
  const seabedY = height - SAND_HEIGHT;
  const pointsPerMetre = Math.min(
    width / SCENE_WIDTH_M,
    (seabedY - SPACING.md) / (BOAT_EXTENT_M.mastHeight + DEPTH_M),
  );
  const waterlineY = seabedY - DEPTH_M * pointsPerMetre;
  const predictedY = waterlineY - SHORTFALL_M * pointsPerMetre;
  const keelX = KEEL_X_SHARE * width;
  const dimensionX = keelX + BOAT_EXTENT_M.bow * pointsPerMetre + SPACING.xxl;
  const labelProps = {
    x: dimensionX - SPACING.xs,
    color: colors.textPrimary,
    maxWidth: width - dimensionX - GUTTER,
  };
  return (
    <Drawing width={width} height={height} accessibilityLabel={t('caution.drawing.description')}>
      <WaterBody width={width} surfaceY={waterlineY} bottomY={height} />
      <Seabed width={width} topY={seabedY} bottomY={height} />
      <DashedLine startX={0} endX={width} y={predictedY} color={colors.curveStroke} />
      <BoatDrawing
        x={keelX}
        waterlineY={waterlineY}
        pointsPerMetre={pointsPerMetre}
        draughtM={DRAUGHT_M}
        sail="set"
      />
      <DimensionLine
        x={dimensionX}
        topY={predictedY}
        bottomY={waterlineY}
        color={colors.warningText}
        isEmphasised
      />
      <SvgLabel {...labelProps} y={predictedY - 7} text={t('caution.drawing.predicted')} />
      <SvgLabel {...labelProps} y={waterlineY + 17} text={t('caution.drawing.actual')} />
    </Drawing>
  );
}
