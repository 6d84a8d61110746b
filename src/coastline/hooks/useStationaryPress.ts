import { useRef } from 'react';

import { isSameViewport, type Viewport } from '../viewport';
import { useLiveProjection } from './useLiveProjection';

interface PressHandlers {
  onPressIn(): void;
  onPress(): void;
}

/** Ignores a press during which the chart moved: the finger was dragging it. */
export function useStationaryPress(onPress: () => void): PressHandlers {
  const { liveViewport } = useLiveProjection();
  const pressedViewport = useRef<Viewport | null>(null);
  return {
    onPressIn() {
      pressedViewport.current = { ...liveViewport.get() };
    },
    onPress() {
      const start = pressedViewport.current;
      pressedViewport.current = null;
      // A screen reader presses without `onPressIn`.
      if (start === null || isSameViewport(start, liveViewport.get())) onPress();
    },
  };
}
