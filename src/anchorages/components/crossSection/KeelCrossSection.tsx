import type { ReactElement } from 'react';

import { useLocale } from '@/i18n/hooks/useLocale';
import { Drawing } from '@/ui/drawings/Drawing';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';
import { GUTTER } from '@/ui/theme/metrics';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import type { KeelState } from '../../keelForecast';
import type { KeelSite } from '../../keelSite';
import { describeCrossSection, describeSeabed } from '../../text/keelText';
import { AfloatDimensions } from './AfloatDimensions';
import { AgroundDimensions } from './AgroundDimensions';
import { AnchoredBoat } from './AnchoredBoat';
import { computeSectionLayout, SEABED_Y, SECTION_HEIGHT } from './sectionLayout';

interface KeelCrossSectionProps {
  readonly width: number;
  readonly site: KeelSite;
  readonly state: KeelState;
}

export function KeelCrossSection({ width, site, state }: KeelCrossSectionProps): ReactElement {
  const locale = useLocale();
  const colors = useColors();
  const layout = computeSectionLayout(width, site.draughtM, state.depthM);
  const seabedText = describeSeabed(locale, site.bottomBelowDatumM);
  return (
    <Drawing
      width={width}
      height={SECTION_HEIGHT}
      accessibilityLabel={`${describeCrossSection(locale, state)} ${seabedText}.`}
    >
      <AnchoredBoat layout={layout} draughtM={site.draughtM} />
      {state.missingRiseM === 0 ? (
        <AfloatDimensions layout={layout} draughtM={site.draughtM} clearanceM={state.clearanceM} />
      ) : (
        <AgroundDimensions layout={layout} state={state} />
      )}
      <SvgLabel
        x={width / 2}
        y={SEABED_Y + 26}
        text={seabedText}
        color={colors.textPrimary}
        size={TEXT_VARIANTS.body.fontSize}
        anchor="middle"
        maxWidth={width - 2 * GUTTER}
      />
    </Drawing>
  );
}
