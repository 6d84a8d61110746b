import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useColors } from '../hooks/useColors';
import { ToastHost } from './ToastHost';

interface ModalLayerProps {
  /** Called for a tap outside the content, Android's back button and VoiceOver's escape. */
  onDismiss(): void;
  children: ReactNode;
}

/** A dimmed layer above every screen. It is outside the root view, so it needs its own roots. */
export function ModalLayer({ onDismiss, children }: ModalLayerProps): ReactElement {
  const backgroundColor = useColors().scrim;
  const NativeLayer = Platform.OS === 'ios' ? OverlayLayer : DialogLayer;
  return (
    <NativeLayer onDismiss={onDismiss}>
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
    </NativeLayer>
  );
}

/**
 * On iOS a `Modal` is a view controller, and UIKit runs one dismissal at a time. Closing it together
 * with its screen or another `Modal` can leave an empty layer that blocks every touch.
 */
function OverlayLayer({ onDismiss, children }: ModalLayerProps): ReactElement {
  // The keyboard of a field below would cover the layer.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        // Unclaimed touches would bubble to a control that renders this layer.
        onStartShouldSetResponder={() => true}
        style={styles.fill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function DialogLayer({ onDismiss, children }: ModalLayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
