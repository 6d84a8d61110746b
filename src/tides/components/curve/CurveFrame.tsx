import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MS_PER_MINUTE } from '@/time/durations';
import { containsTime, getDurationMs } from '@/time/intervals';
import { clamp, type Box } from '@/ui/drawings/labelLayout';

import { CursorLayer } from './CursorLayer';
import type { CurveGeometry } from './curveGeometry';
import type { CurveProps } from './curveTypes';

interface CurveFrameProps extends Pick<CurveProps, 'cursor' | 'onScrub' | 'accessibilityLabel'> {
  readonly geometry: CurveGeometry;
  readonly labels: readonly Box[];
  /** The bottom of the cursor's line. */
  readonly baseY: number;
  /** The static layers. */
  readonly children: ReactNode;
}

const SCRUB_STEP_MS = 5 * MS_PER_MINUTE;
const ACCESSIBILITY_STEP_MS = 30 * MS_PER_MINUTE;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A drag scrubs after this horizontal travel, unless it has already moved further vertically. */
const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;
/** The left edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 16;

/** Adds the cursor, scrubbing and the accessibility role to a curve's static layers. */
export function CurveFrame({
  geometry,
  labels,
  baseY,
  cursor,
  onScrub,
  accessibilityLabel,
  children,
}: CurveFrameProps): ReactElement {
  const { t } = useTranslation('drawings');
  const { width, height, period } = geometry;
  const layers = (
    <View aria-hidden style={styles.layers}>
      {children}
      {cursor && containsTime(period, cursor.timeMs) && (
        <View style={StyleSheet.absoluteFill}>
          <CursorLayer geometry={geometry} cursor={cursor} labels={labels} baseY={baseY} />
        </View>
      )}
    </View>
  );
  if (!onScrub) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel} style={{ width, height }}>
        {layers}
      </View>
    );
  }

  const scrubToTime = (timeMs: number, stepMs: number): void => {
    const steppedMs = Math.round(timeMs / stepMs) * stepMs;
    onScrub(clamp(steppedMs, period.startMs, period.endMs - MS_PER_MINUTE));
  };
  const scrubToPointer = ({ x }: { x: number }): void =>
    scrubToTime(period.startMs + (x / width) * getDurationMs(period), SCRUB_STEP_MS);
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const timeMs = (cursor?.timeMs ?? period.startMs) + direction * ACCESSIBILITY_STEP_MS;
    scrubToTime(timeMs, ACCESSIBILITY_STEP_MS);
  };
  const pan = Gesture.Pan()
    .withTestId('curve-scrub')
    .runOnJS(true)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(scrubToPointer);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SCROLL_DISTANCE).onStart(scrubToPointer);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={cursor?.label}
        accessibilityHint={t('curve.scrubHint')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        style={{ width, height }}
      >
        {layers}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layers: { pointerEvents: 'none' },
});
