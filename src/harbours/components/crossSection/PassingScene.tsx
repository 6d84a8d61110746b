import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { BoatDrawing } from '@/ui/drawings/BoatDrawing';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { MarginHatch } from '@/ui/drawings/MarginHatch';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { WaterBody } from '@/ui/drawings/WaterBody';
import { useColors } from '@/ui/hooks/useColors';

import type { BoatClearance } from '../../accessWindow';
import type { GoverningLevel } from '../../harbour';
import { computePassingLayout, CROSS_SECTION_HEIGHT } from '../../page/crossSectionLayout';
import { DimensionStack, SURFACE_CLEARANCE, type Dimension } from './DimensionStack';
import { LevelShape } from './LevelShape';

interface PassingSceneProps {
  readonly width: number;
  readonly boat: BoatClearance;
  readonly level: GoverningLevel;
  /** Water over the level. Null draws the least that the boat needs, which reveals no tide. */
  readonly depthM: number | null;
}

const MARGIN_LABEL_HEIGHT = 20;
/** In less water than these, one label or both go above the surface. */
const TWO_LABEL_HEIGHT = 78;
const ONE_LABEL_HEIGHT = 33;

export function PassingScene({ width, boat, level, depthM }: PassingSceneProps): ReactElement {
  const { t } = useTranslation('harbours');
  const { formatLength, formatExactLength } = useFormatter();
  const colors = useColors();
  const { draughtM, marginM } = boat;
  const { pointsPerMetre, boatX, waterlineY, levelY, dimensionX } = computePassingLayout(
    width,
    boat,
    depthM ?? draughtM + marginM,
  );
  const keelY = waterlineY + draughtM * pointsPerMetre;
  const marginY = levelY - marginM * pointsPerMetre;
  const left = 0.27 * dimensionX;
  const depth = levelY - waterlineY;
  const draughtLabelY =
    depth < TWO_LABEL_HEIGHT
      ? waterlineY - SURFACE_CLEARANCE
      : Math.max((waterlineY + keelY) / 2, waterlineY + SURFACE_CLEARANCE);
  const draughtDimension: Dimension = {
    topY: waterlineY,
    bottomY: keelY,
    labelY: draughtLabelY,
    value: formatExactLength(draughtM, 'up'),
    caption: t('section.draught'),
    color: colors.textPrimary,
    isEmphasised: false,
  };
  const mainDimension = { bottomY: levelY, color: colors.textPrimary, isEmphasised: true };
  const dimensions: Dimension[] =
    depthM === null
      ? [
          {
            ...mainDimension,
            topY: waterlineY,
            labelY: (waterlineY + levelY) / 2,
            value: formatExactLength(draughtM + marginM, 'up'),
            caption: t(`overLevel.${level.kind}`),
          },
        ]
      : [
          draughtDimension,
          {
            ...mainDimension,
            topY: keelY,
            labelY: Math.max((keelY + levelY) / 2, draughtLabelY + TWO_LABEL_HEIGHT / 2),
            value: formatLength(depthM - draughtM, 'down'),
            caption: t('section.underKeel'),
          },
        ];
  return (
    <G>
      <WaterBody width={width} surfaceY={waterlineY} bottomY={CROSS_SECTION_HEIGHT} />
      <LevelShape
        level={level}
        width={width}
        left={level.kind === 'sill' ? left : 0}
        right={level.kind === 'sill' ? dimensionX + 6 : width}
        topY={levelY}
      />
      <MarginHatch x={left} y={marginY} width={dimensionX - 12 - left} height={levelY - marginY} />
      {marginM > 0 && marginY - keelY >= MARGIN_LABEL_HEIGHT && (
        <SvgLabel
          x={left}
          y={marginY - 6}
          text={t('section.margin', { margin: formatExactLength(marginM, 'up') })}
          color={colors.textPrimary}
          maxWidth={dimensionX - 12 - left}
        />
      )}
      {depthM !== null && (
        <DashedLine
          startX={boatX}
          endX={dimensionX + 6}
          y={keelY}
          color={colors.textPrimary}
          strokeWidth={0.8}
        />
      )}
      <BoatDrawing
        x={boatX}
        waterlineY={waterlineY}
        pointsPerMetre={pointsPerMetre}
        draughtM={draughtM}
        sail="stowed"
        mastHeightM={waterlineY / pointsPerMetre + 0.4}
      />
      <DimensionStack
        x={dimensionX}
        width={width}
        maxY={depth < ONE_LABEL_HEIGHT ? waterlineY : levelY}
        dimensions={dimensions}
      />
    </G>
  );
}
