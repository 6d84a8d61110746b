import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { TEXT_VARIANTS } from '../theme/typography';
import { SvgLabel } from './SvgLabel';

interface DimensionLabelProps {
  /** The left edge. */
  readonly x: number;
  readonly centreY: number;
  readonly value: string;
  readonly caption: string;
  readonly color: string;
  readonly maxWidth: number;
  readonly isEmphasised?: boolean;
}

export const DIMENSION_LABEL_HEIGHTS = { regular: 32, emphasised: 40 } as const;

export function DimensionLabel({
  x,
  centreY,
  value,
  caption,
  color,
  maxWidth,
  isEmphasised = false,
}: DimensionLabelProps): ReactElement {
  const bottomY = centreY + DIMENSION_LABEL_HEIGHTS[isEmphasised ? 'emphasised' : 'regular'] / 2;
  return (
    <G>
      <SvgLabel
        x={x}
        y={bottomY - (isEmphasised ? 19 : 18)}
        text={value}
        color={color}
        size={TEXT_VARIANTS[isEmphasised ? 'value' : 'body'].fontSize}
        weight={isEmphasised ? 'bold' : 'semibold'}
        maxWidth={maxWidth}
      />
      <SvgLabel
        x={x}
        y={bottomY - 3}
        text={caption}
        color={color}
        weight={isEmphasised ? 'semibold' : 'medium'}
        maxWidth={maxWidth}
      />
    </G>
  );
}
