import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { WorldPoint } from '../mercator';
import { convertToWorld, panViewport, zoomViewport } from '../viewport';
import type { ViewportController } from './useViewportController';

export interface ChartGestureHandlers {
  onLongPress?(point: WorldPoint): void;
}

const INERTIA_DURATION_MS = 750;
/** A cubic ease-out starts at three times its mean speed, which then matches the finger's. */
const INERTIA_TRAVEL_SECONDS = INERTIA_DURATION_MS / 1000 / 3;
/** Points a second. A slower release is a finger that has stopped. */
const MIN_INERTIA_SPEED = 120;

/** Pan with inertia, pinch, double tap and long press. Every update runs on the UI thread. */
export function useChartGesture(
  { liveViewport, size, moveTo, commitViewport }: ViewportController,
  { onLongPress }: ChartGestureHandlers,
): ComposedGesture {
  const hasPinched = useSharedValue(false);

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(liveViewport);
      hasPinched.set(false);
    })
    .onChange(({ changeX, changeY }) => {
      liveViewport.set(panViewport(liveViewport.get(), { x: changeX, y: changeY }, size));
    })
    .onEnd(({ velocityX, velocityY }) => {
      // Fingers leave a pinch one after the other, which reads as a fast pan.
      if (hasPinched.get() || Math.hypot(velocityX, velocityY) < MIN_INERTIA_SPEED) {
        commitViewport();
        return;
      }
      const x = velocityX * INERTIA_TRAVEL_SECONDS;
      const y = velocityY * INERTIA_TRAVEL_SECONDS;
      moveTo(panViewport(liveViewport.get(), { x, y }, size), INERTIA_DURATION_MS);
    })
    // A touch that stops the inertia without dragging must still draw where it stopped.
    .onFinalize((_event, hasDragged) => {
      if (!hasDragged) commitViewport();
    });

  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .onStart(() => hasPinched.set(true))
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (!(scaleChange > 0)) return;
      const focus = { x: focalX, y: focalY };
      liveViewport.set(zoomViewport(liveViewport.get(), Math.log2(scaleChange), focus, size));
    })
    .onEnd(() => commitViewport());

  const doubleTap = Gesture.Tap()
    .withTestId('chart-double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => moveTo(zoomViewport(liveViewport.get(), 1, { x, y }, size)));

  const longPress = Gesture.LongPress()
    .withTestId('chart-long-press')
    .enabled(onLongPress !== undefined)
    .onStart(({ x, y }) => {
      const point = convertToWorld({ x, y }, liveViewport.get(), size);
      if (onLongPress) scheduleOnRN(onLongPress, point);
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap, longPress);
}
