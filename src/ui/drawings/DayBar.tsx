import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { containsTime, getDurationMs, intersectIntervals, type Interval } from '@/time/intervals';

import { useColors } from '../hooks/useColors';
import { RADII } from '../theme/metrics';

interface DayBarProps {
  readonly period: Interval;
  /** Sorted and disjoint. The parts outside `period` are not drawn. */
  readonly windows: readonly Interval[];
  readonly markerMs?: number;
  readonly height?: number;
  /** Evenly spaced divisions: 1 marks noon, 3 mark every six hours. */
  readonly tickCount?: number;
}

const MARKER_WIDTH = 6;
const MARKER_OVERHANG = 5;

/** A strip of one day. Decorative: the parent's label states the times. */
export function DayBar({
  period,
  windows,
  markerMs,
  height = 8,
  tickCount = 1,
}: DayBarProps): ReactElement {
  const colors = useColors();
  const getPercent = (durationMs: number): `${number}%` =>
    `${(100 * durationMs) / getDurationMs(period)}%`;
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors.surfaceVariant }]}>
      {Array.from({ length: tickCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.tick,
            { left: `${(100 * (index + 1)) / (tickCount + 1)}%` },
            { backgroundColor: colors.textSecondary },
          ]}
        />
      ))}
      {intersectIntervals(windows, [period]).map((window) => (
        <View
          key={window.startMs}
          style={[
            styles.window,
            { left: getPercent(window.startMs - period.startMs) },
            { width: getPercent(getDurationMs(window)), backgroundColor: colors.openFill },
          ]}
        />
      ))}
      {markerMs !== undefined && containsTime(period, markerMs) && (
        <View
          style={[
            styles.marker,
            { left: getPercent(markerMs - period.startMs) },
            { backgroundColor: colors.textPrimary, borderColor: colors.surface },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.round },
  tick: { position: 'absolute', top: 0, bottom: 0, width: 1, opacity: 0.3 },
  window: { position: 'absolute', top: 0, bottom: 0, minWidth: 3, borderRadius: RADII.round },
  marker: {
    position: 'absolute',
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderWidth: 1.5,
    borderRadius: RADII.round,
  },
});
