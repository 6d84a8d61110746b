import type { ReactElement } from 'react';
import { Defs, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../hooks/useColors';
import { BOAT_EXTENT_M, BOAT_PATHS, buildAppendagePath, computeUnderbodyScale } from './boatShape';
import { useSvgId } from './useSvgId';
import { VerticalGradient } from './VerticalGradient';

interface BoatDrawingProps {
  /** The middle of the keel. */
  readonly x: number;
  readonly waterlineY: number;
  readonly pointsPerMetre: number;
  readonly draughtM: number;
  readonly sail: 'set' | 'stowed';
  readonly isFacingLeft?: boolean;
  /** Height above the waterline at which the rig of a stowed sail has faded out. */
  readonly mastHeightM?: number;
}

const OUTLINE_WIDTH_M = 0.044;
const RIG_FADE_LENGTH_M = 0.9;

export function BoatDrawing({
  x,
  waterlineY,
  pointsPerMetre,
  draughtM,
  sail,
  isFacingLeft = false,
  mastHeightM = BOAT_EXTENT_M.mastHeight,
}: BoatDrawingProps): ReactElement {
  const colors = useColors();
  const scaleX = isFacingLeft ? -pointsPerMetre : pointsPerMetre;
  return (
    <G
      transform={`translate(${x} ${waterlineY}) scale(${scaleX} ${pointsPerMetre})`}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {sail === 'set' ? <SetRig /> : <StowedRig mastHeightM={mastHeightM} />}
      <Path d={BOAT_PATHS.boom} stroke={colors.keelFill} strokeWidth={0.067} />
      <G fill={colors.keelFill}>
        <Path d={buildAppendagePath(draughtM)} />
        <Path d={BOAT_PATHS.underbody} transform={`scale(1 ${computeUnderbodyScale(draughtM)})`} />
      </G>
      <G fill={colors.hullFill} stroke={colors.keelFill} strokeWidth={OUTLINE_WIDTH_M}>
        <Path d={BOAT_PATHS.coachroof} />
        <Path d={BOAT_PATHS.topsides} />
      </G>
      <Path d={BOAT_PATHS.portlights} stroke={colors.waterGradient[1]} strokeWidth={0.12} />
      <Path
        d={BOAT_PATHS.bootStripe}
        stroke={colors.waterGradient[0]}
        strokeWidth={0.08}
        strokeLinecap="butt"
      />
    </G>
  );
}

function SetRig(): ReactElement {
  const colors = useColors();
  return (
    <G>
      <G stroke={colors.keelFill} strokeWidth={OUTLINE_WIDTH_M}>
        <Path d={BOAT_PATHS.mainsail} fill={colors.hullFill} />
        <Path d={BOAT_PATHS.jib} fill={colors.waterGradient[0]} />
        <Path d={BOAT_PATHS.battens} stroke={colors.waterGradient[1]} opacity={0.35} />
      </G>
      <MastAndStays paint={colors.keelFill} stays={BOAT_PATHS.forestay} />
    </G>
  );
}

function StowedRig({ mastHeightM }: { readonly mastHeightM: number }): ReactElement {
  const colors = useColors();
  const fadeId = useSvgId();
  return (
    <G>
      <Defs>
        <VerticalGradient
          id={fadeId}
          colors={[colors.keelFill, colors.keelFill]}
          opacities={[0, 1]}
          topY={-mastHeightM}
          bottomY={RIG_FADE_LENGTH_M - mastHeightM}
        />
      </Defs>
      <MastAndStays paint={`url(#${fadeId})`} stays={BOAT_PATHS.forestay + BOAT_PATHS.backstay} />
      <Path d={BOAT_PATHS.stowedSail} fill={colors.primary} />
    </G>
  );
}

function MastAndStays({
  paint,
  stays,
}: {
  readonly paint: string;
  readonly stays: string;
}): ReactElement {
  return (
    <G>
      <Path d={stays} fill="none" stroke={paint} strokeWidth={0.03} />
      <Rect x={0.656} y={-BOAT_EXTENT_M.mastHeight} width={0.089} height={8} fill={paint} />
    </G>
  );
}
