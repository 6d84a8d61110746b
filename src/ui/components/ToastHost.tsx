import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { ToastContext } from '../hooks/useToast';
import { GUTTER, RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 6000;
/** Below the header: the keyboard may cover the bottom of the screen. */
const TOP_OFFSET = 68;

/** Each screen and modal has its own host, because a native sheet covers anything drawn below it. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useColors().textPrimary;
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  // An object, so that repeating a message restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={(message) => setToast({ message })}>
      {children}
      {toast && (
        <View style={[styles.frame, { top }]}>
          <View role="alert" style={[styles.toast, { backgroundColor }]}>
            <AppText weight="medium" color="background">
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
    zIndex: 10,
  },
  toast: {
    maxWidth: 420,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderRadius: RADII.group,
  },
});
