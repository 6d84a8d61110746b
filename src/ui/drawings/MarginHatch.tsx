import type { ReactElement } from 'react';
import { Defs, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../hooks/useColors';
import { ClipShape } from './ClipShape';
import { useSvgId } from './useSvgId';

interface MarginHatchProps {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

const STRIPE_SPACING = 7;

export function MarginHatch({ x, y, width, height }: MarginHatchProps): ReactElement {
  const colors = useColors();
  const clipId = useSvgId();
  const stripes = Array.from(
    { length: Math.ceil((width + height) / STRIPE_SPACING) + 1 },
    (_, index) => `M${x + index * STRIPE_SPACING + 2} ${y - 2}l${-height - 4} ${height + 4}`,
  ).join('');
  return (
    <G>
      <Defs>
        <ClipShape id={clipId} path={`M${x} ${y}h${width}v${height}H${x}Z`} />
      </Defs>
      <Rect x={x} y={y} width={width} height={height} fill={colors.warningContainer} />
      <Path
        d={stripes}
        stroke={colors.warningFill}
        strokeWidth={2.4}
        clipPath={`url(#${clipId})`}
      />
    </G>
  );
}
