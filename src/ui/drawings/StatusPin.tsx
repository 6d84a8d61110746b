import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../hooks/useColors';

export type PinStatus = 'open' | 'closed' | 'noTimes';

interface StatusPinShapeProps {
  readonly status: PinStatus;
  /** A 2 pt ring outside the shape, which separates it from the chart. */
  readonly hasRing?: boolean;
}

interface StatusPinProps {
  readonly status: PinStatus;
  /** Diameter of the open pin. */
  readonly size?: number;
}

const PIN_SIZE = 24;
const VIEW_BOX = `${-PIN_SIZE / 2} ${-PIN_SIZE / 2} ${PIN_SIZE} ${PIN_SIZE}`;

/** Decorative: the parent's label states the status. */
export function StatusPin({ status, size = PIN_SIZE }: StatusPinProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <StatusPinShape status={status} />
      </Svg>
    </View>
  );
}

/** Centred on the origin, 24 points wide. */
export function StatusPinShape({ status, hasRing }: StatusPinShapeProps): ReactElement {
  const colors = useColors();
  switch (status) {
    case 'open':
      return (
        <G>
          {hasRing && <Circle r={14} fill={colors.surface} />}
          <Circle r={12} fill={colors.openFill} />
          <PinSymbol path="M-5.4 .4L-1.7 4.1L5.4-3.8" color={colors.onStatus} />
        </G>
      );
    case 'closed':
      return (
        <G>
          {hasRing && <Rect x={-13} y={-13} width={26} height={26} rx={8} fill={colors.surface} />}
          <Rect x={-11} y={-11} width={22} height={22} rx={6} fill={colors.closedText} />
          <PinSymbol path="M-5 0H5" color={colors.onStatus} />
        </G>
      );
    case 'noTimes':
      return (
        <Path
          d="M0-6.5L6.5 0L0 6.5L-6.5 0Z"
          fill={colors.surface}
          stroke={colors.textSecondary}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
      );
  }
}

function PinSymbol({
  path,
  color,
}: {
  readonly path: string;
  readonly color: string;
}): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={2.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
