import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { DIMENSION_LABEL_HEIGHTS, DimensionLabel } from '@/ui/drawings/DimensionLabel';
import { DimensionLine } from '@/ui/drawings/DimensionLine';
import { useColors } from '@/ui/hooks/useColors';

import { SEABED_Y, type SectionLayout } from './sectionLayout';

interface AfloatDimensionsProps {
  readonly layout: SectionLayout;
  readonly draughtM: number;
  readonly clearanceM: number;
}

const LABEL_GAP = 12;
const LABEL_PADDING = 3;
const { regular, emphasised } = DIMENSION_LABEL_HEIGHTS;

export function AfloatDimensions({
  layout,
  draughtM,
  clearanceM,
}: AfloatDimensionsProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const { textPrimary, textSecondary } = useColors();
  const { formatExactLength, formatLength } = useFormatter();
  const { boatX, dimensionX, keelY, waterlineY, width } = layout;
  const labelX = dimensionX + LABEL_GAP;
  const labelProps = { x: labelX, color: textPrimary, maxWidth: width - labelX - LABEL_PADDING };
  const clearanceY = Math.min((keelY + SEABED_Y) / 2, SEABED_Y - emphasised / 2 - LABEL_PADDING);
  const clearanceTopY = clearanceY - emphasised / 2;
  const submergedY = Math.min(
    (waterlineY + keelY) / 2,
    clearanceTopY - regular / 2 - LABEL_PADDING,
  );
  // A label that does not fit under the surface goes wholly above it.
  const draughtY =
    submergedY - regular / 2 >= waterlineY
      ? submergedY
      : Math.min(waterlineY, clearanceTopY) - regular / 2 - LABEL_PADDING;
  return (
    <G>
      <DashedLine
        startX={boatX}
        endX={dimensionX + 6}
        y={keelY}
        color={textSecondary}
        strokeWidth={1}
      />
      <DimensionLine x={dimensionX} topY={waterlineY} bottomY={keelY} color={textPrimary} />
      <DimensionLine
        x={dimensionX}
        topY={keelY}
        bottomY={SEABED_Y}
        color={textPrimary}
        isEmphasised
      />
      <DimensionLabel
        {...labelProps}
        centreY={draughtY}
        value={formatExactLength(draughtM, 'up')}
        caption={t('section.draught')}
      />
      <DimensionLabel
        {...labelProps}
        centreY={clearanceY}
        value={formatLength(clearanceM, 'down')}
        caption={t('section.underKeel')}
        isEmphasised
      />
    </G>
  );
}
