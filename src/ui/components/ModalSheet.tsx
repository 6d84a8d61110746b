import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { useLayout } from '../hooks/useLayout';
import { GUTTER, RADII, SPACING } from '../theme/metrics';
import { ModalLayer } from './ModalLayer';
import { SheetTitleBar } from './SheetTitleBar';

interface ModalSheetProps {
  title: string;
  /** The children fill the sheet and do their own scrolling and padding, as a list does. */
  isFullHeight?: boolean;
  trailing?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

const SLIDE_CONFIG = { duration: 280, easing: Easing.out(Easing.cubic) };

/** A picker over the current screen, whose state stays mounted. It is open while it is rendered. */
export function ModalSheet(props: ModalSheetProps): ReactElement {
  return (
    <ModalLayer onDismiss={props.onClose}>
      <ModalSheetPanel {...props} />
    </ModalLayer>
  );
}

function ModalSheetPanel({
  title,
  isFullHeight = false,
  trailing,
  onClose,
  children,
}: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const panelStyle = { width: useLayout().screenWidth, backgroundColor: useColors().background };
  // An `entering` animation would end where the sheet was before the insets or keyboard moved it.
  const offsetY = useSharedValue(useWindowDimensions().height);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_CONFIG)), [offsetY]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: insets.top + SPACING.md }]}
    >
      <Animated.View
        style={[styles.panel, isFullHeight && styles.fullHeight, panelStyle, slideStyle]}
      >
        <SheetTitleBar title={title} variant="title" trailing={trailing} onClose={onClose} />
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
