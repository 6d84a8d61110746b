import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useObservable } from '@/storage/hooks/useObservable';
import type { ReferencePoint } from '@/tides/referencePointSchema';
import { MS_PER_HOUR } from '@/time/durations';
import { playSelectionHaptic } from '@/ui/haptics';
import { useColors } from '@/ui/hooks/useColors';
import { RADII } from '@/ui/theme/metrics';

import { useChartStore } from '../hooks/useChartStore';
import type { ChartDay } from '../hooks/useChartTime';
import { getDayFraction, getTimeAtFraction, stepTime } from '../sliderTime';
import { HourScale } from './HourScale';
import { SliderTrack, TRACK_HEIGHT } from './SliderTrack';

interface TimeSliderProps {
  readonly width: number;
  readonly day: ChartDay;
  readonly point: ReferencePoint;
}

const THUMB_WIDTH = 16;
const THUMB_OVERHANG = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function TimeSlider({ width, day, point }: TimeSliderProps): ReactElement {
  const { t } = useTranslation('chart');
  const { formatTime, formatDate } = useFormatter();
  const colors = useColors();
  const store = useChartStore();
  const timeMs = useObservable(store.timeMs);
  // While dragged, the thumb follows the finger on the UI thread, however busy React is.
  const dragX = useSharedValue<number | null>(null);
  const restX = getDayFraction(day.period, timeMs) * width;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragX.get() ?? restX }],
  }));

  function selectPosition(x: number): void {
    const previousMs = store.timeMs.getValue();
    const nextMs = getTimeAtFraction(day.period, x / width);
    if (nextMs === previousMs) return;
    if (Math.floor(nextMs / MS_PER_HOUR) !== Math.floor(previousMs / MS_PER_HOUR)) {
      playSelectionHaptic();
    }
    store.selectTime(nextMs);
  }

  function releaseThumb(): void {
    dragX.set(null);
  }

  function moveThumb({ x }: { x: number }): void {
    'worklet';
    dragX.set(Math.min(Math.max(x, 0), width));
    scheduleOnRN(selectPosition, x);
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    store.selectTime(stepTime(timeMs, nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const pan = Gesture.Pan()
    .withTestId('time-slider')
    .minDistance(0)
    .onBegin(moveThumb)
    .onUpdate(moveThumb)
    // Queued behind the last `selectPosition`, so the thumb does not spring back.
    .onFinalize(() => scheduleOnRN(releaseThumb));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={t('slider.label')}
        aria-valuetext={`${formatTime(timeMs, day.timeZone)}, ${formatDate(day.date, 'long')}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        style={[styles.slider, { width }]}
      >
        <View aria-hidden style={styles.drawings}>
          <SliderTrack width={width} period={day.period} point={point} />
          <HourScale width={width} day={day} />
        </View>
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: colors.onWater,
              borderColor: colors.textSecondary,
              boxShadow: `0 1px 4px ${colors.shadow}`,
            },
            thumbStyle,
          ]}
        >
          <View style={[styles.grip, { backgroundColor: colors.nightTrack }]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { paddingTop: THUMB_OVERHANG },
  drawings: { pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    left: -THUMB_WIDTH / 2,
    top: 0,
    width: THUMB_WIDTH,
    height: TRACK_HEIGHT + 2 * THUMB_OVERHANG,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
  grip: { width: 3, height: 20, borderRadius: RADII.round },
});
