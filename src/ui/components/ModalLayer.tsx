import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useColors } from '../hooks/useColors';
import { ToastHost } from './ToastHost';

interface ModalLayerProps {
  /** Called for a tap outside the content and for Android's back button. */
  onDismiss(): void;
  children: ReactNode;
}

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

/** A dimmed layer above every screen. It is a separate native window, so it needs its own roots. */
export function ModalLayer({ onDismiss, children }: ModalLayerProps): ReactElement {
  const backgroundColor = useColors().scrim;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={[...ORIENTATIONS]}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Pressable
            aria-hidden
            accessible={false}
            onPress={onDismiss}
            style={[StyleSheet.absoluteFill, { backgroundColor }]}
          />
          <ToastHost>{children}</ToastHost>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
