import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenWidthContext, useLayout } from '../hooks/useLayout';
import { SIDE_PANEL_WIDTH } from '../theme/metrics';
import { ToastHost } from './ToastHost';

/** A sheet that is open during a rotation to a wide window fills it. Its content does not. */
const MAX_WIDE_CONTENT_WIDTH = 600;

/** Gives a screen its own insets, width and toasts. A native sheet does not share the window's. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider>
      <ContentColumn>
        <ToastHost>{children}</ToastHost>
      </ContentColumn>
    </SafeAreaProvider>
  );
}

/** Keeps content clear of a cutout or navigation bar at the side. Absolute children ignore it. */
function ContentColumn({ children }: { children: ReactNode }): ReactElement {
  const { isWide } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const frameWidth = measuredWidth ?? (isWide ? SIDE_PANEL_WIDTH : windowWidth);
  const contentWidth = isWide
    ? Math.min(frameWidth, MAX_WIDE_CONTENT_WIDTH)
    : frameWidth - 2 * Math.max(left, right);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports a covered screen as empty.
    if (layout.width > 0) setMeasuredWidth(layout.width);
  }

  return (
    <View
      testID="screen-frame"
      onLayout={handleLayout}
      style={[styles.fill, { paddingHorizontal: (frameWidth - contentWidth) / 2 }]}
    >
      <ScreenWidthContext value={contentWidth}>{children}</ScreenWidthContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
