import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '../theme/metrics';

interface ScrollBodyProps {
  /** Edge-to-edge content above the padded children. */
  hero?: ReactNode;
  /** Rests at the bottom of a short screen and scrolls with a long one. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The scrolling part of a screen. It keeps its content clear of the keyboard and the home bar. */
export function ScrollBody({ hero, footer, children }: ScrollBodyProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  // A sheet or the side panel starts below the top of the window.
  const screenTop = useSafeAreaFrame().y;
  return (
    // iOS adjusts the scroll view's insets; edge-to-edge Android no longer resizes the window.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={screenTop}
      style={styles.fill}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        contentContainerStyle={styles.grow}
      >
        {hero}
        <View style={[styles.content, { paddingBottom }]}>
          {children}
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  footer: { marginTop: 'auto', gap: SPACING.sm, paddingTop: SPACING.xs },
});
