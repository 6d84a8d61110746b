import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useLocale } from '@/i18n/hooks/useLocale';
import { BoatDrawing } from '@/ui/drawings/BoatDrawing';
import { BOAT_EXTENT_M } from '@/ui/drawings/boatShape';
import { Drawing } from '@/ui/drawings/Drawing';
import { Seabed } from '@/ui/drawings/Seabed';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { WaterBody } from '@/ui/drawings/WaterBody';
import { useColors } from '@/ui/hooks/useColors';
import { GUTTER } from '@/ui/theme/metrics';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import type { KeelState } from '../../keelForecast';
import type { KeelSite } from '../../keelSite';
import { describeCrossSection, describeSeabed } from '../../text/keelText';
import { AnchorShape } from '../AnchorShape';
import { AfloatDimensions } from './AfloatDimensions';
import { AgroundDimensions } from './AgroundDimensions';
import {
  computeSectionLayout,
  SEABED_Y,
  SECTION_HEIGHT,
  type SectionLayout,
} from './sectionLayout';

interface KeelCrossSectionProps {
  readonly width: number;
  readonly site: KeelSite;
  readonly state: KeelState;
}

const MAST_TOP_Y = 6;
const ANCHOR_X = 22;

export function KeelCrossSection({ width, site, state }: KeelCrossSectionProps): ReactElement {
  const locale = useLocale();
  const colors = useColors();
  const layout = computeSectionLayout(width, site.draughtM, state);
  const { boatX, pointsPerMetre, surfaceY, waterlineY } = layout;
  const seabedText = describeSeabed(locale, site.bottomBelowDatumM);
  return (
    <Drawing
      width={width}
      height={SECTION_HEIGHT}
      accessibilityLabel={`${describeCrossSection(locale, state)} ${seabedText}.`}
    >
      {state.status !== 'dry' && (
        <WaterBody width={width} surfaceY={surfaceY} bottomY={SEABED_Y + 6} />
      )}
      <Seabed width={width} topY={SEABED_Y} bottomY={SECTION_HEIGHT} />
      <GroundTackle layout={layout} />
      <BoatDrawing
        x={boatX}
        waterlineY={waterlineY}
        pointsPerMetre={pointsPerMetre}
        draughtM={site.draughtM}
        sail="stowed"
        isFacingLeft
        mastHeightM={Math.min((waterlineY - MAST_TOP_Y) / pointsPerMetre, BOAT_EXTENT_M.mastHeight)}
      />
      {state.status === 'afloat' ? (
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

function GroundTackle({ layout }: { layout: SectionLayout }): ReactElement {
  const color = useColors().keelFill;
  const { boatX, pointsPerMetre, waterlineY } = layout;
  const bowX = boatX - BOAT_EXTENT_M.bow * pointsPerMetre;
  const bowY = waterlineY - BOAT_EXTENT_M.bowHeight * pointsPerMetre;
  return (
    <G>
      <Path
        d={`M${bowX + 1} ${bowY + 4}Q${bowX} ${SEABED_Y - 8} ${ANCHOR_X + 10} ${SEABED_Y - 6}`}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeDasharray={[3, 2.5]}
      />
      <AnchorShape x={ANCHOR_X} y={SEABED_Y - 2} color={color} rotationDeg={66} />
    </G>
  );
}
