import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useColors } from '@/ui/hooks/useColors';

import { useChartGesture, type ChartGestureHandlers } from '../hooks/useChartGesture';
import { LiveProjectionContext } from '../hooks/useLiveProjection';
import type { ViewportController } from '../hooks/useViewportController';
import { CoastlineCanvas } from './CoastlineCanvas';

interface InteractiveCoastlineViewProps extends ChartGestureHandlers {
  readonly controller: ViewportController;
  /** `AnchoredView`s, which follow the chart. */
  readonly children: ReactNode;
}

/** A chart that pans and zooms. The caller shows `Attribution` where its controls leave room. */
export function InteractiveCoastlineView({
  controller,
  onLongPress,
  children,
}: InteractiveCoastlineViewProps): ReactElement {
  const { liveViewport, size, viewport } = controller;
  const gesture = useChartGesture(controller, { onLongPress });
  const backgroundColor = useColors().seaFill;
  return (
    <LiveProjectionContext value={{ liveViewport, size }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.chart, size, { backgroundColor }]}>
          <CoastlineCanvas viewport={viewport} />
          {children}
        </View>
      </GestureDetector>
    </LiveProjectionContext>
  );
}

const styles = StyleSheet.create({ chart: { overflow: 'hidden' } });
