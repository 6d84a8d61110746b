import { useGlobalSearchParams, usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHarbour } from '@/harbours/hooks/useHarbours';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { RADII, SIDE_PANEL_WIDTH } from '@/ui/theme/metrics';

import { getWideMargins } from '../chartFrame';
import { HarbourChart } from './HarbourChart';

const SLIDE_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };
/** Takes the panel's shadow out of the window too. */
const SHADOW_EXTENT = 32;

/**
 * On a wide window, keeps the chart mounted and shows the stack in a side panel over it. On a
 * phone the stack fills the window. The stack has the same parents in both, so a rotation keeps
 * its screens and what was typed in them.
 */
export function ChartLayout({ children }: { readonly children: ReactNode }): ReactElement {
  const { isWide } = useLayout();
  const colors = useColors();
  const { top, bottom, left } = getWideMargins(useSafeAreaInsets(), useWindowDimensions());
  const pathname = usePathname();
  const { harbour, id } = useGlobalSearchParams<{ harbour?: string; id?: string }>();
  const isRoot = pathname === '/';
  const pageHarbourId = pathname.startsWith('/harbour') ? id : undefined;
  const selectedHarbour = useHarbour(isRoot ? harbour : pageHarbourId);
  const isPanelOpen = !isRoot || selectedHarbour !== null;
  const isStackHidden = isWide && !isPanelOpen;

  const hiddenOffset = -(left + SIDE_PANEL_WIDTH + SHADOW_EXTENT);
  const slideStyle = useAnimatedStyle(() => {
    const translateX = isWide ? withTiming(isPanelOpen ? 0 : hiddenOffset, SLIDE_CONFIG) : 0;
    return { transform: [{ translateX }] };
  });
  const panelStyle = {
    top,
    bottom,
    left,
    backgroundColor: colors.background,
    boxShadow: `0 6px 22px ${colors.shadow}`,
  };

  return (
    <View style={styles.fill}>
      {isWide && <HarbourChart selectedId={selectedHarbour?.id} isPanelOpen={isPanelOpen} />}
      <Animated.View
        aria-hidden={isStackHidden}
        style={[isWide ? [styles.panel, panelStyle] : styles.fill, slideStyle]}
      >
        <View collapsable={false} style={[styles.fill, isWide && styles.panelContent]}>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { position: 'absolute', width: SIDE_PANEL_WIDTH, borderRadius: RADII.card },
  panelContent: { borderRadius: RADII.card, overflow: 'hidden' },
});
