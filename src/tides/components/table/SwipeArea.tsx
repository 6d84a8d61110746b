import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/ui/haptics';
import { SPACING } from '@/ui/theme/metrics';

interface SwipeAreaProps {
  /** 1 for a swipe to the left. */
  onStep(direction: 1 | -1): void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 16;
const SCROLL_DISTANCE = 12;
const STEP_DISTANCE = 48;
/** The content follows the finger by this fraction of its travel. */
const DRAG_RATIO = 0.3;

export function SwipeArea({ onStep, children }: SwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const pan = Gesture.Pan()
    .withTestId('tide-table-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      offsetX.set(withTiming(0));
      if (!isCompleted || Math.abs(translationX) < STEP_DISTANCE) return;
      playSelectionHaptic();
      onStep(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.content, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
