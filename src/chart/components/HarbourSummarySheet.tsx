import { useFocusEffect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII } from '@/ui/theme/metrics';

import { clearHarbourSelection } from '../hooks/useChartNavigation';
import { SelectedHarbourSummary } from './SelectedHarbourSummary';

interface HarbourSummarySheetProps {
  /** Null closes the sheet. */
  readonly harbourId: string | null;
  readonly height: number;
  readonly maxHeight: number;
  /** Points of the sheet that are above the bottom of the window. */
  readonly extent: SharedValue<number>;
  onHeightChange(height: number): void;
}

const SLIDE_CONFIG = { duration: 280, easing: Easing.out(Easing.cubic) };
/** A release closes the sheet when its motion would hide this share of it within the time below. */
const DISMISS_FRACTION = 0.35;
const PROJECTION_SECONDS = 0.15;
/** The part of a scrolling sheet that still drags it. */
const HEADER_HEIGHT = 72;

export function HarbourSummarySheet({
  harbourId,
  height,
  maxHeight,
  extent,
  onHeightChange,
}: HarbourSummarySheetProps): ReactElement | null {
  const colors = useColors();
  const { screenWidth } = useLayout();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER);
  // The last harbour stays in the sheet while it slides out.
  const [shownId, setShownId] = useState(harbourId);
  if (harbourId !== null && harbourId !== shownId) setShownId(harbourId);
  const isOpen = harbourId !== null;
  const isScrollable = height >= maxHeight - 1;

  useEffect(() => {
    extent.set(
      withTiming(isOpen ? height : 0, SLIDE_CONFIG, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(setShownId, null);
      }),
    );
  }, [extent, height, isOpen]);

  useFocusEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      clearHarbourSelection();
      return true;
    });
    return () => subscription.remove();
  });

  const pan = Gesture.Pan()
    .withTestId('summary-sheet')
    .activeOffsetY([-10, 10])
    .hitSlop(isScrollable ? { top: 0, height: HEADER_HEIGHT } : 0)
    .onChange(({ changeY }) => extent.set(Math.min(extent.get() - changeY, height)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY + velocityY * PROJECTION_SECONDS > height * DISMISS_FRACTION) {
        scheduleOnRN(clearHarbourSelection);
      } else {
        extent.set(withTiming(height, SLIDE_CONFIG));
      }
    });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(height - extent.get(), 0) }],
  }));

  if (shownId === null) return null;
  const surfaceStyle = {
    width: screenWidth,
    maxHeight,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 22px ${colors.shadow}`,
  };
  return (
    <GestureDetector gesture={pan} touchAction={isScrollable ? 'pan-y' : 'none'}>
      <Animated.View
        aria-hidden={!isOpen}
        onAccessibilityEscape={clearHarbourSelection}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={[styles.sheet, surfaceStyle, slideStyle]}
      >
        <View style={[styles.grabber, { backgroundColor: colors.textSecondary }]} />
        <ScrollView scrollEnabled={isScrollable} contentContainerStyle={{ paddingBottom }}>
          <SelectedHarbourSummary harbourId={shownId} />
        </ScrollView>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: 7,
    borderRadius: RADII.round,
    opacity: 0.4,
  },
});
