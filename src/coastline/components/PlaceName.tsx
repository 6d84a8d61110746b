import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { PLACE_STYLES, type PlaceLabel } from '../placeLabels';
import type { ScreenPoint } from '../viewport';
import { HaloText } from './HaloText';

interface PlaceNameProps {
  readonly label: PlaceLabel;
  readonly centre: ScreenPoint;
}

/** Charts set the names of waters in italics. The bundled font has none, so the text is slanted. */
const SEA_SLANT_DEGREES = -10;

export function PlaceName({ label: { kind, text }, centre }: PlaceNameProps): ReactElement {
  const { fontSize, letterSpacing } = PLACE_STYLES[kind];
  const isSea = kind === 'sea';
  return (
    <G transform={`translate(${centre.x} ${centre.y}) skewX(${isSea ? SEA_SLANT_DEGREES : 0})`}>
      <HaloText
        x={0}
        y={fontSize * 0.36}
        text={text}
        color={isSea ? 'seaLabel' : 'landLabel'}
        haloColor={isSea ? 'seaFill' : 'landFill'}
        fontSize={fontSize}
        letterSpacing={letterSpacing}
        weight={kind === 'land' ? 'semibold' : 'medium'}
        anchor="middle"
      />
    </G>
  );
}
