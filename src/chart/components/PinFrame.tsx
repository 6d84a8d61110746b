import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { AnchoredView } from '@/coastline/components/AnchoredView';
import { useStationaryPress } from '@/coastline/hooks/useStationaryPress';
import { PressTarget } from '@/ui/components/PressTarget';
import { TOUCH_TARGET } from '@/ui/theme/metrics';

import type { Pin } from '../chartScene';
import type { LabelDetail } from '../pinText';
import { PinLabelView } from './PinLabelView';

interface PinFrameProps {
  readonly pin: Pin<unknown>;
  readonly accessibilityLabel: string;
  readonly detail?: LabelDetail;
  readonly isSelected?: boolean;
  onPress(): void;
  /** SVG elements centred on the origin. */
  readonly children: ReactNode;
}

const PIN_SIZE = TOUCH_TARGET + 2;
const SELECTED_PIN_SIZE = 64;
const GROWTH_DURATION_MS = 180;

/** The position, touch target and label that every kind of pin has. */
export function PinFrame({
  pin: { cluster, label, isInView },
  accessibilityLabel,
  detail,
  isSelected = false,
  onPress,
  children,
}: PinFrameProps): ReactElement {
  const pressHandlers = useStationaryPress(onPress);
  const side = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  return (
    <AnchoredView point={cluster.point} size={{ width: side, height: side }}>
      {label && (
        <View
          aria-hidden
          style={[
            styles.label,
            { width: label.width, left: side / 2 + label.left, top: side / 2 + label.top },
          ]}
        >
          <PinLabelView {...label} detail={label.hasDetail ? detail : undefined} />
        </View>
      )}
      <PressTarget
        accessibilityLabel={accessibilityLabel}
        aria-hidden={!isInView}
        aria-selected={isSelected}
        focusable={isInView}
        {...pressHandlers}
      >
        <Animated.View entering={isSelected ? ZoomIn.duration(GROWTH_DURATION_MS) : undefined}>
          <Svg width={side} height={side} viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}>
            {children}
          </Svg>
        </Animated.View>
      </PressTarget>
    </AnchoredView>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', pointerEvents: 'none' } });
