import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface PressTargetProps extends Omit<PressableProps, 'style' | 'accessibilityLabel'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

/** The base of every control: a required label, a role, and pressed and disabled looks. */
export function PressTarget({ style, disabled, ...props }: PressTargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
