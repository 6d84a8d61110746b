import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Attribution } from '@/coastline/components/Attribution';
import { ZoomControl } from '@/coastline/components/ZoomControl';
import type { ViewportController } from '@/coastline/hooks/useViewportController';
import { getInsetCentre } from '@/coastline/viewport';
import type { Position } from '@/geo/position';

import { CONTROL_GAP, type ChartFrame } from '../chartFrame';
import { LocateButton } from './LocateButton';

interface ChartControlsProps {
  readonly controller: ViewportController;
  readonly frame: ChartFrame;
  /** From the bottom of the window to the top of the time card. */
  readonly restingBottom: number;
  readonly sheetExtent: SharedValue<number>;
  onLocate(position: Position): void;
}

/** The attribution, zoom and locate buttons. They rest on the time card and rise with the sheet. */
export function ChartControls({
  controller,
  frame: { margins, insets, hasZoomControl, hasLocateButton },
  restingBottom,
  sheetExtent,
  onLocate,
}: ChartControlsProps): ReactElement {
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(sheetExtent.get() - restingBottom, 0) }],
  }));
  return (
    <>
      <Animated.View
        style={[styles.attribution, { left: margins.left, bottom: restingBottom }, riseStyle]}
      >
        <Attribution />
      </Animated.View>
      <Animated.View
        style={[styles.buttons, { right: margins.right, bottom: restingBottom }, riseStyle]}
      >
        {hasZoomControl && (
          <ZoomControl controller={controller} focus={getInsetCentre(controller.size, insets)} />
        )}
        {hasLocateButton && <LocateButton onLocate={onLocate} />}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', marginBottom: 5, pointerEvents: 'none' },
  buttons: { position: 'absolute', gap: CONTROL_GAP, marginBottom: CONTROL_GAP },
});
