import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Defs, Path } from 'react-native-svg';

import { BoatDrawing } from '@/ui/drawings/BoatDrawing';
import { BOAT_EXTENT_M } from '@/ui/drawings/boatShape';
import { Drawing } from '@/ui/drawings/Drawing';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { VerticalGradient } from '@/ui/drawings/VerticalGradient';
import { WaterBody } from '@/ui/drawings/WaterBody';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { SPACING } from '@/ui/theme/metrics';

const DRAUGHT_M = 1.5;
const CLEARANCE_M = 0.7;
const SILL_HEIGHT = 34;

/** A boat that clears a sill, as on the app's icon. */
export function TrialDrawing({ height }: { height: number }): ReactElement {
  const { t } = useTranslation('onboarding');
  const colors = useColors();
  const gradientId = useSvgId();
  const { screenWidth: width } = useLayout();
  const sillY = height - SILL_HEIGHT;
  const depthM = DRAUGHT_M + CLEARANCE_M;
  const pointsPerMetre = (sillY - SPACING.md) / (BOAT_EXTENT_M.mastHeight + depthM);
  const waterlineY = sillY - depthM * pointsPerMetre;
  const sillPath = [
    `M${0.08 * width} ${height}C${0.26 * width} ${height} ${0.24 * width} ${sillY} ${0.4 * width} ${sillY}`,
    `H${0.6 * width}C${0.76 * width} ${sillY} ${0.74 * width} ${height} ${0.92 * width} ${height}Z`,
  ].join('');
  return (
    <Drawing width={width} height={height} accessibilityLabel={t('trial.drawingDescription')}>
      <Defs>
        <VerticalGradient
          id={gradientId}
          colors={colors.passableGradient}
          topY={sillY}
          bottomY={height}
        />
      </Defs>
      <WaterBody width={width} surfaceY={waterlineY} bottomY={height} />
      <Path d={sillPath} fill={`url(#${gradientId})`} />
      <BoatDrawing
        x={width / 2}
        waterlineY={waterlineY}
        pointsPerMetre={pointsPerMetre}
        draughtM={DRAUGHT_M}
        sail="set"
      />
    </Drawing>
  );
}
