import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { BoatDrawing } from '@/ui/drawings/BoatDrawing';
import { BOAT_EXTENT_M } from '@/ui/drawings/boatShape';
import { Seabed } from '@/ui/drawings/Seabed';
import { WaterBody } from '@/ui/drawings/WaterBody';
import { useColors } from '@/ui/hooks/useColors';

import { AnchorShape } from '../AnchorShape';
import { SEABED_Y, SECTION_HEIGHT, type SectionLayout } from './sectionLayout';

interface AnchoredBoatProps {
  readonly layout: SectionLayout;
  readonly draughtM: number;
}

const MAST_TOP_Y = 6;
const ANCHOR_X = 22;
/** The seabed slopes down at the left edge, so the water reaches below its level. */
const WATER_BOTTOM_Y = SEABED_Y + 6;

/** The water, the seabed and the boat with its anchor, without any figure. */
export function AnchoredBoat({ layout, draughtM }: AnchoredBoatProps): ReactElement {
  const color = useColors().keelFill;
  const { boatX, pointsPerMetre, surfaceY, waterlineY, width } = layout;
  const bowX = boatX - BOAT_EXTENT_M.bow * pointsPerMetre;
  const bowY = waterlineY - BOAT_EXTENT_M.bowHeight * pointsPerMetre;
  return (
    <G>
      {surfaceY < SEABED_Y && (
        <WaterBody width={width} surfaceY={surfaceY} bottomY={WATER_BOTTOM_Y} />
      )}
      <Seabed width={width} topY={SEABED_Y} bottomY={SECTION_HEIGHT} />
      <Path
        d={`M${bowX + 1} ${bowY + 4}Q${bowX} ${SEABED_Y - 8} ${ANCHOR_X + 10} ${SEABED_Y - 6}`}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeDasharray={[3, 2.5]}
      />
      <AnchorShape x={ANCHOR_X} y={SEABED_Y - 2} color={color} rotationDeg={66} />
      <BoatDrawing
        x={boatX}
        waterlineY={waterlineY}
        pointsPerMetre={pointsPerMetre}
        draughtM={draughtM}
        sail="stowed"
        isFacingLeft
        mastHeightM={Math.min((waterlineY - MAST_TOP_Y) / pointsPerMetre, BOAT_EXTENT_M.mastHeight)}
      />
    </G>
  );
}
