import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface DrawingProps {
  readonly width: number;
  readonly height: number;
  /** The text equivalent. Screen readers do not read the labels inside the drawing. */
  readonly accessibilityLabel: string;
  readonly children: ReactNode;
}

export function Drawing({
  width,
  height,
  accessibilityLabel,
  children,
}: DrawingProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}
