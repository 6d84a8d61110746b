import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  CANVAS_MARGIN_PT,
  clampViewport,
  getWorldSize,
  isSameViewport,
  type Size,
  type Viewport,
} from '../viewport';
import type { LiveProjection } from './useLiveProjection';

export interface ViewportController extends LiveProjection {
  /** The viewport that React has drawn. It follows `liveViewport` and equals it at rest. */
  readonly viewport: Viewport;
  /** Animates to `target`, then draws it. Callable on both threads. */
  moveTo(target: Viewport, durationMs?: number): void;
  /** Draws `liveViewport` at the end of a gesture. Callable on both threads. */
  commitViewport(): void;
}

const MOVE_DURATION_MS = 320;
/** A gesture redraws the chart each time it has zoomed by this much. */
const MAX_ZOOM_DRIFT = 1;

export function useViewportController(
  initialViewport: Viewport,
  size: Size,
  onSettle?: (viewport: Viewport) => void,
): ViewportController {
  const [viewport, setViewport] = useState(clampViewport(initialViewport, size));
  const liveViewport = useSharedValue(viewport);
  const requestedViewport = useSharedValue(viewport);

  function settleViewport(finalViewport: Viewport): void {
    setViewport((drawn) => (isSameViewport(drawn, finalViewport) ? drawn : finalViewport));
    onSettle?.(finalViewport);
  }

  function requestFinalViewport(finalViewport: Viewport): void {
    'worklet';
    requestedViewport.set(finalViewport);
    scheduleOnRN(settleViewport, finalViewport);
  }

  function commitViewport(): void {
    'worklet';
    requestFinalViewport({ ...liveViewport.get() });
  }

  function moveTo(target: Viewport, durationMs?: number): void {
    'worklet';
    const config = { duration: durationMs ?? MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) };
    liveViewport.set(
      withTiming(target, config, (isFinished) => {
        if (isFinished) requestFinalViewport(target);
      }),
    );
  }

  useAnimatedReaction(
    () => ({ ...liveViewport.get() }),
    (current) => {
      const requested = requestedViewport.get();
      const drift = Math.max(Math.abs(current.x - requested.x), Math.abs(current.y - requested.y));
      const isWithinCanvas =
        drift * getWorldSize(current.zoom) < CANVAS_MARGIN_PT &&
        Math.abs(current.zoom - requested.zoom) < MAX_ZOOM_DRIFT;
      if (isWithinCanvas) return;
      requestedViewport.set(current);
      scheduleOnRN(setViewport, current);
    },
  );

  // A rotation can bring the edge of the data into view.
  const clampToSize = useEffectEvent(() => {
    const current = liveViewport.get();
    const clamped = clampViewport(current, size);
    if (!isSameViewport(current, clamped)) moveTo(clamped, 0);
  });
  useEffect(() => clampToSize(), [size.width, size.height]);

  return { size, viewport, liveViewport, moveTo, commitViewport };
}
