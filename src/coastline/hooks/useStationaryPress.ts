import { useRef } from 'react';

import type { Viewport } from '../viewport';
import { useLiveProjection } from './useLiveProjection';

interface PressHandlers {
  onPressIn(): void;
  onPress(): void;
}

/** Ignores a press during which the chart moved: the finger was dragging it or catching it. */
export function useStationaryPress(onPress: () => void): PressHandlers {
  const { liveViewport } = useLiveProjection();
  const pressedViewport = useRef<Viewport | null>(null);
  return {
    onPressIn() {
      pressedViewport.current = { ...liveViewport.get() };
    },
    onPress() {
      const { x, y } = liveViewport.get();
      // A screen reader presses without `onPressIn`.
      const start = pressedViewport.current ?? { x, y };
      pressedViewport.current = null;
      if (start.x === x && start.y === y) onPress();
    },
  };
}
