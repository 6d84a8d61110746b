import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';

interface DashedLineProps {
  readonly startX: number;
  readonly endX: number;
  readonly y: number;
  readonly color: string;
  readonly strokeWidth?: number;
}

export function DashedLine({
  startX,
  endX,
  y,
  color,
  strokeWidth = 1.25,
}: DashedLineProps): ReactElement {
  return (
    <Line
      x1={startX}
      x2={endX}
      y1={y}
      y2={y}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeDasharray={[4 * strokeWidth, 3 * strokeWidth]}
    />
  );
}
