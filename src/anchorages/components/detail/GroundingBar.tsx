import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Interval } from '@/time/intervals';
import { useColors } from '@/ui/hooks/useColors';
import { RADII } from '@/ui/theme/metrics';

interface GroundingBarProps {
  /** Either end may be infinite. */
  readonly grounding: Interval;
  readonly markerMs: number;
}

/** The touch and the refloat lie under the middles of the first and last of three columns. */
const TOUCH_SHARE = 1 / 6;
const REFLOAT_SHARE = 5 / 6;
const MIN_MARKER_SHARE = 0.03;
const BAR_HEIGHT = 6;
const KNOB_SIZE = 14;
const MARKER_SIZE = { width: 7, height: 22 };

/** Decorative: the figures above it state the times. */
export function GroundingBar({ grounding, markerMs }: GroundingBarProps): ReactElement {
  const colors = useColors();
  const startShare = Number.isFinite(grounding.startMs) ? TOUCH_SHARE : 0;
  const endShare = Number.isFinite(grounding.endMs) ? REFLOAT_SHARE : 1;
  const knobShares = [startShare, endShare].filter((share) => share > 0 && share < 1);
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.bar, styles.track, { backgroundColor: colors.openFill }]} />
      <View
        style={[
          styles.bar,
          { left: formatPercent(startShare), right: formatPercent(1 - endShare) },
          { backgroundColor: colors.warningFill },
        ]}
      />
      <View
        style={[
          styles.marker,
          { left: formatPercent(computeMarkerShare(grounding, markerMs)) },
          { backgroundColor: colors.textPrimary, borderColor: colors.surface },
        ]}
      />
      {knobShares.map((share) => (
        <View
          key={share}
          style={[
            styles.knob,
            {
              left: formatPercent(share),
              backgroundColor: colors.surface,
              borderColor: colors.textPrimary,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** To scale within the grounding. A time long before it stays at the start of the bar. */
function computeMarkerShare({ startMs, endMs }: Interval, markerMs: number): number {
  if (!Number.isFinite(endMs - startMs)) return markerMs < startMs ? MIN_MARKER_SHARE : 1 / 2;
  const progress = (markerMs - startMs) / (endMs - startMs);
  return Math.max(TOUCH_SHARE + progress * (REFLOAT_SHARE - TOUCH_SHARE), MIN_MARKER_SHARE);
}

function formatPercent(share: number): `${number}%` {
  return `${100 * share}%`;
}

const styles = StyleSheet.create({
  frame: { height: MARKER_SIZE.height, justifyContent: 'center' },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: RADII.round },
  track: { left: 0, right: 0 },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginLeft: -KNOB_SIZE / 2,
    borderWidth: 2.5,
    borderRadius: RADII.round,
  },
  marker: {
    position: 'absolute',
    ...MARKER_SIZE,
    marginLeft: -MARKER_SIZE.width / 2,
    borderWidth: 2,
    borderRadius: RADII.round,
  },
});
