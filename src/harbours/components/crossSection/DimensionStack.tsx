import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { DIMENSION_LABEL_HEIGHTS, DimensionLabel } from '@/ui/drawings/DimensionLabel';
import { DimensionLine } from '@/ui/drawings/DimensionLine';
import { spreadLabels } from '@/ui/drawings/labelLayout';

import { DIMENSION_TOP_Y } from '../../page/crossSectionLayout';

export interface Dimension {
  readonly topY: number;
  readonly bottomY: number;
  /** The label's preferred centre. */
  readonly labelY: number;
  readonly value: string;
  readonly caption: string;
  readonly color: string;
  readonly isEmphasised: boolean;
}

interface DimensionStackProps {
  readonly x: number;
  readonly width: number;
  /** The labels stay above this line. */
  readonly maxY: number;
  /** From top to bottom. */
  readonly dimensions: readonly Dimension[];
}

/** From the waterline to a label's centre, so that the surface never crosses the text. */
export const SURFACE_CLEARANCE = 21;
const LABEL_OFFSET = 14;
const LABEL_GAP = 3;
const EDGE_INSET = 6;

/** Dimensions on one vertical line, with their labels moved apart where they would overlap. */
export function DimensionStack({ x, width, maxY, dimensions }: DimensionStackProps): ReactElement {
  const spans = dimensions.map(({ labelY, isEmphasised }) => ({
    centre: labelY,
    size: DIMENSION_LABEL_HEIGHTS[isEmphasised ? 'emphasised' : 'regular'] + LABEL_GAP,
  }));
  const centreYs = spreadLabels(spans, DIMENSION_TOP_Y - 8, maxY);
  return (
    <G>
      {dimensions.map(({ topY, bottomY, value, caption, color, isEmphasised }, index) => (
        <G key={index}>
          <DimensionLine
            x={x}
            topY={topY}
            bottomY={bottomY}
            color={color}
            isEmphasised={isEmphasised}
          />
          <DimensionLabel
            x={x + LABEL_OFFSET}
            centreY={centreYs[index]}
            value={value}
            caption={caption}
            maxWidth={width - x - LABEL_OFFSET - EDGE_INSET}
            color={color}
            isEmphasised={isEmphasised}
          />
        </G>
      ))}
    </G>
  );
}
