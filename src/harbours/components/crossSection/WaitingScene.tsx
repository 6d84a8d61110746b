import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { BoatDrawing } from '@/ui/drawings/BoatDrawing';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { DIMENSION_LABEL_HEIGHTS } from '@/ui/drawings/DimensionLabel';
import { StatusPinShape } from '@/ui/drawings/StatusPin';
import { WaterBody } from '@/ui/drawings/WaterBody';
import { useColors } from '@/ui/hooks/useColors';

import type { BoatClearance } from '../../accessWindow';
import type { GoverningLevel } from '../../harbour';
import { computeWaitingLayout, CROSS_SECTION_HEIGHT } from '../../page/crossSectionLayout';
import { DimensionStack, SURFACE_CLEARANCE, type Dimension } from './DimensionStack';
import { LevelShape } from './LevelShape';

interface WaitingSceneProps {
  readonly width: number;
  readonly boat: BoatClearance;
  readonly level: GoverningLevel;
  /** Water over the level, negative when it is dry. */
  readonly depthM: number;
  /** Null when the water is deep enough and something else bars the way. */
  readonly shortfallM: number | null;
}

const SILL_WIDTH = 82;
const DRY_LEVEL_OFFSET = 26;
/** The depth of the hull, and the distance ahead of the keel that stays clear of the slope. */
const MIN_OVERHANG_DEPTH_M = 0.45;
const KEEL_CLEARANCE_M = 1.9;
const BARRIER_WIDTH = 6;

export function WaitingScene({
  width,
  boat,
  level,
  depthM,
  shortfallM,
}: WaitingSceneProps): ReactElement {
  const { t } = useTranslation('harbours');
  const { formatLength } = useFormatter();
  const colors = useColors();
  const layout = computeWaitingLayout(width, boat, depthM);
  const { pointsPerMetre, boatX, waterlineY, levelY, requiredY, dimensionX } = layout;
  // The bow overhangs a level that is well covered. Otherwise the level lies beyond the dimension.
  const isCovered = depthM >= MIN_OVERHANG_DEPTH_M || shortfallM === null;
  const keelClearX = boatX + KEEL_CLEARANCE_M * pointsPerMetre;
  const left = isCovered
    ? Math.max(dimensionX - SILL_WIDTH, keelClearX)
    : dimensionX + DRY_LEVEL_OFFSET;
  const sillRight = isCovered ? dimensionX + 2 : width - 10;
  // A label may reach below a sill's top, beside it. A bank's edge would cross the text.
  const isLabelOnBank =
    level.kind !== 'sill' && levelY - waterlineY < DIMENSION_LABEL_HEIGHTS.regular + 1;
  const dimensions: Dimension[] = [];
  if (shortfallM !== null) {
    dimensions.push({
      topY: requiredY,
      bottomY: waterlineY,
      labelY: Math.min(
        (requiredY + waterlineY) / 2,
        Math.min(waterlineY, levelY) - SURFACE_CLEARANCE,
      ),
      value: formatLength(shortfallM, 'up'),
      caption: t('section.short'),
      color: colors.closedText,
      isEmphasised: true,
    });
  }
  if (isCovered) {
    dimensions.push({
      topY: waterlineY,
      bottomY: levelY,
      labelY: isLabelOnBank
        ? levelY + SURFACE_CLEARANCE
        : Math.max((waterlineY + levelY) / 2, waterlineY + DIMENSION_LABEL_HEIGHTS.regular / 2 + 2),
      value: formatLength(depthM, 'down'),
      caption: t(`overLevel.${level.kind}`),
      color: colors.textPrimary,
      isEmphasised: false,
    });
  }
  return (
    <G>
      <WaterBody width={width} surfaceY={waterlineY} bottomY={CROSS_SECTION_HEIGHT} />
      <LevelShape
        level={level}
        width={width}
        left={left}
        right={level.kind === 'sill' ? sillRight : width}
        topY={levelY}
      />
      {shortfallM === null ? (
        <G transform={`translate(${dimensionX - 16} ${waterlineY - 12})`}>
          <Rect
            x={-BARRIER_WIDTH / 2}
            width={BARRIER_WIDTH}
            height={levelY - waterlineY + 12}
            fill={colors.closedText}
          />
          <StatusPinShape status="closed" />
        </G>
      ) : (
        <DashedLine
          startX={dimensionX - 22}
          endX={dimensionX + 9}
          y={requiredY}
          color={colors.closedText}
        />
      )}
      <BoatDrawing
        x={boatX}
        waterlineY={waterlineY}
        pointsPerMetre={pointsPerMetre}
        draughtM={boat.draughtM}
        sail="stowed"
        mastHeightM={(waterlineY - 6) / pointsPerMetre}
      />
      <DimensionStack
        x={dimensionX}
        width={width}
        maxY={CROSS_SECTION_HEIGHT}
        dimensions={dimensions}
      />
    </G>
  );
}
