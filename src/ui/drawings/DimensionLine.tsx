import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface DimensionLineProps {
  readonly x: number;
  readonly topY: number;
  readonly bottomY: number;
  readonly color: string;
  readonly isEmphasised?: boolean;
}

const ARROWHEAD_LENGTH = 5;
/** Keeps the round caps from crossing the measured levels. */
const END_INSET = 1.5;

export function DimensionLine({
  x,
  topY,
  bottomY,
  color,
  isEmphasised = false,
}: DimensionLineProps): ReactElement | null {
  const length = bottomY - topY - 2 * END_INSET;
  if (length <= 0) return null;
  const headLength = Math.min(ARROWHEAD_LENGTH, length / 3);
  const headWidth = 0.75 * headLength;
  const top = topY + END_INSET;
  const bottom = top + length;
  return (
    <Path
      d={[
        `M${x} ${top}V${bottom}`,
        `M${x - headWidth} ${top + headLength}L${x} ${top}l${headWidth} ${headLength}`,
        `M${x - headWidth} ${bottom - headLength}L${x} ${bottom}l${headWidth} ${-headLength}`,
      ].join('')}
      fill="none"
      stroke={color}
      strokeWidth={isEmphasised ? 2 : 1.25}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
