import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { createLengthFieldSchema } from '@/i18n/fieldSchemas';
import { useLocale } from '@/i18n/hooks/useLocale';
import { BoatDrawing } from '@/ui/drawings/BoatDrawing';
import { BOAT_EXTENT_M } from '@/ui/drawings/boatShape';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { DIMENSION_LABEL_HEIGHTS, DimensionLabel } from '@/ui/drawings/DimensionLabel';
import { DimensionLine } from '@/ui/drawings/DimensionLine';
import { Drawing } from '@/ui/drawings/Drawing';
import { MarginHatch } from '@/ui/drawings/MarginHatch';
import { Seabed } from '@/ui/drawings/Seabed';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { WaterBody } from '@/ui/drawings/WaterBody';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import { DEFAULT_MARGIN_M, DRAUGHT_RANGE, MARGIN_RANGE } from '../boat';
import type { BoatForm } from '../hooks/useBoatForm';

/** Shapes the keel until a draught is entered. It is never labelled or saved. */
const OUTLINE_DRAUGHT_M = 1.5;
const SAND_HEIGHT = 42;
/** The scene's width in metres at its largest scale: the boat and the labels beside it. */
const SCENE_WIDTH_M = 13.4;
const KEEL_X_SHARE = 0.43;
/** From this height in points, the water has room for the margin's label below the rudder. */
const MIN_LABELLED_WATER_HEIGHT = 40;

interface DraughtDrawingProps {
  control: BoatForm['control'];
  height: number;
}

/** The boat over its safety margin, to scale with the values in the form. */
export function DraughtDrawing({ control, height }: DraughtDrawingProps): ReactElement {
  const { t } = useTranslation('boat');
  const colors = useColors();
  const locale = useLocale();
  const { screenWidth: width } = useLayout();
  const [keelText, marginText] = useWatch({ control, name: ['keelDraught', 'margin'] });
  const draughtM = createLengthFieldSchema(locale, DRAUGHT_RANGE).safeParse(keelText).data;
  const marginM = createLengthFieldSchema(locale, MARGIN_RANGE).safeParse(marginText).data;

  const drawnDraughtM = draughtM ?? OUTLINE_DRAUGHT_M;
  const depthM = drawnDraughtM + (marginM ?? DEFAULT_MARGIN_M);
  const seabedY = height - SAND_HEIGHT;
  const pointsPerMetre = Math.min(
    width / SCENE_WIDTH_M,
    (seabedY - SPACING.sm) / (BOAT_EXTENT_M.mastHeight + depthM),
  );
  const waterlineY = seabedY - depthM * pointsPerMetre;
  const keelX = KEEL_X_SHARE * width;
  const keelY = waterlineY + drawnDraughtM * pointsPerMetre;
  const dimensionX = keelX + (BOAT_EXTENT_M.bow + 0.3) * pointsPerMetre;
  const labelX = dimensionX + SPACING.md;
  const hatchX = keelX - 1.6 * pointsPerMetre;
  const hatchEndX = dimensionX + SPACING.sm;

  const formatLength = (valueM: number | undefined): string =>
    valueM === undefined ? '?' : locale.formatter.formatExactLength(valueM, 'up');
  const isComplete = draughtM !== undefined && marginM !== undefined;
  const lengths = {
    draught: formatLength(draughtM),
    margin: formatLength(marginM),
    depth: formatLength(depthM),
  };

  return (
    <Drawing
      width={width}
      height={height}
      accessibilityLabel={
        isComplete ? t('drawing.description', lengths) : t('drawing.emptyDescription')
      }
    >
      <WaterBody width={width} surfaceY={waterlineY} bottomY={height} />
      <Seabed width={width} topY={seabedY} bottomY={height} />
      {marginM !== undefined && marginM > 0 && (
        <G>
          <MarginHatch x={hatchX} y={keelY} width={hatchEndX - hatchX} height={seabedY - keelY} />
          {seabedY - waterlineY >= MIN_LABELLED_WATER_HEIGHT && (
            <SvgLabel
              x={hatchX - SPACING.sm}
              y={seabedY - 3}
              anchor="end"
              text={t('drawing.margin', lengths)}
              color={colors.textPrimary}
              maxWidth={hatchX - GUTTER}
            />
          )}
        </G>
      )}
      <DashedLine startX={hatchX} endX={hatchEndX} y={keelY} color={colors.textPrimary} />
      <BoatDrawing
        x={keelX}
        waterlineY={waterlineY}
        pointsPerMetre={pointsPerMetre}
        draughtM={drawnDraughtM}
        sail="set"
      />
      <DimensionLine
        x={dimensionX}
        topY={waterlineY}
        bottomY={keelY}
        color={colors.textPrimary}
        isEmphasised
      />
      <DimensionLabel
        x={labelX}
        centreY={getLabelCentreY(waterlineY, keelY, seabedY)}
        value={lengths.draught}
        caption={t('drawing.draught')}
        color={colors.textPrimary}
        maxWidth={width - labelX - SPACING.sm}
        isEmphasised
      />
      <SvgLabel
        x={width / 2}
        y={height - 15}
        anchor="middle"
        text={isComplete ? t('drawing.required', lengths) : t('drawing.empty')}
        color={colors.textPrimary}
        size={TEXT_VARIANTS.body.fontSize}
        maxWidth={width - 2 * GUTTER}
      />
    </Drawing>
  );
}

/** The draught's label stays in the water where it fits, and otherwise stands above it. */
function getLabelCentreY(waterlineY: number, keelY: number, seabedY: number): number {
  const halfHeight = DIMENSION_LABEL_HEIGHTS.emphasised / 2 + 3;
  if (seabedY - waterlineY < 2 * halfHeight) return waterlineY - halfHeight;
  return Math.max((waterlineY + keelY) / 2, waterlineY + halfHeight);
}
