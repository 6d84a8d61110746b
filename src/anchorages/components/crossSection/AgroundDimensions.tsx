import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { DashedLine } from '@/ui/drawings/DashedLine';
import { DIMENSION_LABEL_HEIGHTS, DimensionLabel } from '@/ui/drawings/DimensionLabel';
import { DimensionLine } from '@/ui/drawings/DimensionLine';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';

import type { KeelState } from '../../keelForecast';
import { SEABED_Y, type SectionLayout } from './sectionLayout';

interface AgroundDimensionsProps {
  readonly layout: SectionLayout;
  readonly state: KeelState;
}

const LABEL_GAP = 12;
const LABEL_PADDING = 4;
const DEPTH_LABEL_HEIGHT = 12;

export function AgroundDimensions({ layout, state }: AgroundDimensionsProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const { textPrimary, warningText } = useColors();
  const { formatLength } = useFormatter();
  const { dimensionX, sternX, surfaceY, waterlineY, width } = layout;
  const isDry = state.status === 'dry';
  // The depth label goes above the surface where the water is too shallow to hold it.
  const isDepthSubmerged = SEABED_Y - surfaceY >= DEPTH_LABEL_HEIGHT + LABEL_PADDING;
  const depthLabelY = (isDepthSubmerged ? SEABED_Y : surfaceY) - LABEL_PADDING;
  const riseBottomY = Math.min(waterlineY, depthLabelY - DEPTH_LABEL_HEIGHT) - LABEL_PADDING;
  return (
    <G>
      <DashedLine startX={sternX} endX={width} y={waterlineY} color={warningText} />
      {!isDry && (
        <G>
          <DimensionLine
            x={dimensionX}
            topY={waterlineY}
            bottomY={surfaceY}
            color={warningText}
            isEmphasised
          />
          <DimensionLine x={dimensionX} topY={surfaceY} bottomY={SEABED_Y} color={textPrimary} />
        </G>
      )}
      <DimensionLabel
        x={dimensionX - LABEL_PADDING}
        centreY={riseBottomY - DIMENSION_LABEL_HEIGHTS.emphasised / 2}
        value={formatLength(state.missingRiseM, 'up')}
        caption={t('section.moreToFloat')}
        color={warningText}
        maxWidth={width - dimensionX}
        isEmphasised
      />
      <SvgLabel
        x={isDry ? dimensionX - LABEL_PADDING : dimensionX + LABEL_GAP}
        y={depthLabelY}
        text={
          isDry ? t('state.dry') : t('section.deep', { depth: formatLength(state.depthM, 'down') })
        }
        color={textPrimary}
        maxWidth={width - dimensionX - LABEL_GAP - LABEL_PADDING}
      />
    </G>
  );
}
