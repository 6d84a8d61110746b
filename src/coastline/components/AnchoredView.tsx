import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLiveProjection } from '../hooks/useLiveProjection';
import type { WorldPoint } from '../mercator';
import { convertToScreen, type Size } from '../viewport';

interface AnchoredViewProps {
  readonly point: WorldPoint;
  readonly size: Size;
  readonly children: ReactNode;
}

/** Stays centred on `point` and keeps its size while the chart moves under it. */
export function AnchoredView({ point, size, children }: AnchoredViewProps): ReactElement {
  const { liveViewport, size: chartSize } = useLiveProjection();
  // Numbers, so that an equal point in a new object does not restart the animated style.
  const { x, y } = point;
  const { width, height } = size;
  const positionStyle = useAnimatedStyle(() => {
    const centre = convertToScreen({ x, y }, liveViewport.get(), chartSize);
    return { transform: [{ translateX: centre.x }, { translateY: centre.y }] };
  });
  const boxStyle = { width, height, left: -width / 2, top: -height / 2 };
  return <Animated.View style={[styles.view, boxStyle, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ view: { position: 'absolute', pointerEvents: 'box-none' } });
