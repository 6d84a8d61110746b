import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { Seabed } from '@/ui/drawings/Seabed';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';

import type { GoverningLevel } from '../../harbour';
import { CROSS_SECTION_HEIGHT } from '../../page/crossSectionLayout';

interface LevelShapeProps {
  readonly level: GoverningLevel;
  readonly width: number;
  /** The extent of the flat top. A bank of sand continues to the right edge. */
  readonly left: number;
  readonly right: number;
  readonly topY: number;
}

const BOTTOM_Y = CROSS_SECTION_HEIGHT;
const SEABED_Y = BOTTOM_Y - 14;
const LABEL_BAND_HEIGHT = 32;
const COURSE_HEIGHT = 15;
const BLOCK_WIDTH = 30;
/** Horizontal points per vertical point of the sides. */
const SILL_SLOPE = 0.2;
const BANK_SLOPE = 0.5;

/** The sill as masonry, or any other level as a bank of sand, with its name and height. */
export function LevelShape({ level, width, left, right, topY }: LevelShapeProps): ReactElement {
  const { t } = useTranslation('harbours');
  const formatter = useFormatter();
  const colors = useColors();
  const isSill = level.kind === 'sill';
  const height = formatter.formatExactLength(level.levelM, 'up');
  const spread = (BOTTOM_Y - topY) * (isSill ? SILL_SLOPE : BANK_SLOPE);
  const bankOutline = `M${left - spread - 24} ${BOTTOM_Y}C${left - spread / 2} ${BOTTOM_Y - 8} ${left - spread / 2} ${topY} ${left} ${topY}H${width}`;
  return (
    <G>
      {!isSill && (
        <Path d={bankOutline} fill="none" stroke={colors.coastlineStroke} strokeWidth={2.4} />
      )}
      <Seabed width={width} topY={SEABED_Y} bottomY={BOTTOM_Y} />
      {isSill ? (
        <G>
          <Path
            d={`M${left - spread} ${BOTTOM_Y + 3}L${left} ${topY + 3}H${right}L${right + spread} ${BOTTOM_Y + 3}Z`}
            fill={colors.sillFill}
            stroke={colors.sillFill}
            strokeWidth={6}
            strokeLinejoin="round"
          />
          <Path d={buildJointPath(left, right, topY)} stroke={colors.onWater} opacity={0.18} />
        </G>
      ) : (
        <Path d={`${bankOutline}V${BOTTOM_Y}Z`} fill={colors.seabedFill} />
      )}
      <SvgLabel
        x={(left + right) / 2 - (isSill ? 0 : 8)}
        y={isSill ? topY + 21 : BOTTOM_Y - 11}
        text={t(`level.${level.kind}`, { height })}
        size={15}
        color={isSill ? colors.onWater : colors.textPrimary}
        anchor="middle"
        maxWidth={isSill ? right - left + 4 : right - left - 4}
      />
    </G>
  );
}

function buildJointPath(left: number, right: number, topY: number): string {
  let path = '';
  for (let course = 0; topY + LABEL_BAND_HEIGHT + course * COURSE_HEIGHT < BOTTOM_Y; course++) {
    const y = topY + LABEL_BAND_HEIGHT + course * COURSE_HEIGHT;
    const spread = (y - topY) * SILL_SLOPE + 2;
    path += `M${left - spread} ${y}H${right + spread}`;
    for (let x = left + ((course % 2) * BLOCK_WIDTH) / 2; x < right + 4; x += BLOCK_WIDTH) {
      path += `M${x} ${y}v${COURSE_HEIGHT}`;
    }
  }
  return path;
}
