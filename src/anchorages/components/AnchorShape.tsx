import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

interface AnchorShapeProps {
  readonly x: number;
  readonly y: number;
  readonly color: string;
  readonly rotationDeg?: number;
}

/** An anchor 20 points high, centred on `x` and `y`. */
export function AnchorShape({ x, y, color, rotationDeg = 0 }: AnchorShapeProps): ReactElement {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotationDeg})`}
      fill="none"
      stroke={color}
      strokeWidth={1.9}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cy={-7} r={2.2} />
      <Path d="M0-4.8V9M-4-1.5H4M-8 2.5A8.2 8.2 0 0 0 8 2.5M-8 2.5l2.8 1.3M8 2.5l-2.8 1.3" />
    </G>
  );
}
